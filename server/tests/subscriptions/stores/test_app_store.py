import jwt
import pytest

from tests.support.certificates import CertificateChain
from tests.support.errors import get_error
from tests.support.receipts import (
    get_premium_until,
    get_subscription_state,
    has_premium,
    post_receipt,
)
from tests.support.stores import APPLE_CHAIN, PERIOD_END, create_apple_transaction, get_milliseconds
from true_crime_story.clock import WEEK

OTHER_CHAIN = CertificateChain()
GRACE_PERIOD = {"gracePeriodExpiresDate": get_milliseconds(PERIOD_END + WEEK)}
RENEWED_END = get_milliseconds(PERIOD_END + WEEK)


def sign_transaction(**fields):
    return APPLE_CHAIN.sign_payload(create_apple_transaction(**fields))


def replace_payload(receipt, **fields):
    header, _, signature = receipt.split(".")
    return f"{header}.{sign_transaction(**fields).split('.')[1]}.{signature}"


@pytest.fixture
async def subscriber(client, account, app_store):
    await post_receipt(client, account, app_store.set_purchase())
    return account


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_signed_transaction_gives_premium(client, account, app_store, environment):
    await post_receipt(client, account, app_store.set_purchase(environment=environment))

    assert await get_premium_until(client, account) == PERIOD_END


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param("not a transaction", id="malformed"),
        pytest.param(OTHER_CHAIN.sign_payload(create_apple_transaction()), id="other root"),
        pytest.param(replace_payload(sign_transaction(), expiresDate=RENEWED_END), id="altered"),
        pytest.param(jwt.encode(create_apple_transaction(), None, "none"), id="unsigned"),
        pytest.param(
            jwt.encode(create_apple_transaction(environment="Xcode"), None, "none"), id="Xcode"
        ),
        pytest.param(sign_transaction(bundleId="com.example.other"), id="other app"),
        pytest.param(sign_transaction(productId="coins"), id="other product"),
        pytest.param(sign_transaction(originalTransactionId="2000"), id="unknown to the store"),
    ],
)
async def test_invalid_receipt_opens_nothing(client, account, app_store, receipt):
    app_store.set_purchase()

    response = await post_receipt(client, account, receipt)

    assert get_error(response) == (400, "invalid_receipt")
    assert not await has_premium(client, account)


async def test_receipt_from_before_a_refund_opens_nothing(client, account, app_store):
    receipt = app_store.set_purchase()
    app_store.set_purchase(status=5)

    await post_receipt(client, account, receipt)

    assert not await has_premium(client, account)


async def test_receipt_bought_by_another_account_is_refused(client, account, sign_in, app_store):
    buyer = await sign_in()
    receipt = app_store.set_purchase(appAccountToken=str(buyer.user_id))

    response = await post_receipt(client, account, receipt)

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_resubscription_moves_the_purchase_to_its_buyer(
    client, subscriber, sign_in, app_store
):
    buyer = await sign_in()

    await post_receipt(client, buyer, app_store.set_purchase(appAccountToken=str(buyer.user_id)))

    assert await has_premium(client, buyer)
    assert not await has_premium(client, subscriber)


@pytest.mark.parametrize(
    ("purchase", "expected"),
    [
        ({"offerDiscountType": "FREE_TRIAL"}, ("trialing", True, False, True)),
        ({"renewal": {"autoRenewStatus": 0}}, ("active", False, False, True)),
        ({"status": 4, "renewal": GRACE_PERIOD}, ("active", True, True, True)),
        ({"status": 3}, ("past_due", True, True, False)),
        ({"status": 2, "renewal": {"autoRenewStatus": 0}}, ("expired", False, False, False)),
        ({"status": 5, "renewal": {"autoRenewStatus": 0}}, ("canceled", False, False, False)),
    ],
)
async def test_notification_updates_the_status(client, subscriber, app_store, purchase, expected):
    app_store.set_purchase(**purchase)

    await app_store.send_notification()

    assert await get_subscription_state(client, subscriber) == expected


@pytest.mark.parametrize(
    "purchase", [{"expiresDate": RENEWED_END}, {"status": 4, "renewal": GRACE_PERIOD}]
)
async def test_renewal_or_grace_period_extends_premium(client, subscriber, app_store, purchase):
    app_store.set_purchase(**purchase)

    await app_store.send_notification()

    assert await get_premium_until(client, subscriber) == PERIOD_END + WEEK


async def test_late_and_duplicated_renewals_do_not_undo_a_refund(client, subscriber, app_store):
    app_store.set_purchase(status=5)

    for notification_type in ("REFUND", "DID_RENEW", "DID_RENEW"):
        await app_store.send_notification(notification_type)

    assert not await has_premium(client, subscriber)


async def test_notification_gives_premium_without_a_receipt(client, account, app_store):
    app_store.set_purchase(appAccountToken=str(account.user_id))

    await app_store.send_notification("SUBSCRIBED")

    assert await has_premium(client, account)


@pytest.mark.parametrize("data", [{}, {"signedTransactionInfo": None}])
async def test_notification_that_concerns_no_account_is_accepted(app_store, data):
    app_store.set_purchase()

    response = await app_store.send_notification(**data)

    assert response.status_code == 204


@pytest.mark.parametrize("options", [{"chain": OTHER_CHAIN}, {"bundleId": "com.example.other"}])
async def test_forged_or_other_apps_notification_is_refused(app_store, options):
    app_store.set_purchase()

    response = await app_store.send_notification(**options)

    assert get_error(response) == (400, "invalid_receipt")


async def test_notification_without_a_payload_is_refused(client):
    response = await client.post("/subscriptions/notifications/app_store", json={})

    assert get_error(response) == (422, "invalid_request")
