import asyncio
import itertools
import secrets

import pytest
from fastapi import WebSocket
from websockets.exceptions import ConnectionClosed

from tests.support.case_files import build_case_files, replace_text
from tests.support.clock import WEEK_START
from tests.support.votes import list_counts, send_vote
from true_crime_story.clock import WEEK
from true_crime_story.polling import POLL_INTERVAL_SECONDS

CORRECTED_FILES = replace_text(build_case_files(), "en/case.yaml", "Dark", "Dim")


@pytest.fixture
def list_pending_types(publish_case, run_poll):
    """List the types of the events that precede a marker event, to show that none was sent."""

    async def list_pending_types(events):
        await run_poll()
        await publish_case("marker", release_at=WEEK_START - 9 * WEEK)
        await run_poll()
        types = []
        while (event := await events.receive_event())["type"] != "case_released":
            types.append(event["type"])
        return types

    return list_pending_types


@pytest.fixture
async def voter_events(client, account, case, open_events, run_poll):
    """The connection of a reader who voted for option 0 and has received the first results."""
    await send_vote(client, account, case, 0)
    events = await open_events(token=account.token, caseId=case.id)
    await run_poll()
    await events.receive_event()
    return events


@pytest.mark.parametrize("poll_interval_seconds", [POLL_INTERVAL_SECONDS])
async def test_guest_receives_the_release_event_when_the_clock_reaches_it(
    publish_case, open_events, run_poll, clock
):
    next_case = await publish_case("next", release_at=WEEK_START + WEEK)
    await run_poll()
    events = await open_events()

    clock.now = next_case.release_at

    assert await events.receive_event() == {"type": "case_released", "caseId": str(next_case.id)}


async def test_correction_announces_the_new_revision(case, publish_case, open_events, run_poll):
    events = await open_events()

    await publish_case(files=CORRECTED_FILES)
    await run_poll()

    expected_event = {"type": "case_revised", "caseId": str(case.id), "revision": 2}
    assert await events.receive_event() == expected_event


async def test_scheduled_case_is_announced_without_its_id(publish_case, open_events, run_poll):
    events = await open_events()

    await publish_case("next", release_at=WEEK_START + WEEK)
    await run_poll()

    assert await events.receive_event() == {"type": "schedule_changed"}


async def test_voter_receives_the_results_after_another_vote(
    client, sign_in, case, voter_events, run_poll
):
    await send_vote(client, await sign_in(), case, 1)
    await run_poll()

    assert list_counts((await voter_events.receive_event())["results"]) == [1, 1, 0]


async def test_unchanged_results_are_not_sent_again(voter_events, list_pending_types):
    assert await list_pending_types(voter_events) == []


async def test_results_begin_when_a_watching_reader_votes(
    client, account, case, open_events, run_poll
):
    events = await open_events(token=account.token, caseId=case.id)

    await send_vote(client, account, case, 2)
    await run_poll()

    assert list_counts((await events.receive_event())["results"]) == [0, 0, 1]


async def test_reader_who_voted_only_on_another_case_gets_no_results(
    client, account, sign_in, case, publish_case, open_events, run_poll, list_pending_types
):
    other_case = await publish_case("other", release_at=WEEK_START - WEEK)
    await send_vote(client, account, other_case, 0)
    await send_vote(client, await sign_in(), case, 0)
    await run_poll()

    events = await open_events(token=account.token, caseId=case.id)

    assert await list_pending_types(events) == []


async def test_guest_gets_no_results(client, account, case, open_events, list_pending_types):
    await send_vote(client, account, case, 0)

    events = await open_events(caseId=case.id)

    assert await list_pending_types(events) == []


async def test_results_stop_at_sign_out(
    client, account, sign_in, case, voter_events, list_pending_types
):
    await client.post("/auth/sign-out", headers=account.headers)

    await send_vote(client, await sign_in(), case, 1)

    assert await list_pending_types(voter_events) == []


async def test_results_stop_when_the_case_is_no_longer_watched(
    client, sign_in, case, voter_events, list_pending_types
):
    await voter_events.send_subscription(caseId=None)

    await send_vote(client, await sign_in(), case, 1)

    assert await list_pending_types(voter_events) == []


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ('{"type": "subscribe", "token": "invalid"}', "session_expired"),
        ("not JSON", "invalid_request"),
        (b"\xff", "invalid_request"),
    ],
)
async def test_invalid_message_closes_the_connection_with_its_code(
    open_events, frame, expected_code
):
    events = await open_events()

    await events.connection.send(frame)

    assert (await events.receive_event())["code"] == expected_code
    with pytest.raises(ConnectionClosed, match="1008"):
        await events.receive_event()


async def test_client_whose_send_stalls_is_dropped(
    socket_app, open_events, publish_case, run_poll, monkeypatch
):
    events = await open_events()
    monkeypatch.setattr("true_crime_story.events.router.SEND_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(WebSocket, "send_text", lambda *_: asyncio.Event().wait())

    await publish_case(files=CORRECTED_FILES)
    await run_poll()

    with pytest.raises(ConnectionClosed):
        await events.receive_event()
    assert socket_app.state.event_hub.subscribers == set()


async def test_client_that_stops_reading_delays_no_other(
    socket_app, open_events, publish_case, run_poll
):
    stalled_events = await open_events()
    [stalled_subscriber] = socket_app.state.event_hub.subscribers
    events = await open_events()
    stalled_events.connection.transport.pause_reading()
    # 64 MB that compression cannot shrink to fit the socket buffers.
    for message in itertools.repeat(secrets.token_hex(250_000), 128):
        stalled_subscriber.messages.put_nowait(message)

    await publish_case(files=CORRECTED_FILES)
    await run_poll()

    assert (await events.receive_event())["type"] == "case_revised"
    assert not stalled_subscriber.messages.empty()
    stalled_events.connection.transport.abort()


async def test_openapi_document_describes_the_messages(app):
    schemas = app.openapi()["components"]["schemas"]

    assert {"SubscribeMessage", "ServerEvent", "ResultsEvent"} <= schemas.keys()
