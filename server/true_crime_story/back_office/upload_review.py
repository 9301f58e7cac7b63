"""What a pending upload would do to its case."""

from dataclasses import dataclass
from datetime import datetime

import anyio
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office.corrections import read_editable_text
from true_crime_story.back_office.models import PendingUpload
from true_crime_story.cases.catalog import CASE_LOAD_OPTIONS
from true_crime_story.cases.models import Case
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_layout import classify_files
from true_crime_story.publishing.case_parser import ParsedCase, parse_case
from true_crime_story.publishing.case_rows import get_case_id
from true_crime_story.publishing.correction_rules import check_correction, check_slug
from true_crime_story.publishing.file_changes import FileChange, list_file_changes
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.partial_updates import overlay_files
from true_crime_story.publishing.problems import InvalidCaseError, Problem
from true_crime_story.publishing.scheduling import is_released
from true_crime_story.publishing.source_files import SourceFiles


@dataclass(frozen=True)
class UploadReview:
    parsed_case: ParsedCase
    stored_case: Case | None
    is_released: bool
    changes: list[FileChange]

    @property
    def audio_file_count(self) -> int:
        return sum(path.startswith("audio/") for path in self.parsed_case.files)


@dataclass(frozen=True)
class FileProblems:
    path: str
    problems: list[Problem]
    is_editable: bool
    is_removable: bool


async def resolve_files(
    session: AsyncSession,
    *,
    storage: MediaStorage,
    upload: PendingUpload,
    uploaded_files: SourceFiles,
) -> SourceFiles:
    """Return the whole case as it would be after `upload`."""
    if not upload.is_partial or upload.target_slug is None:
        return uploaded_files
    case_id = get_case_id(upload.target_slug)
    stored_files = await load_source_files(session, storage=storage, case_id=case_id)
    return overlay_files(stored_files, uploaded_files)


async def review_files(
    session: AsyncSession,
    *,
    storage: MediaStorage,
    files: SourceFiles,
    expected_slug: str | None,
    now: datetime,
) -> UploadReview:
    """Raise the `InvalidCaseError` that an import of `files` would, and store nothing."""
    parsed_case = await anyio.to_thread.run_sync(parse_case, files)
    check_slug(parsed_case, expected_slug)
    case_id = get_case_id(parsed_case.manifest.slug)
    stored_case = await session.get(Case, case_id, options=CASE_LOAD_OPTIONS)
    if stored_case:
        await check_correction(session, stored_case=stored_case, parsed_case=parsed_case, now=now)
    stored_files = await load_source_files(session, storage=storage, case_id=case_id)
    changes = await anyio.to_thread.run_sync(list_file_changes, stored_files, files)
    return UploadReview(
        parsed_case, stored_case, stored_case is not None and is_released(stored_case, now), changes
    )


def find_file_problems(files: SourceFiles, path: str) -> list[Problem]:
    try:
        parse_case(files)
    except InvalidCaseError as error:
        return [problem for problem in error.problems if problem.path == path]
    return []


def group_problems(problems: list[Problem], files: SourceFiles) -> list[FileProblems]:
    unused_file_problems: list[Problem] = []
    classify_files(files, unused_file_problems)
    unused_paths = {problem.path for problem in unused_file_problems}
    return [
        FileProblems(
            path=path,
            problems=[problem for problem in problems if problem.path == path],
            is_editable=path not in unused_paths and read_editable_text(files, path) is not None,
            is_removable=path in unused_paths,
        )
        for path in dict.fromkeys(problem.path for problem in problems)
    ]
