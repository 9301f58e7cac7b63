"""Saves the purchases that the stores report: one owner per purchase, and one trial per account."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.access.reader import GRANTS_PREMIUM
from true_crime_story.accounts.models import User
from true_crime_story.advisory_locks import acquire_lock
from true_crime_story.batch_queries import AnyRow, BatchLoader, BatchQuery
from true_crime_story.subscriptions.models import Store, Subscription, SubscriptionStatus
from true_crime_story.subscriptions.purchases import Purchase
from true_crime_story.subscriptions.schemas import SubscriptionDetails

RUNNING_STATUSES = (SubscriptionStatus.TRIALING, SubscriptionStatus.ACTIVE)
DETAILS_COLUMNS = (Subscription, GRANTS_PREMIUM.label("grants_premium"))
SUBSCRIPTIONS_QUERY = BatchQuery(select(*DETAILS_COLUMNS), Subscription.user_id)


async def load_subscription_details(
    loader: BatchLoader, *, user_id: UUID, now: datetime
) -> SubscriptionDetails | None:
    return build_subscription_details(await loader.load_rows(SUBSCRIPTIONS_QUERY, user_id), now=now)


def build_subscription_details(
    rows: Iterable[AnyRow], *, now: datetime
) -> SubscriptionDetails | None:
    """`rows` hold the DETAILS_COLUMNS of each purchase of one user."""
    subscription = max(
        rows,
        key=lambda row: (
            row.grants_premium and row.current_period_end > now,
            row.current_period_end,
        ),
        default=None,
    )
    if subscription is None:
        return None
    details = SubscriptionDetails(
        store=subscription.store,
        product_id=subscription.product_id,
        plan=subscription.plan,
        status=subscription.status,
        current_period_end=subscription.current_period_end,
        will_renew=subscription.will_renew,
        has_payment_problem=(
            subscription.is_in_grace_period or subscription.status is SubscriptionStatus.PAST_DUE
        ),
    )
    # The store's notification can arrive after the period has ended.
    if details.status in RUNNING_STATUSES and details.current_period_end <= now:
        details.status = (
            SubscriptionStatus.PAST_DUE
            if subscription.is_in_grace_period
            else SubscriptionStatus.EXPIRED
        )
    return details


async def save_purchase(
    session: AsyncSession, *, purchase: Purchase, claimant_id: UUID | None, fetched_at: datetime
) -> UUID | None:
    """Store `purchase` and return the id of its owner, or None if no account can own it.

    The owner is the first existing account among the buyer that the store names, the present
    owner, the owner of the replaced purchase, and `claimant_id`.
    """
    # Simultaneous first claims must not both succeed, and no row exists to lock.
    await acquire_lock(session, f"purchase:{purchase.purchase_id}")
    stored = await _find_subscription(session, purchase.store, purchase.purchase_id)
    if stored and stored.fetched_at > fetched_at:
        return stored.user_id

    replaced = await _find_subscription(session, purchase.store, purchase.replaced_purchase_id)
    owner = await _lock_first_user(
        session,
        purchase.buyer_id,
        stored.user_id if stored else None,
        replaced.user_id if replaced else None,
        claimant_id,
    )
    if owner is None:
        return None

    status = await _resolve_status(session, purchase=purchase, stored=stored)
    await session.merge(
        Subscription(
            store=purchase.store,
            purchase_id=purchase.purchase_id,
            user_id=owner.id,
            product_id=purchase.product_id,
            plan=purchase.plan,
            status=status,
            current_period_end=purchase.current_period_end,
            will_renew=purchase.will_renew and status is purchase.status,
            is_in_grace_period=purchase.is_in_grace_period,
            replaced_purchase_id=purchase.replaced_purchase_id,
            fetched_at=fetched_at,
            is_repeat_trial=_is_repeat_trial(owner, stored=stored, replaced=replaced),
        )
    )
    if status is SubscriptionStatus.TRIALING:
        owner.trial_used = True
    if replaced:
        replaced.status = SubscriptionStatus.EXPIRED
        replaced.will_renew = False
    return owner.id


async def _find_subscription(
    session: AsyncSession, store: Store, purchase_id: str | None
) -> Subscription | None:
    return await session.get(Subscription, (store, purchase_id)) if purchase_id else None


async def _lock_first_user(session: AsyncSession, *user_ids: UUID | None) -> User | None:
    """The lock makes simultaneous trials of one account see each other's `trial_used`."""
    for user_id in filter(None, user_ids):
        if user := await session.get(User, user_id, with_for_update={"key_share": True}):
            return user
    return None


async def _resolve_status(
    session: AsyncSession, *, purchase: Purchase, stored: Subscription | None
) -> SubscriptionStatus:
    is_replaced = exists().where(
        Subscription.store == purchase.store,
        Subscription.replaced_purchase_id == purchase.purchase_id,
    )
    if await session.scalar(select(is_replaced)):
        return SubscriptionStatus.EXPIRED
    # Google Play reports a revoked purchase as expired; only one notification names the refund.
    was_canceled = stored is not None and stored.status is SubscriptionStatus.CANCELED
    if was_canceled and purchase.status is SubscriptionStatus.EXPIRED:
        return SubscriptionStatus.CANCELED
    return purchase.status


def _is_repeat_trial(
    owner: User, *, stored: Subscription | None, replaced: Subscription | None
) -> bool:
    """A trial that is reported again, or that continues through a plan change, is not a new one."""
    if stored and stored.user_id == owner.id and stored.status is SubscriptionStatus.TRIALING:
        return stored.is_repeat_trial
    if replaced and replaced.user_id == owner.id:
        return replaced.is_repeat_trial
    return owner.trial_used
