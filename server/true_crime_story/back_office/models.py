from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class EditorRole(Base):
    __tablename__ = "editor_roles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


class EditorSession(Base):
    """One sign-in to the back office. Revoking the role deletes it."""

    __tablename__ = "editor_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("editor_roles.user_id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]


class PendingUpload(Base):
    """An unpacked archive that awaits confirmation, which any server process can receive."""

    __tablename__ = "pending_uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("editor_roles.user_id", ondelete="CASCADE"))
    file_name: Mapped[str]
    # The case that the editor chose. Null leaves it to the archive's case.yaml.
    target_slug: Mapped[str | None] = mapped_column(ForeignKey("cases.slug", ondelete="CASCADE"))
    is_partial: Mapped[bool]
    content_hashes_by_path: Mapped[dict[str, str]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
