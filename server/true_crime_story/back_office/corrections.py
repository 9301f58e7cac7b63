"""Changes to a stored case's text files, which pass through the importer like any upload."""

from collections.abc import Mapping
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.cases.models import Case
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing import limits
from true_crime_story.publishing.importer import import_case
from true_crime_story.publishing.models import CaseChange
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.source_files import TEXT_SUFFIXES, SourceFiles, read_text


def read_editable_text(files: SourceFiles, path: str) -> str | None:
    """Return None for a file that is absent, or that a text field cannot hold."""
    if path not in files or not path.endswith(TEXT_SUFFIXES):
        return None
    if files[path].stat().st_size > limits.MAX_TEXT_FILE_SIZE:
        return None
    try:
        return read_text(files, path)
    except InvalidCaseError:
        return None


def encode_text(text: str) -> bytes:
    # Browsers submit CRLF.
    return text.replace("\r\n", "\n").encode()


def write_text_files(output_directory: Path, texts_by_path: Mapping[str, str]) -> SourceFiles:
    files = {path: output_directory / str(index) for index, path in enumerate(texts_by_path)}
    for path, text in texts_by_path.items():
        files[path].write_bytes(encode_text(text))
    return files


async def correct_case(
    session: AsyncSession,
    *,
    storage: MediaStorage,
    case: Case,
    stored_files: SourceFiles,
    texts_by_path: Mapping[str, str],
    user_id: UUID,
    description: str,
    now: datetime,
) -> None:
    """Load `stored_files` under the publishing lock, or a concurrent change would be undone."""
    with TemporaryDirectory() as output_directory:
        files = {**stored_files, **write_text_files(Path(output_directory), texts_by_path)}
        result = await import_case(
            session, storage=storage, files=files, release_at=None, now=now, expected_slug=case.slug
        )
    if result.is_changed:
        session.add(
            CaseChange(case_id=case.id, user_id=user_id, description=description, created_at=now)
        )
