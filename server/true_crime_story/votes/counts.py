"""Vote counts, kept per option so that reading them costs the same for any number of votes."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ARRAY, FromClause, Insert, Integer, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.cases.entries import CatalogCase
from true_crime_story.cases.models import Case
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.votes.models import Vote, VoteCount
from true_crime_story.votes.schemas import OptionResult, VoteResults

VOTER_COUNTS_QUERY = BatchQuery(
    select(Vote.user_id, Vote.case_id, VoteCount.option_id, VoteCount.vote_count).join(
        VoteCount, VoteCount.case_id == Vote.case_id
    ),
    Vote.user_id,
    Vote.case_id,
)


def build_count_upsert(deltas: FromClause) -> Insert:
    """Add `deltas`, rows of one `case_id` with an `option_id` and a `delta`, to the counts.

    The case's row is locked first and until the commit, so that two opposite changes of vote
    cannot deadlock on each other's counts. Take every other lock before this one.
    """
    # A subquery, not a join: after a concurrent update of the case, PostgreSQL evaluates a locking
    # join again, and can then return the first row of `deltas` twice.
    locked_case_id = (
        select(Case.id)
        .where(Case.id == deltas.c.case_id)
        # FOR NO KEY UPDATE, which does not block the writes that only reference the case.
        .with_for_update(key_share=True)
        .scalar_subquery()
    )
    statement = insert(VoteCount).from_select(
        [VoteCount.case_id, VoteCount.option_id, VoteCount.vote_count],
        select(locked_case_id, deltas.c.option_id, deltas.c.delta),
    )
    return statement.on_conflict_do_update(
        index_elements=[VoteCount.case_id, VoteCount.option_id],
        set_={"vote_count": VoteCount.vote_count + statement.excluded.vote_count},
    )


COUNT_UPSERT = build_count_upsert(
    select(
        bindparam("changed_case_id", type_=Uuid).label("case_id"),
        func.unnest(bindparam("option_ids", type_=ARRAY(Uuid))).label("option_id"),
        func.unnest(bindparam("deltas", type_=ARRAY(Integer))).label("delta"),
    ).subquery()
)


async def change_vote_counts(
    session: AsyncSession, *, case_id: UUID, deltas_by_option_id: Mapping[UUID, int]
) -> None:
    """Add the deltas. Call it last, and for several cases in `case_id` order."""
    connection = await session.connection()
    await connection.execute(
        COUNT_UPSERT,
        {
            "changed_case_id": case_id,
            "option_ids": list(deltas_by_option_id),
            "deltas": list(deltas_by_option_id.values()),
        },
    )


async def load_results_for_voter(
    loader: BatchLoader, *, user_id: UUID, case: CatalogCase
) -> VoteResults:
    rows = await loader.load_rows(VOTER_COUNTS_QUERY, user_id, case.id)
    if not rows:
        raise ApiError(ErrorCode.VOTE_REQUIRED, "Results are shown only after voting.")
    return _build_results(case, {row.option_id: row.vote_count for row in rows})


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
