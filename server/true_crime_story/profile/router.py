from fastapi import APIRouter, BackgroundTasks, Request, Response

from true_crime_story.accounts.dependencies import (
    CURRENT_READER_ERRORS,
    CurrentReader,
    get_bearer_token,
)
from true_crime_story.accounts.platform_sign_in import revoke_orphaned_apple_tokens
from true_crime_story.accounts.tokens import renew_token_if_due
from true_crime_story.dependencies import (
    AppDatabase,
    AppServices,
    Now,
    WriteSession,
    get_current_time,
    get_database,
    get_settings,
)
from true_crime_story.errors import describe_errors
from true_crime_story.profile import service
from true_crime_story.profile.schemas import Profile, ProfileUpdate

RENEWED_TOKEN_HEADER = "X-Session-Token"
RENEWED_TOKEN_DECLARATION = {
    "description": "A renewed session token, which replaces the one that was sent.",
    "schema": {"type": "string"},
}

router = APIRouter(
    prefix="/me", tags=["profile"], responses=describe_errors(*CURRENT_READER_ERRORS)
)


@router.get("", responses={200: {"headers": {RENEWED_TOKEN_HEADER: RENEWED_TOKEN_DECLARATION}}})
async def get_profile(request: Request, response: Response, reader: CurrentReader) -> Profile:
    """Return the reader's preferences and entitlements, and renew a token that is due."""
    # Awaited directly, as in the content routes: every reader requests this at a release.
    database = await get_database(request)
    settings = await get_settings(request)
    now = await get_current_time(request)
    renewed_token = await renew_token_if_due(
        database, token=get_bearer_token(request), secret=settings.session_secret, now=now
    )
    if renewed_token:
        response.headers[RENEWED_TOKEN_HEADER] = renewed_token
    response.headers["Cache-Control"] = "no-store"
    return await service.load_profile(database.batch_loader, reader=reader, now=now)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, reader: CurrentReader, database: AppDatabase, now: Now
) -> Profile:
    # Committed first, because the profile is read on another connection.
    async with database.begin_transaction() as session:
        await service.update_preferences(session, user_id=reader.user_id, changes=body)
    return await service.load_profile(database.batch_loader, reader=reader, now=now)


@router.delete("", status_code=204)
async def delete_account(
    reader: CurrentReader,
    background_tasks: BackgroundTasks,
    session: WriteSession,
    database: AppDatabase,
    services: AppServices,
) -> None:
    """Delete the account with all its data. A store subscription is not canceled by this."""
    await service.delete_user(session, user_id=reader.user_id)
    background_tasks.add_task(revoke_orphaned_apple_tokens, database, services.identity_verifier)
