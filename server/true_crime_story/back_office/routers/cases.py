"""The calendar and a case's page."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office import overview
from true_crime_story.back_office.dependencies import load_case, lock_case
from true_crime_story.back_office.rendering import redirect_to, render_page
from true_crime_story.dependencies import Now, ReadSession, WriteSession

router = APIRouter()


@router.get("/")
async def show_calendar(
    request: Request, session: ReadSession, now: Now, page: Annotated[int, Query(ge=1)] = 1
) -> Response:
    calendar = await overview.load_calendar(session, page_number=page, now=now)
    return render_page(request, "calendar.html", calendar=calendar)


@router.get("/cases/{slug}")
async def show_case(request: Request, slug: str, session: ReadSession, now: Now) -> Response:
    return await render_case_page(request, session, slug=slug, now=now)


@router.post("/cases/{slug}/delete")
async def delete_draft(request: Request, slug: str, session: WriteSession, now: Now) -> Response:
    case = await lock_case(session, slug)
    if case.release_at:
        error = "Only a draft can be deleted."
        return await render_case_page(request, session, slug=slug, now=now, error=error)
    await session.delete(case)
    return redirect_to("/", notice="deleted")


async def render_case_page(
    request: Request, session: AsyncSession, *, slug: str, now: datetime, error: str | None = None
) -> Response:
    case = await load_case(session, slug)
    [case_overview] = await overview.build_overviews(session, cases=[case], now=now)
    free_fridays = await overview.list_free_fridays(session, now=now)
    return render_page(
        request,
        "case.html",
        status_code=409 if error else 200,
        error=error,
        overview=case_overview,
        coming_fridays=[friday for friday in free_fridays if friday > now],
        is_current_week_free=any(friday <= now for friday in free_fridays),
        vote_counts=await overview.load_vote_counts(session, case_id=case.id),
        history=await overview.load_history(session, case_id=case.id),
    )
