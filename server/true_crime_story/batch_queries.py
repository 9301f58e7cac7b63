"""Lookups by key, where the requests that arrive together share one round trip."""

from collections import defaultdict
from collections.abc import Hashable
from functools import partial
from typing import Any

from aiodataloader import DataLoader
from sqlalchemy import Row, Select, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

Key = tuple[Hashable, ...]
AnyRow = Row[*tuple[Any, ...]]


class BatchQuery:
    """`query`, restricted to a batch of values of `key_columns`, which it must also select."""

    def __init__(
        self, query: Select[*tuple[Any, ...]], *key_columns: InstrumentedAttribute[Any]
    ) -> None:
        self.key_names = [column.key for column in key_columns]
        self.statement = query.where(
            *(column == any_(bindparam(column.key)) for column in key_columns)
        )


class BatchLoader:
    """Nothing is cached: a query starts after each of its lookups, and sees all earlier commits."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._loaders_by_query: dict[BatchQuery, DataLoader[Key, list[AnyRow]]] = {}

    async def load_rows(self, query: BatchQuery, *key: Hashable) -> list[AnyRow]:
        """Return the rows whose key columns equal `key`, in the order of `query`."""
        if query not in self._loaders_by_query:
            self._loaders_by_query[query] = DataLoader(
                partial(self._load_batch, query), cache=False
            )
        return await self._loaders_by_query[query].load(key)

    async def _load_batch(self, query: BatchQuery, keys: list[Key]) -> list[list[AnyRow]]:
        parameters = {
            name: list({key[index] for key in keys}) for index, name in enumerate(query.key_names)
        }
        async with self._engine.connect() as connection:
            result = await connection.execute(query.statement, parameters)
        rows_by_key: dict[Key, list[AnyRow]] = defaultdict(list)
        for row in result.all():
            rows_by_key[tuple(getattr(row, name) for name in query.key_names)].append(row)
        return [rows_by_key[key] for key in keys]
