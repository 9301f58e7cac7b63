from datetime import datetime
from typing import Any

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from true_crime_story.back_office.dependencies import COOKIE_NAME
from true_crime_story.back_office.editors import SESSION_LIFETIME, compute_csrf_token
from true_crime_story.language import Language
from true_crime_story.pages.rendering import create_page_response, create_template_environment
from true_crime_story.publishing import limits
from true_crime_story.settings import Settings

BACK_OFFICE_PACKAGE = "true_crime_story.back_office"
URL_PREFIX = "/editor"
NO_STORE_HEADERS = {"Cache-Control": "no-store"}
LANGUAGE_NAMES = {
    Language.EN: "English",
    Language.AR: "Arabic",
    Language.DE: "German",
    Language.JA: "Japanese",
    Language.RU: "Russian",
}


def format_date(moment: datetime) -> str:
    return f"{moment.day} {moment:%B %Y}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


templates = create_template_environment(BACK_OFFICE_PACKAGE)
templates.globals.update(LANGUAGE_NAMES=LANGUAGE_NAMES, limits=limits)
templates.filters.update(format_date=format_date, format_count=format_count)


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: Any
) -> HTMLResponse:
    settings: Settings = request.app.state.settings
    editor = getattr(request.state, "editor", None)
    token = request.cookies.get(COOKIE_NAME, "")
    common_context = {
        "editor": editor,
        "csrf_token": compute_csrf_token(token, secret=settings.session_secret),
        "notice": request.query_params.get("notice") if request.method == "GET" else None,
    }
    response = create_page_response(
        templates.get_template(template_name), common_context | context, status_code=status_code
    )
    response.headers.update(NO_STORE_HEADERS)
    if editor:
        # `require_editor` has renewed the session, and the cookie must last as long.
        set_session_cookie(response, token, settings)
    return response


def redirect_to(path: str, *, notice: str | None = None) -> RedirectResponse:
    """`notice` is a key of NOTICES in layout.html, so a link cannot put words on a page."""
    return RedirectResponse(URL_PREFIX + path + (f"?notice={notice}" if notice else ""), 303)


def set_session_cookie(response: Response, token: str, settings: Settings) -> Response:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=URL_PREFIX,
        secure=settings.public_url.scheme == "https",
        httponly=True,
        samesite="lax",
    )
    return response
