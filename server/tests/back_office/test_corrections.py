import pytest

from tests.support.back_office import get_page_text, submit_form
from tests.support.case_files import CASE_YAML
from tests.support.votes import send_vote

CHAPTER_EDITOR_PATH = "/editor/cases/dark-light/files/en/02-the-search.md"
CORRECTED_TEXT = "# The Search\r\n\r\nThey searched the cliffs.\r\n"


async def test_correction_on_one_process_reaches_readers_on_another(
    editor_on_second_app, case, fetch_as_reader
):
    await submit_form(editor_on_second_app, CHAPTER_EDITOR_PATH, text=CORRECTED_TEXT)

    chapter = await fetch_as_reader(f"/chapters/{case.chapters[1].id}")
    assert chapter["body"][0]["text"] == "They searched the cliffs."


@pytest.mark.parametrize("path", ["/votes", "/progress", "/highlights"])
async def test_correction_keeps_readers_records(editor, client, account, case, clock, path):
    timestamp = {"updatedAt": clock.now.isoformat()}
    progress = {"caseId": str(case.id), "chapterIndex": 1, "offset": 0.5, **timestamp}
    highlight = {"id": str(case.id), "chapterId": str(case.chapters[1].id), "isDeleted": False}
    highlight |= {"start": 0, "end": 4, "quote": "They", **timestamp}
    await send_vote(client, account, case, 0)
    await client.put("/progress", json=progress, headers=account.headers)
    await client.put("/highlights", json=highlight, headers=account.headers)

    await submit_form(editor, CHAPTER_EDITOR_PATH, text=CORRECTED_TEXT)

    assert len((await client.get(path, headers=account.headers)).json()["items"]) == 1


async def test_correction_is_recorded_with_editor_and_time(editor, case):
    await submit_form(editor, CHAPTER_EDITOR_PATH, text=CORRECTED_TEXT)

    text = get_page_text(await editor.get("/editor/cases/dark-light"))
    assert "Corrected en/02-the-search.md 03 Mar 2030, 12:00 UTC · editor@example.com" in text


async def test_invalid_correction_keeps_the_typed_text(editor, case):
    page = await submit_form(editor, CHAPTER_EDITOR_PATH, text="My text without a title")

    assert "Line 1 Start the chapter with its title" in get_page_text(page)
    assert "My text without a title</textarea>" in page.text


async def test_correction_does_not_overwrite_a_concurrent_one(editor, case):
    stale_page = await editor.get(CHAPTER_EDITOR_PATH)
    await submit_form(editor, CHAPTER_EDITOR_PATH, text=CORRECTED_TEXT)

    page = await submit_form(editor, stale_page, text="# Other\n\nText.")

    assert "Someone else changed this file" in get_page_text(page)


async def test_correction_cannot_change_the_slug(editor, case):
    text = CASE_YAML.format(slug="other")

    page = await submit_form(editor, "/editor/cases/dark-light/files/case.yaml", text=text)

    assert "This is other, but the case to change is dark-light" in get_page_text(page)


@pytest.mark.parametrize("path", ["illustrations/cover.svg", "..%2F..%2Fcase.yaml", "%00"])
async def test_only_text_files_of_the_case_can_be_opened(editor, case, path):
    assert (await editor.get(f"/editor/cases/dark-light/files/{path}")).status_code == 404
