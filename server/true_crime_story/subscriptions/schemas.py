from datetime import datetime

from pydantic import Field

from true_crime_story.schemas import SafeText, Schema
from true_crime_story.subscriptions.models import Store, SubscriptionPlan, SubscriptionStatus


class SubscriptionDetails(Schema):
    """The purchase that gives the reader Premium, or else the one that ends last."""

    store: Store
    product_id: str
    plan: SubscriptionPlan
    status: SubscriptionStatus = Field(
        description="`canceled` means refunded or revoked. Turning renewal off keeps the status."
    )
    current_period_end: datetime = Field(description="In a grace period, the end of that period.")
    will_renew: bool
    has_payment_problem: bool = Field(description="True if `past_due` or in a grace period.")


class ReceiptRequest(Schema):
    store: Store
    receipt: SafeText = Field(
        min_length=1,
        max_length=16384,
        description="StoreKit's signed transaction (JWS), or Google Play's purchase token.",
    )


class ReceiptResult(Schema):
    premium_until: datetime | None = Field(description="Null unless the reader has Premium now.")
    subscription: SubscriptionDetails | None
