from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.access.reader import Reader
from true_crime_story.accounts.models import EmailCode, User
from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.profile.schemas import Profile, ProfileUpdate
from true_crime_story.subscriptions.service import load_subscription_details
from true_crime_story.unlocks.service import load_weekly_unlock
from true_crime_story.votes.service import delete_votes

USER_QUERY = BatchQuery(select(User), User.id)
DELETED_ACCOUNT_DETAIL = "The account was deleted."


async def load_profile(loader: BatchLoader, *, reader: Reader, now: datetime) -> Profile:
    users = await loader.load_rows(USER_QUERY, reader.user_id)
    if not users:
        raise ApiError(ErrorCode.SESSION_EXPIRED, DELETED_ACCOUNT_DETAIL)
    [user] = users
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
        subscription=await load_subscription_details(loader, user_id=user.id, now=now),
        weekly_unlock=await load_weekly_unlock(loader, user_id=user.id, now=now),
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
