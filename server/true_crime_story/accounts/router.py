from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Response
from fastapi.responses import RedirectResponse

from true_crime_story.accounts import email_codes, platform_sign_in, service, tokens
from true_crime_story.accounts.code_mail import send_code_mail
from true_crime_story.accounts.dependencies import (
    CURRENT_READER_ERRORS,
    CurrentReader,
    enforce_client_limit,
)
from true_crime_story.accounts.schemas import (
    AppleCallbackForm,
    EmailCodeRequest,
    EmailCodeVerification,
    Nonce,
    PlatformSignInRequest,
    SignInResult,
)
from true_crime_story.dependencies import AppDatabase, AppServices, AppSettings, Now, WriteSession
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.language import Language

APPLE_REDIRECT_URL = "truecrimestory://auth/apple"

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post(
    "/email/request",
    status_code=202,
    response_class=Response,
    dependencies=[Depends(enforce_client_limit)],
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def request_email_code(
    body: EmailCodeRequest,
    background_tasks: BackgroundTasks,
    session: WriteSession,
    services: AppServices,
    settings: AppSettings,
    now: Now,
) -> None:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    code = await email_codes.issue_code(
        session, email=body.email, secret=settings.session_secret, now=now
    )
    background_tasks.add_task(
        send_code_mail,
        services.mailer,
        email=body.email,
        code=code,
        language=body.language or Language.EN,
    )


@router.post(
    "/email/verify", responses=describe_errors(ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED)
)
async def verify_email_code(
    body: EmailCodeVerification, database: AppDatabase, settings: AppSettings, now: Now
) -> SignInResult:
    """Exchange a code for a session token, and create the account on its first sign-in."""
    secret = settings.session_secret
    async with email_codes.begin_verified_transaction(
        database, email=body.email, code=body.code, secret=secret, now=now
    ) as session:
        account = await service.get_or_create_account(session, email=body.email, now=now)
        return await service.start_session(session, account=account, secret=secret, now=now)


@router.post(
    "/nonce",
    status_code=201,
    dependencies=[Depends(enforce_client_limit)],
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def create_nonce(session: WriteSession, now: Now) -> Nonce:
    """Issue the single-use nonce that starts an Apple or Google sign-in."""
    return await platform_sign_in.issue_nonce(session, now=now)


@router.post(
    "/platform",
    responses=describe_errors(
        ErrorCode.INVALID_IDENTITY_TOKEN,
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.PROVIDER_UNAVAILABLE,
        ErrorCode.DATABASE_UNAVAILABLE,
    ),
)
async def sign_in_with_platform(
    body: PlatformSignInRequest,
    session: WriteSession,
    services: AppServices,
    settings: AppSettings,
    now: Now,
) -> SignInResult:
    """Exchange an Apple or Google identity token for a session token."""
    nonce_hash = platform_sign_in.hash_nonce(body.nonce)
    # Before the first query, so that a slow provider holds no database connection.
    identity = await services.identity_verifier.verify_identity(
        provider=body.provider,
        identity_token=body.identity_token,
        nonce_hash=nonce_hash,
        authorization_code=body.authorization_code,
    )
    await platform_sign_in.consume_nonce(session, nonce_hash=nonce_hash, now=now)
    account = await platform_sign_in.link_identity(session, identity=identity, now=now)
    return await service.start_session(
        session, account=account, secret=settings.session_secret, now=now
    )


@router.post("/apple/callback", status_code=303, response_class=RedirectResponse)
async def redirect_apple_callback(form: Annotated[AppleCallbackForm, Form()]) -> str:
    """Receive the form that ends Apple's web flow, which Android uses.

    Redirects to `truecrimestory://auth/apple` with the same fields as query parameters.
    They sign nobody in without the nonce, which never left the app.
    """
    return f"{APPLE_REDIRECT_URL}?{urlencode(form.model_dump(exclude_none=True))}"


@router.post("/sign-out", status_code=204, responses=describe_errors(*CURRENT_READER_ERRORS))
async def sign_out(reader: CurrentReader, session: WriteSession) -> None:
    """Revoke the session token of this request. Other devices stay signed in."""
    await tokens.revoke_token(session, token_id=reader.token_id)
