from datetime import timedelta

import pytest

from tests.support.accounts import add_subscription
from tests.support.clock import WEEK_START
from tests.support.receipts import get_premium_until

PERIOD_END = WEEK_START + timedelta(days=30)


@pytest.mark.parametrize(
    ("status", "is_repeat_trial", "expected"),
    [
        ("trialing", False, PERIOD_END),
        ("trialing", True, None),
        ("active", False, PERIOD_END),
        ("active", True, PERIOD_END),
        ("past_due", False, None),
        ("canceled", False, None),
        ("expired", False, None),
    ],
)
async def test_premium_needs_a_paid_period_or_a_first_trial(
    client, database, account, status, is_repeat_trial, expected
):
    await add_subscription(
        database, account, until=PERIOD_END, status=status, is_repeat_trial=is_repeat_trial
    )

    assert await get_premium_until(client, account) == expected


async def test_premium_ends_with_the_period(client, database, account, clock):
    await add_subscription(database, account, until=PERIOD_END)

    clock.now = PERIOD_END

    assert await get_premium_until(client, account) is None


async def test_latest_period_of_several_purchases_counts(client, database, account):
    await add_subscription(database, account, until=PERIOD_END)
    await add_subscription(database, account, until=PERIOD_END - timedelta(days=1))

    assert await get_premium_until(client, account) == PERIOD_END


async def test_subscription_of_another_reader_opens_nothing(client, database, account, sign_in):
    await add_subscription(database, await sign_in(), until=PERIOD_END)

    assert await get_premium_until(client, account) is None


async def test_profile_prefers_an_active_purchase_to_a_longer_canceled_one(
    client, database, account
):
    await add_subscription(
        database, account, until=PERIOD_END + timedelta(days=1), status="canceled"
    )
    await add_subscription(database, account, until=PERIOD_END)

    profile = (await client.get("/me", headers=account.headers)).json()

    assert profile["subscription"]["status"] == "active"
