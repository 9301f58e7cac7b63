import json
import threading
from dataclasses import replace
from urllib.parse import urlsplit

import pytest
from requests.adapters import HTTPAdapter

from tests.support import stores
from tests.support.identity_provider import SECOND_KEY
from tests.support.platform_sign_in import APPLE_SETTINGS
from tests.support.store_server import APP_IDENTIFIER, MockStoreServer
from true_crime_story.settings import AppStoreSettings, GooglePlaySettings
from true_crime_story.subscriptions.models import SubscriptionPlan
from true_crime_story.subscriptions.stores.app_store import AppStoreVerifier
from true_crime_story.subscriptions.stores.google_play import GooglePlayVerifier

PLANS_BY_PRODUCT_ID = {f"premium_{plan}": plan for plan in SubscriptionPlan}


@pytest.fixture(scope="session", autouse=True)
def loopback_only():
    """Lasts for the session, because a thread that timed out can outlive its test."""
    send_request = HTTPAdapter.send

    def send_to_loopback(adapter, request, *, timeout, **_options):
        assert urlsplit(request.url).hostname == "127.0.0.1"
        return send_request(adapter, request, timeout=timeout, proxies={})

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(HTTPAdapter, "send", send_to_loopback)
        yield


@pytest.fixture
def store_server(monkeypatch):
    """Apple's library has fixed hosts, so `https://host/path` goes to the mock's `/host/path`."""
    send_request = HTTPAdapter.send

    def send_to_mock(adapter, request, **options):
        request.url = request.url.replace("https:/", server.url, 1)
        return send_request(adapter, request, **options)

    with MockStoreServer() as server:
        monkeypatch.setattr(HTTPAdapter, "send", send_to_mock)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.may_respond.set()
        server.shutdown()


@pytest.fixture
def app_store_settings(tmp_path):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(stores.APPLE_CHAIN.root_certificate)
    return AppStoreSettings(
        bundle_id=APP_IDENTIFIER,
        app_id=stores.APPLE_APP_ID,
        issuer_id="issuer",
        key_id=APPLE_SETTINGS.key_id,
        private_key=APPLE_SETTINGS.private_key,
        root_certificate_file=certificate_file,
    )


@pytest.fixture
def google_play_settings(tmp_path, store_server):
    service_account = {
        "client_email": "api@stories.example.com",
        "private_key": SECOND_KEY.as_pem(private=True).decode(),
        "token_uri": f"{store_server.url}/token",
    }
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    return GooglePlaySettings(
        package_name=APP_IDENTIFIER,
        service_account_file=service_account_file,
        notification_sender_email=stores.GOOGLE_PUSH_SENDER,
    )


@pytest.fixture
def services(services, store_server, app_store_settings, google_play_settings, clock):
    """The release verifiers, pointed at the mock. The generated chain has no OCSP responder."""
    verifiers = {
        "app_store": AppStoreVerifier(
            app_store_settings, plans_by_product_id=PLANS_BY_PRODUCT_ID, checks_revocation=False
        ),
        "google_play": GooglePlayVerifier(
            google_play_settings,
            plans_by_product_id=PLANS_BY_PRODUCT_ID,
            notification_url=stores.GOOGLE_NOTIFICATION_URL,
            clock=clock,
            api_url=store_server.url,
            keys_url=f"{store_server.url}/certs",
        ),
    }
    return replace(services, receipt_verifiers=verifiers)


@pytest.fixture
def app_store(store_server, client):
    return stores.MockAppStore(store_server, client)


@pytest.fixture
def google_play(store_server, client, clock):
    return stores.MockGooglePlay(store_server, client, clock)


@pytest.fixture(params=["app_store", "google_play"])
def store(request, app_store, google_play):
    return {"app_store": app_store, "google_play": google_play}[request.param]
