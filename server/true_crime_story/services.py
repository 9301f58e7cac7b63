from dataclasses import dataclass

from true_crime_story.accounts.identity import IdentityVerifier
from true_crime_story.clock import Clock
from true_crime_story.mail import Mailer


@dataclass(frozen=True, kw_only=True)
class Services:
    """The outside world, which each entry point hands to `create_app`."""

    clock: Clock
    mailer: Mailer
    identity_verifier: IdentityVerifier
