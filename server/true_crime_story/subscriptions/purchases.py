"""The interface to the App Store and Google Play."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from true_crime_story.subscriptions.models import Store, SubscriptionPlan, SubscriptionStatus


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """The current state of a subscription, as its store reports it."""

    store: Store
    purchase_id: str
    product_id: str
    plan: SubscriptionPlan
    status: SubscriptionStatus
    current_period_end: datetime
    will_renew: bool
    is_in_grace_period: bool = False
    # The user id that the app passed to the store with the purchase.
    buyer_id: UUID | None = None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


def parse_buyer_id(account_token: str | None) -> UUID | None:
    """Return the user id in a store's account field, which can hold any text."""
    try:
        return UUID(account_token or "")
    except ValueError:
        return None


class ReceiptVerifier(Protocol):
    """One store. Every method raises ApiError on a refusal or an outage.

    A receipt or notification only identifies a purchase. Its state is fetched from the store, so
    duplicates and their order do not matter.
    """

    async def verify_receipt(self, receipt: str) -> Purchase: ...

    async def verify_notification(self, body: bytes, *, bearer_token: str) -> Purchase | None:
        """Return None for an authentic notification that concerns no paid subscription."""

    async def fetch_purchase(self, purchase_id: str) -> Purchase | None:
        """Return None if the store knows no paid subscription with `purchase_id`."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None: ...
