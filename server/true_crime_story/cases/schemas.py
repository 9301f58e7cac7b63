from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from true_crime_story.access.schemas import CaseAccess
from true_crime_story.language import Language
from true_crime_story.media.schemas import Illustration
from true_crime_story.schemas import Schema

BlockKind = Literal[
    "paragraph", "heading", "quote", "list_item", "file_note", "illustration", "divider"
]


class Schedule(Schema):
    server_time: datetime
    next_release_at: datetime | None
    upcoming_release_times: list[datetime]
    next_case_number: int | None


class Cover(Schema):
    thumbnail_url: str
    image_url: str


class CaseSummaryContent(Schema):
    """The fields of a summary that only an import changes."""

    id: UUID
    slug: str
    title: str
    location: str
    year: int
    language: Language
    release_at: datetime
    revision: int
    chapter_count: int
    reading_minutes: int
    cover: Cover


class CaseContext(Schema):
    """The fields of a summary that depend on the request or on other cases."""

    number: int
    is_fallback: bool = Field(description="The requested language is missing; this is English.")
    access: CaseAccess


class CaseSummary(CaseContext, CaseSummaryContent):
    pass


class CaseList(Schema):
    items: list[CaseSummary]


class ChapterSummary(Schema):
    id: UUID
    index: int
    title: str
    text_length: int
    reading_minutes: int
    is_locked: bool


class VerdictOption(Schema):
    id: UUID
    label: str


class Source(Schema):
    title: str
    publisher: str
    url: str | None


class CaseDetailContent(CaseSummaryContent):
    summary: str
    content_note: str | None
    credits: str
    cover_illustration: Illustration
    free_chapter_count: int
    chapters: list[ChapterSummary]
    verdict_question: str
    verdict_options: list[VerdictOption]
    sources: list[Source]
    audio_languages: list[Language]


class CaseDetail(CaseContext, CaseDetailContent):
    pass


class Block(Schema):
    """A chapter's text is its blocks' `text`, joined by a line feed."""

    kind: BlockKind
    html: str = Field(description="`text` with em, strong and br elements, and no others.")
    text: str
    text_start: int = Field(description="Offset in the chapter's text, in UTF-16 code units.")
    list_marker: str | None
    illustration_index: int | None


class FileNote(Schema):
    anchor: int
    text: str


class Chapter(Schema):
    id: UUID
    case_id: UUID
    index: int
    language: Language
    revision: int
    title: str
    text_length: int
    body: list[Block]
    file_notes: list[FileNote]
    illustrations: list[Illustration]


class Evidence(Schema):
    id: str
    title: str
    description: str


class TimelineEvent(Schema):
    date: str = Field(description="An ISO 8601 day, month or year: 1900-12-26, 1959-05 or 1885.")
    event: str


class Place(Schema):
    id: str
    name: str
    description: str | None
    latitude: float | None
    longitude: float | None
    is_approximate: bool


class Theory(Schema):
    id: str
    title: str
    summary: str
    for_points: list[str]
    against_points: list[str]


class CaseFileSections(Schema):
    """`timeline`, `places` and `theories` are null for a reader without full access."""

    evidence: list[Evidence]
    timeline: list[TimelineEvent] | None
    places: list[Place] | None
    theories: list[Theory] | None


class CaseFileContent(CaseFileSections):
    case_id: UUID
    language: Language
    revision: int


class CaseFile(CaseContext, CaseFileContent):
    pass
