from datetime import datetime
from uuid import UUID

from pydantic import Field

from true_crime_story.schemas import Schema, Timestamp


class ProgressUpdate(Schema):
    case_id: UUID
    chapter_index: int = Field(ge=0)
    offset: float = Field(ge=0, le=1, description="The fraction of the chapter's text.")
    updated_at: Timestamp


class ReadingProgress(Schema):
    case_id: UUID
    chapter_index: int
    offset: float
    updated_at: datetime
    furthest_chapter_index: int
    furthest_offset: float


class ReadingProgressList(Schema):
    items: list[ReadingProgress]
