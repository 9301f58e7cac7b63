import pytest

from tests.support.back_office import get_page_text, submit_form
from tests.support.clock import WEEK_START
from true_crime_story.clock import WEEK


async def submit_action(editor, slug, action, **fields):
    case_path = f"/editor/cases/{slug}"
    return await submit_form(editor, case_path, f"{case_path}/{action}", **fields)


@pytest.mark.parametrize("friday", ["2030-03-08", "2030-03-22"])
async def test_case_is_scheduled_or_moved(editor, publish_case, fetch_as_reader, friday):
    case = await publish_case(release_at=WEEK_START + 2 * WEEK)

    await submit_action(editor, case.slug, "schedule", friday=friday)

    assert (await fetch_as_reader("/schedule"))["upcomingReleaseTimes"] == [f"{friday}T00:00:00Z"]


async def test_occupied_friday_is_refused(editor, draft, publish_case):
    await publish_case(release_at=WEEK_START + WEEK)

    page = await submit_action(editor, "draft", "schedule", friday="2030-03-08")

    assert "dark-light already opens on 2030-03-08" in get_page_text(page)


async def test_friday_that_has_begun_is_refused(editor, draft):
    page = await submit_action(editor, "draft", "schedule", friday="2030-03-01")

    assert "1 March 2030 has already begun" in get_page_text(page)


async def test_unscheduled_case_leaves_the_schedule(editor, publish_case, fetch_as_reader):
    case = await publish_case(release_at=WEEK_START + WEEK)

    await submit_action(editor, case.slug, "unschedule")

    assert (await fetch_as_reader("/schedule"))["nextReleaseAt"] is None


@pytest.mark.parametrize("action", ["unschedule", "delete"])
async def test_released_case_cannot_be_withdrawn(editor, case, fetch_as_reader, action):
    page = await submit_action(editor, case.slug, action)

    assert page.status_code == 409
    assert len((await fetch_as_reader("/cases"))["items"]) == 1


async def test_release_now_fills_an_empty_week(editor, draft, fetch_as_reader):
    await submit_action(editor, "draft", "release")

    assert [item["slug"] for item in (await fetch_as_reader("/cases"))["items"]] == ["draft"]


async def test_release_now_is_refused_if_the_week_has_a_case(editor, draft, case):
    assert (await submit_action(editor, "draft", "release")).status_code == 409


async def test_draft_can_be_deleted(editor, draft):
    page = await submit_action(editor, "draft", "delete")

    assert "No drafts." in get_page_text(page)
