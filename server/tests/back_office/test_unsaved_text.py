"""A form that cannot be saved gets its typed text back on the error page."""

import html
import re

import pytest
from httpx2 import ASGITransport, AsyncClient

from tests.support.back_office import get_page_text, sign_in_editor, submit_form, upload_files
from tests.support.case_files import build_case_files
from tests.support.rows import list_rows_by_table
from true_crime_story.back_office.app import MAX_FORM_SIZE
from true_crime_story.publishing.limits import MAX_TEXT_FILE_SIZE

CHAPTER_PATH = "en/02-the-search.md"
VERDICT_PATH = "/editor/cases/draft/verdict"
TYPED_TEXT = "# Поиски\r\n\r\nA long afternoon’s work.\r\n"
TEXTAREA_PATTERN = re.compile(
    r"<label [^>]*>([^<]*)</label>\s*<textarea [^>]*>\n([^<]*)</textarea>"
)


def get_texts_by_label(page):
    return {label: html.unescape(text) for label, text in TEXTAREA_PATTERN.findall(page.text)}


async def sign_out(editor):
    await submit_form(editor, "/editor/", "/editor/sign-out")


@pytest.fixture
async def chapter_form(editor, draft):
    return await editor.get(f"/editor/cases/draft/files/{CHAPTER_PATH}")


@pytest.fixture
async def upload_form(editor):
    review_page = await upload_files(editor, build_case_files())
    return await editor.get(f"{review_page.url.path}/files/{CHAPTER_PATH}")


async def test_text_is_returned_after_the_session_and_its_cookie_expire(
    editor, chapter_form, clock
):
    clock.advance(days=14)
    editor.cookies.clear()

    page = await submit_form(editor, chapter_form, text=TYPED_TEXT)

    assert get_texts_by_label(page) == {CHAPTER_PATH: TYPED_TEXT}
    assert "You’re signed out" in get_page_text(page)


async def test_text_is_returned_after_a_sign_out(editor, upload_form):
    await sign_out(editor)

    page = await submit_form(editor, upload_form, text=TYPED_TEXT)

    assert (page.status_code, get_texts_by_label(page)) == (403, {CHAPTER_PATH: TYPED_TEXT})


async def test_text_is_returned_after_a_new_sign_in(editor, chapter_form, mailer):
    await sign_in_editor(editor, mailer)

    page = await submit_form(editor, chapter_form, text=TYPED_TEXT)

    assert get_texts_by_label(page) == {CHAPTER_PATH: TYPED_TEXT}
    assert "This form is out of date" in get_page_text(page)


async def test_text_is_returned_after_its_upload_expires(editor, upload_form, clock):
    clock.advance(days=3)

    page = await submit_form(editor, upload_form, text=TYPED_TEXT)

    assert (page.status_code, get_texts_by_label(page)) == (410, {CHAPTER_PATH: TYPED_TEXT})


async def test_text_is_returned_after_its_draft_is_deleted(editor, chapter_form):
    await submit_form(editor, "/editor/", "/editor/cases/draft/delete")

    page = await submit_form(editor, chapter_form, text=TYPED_TEXT)

    assert (page.status_code, get_texts_by_label(page)) == (404, {CHAPTER_PATH: TYPED_TEXT})


async def test_text_is_returned_after_an_unexpected_error(app, editor, chapter_form, settings):
    settings.media_directory.rename(settings.media_directory.with_name("unmounted"))
    transport = ASGITransport(app, raise_app_exceptions=False)

    async with AsyncClient(
        transport=transport, base_url=editor.base_url, cookies=editor.cookies
    ) as browser:
        page = await submit_form(browser, chapter_form, text=TYPED_TEXT)

    assert (page.status_code, get_texts_by_label(page)) == (500, {CHAPTER_PATH: TYPED_TEXT})


@pytest.mark.parametrize("action", [VERDICT_PATH, f"{VERDICT_PATH}/arrange"])
async def test_filled_verdict_fields_are_returned(editor, draft, action):
    form = await editor.get(VERDICT_PATH)
    await sign_out(editor)
    fields = {"question-en": "Who?", "label-0-en": "Nobody", "label-0-de": "", "label-11-ja": "波"}

    page = await submit_form(editor, form, action, **fields)

    assert get_texts_by_label(page) == {
        "Question, English": "Who?",
        "Option 1, English": "Nobody",
        "Option 12, Japanese": "波",
    }


async def test_signed_out_form_stores_nothing(editor, chapter_form, database, settings):
    await sign_out(editor)
    expected_rows = await list_rows_by_table(database)
    expected_files = set(settings.media_directory.rglob("*"))

    await submit_form(editor, chapter_form, text=TYPED_TEXT)

    assert await list_rows_by_table(database) == expected_rows
    assert set(settings.media_directory.rglob("*")) == expected_files


async def test_signed_out_form_gets_the_same_page_for_an_unknown_case(browser, draft):
    fields = {"text": TYPED_TEXT}

    draft_page = await browser.post("/editor/cases/draft/files/case.yaml", data=fields)
    unknown_page = await browser.post("/editor/cases/unknown/files/case.yaml", data=fields)

    assert (draft_page.status_code, draft_page.text) == (403, unknown_page.text)


async def test_returned_markup_stays_text(browser):
    text = "\n</textarea><marquee>&amp;"

    page = await browser.post("/editor/cases/draft/files/<marquee>", data={"text": text})

    assert get_texts_by_label(page) == {"&lt;marquee&gt;": text}
    assert "<marquee>" not in page.text


@pytest.mark.parametrize("fetch_site", ["cross-site", "same-site"])
async def test_text_from_another_origin_is_not_returned(editor, chapter_form, fetch_site):
    headers = {"Sec-Fetch-Site": fetch_site}

    page = await editor.post(chapter_form.url, data={"text": TYPED_TEXT}, headers=headers)

    assert (page.status_code, get_texts_by_label(page)) == (403, {})


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/cases/draft/files/case.yaml", 413), ("/uploads", 303)]
)
async def test_large_signed_out_form_is_refused_unread(browser, path, expected_status):
    chunks = [b"text=" + b"a" * MAX_FORM_SIZE]
    headers = {
        "Content-Length": str(len(chunks[0])),
        "Content-Type": "application/x-www-form-urlencoded",
    }

    async def stream_body():
        yield chunks.pop()

    response = await browser.post(
        f"/editor{path}", content=stream_body(), headers=headers, follow_redirects=False
    )

    assert (response.status_code, len(chunks)) == (expected_status, 1)


async def test_non_ascii_text_at_the_file_size_limit_is_saved(editor, upload_form):
    text = "я" * (MAX_TEXT_FILE_SIZE // 2)

    await submit_form(editor, upload_form, text=text)

    assert (await editor.get(upload_form.url)).text.count("я") == len(text)


async def test_text_past_the_file_size_limit_is_returned(editor, upload_form):
    text = "a" * (MAX_TEXT_FILE_SIZE + 1)

    page = await submit_form(editor, upload_form, text=text)

    assert page.status_code == 400
    assert get_texts_by_label(page) == {CHAPTER_PATH: text}
