import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.writes import build_highlight, fetch_items, send_highlight
from true_crime_story.highlights.models import Highlight

LATER = WEEK_START + timedelta(milliseconds=1)
SUCCESS = (200, None)
LIMIT_ERROR = (409, "highlight_limit_reached")


@pytest.fixture
def chapter_id(case):
    return case.chapters[0].id


@pytest.fixture
def insert_highlights(database, account, chapter_id):
    """`await insert_highlights(count)` stores that many, and returns their request bodies."""

    async def insert_highlights(count, *, is_deleted=False):
        values = {
            "user_id": account.user_id,
            "chapter_id": chapter_id,
            "start": 0,
            "end": 3,
            "quote": "The",
            "is_deleted": is_deleted,
            "created_at": WEEK_START,
            "updated_at": WEEK_START,
        }
        rows = [{"id": uuid4(), **values} for _ in range(count)]
        async with database.begin_transaction() as session:
            await session.execute(insert(Highlight), rows)
        return [build_highlight(chapter_id) | {"id": str(row["id"])} for row in rows]

    return insert_highlights


async def send_concurrently(client, account, highlights):
    responses = await asyncio.gather(
        *(send_highlight(client, account, item, updated_at=LATER) for item in highlights)
    )
    return Counter(map(get_error, responses))


async def test_concurrent_requests_stop_at_200(client, account, chapter_id, insert_highlights):
    await insert_highlights(197)
    new_highlights = [build_highlight(chapter_id) for _ in range(12)]

    outcomes = await send_concurrently(client, account, new_highlights)

    assert outcomes == {SUCCESS: 3, LIMIT_ERROR: 9}
    assert len(await fetch_items(client, account, "/highlights")) == 200


async def test_concurrent_restores_stop_at_200(client, account, insert_highlights):
    await insert_highlights(197)
    tombstones = await insert_highlights(12, is_deleted=True)

    outcomes = await send_concurrently(client, account, tombstones)

    assert outcomes == {SUCCESS: 3, LIMIT_ERROR: 9}
    assert len(await fetch_items(client, account, "/highlights")) == 200


@pytest.mark.parametrize("is_deleted", [False, True], ids=["live", "tombstone"])
async def test_replay_succeeds_at_the_limit(client, account, insert_highlights, is_deleted):
    [highlight] = await insert_highlights(1, is_deleted=is_deleted)
    await insert_highlights(200 if is_deleted else 199)

    response = await send_highlight(client, account, highlight)

    assert (response.status_code, response.json()["isDeleted"]) == (200, is_deleted)


async def test_deletion_at_the_limit_allows_another(client, account, chapter_id, insert_highlights):
    highlights = await insert_highlights(200)
    await send_highlight(client, account, highlights[0], updated_at=LATER, isDeleted=True)

    response = await send_highlight(client, account, build_highlight(chapter_id))

    assert get_error(response) == SUCCESS


async def test_limit_is_per_chapter(client, account, case, insert_highlights):
    await insert_highlights(200)

    response = await send_highlight(client, account, build_highlight(case.chapters[1].id))

    assert get_error(response) == SUCCESS


async def test_limit_is_per_reader(client, sign_in, chapter_id, insert_highlights):
    await insert_highlights(200)

    response = await send_highlight(client, await sign_in(), build_highlight(chapter_id))

    assert get_error(response) == SUCCESS
