"""The current reader, loaded in one autocommit query. A guest costs no query."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from true_crime_story.access.reader import Reader, load_token_owner
from true_crime_story.accounts.rate_limits import enforce_hourly_limit
from true_crime_story.accounts.tokens import decode_token
from true_crime_story.dependencies import (
    AppSettings,
    Now,
    WriteSession,
    get_current_time,
    get_database,
    get_settings,
)
from true_crime_story.errors import ApiError, ErrorCode

# For `describe_errors`, on routes that take OptionalReader or CurrentReader.
OPTIONAL_READER_ERRORS = (ErrorCode.SESSION_EXPIRED,)
CURRENT_READER_ERRORS = (ErrorCode.SESSION_EXPIRED, ErrorCode.ACCOUNT_REQUIRED)


def get_bearer_token(request: Request) -> str:
    scheme, token = get_authorization_scheme_param(request.headers["Authorization"])
    if scheme.lower() != "bearer":
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The Authorization scheme must be Bearer.")
    return token


async def load_reader(connection: HTTPConnection, token_id: UUID) -> Reader:
    database = await get_database(connection)
    now = await get_current_time(connection)
    return await load_token_owner(database.batch_loader, token_id=token_id, now=now)


async def authenticate_token(connection: HTTPConnection, token: str) -> Reader:
    """Return the owner of `token`, for a request or a WebSocket, or raise `session_expired`."""
    settings = await get_settings(connection)
    now = await get_current_time(connection)
    claims = decode_token(token, secret=settings.session_secret, now=now)
    return await load_reader(connection, claims.token_id)


async def get_optional_reader(request: Request) -> Reader | None:
    """Return None for a guest. An invalid token is an error, never a guest."""
    if "Authorization" not in request.headers:
        return None
    return await authenticate_token(request, get_bearer_token(request))


async def get_current_reader(
    request: Request,
    # Only declares the security scheme in OpenAPI.
    _credentials: Annotated[object, Depends(HTTPBearer(auto_error=False))],
) -> Reader:
    reader = await get_optional_reader(request)
    if reader is None:
        raise ApiError(ErrorCode.ACCOUNT_REQUIRED, "This route requires a session token.")
    return reader


OptionalReader = Annotated[Reader | None, Depends(get_optional_reader)]
CurrentReader = Annotated[Reader, Depends(get_current_reader)]


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def enforce_client_limit(
    request: Request, session: WriteSession, settings: AppSettings, now: Now
) -> None:
    """Limit, per client address, the requests that store a row without a session token."""
    await enforce_hourly_limit(
        session,
        key=f"client:{get_client_address(request)}",
        limit=settings.sign_in_requests_per_client_per_hour,
        secret=settings.session_secret,
        now=now,
    )
