import asyncio
import random
from collections import Counter
from datetime import timedelta

from sqlalchemy import select

from tests.support.clock import WEEK_START
from tests.support.votes import fetch_counts, send_vote
from true_crime_story.clock import WEEK
from true_crime_story.votes.models import Vote, VoteCount


def create_vote_requests(client, accounts, cases):
    """Each account votes for option 0, 1 and 2 of each case, and option 2 has the latest stamp."""
    return [
        send_vote(client, account, case, index, updated_at=WEEK_START + timedelta(seconds=index))
        for account in accounts
        for case in cases
        for index in range(3)
    ]


async def send_in_random_order(requests):
    random.Random(1).shuffle(requests)
    return await asyncio.gather(*requests)


async def test_concurrent_votes_and_changes_leave_exact_counts(client, sign_in, case):
    accounts = [await sign_in() for _ in range(20)]

    responses = await send_in_random_order(create_vote_requests(client, accounts, [case]))

    assert {response.status_code for response in responses} == {200}
    assert await fetch_counts(client, accounts[0], case) == [0, 0, 20]


async def test_account_deletions_among_votes_leave_exact_counts(
    client, sign_in, case, publish_case, database
):
    cases = [case, await publish_case("older", release_at=WEEK_START - WEEK)]
    accounts = [await sign_in() for _ in range(12)]
    deletions = [client.delete("/me", headers=account.headers) for account in accounts[:6]]

    responses = await send_in_random_order(
        create_vote_requests(client, accounts, cases) + deletions
    )

    async with database.connect_autocommit() as connection:
        expected_counts = Counter(await connection.scalars(select(Vote.option_id)))
        rows = await connection.execute(select(VoteCount.option_id, VoteCount.vote_count))
    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert Counter(dict(rows.all())) == expected_counts
    assert expected_counts.total() == 12
