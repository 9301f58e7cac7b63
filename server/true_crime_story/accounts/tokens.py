"""Session tokens: a JWT that names a `session_tokens` row."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.accounts.models import SessionToken
from true_crime_story.database import Database
from true_crime_story.errors import ApiError, ErrorCode

TOKEN_LIFETIME = timedelta(days=180)
RENEWAL_AGE = timedelta(days=7)
ALGORITHM = "HS256"
# Distinguishes session tokens from anything else that SESSION_SECRET signs.
AUDIENCE = "session"


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    expires_at: datetime


async def issue_token(
    session: AsyncSession, *, user_id: UUID, secret: SecretStr, now: datetime
) -> str:
    claims = TokenClaims(uuid4(), now + TOKEN_LIFETIME)
    session.add(SessionToken(id=claims.token_id, user_id=user_id, expires_at=claims.expires_at))
    return encode_token(claims, secret=secret)


async def renew_token_if_due(
    database: Database, *, token: str, secret: SecretStr, now: datetime
) -> str | None:
    """Return a replacement for a `token` older than RENEWAL_AGE. Only that needs a query.

    The age comes from the JWT, not the row, so a client that missed a renewal gets another.
    """
    claims = decode_token(token, secret=secret, now=now)
    issued_at = claims.expires_at - TOKEN_LIFETIME
    if now - issued_at < RENEWAL_AGE:
        return None
    renewed = TokenClaims(claims.token_id, now + TOKEN_LIFETIME)
    async with database.begin_transaction() as session:
        await session.execute(
            update(SessionToken)
            .where(SessionToken.id == renewed.token_id)
            .values(expires_at=renewed.expires_at)
        )
    return encode_token(renewed, secret=secret)


async def revoke_token(session: AsyncSession, *, token_id: UUID) -> None:
    await session.execute(delete(SessionToken).where(SessionToken.id == token_id))


def encode_token(claims: TokenClaims, *, secret: SecretStr) -> str:
    payload = {"jti": str(claims.token_id), "exp": claims.expires_at, "aud": AUDIENCE}
    return jwt.encode(payload, _load_key(secret), ALGORITHM)


def decode_token(token: str, *, secret: SecretStr, now: datetime) -> TokenClaims:
    """Check the signature and the expiry. `load_reader` checks for revocation."""
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            [ALGORITHM],
            audience=AUDIENCE,
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["exp", "jti"], "verify_exp": False},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token is invalid.") from error
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    if expires_at <= now:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token has expired.")
    return TokenClaims(UUID(payload["jti"]), expires_at)


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
