from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.case_files import (
    build_case_files,
    build_translation_files,
    replace_text,
)
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.writes import build_highlight, fetch_items, send_highlight
from true_crime_story.clock import WEEK

LATER = WEEK_START + timedelta(milliseconds=1)


@pytest.fixture
def highlight(case):
    return build_highlight(case.chapters[0].id)


async def test_highlight_shows_on_another_device(client, account, highlight, sign_in):
    stored_record = (await send_highlight(client, account, highlight)).json()

    items = await fetch_items(client, await sign_in(email=account.email), "/highlights")

    assert items == [stored_record]
    assert stored_record.items() >= highlight.items()


async def test_record_names_the_case_index_and_language_of_its_chapter(
    client, account, publish_case
):
    case = await publish_case(files=build_case_files() | build_translation_files("de", "Licht"))
    [chapter] = [item for item in case.chapters if (item.language, item.index) == ("de", 2)]

    record = (await send_highlight(client, account, build_highlight(chapter.id))).json()

    assert (record["caseId"], record["chapterIndex"], record["language"]) == (str(case.id), 2, "de")


async def test_another_reader_does_not_see_the_highlight(client, account, highlight, sign_in):
    await send_highlight(client, account, highlight)

    assert await fetch_items(client, await sign_in(), "/highlights") == []


async def test_replayed_write_stores_one_highlight(client, account, highlight):
    await send_highlight(client, account, highlight)

    response = await send_highlight(client, account, highlight)

    assert await fetch_items(client, account, "/highlights") == [response.json()]


async def test_deleted_highlight_stays_deleted_when_an_older_write_arrives(
    client, account, highlight
):
    await send_highlight(client, account, highlight, updated_at=LATER, isDeleted=True)

    response = await send_highlight(client, account, highlight)

    assert response.json()["isDeleted"] is True
    assert await fetch_items(client, account, "/highlights") == []


async def test_restored_highlight_keeps_its_creation_time(client, account, highlight):
    tombstone = (await send_highlight(client, account, highlight, isDeleted=True)).json()

    record = (await send_highlight(client, account, highlight, updated_at=LATER)).json()

    assert (record["isDeleted"], record["createdAt"]) == (False, tombstone["createdAt"])


async def test_correction_leaves_the_record_unchanged(client, account, highlight, publish_case):
    stored_record = (await send_highlight(client, account, highlight)).json()
    files = replace_text(build_case_files(), "en/01-no-answer.md", "The lamp", "At dusk the lamp")

    await publish_case(files=files)

    assert await fetch_items(client, account, "/highlights") == [stored_record]


async def test_range_past_the_end_of_a_shortened_chapter_is_stored(client, account, highlight):
    response = await send_highlight(client, account, highlight, start=5000, end=5004)

    assert response.status_code == 200


async def test_another_reader_cannot_overwrite_the_highlight(client, account, highlight, sign_in):
    stored_record = (await send_highlight(client, account, highlight)).json()

    response = await send_highlight(
        client, await sign_in(), highlight, updated_at=LATER, isDeleted=True
    )

    assert get_error(response) == (422, "invalid_request")
    assert await fetch_items(client, account, "/highlights") == [stored_record]


async def test_id_of_another_reader_is_refused_like_an_id_of_another_chapter(
    client, account, case, highlight, sign_in
):
    await send_highlight(client, account, highlight)

    other_reader_response = await send_highlight(client, await sign_in(), highlight)
    other_chapter_response = await send_highlight(
        client, account, highlight, updated_at=LATER, chapterId=str(case.chapters[1].id)
    )

    assert get_error(other_reader_response) == (422, "invalid_request")
    assert other_reader_response.json() == other_chapter_response.json()


async def test_scheduled_chapter_answers_as_an_unknown_one(client, account, publish_case):
    scheduled_case = await publish_case(release_at=WEEK_START + WEEK)

    response = await send_highlight(client, account, build_highlight(scheduled_case.chapters[0].id))

    unknown_response = await send_highlight(client, account, build_highlight(uuid4()))
    assert get_error(response) == (404, "chapter_not_found")
    assert response.json() == unknown_response.json()


async def test_timestamp_a_day_ahead_is_refused(client, account, highlight, clock):
    updated_at = clock.now + timedelta(days=1)

    response = await send_highlight(client, account, highlight, updated_at=updated_at)

    assert get_error(response) == (409, "updated_at_in_future")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"start": -1}, id="negative start"),
        pytest.param({"start": 8, "end": 8}, id="empty range"),
        pytest.param({"end": 2**31}, id="end past a 32-bit integer"),
        pytest.param({"quote": ""}, id="empty quote"),
        pytest.param({"quote": "a\0b"}, id="NUL in the quote"),
        pytest.param({"quote": "a" * 10_001}, id="long quote"),
    ],
)
async def test_value_outside_its_range_is_refused(client, account, highlight, fields):
    response = await send_highlight(client, account, highlight, **fields)

    assert get_error(response) == (422, "invalid_request")


async def test_guest_has_no_highlights(client):
    assert get_error(await client.get("/highlights")) == (403, "account_required")
