import pytest

from tests.support.back_office import get_page_text, submit_form
from tests.support.case_files import CASE_YAML, build_case_files, build_translation_files
from tests.support.votes import fetch_counts, send_vote

CHAPTER_EDITOR_PATH = "/editor/cases/dark-light/files/en/02-the-search.md"
VERDICT_PATH = "/editor/cases/dark-light/verdict"
CORRECTED_TEXT = "# The Search\r\n\r\nThey searched the cliffs.\r\n"


def build_verdict_fields(*options):
    """Each option is a key, empty for a new one, and an English label."""
    labels = {f"label-{index}-en": label for index, (_, label) in enumerate(options)}
    return {"question-en": "What happened?", "key": [key for key, _ in options], **labels}


def list_labels(case_detail):
    return [option["label"] for option in case_detail["verdictOptions"]]


async def test_correction_on_one_process_reaches_readers_on_another(
    editor_on_second_app, case, fetch_as_reader
):
    await submit_form(editor_on_second_app, CHAPTER_EDITOR_PATH, text=CORRECTED_TEXT)

    chapter = await fetch_as_reader(f"/chapters/{case.chapters[1].id}")
    assert chapter["body"][0]["text"] == "They searched the cliffs."


@pytest.mark.parametrize("path", ["/votes", "/progress", "/highlights"])
async def test_correction_keeps_readers_records(editor, client, account, case, clock, path):
    stamp = {"updatedAt": clock.now.isoformat()}
    progress = {"caseId": str(case.id), "chapterIndex": 1, "offset": 0.5, **stamp}
    highlight = {"id": str(case.id), "chapterId": str(case.chapters[1].id), "isDeleted": False}
    highlight |= {"start": 0, "end": 4, "quote": "They", **stamp}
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


async def test_reordered_options_keep_their_votes(editor, client, account, case, fetch_as_reader):
    await send_vote(client, account, case, 0)
    fields = build_verdict_fields(("wind", "The wind"), ("", "No: #1"), ("wave", "A great wave"))

    await submit_form(editor, VERDICT_PATH, **fields)

    labels = list_labels(await fetch_as_reader(f"/cases/{case.id}"))
    assert labels == ["The wind", "No: #1", "A great wave"]
    assert await fetch_counts(client, account, case) == [0, 0, 1]


async def test_options_are_translated(editor, publish_case, fetch_as_reader):
    case = await publish_case(files=build_case_files() | build_translation_files("ja", "灯"))
    fields = build_verdict_fields(("wave", "A wave"), ("wind", "The wind"))

    await submit_form(editor, VERDICT_PATH, **fields, **{"label-0-ja": "大波"})

    assert list_labels(await fetch_as_reader(f"/cases/{case.id}?lang=ja")) == ["大波", "The wind"]


async def test_option_with_votes_cannot_be_replaced_by_a_namesake(editor, client, account, case):
    await send_vote(client, account, case, 0)
    fields = build_verdict_fields(("", "Wave"), ("wind", "The wind"))

    page = await submit_form(editor, VERDICT_PATH, **fields)

    assert "The verdict option wave has votes and cannot be removed" in get_page_text(page)


async def test_option_needs_an_english_label(editor, case):
    page = await submit_form(editor, VERDICT_PATH, **build_verdict_fields(("wave", "A"), ("", " ")))

    assert "Write this option in English" in get_page_text(page)


@pytest.mark.parametrize(
    ("action", "expected_first_label"),
    [("up:1", "B"), ("down:0", "B"), ("remove:0", "B"), ("add", "A")],
)
async def test_arranging_keeps_the_typed_labels(editor, case, action, expected_first_label):
    fields = build_verdict_fields(("wave", "A"), ("wind", "B"))
    page = await editor.get(VERDICT_PATH)

    page = await submit_form(editor, page, f"{VERDICT_PATH}/arrange", **fields, action=action)

    assert f'name="label-0-en" value="{expected_first_label}"' in page.text
