from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.writes import fetch_items, remove_case, save_case
from true_crime_story.clock import WEEK

LATER = WEEK_START + timedelta(milliseconds=1)


async def test_saved_case_shows_on_another_device(client, account, case, sign_in):
    stored_record = (await save_case(client, account, case.id)).json()

    items = await fetch_items(client, await sign_in(email=account.email), "/shelf")

    assert items == [stored_record]
    assert stored_record["caseId"] == str(case.id)


async def test_another_reader_does_not_see_the_saved_case(client, account, case, sign_in):
    await save_case(client, account, case.id)

    assert await fetch_items(client, await sign_in(), "/shelf") == []


async def test_latest_saved_case_is_listed_first(client, account, case, publish_case):
    older_case = await publish_case("older", release_at=WEEK_START - WEEK)
    await save_case(client, account, case.id)
    await save_case(client, account, older_case.id, updated_at=LATER)

    items = await fetch_items(client, account, "/shelf")

    assert [item["caseId"] for item in items] == [str(older_case.id), str(case.id)]


async def test_removed_case_is_not_listed(client, account, case):
    await save_case(client, account, case.id)

    await remove_case(client, account, case.id, updated_at=LATER)

    assert await fetch_items(client, account, "/shelf") == []


async def test_older_save_does_not_restore_a_removed_case(client, account, case):
    await remove_case(client, account, case.id, updated_at=LATER)

    response = await save_case(client, account, case.id)

    assert response.json()["isDeleted"] is True


async def test_later_save_restores_a_removed_case(client, account, case):
    await remove_case(client, account, case.id)

    response = await save_case(client, account, case.id, updated_at=LATER)

    assert response.json()["isDeleted"] is False


@pytest.mark.parametrize("send_write", [save_case, remove_case])
async def test_scheduled_case_answers_as_an_unknown_one(client, account, publish_case, send_write):
    scheduled_case = await publish_case(release_at=WEEK_START + WEEK)

    response = await send_write(client, account, scheduled_case.id)

    assert get_error(response) == (404, "case_not_found")
    assert response.json() == (await send_write(client, account, uuid4())).json()


@pytest.mark.parametrize("send_write", [save_case, remove_case])
async def test_timestamp_a_day_ahead_is_refused(client, account, case, clock, send_write):
    response = await send_write(client, account, case.id, updated_at=clock.now + timedelta(days=1))

    assert get_error(response) == (409, "updated_at_in_future")


async def test_removal_without_a_time_zone_is_refused(client, account, case):
    response = await remove_case(
        client, account, case.id, updated_at=WEEK_START.replace(tzinfo=None)
    )

    assert get_error(response) == (422, "invalid_request")


async def test_guest_has_no_shelf(client):
    assert get_error(await client.get("/shelf")) == (403, "account_required")
