"""Stands in for Apple and Google: a test login's address is its identity token."""

from enum import StrEnum

from true_crime_story.accounts.identity import AppleGrant, VerifiedIdentity
from true_crime_story.accounts.models import IdentityProvider
from true_crime_story.errors import ApiError, ErrorCode


class DevLogin(StrEnum):
    NEW_READER = "new@example.com"
    READER_WITH_HISTORY = "reader@example.com"
    SUBSCRIBER = "subscriber@example.com"


class DevIdentityVerifier:
    async def verify_identity(
        self,
        *,
        provider: IdentityProvider,
        identity_token: str,
        nonce_hash: str,
        authorization_code: str | None,
    ) -> VerifiedIdentity:
        if identity_token not in list(DevLogin):
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN,
                f"identityToken must be one of {', '.join(DevLogin)}.",
            )
        return VerifiedIdentity(provider=provider, subject=identity_token, email=identity_token)

    async def revoke_apple_grant(self, grant: AppleGrant) -> None:
        """Never called, because `verify_identity` returns no grant."""
