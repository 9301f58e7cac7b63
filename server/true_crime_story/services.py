from collections.abc import Mapping
from dataclasses import dataclass

from true_crime_story.accounts.identity import IdentityVerifier
from true_crime_story.clock import Clock
from true_crime_story.mail import Mailer
from true_crime_story.subscriptions.models import Store
from true_crime_story.subscriptions.purchases import ReceiptVerifier


@dataclass(frozen=True, kw_only=True)
class Services:
    """The clock and the external services, which each entry point hands to `create_app`."""

    clock: Clock
    mailer: Mailer
    identity_verifier: IdentityVerifier
    # A store without settings has no entry.
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
