"""The release implementations of `ReceiptVerifier`."""

from true_crime_story.clock import Clock
from true_crime_story.settings import Settings
from true_crime_story.subscriptions.models import Store, SubscriptionPlan
from true_crime_story.subscriptions.purchases import ReceiptVerifier
from true_crime_story.subscriptions.stores.app_store import AppStoreVerifier
from true_crime_story.subscriptions.stores.google_play import GooglePlayVerifier


def create_receipt_verifiers(settings: Settings, clock: Clock) -> dict[Store, ReceiptVerifier]:
    plans_by_product_id = {
        settings.monthly_product_id: SubscriptionPlan.MONTHLY,
        settings.yearly_product_id: SubscriptionPlan.YEARLY,
    }
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            settings.app_store, plans_by_product_id=plans_by_product_id
        )
    if settings.google_play:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            settings.google_play,
            plans_by_product_id=plans_by_product_id,
            notification_url=settings.build_public_url(
                f"/subscriptions/notifications/{Store.GOOGLE_PLAY}"
            ),
            clock=clock,
        )
    return verifiers
