from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base
from true_crime_story.language import Language


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """The push token of a device that has notifications turned on."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    language: Mapped[Language]
    # Null for a guest. Sign-out and account deletion remove the session, and with it this row.
    session_token_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("session_tokens.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
