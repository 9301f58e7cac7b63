from datetime import UTC, date, datetime, time
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office.dependencies import CurrentEditor, lock_case
from true_crime_story.back_office.editors import Editor
from true_crime_story.back_office.rendering import format_date, redirect_to
from true_crime_story.back_office.routers.cases import render_case_page
from true_crime_story.clock import get_week_start
from true_crime_story.dependencies import Now, WriteSession
from true_crime_story.publishing.models import CaseChange
from true_crime_story.publishing.scheduling import InvalidScheduleError, set_release_time

router = APIRouter(prefix="/cases/{slug}")


@router.post("/schedule")
async def schedule_case(
    request: Request,
    slug: str,
    friday: Annotated[date, Form()],
    editor: CurrentEditor,
    session: WriteSession,
    now: Now,
) -> Response:
    release_at = datetime.combine(friday, time.min, UTC)
    # A form left open past its Friday must not release the case, which cannot be undone.
    if release_at <= now:
        error = f"{format_date(release_at)} has already begun. Choose a later Friday."
        return await render_case_page(request, session, slug=slug, now=now, error=error)
    description = f"Scheduled for {format_date(release_at)}"
    return await _change_release_time(request, session, editor, slug, release_at, description, now)


@router.post("/unschedule")
async def unschedule_case(
    request: Request, slug: str, editor: CurrentEditor, session: WriteSession, now: Now
) -> Response:
    return await _change_release_time(request, session, editor, slug, None, "Unscheduled", now)


@router.post("/release")
async def release_case(
    request: Request, slug: str, editor: CurrentEditor, session: WriteSession, now: Now
) -> Response:
    release_at = get_week_start(now)
    return await _change_release_time(request, session, editor, slug, release_at, "Released", now)


async def _change_release_time(
    request: Request,
    session: AsyncSession,
    editor: Editor,
    slug: str,
    release_at: datetime | None,
    description: str,
    now: datetime,
) -> Response:
    case = await lock_case(session, slug)
    if release_at != case.release_at:
        try:
            await set_release_time(session, case=case, release_at=release_at, now=now)
        except InvalidScheduleError as error:
            return await render_case_page(request, session, slug=slug, now=now, error=str(error))
        session.add(
            CaseChange(
                case_id=case.id, user_id=editor.user_id, description=description, created_at=now
            )
        )
    return redirect_to(f"/cases/{slug}", notice=case.status)
