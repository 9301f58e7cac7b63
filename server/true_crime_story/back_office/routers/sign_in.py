from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Request, Response

from true_crime_story.accounts import email_codes
from true_crime_story.accounts.code_mail import send_code_mail
from true_crime_story.accounts.dependencies import enforce_client_limit
from true_crime_story.accounts.schemas import EmailAddress, normalize_code, normalize_email
from true_crime_story.back_office import editors
from true_crime_story.back_office.dependencies import COOKIE_NAME
from true_crime_story.back_office.rendering import redirect_to, render_page, set_session_cookie
from true_crime_story.dependencies import AppDatabase, AppServices, AppSettings, Now, WriteSession
from true_crime_story.errors import ApiError
from true_crime_story.language import Language

router = APIRouter()


@router.get("/sign-in")
async def show_sign_in(request: Request, settings: AppSettings) -> Response:
    token = request.cookies.get(COOKIE_NAME) or editors.generate_token()
    csrf_token = editors.compute_csrf_token(token, secret=settings.session_secret)
    response = render_page(request, "sign_in.html", email="", error=None, csrf_token=csrf_token)
    return set_session_cookie(response, token, settings)


@router.post("/sign-in", dependencies=[Depends(enforce_client_limit)])
async def request_code(
    request: Request,
    background_tasks: BackgroundTasks,
    session: WriteSession,
    services: AppServices,
    settings: AppSettings,
    now: Now,
    email: Annotated[str, Form(max_length=320)] = "",
) -> Response:
    """Answer every address alike, and mail only an editor."""
    try:
        email = normalize_email(email)
    except ValueError:
        return render_page(request, "sign_in.html", status_code=400, email=email, error="invalid")
    code = await email_codes.issue_code(
        session, email=email, secret=settings.session_secret, now=now
    )
    if await editors.find_editor_id(session, email=email):
        background_tasks.add_task(
            send_code_mail, services.mailer, email=email, code=code, language=Language.EN
        )
    return render_page(request, "sign_in_code.html", email=email, error=None)


@router.post("/sign-in/code")
async def verify_code(
    request: Request,
    database: AppDatabase,
    settings: AppSettings,
    now: Now,
    email: Annotated[EmailAddress, Form()],
    code: Annotated[str, Form()] = "",
) -> Response:
    def render_error(error: str) -> Response:
        return render_page(request, "sign_in_code.html", status_code=400, email=email, error=error)

    secret = settings.session_secret
    try:
        async with email_codes.begin_verified_transaction(
            database, email=email, code=normalize_code(code), secret=secret, now=now
        ) as session:
            user_id = await editors.find_editor_id(session, email=email)
            if user_id is None:
                return render_error("not_editor")
            token = editors.start_session(session, user_id=user_id, secret=secret, now=now)
    except ApiError as error:
        return render_error(error.code)
    return set_session_cookie(redirect_to("/"), token, settings)


@router.post("/sign-out")
async def sign_out(request: Request, session: WriteSession, settings: AppSettings) -> Response:
    token = request.cookies[COOKIE_NAME]
    await editors.end_session(session, token=token, secret=settings.session_secret)
    return redirect_to("/sign-in")
