"""Settings, read from environment variables named after the fields in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    EmailStr,
    FilePath,
    HttpUrl,
    PositiveInt,
    SecretStr,
    StringConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
# The platforms silently ignore an association file that holds either value in another form.
IosAppId = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")]
CertificateFingerprint = Annotated[
    str, StringConstraints(pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$", to_upper=True)
]
CertificateFingerprints = Annotated[
    list[CertificateFingerprint], NoDecode, BeforeValidator(split_commas)
]


def check_apple_private_key(private_key: SecretStr) -> SecretStr:
    try:
        ECKey.import_key(private_key.get_secret_value())
    except (JoseError, ValueError):
        raise ValueError("must be the PEM text of Apple's .p8 key file") from None
    return private_key


ApplePrivateKey = Annotated[SecretStr, AfterValidator(check_apple_private_key)]


class AppleSignInSettings(BaseModel):
    """Read from APPLE_SIGN_IN__BUNDLE_ID and so on. Setting one field requires all."""

    bundle_id: str
    services_id: str
    team_id: str
    key_id: str
    private_key: ApplePrivateKey


class AppStoreSettings(BaseModel):
    """Read from APP_STORE__BUNDLE_ID and so on. Setting one field requires all."""

    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    private_key: ApplePrivateKey
    root_certificate_file: FilePath


class GooglePlaySettings(BaseModel):
    """Read from GOOGLE_PLAY__PACKAGE_NAME and so on. Setting one field requires all."""

    package_name: str
    service_account_file: FilePath
    notification_sender_email: str


class EnvironmentSettings(BaseSettings):
    # A validation error must not print the secrets among its inputs.
    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter="__", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    """What a command needs to reach PostgreSQL."""

    # Not PostgresDsn, which refuses the host-less address of a local socket.
    database_url: str

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith("postgresql://"):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url


class StorageSettings(DatabaseSettings):
    """What a command needs to import cases."""

    media_directory: Path


class Settings(StorageSettings):
    """What the API server needs."""

    session_secret: SecretStr
    public_url: HttpUrl

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str

    sign_in_requests_per_client_per_hour: PositiveInt = 100
    apple_sign_in: AppleSignInSettings | None = None
    google_client_ids: CommaSeparatedList = []

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
    monthly_product_id: str = "premium_monthly"
    yearly_product_id: str = "premium_yearly"

    publisher_name: str = "True Crime Story"
    publisher_email: EmailStr | None = None
    ios_app_id: IosAppId | None = None
    app_store_url: HttpUrl | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: CertificateFingerprints = []

    @field_validator("session_secret")
    @classmethod
    def check_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SESSION_SECRET must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return f"{str(self.public_url).rstrip('/')}{path}"
