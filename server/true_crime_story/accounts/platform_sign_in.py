"""The stored side of Apple and Google sign-in: nonces, identities and Apple's refresh tokens."""

import hashlib
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.identity import AppleGrant, IdentityVerifier, VerifiedIdentity
from true_crime_story.accounts.models import AppleRefreshToken, Identity, SignInNonce
from true_crime_story.accounts.schemas import Nonce
from true_crime_story.accounts.service import Account, get_or_create_account
from true_crime_story.advisory_locks import acquire_lock
from true_crime_story.database import Database
from true_crime_story.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

NONCE_LIFETIME = timedelta(minutes=15)


def hash_nonce(nonce: str) -> str:
    """The identity token carries only this hash, so an intercepted token cannot be used."""
    return hashlib.sha256(nonce.encode()).hexdigest()


async def issue_nonce(session: AsyncSession, *, now: datetime) -> Nonce:
    nonce = secrets.token_urlsafe(32)
    nonce_hash = hash_nonce(nonce)
    session.add(SignInNonce(nonce_hash=nonce_hash, expires_at=now + NONCE_LIFETIME))
    return Nonce(nonce=nonce, nonce_hash=nonce_hash)


async def consume_nonce(session: AsyncSession, *, nonce_hash: str, now: datetime) -> None:
    consumed_hash = await session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.nonce_hash == nonce_hash, SignInNonce.expires_at > now)
        .returning(SignInNonce.nonce_hash)
    )
    if consumed_hash is None:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "The nonce is unknown, used or expired.")


async def link_identity(
    session: AsyncSession, *, identity: VerifiedIdentity, now: datetime
) -> Account:
    """Return the account of a known identity, else that of its proved email, else a new one."""
    # Two simultaneous first sign-ins must not create two accounts, and no row exists to lock.
    await acquire_lock(session, f"identity:{identity.subject}")

    if known_identity := await session.get(Identity, (identity.provider, identity.subject)):
        account = Account(known_identity.user_id, is_new=False)
    else:
        account = await get_or_create_account(session, email=identity.email, now=now)
        session.add(
            Identity(provider=identity.provider, subject=identity.subject, user_id=account.user_id)
        )

    if grant := identity.apple_grant:
        session.add(
            AppleRefreshToken(
                user_id=account.user_id, client_id=grant.client_id, token=grant.refresh_token
            )
        )
    return account


async def revoke_orphaned_apple_tokens(database: Database, verifier: IdentityVerifier) -> None:
    """Revoke the refresh tokens of deleted accounts. A failed one stays for the next run.

    No connection is held during a call to Apple. Revoking a token twice is harmless.
    """
    async with database.begin_transaction() as session:
        query = select(AppleRefreshToken).where(AppleRefreshToken.user_id.is_(None))
        orphaned_tokens = (await session.scalars(query)).all()

    for orphan in orphaned_tokens:
        try:
            await verifier.revoke_apple_grant(
                AppleGrant(client_id=orphan.client_id, refresh_token=orphan.token)
            )
        except ApiError as error:
            logger.warning("Revoking Apple refresh token %s failed: %s", orphan.id, error.detail)
            continue
        async with database.begin_transaction() as session:
            await session.execute(
                delete(AppleRefreshToken).where(AppleRefreshToken.id == orphan.id)
            )
