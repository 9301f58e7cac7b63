"""Drives Apple and Google sign-in as the app does, against `MockIdentityProvider`."""

from joserfc.jwk import ECKey

from tests.support.identity_provider import FIRST_KEY
from true_crime_story.settings import AppleSignInSettings

APPLE_CLIENT_KEY = ECKey.generate_key("P-256")
APPLE_SETTINGS = AppleSignInSettings(
    bundle_id="com.example.stories",
    services_id="com.example.stories.web",
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=APPLE_CLIENT_KEY.as_pem(private=True).decode(),
)
APPLE_REDIRECT_URI = "https://stories.example.com/auth/apple/callback"
GOOGLE_CLIENT_IDS = ["ios-client", "android-client"]
VALID_CLAIMS = {
    "apple": {"iss": "https://appleid.apple.com", "aud": "com.example.stories", "sub": "apple-1"},
    "google": {"iss": "https://accounts.google.com", "aud": "ios-client", "sub": "google-1"},
}


class PlatformSignIn:
    def __init__(self, client, provider_server):
        self._client = client
        self._provider_server = provider_server

    async def create_body(self, provider, /, *, key=FIRST_KEY, **claims):
        """Return a valid request body, whose identity token has `claims` overridden."""
        nonce = (await self._client.post("/auth/nonce")).json()
        claims = VALID_CLAIMS[provider] | {"nonce": nonce["nonceHash"]} | claims
        identity_token = self._provider_server.sign_id_token(claims, key=key)
        return {"provider": provider, "identityToken": identity_token, "nonce": nonce["nonce"]}

    async def post_body(self, body):
        return await self._client.post("/auth/platform", json=body)

    async def sign_in(self, provider, /, **options):
        return await self.post_body(await self.create_body(provider, **options))
