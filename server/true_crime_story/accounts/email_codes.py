"""One-time sign-in codes."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.hashing import compute_keyed_hash
from true_crime_story.accounts.models import EmailCode
from true_crime_story.accounts.rate_limits import enforce_hourly_limit
from true_crime_story.database import Database
from true_crime_story.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
MAX_REQUESTS_PER_ADDRESS_PER_HOUR = 5


async def issue_code(session: AsyncSession, *, email: str, secret: SecretStr, now: datetime) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    await enforce_hourly_limit(
        session,
        key=f"email:{email}",
        limit=MAX_REQUESTS_PER_ADDRESS_PER_HOUR,
        secret=secret,
        now=now,
    )
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {
        "code_hash": _hash_code(email, code, secret),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    return code


@asynccontextmanager
async def begin_verified_transaction(
    database: Database, *, email: str, code: str, secret: SecretStr, now: datetime
) -> AsyncIterator[AsyncSession]:
    """Yield the transaction that consumes `code`, or raise `invalid_code` or `code_expired`."""
    # Its own transaction, so that the rollback after a wrong code cannot undo the count.
    async with database.begin_transaction() as session:
        await _count_attempt(session, email=email, now=now)
    async with database.begin_transaction() as session:
        await _consume_code(session, email=email, code=code, secret=secret)
        yield session


async def _count_attempt(session: AsyncSession, *, email: str, now: datetime) -> None:
    counted_email = await session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.expires_at > now,
            EmailCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.email)
    )
    if counted_email is None:
        raise ApiError(
            ErrorCode.CODE_EXPIRED,
            "The code has expired, was used, or has no attempts left. Request a new one.",
        )


async def _consume_code(session: AsyncSession, *, email: str, code: str, secret: SecretStr) -> None:
    consumed_email = await session.scalar(
        delete(EmailCode)
        .where(EmailCode.email == email, EmailCode.code_hash == _hash_code(email, code, secret))
        .returning(EmailCode.email)
    )
    if consumed_email is None:
        raise ApiError(ErrorCode.INVALID_CODE, "The code does not match.")


def _hash_code(email: str, code: str, secret: SecretStr) -> str:
    return compute_keyed_hash(f"email-code:{email}:{code}", secret=secret)
