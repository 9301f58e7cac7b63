"""Gives the test logins their history. An account that exists is left as it is."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.identity_verifier import DevLogin
from true_crime_story.accounts.models import User
from true_crime_story.accounts.service import get_or_create_account
from true_crime_story.back_office.editors import grant_editor_role
from true_crime_story.cases.models import Case, Chapter, VerdictOption
from true_crime_story.cases.schemas import Block
from true_crime_story.clock import WEEK, get_week_start
from true_crime_story.highlights.schemas import HighlightUpdate
from true_crime_story.highlights.service import save_highlight
from true_crime_story.language import Language
from true_crime_story.progress.models import Progress
from true_crime_story.shelf.models import ShelfItem
from true_crime_story.subscriptions.models import (
    Store,
    Subscription,
    SubscriptionPlan,
    SubscriptionStatus,
)
from true_crime_story.unlocks.models import Unlock
from true_crime_story.votes.schemas import VoteUpdate
from true_crime_story.votes.service import save_vote

EDITOR_EMAIL = "editor@example.com"
# Chapter index and offset, from the latest position to the oldest.
POSITIONS_BY_SLUG = {"flannan-isles": (2, 0.4), "mary-celeste": (1, 0.7), "dyatlov-pass": (3, 0.2)}
UNLOCKED_SLUG = "dyatlov-pass"
VOTED_SLUG = "dyatlov-pass"
SAVED_SLUG = "dyatlov-pass"
# In each case, the first sentence of the first chapter is highlighted.
HIGHLIGHTED_SLUGS = ["dyatlov-pass", "flannan-isles"]


async def seed_accounts(session: AsyncSession, *, now: datetime) -> None:
    await grant_editor_role(session, email=EDITOR_EMAIL, now=now)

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
    if SAVED_SLUG in case_ids:
        session.add(
            ShelfItem(
                user_id=user_id, case_id=case_ids[SAVED_SLUG], is_deleted=False, updated_at=now
            )
        )
    for slug in HIGHLIGHTED_SLUGS:
        if slug in case_ids:
            await _add_highlight(session, user_id=user_id, case_id=case_ids[slug], now=now)


async def _add_highlight(
    session: AsyncSession, *, user_id: UUID, case_id: UUID, now: datetime
) -> None:
    query = select(Chapter).filter_by(case_id=case_id, language=Language.EN, index=0)
    chapter = (await session.scalars(query)).one()
    block = Block.model_validate(chapter.body[0])
    quote = block.text[: block.text.index(".") + 1]
    highlight = HighlightUpdate(
        id=uuid4(),
        chapter_id=chapter.id,
        start=block.text_start,
        end=block.text_start + len(quote),
        quote=quote,
        is_deleted=False,
        updated_at=now,
    )
    await save_highlight(session, user_id=user_id, highlight=highlight, now=now)


async def _add_vote(session: AsyncSession, *, user_id: UUID, case_id: UUID, now: datetime) -> None:
    first_option = await session.execute(
        select(VerdictOption.id).where(VerdictOption.case_id == case_id, VerdictOption.index == 0)
    )
    vote = VoteUpdate(option_id=first_option.scalar_one(), updated_at=now)
    connection = await session.connection()
    await save_vote(connection, user_id=user_id, case_id=case_id, vote=vote, now=now)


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
