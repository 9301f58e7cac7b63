from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.cases.entries import CatalogCase
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.last_write_wins import Columns, build_upsert, execute_upsert
from true_crime_story.progress.models import Progress
from true_crime_story.progress.schemas import ProgressUpdate, ReadingProgress


def _is_further(incoming: Columns, stored: Columns) -> ColumnElement[bool]:
    return tuple_(incoming.furthest_chapter_index, incoming.furthest_offset) > tuple_(
        stored.furthest_chapter_index, stored.furthest_offset
    )


# The furthest position ignores `updated_at`: a device that read on offline reports it late.
PROGRESS_UPSERT = build_upsert(
    Progress, furthest_chapter_index=_is_further, furthest_offset=_is_further
)
PROGRESS_QUERY = BatchQuery(select(Progress).order_by(Progress.updated_at.desc()), Progress.user_id)


async def save_progress(
    session: AsyncSession,
    *,
    user_id: UUID,
    case: CatalogCase,
    progress: ProgressUpdate,
    now: datetime,
) -> ReadingProgress:
    if progress.chapter_index >= case.chapter_count:
        raise ApiError(
            ErrorCode.CHAPTER_NOT_FOUND, f"chapterIndex must be less than {case.chapter_count}."
        )
    values = {
        **progress.model_dump(by_alias=False),
        "user_id": user_id,
        "furthest_chapter_index": progress.chapter_index,
        "furthest_offset": progress.offset,
    }
    stored = await execute_upsert(session, PROGRESS_UPSERT, values=values, now=now)
    return ReadingProgress.validate_row(stored)


async def list_progress(loader: BatchLoader, *, user_id: UUID) -> list[ReadingProgress]:
    rows = await loader.load_rows(PROGRESS_QUERY, user_id)
    return [ReadingProgress.validate_row(row) for row in rows]
