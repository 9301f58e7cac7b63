from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class Unlock(Base):
    """Permanent full access to one case. The unique constraint allows one a week."""

    __tablename__ = "unlocks"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date]
    created_at: Mapped[datetime]
