"""Gives the test logins their history. An account that exists is left as it is."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.identity_verifier import DevLogin
from true_crime_story.accounts.models import User
from true_crime_story.accounts.service import get_or_create_account
from true_crime_story.cases.models import Case, VerdictOption
from true_crime_story.clock import WEEK, get_week_start
from true_crime_story.progress.models import Progress
from true_crime_story.subscriptions.models import (
    Store,
    Subscription,
    SubscriptionPlan,
    SubscriptionStatus,
)
from true_crime_story.unlocks.models import Unlock
from true_crime_story.votes.schemas import VoteUpdate
from true_crime_story.votes.service import save_vote

# Chapter index and offset, from the latest position to the oldest.
POSITIONS_BY_SLUG = {"flannan-isles": (2, 0.4), "mary-celeste": (1, 0.7), "dyatlov-pass": (3, 0.2)}
UNLOCKED_SLUG = "dyatlov-pass"
VOTED_SLUG = "dyatlov-pass"


async def seed_accounts(session: AsyncSession, *, now: datetime) -> None:
    reader = await get_or_create_account(session, email=DevLogin.READER_WITH_HISTORY, now=now)
    if reader.is_new:
        await _add_history(session, user_id=reader.user_id, now=now)

    subscriber = await get_or_create_account(session, email=DevLogin.SUBSCRIBER, now=now)
    if subscriber.is_new:
        await _add_subscription(session, user_id=subscriber.user_id, now=now)


async def _add_history(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    case_ids = {case.slug: case.id for case in await session.scalars(select(Case))}
    for age_in_days, (slug, (chapter_index, offset)) in enumerate(POSITIONS_BY_SLUG.items()):
        if slug in case_ids:
            session.add(
                Progress(
                    user_id=user_id,
                    case_id=case_ids[slug],
                    chapter_index=chapter_index,
                    offset=offset,
                    updated_at=now - timedelta(days=age_in_days),
                    furthest_chapter_index=chapter_index,
                    furthest_offset=offset,
                )
            )
    if UNLOCKED_SLUG in case_ids:
        # Last week's unlock, so that this week's is available.
        session.add(
            Unlock(
                user_id=user_id,
                case_id=case_ids[UNLOCKED_SLUG],
                week_start=get_week_start(now - WEEK).date(),
                created_at=now - WEEK,
            )
        )
    if VOTED_SLUG in case_ids:
        await _add_vote(session, user_id=user_id, case_id=case_ids[VOTED_SLUG], now=now)


async def _add_vote(session: AsyncSession, *, user_id: UUID, case_id: UUID, now: datetime) -> None:
    first_option = await session.execute(
        select(VerdictOption.id).where(VerdictOption.case_id == case_id, VerdictOption.index == 0)
    )
    vote = VoteUpdate(option_id=first_option.scalar_one(), updated_at=now)
    await save_vote(session, user_id=user_id, case_id=case_id, vote=vote, now=now)


async def _add_subscription(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    session.add(
        Subscription(
            store=Store.APP_STORE,
            purchase_id="dev-subscriber",
            user_id=user_id,
            product_id="premium_yearly",
            plan=SubscriptionPlan.YEARLY,
            status=SubscriptionStatus.ACTIVE,
            current_period_end=now + timedelta(days=365),
            will_renew=True,
            fetched_at=now,
        )
    )
    await session.execute(update(User).where(User.id == user_id).values(trial_used=True))
