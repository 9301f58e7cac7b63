"""The signed-in reader, with everything that decides access."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from aiodataloader import DataLoader
from sqlalchemy import any_, bindparam, func, select

from true_crime_story.accounts.models import SessionToken
from true_crime_story.clock import Clock
from true_crime_story.database import Database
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

# Built once: it runs for every signed-in request.
READERS_QUERY = select(
    SessionToken.id,
    SessionToken.user_id,
    select(func.max(Subscription.current_period_end))
    .where(Subscription.user_id == SessionToken.user_id, GRANTS_PREMIUM)
    .scalar_subquery(),
    select(func.array_agg(Unlock.case_id))
    .where(Unlock.user_id == SessionToken.user_id)
    .scalar_subquery(),
).where(SessionToken.id == any_(bindparam("token_ids")))


class ReaderLoader:
    """Requests that arrive together share one query. Create it inside the event loop.

    Nothing is cached: the query starts after each of its requests, so it sees every revocation.
    """

    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._batch_loader = DataLoader(self._load_readers, cache=False)

    async def load_reader(self, token_id: UUID) -> Reader:
        """Return the owner of the session token, or raise `session_expired` if it is revoked."""
        reader = await self._batch_loader.load(token_id)
        if reader is None:
            raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token was revoked.")
        return reader

    async def _load_readers(self, token_ids: list[UUID]) -> list[Reader | None]:
        async with self._database.connect_autocommit() as connection:
            rows = await connection.execute(READERS_QUERY, {"token_ids": token_ids})
        now = self._clock.get_current_time()
        readers_by_token_id = {
            token_id: Reader(
                user_id=user_id,
                token_id=token_id,
                premium_until=period_end if period_end and period_end > now else None,
                unlocked_case_ids=frozenset(unlocked_case_ids or ()),
            )
            for token_id, user_id, period_end, unlocked_case_ids in rows
        }
        return [readers_by_token_id.get(token_id) for token_id in token_ids]
