import asyncio

import pytest
from httpx2 import AsyncClient, TransportError
from sqlalchemy import func, select

from tests.support.votes import send_vote
from true_crime_story.votes.models import Vote, VoteCount

VOTER_COUNT = 60
ACKNOWLEDGEMENTS_BEFORE_KILL = 10


@pytest.fixture
async def acknowledged_voters(server_process, sign_in, case):
    """Send concurrent votes, and kill the server while most of them are unanswered."""
    voters = [await sign_in() for _ in range(VOTER_COUNT)]
    acknowledged_voters = []

    async def vote_until_killed(client, voter):
        try:
            (await send_vote(client, voter, case, 0)).raise_for_status()
        except TransportError:
            return
        acknowledged_voters.append(voter)
        if len(acknowledged_voters) == ACKNOWLEDGEMENTS_BEFORE_KILL:
            server_process.process.kill()

    async with AsyncClient(base_url=server_process.url, timeout=60, trust_env=False) as client:
        await asyncio.gather(*(vote_until_killed(client, voter) for voter in voters))
    assert len(acknowledged_voters) >= ACKNOWLEDGEMENTS_BEFORE_KILL
    return acknowledged_voters


async def test_every_acknowledged_write_is_stored(acknowledged_voters, database):
    async with database.begin_transaction() as session:
        stored_user_ids = set(await session.scalars(select(Vote.user_id)))

    assert {voter.user_id for voter in acknowledged_voters} <= stored_user_ids


async def test_interrupted_votes_leave_exact_counts(acknowledged_voters, database):
    # One query, because PostgreSQL can still be running the votes that it has received.
    query = select(
        select(func.count()).select_from(Vote).scalar_subquery(),
        select(func.sum(VoteCount.vote_count)).scalar_subquery(),
    )

    async with database.connect_autocommit() as connection:
        expected_count, stored_count = (await connection.execute(query)).one()

    assert stored_count == expected_count
