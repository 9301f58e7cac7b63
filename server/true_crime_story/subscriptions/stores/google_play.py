"""Google Play purchases, verified through the Play Developer API."""

import re
from collections.abc import Mapping
from dataclasses import replace

import httpx2
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from true_crime_story.accounts.providers.google import ISSUERS, KEYS_URL
from true_crime_story.accounts.providers.id_tokens import IdTokenValidator, get_verified_email
from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.http_client import (
    BlockingCallRunner,
    create_unexpected_response_error,
    request_provider,
)
from true_crime_story.settings import GooglePlaySettings
from true_crime_story.subscriptions.models import Store, SubscriptionPlan, SubscriptionStatus
from true_crime_story.subscriptions.purchases import Purchase, parse_buyer_id
from true_crime_story.subscriptions.stores.google_play_schemas import (
    DeveloperNotification,
    PubSubPush,
    SubscriptionPurchase,
)

API_URL = "https://androidpublisher.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes one segment of a URL path, and part of a primary key.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2047}", re.ASCII)
# A malformed token, another app's or an unknown one, and one that expired long ago.
INVALID_TOKEN_STATUS_CODES = (400, 404, 410)

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
GRACE_PERIOD_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, and the period runs to its end.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    GRACE_PERIOD_STATE: SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
}


class GooglePlayVerifier:
    def __init__(
        self,
        settings: GooglePlaySettings,
        *,
        plans_by_product_id: Mapping[str, SubscriptionPlan],
        notification_url: str,
        clock: Clock,
        api_url: str = API_URL,
        keys_url: str = KEYS_URL,
    ) -> None:
        self._settings = settings
        self._plans_by_product_id = plans_by_product_id
        self._purchases_url = (
            f"{api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )
        self._credentials = Credentials.from_service_account_file(
            str(settings.service_account_file), scopes=[SCOPE]
        )
        self._runner = BlockingCallRunner("Google's token endpoint")
        self._push_token_validator = IdTokenValidator(
            keys_url=keys_url, issuers=ISSUERS, client_ids=[notification_url], clock=clock
        )

    async def verify_receipt(self, receipt: str) -> Purchase:
        subscription = await self._fetch_subscription(receipt)
        if subscription and subscription.subscription_state == PENDING_STATE:
            raise ApiError(ErrorCode.PURCHASE_PENDING, "The purchase is not paid yet.")
        purchase = self._create_purchase(receipt, subscription) if subscription else None
        if purchase is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The token names no purchase of Premium.")
        return purchase

    async def verify_notification(self, body: bytes, *, bearer_token: str) -> Purchase | None:
        await self._authenticate_push(bearer_token)
        try:
            data = PubSubPush.model_validate_json(body).message.data
            notification = DeveloperNotification.model_validate_json(data)
        except ValidationError as error:
            detail = "message.data must hold a developer notification."
            raise ApiError(ErrorCode.INVALID_REQUEST, detail) from error

        token = notification.get_subscription_token()
        if token is None or notification.package_name != self._settings.package_name:
            return None
        purchase = await self.fetch_purchase(token)
        if (
            purchase
            and purchase.status is SubscriptionStatus.EXPIRED
            and notification.reports_refund()
        ):
            return replace(purchase, status=SubscriptionStatus.CANCELED)
        return purchase

    async def fetch_purchase(self, purchase_id: str) -> Purchase | None:
        subscription = await self._fetch_subscription(purchase_id)
        return self._create_purchase(purchase_id, subscription) if subscription else None

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"/subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
        response = await self._request_api("POST", path, json={})
        if not response.is_success:
            raise create_unexpected_response_error(response)

    async def _authenticate_push(self, bearer_token: str) -> None:
        claims = await self._push_token_validator.validate_token(bearer_token, nonce=None)
        # Google signs a token with our audience for any service account that asks.
        if get_verified_email(claims) != self._settings.notification_sender_email.lower():
            detail = "The push token belongs to another service account."
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, detail)

    async def _fetch_subscription(self, token: str) -> SubscriptionPurchase | None:
        """Return None if Google Play knows no such purchase of our app."""
        if not PURCHASE_TOKEN_PATTERN.fullmatch(token):
            return None
        response = await self._request_api("GET", f"/subscriptionsv2/tokens/{token}")
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            return None
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            # Not chained: the validation error quotes the response, which can hold tokens.
            raise create_unexpected_response_error(response) from None

    def _create_purchase(self, token: str, subscription: SubscriptionPurchase) -> Purchase | None:
        """Return None for a purchase that was never paid, or that is for another product."""
        status = STATUSES.get(subscription.subscription_state)
        items_by_expiry_time = {
            item.expiry_time: item
            for item in subscription.line_items
            if item.expiry_time and item.product_id in self._plans_by_product_id
        }
        if status is None or not items_by_expiry_time:
            return None

        expiry_time = max(items_by_expiry_time)
        item = items_by_expiry_time[expiry_time]
        is_running = status is SubscriptionStatus.ACTIVE
        if is_running and item.offer_phase.free_trial is not None:
            status = SubscriptionStatus.TRIALING
        return Purchase(
            store=Store.GOOGLE_PLAY,
            purchase_id=token,
            product_id=item.product_id,
            plan=self._plans_by_product_id[item.product_id],
            status=status,
            current_period_end=expiry_time,
            will_renew=any(
                line_item.auto_renewing_plan.auto_renew_enabled
                for line_item in subscription.line_items
            ),
            is_in_grace_period=subscription.subscription_state == GRACE_PERIOD_STATE,
            buyer_id=parse_buyer_id(subscription.get_account_id()),
            replaced_purchase_id=subscription.linked_purchase_token,
            needs_acknowledgement=(
                is_running and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
            ),
        )

    async def _request_api(self, method: str, path: str, *, json: object = None) -> httpx2.Response:
        if self._credentials.token_state is not TokenState.FRESH:
            try:
                await self._runner.run_call(lambda: self._credentials.refresh(Request()))
            except GoogleAuthError as error:
                detail = f"Fetching an access token failed with {type(error).__name__}."
                raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
        headers = {"Authorization": f"Bearer {self._credentials.token}"}
        return await request_provider(
            method, f"{self._purchases_url}{path}", json=json, headers=headers
        )
