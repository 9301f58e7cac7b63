from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.databases import DEFAULT_DATABASE_URL
from true_crime_story.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """The release settings with a default for each, which the environment overrides."""

    database_url: str = DEFAULT_DATABASE_URL
    media_directory: Path = SERVER_DIRECTORY / ".media"
    session_secret: SecretStr = SecretStr("development-only-session-secret-0123456789")
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    smtp_host: str = "localhost"
    mail_sender: str = "True Crime Story <sign-in@example.com>"
