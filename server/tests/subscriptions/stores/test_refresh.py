"""The job that stands in for a lost notification. No test here sends one."""

from functools import partial

import pytest

from tests.support.receipts import has_premium, post_receipt
from tests.support.stores import PERIOD_END
from true_crime_story.subscriptions import refresh
from true_crime_story.subscriptions.refresh import refresh_subscriptions


@pytest.fixture
def run_refresh(database, services, clock):
    return partial(refresh_subscriptions, database, services.receipt_verifiers, clock)


@pytest.fixture
async def subscriber(client, account, store):
    await post_receipt(client, account, store.set_purchase(), store=store.name)
    return account


async def test_renewal_is_found_when_the_period_ends(client, subscriber, store, clock, run_refresh):
    store.renew_purchase()
    clock.now = PERIOD_END

    await run_refresh()

    assert await has_premium(client, subscriber)


async def test_sandbox_renewal_is_found(client, account, app_store, clock, run_refresh):
    await post_receipt(client, account, app_store.set_purchase(environment="Sandbox"))
    app_store.renew_purchase(environment="Sandbox")
    clock.now = PERIOD_END

    await run_refresh()

    assert await has_premium(client, account)


async def test_recovered_payment_is_found(client, account, google_play, clock, run_refresh):
    clock.now = PERIOD_END
    await post_receipt(
        client, account, google_play.set_purchase(state="ON_HOLD"), store="google_play"
    )
    google_play.renew_purchase()
    clock.advance(days=1)

    await run_refresh()

    assert await has_premium(client, account)


async def test_run_after_an_outage_finds_the_renewal(
    client, subscriber, store, store_server, clock, run_refresh
):
    store.renew_purchase()
    clock.now = PERIOD_END
    store_server.is_failing = True
    await run_refresh()
    store_server.is_failing = False

    await run_refresh()

    assert await has_premium(client, subscriber)


async def test_refund_is_found_after_a_day(client, subscriber, store, clock, run_refresh):
    store.refund_purchase()
    clock.advance(days=1)

    await run_refresh()

    assert not await has_premium(client, subscriber)


async def test_purchase_whose_check_always_fails_does_not_block_the_others(
    client, account, sign_in, google_play, store_server, clock, run_refresh, monkeypatch
):
    monkeypatch.setattr(refresh, "MAX_REFUND_CHECK_COUNT", 1)
    failing_token = google_play.set_purchase(token="failing")
    await post_receipt(client, await sign_in(), failing_token, store="google_play")
    store_server.responses_by_path[store_server.requested_paths[-1]] = (500, {})
    clock.advance(hours=1)
    await post_receipt(client, account, google_play.set_purchase(), store="google_play")
    google_play.refund_purchase()
    clock.advance(days=1)

    # Each run selects one of the two at random, so all miss the refund once in a billion.
    for _ in range(30):
        await run_refresh()

    assert not await has_premium(client, account)


async def test_check_of_a_paid_subscription_keeps_premium(client, subscriber, clock, run_refresh):
    clock.advance(days=1)

    await run_refresh()

    assert await has_premium(client, subscriber)


async def test_check_during_an_outage_keeps_premium(
    client, subscriber, store_server, clock, run_refresh
):
    store_server.is_failing = True
    clock.advance(days=1)

    await run_refresh()

    assert await has_premium(client, subscriber)


@pytest.mark.usefixtures("subscriber")
async def test_subscription_within_its_period_is_not_fetched_twice_in_a_day(
    store_server, clock, run_refresh
):
    clock.advance(days=1)
    await run_refresh()
    clock.advance(hours=23)
    store_server.requested_paths.clear()

    await run_refresh()

    assert store_server.requested_paths == []


@pytest.mark.usefixtures("subscriber")
async def test_unknown_purchase_is_not_fetched_twice_in_an_hour(store_server, clock, run_refresh):
    store_server.responses_by_path.clear()
    clock.now = PERIOD_END
    await run_refresh()
    clock.advance(minutes=59)
    store_server.requested_paths.clear()

    await run_refresh()

    assert store_server.requested_paths == []
