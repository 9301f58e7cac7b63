from collections.abc import Sequence

from true_crime_story.accounts.identity import VerifiedIdentity
from true_crime_story.accounts.models import IdentityProvider
from true_crime_story.accounts.providers.id_tokens import (
    Claims,
    IdTokenValidator,
    get_verified_email,
)
from true_crime_story.clock import Clock

KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


class GoogleClient:
    def __init__(
        self, *, client_ids: Sequence[str], clock: Clock, keys_url: str = KEYS_URL
    ) -> None:
        self._validator = IdTokenValidator(
            keys_url=keys_url, issuers=ISSUERS, client_ids=client_ids, clock=clock
        )

    async def verify_identity(self, *, identity_token: str, nonce_hash: str) -> VerifiedIdentity:
        claims = await self._validator.validate_token(identity_token, nonce=nonce_hash)
        return VerifiedIdentity(
            provider=IdentityProvider.GOOGLE, subject=claims["sub"], email=_get_proved_email(claims)
        )


def _get_proved_email(claims: Claims) -> str | None:
    """Google hosts only Gmail and Workspace (`hd`) addresses. Another may have changed owner."""
    email = get_verified_email(claims)
    if email and (email.endswith("@gmail.com") or claims.get("hd")):
        return email
    return None
