"""The fields that we read from the Play Developer API and its real-time notifications."""

from pydantic import AwareDatetime, Base64Bytes

from true_crime_story.schemas import Schema

SUBSCRIPTION_REVOKED_NOTIFICATION_TYPE = 12
SUBSCRIPTION_PRODUCT_TYPE = 1


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class OfferPhase(Schema):
    # An empty object during a trial.
    free_trial: dict[str, object] | None = None


class LineItem(Schema):
    product_id: str
    # Absent until the item is paid, as for the new plan of a deferred change.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: OfferPhase = OfferPhase()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(Schema):
    """Describes the expired subscription that the reader renewed in the Play Store."""

    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    def get_account_id(self) -> str | None:
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )


class PubSubMessage(Schema):
    data: Base64Bytes


class PubSubPush(Schema):
    message: PubSubMessage


class SubscriptionNotification(Schema):
    notification_type: int
    purchase_token: str


class VoidedPurchaseNotification(Schema):
    product_type: int
    purchase_token: str


class DeveloperNotification(Schema):
    package_name: str
    subscription_notification: SubscriptionNotification | None = None
    voided_purchase_notification: VoidedPurchaseNotification | None = None

    def get_subscription_token(self) -> str | None:
        if self.subscription_notification:
            return self.subscription_notification.purchase_token
        voided = self.voided_purchase_notification
        if voided and voided.product_type == SUBSCRIPTION_PRODUCT_TYPE:
            return voided.purchase_token
        return None

    def reports_refund(self) -> bool:
        change = self.subscription_notification
        if change:
            return change.notification_type == SUBSCRIPTION_REVOKED_NOTIFICATION_TYPE
        return self.voided_purchase_notification is not None
