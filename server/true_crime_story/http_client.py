"""Requests to external services."""

import ssl
from collections.abc import Callable, Mapping
from functools import cache
from typing import TypeVar

import anyio
import httpx2

from true_crime_story.errors import ApiError, ErrorCode

REQUEST_TIMEOUT_SECONDS = 10.0
MAX_THREADS_PER_PROVIDER = 20

Result = TypeVar("Result")


@cache
def get_tls_context() -> ssl.SSLContext:
    """Loading the root certificates blocks the event loop, so it is done once."""
    return ssl.create_default_context()


async def request_provider(
    method: str,
    url: str,
    *,
    form: Mapping[str, str] | None = None,
    json: object = None,
    headers: Mapping[str, str] | None = None,
) -> httpx2.Response:
    """Return any response below status 500. An outage raises `provider_unavailable`."""
    try:
        with anyio.fail_after(REQUEST_TIMEOUT_SECONDS):
            async with httpx2.AsyncClient(verify=get_tls_context(), timeout=None) as client:
                response = await client.request(method, url, data=form, json=json, headers=headers)
    except (httpx2.HTTPError, TimeoutError) as error:
        # Only the host: a path can hold a purchase token.
        detail = f"{method} to {httpx2.URL(url).host} failed with {type(error).__name__}."
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
    if response.is_server_error:
        raise create_unexpected_response_error(response)
    return response


def create_unexpected_response_error(response: httpx2.Response) -> ApiError:
    detail = f"Unexpected response from {response.url.host}, with status {response.status_code}."
    return ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail)


class BlockingCallRunner:
    """Runs a provider's blocking client library in threads that no other request needs."""

    def __init__(self, provider_name: str) -> None:
        self._provider_name = provider_name
        self._limiter = anyio.CapacityLimiter(MAX_THREADS_PER_PROVIDER)

    async def run_call(self, call: Callable[[], Result]) -> Result:
        """A timeout or a network error raises `provider_unavailable`."""
        try:
            with anyio.fail_after(REQUEST_TIMEOUT_SECONDS):
                return await anyio.to_thread.run_sync(
                    call, abandon_on_cancel=True, limiter=self._limiter
                )
        except OSError as error:
            detail = f"A request to {self._provider_name} failed with {type(error).__name__}."
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
