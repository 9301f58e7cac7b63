"""Finds the renewals and refunds whose store notification was lost."""

import logging
from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.advisory_locks import try_acquire_lock
from true_crime_story.clock import Clock
from true_crime_story.database import Database
from true_crime_story.errors import ApiError
from true_crime_story.subscriptions.models import Store, Subscription, SubscriptionStatus
from true_crime_story.subscriptions.purchases import ReceiptVerifier
from true_crime_story.subscriptions.service import RUNNING_STATUSES, save_purchase

logger = logging.getLogger(__name__)

OVERDUE_FETCH_INTERVAL = timedelta(hours=1)
PAST_DUE_FETCH_INTERVAL = timedelta(days=1)
# Neither store retries a payment for longer.
MAX_TIME_SINCE_PERIOD_END = timedelta(days=60)
REFUND_CHECK_INTERVAL = timedelta(days=1)
# Per store and run. It bounds the run's duration and its share of the store's quota.
MAX_REFUND_CHECK_COUNT = 100


async def refresh_subscriptions(
    database: Database, verifiers: Mapping[Store, ReceiptVerifier], clock: Clock
) -> None:
    """Fetch the subscriptions whose period ended without a final status, then current ones."""
    # This transaction only holds the lock, so that one process spends the stores' quotas.
    async with database.begin_transaction() as session:
        if not await try_acquire_lock(session, "subscription-refresh"):
            return
        now = clock.get_current_time()
        subscriptions = await _list_overdue_subscriptions(session, now=now)
        for store in verifiers:
            subscriptions += await _list_unchecked_subscriptions(session, store=store, now=now)
        for subscription in subscriptions:
            if verifier := verifiers.get(subscription.store):
                try:
                    await _refresh_subscription(
                        database, verifier, subscription, clock.get_current_time()
                    )
                except ApiError as error:
                    logger.warning("Refreshing a subscription failed: %s", error.detail)


async def _list_overdue_subscriptions(
    session: AsyncSession, *, now: datetime
) -> list[Subscription]:
    is_running_and_due = Subscription.status.in_(RUNNING_STATUSES) & (
        Subscription.fetched_at <= now - OVERDUE_FETCH_INTERVAL
    )
    is_unpaid_and_due = (Subscription.status == SubscriptionStatus.PAST_DUE) & (
        Subscription.fetched_at <= now - PAST_DUE_FETCH_INTERVAL
    )
    query = select(Subscription).where(
        Subscription.current_period_end.between(now - MAX_TIME_SINCE_PERIOD_END, now),
        is_running_and_due | is_unpaid_and_due,
    )
    return list(await session.scalars(query))


async def _list_unchecked_subscriptions(
    session: AsyncSession, *, store: Store, now: datetime
) -> list[Subscription]:
    """Return subscriptions within their period, which only a refund ends early."""
    query = (
        select(Subscription)
        .where(
            Subscription.store == store,
            Subscription.status.in_(RUNNING_STATUSES),
            Subscription.current_period_end > now,
            Subscription.fetched_at <= now - REFUND_CHECK_INTERVAL,
        )
        # A failed fetch keeps `fetched_at`, so in that order failing purchases could fill each run.
        .order_by(func.random())
        .limit(MAX_REFUND_CHECK_COUNT)
    )
    return list(await session.scalars(query))


async def _refresh_subscription(
    database: Database, verifier: ReceiptVerifier, subscription: Subscription, now: datetime
) -> None:
    purchase = await verifier.fetch_purchase(subscription.purchase_id)
    async with database.begin_transaction() as session:
        if purchase:
            await save_purchase(session, purchase=purchase, claimant_id=None, fetched_at=now)
        else:
            # Postpones the next request for a purchase that the store does not know.
            await session.execute(
                update(Subscription)
                .filter_by(store=subscription.store, purchase_id=subscription.purchase_id)
                .where(Subscription.fetched_at < now)
                .values(fetched_at=now)
            )
