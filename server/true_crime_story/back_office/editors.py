"""The editor role and its sessions, which have nothing in common with readers' tokens."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.hashing import compute_keyed_hash
from true_crime_story.accounts.models import User
from true_crime_story.accounts.service import get_or_create_account
from true_crime_story.back_office.models import EditorRole, EditorSession

# Counted from the last request.
SESSION_LIFETIME = timedelta(days=14)


@dataclass(frozen=True)
class Editor:
    user_id: UUID
    email: str | None


async def grant_editor_role(session: AsyncSession, *, email: str, now: datetime) -> None:
    account = await get_or_create_account(session, email=email, now=now)
    await session.execute(
        insert(EditorRole).values(user_id=account.user_id).on_conflict_do_nothing()
    )


async def revoke_editor_role(session: AsyncSession, *, email: str) -> bool:
    """Return False if `email` did not have the role."""
    user_id = await find_editor_id(session, email=email)
    await session.execute(delete(EditorRole).where(EditorRole.user_id == user_id))
    return user_id is not None


async def find_editor_id(session: AsyncSession, *, email: str) -> UUID | None:
    return await session.scalar(select(EditorRole.user_id).join(User).where(User.email == email))


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def compute_csrf_token(token: str, *, secret: SecretStr) -> str:
    return compute_keyed_hash(f"editor-csrf:{token}", secret=secret)


def start_session(session: AsyncSession, *, user_id: UUID, secret: SecretStr, now: datetime) -> str:
    token = generate_token()
    session.add(
        EditorSession(
            token_hash=_hash_token(token, secret),
            user_id=user_id,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    return token


async def end_session(session: AsyncSession, *, token: str, secret: SecretStr) -> None:
    token_hash = _hash_token(token, secret)
    await session.execute(delete(EditorSession).where(EditorSession.token_hash == token_hash))


async def renew_session(
    session: AsyncSession, *, token: str, secret: SecretStr, now: datetime
) -> Editor | None:
    """Give the session its whole lifetime again, and return its editor. None if it has ended."""
    user_id = await session.scalar(
        update(EditorSession)
        .where(EditorSession.token_hash == _hash_token(token, secret))
        .where(EditorSession.expires_at > now)
        .values(expires_at=now + SESSION_LIFETIME)
        .returning(EditorSession.user_id)
    )
    user = await session.get(User, user_id) if user_id else None
    return Editor(user.id, user.email) if user else None


def _hash_token(token: str, secret: SecretStr) -> str:
    return compute_keyed_hash(f"editor-session:{token}", secret=secret)
