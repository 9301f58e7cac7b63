"""Fixtures for every test: the application on a throwaway database built by the migrations."""

import gc
import os
from functools import partial, partialmethod

import psycopg
import pytest
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import make_url

from dev.databases import DEFAULT_DATABASE_URL, create_temporary_database
from dev.identity_verifier import DevIdentityVerifier
from dev.mailer import ConsoleMailer
from dev.receipt_verifier import create_dev_receipt_verifiers
from dev.server_process import run_server_process
from tests.support.accounts import create_account
from tests.support.cases import import_test_case
from tests.support.clock import WEEK_START, FakeClock
from true_crime_story.app import create_app
from true_crime_story.clock import WEEK
from true_crime_story.database import open_database
from true_crime_story.migrations.metadata import load_metadata
from true_crime_story.migrations.runner import upgrade_database
from true_crime_story.services import Services
from true_crime_story.settings import Settings

EXTENDED_TIMEOUT_SECONDS = 60
SERVER_APPLICATION_NAME = "test_server_process"


def pytest_collection_finish():
    # Otherwise each full collection scans every imported module again.
    gc.freeze()


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """The release's timeouts can pass on a loaded machine. A test of one sets its own value."""
    for name in (
        "database.CONNECT_TIMEOUT_SECONDS",
        "database.POOL_TIMEOUT_SECONDS",
        "http_client.REQUEST_TIMEOUT_SECONDS",
        "mail.SMTP_TIMEOUT_SECONDS",
    ):
        monkeypatch.setattr(f"true_crime_story.{name}", EXTENDED_TIMEOUT_SECONDS)


@pytest.fixture(autouse=True)
def pause_scheduler(monkeypatch):
    """APScheduler follows the system clock, so a job could otherwise start during any test."""
    start_paused = partialmethod(AsyncIOScheduler.start, paused=True)
    monkeypatch.setattr(AsyncIOScheduler, "start", start_paused)


@pytest.fixture(scope="session")
def database_url():
    """A new database on the server that DATABASE_URL names. The named one is not touched."""
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    with create_temporary_database(server_url, purpose="test") as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def database(database_url):
    """The test database with every table empty. Tests really commit."""
    async with open_database(database_url) as database:
        async with database.begin_transaction() as session:
            for table in reversed(load_metadata().sorted_tables):
                await session.execute(table.delete())
        yield database


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        media_directory=tmp_path / "media",
        session_secret="test-session-secret-0123456789abcdef",
        public_url="https://stories.example.com",
        smtp_host="127.0.0.1",
        smtp_security="none",
        mail_sender="True Crime Story <sign-in@example.com>",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def services(clock, mailer):
    return Services(
        clock=clock,
        mailer=mailer,
        identity_verifier=DevIdentityVerifier(),
        receipt_verifiers=create_dev_receipt_verifiers(clock),
    )


@pytest.fixture
async def app(settings, services, database):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def second_app(settings, services, database):
    """Shares only the database and the media directory with `app`, as another process does."""
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def sign_in(database, settings, clock):
    """`await sign_in()` returns a new account, with its `user_id` and request `headers`."""
    return partial(create_account, database, settings, clock)


@pytest.fixture
async def account(sign_in):
    return await sign_in()


@pytest.fixture
def publish_case(app, tmp_path):
    """`await publish_case()` imports this week's case, and returns its `Case` row."""
    return partial(import_test_case, app, tmp_path)


@pytest.fixture
async def case(publish_case):
    return await publish_case()


@pytest.fixture
async def older_case(publish_case):
    """Last week's case, which needs Premium or an unlock."""
    return await publish_case("older", release_at=WEEK_START - WEEK)


@pytest.fixture
def server_process(settings, services, case):
    """The application in another process, whose clock stays at the test's start time."""
    url = make_url(settings.database_url).update_query_dict(
        {"application_name": SERVER_APPLICATION_NAME}
    )
    server_settings = settings.model_copy(
        update={"database_url": url.render_as_string(hide_password=False)}
    )
    with run_server_process(partial(create_app, server_settings, services)) as server:
        yield server
    # PostgreSQL finishes a killed client's statements, which could commit during the next test.
    with psycopg.connect(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            [SERVER_APPLICATION_NAME],
        )
