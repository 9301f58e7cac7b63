"""App Store purchases, verified with Apple's server library."""

import ssl
from collections.abc import Callable, Mapping
from datetime import UTC, datetime
from typing import NamedTuple, TypeVar

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import ValidationError

from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.http_client import BlockingCallRunner
from true_crime_story.schemas import Schema
from true_crime_story.settings import AppStoreSettings
from true_crime_story.subscriptions.models import Store, SubscriptionPlan, SubscriptionStatus
from true_crime_story.subscriptions.purchases import Purchase, parse_buyer_id

# App Review buys in the sandbox against the production server. The library's two other
# environments skip the signature check, so they must never be listed here.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)

STATUSES = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.ACTIVE,
    Status.BILLING_RETRY: SubscriptionStatus.PAST_DUE,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
    Status.REVOKED: SubscriptionStatus.CANCELED,
}
UNKNOWN_TRANSACTION_ERRORS = (
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
)

Payload = TypeVar("Payload")


class EnvironmentClients(NamedTuple):
    verifier: SignedDataVerifier
    api: AppStoreServerAPIClient


class NotificationBody(Schema):
    signed_payload: str


class AppStoreVerifier:
    def __init__(
        self,
        settings: AppStoreSettings,
        *,
        plans_by_product_id: Mapping[str, SubscriptionPlan],
        checks_revocation: bool = True,
    ) -> None:
        root_certificate = settings.root_certificate_file.read_bytes()
        # Raises unless the file is a DER certificate, so that a wrong file stops the start.
        ssl.create_default_context(cadata=root_certificate)
        private_key = settings.private_key.get_secret_value().encode()
        self._environments = [
            EnvironmentClients(
                SignedDataVerifier(
                    [root_certificate],
                    checks_revocation,
                    environment,
                    settings.bundle_id,
                    settings.app_id,
                ),
                AppStoreServerAPIClient(
                    private_key,
                    settings.key_id,
                    settings.issuer_id,
                    settings.bundle_id,
                    environment,
                ),
            )
            for environment in ENVIRONMENTS
        ]
        self._plans_by_product_id = plans_by_product_id
        self._runner = BlockingCallRunner("the App Store")

    async def verify_receipt(self, receipt: str) -> Purchase:
        purchase = await self._runner.run_call(lambda: self._resolve_transaction(receipt))
        if purchase is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The transaction is not for Premium.")
        return purchase

    async def verify_notification(self, body: bytes, *, bearer_token: str) -> Purchase | None:
        """Apple signs the body and sends no `bearer_token`."""
        try:
            signed_payload = NotificationBody.model_validate_json(body).signed_payload
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_REQUEST, "signedPayload is missing.") from error
        return await self._runner.run_call(lambda: self._resolve_notification(signed_payload))

    async def fetch_purchase(self, purchase_id: str) -> Purchase | None:
        return await self._runner.run_call(lambda: self._resolve_purchase_id(purchase_id))

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Never called: the app finishes an App Store transaction on the device."""

    def _resolve_notification(self, signed_payload: str) -> Purchase | None:
        _, notification = self._decode_in_any_environment(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        )
        if notification.data is None or notification.data.signedTransactionInfo is None:
            return None
        return self._resolve_transaction(notification.data.signedTransactionInfo)

    def _resolve_transaction(self, signed_transaction: str) -> Purchase | None:
        """Return the current state of the transaction's subscription; None for another product."""
        clients, transaction = self._decode_in_any_environment(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )
        purchase_id = transaction.originalTransactionId
        if purchase_id is None or transaction.productId not in self._plans_by_product_id:
            return None
        item = _fetch_last_transaction(clients.api, purchase_id)
        if item is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The transaction is unknown.")
        return self._decode_purchase(clients.verifier, purchase_id, item)

    def _resolve_purchase_id(self, purchase_id: str) -> Purchase | None:
        """An id does not name its environment, so each is asked in turn."""
        for clients in self._environments:
            if item := _fetch_last_transaction(clients.api, purchase_id):
                return self._decode_purchase(clients.verifier, purchase_id, item)
        return None

    def _decode_in_any_environment(
        self, decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> tuple[EnvironmentClients, Payload]:
        refusals = []
        for clients in self._environments:
            try:
                return clients, decode(clients.verifier, signed_data)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    detail = "Apple's certificate status server is unavailable."
                    raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
                refusals.append(error.status.name)
        detail = f"The signed data was refused with {' and '.join(refusals)}."
        raise ApiError(ErrorCode.INVALID_RECEIPT, detail)

    def _decode_purchase(
        self, verifier: SignedDataVerifier, purchase_id: str, item: LastTransactionsItem
    ) -> Purchase | None:
        try:
            transaction = verifier.verify_and_decode_signed_transaction(
                item.signedTransactionInfo or ""
            )
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        except VerificationException as error:
            detail = f"The App Store's status was refused with {error.status.name}."
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
        if transaction.productId is None or transaction.productId not in self._plans_by_product_id:
            return None

        is_in_grace_period = item.status is Status.BILLING_GRACE_PERIOD
        end_milliseconds = (
            renewal.gracePeriodExpiresDate
            if is_in_grace_period
            else transaction.revocationDate or transaction.expiresDate
        )
        if item.status is None or end_milliseconds is None:
            detail = f"The App Store sent status {item.rawStatus} with end {end_milliseconds}."
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail)

        status = STATUSES[item.status]
        is_free_trial = transaction.offerDiscountType is OfferDiscountType.FREE_TRIAL
        if status is SubscriptionStatus.ACTIVE and is_free_trial:
            status = SubscriptionStatus.TRIALING
        return Purchase(
            store=Store.APP_STORE,
            purchase_id=purchase_id,
            product_id=transaction.productId,
            plan=self._plans_by_product_id[transaction.productId],
            status=status,
            current_period_end=datetime.fromtimestamp(end_milliseconds / 1000, UTC),
            will_renew=renewal.autoRenewStatus is AutoRenewStatus.ON,
            is_in_grace_period=is_in_grace_period,
            buyer_id=parse_buyer_id(transaction.appAccountToken),
        )


def _fetch_last_transaction(
    api: AppStoreServerAPIClient, purchase_id: str
) -> LastTransactionsItem | None:
    """Return None if the environment of `api` does not know `purchase_id`."""
    try:
        response = api.get_all_subscription_statuses(purchase_id)
    except APIException as error:
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            return None
        detail = f"The App Store answered {error.http_status_code}, code {error.raw_api_error}."
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
    for group in response.data or []:
        for item in group.lastTransactions or []:
            if item.originalTransactionId == purchase_id:
                return item
    return None
