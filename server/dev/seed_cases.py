"""Which starter cases to import, and their release dates around the current week."""

from datetime import datetime
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_audio.files import open_files_with_audio
from true_crime_story.cases.models import Case
from true_crime_story.clock import WEEK, get_week_start
from true_crime_story.media.storage import MediaStorage, hash_file
from true_crime_story.publishing.case_rows import get_case_id
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.source_files import SourceFiles

WEEKLY_CASE_SLUG = "flannan-isles"
WEEK_OFFSETS_BY_SLUG = {
    "three-hundred-million-yen": -5,
    "hinterkaifeck": -4,
    "db-cooper": -3,
    "dyatlov-pass": -2,
    "mary-celeste": -1,
    WEEKLY_CASE_SLUG: 0,
    "isdal-woman": 1,
    "just-judges": 2,
}


class PendingImport(NamedTuple):
    directory: Path
    # None for a stored case: it keeps its date, which an editor can have changed.
    release_at: datetime | None


async def get_seed_week_start(session: AsyncSession, *, now: datetime) -> datetime:
    """Return the week of the first seeding, because a released case cannot move."""
    release_at = await session.scalar(select(Case.release_at).where(Case.slug == WEEKLY_CASE_SLUG))
    return release_at or get_week_start(now)


async def list_pending_imports(
    session: AsyncSession,
    *,
    storage: MediaStorage,
    cases_directory: Path,
    audio_directory: Path,
    week_start: datetime,
) -> list[PendingImport]:
    """Return the cases whose files differ from those of their last import."""
    pending_imports = []
    for slug, week_offset in WEEK_OFFSETS_BY_SLUG.items():
        directory = cases_directory / slug
        if not directory.is_dir():
            continue
        stored_files = await load_source_files(session, storage=storage, case_id=get_case_id(slug))
        with open_files_with_audio(directory, audio_directory) as files:
            if _hash_files(files) != _hash_files(stored_files):
                release_at = None if stored_files else week_start + week_offset * WEEK
                pending_imports.append(PendingImport(directory, release_at))
    return pending_imports


def _hash_files(files: SourceFiles) -> dict[str, str]:
    """A stored file is missing if the media directory was deleted."""
    return {path: hash_file(file) for path, file in files.items() if file.exists()}
