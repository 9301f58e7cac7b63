from datetime import datetime
from uuid import UUID

from pydantic import SecretStr

from true_crime_story.access.reader import Reader
from true_crime_story.access.service import get_case_access
from true_crime_story.audio.schemas import AudioTrack, ChapterAudio
from true_crime_story.audio.signed_urls import URL_LIFETIME, sign_audio_url
from true_crime_story.cases.catalog import Catalog
from true_crime_story.cases.entries import CatalogAudio, CatalogCase, CatalogChapter
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.language import Language
from true_crime_story.media.storage import MediaStorage

# A URL ends in the suffix, so that a player or a download can infer the format from it.
MEDIA_TYPES_BY_SUFFIX = {".mp3": "audio/mpeg", ".m4a": "audio/mp4"}
SUFFIXES_BY_MEDIA_TYPE = {value: key for key, value in MEDIA_TYPES_BY_SUFFIX.items()}


def get_chapter_audio(
    *,
    catalog: Catalog,
    storage: MediaStorage,
    reader: Reader,
    chapter_id: str,
    secret: SecretStr,
    now: datetime,
) -> ChapterAudio:
    chapter = catalog.get_released_chapter(chapter_id, now)
    case = catalog.get_released_case(chapter.case_id, now)
    access = get_case_access(reader=reader, case_id=case.id, release_at=case.release_at, now=now)
    if not access.has_full_access:
        raise ApiError(ErrorCode.FULL_ACCESS_REQUIRED, "Audio requires full access to the case.")

    expires_at = (now + URL_LIFETIME).replace(microsecond=0)
    return ChapterAudio(
        chapter_id=chapter.id,
        language=chapter.language,
        items=[_build_track(audio, storage, expires_at, secret) for audio in chapter.audio],
        expires_at=expires_at,
        english_chapter_id=None if chapter.audio else _find_english_audio_chapter_id(case, chapter),
    )


def _build_track(
    audio: CatalogAudio, storage: MediaStorage, expires_at: datetime, secret: SecretStr
) -> AudioTrack:
    file_name = audio.content_hash + SUFFIXES_BY_MEDIA_TYPE[audio.media_type]
    return AudioTrack(
        voice_id=audio.voice_id,
        name=audio.voice_name,
        url=sign_audio_url(file_name, expires_at=expires_at, secret=secret),
        media_type=audio.media_type,
        duration_sec=audio.duration_sec,
        size_bytes=storage.get_source_path(audio.content_hash).stat().st_size,
        content_hash=audio.content_hash,
    )


def _find_english_audio_chapter_id(case: CatalogCase, chapter: CatalogChapter) -> UUID | None:
    english_chapter = next(
        item
        for item in case.chapters
        if (item.language, item.index) == (Language.EN, chapter.index)
    )
    return english_chapter.id if english_chapter.audio else None
