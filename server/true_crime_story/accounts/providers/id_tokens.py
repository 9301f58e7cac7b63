"""Validates OpenID Connect ID tokens."""

from collections.abc import Sequence
from typing import Any

from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from jwt import InvalidTokenError, get_unverified_header

from true_crime_story.accounts.providers.key_cache import KeyCache
from true_crime_story.accounts.schemas import normalize_email
from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode

LEEWAY_SECONDS = 60

Claims = dict[str, Any]


class IdTokenValidator:
    def __init__(
        self, *, keys_url: str, issuers: Sequence[str], client_ids: Sequence[str], clock: Clock
    ) -> None:
        self._keys = KeyCache(keys_url, clock)
        self._issuers = list(issuers)
        self._client_ids = list(client_ids)
        self._clock = clock

    async def validate_token(self, id_token: str, *, nonce: str | None) -> Claims:
        """Check the signature, issuer, audience, expiry and, unless it is None, `nonce`."""
        try:
            key_id = get_unverified_header(id_token).get("kid")
            token = jwt.decode(id_token, await self._keys.get_key_set(key_id), ["RS256"])
            claims = CodeIDToken(
                token.claims,
                token.header,
                # Audiences go here: a `client_id` parameter would refuse our other clients.
                options={
                    "iss": {"essential": True, "values": self._issuers},
                    "aud": {"essential": True, "values": self._client_ids},
                },
                params={"nonce": nonce},
            )
            claims.validate(int(self._clock.get_current_time().timestamp()), LEEWAY_SECONDS)
        except (InvalidTokenError, JoseError, ValueError) as error:
            detail = f"The identity token was refused with {type(error).__name__}."
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, detail) from error
        return claims


def get_verified_email(claims: Claims) -> str | None:
    """Return the normalized `email` claim if the provider marks it as verified."""
    # Apple sends a boolean or a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(claims.get("email", ""))
    except ValueError:
        return None
