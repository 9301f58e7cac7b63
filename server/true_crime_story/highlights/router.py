from fastapi import APIRouter

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import AppDatabase, Now, WriteSession
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.highlights import service
from true_crime_story.highlights.schemas import Highlight, HighlightList, HighlightUpdate

router = APIRouter(
    prefix="/highlights", tags=["highlights"], responses=describe_errors(*CURRENT_READER_ERRORS)
)


@router.get("")
async def list_highlights(reader: CurrentReader, database: AppDatabase) -> HighlightList:
    """Return the reader's highlights in every case and language, the newest first."""
    items = await service.list_highlights(database.batch_loader, user_id=reader.user_id)
    return HighlightList(items=items)


@router.put(
    "",
    responses=describe_errors(
        ErrorCode.CHAPTER_NOT_FOUND,
        ErrorCode.HIGHLIGHT_LIMIT_REACHED,
        ErrorCode.UPDATED_AT_IN_FUTURE,
    ),
)
async def save_highlight(
    body: HighlightUpdate,
    reader: CurrentReader,
    catalog: AppCatalog,
    session: WriteSession,
    now: Now,
) -> Highlight:
    """Create, delete or restore a highlight, and return the stored one: the later write wins."""
    # Raises for a chapter that is unknown or not yet released.
    catalog.get_released_chapter(body.chapter_id, now)
    return await service.save_highlight(session, user_id=reader.user_id, highlight=body, now=now)
