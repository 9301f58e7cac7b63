import asyncio

from tests.support.errors import get_error
from tests.support.receipts import has_premium, post_receipt
from true_crime_story import http_client
from true_crime_story.database import POOL_SIZE
from true_crime_story.subscriptions.stores.verifiers import create_receipt_verifiers


async def test_notification_fails_during_an_outage_and_keeps_premium(
    client, account, store, store_server
):
    await post_receipt(client, account, store.set_purchase(), store=store.name)
    store_server.is_failing = True

    response = await store.send_notification()

    assert get_error(response) == (503, "provider_unavailable")
    assert await has_premium(client, account)


async def test_hanging_store_times_out(client, account, store, store_server, monkeypatch):
    monkeypatch.setattr(http_client, "REQUEST_TIMEOUT_SECONDS", 0.05)
    store_server.may_respond.clear()

    response = await post_receipt(client, account, store.set_purchase(), store=store.name)

    assert get_error(response) == (503, "provider_unavailable")


async def test_hanging_store_blocks_no_other_request(client, account, store, store_server):
    receipt = store.set_purchase()
    store_server.may_respond.clear()
    receipt_requests = asyncio.gather(
        *(post_receipt(client, account, receipt, store=store.name) for _ in range(POOL_SIZE + 1))
    )
    await asyncio.to_thread(store_server.request_received.wait, 10)

    response = await client.patch("/me", json={"textSize": 20}, headers=account.headers)

    store_server.may_respond.set()
    assert response.status_code == 200
    assert all(response.is_success for response in await receipt_requests)


def test_only_stores_with_settings_get_a_verifier(settings, google_play_settings, clock):
    settings.google_play = google_play_settings

    assert list(create_receipt_verifiers(settings, clock)) == ["google_play"]
