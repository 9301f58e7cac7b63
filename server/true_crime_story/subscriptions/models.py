from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionPlan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


class Subscription(Base):
    """One store purchase, with the status that the store last reported."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction id, or Google's purchase token.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    product_id: Mapped[str]
    plan: Mapped[SubscriptionPlan]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    will_renew: Mapped[bool]
    is_in_grace_period: Mapped[bool] = mapped_column(default=False)
    # The purchase that this one replaced, when a plan was changed on Google Play.
    replaced_purchase_id: Mapped[str | None] = mapped_column(index=True)
    # When the request for this status started. The result of an earlier request is discarded.
    fetched_at: Mapped[datetime]
    # True if the account had used its one trial before this purchase: `trialing` opens nothing.
    is_repeat_trial: Mapped[bool] = mapped_column(default=False)
