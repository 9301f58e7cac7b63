from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.models import User
from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.cases.models import Chapter
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.highlights import schemas
from true_crime_story.highlights.models import Highlight
from true_crime_story.last_write_wins import Columns, build_upsert, execute_upsert

MAX_HIGHLIGHTS_PER_CHAPTER = 200


def _keep_stored_value(_incoming: Columns, _stored: Columns) -> ColumnElement[bool]:
    return false()


def _is_created_earlier(incoming: Columns, stored: Columns) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = incoming.created_at < stored.created_at
    return condition


HIGHLIGHT_UPSERT = build_upsert(
    Highlight,
    user_id=_keep_stored_value,
    chapter_id=_keep_stored_value,
    created_at=_is_created_earlier,
)
RECORDS_QUERY = select(
    Highlight.__table__, Chapter.case_id, Chapter.index.label("chapter_index"), Chapter.language
).join_from(Highlight, Chapter)
USER_RECORDS_QUERY = BatchQuery(
    RECORDS_QUERY.where(~Highlight.is_deleted).order_by(Highlight.created_at.desc(), Highlight.id),
    Highlight.user_id,
)


async def save_highlight(
    session: AsyncSession, *, user_id: UUID, highlight: schemas.HighlightUpdate, now: datetime
) -> schemas.Highlight:
    """Store `highlight` if it is later than the stored one, and return whichever is stored.

    The checks follow the upsert, which an `ApiError` rolls back.
    """
    # Serializes the user's highlight writes, so that each count includes all earlier writes.
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))

    values = {
        **highlight.model_dump(by_alias=False),
        "user_id": user_id,
        "created_at": highlight.updated_at,
    }
    stored = await execute_upsert(session, HIGHLIGHT_UPSERT, values=values, now=now)
    if (stored.user_id, stored.chapter_id) != (user_id, highlight.chapter_id):
        # One message for both causes, so that it reveals nothing about another user's row.
        raise ApiError(ErrorCode.INVALID_REQUEST, "id is not available for this chapterId.")
    await _check_highlight_limit(session, user_id=user_id, chapter_id=highlight.chapter_id)

    record = await session.execute(RECORDS_QUERY.where(Highlight.id == highlight.id))
    return schemas.Highlight.validate_row(record.one())


async def list_highlights(loader: BatchLoader, *, user_id: UUID) -> list[schemas.Highlight]:
    rows = await loader.load_rows(USER_RECORDS_QUERY, user_id)
    return [schemas.Highlight.validate_row(row) for row in rows]


async def _check_highlight_limit(session: AsyncSession, *, user_id: UUID, chapter_id: UUID) -> None:
    query = select(func.count()).where(
        Highlight.user_id == user_id, Highlight.chapter_id == chapter_id, ~Highlight.is_deleted
    )
    if (await session.execute(query)).scalar_one() > MAX_HIGHLIGHTS_PER_CHAPTER:
        raise ApiError(
            ErrorCode.HIGHLIGHT_LIMIT_REACHED,
            f"A chapter allows at most {MAX_HIGHLIGHTS_PER_CHAPTER} highlights.",
        )
