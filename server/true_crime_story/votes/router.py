from fastapi import APIRouter

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import AppDatabase, Now
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.votes import service
from true_crime_story.votes.counts import load_results_for_voter
from true_crime_story.votes.schemas import Vote, VoteList, VoteResults, VoteUpdate

router = APIRouter(prefix="/votes", tags=["votes"])


@router.get("", responses=describe_errors(*CURRENT_READER_ERRORS))
async def list_votes(reader: CurrentReader, database: AppDatabase) -> VoteList:
    return VoteList(items=await service.list_votes(database.batch_loader, user_id=reader.user_id))


@router.put(
    "/{case_id}",
    responses=describe_errors(
        *CURRENT_READER_ERRORS,
        ErrorCode.CASE_NOT_FOUND,
        ErrorCode.OPTION_NOT_FOUND,
        ErrorCode.UPDATED_AT_IN_FUTURE,
    ),
)
async def save_vote(
    case_id: str,
    body: VoteUpdate,
    reader: CurrentReader,
    catalog: AppCatalog,
    database: AppDatabase,
    now: Now,
) -> Vote:
    """Cast or change the reader's vote, and return the stored one: the later `updatedAt` wins."""
    case = catalog.get_released_case(case_id, now)
    async with database.connect_for_single_write() as connection:
        return await service.save_vote(
            connection, user_id=reader.user_id, case_id=case.id, vote=body, now=now
        )


@router.get(
    "/{case_id}/results",
    responses=describe_errors(
        *CURRENT_READER_ERRORS, ErrorCode.VOTE_REQUIRED, ErrorCode.CASE_NOT_FOUND
    ),
)
async def get_vote_results(
    case_id: str, reader: CurrentReader, catalog: AppCatalog, database: AppDatabase, now: Now
) -> VoteResults:
    case = catalog.get_released_case(case_id, now)
    return await load_results_for_voter(database.batch_loader, user_id=reader.user_id, case=case)
