"""Hourly request limits, counted in PostgreSQL so that all processes share them."""

from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.hashing import compute_keyed_hash
from true_crime_story.accounts.models import RateLimit
from true_crime_story.errors import ApiError, ErrorCode

WINDOW = timedelta(hours=1)


async def enforce_hourly_limit(
    session: AsyncSession, *, key: str, limit: int, secret: SecretStr, now: datetime
) -> None:
    """Count one request for `key`. Raise `rate_limited` if its window already holds `limit`."""
    has_window_ended = RateLimit.expires_at <= now
    result = await session.execute(
        insert(RateLimit)
        .values(
            key_hash=compute_keyed_hash(f"rate-limit:{key}", secret=secret),
            request_count=1,
            expires_at=now + WINDOW,
        )
        .on_conflict_do_update(
            index_elements=[RateLimit.key_hash],
            set_={
                "request_count": case((has_window_ended, 1), else_=RateLimit.request_count + 1),
                "expires_at": case((has_window_ended, now + WINDOW), else_=RateLimit.expires_at),
            },
        )
        .returning(RateLimit.request_count)
    )
    if result.scalar_one() > limit:
        raise ApiError(ErrorCode.RATE_LIMITED, f"The limit is {limit} requests an hour.")
