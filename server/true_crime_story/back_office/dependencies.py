import hmac
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office.editors import Editor, compute_csrf_token, renew_session
from true_crime_story.cases.catalog import CASE_LOAD_OPTIONS
from true_crime_story.cases.models import Case
from true_crime_story.dependencies import AppDatabase, AppSettings, Now
from true_crime_story.publishing.case_rows import get_case_id
from true_crime_story.publishing.scheduling import lock_publishing

# Before sign-in it holds a token without a session, which binds the sign-in forms' CSRF token.
COOKIE_NAME = "editor_session"


class SignInRequiredError(Exception):
    pass


async def require_editor(
    request: Request, database: AppDatabase, settings: AppSettings, now: Now
) -> Editor:
    token = request.cookies.get(COOKIE_NAME, "")
    # Its own transaction, so that no connection is held while an upload arrives.
    async with database.begin_transaction() as session:
        editor = await renew_session(session, token=token, secret=settings.session_secret, now=now)
    if editor is None:
        raise SignInRequiredError
    request.state.editor = editor
    return editor


async def verify_csrf_token(request: Request, settings: AppSettings) -> None:
    if request.method == "GET":
        return
    token = request.cookies.get(COOKIE_NAME)
    submitted_token = str((await request.form()).get("csrf_token"))
    if not token or not hmac.compare_digest(
        submitted_token.encode(), compute_csrf_token(token, secret=settings.session_secret).encode()
    ):
        raise HTTPException(403)


async def load_case(session: AsyncSession, slug: str) -> Case:
    case = await session.get(Case, get_case_id(slug), options=CASE_LOAD_OPTIONS)
    if case is None:
        raise HTTPException(404)
    return case


async def lock_case(session: AsyncSession, slug: str) -> Case:
    """Load a case that no other transaction can change until this one ends."""
    await lock_publishing(session)
    return await load_case(session, slug)


CurrentEditor = Annotated[Editor, Depends(require_editor)]
