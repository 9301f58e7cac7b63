"""The signing keys that an identity provider publishes, kept current through key rotation."""

import asyncio
import logging
import re
from datetime import UTC, datetime, timedelta

from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from true_crime_story.clock import Clock
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.http_client import create_unexpected_response_error, request_provider

logger = logging.getLogger(__name__)

DEFAULT_MAX_AGE = timedelta(hours=1)
# Tokens with invented key ids must not turn into as many requests to the provider.
MIN_FETCH_INTERVAL = timedelta(seconds=10)


class KeyCache:
    def __init__(self, url: str, clock: Clock) -> None:
        self._url = url
        self._clock = clock
        self._lock = asyncio.Lock()
        self._key_set: KeySet | None = None
        self._expires_at = self._next_fetch_at = datetime.min.replace(tzinfo=UTC)

    async def get_key_set(self, key_id: str | None) -> KeySet:
        """Return the keys, fetched again if they have expired or lack `key_id`.

        During an outage of the provider, the last fetched keys stay in use.
        """
        if not self._has_fresh_key(key_id):
            async with self._lock:
                if self._clock.get_current_time() >= self._next_fetch_at:
                    await self._refresh_keys()
        if self._key_set is None:
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, f"No keys from {self._url}.")
        return self._key_set

    def _has_fresh_key(self, key_id: str | None) -> bool:
        return (
            self._key_set is not None
            and self._clock.get_current_time() < self._expires_at
            and any(key.kid == key_id for key in self._key_set)
        )

    async def _refresh_keys(self) -> None:
        try:
            self._key_set, max_age = await self._fetch_keys()
            self._expires_at = self._clock.get_current_time() + max_age
        except ApiError as error:
            logger.warning("Fetching signing keys failed: %s", error.detail)
        self._next_fetch_at = self._clock.get_current_time() + MIN_FETCH_INTERVAL

    async def _fetch_keys(self) -> tuple[KeySet, timedelta]:
        response = await request_provider("GET", self._url)
        try:
            key_set = KeySet.import_key_set(response.json())
        except (JoseError, KeyError, TypeError, ValueError) as error:
            raise create_unexpected_response_error(response) from error
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        return key_set, timedelta(seconds=int(max_age[1])) if max_age else DEFAULT_MAX_AGE
