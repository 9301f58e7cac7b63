"""Finds or creates the account of a proved identity, and starts its session."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.models import User
from true_crime_story.accounts.schemas import SignInResult
from true_crime_story.accounts.tokens import issue_token


class Account(NamedTuple):
    user_id: UUID
    is_new: bool


async def get_or_create_account(
    session: AsyncSession, *, email: str | None, now: datetime
) -> Account:
    """Return the account of the proved address `email`. None always creates an account."""
    created_id = await session.scalar(
        insert(User)
        .values(email=email, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if created_id:
        return Account(created_id, is_new=True)
    existing = await session.execute(select(User.id).where(User.email == email))
    return Account(existing.scalar_one(), is_new=False)


async def start_session(
    session: AsyncSession, *, account: Account, secret: SecretStr, now: datetime
) -> SignInResult:
    token = await issue_token(session, user_id=account.user_id, secret=secret, now=now)
    return SignInResult(token=token, user_id=account.user_id, is_new_account=account.is_new)
