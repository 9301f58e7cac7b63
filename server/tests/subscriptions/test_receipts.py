"""The rules that hold for both stores, tested through the development verifier."""

import asyncio

import pytest

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.receipts import get_profile, get_subscription_state, has_premium, post_receipt
from true_crime_story.clock import WEEK
from true_crime_story.subscriptions.router import MAX_RECEIPTS_PER_ACCOUNT_PER_HOUR
from true_crime_story.subscriptions.service import save_purchase

OWNED_BY_ANOTHER_ACCOUNT = (409, "purchase_owned_by_another_account")


async def test_purchase_returns_premium_and_its_details(client, account):
    response = await post_receipt(client, account, "dev:paid:monthly:1")

    assert response.json() == {
        "premiumUntil": "2030-04-02T12:00:00Z",
        "subscription": {
            "store": "app_store",
            "productId": "premium_monthly",
            "plan": "monthly",
            "status": "active",
            "currentPeriodEnd": "2030-04-02T12:00:00Z",
            "willRenew": True,
            "hasPaymentProblem": False,
        },
    }


async def test_purchase_opens_the_file_of_an_older_case(client, account, publish_case):
    case = await publish_case(release_at=WEEK_START - WEEK)
    await post_receipt(client, account, "dev:trial:yearly:1")

    response = await client.get(f"/casefiles/{case.id}", headers=account.headers)

    assert response.json()["timeline"] is not None


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("trial", ("trialing", True, False, True)),
        ("ending", ("active", False, False, True)),
        ("grace", ("active", True, True, True)),
        ("past_due", ("past_due", True, True, False)),
        ("expired", ("expired", False, False, False)),
        ("refunded", ("canceled", False, False, False)),
    ],
)
async def test_profile_shows_the_state_of_the_purchase(client, account, state, expected):
    await post_receipt(client, account, f"dev:{state}:yearly:1")

    assert await get_subscription_state(client, account) == expected


@pytest.mark.parametrize(("state", "expected"), [("paid", "expired"), ("grace", "past_due")])
async def test_status_changes_when_the_period_ends(client, account, clock, state, expected):
    await post_receipt(client, account, f"dev:{state}:monthly:1")

    clock.advance(days=30)

    assert (await get_profile(client, account))["subscription"]["status"] == expected


async def test_profile_prefers_a_grace_period_to_a_longer_second_trial(client, account):
    await post_receipt(client, account, "dev:trial:monthly:1")
    await post_receipt(client, account, "dev:grace:monthly:1")
    await post_receipt(client, account, "dev:trial:yearly:2")

    assert (await get_profile(client, account))["subscription"]["plan"] == "monthly"


async def test_guest_cannot_submit_a_receipt(client):
    body = {"store": "app_store", "receipt": "dev:paid:monthly:1"}

    response = await client.post("/subscriptions/receipt", json=body)

    assert get_error(response) == (403, "account_required")


async def test_trial_is_recorded_on_the_account(client, account):
    await post_receipt(client, account, "dev:trial:monthly:1")

    assert (await get_profile(client, account))["trialUsed"] is True


async def test_trial_receipt_sent_again_keeps_premium(client, account):
    await post_receipt(client, account, "dev:trial:monthly:1")

    await post_receipt(client, account, "dev:trial:monthly:1")

    assert await has_premium(client, account)


@pytest.mark.parametrize("purchase_id", ["1", "2"])
async def test_second_trial_opens_nothing(client, account, purchase_id):
    await post_receipt(client, account, "dev:trial:monthly:1")
    await post_receipt(client, account, "dev:expired:monthly:1")

    await post_receipt(client, account, f"dev:trial:yearly:{purchase_id}")

    assert not await has_premium(client, account)


async def test_purchase_of_another_account_is_refused(client, account, sign_in):
    await post_receipt(client, await sign_in(), "dev:paid:monthly:1")

    response = await post_receipt(client, account, "dev:paid:monthly:1")

    assert get_error(response) == OWNED_BY_ANOTHER_ACCOUNT
    assert not await has_premium(client, account)


async def test_simultaneous_claims_give_the_purchase_one_owner(client, sign_in):
    accounts = [await sign_in() for _ in range(3)]

    responses = await asyncio.gather(
        *(post_receipt(client, account, "dev:paid:monthly:1") for account in accounts)
    )

    assert sorted(map(get_error, responses)) == [(200, None), *[OWNED_BY_ANOTHER_ACCOUNT] * 2]


async def test_purchase_of_a_deleted_account_can_be_restored(client, account, sign_in):
    first_owner = await sign_in()
    await post_receipt(client, first_owner, "dev:paid:monthly:1")
    await client.delete("/me", headers=first_owner.headers)

    await post_receipt(client, account, "dev:paid:monthly:1")

    assert await has_premium(client, account)


async def test_slow_fetch_does_not_overwrite_a_later_one(
    client, account, database, services, clock
):
    stale_purchase = await services.receipt_verifiers["app_store"].verify_receipt(
        "dev:paid:monthly:1"
    )
    stale_time = clock.now
    clock.advance(seconds=1)
    await post_receipt(client, account, "dev:refunded:monthly:1")

    async with database.begin_transaction() as session:
        await save_purchase(
            session, purchase=stale_purchase, claimant_id=None, fetched_at=stale_time
        )

    assert not await has_premium(client, account)


async def test_receipts_are_limited_per_account(client, account):
    for _ in range(MAX_RECEIPTS_PER_ACCOUNT_PER_HOUR):
        await post_receipt(client, account, "malformed")

    response = await post_receipt(client, account, "dev:paid:monthly:1")

    assert get_error(response) == (429, "rate_limited")


async def test_store_without_settings_is_reported(client, account, services):
    del services.receipt_verifiers["app_store"]

    response = await post_receipt(client, account, "dev:paid:monthly:1")

    assert get_error(response) == (503, "provider_not_configured")
