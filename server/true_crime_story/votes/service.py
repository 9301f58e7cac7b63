from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Executable, bindparam, delete, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from true_crime_story.accounts.models import User
from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.cases.models import VerdictOption
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.last_write_wins import check_updated_at
from true_crime_story.votes import schemas
from true_crime_story.votes.counts import build_count_upsert, change_vote_counts
from true_crime_story.votes.models import Vote


def _build_vote_statement() -> Executable:
    """Write a vote and its counts in one statement, so that no round trip holds the case's lock.

    It returns the vote. It changes and returns nothing if the stored vote is not older, or if the
    user or the option does not exist.
    """
    new_vote = (
        select(
            User.id,
            VerdictOption.case_id,
            VerdictOption.id,
            bindparam("voted_at", type_=DateTime(timezone=True)),
        )
        .join_from(User, VerdictOption, VerdictOption.id == bindparam("voted_option_id"))
        .where(
            User.id == bindparam("voter_id"), VerdictOption.case_id == bindparam("voted_case_id")
        )
        # FOR KEY SHARE. The foreign keys would take these locks only after the case's, and
        # deadlock with the deletion of the account or the option, which takes them before it.
        .with_for_update(read=True, key_share=True)
    )
    vote_insert = insert(Vote).from_select(
        [Vote.user_id, Vote.case_id, Vote.option_id, Vote.updated_at], new_vote
    )
    written = (
        vote_insert.on_conflict_do_update(
            index_elements=[Vote.user_id, Vote.case_id],
            set_={
                "previous_option_id": Vote.option_id,
                "option_id": vote_insert.excluded.option_id,
                "updated_at": vote_insert.excluded.updated_at,
            },
            where=vote_insert.excluded.updated_at > Vote.updated_at,
        )
        .returning(Vote.case_id, Vote.option_id, Vote.previous_option_id, Vote.updated_at)
        .cte("written")
    )
    option_id, previous_option_id = written.c.option_id, written.c.previous_option_id
    deltas = union_all(
        select(written.c.case_id, option_id, literal(1).label("delta")).where(
            option_id.is_distinct_from(previous_option_id)
        ),
        # `!=` is not true for a first vote, whose `previous_option_id` is null.
        select(written.c.case_id, previous_option_id, literal(-1)).where(
            option_id != previous_option_id
        ),
    )
    return select(written).add_cte(build_count_upsert(deltas.subquery("deltas")).cte("counted"))


VOTE_STATEMENT = _build_vote_statement()
VOTES_QUERY = BatchQuery(select(Vote).order_by(Vote.updated_at.desc()), Vote.user_id)


async def save_vote(
    connection: AsyncConnection,
    *,
    user_id: UUID,
    case_id: UUID,
    vote: schemas.VoteUpdate,
    now: datetime,
) -> schemas.Vote:
    """Store `vote` if it is later than the stored one, and return whichever is stored.

    The write is one statement, so `connection` needs no transaction.
    """
    check_updated_at(vote.updated_at, now=now)
    parameters = {
        "voter_id": user_id,
        "voted_case_id": case_id,
        "voted_option_id": vote.option_id,
        "voted_at": vote.updated_at,
    }
    if written := (await connection.execute(VOTE_STATEMENT, parameters)).first():
        return schemas.Vote.validate_row(written)

    winning_vote_query = select(Vote).where(
        Vote.user_id == user_id, Vote.case_id == case_id, Vote.updated_at >= vote.updated_at
    )
    if stored := (await connection.execute(winning_vote_query)).first():
        return schemas.Vote.validate_row(stored)
    if await connection.scalar(select(User.id).where(User.id == user_id)):
        raise ApiError(ErrorCode.OPTION_NOT_FOUND, "The case has no such option.")
    raise ApiError(ErrorCode.SESSION_EXPIRED, "The account was deleted.")


async def list_votes(loader: BatchLoader, *, user_id: UUID) -> list[schemas.Vote]:
    rows = await loader.load_rows(VOTES_QUERY, user_id)
    return [schemas.Vote.validate_row(row) for row in rows]


async def delete_votes(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete and uncount a user's votes. Lock the user's row first, so that none is added."""
    statement = delete(Vote).where(Vote.user_id == user_id).returning(Vote.case_id, Vote.option_id)
    for case_id, option_id in sorted(await session.execute(statement)):
        await change_vote_counts(session, case_id=case_id, deltas_by_option_id={option_id: -1})
