from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class Vote(Base):
    __tablename__ = "votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["case_id", "option_id"],
            ["verdict_options.case_id", "verdict_options.id"],
        ),
        Index(None, "option_id"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    case_id: Mapped[UUID] = mapped_column(primary_key=True)
    option_id: Mapped[UUID]
    # Lets the upsert return the option that it replaced, which RETURNING cannot otherwise see.
    previous_option_id: Mapped[UUID | None]
    updated_at: Mapped[datetime]


class VoteCount(Base):
    """The number of votes for an option, written only through `build_count_upsert`."""

    __tablename__ = "vote_counts"
    __table_args__ = (
        ForeignKeyConstraint(
            ["case_id", "option_id"],
            ["verdict_options.case_id", "verdict_options.id"],
            ondelete="CASCADE",
        ),
    )

    case_id: Mapped[UUID] = mapped_column(primary_key=True)
    option_id: Mapped[UUID] = mapped_column(primary_key=True)
    vote_count: Mapped[int]
