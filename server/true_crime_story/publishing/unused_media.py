"""Deletes the media files that no case has used for `RETENTION_PERIOD`."""

import logging
from datetime import timedelta
from itertools import chain
from posixpath import basename
from uuid import UUID

import anyio
from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.advisory_locks import acquire_shared_lock, try_acquire_lock
from true_crime_story.cases.models import CaseSourceFile, CaseTranslation, Chapter
from true_crime_story.clock import Clock
from true_crime_story.database import Database
from true_crime_story.media.schemas import Illustration
from true_crime_story.media.storage import (
    ILLUSTRATION_DIRECTORY_NAME,
    SOURCE_DIRECTORY_NAME,
    MediaStorage,
)
from true_crime_story.publishing.models import UnusedMediaFile

logger = logging.getLogger(__name__)

# Cached chapters, signed audio URLs and a running backup can still name a replaced file.
RETENTION_PERIOD = timedelta(days=30)
LOCK_NAME = "media-purge"
# Not stored in a table, because a restored or copied database must get another id.
DATABASE_ID_QUERY = text(
    "SELECT system_identifier || '-' || oid FROM pg_control_system(), pg_database"
    " WHERE datname = current_database()"
)


async def block_media_purge(session: AsyncSession) -> None:
    """Keep every stored file until the transaction ends, so that an import can reuse it."""
    await acquire_shared_lock(session, LOCK_NAME)


async def register_database(session: AsyncSession, storage: MediaStorage) -> str:
    """Stop the purge of every other database that uses `storage`, and return this one's id."""
    database_id: str = (await session.execute(DATABASE_ID_QUERY)).scalar_one()
    await anyio.to_thread.run_sync(storage.register_database, database_id)
    return database_id


async def mark_media_as_used(session: AsyncSession, *, case_id: UUID) -> None:
    """Give the case's files a whole retention period again, whenever they are next replaced."""
    used_paths = await _list_used_paths(session, case_id=case_id)
    await session.execute(delete(UnusedMediaFile).where(UnusedMediaFile.path.in_(used_paths)))


async def purge_unused_media(database: Database, storage: MediaStorage, clock: Clock) -> None:
    """Record when each file was first found unused, and delete those past the retention period.

    Does nothing during an import, while another process is purging, or if the files can belong
    to another database.
    """
    now = clock.get_current_time()
    async with database.begin_transaction() as session:
        if not await try_acquire_lock(session, LOCK_NAME):
            return
        stored_paths = await anyio.to_thread.run_sync(storage.list_file_paths)
        used_paths = await _list_used_paths(session, case_id=None)
        if stored_paths.isdisjoint(used_paths) or await _is_directory_shared(session, storage):
            return
        unused_paths = stored_paths - used_paths
        records = (await session.scalars(select(UnusedMediaFile))).all()
        session.add_all(
            UnusedMediaFile(path=path, unused_since=now)
            for path in unused_paths - {record.path for record in records}
        )
        for record in records:
            if record.path not in unused_paths:
                await session.delete(record)
            elif record.unused_since <= now - RETENTION_PERIOD:
                await anyio.to_thread.run_sync(storage.delete_file, record.path)
                await session.delete(record)
                logger.info("Deleted unused media file %s", record.path)


async def _is_directory_shared(session: AsyncSession, storage: MediaStorage) -> bool:
    database_id = await register_database(session, storage)
    other_ids = await anyio.to_thread.run_sync(storage.list_database_ids) - {database_id}
    if other_ids:
        logger.warning(
            "Skipped the media purge: databases %s are registered too", sorted(other_ids)
        )
    return bool(other_ids)


async def _list_used_paths(session: AsyncSession, *, case_id: UUID | None) -> set[str]:
    """Return the paths that one case uses, or all cases if `case_id` is None."""
    case_filter = {"case_id": case_id} if case_id else {}
    # A chapter's audio file is one of its case's source files.
    source_hashes = await session.scalars(
        select(CaseSourceFile.content_hash).filter_by(**case_filter)
    )
    covers = await session.scalars(
        select(CaseTranslation.cover_illustration).filter_by(**case_filter)
    )
    illustrations_by_chapter = await session.scalars(
        select(Chapter.illustrations).filter_by(**case_filter)
    )
    illustrations = map(Illustration.model_validate, chain(covers, *illustrations_by_chapter))
    return {f"{SOURCE_DIRECTORY_NAME}/{content_hash}" for content_hash in source_hashes} | {
        f"{ILLUSTRATION_DIRECTORY_NAME}/{basename(url)}"
        for illustration in illustrations
        for url in (illustration.strokes_url, illustration.image_url, illustration.thumbnail_url)
    }
