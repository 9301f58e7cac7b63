from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.access.reader import Reader
from true_crime_story.accounts.models import EmailCode, User
from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.clock import get_week_start
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.profile.schemas import Profile, ProfileUpdate
from true_crime_story.subscriptions.models import Subscription
from true_crime_story.subscriptions.service import DETAILS_COLUMNS, build_subscription_details
from true_crime_story.unlocks.models import Unlock
from true_crime_story.unlocks.service import build_weekly_unlock
from true_crime_story.votes.service import delete_votes

# One row for each purchase of the user, or one whose purchase columns are null.
PROFILE_QUERY = BatchQuery(
    select(
        User,
        *DETAILS_COLUMNS,
        select(func.json_object_agg(Unlock.week_start, Unlock.case_id))
        .where(Unlock.user_id == User.id)
        .label("unlocked_case_ids_by_week"),
    ).outerjoin_from(User, Subscription),
    User.id,
)
DELETED_ACCOUNT_DETAIL = "The account was deleted."


async def load_profile(loader: BatchLoader, *, reader: Reader, now: datetime) -> Profile:
    rows = await loader.load_rows(PROFILE_QUERY, reader.user_id)
    if not rows:
        raise ApiError(ErrorCode.SESSION_EXPIRED, DELETED_ACCOUNT_DETAIL)
    user = rows[0]
    purchases = [row for row in rows if row.purchase_id is not None]
    week = get_week_start(now).date().isoformat()
    unlocked_case_id = (user.unlocked_case_ids_by_week or {}).get(week)
    return Profile(
        id=user.id,
        email=user.email,
        language=user.language,
        text_size=user.text_size,
        line_spacing=user.line_spacing,
        page_theme=user.page_theme,
        alerts_on=user.alerts_on,
        premium_until=reader.premium_until,
        trial_used=user.trial_used,
        subscription=build_subscription_details(purchases, now=now),
        weekly_unlock=build_weekly_unlock(
            case_id=UUID(unlocked_case_id) if unlocked_case_id else None, now=now
        ),
    )


async def update_preferences(
    session: AsyncSession, *, user_id: UUID, changes: ProfileUpdate
) -> None:
    if values := changes.model_dump(exclude_none=True, by_alias=False):
        await session.execute(update(User).where(User.id == user_id).values(values))


async def delete_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the user and, through the foreign keys, every row of theirs."""
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, DELETED_ACCOUNT_DETAIL)
    await delete_votes(session, user_id=user_id)
    await session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    await session.delete(user)
