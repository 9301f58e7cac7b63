"""`restart_app` reaches PostgreSQL through a proxy. `app`, as another process, stays connected."""

import asyncio
import json

import pytest
from httpx2 import ASGITransport, AsyncClient

from tests.support.case_files import build_case_files, replace_text
from tests.support.clock import WEEK_START
from tests.support.database_proxy import DatabaseProxy
from tests.support.errors import get_error
from tests.support.votes import fetch_counts, send_vote
from true_crime_story.app import create_app
from true_crime_story.clock import WEEK

EVENT_TIMEOUT_SECONDS = 20
CORRECTED_FILES = replace_text(build_case_files(), "en/case.yaml", "Dark", "Dim")


@pytest.fixture
async def proxy(database_url):
    async with DatabaseProxy(database_url) as proxy:
        yield proxy


@pytest.fixture
async def restart_app(settings, services, proxy, case):
    app = create_app(settings.model_copy(update={"database_url": proxy.url}), services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def restart_client(restart_app):
    async with AsyncClient(transport=ASGITransport(restart_app), base_url="http://test") as client:
        yield client


@pytest.fixture
def receive_event(restart_app):
    """Wait for the next event that the running poll loop queues for a socket."""
    with restart_app.state.event_hub.add_subscriber() as subscriber:

        async def receive_event():
            async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
                return json.loads(await subscriber.messages.get())

        yield receive_event


async def test_write_answers_503_during_the_restart(restart_client, proxy, account, case):
    proxy.stop_forwarding()

    response = await send_vote(restart_client, account, case, 0)

    assert get_error(response) == (503, "database_unavailable")


async def test_back_office_answers_503_during_the_restart(restart_client, proxy):
    proxy.stop_forwarding()

    response = await restart_client.get("/editor/")

    assert response.status_code == 503


async def test_guest_reads_a_free_chapter_during_the_restart(restart_client, proxy, case):
    proxy.stop_forwarding()

    response = await restart_client.get(f"/chapters/{case.chapters[0].id}")

    assert response.status_code == 200


async def test_token_is_not_accepted_from_memory_during_the_restart(
    restart_client, proxy, account, case
):
    locked_path = f"/chapters/{case.chapters[2].id}"
    await restart_client.get(locked_path, headers=account.headers)
    proxy.stop_forwarding()

    response = await restart_client.get(locked_path, headers=account.headers)

    assert get_error(response) == (503, "database_unavailable")


async def test_retried_vote_counts_once_after_the_restart(restart_client, proxy, account, case):
    proxy.stop_forwarding()
    await send_vote(restart_client, account, case, 0)
    proxy.start_forwarding()

    await send_vote(restart_client, account, case, 0)

    assert await fetch_counts(restart_client, account, case) == [1, 0, 0]


async def test_correction_made_during_the_restart_is_announced_and_served(
    restart_client, proxy, publish_case, case, receive_event
):
    proxy.stop_forwarding()
    await publish_case(files=CORRECTED_FILES)

    proxy.start_forwarding()

    assert (await receive_event())["type"] == "case_revised"
    assert (await restart_client.get(f"/cases/{case.id}")).json()["title"] == "The Dim Light"


async def test_release_is_announced_during_the_restart(proxy, publish_case, clock, receive_event):
    next_case = await publish_case("next", release_at=WEEK_START + WEEK)
    assert (await receive_event())["type"] == "schedule_changed"
    proxy.stop_forwarding()

    clock.now = next_case.release_at

    assert await receive_event() == {"type": "case_released", "caseId": str(next_case.id)}
