"""The only writer of case content, for the command line, the back office and the seed."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import anyio
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.cases.catalog import CASE_LOAD_OPTIONS
from true_crime_story.cases.models import Case, CaseSourceFile
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_parser import ParsedCase, parse_case
from true_crime_story.publishing.case_rows import CaseRowBuilder
from true_crime_story.publishing.correction_rules import check_correction, check_slug
from true_crime_story.publishing.scheduling import lock_publishing, set_release_time
from true_crime_story.publishing.source_files import SourceFiles
from true_crime_story.publishing.unused_media import (
    block_media_purge,
    mark_media_as_used,
    register_database,
)


@dataclass(frozen=True)
class ImportResult:
    case: Case
    is_changed: bool


async def import_case(
    session: AsyncSession,
    *,
    storage: MediaStorage,
    files: SourceFiles,
    release_at: datetime | None,
    now: datetime,
    expected_slug: str | None = None,
) -> ImportResult:
    """Create or correct the case that `files` describe, identified by its slug.

    Without `release_at`, a new case is a draft and a stored one keeps its release time. Media
    files are written first, under new names, so an import that fails leaves the stored case whole.
    Raises `InvalidCaseError` before it changes a row, or `InvalidScheduleError` for `release_at`,
    on which the caller must roll back.
    """
    parsed_case = await anyio.to_thread.run_sync(parse_case, files)
    check_slug(parsed_case, expected_slug)
    await block_media_purge(session)
    await register_database(session, storage)
    new_case = await anyio.to_thread.run_sync(CaseRowBuilder(parsed_case, storage).build_case)
    source_files = await anyio.to_thread.run_sync(_save_source_files, storage, files, new_case.id)

    await lock_publishing(session)
    case = await session.get(Case, new_case.id, options=CASE_LOAD_OPTIONS, populate_existing=True)
    is_changed = case is None or case.content_hash != new_case.content_hash
    if case is None:
        case = new_case
        session.add(case)
    elif is_changed:
        await _apply_correction(session, case, new_case, parsed_case, now)
    await set_release_time(session, case=case, release_at=release_at or case.release_at, now=now)

    await session.execute(delete(CaseSourceFile).where(CaseSourceFile.case_id == case.id))
    session.add_all(source_files)
    await session.flush()
    await mark_media_as_used(session, case_id=case.id)
    return ImportResult(case, is_changed)


async def load_source_files(
    session: AsyncSession, *, storage: MediaStorage, case_id: UUID
) -> SourceFiles:
    """Return the files of the last import. To change part of a case, overlay them and import."""
    query = select(CaseSourceFile).where(CaseSourceFile.case_id == case_id)
    rows = await session.scalars(query.order_by(CaseSourceFile.path))
    return {row.path: storage.get_source_path(row.content_hash) for row in rows}


def _save_source_files(
    storage: MediaStorage, files: SourceFiles, case_id: UUID
) -> list[CaseSourceFile]:
    return [
        CaseSourceFile(case_id=case_id, path=path, content_hash=storage.save_source_file(file))
        for path, file in files.items()
    ]


async def _apply_correction(
    session: AsyncSession, case: Case, new_case: Case, parsed_case: ParsedCase, now: datetime
) -> None:
    await check_correction(session, stored_case=case, parsed_case=parsed_case, now=now)
    new_case.revision = case.revision + 1
    new_case.release_at = case.release_at
    new_case.status = case.status
    # Updates the rows that keep their ids, inserts the new ones and deletes the rest.
    await session.merge(new_case)
