from fastapi import APIRouter, Request

from true_crime_story.accounts.dependencies import (
    OPTIONAL_READER_ERRORS,
    OptionalReader,
    get_client_address,
)
from true_crime_story.accounts.rate_limits import enforce_hourly_limit
from true_crime_story.dependencies import AppSettings, Now, WriteSession
from true_crime_story.devices import service
from true_crime_story.devices.schemas import DeviceRegistration, DeviceToken
from true_crime_story.errors import ErrorCode, describe_errors

MAX_GUEST_REGISTRATIONS_PER_CLIENT_PER_HOUR = 100

router = APIRouter(prefix="/devices", tags=["devices"])


@router.put(
    "", status_code=204, responses=describe_errors(*OPTIONAL_READER_ERRORS, ErrorCode.RATE_LIMITED)
)
async def register_device(
    body: DeviceRegistration,
    request: Request,
    reader: OptionalReader,
    session: WriteSession,
    settings: AppSettings,
    now: Now,
) -> None:
    """Store the push token of a guest or an account for 90 days, or until sign-out."""
    if reader is None:
        await enforce_hourly_limit(
            session,
            key=f"device:{get_client_address(request)}",
            limit=MAX_GUEST_REGISTRATIONS_PER_CLIENT_PER_HOUR,
            secret=settings.session_secret,
            now=now,
        )
    await service.save_device(
        session, registration=body, session_token_id=reader.token_id if reader else None, now=now
    )


@router.delete("/{token}", status_code=204)
async def unregister_device(token: DeviceToken, session: WriteSession) -> None:
    """Remove a push token when notifications are turned off. An unknown token succeeds too."""
    await service.delete_device(session, token=token)
