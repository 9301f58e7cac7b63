from datetime import datetime
from uuid import UUID

from pydantic import Field

from true_crime_story.language import Language
from true_crime_story.schemas import Schema


class AudioTrack(Schema):
    """One voice's recording of a chapter."""

    voice_id: str
    name: str = Field(description="The voice's name, in the chapter's language.")
    url: str = Field(description="Relative and signed. It needs no token and serves byte ranges.")
    media_type: str = Field(description="audio/mpeg or audio/mp4.")
    duration_sec: int
    size_bytes: int
    content_hash: str = Field(
        description="The file's SHA-256 in hexadecimal, and in quotation marks its ETag."
    )


class ChapterAudio(Schema):
    chapter_id: UUID
    language: Language
    items: list[AudioTrack] = Field(description="Empty if the chapter has no audio.")
    expires_at: datetime = Field(description="When the URLs in `items` expire.")
    english_chapter_id: UUID | None = Field(
        description="The same chapter in English, if `items` is empty and that one has audio."
    )
