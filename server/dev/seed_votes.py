"""Sample voters, so that a verdict's results have something to show."""

import random
from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, insert, select
from sqlalchemy.dialects import postgresql
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from true_crime_story.accounts.models import User
from true_crime_story.cases.models import Case
from true_crime_story.votes.counts import change_vote_counts
from true_crime_story.votes.models import Vote

VOTER_IDS = [UUID(int=number) for number in range(1, 401)]


async def seed_votes(session: AsyncSession, *, now: datetime) -> None:
    """Add sample votes to each released case that has no vote."""
    await session.execute(
        postgresql.insert(User).on_conflict_do_nothing(),
        [{"id": voter_id, "created_at": now} for voter_id in VOTER_IDS],
    )
    query = select(Case).where(Case.release_at <= now, ~exists().where(Vote.case_id == Case.id))
    for case in await session.scalars(query.options(selectinload(Case.verdict_options))):
        await _add_votes(session, case, now)


async def _add_votes(session: AsyncSession, case: Case, now: datetime) -> None:
    generator = random.Random(case.slug)
    option_ids = generator.choices(
        [option.id for option in case.verdict_options],
        weights=[generator.uniform(1, 3) ** 2 for _ in case.verdict_options],
        k=generator.randint(len(VOTER_IDS) // 2, len(VOTER_IDS)),
    )
    await session.execute(
        insert(Vote),
        [
            {"user_id": voter_id, "case_id": case.id, "option_id": option_id, "updated_at": now}
            for voter_id, option_id in zip(VOTER_IDS, option_ids, strict=False)
        ],
    )
    await change_vote_counts(session, case_id=case.id, deltas_by_option_id=Counter(option_ids))
