"""Requests to outside services."""

import ssl
from collections.abc import Mapping
from functools import cache

import anyio
import httpx2

from true_crime_story.errors import ApiError, ErrorCode

REQUEST_TIMEOUT_SECONDS = 10.0


@cache
def get_tls_context() -> ssl.SSLContext:
    """Loading the root certificates blocks the event loop, so it is done once."""
    return ssl.create_default_context()


async def request_provider(
    method: str, url: str, *, form: Mapping[str, str] | None = None
) -> httpx2.Response:
    """Return any response below status 500. An outage raises `provider_unavailable`."""
    try:
        with anyio.fail_after(REQUEST_TIMEOUT_SECONDS):
            async with httpx2.AsyncClient(verify=get_tls_context(), timeout=None) as client:
                response = await client.request(method, url, data=form)
    except (httpx2.HTTPError, TimeoutError) as error:
        detail = f"{method} {url} failed with {type(error).__name__}."
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail) from error
    if response.is_server_error:
        raise create_unexpected_response_error(response)
    return response


def create_unexpected_response_error(response: httpx2.Response) -> ApiError:
    detail = f"Unexpected response from {response.url}, with status {response.status_code}."
    return ApiError(ErrorCode.PROVIDER_UNAVAILABLE, detail)
