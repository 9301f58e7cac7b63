"""Builds the database rows of a parsed case, and stores the media files that they name."""

import hashlib
import json
from uuid import UUID, uuid5

from true_crime_story.cases import schemas
from true_crime_story.cases.models import (
    Case,
    CaseTranslation,
    Chapter,
    ChapterAudio,
    JsonObject,
    VerdictOption,
)
from true_crime_story.database import Base
from true_crime_story.language import Language
from true_crime_story.media.illustrations import save_illustration
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_layout import COVER_PATH
from true_crime_story.publishing.case_parser import ParsedCase, ParsedChapter
from true_crime_story.publishing.manifests import CaseManifest, TranslationManifest

# Ids derive from the slug, the chapter index and the option key, so a correction keeps them.
CASE_ID_NAMESPACE = UUID("6f0c2f0e-5d0b-4b57-9a43-1f6f3c1b7a52")


def get_case_id(slug: str) -> UUID:
    return uuid5(CASE_ID_NAMESPACE, slug)


class CaseRowBuilder:
    """Renders images and copies files, so run it in a worker thread."""

    def __init__(self, parsed_case: ParsedCase, storage: MediaStorage) -> None:
        self._parsed_case = parsed_case
        self._storage = storage
        self._case_id = get_case_id(parsed_case.manifest.slug)

    def build_case(self) -> Case:
        """Return a transient case that lacks `revision`, `release_at` and `status`."""
        manifest = self._parsed_case.manifest
        translations = self._parsed_case.translations
        case = Case(
            id=self._case_id,
            slug=manifest.slug,
            year=manifest.year,
            free_chapter_count=manifest.free_chapter_count,
            sources=[source.model_dump(mode="json") for source in manifest.sources],
            translations=[self._build_translation(language) for language in translations],
            chapters=[
                self._build_chapter(language, index, chapter)
                for language, translation in translations.items()
                for index, chapter in enumerate(translation.chapters)
            ],
            verdict_options=[
                self._build_option(index, key) for index, key in enumerate(manifest.verdict_options)
            ],
        )
        case.content_hash = _hash_rows(case)
        return case

    def _save_illustration(self, path: str, alt: str, caption: str | None = None) -> JsonObject:
        strokes = self._parsed_case.strokes_by_path[path]
        return save_illustration(self._storage, strokes, alt=alt, caption=caption).model_dump()

    def _build_translation(self, language: Language) -> CaseTranslation:
        case_manifest = self._parsed_case.manifest
        manifest = self._parsed_case.translations[language].manifest
        has_case_file = manifest.has_case_file or language == Language.EN
        return CaseTranslation(
            case_id=self._case_id,
            language=language,
            title=manifest.title,
            summary=manifest.summary,
            location=manifest.location,
            content_note=manifest.content_note,
            credits=manifest.credits or case_manifest.credits,
            cover_illustration=self._save_illustration(COVER_PATH, manifest.cover_alt),
            verdict_question=manifest.verdict.question,
            case_file=_build_case_file(case_manifest, manifest) if has_case_file else None,
        )

    def _build_chapter(self, language: Language, index: int, chapter: ParsedChapter) -> Chapter:
        chapter_id = uuid5(self._case_id, f"chapter/{language}/{index}")
        voice_names = self._parsed_case.translations[language].manifest.voices
        return Chapter(
            id=chapter_id,
            case_id=self._case_id,
            language=language,
            index=index,
            name=chapter.name,
            title=chapter.text.title,
            text_length=chapter.text.text_length,
            reading_minutes=chapter.text.reading_minutes,
            body=[block.model_dump() for block in chapter.text.blocks],
            illustrations=[
                self._save_illustration(reference.path, reference.alt, reference.caption)
                for reference in chapter.text.illustrations
            ],
            audio=[
                ChapterAudio(
                    chapter_id=chapter_id,
                    voice_id=audio.voice_id,
                    voice_name=voice_names[audio.voice_id],
                    content_hash=self._storage.save_source_file(
                        self._parsed_case.files[audio.path]
                    ),
                    media_type=audio.media_type,
                    duration_sec=audio.duration_sec,
                )
                for audio in chapter.audio
            ],
        )

    def _build_option(self, index: int, key: str) -> VerdictOption:
        return VerdictOption(
            id=uuid5(self._case_id, f"option/{key}"),
            case_id=self._case_id,
            key=key,
            index=index,
            labels_by_language={
                language.value: translation.manifest.verdict.options[key]
                for language, translation in self._parsed_case.translations.items()
                if key in translation.manifest.verdict.options
            },
        )


def _build_case_file(case: CaseManifest, translation: TranslationManifest) -> JsonObject:
    sections = schemas.CaseFileSections(
        evidence=[
            schemas.Evidence(id=item.key, **item.model_dump(exclude={"key"}))
            for item in translation.evidence
        ],
        timeline=[schemas.TimelineEvent.model_validate(entry) for entry in translation.timeline],
        places=[
            schemas.Place(
                id=place.key,
                **place.model_dump(exclude={"key"}),
                **translation.places[place.key].model_dump(),
            )
            for place in case.places
        ],
        theories=[
            schemas.Theory(id=theory.key, **theory.model_dump(exclude={"key"}))
            for theory in translation.theories
        ],
    )
    return sections.model_dump()


def _hash_rows(case: Case) -> str:
    audio_rows = [audio for chapter in case.chapters for audio in chapter.audio]
    rows: list[Base] = [
        case,
        *case.translations,
        *case.chapters,
        *audio_rows,
        *case.verdict_options,
    ]
    values = [[getattr(row, column.name) for column in row.__table__.columns] for row in rows]
    return hashlib.sha256(json.dumps(values, sort_keys=True, default=str).encode()).hexdigest()
