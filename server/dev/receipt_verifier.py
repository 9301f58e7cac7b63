"""Stands in for both stores, and accepts the receipts of the app's fake `Billing`.

A receipt is `dev:<state>:<plan>:<purchase id>`, such as `dev:trial:yearly:4f1c`. The plan is
`monthly` or `yearly`. The purchase id is any text of letters, digits and hyphens; sending it again
with another state changes that purchase. Periods count from the time of the request.

| State      | Result                                                 | Premium           |
| ---------- | ------------------------------------------------------ | ----------------- |
| `trial`    | `trialing`                                             | 7 days, only once |
| `paid`     | `active`                                               | 30 or 365 days    |
| `ending`   | `active`, with renewal turned off                      | 30 or 365 days    |
| `grace`    | `active`, with a payment problem                       | 3 days            |
| `past_due` | `past_due`, with a payment problem                     | no                |
| `expired`  | `expired`                                              | no                |
| `refunded` | `canceled`                                             | no                |
| `pending`  | 409 `purchase_pending`                                 | no                |

Anything else gets 400 `invalid_receipt`. The product ids are `premium_monthly` and
`premium_yearly`.
"""

import re
from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple

from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.subscriptions.models import Store, SubscriptionPlan, SubscriptionStatus
from true_crime_story.subscriptions.purchases import Purchase, ReceiptVerifier


class PurchaseState(NamedTuple):
    status: SubscriptionStatus
    will_renew: bool
    # None stands for the length of the plan.
    remaining_days: int | None


STATES = {
    "trial": PurchaseState(SubscriptionStatus.TRIALING, will_renew=True, remaining_days=7),
    "paid": PurchaseState(SubscriptionStatus.ACTIVE, will_renew=True, remaining_days=None),
    "ending": PurchaseState(SubscriptionStatus.ACTIVE, will_renew=False, remaining_days=None),
    "grace": PurchaseState(SubscriptionStatus.ACTIVE, will_renew=True, remaining_days=3),
    "past_due": PurchaseState(SubscriptionStatus.PAST_DUE, will_renew=True, remaining_days=-1),
    "expired": PurchaseState(SubscriptionStatus.EXPIRED, will_renew=False, remaining_days=-1),
    "refunded": PurchaseState(SubscriptionStatus.CANCELED, will_renew=False, remaining_days=-1),
}
PLAN_DAYS = {SubscriptionPlan.MONTHLY: 30, SubscriptionPlan.YEARLY: 365}
RECEIPT_PATTERN = re.compile(rf"dev:({'|'.join(STATES)}|pending):(monthly|yearly):([\w-]{{1,64}})")


@dataclass(frozen=True)
class DevReceiptVerifier:
    store: Store
    clock: Clock

    async def verify_receipt(self, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            detail = "receipt must have the form dev:<state>:<plan>:<purchase id>."
            raise ApiError(ErrorCode.INVALID_RECEIPT, detail)
        state_name, plan_name, purchase_id = match.groups()
        if state_name == "pending":
            raise ApiError(ErrorCode.PURCHASE_PENDING, "The purchase is not paid yet.")

        state, plan = STATES[state_name], SubscriptionPlan(plan_name)
        remaining_time = timedelta(days=state.remaining_days or PLAN_DAYS[plan])
        return Purchase(
            store=self.store,
            purchase_id=purchase_id,
            product_id=f"premium_{plan}",
            plan=plan,
            status=state.status,
            current_period_end=self.clock.get_current_time() + remaining_time,
            will_renew=state.will_renew,
            is_in_grace_period=state_name == "grace",
        )

    async def verify_notification(self, body: bytes, *, bearer_token: str) -> Purchase | None:
        """The body is a receipt, so `curl` can change a purchase as a store would."""
        return await self.verify_receipt(body.decode(errors="replace"))

    async def fetch_purchase(self, purchase_id: str) -> Purchase | None:
        """A purchase's state is only in its receipt, so nothing renews by itself."""
        return None

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Never called, because no purchase of this verifier needs acknowledgement."""


def create_dev_receipt_verifiers(clock: Clock) -> dict[Store, ReceiptVerifier]:
    return {store: DevReceiptVerifier(store, clock) for store in Store}
