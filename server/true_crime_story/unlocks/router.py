from fastapi import APIRouter

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import Now, WriteSession
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.unlocks import service
from true_crime_story.unlocks.schemas import UnlockRequest, UnlockResult

router = APIRouter(prefix="/unlocks", tags=["unlocks"])


@router.post(
    "",
    status_code=201,
    responses=describe_errors(
        *CURRENT_READER_ERRORS,
        ErrorCode.CASE_NOT_FOUND,
        ErrorCode.CASE_ALREADY_OPEN,
        ErrorCode.WEEKLY_UNLOCK_USED,
    ),
)
async def unlock_case(
    body: UnlockRequest, reader: CurrentReader, catalog: AppCatalog, session: WriteSession, now: Now
) -> UnlockResult:
    """Spend the weekly unlock on a case, permanently.

    A retry after a lost response gets `case_already_open` and spends nothing.
    """
    case = catalog.get_released_case(body.case_id, now)
    return await service.unlock_case(
        session, reader=reader, case_id=case.id, release_at=case.release_at, now=now
    )
