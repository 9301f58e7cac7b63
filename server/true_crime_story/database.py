"""The declarative base and the connection pools."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import DateTime, Enum, MetaData, Text, event, exc
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Session

from true_crime_story.batch_queries import BatchLoader

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# Raised while PostgreSQL is unreachable, or while no connection of a pool becomes free.
OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as VARCHAR, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


@event.listens_for(Session, "loaded_as_persistent")
def keep_instance_alive(session: Session, instance: object) -> None:
    """Hold every loaded instance for as long as its session exists.

    CPython 3.11 can collect garbage while it moves an object's attributes into a dict, and
    corrupts memory if a weakref callback then sets an attribute of that object. `Session.close`
    sets attributes of each instance's state, as does the state's callback when the instance is
    collected, and a rendered template leaves instances in collectable cycles. Python 3.12 does
    not have the fault, so remove this together with the support for 3.11.
    """
    session.info.setdefault("loaded_instances", []).append(instance)


def _create_engine(database_url: str, **options: Any) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold email addresses, which must not reach the logs through an exception.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        **options,
    )


class Database:
    """Two pools, so that writes waiting for a row lock never delay reads. Both connect lazily."""

    def __init__(self, database_url: str) -> None:
        self.read_engine = _create_engine(
            database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self.write_engine = _create_engine(database_url, pool_pre_ping=True)
        self._write_session_factory = async_sessionmaker(self.write_engine, expire_on_commit=False)
        self._autocommit_write_engine = self.write_engine.execution_options(
            isolation_level="AUTOCOMMIT"
        )
        self.batch_loader = BatchLoader(self.read_engine)

    def connect_autocommit(self) -> AsyncConnection:
        """Return a connection for reads, which saves the round trips of BEGIN and COMMIT."""
        return self.read_engine.connect()

    def connect_for_single_write(self) -> AsyncConnection:
        """Return a connection of the write pool on which each statement commits by itself."""
        return self._autocommit_write_engine.connect()

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Return a session that commits on exit, or rolls back on an exception."""
        return self._write_session_factory.begin()

    async def close(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[Database]:
    database = Database(database_url)
    try:
        yield database
    finally:
        await database.close()


@asynccontextmanager
async def begin_single_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Connect, run one transaction and disconnect, as a command does."""
    async with open_database(database_url) as database, database.begin_transaction() as session:
        yield session
