"""Named locks that all processes share. Each lasts until its transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_lock(session: AsyncSession, name: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def acquire_shared_lock(session: AsyncSession, name: str) -> None:
    """Exclude the two other functions' locks on `name`, but not other shared ones."""
    await session.execute(select(func.pg_advisory_xact_lock_shared(func.hashtextextended(name, 0))))


async def try_acquire_lock(session: AsyncSession, name: str) -> bool:
    """Return False, without waiting, if another transaction holds the lock."""
    query = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(await session.scalar(query))
