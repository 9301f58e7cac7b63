"""The interface to Apple and Google."""

from dataclasses import dataclass, field
from typing import Protocol

from true_crime_story.accounts.models import IdentityProvider


@dataclass(frozen=True, kw_only=True)
class AppleGrant:
    client_id: str
    refresh_token: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    # None unless the provider proves that the subject owns the address.
    email: str | None
    apple_grant: AppleGrant | None = None


class IdentityVerifier(Protocol):
    """Both methods raise ApiError on a refusal or an outage."""

    async def verify_identity(
        self,
        *,
        provider: IdentityProvider,
        identity_token: str,
        nonce_hash: str,
        authorization_code: str | None,
    ) -> VerifiedIdentity: ...

    async def revoke_apple_grant(self, grant: AppleGrant) -> None: ...
