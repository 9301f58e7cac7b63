"""Drives `MockStoreServer`: sets the state of a purchase, and sends the store's notifications."""

import json
from base64 import b64encode
from datetime import timedelta

from joserfc import jwt

from tests.support.certificates import CertificateChain
from tests.support.clock import WEEK_START
from tests.support.identity_provider import FIRST_KEY
from tests.support.store_server import APP_IDENTIFIER, GOOGLE_PURCHASES_PATH

PERIOD_END = WEEK_START + timedelta(days=30)
RENEWED_PERIOD_END = PERIOD_END + timedelta(days=30)

APPLE_CHAIN = CertificateChain()
APPLE_APP_ID = 1234
APPLE_PURCHASE_ID = "1000"
APPLE_HOSTS = {"Production": "api.storekit.apple.com", "Sandbox": "api.storekit-sandbox.apple.com"}

GOOGLE_PURCHASE_TOKEN = "abc.AO-J1_token"
GOOGLE_PUSH_SENDER = "push@stories.example.com"
GOOGLE_NOTIFICATION_URL = "https://stories.example.com/subscriptions/notifications/google_play"


def get_milliseconds(moment):
    return int(moment.timestamp() * 1000)


def create_apple_transaction(**fields):
    return {
        "originalTransactionId": APPLE_PURCHASE_ID,
        "bundleId": APP_IDENTIFIER,
        "productId": "premium_monthly",
        "environment": "Production",
        "expiresDate": get_milliseconds(PERIOD_END),
    } | fields


class MockAppStore:
    name = "app_store"

    def __init__(self, server, client):
        self._server = server
        self._client = client

    def set_purchase(self, *, status=1, renewal=None, **transaction_fields):
        """Set what the API reports, and return the receipt."""
        transaction = create_apple_transaction(**transaction_fields)
        environment = transaction["environment"]
        renewal_info = {"environment": environment, "autoRenewStatus": 1} | (renewal or {})
        item = {
            "status": status,
            "originalTransactionId": APPLE_PURCHASE_ID,
            "signedTransactionInfo": APPLE_CHAIN.sign_payload(transaction),
            "signedRenewalInfo": APPLE_CHAIN.sign_payload(renewal_info),
        }
        path = f"/{APPLE_HOSTS[environment]}/inApps/v1/subscriptions/{APPLE_PURCHASE_ID}"
        self._server.responses_by_path[path] = (200, {"data": [{"lastTransactions": [item]}]})
        return item["signedTransactionInfo"]

    def renew_purchase(self, **transaction_fields):
        self.set_purchase(expiresDate=get_milliseconds(RENEWED_PERIOD_END), **transaction_fields)

    def refund_purchase(self):
        self.set_purchase(status=5)

    async def send_notification(self, notification_type="DID_RENEW", *, chain=APPLE_CHAIN, **data):
        defaults = {
            "bundleId": APP_IDENTIFIER,
            "appAppleId": APPLE_APP_ID,
            "environment": "Production",
            "signedTransactionInfo": chain.sign_payload(create_apple_transaction()),
        }
        payload = {"notificationType": notification_type, "data": defaults | data}
        return await self._client.post(
            "/subscriptions/notifications/app_store",
            json={"signedPayload": chain.sign_payload(payload)},
        )


class MockGooglePlay:
    name = "google_play"

    def __init__(self, server, client, clock):
        self._server = server
        self._client = client
        self._clock = clock

    def set_purchase(self, *, state="ACTIVE", token=GOOGLE_PURCHASE_TOKEN, item=None, **fields):
        """Set what the API reports, and return the receipt."""
        line_item = {
            "productId": "premium_monthly",
            "expiryTime": PERIOD_END.isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        } | (item or {})
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [line_item],
        } | fields
        path = f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
        self._server.responses_by_path[path] = (200, purchase)
        return token

    def renew_purchase(self):
        self.set_purchase(item={"expiryTime": RENEWED_PERIOD_END.isoformat()})

    def refund_purchase(self):
        self.set_purchase(state="EXPIRED", item={"autoRenewingPlan": {}})

    async def send_notification(self, content=None, *, key=FIRST_KEY, **claims):
        """Push `content`, a renewal by default, with a token whose `claims` are overridden."""
        renewal = {"notificationType": 2, "purchaseToken": GOOGLE_PURCHASE_TOKEN}
        notification = {"packageName": APP_IDENTIFIER} | (
            content or {"subscriptionNotification": renewal}
        )
        valid_claims = {
            "iss": "https://accounts.google.com",
            "aud": GOOGLE_NOTIFICATION_URL,
            "sub": "1137",
            "azp": "1137",
            "email": GOOGLE_PUSH_SENDER,
            "email_verified": True,
            "iat": self._clock.now,
            "exp": self._clock.now + timedelta(hours=1),
        }
        push_token = jwt.encode({"alg": "RS256", "kid": key.kid}, valid_claims | claims, key)
        return await self._client.post(
            "/subscriptions/notifications/google_play",
            json={"message": {"data": b64encode(json.dumps(notification).encode()).decode()}},
            headers={"Authorization": f"Bearer {push_token}"},
        )
