"""The `import-case` and `check-case` commands."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from true_crime_story.clock import SystemClock
from true_crime_story.database import begin_single_transaction
from true_crime_story.language import Language
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_parser import parse_case
from true_crime_story.publishing.importer import ImportResult, import_case
from true_crime_story.publishing.models import CaseChange
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.scheduling import InvalidScheduleError
from true_crime_story.publishing.source_files import SourceFiles, open_source_files
from true_crime_story.settings import StorageSettings

cli = typer.Typer()

CasePath = Annotated[Path, typer.Argument(exists=True, help="A case's directory or ZIP archive.")]
ReleaseDate = Annotated[
    datetime | None,
    typer.Option(
        formats=["%Y-%m-%d"],
        help="A free Friday. Without it, a new case is a draft and a stored one keeps its date.",
    ),
]


@cli.command("check-case")
def run_check_case(path: CasePath) -> None:
    """List every problem in a case's files. Needs no database."""
    with _exit_on_refusal(), open_source_files(path) as files:
        case = parse_case(files)
    typer.echo(
        f"{case.manifest.slug} is valid. "
        f"Chapters: {len(case.translations[Language.EN].chapters)}. "
        f"Illustrations: {len(case.strokes_by_path)}. Languages: {', '.join(case.translations)}."
    )


@cli.command("import-case")
def run_import_case(path: CasePath, release_at: ReleaseDate = None) -> None:
    """Create a case, or correct the stored case with the same slug."""
    settings = StorageSettings()
    release_time = release_at.replace(tzinfo=UTC) if release_at else None
    with _exit_on_refusal(), open_source_files(path) as files:
        result = asyncio.run(
            import_files(settings, files, release_time, SystemClock().get_current_time())
        )
    case = result.case
    outcome = "imported" if result.is_changed else "unchanged"
    release_date = f" for {case.release_at:%Y-%m-%d}" if case.release_at else ""
    typer.echo(
        f"{case.slug}: {outcome}, revision {case.revision}, {case.status}{release_date}, "
        f"id {case.id}"
    )


async def import_files(
    settings: StorageSettings, files: SourceFiles, release_at: datetime | None, now: datetime
) -> ImportResult:
    async with begin_single_transaction(settings.database_url) as session:
        result = await import_case(
            session,
            storage=MediaStorage(settings.media_directory),
            files=files,
            release_at=release_at,
            now=now,
        )
        if result.is_changed or release_at:
            description = "Imported from the command line"
            session.add(CaseChange(case_id=result.case.id, description=description, created_at=now))
    return result


@contextmanager
def _exit_on_refusal() -> Iterator[None]:
    try:
        yield
    except (InvalidCaseError, InvalidScheduleError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
