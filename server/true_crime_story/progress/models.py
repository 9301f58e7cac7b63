from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class Progress(Base):
    """The latest and the furthest position of a user in a case."""

    __tablename__ = "reading_progress"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    chapter_index: Mapped[int]
    offset: Mapped[float] = mapped_column(Double)
    updated_at: Mapped[datetime]
    furthest_chapter_index: Mapped[int]
    furthest_offset: Mapped[float] = mapped_column(Double)
