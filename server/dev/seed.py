"""Fills a development database with the starter cases, the test logins and sample votes."""

from datetime import datetime
from pathlib import Path

import typer

from dev.seed_accounts import seed_accounts
from dev.seed_cases import WEEK_OFFSETS_BY_SLUG, get_seed_week_start, seed_case
from dev.seed_votes import seed_votes
from dev.settings import SERVER_DIRECTORY
from true_crime_story.clock import get_week_start
from true_crime_story.database import open_database
from true_crime_story.media.storage import MediaStorage
from true_crime_story.settings import StorageSettings

CASES_DIRECTORY = SERVER_DIRECTORY.parent / "content" / "cases"


async def seed_database(
    settings: StorageSettings, *, now: datetime, cases_directory: Path = CASES_DIRECTORY
) -> None:
    storage = MediaStorage(settings.media_directory)
    case_directories = [cases_directory / slug for slug in WEEK_OFFSETS_BY_SLUG]
    async with (
        open_database(settings.database_url) as database,
        database.begin_transaction() as session,
    ):
        week_start = await get_seed_week_start(session, now=now)
        for directory in filter(Path.is_dir, case_directories):
            if await seed_case(
                session, storage=storage, case_directory=directory, week_start=week_start, now=now
            ):
                typer.echo(f"Imported {directory.name}")
        await seed_accounts(session, now=now)
        await seed_votes(session, now=now)

    if week_start != get_week_start(now):
        typer.echo("The release dates are from an earlier week. `npm run dev:reset` renews them.")
