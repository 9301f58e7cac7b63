"""The calendar, a case's page, and downloads."""

import zipfile
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import anyio
from fastapi import APIRouter, Request, Response
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office import overview
from true_crime_story.back_office.dependencies import load_case, lock_case
from true_crime_story.back_office.rendering import NO_STORE_HEADERS, redirect_to, render_page
from true_crime_story.dependencies import Now, ReadSession, WriteSession
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.source_files import SourceFiles, open_source_files

TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "case_template"
DOWNLOAD_CHUNK_SIZE = 1024 * 1024

router = APIRouter()


@router.get("/")
async def show_calendar(request: Request, session: ReadSession, now: Now) -> Response:
    calendar = await overview.load_calendar(session, now=now)
    return render_page(request, "calendar.html", calendar=calendar)


@router.get("/cases/{slug}")
async def show_case(request: Request, slug: str, session: ReadSession, now: Now) -> Response:
    return await render_case_page(request, session, slug=slug, now=now)


@router.post("/cases/{slug}/delete")
async def delete_draft(request: Request, slug: str, session: WriteSession, now: Now) -> Response:
    case = await lock_case(session, slug)
    if case.release_at:
        error = "Only a draft can be deleted."
        return await render_case_page(request, session, slug=slug, now=now, error=error)
    await session.delete(case)
    return redirect_to("/", notice="deleted")


@router.get("/cases/{slug}/download")
async def download_case(slug: str, session: ReadSession, storage: AppStorage) -> Response:
    case = await load_case(session, slug)
    files = await load_source_files(session, storage=storage, case_id=case.id)
    return await _create_archive_response(case.slug, files)


@router.get("/template")
async def download_template() -> Response:
    with open_source_files(TEMPLATE_DIRECTORY) as files:
        return await _create_archive_response("case-template", files)


async def render_case_page(
    request: Request, session: AsyncSession, *, slug: str, now: datetime, error: str | None = None
) -> Response:
    case = await load_case(session, slug)
    [case_overview] = await overview.build_overviews(session, cases=[case], now=now)
    free_fridays = await overview.list_free_fridays(session, now=now)
    return render_page(
        request,
        "case.html",
        status_code=409 if error else 200,
        error=error,
        overview=case_overview,
        coming_fridays=[friday for friday in free_fridays if friday > now],
        is_current_week_free=any(friday <= now for friday in free_fridays),
        vote_counts=await overview.load_vote_counts(session, case_id=case.id),
        history=await overview.load_history(session, case_id=case.id),
    )


async def _create_archive_response(name: str, files: SourceFiles) -> Response:
    archive = await anyio.to_thread.run_sync(_write_archive, files)
    headers = {"Content-Disposition": f'attachment; filename="{name}.zip"', **NO_STORE_HEADERS}
    return StreamingResponse(_read_chunks(archive), media_type="application/zip", headers=headers)


def _write_archive(files: SourceFiles) -> IO[bytes]:
    """The file has no name, so an interrupted download leaves nothing on disk."""
    output = TemporaryFile()  # noqa: SIM115  # `_read_chunks` closes it.
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, strict_timestamps=False) as archive:
        for path, file in files.items():
            archive.write(file, path)
    output.seek(0)
    return output


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(DOWNLOAD_CHUNK_SIZE):
            yield chunk
