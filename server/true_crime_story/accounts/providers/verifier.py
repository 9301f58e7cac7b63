"""The release implementation of `IdentityVerifier`."""

from dataclasses import dataclass
from typing import TypeVar

from true_crime_story.accounts.identity import AppleGrant, VerifiedIdentity
from true_crime_story.accounts.models import IdentityProvider
from true_crime_story.accounts.providers.apple import AppleClient
from true_crime_story.accounts.providers.google import GoogleClient
from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.settings import Settings

Client = TypeVar("Client")


@dataclass(frozen=True, kw_only=True)
class PlatformIdentityVerifier:
    """A provider whose settings are absent is None."""

    apple: AppleClient | None
    google: GoogleClient | None

    async def verify_identity(
        self,
        *,
        provider: IdentityProvider,
        identity_token: str,
        nonce_hash: str,
        authorization_code: str | None,
    ) -> VerifiedIdentity:
        if provider is IdentityProvider.GOOGLE:
            return await _require_client(self.google, provider).verify_identity(
                identity_token=identity_token, nonce_hash=nonce_hash
            )
        return await _require_client(self.apple, provider).verify_identity(
            identity_token=identity_token,
            nonce_hash=nonce_hash,
            authorization_code=authorization_code,
        )

    async def revoke_apple_grant(self, grant: AppleGrant) -> None:
        await _require_client(self.apple, IdentityProvider.APPLE).revoke_grant(grant)


def _require_client(client: Client | None, provider: IdentityProvider) -> Client:
    if client is None:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED, f"Provider {provider} has no settings.")
    return client


def create_identity_verifier(settings: Settings, clock: Clock) -> PlatformIdentityVerifier:
    apple = google = None
    if settings.apple_sign_in:
        redirect_uri = settings.build_public_url("/auth/apple/callback")
        apple = AppleClient(settings.apple_sign_in, redirect_uri=redirect_uri, clock=clock)
    if settings.google_client_ids:
        google = GoogleClient(client_ids=settings.google_client_ids, clock=clock)
    return PlatformIdentityVerifier(apple=apple, google=google)
