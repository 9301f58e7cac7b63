"""Drives the back office as a browser does: with a cookie, and the hidden fields of a page."""

import html
import io
import re

from tests.support.case_files import write_archive

EDITOR_EMAIL = "editor@example.com"
HIDDEN_FIELD_PATTERN = re.compile(r'<input type="hidden" name="(\w+)" value="([^"]*)">')


def get_page_text(response):
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", response.text)).split())


async def submit_form(browser, page, action=None, /, *, files=None, **fields):
    """Post `fields` with the hidden fields of `page`, a response or a path to fetch."""
    if isinstance(page, str):
        page = await browser.get(page)
    hidden_fields = dict(HIDDEN_FIELD_PATTERN.findall(page.text))
    return await browser.post(action or page.url.path, data=hidden_fields | fields, files=files)


async def sign_in_editor(browser, mailer):
    page = await submit_form(browser, "/editor/sign-in", email=EDITOR_EMAIL)
    code = mailer.last_codes[EDITOR_EMAIL]
    return await submit_form(browser, page, "/editor/sign-in/code", code=code)


async def upload_archive(browser, content, slug=""):
    files = {"archive": ("case.zip", content)}
    return await submit_form(browser, "/editor/uploads", files=files, slug=slug)


async def upload_files(browser, files, slug=""):
    return await upload_archive(browser, write_archive(io.BytesIO(), files).getvalue(), slug)


async def confirm_upload(browser, review_page):
    return await submit_form(browser, review_page, f"{review_page.url.path}/confirm")
