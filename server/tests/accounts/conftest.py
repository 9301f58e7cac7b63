import threading
from dataclasses import replace

import pytest

from tests.support.identity_provider import MockIdentityProvider
from tests.support.platform_sign_in import (
    APPLE_REDIRECT_URI,
    APPLE_SETTINGS,
    GOOGLE_CLIENT_IDS,
    PlatformSignIn,
)
from true_crime_story.accounts.providers.apple import AppleClient
from true_crime_story.accounts.providers.google import GoogleClient
from true_crime_story.accounts.providers.verifier import PlatformIdentityVerifier


@pytest.fixture
def provider_server(clock):
    with MockIdentityProvider(clock) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.may_respond.set()
        server.shutdown()


@pytest.fixture
def services(services, provider_server, clock):
    """The release verifier, pointed at the local provider."""
    url = provider_server.url
    verifier = PlatformIdentityVerifier(
        apple=AppleClient(
            APPLE_SETTINGS, redirect_uri=APPLE_REDIRECT_URI, clock=clock, base_url=url
        ),
        google=GoogleClient(client_ids=GOOGLE_CLIENT_IDS, clock=clock, keys_url=f"{url}/certs"),
    )
    return replace(services, identity_verifier=verifier)


@pytest.fixture
def platform(client, provider_server):
    return PlatformSignIn(client, provider_server)
