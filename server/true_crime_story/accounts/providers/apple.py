from datetime import timedelta

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from true_crime_story.accounts.identity import AppleGrant, VerifiedIdentity
from true_crime_story.accounts.models import IdentityProvider
from true_crime_story.accounts.providers.id_tokens import (
    Claims,
    IdTokenValidator,
    get_verified_email,
)
from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.http_client import create_unexpected_response_error, request_provider
from true_crime_story.settings import AppleSignInSettings

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class TokenResponse(BaseModel):
    refresh_token: str
    id_token: str


class AppleClient:
    """Sign in with Apple: natively as the bundle ID, or in the web flow as the Services ID."""

    def __init__(
        self,
        settings: AppleSignInSettings,
        *,
        redirect_uri: str,
        clock: Clock,
        base_url: str = ISSUER,
    ) -> None:
        self._settings = settings
        self._redirect_uri = redirect_uri
        self._clock = clock
        self._base_url = base_url
        self._validator = IdTokenValidator(
            keys_url=f"{base_url}/auth/keys",
            issuers=[ISSUER],
            client_ids=[settings.bundle_id, settings.services_id],
            clock=clock,
        )

    async def verify_identity(
        self, *, identity_token: str, nonce_hash: str, authorization_code: str | None
    ) -> VerifiedIdentity:
        claims = await self._validator.validate_token(identity_token, nonce=nonce_hash)
        grant = (
            await self._exchange_code(authorization_code, claims) if authorization_code else None
        )
        return VerifiedIdentity(
            provider=IdentityProvider.APPLE,
            subject=claims["sub"],
            email=get_verified_email(claims),
            apple_grant=grant,
        )

    async def revoke_grant(self, grant: AppleGrant) -> None:
        form = {"token": grant.refresh_token, "token_type_hint": "refresh_token"}
        response = await self._post_form("/auth/revoke", form, client_id=grant.client_id)
        if not response.is_success:
            raise create_unexpected_response_error(response)

    async def _exchange_code(self, authorization_code: str, claims: Claims) -> AppleGrant:
        client_id = claims["aud"]
        form = {"grant_type": "authorization_code", "code": authorization_code}
        if client_id == self._settings.services_id:
            form["redirect_uri"] = self._redirect_uri
        response = await self._post_form("/auth/token", form, client_id=client_id)
        # Any other refusal, such as `invalid_client`, is a fault of our settings.
        if response.is_client_error and "invalid_grant" in response.text:
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "Apple refused authorizationCode.")
        try:
            tokens = TokenResponse.model_validate_json(response.content)
        except ValidationError:
            # Not chained: the validation error quotes the response, which can hold tokens.
            raise create_unexpected_response_error(response) from None

        code_claims = await self._validator.validate_token(tokens.id_token, nonce=None)
        if code_claims["sub"] != claims["sub"]:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN,
                "authorizationCode and identityToken belong to different Apple accounts.",
            )
        return AppleGrant(client_id=client_id, refresh_token=tokens.refresh_token)

    async def _post_form(
        self, path: str, form: dict[str, str], *, client_id: str
    ) -> httpx2.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        return await request_provider("POST", f"{self._base_url}{path}", form=form | credentials)

    def _sign_client_secret(self, client_id: str) -> str:
        now = self._clock.get_current_time()
        claims = {
            "iss": self._settings.team_id,
            "sub": client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        private_key = jwt.Key.load(self._settings.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, private_key, "ES256", headers={"kid": self._settings.key_id})
