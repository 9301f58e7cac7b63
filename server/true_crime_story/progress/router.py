from fastapi import APIRouter

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import AppDatabase, Now, WriteSession
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.progress import service
from true_crime_story.progress.schemas import ProgressUpdate, ReadingProgress, ReadingProgressList

router = APIRouter(
    prefix="/progress", tags=["progress"], responses=describe_errors(*CURRENT_READER_ERRORS)
)


@router.get("")
async def list_progress(reader: CurrentReader, database: AppDatabase) -> ReadingProgressList:
    """Return the reader's position in each case, the latest first."""
    items = await service.list_progress(database.batch_loader, user_id=reader.user_id)
    return ReadingProgressList(items=items)


@router.put(
    "",
    responses=describe_errors(
        ErrorCode.CASE_NOT_FOUND, ErrorCode.CHAPTER_NOT_FOUND, ErrorCode.UPDATED_AT_IN_FUTURE
    ),
)
async def save_progress(
    body: ProgressUpdate,
    reader: CurrentReader,
    catalog: AppCatalog,
    session: WriteSession,
    now: Now,
) -> ReadingProgress:
    """Store the position if its `updatedAt` is the latest, and return the stored record."""
    case = catalog.get_released_case(body.case_id, now)
    return await service.save_progress(
        session, user_id=reader.user_id, case=case, progress=body, now=now
    )
