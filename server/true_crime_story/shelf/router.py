from typing import Annotated

from fastapi import APIRouter, Query

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import AppDatabase, Now, WriteSession
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.schemas import Timestamp
from true_crime_story.shelf import service
from true_crime_story.shelf.schemas import ShelfItem, ShelfItemList, ShelfItemUpdate

WRITE_RESPONSES = describe_errors(ErrorCode.CASE_NOT_FOUND, ErrorCode.UPDATED_AT_IN_FUTURE)

router = APIRouter(
    prefix="/shelf", tags=["shelf"], responses=describe_errors(*CURRENT_READER_ERRORS)
)


@router.get("")
async def list_shelf_items(reader: CurrentReader, database: AppDatabase) -> ShelfItemList:
    """Return the reader's saved cases, the latest first."""
    items = await service.list_shelf_items(database.batch_loader, user_id=reader.user_id)
    return ShelfItemList(items=items)


@router.put("/{case_id}", responses=WRITE_RESPONSES)
async def save_shelf_item(
    case_id: str,
    body: ShelfItemUpdate,
    reader: CurrentReader,
    catalog: AppCatalog,
    session: WriteSession,
    now: Now,
) -> ShelfItem:
    """Save the case if `updatedAt` is the latest, and return the stored record."""
    return await service.write_shelf_item(
        session,
        user_id=reader.user_id,
        case_id=catalog.get_released_case(case_id, now).id,
        is_deleted=False,
        updated_at=body.updated_at,
        now=now,
    )


@router.delete("/{case_id}", responses=WRITE_RESPONSES)
async def delete_shelf_item(
    case_id: str,
    updated_at: Annotated[Timestamp, Query(alias="updatedAt")],
    reader: CurrentReader,
    catalog: AppCatalog,
    session: WriteSession,
    now: Now,
) -> ShelfItem:
    """Remove the case if `updatedAt` is the latest, and return the stored record."""
    return await service.write_shelf_item(
        session,
        user_id=reader.user_id,
        case_id=catalog.get_released_case(case_id, now).id,
        is_deleted=True,
        updated_at=updated_at,
        now=now,
    )
