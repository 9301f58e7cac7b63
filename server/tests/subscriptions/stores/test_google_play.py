from functools import partial

import pytest

from tests.support.errors import get_error
from tests.support.identity_provider import SECOND_KEY
from tests.support.receipts import get_profile, get_subscription_state, has_premium, post_receipt
from tests.support.store_server import GOOGLE_PURCHASES_PATH
from tests.support.stores import GOOGLE_PURCHASE_TOKEN

ACKNOWLEDGEMENT_PATH = (
    f"{GOOGLE_PURCHASES_PATH}/subscriptions/premium_monthly"
    f"/tokens/{GOOGLE_PURCHASE_TOKEN}:acknowledge"
)
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}
TRIAL = {"offerPhase": {"freeTrial": {}}}
RENEWAL_OFF = {"autoRenewingPlan": {}}
REFUND = {"voidedPurchaseNotification": {"productType": 1, "purchaseToken": GOOGLE_PURCHASE_TOKEN}}

post_token = partial(post_receipt, store="google_play")


@pytest.fixture
async def subscriber(client, account, google_play):
    await post_token(client, account, google_play.set_purchase())
    return account


async def test_purchase_token_gives_premium(client, account, google_play):
    response = await post_token(client, account, google_play.set_purchase())

    assert response.json()["premiumUntil"] == "2030-03-31T00:00:00Z"


async def test_new_purchase_is_acknowledged(client, account, google_play, store_server):
    store_server.responses_by_path[ACKNOWLEDGEMENT_PATH] = (200, {})

    response = await post_token(client, account, google_play.set_purchase(**UNACKNOWLEDGED))

    assert response.status_code == 200
    assert store_server.requested_paths.count(ACKNOWLEDGEMENT_PATH) == 1


@pytest.mark.usefixtures("subscriber")
async def test_acknowledged_purchase_is_not_acknowledged_again(store_server):
    assert ACKNOWLEDGEMENT_PATH not in store_server.requested_paths


async def test_failed_acknowledgement_asks_for_a_retry(client, account, google_play, store_server):
    store_server.responses_by_path[ACKNOWLEDGEMENT_PATH] = (503, {})

    response = await post_token(client, account, google_play.set_purchase(**UNACKNOWLEDGED))

    assert get_error(response) == (503, "provider_unavailable")


async def test_purchase_without_an_owner_is_not_acknowledged(google_play, store_server):
    google_play.set_purchase(**UNACKNOWLEDGED)

    response = await google_play.send_notification()

    assert response.status_code == 204
    assert ACKNOWLEDGEMENT_PATH not in store_server.requested_paths


@pytest.mark.parametrize("token", ["unknown", "..", f"{GOOGLE_PURCHASE_TOKEN}#fragment"])
async def test_unknown_or_malformed_token_is_refused(client, account, google_play, token):
    google_play.set_purchase()

    response = await post_token(client, account, token)

    assert get_error(response) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    ("purchase", "expected"),
    [
        ({"state": "PENDING"}, (409, "purchase_pending")),
        ({"state": "PENDING_PURCHASE_CANCELED"}, (400, "invalid_receipt")),
        ({"item": {"productId": "coins"}}, (400, "invalid_receipt")),
    ],
)
async def test_unpaid_or_other_product_is_refused(client, account, google_play, purchase, expected):
    response = await post_token(client, account, google_play.set_purchase(**purchase))

    assert get_error(response) == expected


async def test_refused_service_account_is_an_outage(client, account, google_play, store_server):
    store_server.responses_by_path["/token"] = (400, {"error": "invalid_grant"})

    response = await post_token(client, account, google_play.set_purchase())

    assert get_error(response) == (503, "provider_unavailable")


@pytest.mark.parametrize(
    ("purchase", "expected"),
    [
        ({"item": TRIAL}, ("trialing", True, False, True)),
        ({"state": "CANCELED", "item": RENEWAL_OFF}, ("active", False, False, True)),
        ({"state": "IN_GRACE_PERIOD"}, ("active", True, True, True)),
        ({"state": "ON_HOLD"}, ("past_due", True, True, False)),
        ({"state": "PAUSED"}, ("expired", True, False, False)),
        ({"state": "EXPIRED", "item": RENEWAL_OFF}, ("expired", False, False, False)),
    ],
)
async def test_notification_updates_the_status(client, subscriber, google_play, purchase, expected):
    google_play.set_purchase(**purchase)

    await google_play.send_notification()

    assert await get_subscription_state(client, subscriber) == expected


@pytest.mark.parametrize("contents", [[REFUND, None], [None, REFUND], [REFUND, REFUND]])
async def test_refund_is_canceled_in_any_order(client, subscriber, google_play, contents):
    google_play.set_purchase(state="EXPIRED", item=RENEWAL_OFF)

    for content in contents:
        await google_play.send_notification(content)

    assert await get_subscription_state(client, subscriber) == ("canceled", False, False, False)


async def test_notification_gives_premium_without_a_receipt(client, account, google_play):
    identifiers = {"obfuscatedExternalAccountId": str(account.user_id)}
    google_play.set_purchase(externalAccountIdentifiers=identifiers)

    await google_play.send_notification()

    assert await has_premium(client, account)


async def test_plan_change_continues_the_trial(client, account, google_play):
    first_token = google_play.set_purchase(token="first", item=TRIAL)
    await post_token(client, account, first_token)
    yearly_trial = TRIAL | {"productId": "premium_yearly"}
    google_play.set_purchase(item=yearly_trial, linkedPurchaseToken=first_token)

    await google_play.send_notification()

    assert (await get_profile(client, account))["subscription"]["plan"] == "yearly"
    assert await has_premium(client, account)


async def test_replaced_token_opens_no_second_account(client, account, sign_in, google_play):
    first_token = google_play.set_purchase(token="first")
    second_token = google_play.set_purchase(linkedPurchaseToken=first_token)
    await post_token(client, await sign_in(), second_token)

    await post_token(client, account, first_token)

    assert not await has_premium(client, account)


async def test_test_notification_is_accepted(google_play):
    response = await google_play.send_notification({"testNotification": {"version": "1.0"}})

    assert response.status_code == 204


@pytest.mark.parametrize(
    "options",
    [
        {"key": SECOND_KEY},
        {"aud": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
    ],
)
async def test_notification_from_another_sender_is_refused(google_play, options):
    response = await google_play.send_notification(**options)

    assert get_error(response) == (400, "invalid_identity_token")


async def test_notification_without_a_token_is_refused(client):
    response = await client.post("/subscriptions/notifications/google_play", json={})

    assert get_error(response) == (400, "invalid_identity_token")
