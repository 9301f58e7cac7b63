"""The signed-in reader, with everything that decides access."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from true_crime_story.accounts.models import SessionToken
from true_crime_story.database import Database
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

# Built once: it runs on every signed-in request.
READER_QUERY = select(
    SessionToken.user_id,
    select(func.max(Subscription.current_period_end))
    .where(Subscription.user_id == SessionToken.user_id, GRANTS_PREMIUM)
    .scalar_subquery(),
    select(func.array_agg(Unlock.case_id))
    .where(Unlock.user_id == SessionToken.user_id)
    .scalar_subquery(),
).where(SessionToken.id == bindparam("token_id"))


async def load_reader(database: Database, *, token_id: UUID, now: datetime) -> Reader | None:
    """Return the owner of the session token `token_id`, or None if the token is revoked."""
    async with database.connect_autocommit() as connection:
        row = (await connection.execute(READER_QUERY, {"token_id": token_id})).first()
    if row is None:
        return None
    user_id, period_end, unlocked_case_ids = row
    return Reader(
        user_id=user_id,
        token_id=token_id,
        premium_until=period_end if period_end and period_end > now else None,
        unlocked_case_ids=frozenset(unlocked_case_ids or ()),
    )
