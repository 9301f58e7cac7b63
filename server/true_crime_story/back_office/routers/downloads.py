"""A stored case, or the template for a new one, as a ZIP archive."""

import zipfile
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import anyio
from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from true_crime_story.back_office.dependencies import load_case
from true_crime_story.back_office.rendering import NO_STORE_HEADERS
from true_crime_story.dependencies import ReadSession
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.publishing.case_layout import AUDIO_PATTERN
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.source_files import SourceFiles, open_source_files

TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "case_template"
DOWNLOAD_CHUNK_SIZE = 1024 * 1024

router = APIRouter()


@router.get("/cases/{slug}/download")
async def download_case(slug: str, session: ReadSession, storage: AppStorage) -> Response:
    case = await load_case(session, slug)
    files = await load_source_files(session, storage=storage, case_id=case.id)
    return await _create_archive_response(case.slug, files)


@router.get("/template")
async def download_template() -> Response:
    with open_source_files(TEMPLATE_DIRECTORY) as files:
        return await _create_archive_response("case-template", files)


async def _create_archive_response(name: str, files: SourceFiles) -> Response:
    archive = await anyio.to_thread.run_sync(_write_archive, files)
    headers = {"Content-Disposition": f'attachment; filename="{name}.zip"', **NO_STORE_HEADERS}
    return StreamingResponse(_read_chunks(archive), media_type="application/zip", headers=headers)


def _write_archive(files: SourceFiles) -> IO[bytes]:
    """The file has no name, so an interrupted download leaves nothing on disk."""
    output = TemporaryFile()  # noqa: SIM115  # `_read_chunks` closes it.
    with zipfile.ZipFile(output, "w", strict_timestamps=False) as archive:
        for path, file in files.items():
            # Audio is compressed already, so deflating it would only cost time.
            is_audio = AUDIO_PATTERN.fullmatch(path)
            archive.write(file, path, zipfile.ZIP_STORED if is_audio else zipfile.ZIP_DEFLATED)
    output.seek(0)
    return output


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(DOWNLOAD_CHUNK_SIZE):
            yield chunk
