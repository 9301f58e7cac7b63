import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


class EventClient:
    def __init__(self, connection):
        self.connection = connection

    async def receive_event(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            return json.loads(await self.connection.recv())

    async def send_subscription(self, **fields):
        await self.connection.send(json.dumps({"type": "subscribe", **fields}, default=str))
        return await self.receive_event()


@pytest.fixture
def poll_interval_seconds():
    """Keeps the poll loop idle: a poll that overlaps `run_poll` would send results twice."""
    return 3600


@pytest.fixture(autouse=True)
def set_poll_interval(monkeypatch, poll_interval_seconds):
    monkeypatch.setattr("true_crime_story.polling.POLL_INTERVAL_SECONDS", poll_interval_seconds)


@pytest.fixture
def socket_app(case, second_app):
    """Starts after `case` is published, and takes none of the test's writes."""
    return second_app


@pytest.fixture
def run_poll(socket_app):
    async def run_poll():
        await socket_app.state.catalog.refresh_cases()
        await socket_app.state.event_hub.publish_catalog_changes()
        await socket_app.state.event_hub.publish_results()

    return run_poll


@pytest.fixture
async def events_url(socket_app):
    server = uvicorn.Server(uvicorn.Config(socket_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
        server.should_exit = True
        await task


@pytest.fixture
async def open_events(events_url):
    """`await open_events(token=..., caseId=...)` returns a client whose subscription is active."""
    async with AsyncExitStack() as stack:

        async def open_events(**fields):
            events = EventClient(await stack.enter_async_context(connect(events_url, proxy=None)))
            assert await events.send_subscription(**fields) == {"type": "subscribed"}
            return events

        yield open_events
