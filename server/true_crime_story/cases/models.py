"""Published content. Only `publishing` writes these tables."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from true_crime_story.database import Base
from true_crime_story.language import Language

JsonObject = dict[str, Any]


class CaseStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    RELEASED = "released"


class Case(Base):
    __tablename__ = "cases"
    __table_args__ = (
        # The Unix epoch is a Thursday, so a Friday at 00:00 UTC is one day past a whole week.
        CheckConstraint(
            "mod(extract(epoch FROM release_at) - 86400, 604800) = 0", name="release_on_friday"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slug: Mapped[str] = mapped_column(unique=True)
    # Null for a draft. Compared with the clock, this alone decides whether readers see the case.
    release_at: Mapped[datetime | None] = mapped_column(unique=True)
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.DRAFT)
    revision: Mapped[int] = mapped_column(default=1)
    # The hash of the stored content, by which an import that changes nothing keeps the revision.
    content_hash: Mapped[str]
    year: Mapped[int]
    free_chapter_count: Mapped[int]
    sources: Mapped[list[JsonObject]] = mapped_column(JSONB)

    translations: Mapped[list["CaseTranslation"]] = relationship(
        cascade="all, delete-orphan", lazy="raise", passive_deletes=True
    )
    chapters: Mapped[list["Chapter"]] = relationship(
        cascade="all, delete-orphan", lazy="raise", passive_deletes=True, order_by="Chapter.index"
    )
    verdict_options: Mapped[list["VerdictOption"]] = relationship(
        cascade="all, delete-orphan",
        lazy="raise",
        passive_deletes=True,
        order_by="VerdictOption.index",
    )


class CaseTranslation(Base):
    __tablename__ = "case_translations"

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[Language] = mapped_column(primary_key=True)
    title: Mapped[str]
    summary: Mapped[str]
    location: Mapped[str]
    content_note: Mapped[str | None]
    credits: Mapped[str]
    cover_illustration: Mapped[JsonObject] = mapped_column(JSONB)
    verdict_question: Mapped[str | None]
    # Null where the case file is not translated.
    case_file: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))


class Chapter(Base):
    __tablename__ = "chapters"
    __table_args__ = (UniqueConstraint("case_id", "language", "index"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    language: Mapped[Language]
    index: Mapped[int]
    # The file name without its number and extension, by which an import detects a reordering.
    name: Mapped[str]
    title: Mapped[str]
    text_length: Mapped[int]
    reading_minutes: Mapped[int]
    body: Mapped[list[JsonObject]] = mapped_column(JSONB)
    illustrations: Mapped[list[JsonObject]] = mapped_column(JSONB)

    audio: Mapped[list["ChapterAudio"]] = relationship(
        cascade="all, delete-orphan",
        lazy="raise",
        passive_deletes=True,
        order_by="ChapterAudio.voice_id",
    )


class ChapterAudio(Base):
    __tablename__ = "chapter_audio"

    chapter_id: Mapped[UUID] = mapped_column(
        ForeignKey("chapters.id", ondelete="CASCADE"), primary_key=True
    )
    voice_id: Mapped[str] = mapped_column(primary_key=True)
    voice_name: Mapped[str]
    # Locates the file through `MediaStorage.get_source_path`.
    content_hash: Mapped[str]
    media_type: Mapped[str]
    duration_sec: Mapped[int]


class VerdictOption(Base):
    __tablename__ = "verdict_options"
    # A vote references (case_id, id), so it cannot name an option of another case.
    __table_args__ = (UniqueConstraint("case_id", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    key: Mapped[str]
    index: Mapped[int]
    labels_by_language: Mapped[dict[str, str]] = mapped_column(JSONB)


class CaseSourceFile(Base):
    """A file of the case's last import, from which the case is exported and corrected."""

    __tablename__ = "case_source_files"

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    path: Mapped[str] = mapped_column(primary_key=True)
    # Locates the file through `MediaStorage.get_source_path`.
    content_hash: Mapped[str]
