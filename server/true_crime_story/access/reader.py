"""The signed-in reader, with everything that decides access."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from true_crime_story.accounts.models import SessionToken
from true_crime_story.batch_queries import BatchLoader, BatchQuery
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.subscriptions.models import Subscription, SubscriptionStatus
from true_crime_story.unlocks.models import Unlock


@dataclass(frozen=True, kw_only=True)
class Reader:
    user_id: UUID
    token_id: UUID
    # None unless the reader had Premium at the time of loading.
    premium_until: datetime | None
    unlocked_case_ids: frozenset[UUID]


GRANTS_PREMIUM = (Subscription.status == SubscriptionStatus.ACTIVE) | (
    (Subscription.status == SubscriptionStatus.TRIALING) & ~Subscription.is_repeat_trial
)

READER_QUERY = BatchQuery(
    select(
        SessionToken.id,
        SessionToken.user_id,
        select(func.max(Subscription.current_period_end))
        .where(Subscription.user_id == SessionToken.user_id, GRANTS_PREMIUM)
        .scalar_subquery(),
        select(func.array_agg(Unlock.case_id))
        .where(Unlock.user_id == SessionToken.user_id)
        .scalar_subquery(),
    ),
    SessionToken.id,
)


async def load_token_owner(loader: BatchLoader, *, token_id: UUID, now: datetime) -> Reader:
    """Return the owner of the session token, or raise `session_expired` if it is revoked."""
    rows = await loader.load_rows(READER_QUERY, token_id)
    if not rows:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token was revoked.")
    [(_, user_id, period_end, unlocked_case_ids)] = rows
    return Reader(
        user_id=user_id,
        token_id=token_id,
        premium_until=period_end if period_end and period_end > now else None,
        unlocked_case_ids=frozenset(unlocked_case_ids or ()),
    )
