"""Every case that has a release time, in this process's memory."""

import asyncio
import bisect
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from true_crime_story.cases.case_list import CaseListTemplate
from true_crime_story.cases.entries import CatalogCase, CatalogChapter, build_catalog_case
from true_crime_story.cases.models import Case, Chapter
from true_crime_story.database import Database
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.language import Language

# Bounds the memory, and the time without a request served, that one load takes.
LOAD_BATCH_SIZE = 10
CASE_VERSIONS_QUERY = select(Case.id, Case.revision, Case.release_at).where(
    Case.release_at.is_not(None)
)
CASE_LOAD_OPTIONS = (
    selectinload(Case.translations),
    selectinload(Case.verdict_options),
    selectinload(Case.chapters).selectinload(Chapter.audio),
)


class Catalog:
    """Each lookup takes the current time, so a release needs no refresh to take effect."""

    def __init__(self, database: Database) -> None:
        self.is_loaded = False
        self._database = database
        self._refresh_lock = asyncio.Lock()
        self._cases: list[CatalogCase] = []
        self._cases_by_id: dict[UUID, CatalogCase] = {}
        self._numbers_by_case_id: dict[UUID, int] = {}
        self._chapters_by_id: dict[UUID, CatalogChapter] = {}
        self._list_templates: dict[Language, CaseListTemplate] = {}

    def list_released_cases(self, now: datetime) -> list[CatalogCase]:
        """Return them oldest first."""
        return self._cases[: self._count_released_cases(now)]

    def list_scheduled_cases(self, now: datetime) -> list[CatalogCase]:
        return self._cases[self._count_released_cases(now) :]

    def get_list_template(self, language: Language, now: datetime) -> CaseListTemplate:
        """Build it on first use, and again after a release or a change of any case."""
        template = self._list_templates.get(language)
        if template is None or len(template.cases) != self._count_released_cases(now):
            template = CaseListTemplate(self.list_released_cases(now), language)
            self._list_templates[language] = template
        return template

    def get_case_number(self, case: CatalogCase) -> int:
        return self._numbers_by_case_id[case.id]

    def get_released_case(self, case_id: UUID | str, now: datetime) -> CatalogCase:
        """Raise the same `case_not_found` for an unknown, scheduled or malformed `case_id`."""
        parsed_id = _parse_id(case_id)
        case = self._cases_by_id.get(parsed_id) if parsed_id else None
        if case is None or case.release_at > now:
            raise ApiError(ErrorCode.CASE_NOT_FOUND, "No released case has this id.")
        return case

    def get_released_chapter(self, chapter_id: UUID | str, now: datetime) -> CatalogChapter:
        """Raise the same `chapter_not_found` for an unknown, scheduled or malformed id."""
        parsed_id = _parse_id(chapter_id)
        chapter = self._chapters_by_id.get(parsed_id) if parsed_id else None
        if chapter is None or self._cases_by_id[chapter.case_id].release_at > now:
            raise ApiError(ErrorCode.CHAPTER_NOT_FOUND, "No released chapter has this id.")
        return chapter

    async def refresh_cases(self) -> None:
        """Load the cases whose revision or release time changed. One query if none did."""
        async with self._refresh_lock:
            async with self._database.connect_autocommit() as connection:
                versions = set((await connection.execute(CASE_VERSIONS_QUERY)).all())
            cases = [
                case
                for case in self._cases
                if (case.id, case.revision, case.release_at) in versions
            ]
            if len(cases) != len(versions) or len(cases) != len(self._cases):
                kept_ids = {case.id for case in cases}
                changed_ids = list({case_id for case_id, _, _ in versions} - kept_ids)
                for start in range(0, len(changed_ids), LOAD_BATCH_SIZE):
                    cases += await self._load_cases(changed_ids[start : start + LOAD_BATCH_SIZE])
                self._replace_cases(cases)
            self.is_loaded = True

    def _count_released_cases(self, now: datetime) -> int:
        return bisect.bisect_right(self._cases, now, key=lambda case: case.release_at)

    async def _load_cases(self, case_ids: list[UUID]) -> list[CatalogCase]:
        async with self._database.begin_transaction() as session:
            # One snapshot for all the queries, so that a concurrent import cannot mix revisions.
            await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            query = select(Case).where(Case.id.in_(case_ids)).options(*CASE_LOAD_OPTIONS)
            cases = (await session.scalars(query)).all()
        return [build_catalog_case(case, case.release_at) for case in cases if case.release_at]

    def _replace_cases(self, cases: list[CatalogCase]) -> None:
        self._cases = sorted(cases, key=lambda case: case.release_at)
        self._cases_by_id = {case.id: case for case in cases}
        self._numbers_by_case_id = {case.id: number for number, case in enumerate(self._cases, 1)}
        self._chapters_by_id = {chapter.id: chapter for case in cases for chapter in case.chapters}
        self._list_templates = {}


def _parse_id(value: UUID | str) -> UUID | None:
    try:
        return value if isinstance(value, UUID) else UUID(value)
    except ValueError:
        return None
