"""Audio URLs carry their own authorization, because native players send no session token."""

import hmac
from datetime import datetime, timedelta
from urllib.parse import urlencode

from pydantic import SecretStr

from true_crime_story.accounts.hashing import compute_keyed_hash
from true_crime_story.errors import ApiError, ErrorCode

AUDIO_URL_PREFIX = "/media/audio"
# Longer than a chapter at the slowest speed, so that one that has started can finish.
URL_LIFETIME = timedelta(hours=6)


def sign_audio_url(file_name: str, *, expires_at: datetime, secret: SecretStr) -> str:
    expires = int(expires_at.timestamp())
    query = {"expires": expires, "signature": _compute_signature(file_name, expires, secret)}
    return f"{AUDIO_URL_PREFIX}/{file_name}?{urlencode(query)}"


def verify_audio_url(
    file_name: str, *, expires: int, signature: str, secret: SecretStr, now: datetime
) -> None:
    """`expires` is in seconds since the Unix epoch."""
    expected_signature = _compute_signature(file_name, expires, secret)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ApiError(ErrorCode.INVALID_AUDIO_URL, "signature does not match the URL.")
    if now.timestamp() >= expires:
        raise ApiError(ErrorCode.INVALID_AUDIO_URL, "The URL has expired.")


def _compute_signature(file_name: str, expires: int, secret: SecretStr) -> str:
    # The prefix distinguishes the message from anything else that SESSION_SECRET signs.
    return compute_keyed_hash(f"{AUDIO_URL_PREFIX}/{file_name}?expires={expires}", secret=secret)
