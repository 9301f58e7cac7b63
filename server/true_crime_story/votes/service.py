from datetime import datetime
from uuid import UUID

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.last_write_wins import check_updated_at
from true_crime_story.votes import schemas
from true_crime_story.votes.counts import change_vote_counts
from true_crime_story.votes.models import OPTION_CONSTRAINT_NAME, Vote

_vote_insert = insert(Vote)
# Returns no row if the stored vote is not older, so a replayed write changes no count.
VOTE_UPSERT = _vote_insert.on_conflict_do_update(
    index_elements=[Vote.user_id, Vote.case_id],
    set_={
        "previous_option_id": Vote.option_id,
        "option_id": _vote_insert.excluded.option_id,
        "updated_at": _vote_insert.excluded.updated_at,
    },
    where=_vote_insert.excluded.updated_at > Vote.updated_at,
).returning(Vote.case_id, Vote.option_id, Vote.previous_option_id, Vote.updated_at)


async def save_vote(
    session: AsyncSession, *, user_id: UUID, case_id: UUID, vote: schemas.VoteUpdate, now: datetime
) -> schemas.Vote:
    """Store `vote` if it is later than the stored one, and return whichever is stored."""
    check_updated_at(vote.updated_at, now=now)
    values = {"user_id": user_id, "case_id": case_id, **vote.model_dump(by_alias=False)}
    connection = await session.connection()
    try:
        written = (await connection.execute(VOTE_UPSERT, values)).first()
    except IntegrityError as error:
        cause = error.orig
        if (
            isinstance(cause, ForeignKeyViolation)
            and cause.diag.constraint_name == OPTION_CONSTRAINT_NAME
        ):
            raise ApiError(ErrorCode.OPTION_NOT_FOUND, "The case has no such option.") from error
        raise
    if written is None:
        return schemas.Vote.model_validate(await session.get_one(Vote, (user_id, case_id)))

    if written.option_id != written.previous_option_id:
        deltas = {written.option_id: 1}
        if written.previous_option_id:
            deltas[written.previous_option_id] = -1
        await change_vote_counts(session, case_id=case_id, deltas_by_option_id=deltas)
    return schemas.Vote.model_validate(written)


async def list_votes(connection: AsyncConnection, *, user_id: UUID) -> list[schemas.Vote]:
    query = select(Vote).where(Vote.user_id == user_id).order_by(Vote.updated_at.desc())
    return [schemas.Vote.model_validate(row) for row in await connection.execute(query)]


async def delete_votes(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete and uncount a user's votes. Lock the user's row first, so that none is added."""
    statement = delete(Vote).where(Vote.user_id == user_id).returning(Vote.case_id, Vote.option_id)
    for case_id, option_id in sorted(await session.execute(statement)):
        await change_vote_counts(session, case_id=case_id, deltas_by_option_id={option_id: -1})
