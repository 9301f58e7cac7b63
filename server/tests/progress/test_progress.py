import asyncio
import json
import random
from datetime import timedelta

import pytest

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.writes import fetch_items
from true_crime_story.clock import WEEK


@pytest.fixture
def put_progress(client, account, case, clock):
    async def put_progress(chapter_index=0, offset=0.5, *, age_seconds=0, **fields):
        body = {
            "caseId": str(case.id),
            "chapterIndex": chapter_index,
            "offset": offset,
            "updatedAt": (clock.now - timedelta(seconds=age_seconds)).isoformat(),
        }
        # The `json` argument of httpx refuses NaN.
        headers = account.headers | {"Content-Type": "application/json"}
        return await client.put("/progress", content=json.dumps(body | fields), headers=headers)

    return put_progress


def get_position(record):
    return record["chapterIndex"], record["offset"]


def get_furthest_position(record):
    return record["furthestChapterIndex"], record["furthestOffset"]


async def test_saved_position_shows_on_another_device(client, put_progress, account, sign_in):
    stored_record = (await put_progress(2, 0.25)).json()

    items = await fetch_items(client, await sign_in(email=account.email), "/progress")

    assert items == [stored_record]
    assert get_position(stored_record) == (2, 0.25)


async def test_another_reader_does_not_see_the_position(client, put_progress, sign_in):
    await put_progress()

    assert await fetch_items(client, await sign_in(), "/progress") == []


async def test_later_write_wins(put_progress):
    await put_progress(2, 0.5, age_seconds=0.001)

    response = await put_progress(1, 0.1)

    assert get_position(response.json()) == (1, 0.1)


@pytest.mark.parametrize("age_seconds", [0, 1])
async def test_write_that_is_not_later_returns_the_stored_record(put_progress, age_seconds):
    stored_record = (await put_progress(2, 0.5)).json()

    response = await put_progress(1, 0.1, age_seconds=age_seconds)

    assert (response.status_code, response.json()) == (200, stored_record)


async def test_going_back_keeps_the_furthest_position(put_progress):
    await put_progress(2, 0.1, age_seconds=1)

    response = await put_progress(1, 0.9)

    assert get_furthest_position(response.json()) == (2, 0.1)


async def test_late_write_from_an_offline_device_moves_only_the_furthest_position(put_progress):
    await put_progress(1, 0.2)

    record = (await put_progress(1, 0.8, age_seconds=60)).json()

    assert (get_position(record), get_furthest_position(record)) == ((1, 0.2), (1, 0.8))


@pytest.mark.parametrize("seed", range(3))
async def test_order_of_simultaneous_writes_does_not_matter(client, account, put_progress, seed):
    generator = random.Random(seed)
    positions_by_age = [(generator.randrange(3), generator.random()) for _ in range(20)]
    shuffled_ages = generator.sample(range(20), 20)

    await asyncio.gather(
        *(put_progress(*positions_by_age[age], age_seconds=age) for age in shuffled_ages)
    )

    [record] = await fetch_items(client, account, "/progress")
    assert get_position(record) == positions_by_age[0]
    assert get_furthest_position(record) == max(positions_by_age)


@pytest.mark.parametrize(
    ("seconds_ahead", "expected"), [(60, (200, None)), (61, (409, "updated_at_in_future"))]
)
async def test_timestamp_may_be_one_minute_ahead(put_progress, seconds_ahead, expected):
    response = await put_progress(age_seconds=-seconds_ahead)

    assert get_error(response) == expected


async def test_scheduled_case_is_not_found(put_progress, publish_case):
    scheduled_case = await publish_case("scheduled", release_at=WEEK_START + WEEK)

    response = await put_progress(caseId=str(scheduled_case.id))

    assert get_error(response) == (404, "case_not_found")


@pytest.mark.parametrize("chapter_index", [3, 2**70])
async def test_chapter_past_the_last_is_not_found(put_progress, chapter_index):
    response = await put_progress(chapter_index)

    assert get_error(response) == (404, "chapter_not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"offset": 1.01},
        {"offset": float("nan")},
        {"chapterIndex": -1},
        {"updatedAt": "2030-03-01T00:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+23:00"},
        {"updatedAt": "9999-12-31T23:59:59-23:00"},
    ],
    ids=str,
)
async def test_value_outside_its_range_is_refused(put_progress, fields):
    response = await put_progress(**fields)

    assert get_error(response) == (422, "invalid_request")
