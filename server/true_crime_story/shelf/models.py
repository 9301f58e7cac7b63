from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class ShelfItem(Base):
    __tablename__ = "shelf_items"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    # A deleted row stays as a tombstone, so that an older write cannot restore it.
    is_deleted: Mapped[bool]
    updated_at: Mapped[datetime]
