import secrets
from dataclasses import dataclass
from uuid import UUID

from tests.support.clock import WEEK_START
from true_crime_story.accounts.service import get_or_create_account, start_session
from true_crime_story.subscriptions.models import Subscription


@dataclass(frozen=True)
class SignedInAccount:
    user_id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return create_bearer_headers(self.token)


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_account(database, settings, clock, *, email=None):
    """Start a session. Repeating an `email` signs the same account in on another device."""
    email = email or f"{secrets.token_hex(6)}@example.com"
    async with database.begin_transaction() as session:
        account = await get_or_create_account(session, email=email, now=clock.now)
        result = await start_session(
            session, account=account, secret=settings.session_secret, now=clock.now
        )
    return SignedInAccount(result.user_id, email, result.token)


async def add_subscription(database, account, *, until, status="active", is_repeat_trial=False):
    async with database.begin_transaction() as session:
        session.add(
            Subscription(
                store="app_store",
                purchase_id=secrets.token_hex(6),
                user_id=account.user_id,
                product_id="premium_monthly",
                plan="monthly",
                status=status,
                current_period_end=until,
                will_renew=True,
                fetched_at=WEEK_START,
                is_repeat_trial=is_repeat_trial,
            )
        )
