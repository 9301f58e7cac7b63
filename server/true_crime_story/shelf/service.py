from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.last_write_wins import build_upsert, execute_upsert
from true_crime_story.shelf import schemas
from true_crime_story.shelf.models import ShelfItem

SHELF_ITEM_UPSERT = build_upsert(ShelfItem)
SHELF_ITEMS_QUERY = BatchQuery(
    select(ShelfItem)
    .where(~ShelfItem.is_deleted)
    .order_by(ShelfItem.updated_at.desc(), ShelfItem.case_id),
    ShelfItem.user_id,
)


async def write_shelf_item(
    session: AsyncSession,
    *,
    user_id: UUID,
    case_id: UUID,
    is_deleted: bool,
    updated_at: datetime,
    now: datetime,
) -> schemas.ShelfItem:
    """Store the write if it is later than the stored one, and return whichever is stored."""
    values = {
        "user_id": user_id,
        "case_id": case_id,
        "is_deleted": is_deleted,
        "updated_at": updated_at,
    }
    stored = await execute_upsert(session, SHELF_ITEM_UPSERT, values=values, now=now)
    return schemas.ShelfItem.validate_row(stored)


async def list_shelf_items(loader: BatchLoader, *, user_id: UUID) -> list[schemas.ShelfItem]:
    rows = await loader.load_rows(SHELF_ITEMS_QUERY, user_id)
    return [schemas.ShelfItem.validate_row(row) for row in rows]
