import pytest

from tests.support.back_office import get_page_text
from tests.support.case_files import build_case_files, replace_text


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
