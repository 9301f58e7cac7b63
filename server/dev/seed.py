"""Fills a development database with the starter cases, sample audio and votes, and test logins."""

import asyncio
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from datetime import datetime
from pathlib import Path

import typer

from dev.sample_audio.files import AUDIO_DIRECTORY, open_files_with_audio
from dev.seed_accounts import seed_accounts
from dev.seed_cases import PendingImport, get_seed_week_start, list_pending_imports
from dev.seed_votes import seed_votes
from dev.settings import SERVER_DIRECTORY
from true_crime_story.clock import get_week_start
from true_crime_story.database import open_database
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.commands import import_files
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.scheduling import InvalidScheduleError
from true_crime_story.settings import StorageSettings

CASES_DIRECTORY = SERVER_DIRECTORY.parent / "content" / "cases"


class SeedError(Exception):
    """The importer refused a starter case. Unlike its errors, this one can be pickled."""


async def seed_database(
    settings: StorageSettings,
    *,
    now: datetime,
    cases_directory: Path = CASES_DIRECTORY,
    audio_directory: Path = AUDIO_DIRECTORY,
) -> None:
    storage = MediaStorage(settings.media_directory)
    async with open_database(settings.database_url) as database:
        async with database.begin_transaction() as session:
            week_start = await get_seed_week_start(session, now=now)
            pending_imports = await list_pending_imports(
                session,
                storage=storage,
                cases_directory=cases_directory,
                audio_directory=audio_directory,
                week_start=week_start,
            )
        await _run_imports(settings, pending_imports, audio_directory, now)
        async with database.begin_transaction() as session:
            await seed_votes(session, now=now)
            await seed_accounts(session, now=now)

    if week_start != get_week_start(now):
        typer.echo("The release dates are from an earlier week. `npm run dev:reset` renews them.")


async def _run_imports(
    settings: StorageSettings,
    pending_imports: list[PendingImport],
    audio_directory: Path,
    now: datetime,
) -> None:
    """Use one process per core: parsing and rendering illustrations holds the GIL."""
    loop = asyncio.get_running_loop()
    with ProcessPoolExecutor(mp_context=multiprocessing.get_context("spawn")) as executor:
        await asyncio.gather(
            *(
                loop.run_in_executor(
                    executor, _run_import, settings, pending_import, audio_directory, now
                )
                for pending_import in pending_imports
            )
        )


def _run_import(
    settings: StorageSettings, pending_import: PendingImport, audio_directory: Path, now: datetime
) -> None:
    with open_files_with_audio(pending_import.directory, audio_directory) as files:
        try:
            asyncio.run(import_files(settings, files, pending_import.release_at, now))
        except (InvalidCaseError, InvalidScheduleError) as error:
            raise SeedError(f"{pending_import.directory.name}: {error}") from None
    typer.echo(f"Imported {pending_import.directory.name}")
