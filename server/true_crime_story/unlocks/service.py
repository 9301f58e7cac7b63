from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.access.reader import Reader
from true_crime_story.access.service import UNLOCKED_ACCESS, get_case_access
from true_crime_story.clock import get_next_week_start, get_week_start
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.unlocks.models import Unlock
from true_crime_story.unlocks.schemas import UnlockResult, WeeklyUnlock


def build_weekly_unlock(*, case_id: UUID | None, now: datetime) -> WeeklyUnlock:
    """`case_id` is the case that was unlocked in the week of `now`, if any."""
    return WeeklyUnlock(
        is_available=case_id is None, next_available_at=get_next_week_start(now), case_id=case_id
    )


async def unlock_case(
    session: AsyncSession, *, reader: Reader, case_id: UUID, release_at: datetime, now: datetime
) -> UnlockResult:
    """Spend this week's unlock. The table's constraints decide between simultaneous requests."""
    already_open = ApiError(ErrorCode.CASE_ALREADY_OPEN, f"Case {case_id} is already open.")
    access = get_case_access(reader=reader, case_id=case_id, release_at=release_at, now=now)
    if access.has_full_access:
        raise already_open

    inserted_case_id = await session.scalar(
        insert(Unlock)
        .values(
            user_id=reader.user_id,
            case_id=case_id,
            week_start=get_week_start(now).date(),
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Unlock.case_id)
    )
    if inserted_case_id is None:
        # A simultaneous request can have unlocked this same case after `reader` was loaded.
        if await session.get(Unlock, (reader.user_id, case_id)):
            raise already_open
        raise ApiError(ErrorCode.WEEKLY_UNLOCK_USED, "This week's unlock is already used.")

    weekly_unlock = build_weekly_unlock(case_id=case_id, now=now)
    return UnlockResult(case_id=case_id, access=UNLOCKED_ACCESS, weekly_unlock=weekly_unlock)
