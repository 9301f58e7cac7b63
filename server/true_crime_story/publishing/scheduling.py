"""Sets and clears a case's release time."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.advisory_locks import acquire_lock
from true_crime_story.cases.models import Case, CaseStatus
from true_crime_story.clock import get_week_start


class InvalidScheduleError(Exception):
    """The release time was refused. The message is for the editor."""


async def lock_publishing(session: AsyncSession) -> None:
    """Serialize imports and schedule changes, across processes, until the transaction ends."""
    await acquire_lock(session, "publishing")


def is_released(case: Case, now: datetime) -> bool:
    return case.release_at is not None and case.release_at <= now


async def set_release_time(
    session: AsyncSession, *, case: Case, release_at: datetime | None, now: datetime
) -> None:
    """Schedule `case`, or make it a draft. Load it, with its options, after `lock_publishing`."""
    if release_at != case.release_at and is_released(case, now):
        raise InvalidScheduleError(
            f"{case.slug} was released on {case.release_at:%Y-%m-%d}, which cannot be changed."
        )
    if release_at is None:
        case.status = CaseStatus.DRAFT
    else:
        await _check_release_time(session, case, release_at)
        case.status = CaseStatus.RELEASED if release_at <= now else CaseStatus.SCHEDULED
    case.release_at = release_at


async def _check_release_time(session: AsyncSession, case: Case, release_at: datetime) -> None:
    if release_at != get_week_start(release_at):
        raise InvalidScheduleError(
            f"Cases open on a Friday at 00:00 UTC, not on {release_at:%A %Y-%m-%d at %H:%M}."
        )
    if not case.verdict_options:
        raise InvalidScheduleError(f"{case.slug} needs verdict options to have a release date.")
    query = select(Case.slug).where(Case.release_at == release_at, Case.id != case.id)
    if other_slug := await session.scalar(query):
        raise InvalidScheduleError(f"{other_slug} already opens on {release_at:%Y-%m-%d}.")
