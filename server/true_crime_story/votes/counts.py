"""Vote counts, kept per option so that reading them costs the same for any number of votes."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from aiodataloader import DataLoader
from sqlalchemy import ARRAY, Integer, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from true_crime_story.cases.entries import CatalogCase
from true_crime_story.cases.models import Case
from true_crime_story.database import Database
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.votes.models import Vote, VoteCount
from true_crime_story.votes.schemas import OptionResult, VoteResults

# FOR NO KEY UPDATE, which does not block the writes that only reference the case.
_locked_case = (
    select(Case.id)
    .where(Case.id == bindparam("locked_case_id"))
    .with_for_update(key_share=True)
    .subquery()
)
# Locks and writes in one statement, because every other vote on the case waits for each round trip.
_count_insert = insert(VoteCount).from_select(
    [VoteCount.case_id, VoteCount.option_id, VoteCount.vote_count],
    select(
        _locked_case.c.id,
        func.unnest(bindparam("option_ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("deltas", type_=ARRAY(Integer))),
    ),
)
COUNT_UPSERT = _count_insert.on_conflict_do_update(
    index_elements=[VoteCount.case_id, VoteCount.option_id],
    set_={"vote_count": VoteCount.vote_count + _count_insert.excluded.vote_count},
)

VOTERS_COUNTS_QUERY = (
    select(Vote.user_id, Vote.case_id, VoteCount.option_id, VoteCount.vote_count)
    .join(VoteCount, VoteCount.case_id == Vote.case_id)
    .where(Vote.user_id == any_(bindparam("user_ids")), Vote.case_id == any_(bindparam("case_ids")))
)

# A user id and a case id.
VoteKey = tuple[UUID, UUID]


async def change_vote_counts(
    session: AsyncSession, *, case_id: UUID, deltas_by_option_id: Mapping[UUID, int]
) -> None:
    """Add the deltas. Call it last, and for several cases in `case_id` order.

    The case's row stays locked until the commit, so that two opposite changes of vote cannot
    deadlock on each other's counts.
    """
    connection = await session.connection()
    await connection.execute(
        COUNT_UPSERT,
        {
            "locked_case_id": case_id,
            "option_ids": list(deltas_by_option_id),
            "deltas": list(deltas_by_option_id.values()),
        },
    )


class ResultsLoader:
    """Requests that arrive together share one query. Create it inside the event loop."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._batch_loader = DataLoader(self._load_counts, cache=False)

    async def load_results_for_voter(self, *, user_id: UUID, case: CatalogCase) -> VoteResults:
        counts_by_option_id = await self._batch_loader.load((user_id, case.id))
        if not counts_by_option_id:
            raise ApiError(ErrorCode.VOTE_REQUIRED, "Results are shown only after voting.")
        return _build_results(case, counts_by_option_id)

    async def _load_counts(self, keys: list[VoteKey]) -> list[dict[UUID, int]]:
        """Return the counts by option id for each key. They are empty for a user without a vote."""
        parameters = {
            "user_ids": [user_id for user_id, _ in keys],
            "case_ids": list({case_id for _, case_id in keys}),
        }
        async with self._database.connect_autocommit() as connection:
            rows = await connection.execute(VOTERS_COUNTS_QUERY, parameters)
        counts_by_key: dict[VoteKey, dict[UUID, int]] = defaultdict(dict)
        for user_id, case_id, option_id, vote_count in rows:
            counts_by_key[user_id, case_id][option_id] = vote_count
        return [counts_by_key[key] for key in keys]


async def load_results(
    connection: AsyncConnection, *, cases: Collection[CatalogCase]
) -> dict[UUID, VoteResults]:
    """Return the results by case id. The caller must send them only to readers who voted."""
    query = select(VoteCount).where(VoteCount.case_id.in_([case.id for case in cases]))
    counts_by_case_id: dict[UUID, dict[UUID, int]] = defaultdict(dict)
    for row in await connection.execute(query):
        counts_by_case_id[row.case_id][row.option_id] = row.vote_count
    return {case.id: _build_results(case, counts_by_case_id[case.id]) for case in cases}


def _build_results(case: CatalogCase, counts_by_option_id: Mapping[UUID, int]) -> VoteResults:
    options = [
        OptionResult(option_id=option_id, vote_count=counts_by_option_id.get(option_id, 0))
        for option_id in case.option_ids
    ]
    total_count = sum(option.vote_count for option in options)
    return VoteResults(case_id=case.id, total_count=total_count, options=options)
