import pytest

from tests.support.back_office import get_page_text, submit_form
from tests.support.case_files import build_case_files, build_translation_files
from tests.support.votes import fetch_counts, send_vote

VERDICT_PATH = "/editor/cases/dark-light/verdict"


def build_verdict_fields(*options):
    """Each option is a key, empty for a new one, and an English label."""
    labels = {f"label-{index}-en": label for index, (_, label) in enumerate(options)}
    return {"question-en": "What happened?", "key": [key for key, _ in options], **labels}


def list_labels(case_detail):
    return [option["label"] for option in case_detail["verdictOptions"]]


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


async def test_option_with_votes_cannot_be_replaced_by_one_with_its_name(
    editor, client, account, case
):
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
