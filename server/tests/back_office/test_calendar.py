import re

import pytest

from tests.support.back_office import get_page_text, submit_form
from tests.support.case_files import (
    add_audio_files,
    build_case_files,
    build_translation_files,
    replace_text,
)
from tests.support.clock import WEEK_START
from tests.support.unlocks import unlock_case
from tests.support.votes import send_vote
from true_crime_story.back_office import overview
from true_crime_story.clock import WEEK


async def submit_action(editor, slug, action, **fields):
    case_path = f"/editor/cases/{slug}"
    return await submit_form(editor, case_path, f"{case_path}/{action}", **fields)


async def test_calendar_marks_empty_fridays(editor, publish_case):
    await publish_case(release_at=WEEK_START + WEEK)

    text = get_page_text(await editor.get("/editor/"))

    assert "1 Mar 2030 Fri 00:00 UTC No case this week." in text
    assert "8 Mar 2030 Fri 00:00 UTC The Dark Light Scheduled" in text
    assert "15 Mar 2030 Fri 00:00 UTC No case yet." in text


async def test_calendar_names_what_each_language_lacks(editor, publish_case):
    files = build_case_files() | build_translation_files("de", "Das Licht")
    files["de/case.yaml"] = files["de/case.yaml"].partition("evidence:")[0]
    await publish_case(files=files)

    text = get_page_text(await editor.get("/editor/"))

    assert (
        "English Ready No audio Arabic No text German No case file No verdict labels No audio"
    ) in text


async def test_calendar_reports_no_audio_while_a_chapter_lacks_it(editor, publish_case):
    await publish_case(files=add_audio_files(build_case_files(), "en", {"calm": "Calm"}))

    assert "English Ready No audio" in get_page_text(await editor.get("/editor/"))


async def test_calendar_reports_nothing_missing_once_every_chapter_has_audio(editor, publish_case):
    files = add_audio_files(build_case_files(), "en", {"calm": "Calm"})
    recording = files["audio/en/calm/01.mp3"]
    await publish_case(
        files=files | {f"audio/en/calm/0{number}.mp3": recording for number in (2, 3)}
    )

    assert "English Ready Arabic" in get_page_text(await editor.get("/editor/"))


async def test_calendar_counts_votes_and_unlocks(editor, client, account, publish_case):
    case = await publish_case(release_at=WEEK_START - WEEK)
    await send_vote(client, account, case, 0)
    await unlock_case(client, account, case)

    assert "Released 1 vote 1 unlock" in get_page_text(await editor.get("/editor/"))


@pytest.fixture
async def two_pages_of_cases(publish_case, draft, monkeypatch):
    monkeypatch.setattr(overview, "EARLIER_RELEASES_PER_PAGE", 2)
    for age in range(4):
        await publish_case(f"age-{age}", release_at=WEEK_START - age * WEEK)


@pytest.mark.parametrize(
    ("query", "expected_slugs"),
    [("", ["age-1", "age-2"]), ("?page=2", ["age-3"]), (f"?page={10**30}", ["age-3"])],
)
async def test_calendar_lists_one_page_of_earlier_releases(
    editor, two_pages_of_cases, query, expected_slugs
):
    page = await editor.get(f"/editor/{query}")

    slugs = re.findall(r'href="/editor/cases/([\w-]+)"', page.text)
    assert slugs == ["age-0", "draft", *expected_slugs]


async def test_calendar_links_to_each_page(editor, two_pages_of_cases):
    page = await editor.get("/editor/")

    assert re.findall(r'href="/editor/\?page=(\d+)', page.text) == ["1", "2"]


@pytest.mark.parametrize("section", ["", "/chapters/1", "/case-file"])
async def test_preview_of_a_missing_language_offers_its_upload(editor, draft, section):
    page = await editor.get(f"/editor/cases/draft/preview/ja{section}")

    assert "No Japanese text yet" in get_page_text(page)


@pytest.mark.parametrize(
    "path",
    [
        "/",
        "/uploads",
        "/cases/dark-light",
        "/cases/dark-light/verdict",
        "/cases/dark-light/files/en/case.yaml",
        "/cases/dark-light/preview/en",
        "/cases/dark-light/preview/en/case-file",
        "/cases/dark-light/preview/en/chapters/2",
    ],
)
async def test_markup_in_a_case_stays_text(editor, publish_case, path):
    files = build_case_files()
    for text in ("The Dark Light", "One coat", "A wave"):
        files = replace_text(files, "en/case.yaml", text, "A <marquee>")
    await publish_case(files=replace_text(files, "en/02-the-search.md", "They", r"\<marquee>"))

    page = await editor.get(f"/editor{path}")

    assert "&lt;marquee&gt;" in page.text
    assert "<marquee>" not in page.text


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
