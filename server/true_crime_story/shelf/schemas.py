from datetime import datetime
from uuid import UUID

from pydantic import Field

from true_crime_story.schemas import Schema, Timestamp


class ShelfItemUpdate(Schema):
    updated_at: Timestamp


class ShelfItem(Schema):
    case_id: UUID
    is_deleted: bool
    updated_at: datetime = Field(description="When the case was saved or removed.")


class ShelfItemList(Schema):
    items: list[ShelfItem]
