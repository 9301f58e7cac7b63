"""Deletes an account without the app, as Google Play requires."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from true_crime_story.accounts import email_codes
from true_crime_story.accounts.code_mail import send_code_mail
from true_crime_story.accounts.dependencies import enforce_client_limit
from true_crime_story.accounts.models import User
from true_crime_story.accounts.platform_sign_in import revoke_orphaned_apple_tokens
from true_crime_story.accounts.schemas import normalize_code, normalize_email
from true_crime_story.dependencies import AppDatabase, AppServices, AppSettings, Now
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.links.rendering import PageRenderer, Renderer
from true_crime_story.profile.service import delete_user

FormField = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account")


@router.get("")
async def show_email_form(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("deletion_email.html", email="", error=None)


@router.post("")
async def send_deletion_code(
    request: Request,
    background_tasks: BackgroundTasks,
    renderer: Renderer,
    database: AppDatabase,
    services: AppServices,
    settings: AppSettings,
    now: Now,
    email: FormField = "",
) -> HTMLResponse:
    """The response is the same whether or not the account exists."""
    try:
        address = _parse_email(email)
        async with database.begin_transaction() as session:
            await enforce_client_limit(request, session, settings, now)
            code = await email_codes.issue_code(
                session, email=address, secret=settings.session_secret, now=now
            )
    except ApiError as error:
        return _render_form_error(renderer, error, email=email)
    background_tasks.add_task(
        send_code_mail,
        services.mailer,
        email=address,
        code=code,
        language=renderer.language,
        purpose="deletion",
    )
    return renderer.render_page("deletion_code.html", email=address, error=None)


@router.post("/confirm")
async def confirm_deletion(
    background_tasks: BackgroundTasks,
    renderer: Renderer,
    database: AppDatabase,
    services: AppServices,
    settings: AppSettings,
    now: Now,
    email: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    try:
        address = _parse_email(email)
        async with email_codes.begin_verified_transaction(
            database,
            email=address,
            code=normalize_code(code),
            secret=settings.session_secret,
            now=now,
        ) as session:
            user_id = await session.scalar(
                select(User.id).where(User.email == address).with_for_update()
            )
            if user_id:
                await delete_user(session, user_id=user_id)
    except ApiError as error:
        return _render_form_error(renderer, error, email=email)
    background_tasks.add_task(revoke_orphaned_apple_tokens, database, services.identity_verifier)
    return renderer.render_page("deletion_result.html", was_deleted=user_id is not None)


def _parse_email(email: str) -> str:
    try:
        return normalize_email(email)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "email is not a valid address.") from error


def _render_form_error(renderer: PageRenderer, error: ApiError, *, email: str) -> HTMLResponse:
    """Only a wrong code can be corrected in the second form. Every other error starts again."""
    is_wrong_code = error.code is ErrorCode.INVALID_CODE
    return renderer.render_page(
        "deletion_code.html" if is_wrong_code else "deletion_email.html",
        status_code=error.code.status_code,
        email=email,
        error=f"error_{error.code}",
    )
