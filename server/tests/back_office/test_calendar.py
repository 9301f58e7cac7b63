import re

import pytest

from tests.support.back_office import get_page_text
from tests.support.case_files import (
    add_audio_files,
    build_case_files,
    build_translation_files,
)
from tests.support.clock import WEEK_START
from tests.support.unlocks import unlock_case
from tests.support.votes import send_vote
from true_crime_story.back_office import overview
from true_crime_story.clock import WEEK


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
