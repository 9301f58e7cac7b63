import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, Field

from true_crime_story.accounts.models import IdentityProvider
from true_crime_story.language import Language
from true_crime_story.schemas import SafeText, Schema


def normalize_email(address: str) -> str:
    """Return the lower-case ASCII form that identifies an account, or raise ValueError."""
    validated = validate_email(address.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def normalize_code(code: str) -> str:
    """Return only the digits of `code`, in ASCII, whichever script they were typed in."""
    return "".join(
        str(unicodedata.decimal(character)) for character in code if character.isdecimal()
    )


EmailAddress = Annotated[
    SafeText,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class EmailCodeRequest(Schema):
    email: EmailAddress
    language: Language | None = Field(None, description="Of the message; English if omitted.")


class EmailCodeVerification(Schema):
    email: EmailAddress
    code: Annotated[SafeText, Field(max_length=64), AfterValidator(normalize_code)]


class Nonce(Schema):
    nonce: str = Field(description="Stays in the app until POST /auth/platform.")
    nonce_hash: str = Field(description="Pass this to Apple or Google as their `nonce` parameter.")


class PlatformSignInRequest(Schema):
    provider: IdentityProvider
    identity_token: SafeText = Field(max_length=8192)
    nonce: SafeText = Field(max_length=128, description="The `nonce` from POST /auth/nonce.")
    authorization_code: SafeText | None = Field(
        None,
        max_length=1024,
        description="Apple's code, exchanged for the token that account deletion revokes.",
    )


class SignInResult(Schema):
    token: str
    user_id: UUID
    is_new_account: bool


class AppleCallbackForm(BaseModel):
    """Apple's field names, so not a camelCase `Schema`."""

    state: SafeText | None = None
    code: SafeText | None = None
    id_token: SafeText | None = None
    error: SafeText | None = None
