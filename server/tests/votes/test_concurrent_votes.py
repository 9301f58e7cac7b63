import asyncio
import random
from collections import Counter
from datetime import timedelta

from sqlalchemy import delete, select, text, update

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.votes import fetch_counts, send_vote
from true_crime_story.accounts.models import User
from true_crime_story.cases.models import Case, VerdictOption
from true_crime_story.clock import WEEK
from true_crime_story.votes.models import Vote, VoteCount

LOCK_WAIT_TIMEOUT_SECONDS = 20
LOCK_WAIT_QUERY = text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def create_vote_requests(client, accounts, cases):
    """Each account votes for option 0, 1 and 2 of each case, with ascending timestamps."""
    return [
        send_vote(client, account, case, index, updated_at=WEEK_START + timedelta(seconds=index))
        for account in accounts
        for case in cases
        for index in range(3)
    ]


async def send_in_random_order(requests):
    random.Random(1).shuffle(requests)
    return await asyncio.gather(*requests)


async def wait_until_blocked(database):
    async with (
        asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS),
        database.connect_autocommit() as connection,
    ):
        while not await connection.scalar(LOCK_WAIT_QUERY):
            pass


async def vote_during_deletion(client, database, account, case, deletion):
    """Run `deletion`, let the vote wait for it, and then lock the case as its callers do."""
    async with database.begin_transaction() as session:
        await session.execute(deletion)
        vote_task = asyncio.create_task(send_vote(client, account, case, 0))
        await wait_until_blocked(database)
        # NOWAIT fails if the waiting vote holds the case's lock, which would be a deadlock.
        await session.execute(select(Case.id).with_for_update(key_share=True, nowait=True))
    return await vote_task


async def test_vote_waits_for_its_account_deletion_without_a_deadlock(
    client, database, account, case
):
    deletion = delete(User).where(User.id == account.user_id)

    response = await vote_during_deletion(client, database, account, case, deletion)

    assert get_error(response) == (401, "session_expired")


async def test_vote_waits_for_its_option_removal_without_a_deadlock(
    client, database, account, case
):
    deletion = delete(VerdictOption).where(VerdictOption.id == case.verdict_options[0].id)

    response = await vote_during_deletion(client, database, account, case, deletion)

    assert get_error(response) == (404, "option_not_found")


async def test_changed_vote_that_waits_for_a_correction_moves_one_count(
    client, database, account, case
):
    await send_vote(client, account, case, 0)
    updated_at = WEEK_START + timedelta(seconds=1)

    async with database.begin_transaction() as session:
        await session.execute(update(Case).values(revision=Case.revision + 1))
        vote_task = asyncio.create_task(send_vote(client, account, case, 1, updated_at=updated_at))
        await wait_until_blocked(database)
    await vote_task

    assert await fetch_counts(client, account, case) == [0, 1, 0]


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
