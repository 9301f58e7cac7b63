import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import add_subscription
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.rows import count_rows
from tests.support.unlocks import unlock_case
from true_crime_story.clock import WEEK
from true_crime_story.unlocks.models import Unlock

NEXT_FRIDAY = WEEK_START + WEEK
CREATED = (201, None)
ALREADY_OPEN = (409, "case_already_open")
UNLOCK_USED = (409, "weekly_unlock_used")


@pytest.fixture
def publish_older_cases(publish_case):
    async def publish_older_cases(case_count):
        return [
            await publish_case(f"older-{age}", release_at=WEEK_START - age * WEEK)
            for age in range(1, case_count + 1)
        ]

    return publish_older_cases


async def get_weekly_unlock(client, account):
    return (await client.get("/me", headers=account.headers)).json()["weeklyUnlock"]


async def get_case_file(client, account, case):
    return (await client.get(f"/casefiles/{case.id}", headers=account.headers)).json()


async def test_new_reader_has_an_unlock(client, account):
    assert (await get_weekly_unlock(client, account))["isAvailable"] is True


async def test_unlock_opens_the_case_file(client, account, older_case):
    result = (await unlock_case(client, account, older_case)).json()

    case_file = await get_case_file(client, account, older_case)
    assert case_file["timeline"]
    assert case_file["access"] == result["access"]


async def test_unlock_shows_as_used_until_next_friday(client, account, older_case):
    result = (await unlock_case(client, account, older_case)).json()

    assert (
        await get_weekly_unlock(client, account)
        == result["weeklyUnlock"]
        == {
            "isAvailable": False,
            "nextAvailableAt": "2030-03-08T00:00:00Z",
            "caseId": str(older_case.id),
        }
    )


async def test_unlock_is_permanent(client, account, older_case, clock):
    await unlock_case(client, account, older_case)

    clock.advance(weeks=20)

    assert (await get_case_file(client, account, older_case))["access"]["badge"] == "unlocked"


async def test_unlock_opens_nothing_for_another_reader(client, account, older_case, sign_in):
    await unlock_case(client, account, older_case)

    case_file = await get_case_file(client, await sign_in(), older_case)

    assert case_file["timeline"] is None


@pytest.mark.parametrize(
    ("now", "expected"),
    [(NEXT_FRIDAY - timedelta(microseconds=1), UNLOCK_USED), (NEXT_FRIDAY, CREATED)],
)
async def test_second_unlock_waits_for_friday(
    client, account, publish_older_cases, clock, now, expected
):
    first_case, second_case = await publish_older_cases(2)
    await unlock_case(client, account, first_case)
    clock.now = now

    response = await unlock_case(client, account, second_case)

    assert get_error(response) == expected


async def test_unused_unlocks_do_not_carry_over(client, account, publish_older_cases, clock):
    cases = await publish_older_cases(2)
    clock.advance(weeks=3)

    responses = [await unlock_case(client, account, case) for case in cases]

    assert list(map(get_error, responses)) == [CREATED, UNLOCK_USED]


async def test_weekly_case_is_already_open(client, account, publish_case):
    response = await unlock_case(client, account, await publish_case())

    assert get_error(response) == ALREADY_OPEN


async def test_every_case_is_already_open_to_a_subscriber(client, account, older_case, database):
    await add_subscription(database, account, until=NEXT_FRIDAY)

    response = await unlock_case(client, account, older_case)

    assert get_error(response) == ALREADY_OPEN


async def test_scheduled_case_is_not_found(client, account, publish_case):
    response = await unlock_case(client, account, await publish_case(release_at=NEXT_FRIDAY))

    assert get_error(response) == (404, "case_not_found")


async def test_guest_needs_an_account(client, older_case):
    response = await client.post("/unlocks", json={"caseId": str(older_case.id)})

    assert get_error(response) == (403, "account_required")


async def test_retry_after_a_lost_response_reports_the_case_as_open(client, account, older_case):
    await unlock_case(client, account, older_case)

    response = await unlock_case(client, account, older_case)

    assert get_error(response) == ALREADY_OPEN


async def test_retry_in_the_next_week_spends_nothing(client, account, older_case, clock):
    await unlock_case(client, account, older_case)
    clock.now = NEXT_FRIDAY

    await unlock_case(client, account, older_case)

    assert (await get_weekly_unlock(client, account))["isAvailable"] is True


async def test_simultaneous_requests_for_one_case_all_report_it_as_open(
    client, account, older_case
):
    responses = await asyncio.gather(*(unlock_case(client, account, older_case) for _ in range(5)))

    assert sorted(map(get_error, responses)) == [CREATED] + [ALREADY_OPEN] * 4


async def test_twenty_simultaneous_requests_spend_one_unlock(
    client, account, publish_older_cases, database
):
    cases = await publish_older_cases(20)

    responses = await asyncio.gather(*(unlock_case(client, account, case) for case in cases))

    assert sorted(map(get_error, responses)) == [CREATED] + [UNLOCK_USED] * 19
    assert await count_rows(database, Unlock) == 1
