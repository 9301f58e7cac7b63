"""A case as the catalog holds it: serialized once, so that a request only selects bytes."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from true_crime_story.access.service import can_read_chapter
from true_crime_story.cases import models, schemas
from true_crime_story.cases.compression import compress_json
from true_crime_story.language import Language
from true_crime_story.media.schemas import Illustration
from true_crime_story.schemas import Schema


@dataclass(frozen=True, slots=True)
class CatalogAudio:
    voice_id: str
    voice_name: str
    content_hash: str
    media_type: str
    duration_sec: int


@dataclass(frozen=True, slots=True)
class CatalogChapter:
    id: UUID
    case_id: UUID
    language: Language
    index: int
    text_length: int
    # Compressed, because the chapters are most of the catalog's memory.
    gzip_json: bytes
    audio: list[CatalogAudio]


@dataclass(frozen=True, slots=True)
class CatalogTranslation:
    title: str
    summary_json: bytes
    guest_detail_json: bytes

    @property
    def account_detail_json(self) -> bytes:
        """Derived, to halve the memory. No text can match: JSON escapes its quotation marks."""
        return self.guest_detail_json.replace(b'"isLocked":true', b'"isLocked":false')


@dataclass(frozen=True, slots=True)
class CatalogCaseFile:
    evidence_only_gzip_json: bytes
    full_gzip_json: bytes


@dataclass(frozen=True, slots=True)
class CatalogCase:
    id: UUID
    release_at: datetime
    revision: int
    free_chapter_count: int
    chapter_count: int
    option_ids: list[UUID]
    chapters: list[CatalogChapter]
    translations: dict[Language, CatalogTranslation]
    case_files: dict[Language, CatalogCaseFile]


def build_catalog_case(case: models.Case, release_at: datetime) -> CatalogCase:
    """`case` needs all its relationships loaded."""
    return CatalogCase(
        id=case.id,
        release_at=release_at,
        revision=case.revision,
        free_chapter_count=case.free_chapter_count,
        chapter_count=sum(chapter.language == Language.EN for chapter in case.chapters),
        option_ids=[option.id for option in case.verdict_options],
        chapters=[_build_chapter(chapter, case.revision) for chapter in case.chapters],
        translations={
            translation.language: _build_translation(case, translation, release_at)
            for translation in case.translations
        },
        case_files={
            translation.language: _build_case_file(case, translation.language, sections)
            for translation in case.translations
            if (sections := translation.case_file) is not None
        },
    )


def _serialize_schema(schema: Schema) -> bytes:
    return schema.model_dump_json().encode()


def _compress_schema(schema: Schema) -> bytes:
    return compress_json(_serialize_schema(schema))


def _build_chapter(chapter: models.Chapter, revision: int) -> CatalogChapter:
    body = [schemas.Block.model_validate(block) for block in chapter.body]
    chapter_schema = schemas.Chapter(
        id=chapter.id,
        case_id=chapter.case_id,
        index=chapter.index,
        language=chapter.language,
        revision=revision,
        title=chapter.title,
        text_length=chapter.text_length,
        body=body,
        file_notes=[
            schemas.FileNote(anchor=block.text_start, text=block.text)
            for block in body
            if block.kind == "file_note"
        ],
        illustrations=[Illustration.model_validate(item) for item in chapter.illustrations],
    )
    return CatalogChapter(
        id=chapter.id,
        case_id=chapter.case_id,
        language=chapter.language,
        index=chapter.index,
        text_length=chapter.text_length,
        gzip_json=_compress_schema(chapter_schema),
        audio=[
            CatalogAudio(
                voice_id=audio.voice_id,
                voice_name=audio.voice_name,
                content_hash=audio.content_hash,
                media_type=audio.media_type,
                duration_sec=audio.duration_sec,
            )
            for audio in chapter.audio
        ],
    )


def _build_translation(
    case: models.Case, translation: models.CaseTranslation, release_at: datetime
) -> CatalogTranslation:
    detail = _build_guest_detail(case, translation, release_at)
    summary_fields = set(schemas.CaseSummaryContent.model_fields)
    return CatalogTranslation(
        title=translation.title,
        summary_json=detail.model_dump_json(include=summary_fields).encode(),
        guest_detail_json=_serialize_schema(detail),
    )


def _build_guest_detail(
    case: models.Case, translation: models.CaseTranslation, release_at: datetime
) -> schemas.CaseDetailContent:
    language = translation.language
    english = next(item for item in case.translations if item.language == Language.EN)
    cover = Illustration.model_validate(translation.cover_illustration)
    chapters = [
        schemas.ChapterSummary(
            id=chapter.id,
            index=chapter.index,
            title=chapter.title,
            text_length=chapter.text_length,
            reading_minutes=chapter.reading_minutes,
            is_locked=not can_read_chapter(
                reader=None, chapter_index=chapter.index, free_chapter_count=case.free_chapter_count
            ),
        )
        for chapter in case.chapters
        if chapter.language == language
    ]
    return schemas.CaseDetailContent(
        id=case.id,
        slug=case.slug,
        title=translation.title,
        location=translation.location,
        year=case.year,
        language=language,
        release_at=release_at,
        revision=case.revision,
        chapter_count=len(chapters),
        reading_minutes=sum(chapter.reading_minutes for chapter in chapters),
        cover=schemas.Cover(thumbnail_url=cover.thumbnail_url, image_url=cover.image_url),
        summary=translation.summary,
        content_note=translation.content_note or english.content_note,
        credits=translation.credits,
        cover_illustration=cover,
        free_chapter_count=case.free_chapter_count,
        chapters=chapters,
        verdict_question=translation.verdict_question or english.verdict_question or "",
        verdict_options=[
            schemas.VerdictOption(
                id=option.id,
                label=option.labels_by_language.get(language)
                or option.labels_by_language[Language.EN],
            )
            for option in case.verdict_options
        ],
        sources=[schemas.Source.model_validate(source) for source in case.sources],
        audio_languages=sorted({chapter.language for chapter in case.chapters if chapter.audio}),
    )


def _build_case_file(
    case: models.Case, language: Language, sections: models.JsonObject
) -> CatalogCaseFile:
    full = schemas.CaseFileContent(
        case_id=case.id, language=language, revision=case.revision, **sections
    )
    evidence_only = full.model_copy(update={"timeline": None, "places": None, "theories": None})
    return CatalogCaseFile(
        evidence_only_gzip_json=_compress_schema(evidence_only),
        full_gzip_json=_compress_schema(full),
    )
