"""Selects the part of the catalog that a reader may see, as serialized JSON."""

from dataclasses import dataclass
from datetime import datetime

from true_crime_story.access.reader import Reader
from true_crime_story.access.schemas import CaseAccess
from true_crime_story.access.service import can_read_chapter, get_case_access
from true_crime_story.cases.catalog import Catalog
from true_crime_story.cases.compression import decompress_json
from true_crime_story.cases.context import add_context, select_language
from true_crime_story.cases.entries import CatalogCase, CatalogChapter
from true_crime_story.cases.schemas import Schedule
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.language import Language


def get_schedule(*, catalog: Catalog, now: datetime) -> Schedule:
    cases = catalog.list_scheduled_cases(now)
    return Schedule(
        server_time=now,
        next_release_at=cases[0].release_at if cases else None,
        upcoming_release_times=[case.release_at for case in cases],
        next_case_number=catalog.get_case_number(cases[0]) if cases else None,
    )


def get_readable_chapter(
    *, catalog: Catalog, reader: Reader | None, chapter_id: str, now: datetime
) -> CatalogChapter:
    chapter = catalog.get_released_chapter(chapter_id, now)
    case = catalog.get_released_case(chapter.case_id, now)
    if not can_read_chapter(
        reader=reader, chapter_index=chapter.index, free_chapter_count=case.free_chapter_count
    ):
        raise ApiError(ErrorCode.ACCOUNT_REQUIRED, "This chapter requires an account.")
    return chapter


@dataclass(frozen=True, kw_only=True)
class CaseSerializer:
    """Serializes cases for one request: one reader, in one language, at one time."""

    catalog: Catalog
    reader: Reader | None
    language: Language
    now: datetime

    def serialize_case_detail(self, case_id: str) -> bytes:
        case = self.catalog.get_released_case(case_id, self.now)
        language = select_language(self.language, case.translations)
        translation = case.translations[language]
        content = translation.account_detail_json if self.reader else translation.guest_detail_json
        return self._add_context(content, case, language, self._get_access(case))

    def serialize_case_file(self, case_id: str) -> bytes:
        case = self.catalog.get_released_case(case_id, self.now)
        language = select_language(self.language, case.case_files)
        case_file = case.case_files[language]
        access = self._get_access(case)
        content = decompress_json(
            case_file.full_gzip_json
            if access.has_full_access
            else case_file.evidence_only_gzip_json
        )
        return self._add_context(content, case, language, access)

    def _get_access(self, case: CatalogCase) -> CaseAccess:
        return get_case_access(
            reader=self.reader, case_id=case.id, release_at=case.release_at, now=self.now
        )

    def _add_context(
        self, content_json: bytes, case: CatalogCase, language: Language, access: CaseAccess
    ) -> bytes:
        return add_context(
            content_json,
            number=self.catalog.get_case_number(case),
            is_fallback=language != self.language,
            access=access,
        )
