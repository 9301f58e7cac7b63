from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from true_crime_story.language import Language
from true_crime_story.schemas import SafeText, Schema, Timestamp

MAX_QUOTE_LENGTH = 10_000
# Above the length of any chapter. The chapter's own length is no limit, because a correction can
# shorten the text while a highlight is queued.
MAX_TEXT_OFFSET = 1_000_000

TextOffset = Annotated[
    int, Field(ge=0, le=MAX_TEXT_OFFSET, description="In UTF-16 code units of the chapter's text.")
]


class HighlightUpdate(Schema):
    """`start` is inclusive and `end` is exclusive."""

    id: UUID
    chapter_id: UUID
    start: TextOffset
    end: TextOffset
    quote: SafeText = Field(min_length=1, max_length=MAX_QUOTE_LENGTH)
    is_deleted: bool
    updated_at: Timestamp

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if self.end <= self.start:
            raise ValueError(f"end ({self.end}) must be greater than start ({self.start})")
        return self


class Highlight(Schema):
    """`caseId`, `chapterIndex` and `language` are those of the chapter."""

    id: UUID
    chapter_id: UUID
    case_id: UUID
    chapter_index: int
    language: Language
    start: int
    end: int
    quote: str
    is_deleted: bool
    created_at: datetime
    updated_at: datetime


class HighlightList(Schema):
    items: list[Highlight]
