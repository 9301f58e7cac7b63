from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class CaseChange(Base):
    """One entry of a case's history."""

    __tablename__ = "case_changes"

    id: Mapped[int] = mapped_column(primary_key=True)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), index=True)
    # Null for the command line, and once the editor's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    description: Mapped[str]
    created_at: Mapped[datetime]


class UnusedMediaFile(Base):
    """A file in the media directory that no case uses, and that awaits its deletion."""

    __tablename__ = "unused_media_files"

    # Relative to the media directory.
    path: Mapped[str] = mapped_column(primary_key=True)
    unused_since: Mapped[datetime]
