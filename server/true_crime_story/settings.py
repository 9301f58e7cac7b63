"""Settings, read from environment variables named after the fields in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    # A validation error must not print the secrets among its inputs.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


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
