"""The conflict rule of the records that the app writes offline: a later `updated_at` wins."""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnCollection, ColumnElement, Executable, Row, case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.database import Base
from true_crime_story.errors import ApiError, ErrorCode

MAX_CLOCK_SKEW = timedelta(minutes=1)

Columns = ColumnCollection[str, Any]
# Takes the incoming and the stored row. True replaces the stored value of a column.
ReplaceCondition = Callable[[Columns, Columns], ColumnElement[bool]]


def is_later(incoming: Columns, stored: Columns) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = incoming.updated_at > stored.updated_at
    return condition


def build_upsert(model: type[Base], **conditions: ReplaceCondition) -> Executable:
    """Build, once per `model`, the statement for `execute_upsert`.

    On a primary-key conflict each column is replaced if the incoming `updated_at` is strictly
    later, or by its own entry in `conditions`. The choice is a CASE per column, because a WHERE
    clause would make a losing write return no row.
    """
    table = Base.metadata.tables[model.__tablename__]
    statement = insert(table)
    incoming = statement.excluded
    assignments = {
        column.name: case(
            (conditions.get(column.name, is_later)(incoming, table.c), incoming[column.name]),
            else_=column,
        )
        for column in table.c
        if not column.primary_key
    }
    return statement.on_conflict_do_update(
        index_elements=table.primary_key, set_=assignments
    ).returning(table)


async def execute_upsert(
    session: AsyncSession, statement: Executable, *, values: Mapping[str, Any], now: datetime
) -> Row[Any]:
    """Write `values`, which holds every column, and return the row that is stored afterwards."""
    check_updated_at(values["updated_at"], now=now)
    return (await session.execute(statement, values)).one()


def check_updated_at(updated_at: datetime, *, now: datetime) -> None:
    """Refuse an `updated_at` in the future, which would win over every later write."""
    if updated_at > now + MAX_CLOCK_SKEW:
        raise ApiError(
            ErrorCode.UPDATED_AT_IN_FUTURE,
            f"updatedAt {updated_at.isoformat()} is ahead of the server time {now.isoformat()}.",
        )
