import anyio
import pytest
from typer.testing import CliRunner

from tests.support.back_office import EDITOR_EMAIL, get_page_text, sign_in_editor, submit_form
from true_crime_story.accounts.email_codes import MAX_ATTEMPTS
from true_crime_story.cli import cli

SIGN_IN_PATH = "/editor/sign-in"


@pytest.fixture
def run_command(settings):
    def run_command(*arguments):
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": settings.database_url})

    return lambda *arguments: anyio.to_thread.run_sync(run_command, *arguments)


async def test_mailed_code_opens_the_calendar(browser, mailer):
    page = await sign_in_editor(browser, mailer)

    assert (page.status_code, page.url.path) == (200, "/editor/")


async def test_cookie_is_hidden_from_scripts_other_sites_and_plain_http(browser, mailer):
    page = await sign_in_editor(browser, mailer)

    attributes = set(page.history[0].headers["set-cookie"].split("; "))
    assert attributes >= {"HttpOnly", "Secure", "SameSite=lax", "Path=/editor"}


async def test_sign_in_replaces_the_anonymous_token(browser, mailer):
    anonymous_token = (await browser.get(SIGN_IN_PATH)).cookies["editor_session"]

    await sign_in_editor(browser, mailer)

    assert browser.cookies["editor_session"] != anonymous_token


async def test_reader_gets_the_same_page_and_no_mail(browser, mailer, account):
    page = await submit_form(browser, SIGN_IN_PATH, email=account.email)

    assert "a code is on its way" in get_page_text(page)
    assert mailer.last_codes == {}


async def test_readers_own_code_is_refused(browser, client, mailer, account):
    await client.post("/auth/email/request", json={"email": account.email})
    fields = {"email": account.email, "code": mailer.last_codes[account.email]}

    page = await submit_form(browser, SIGN_IN_PATH, "/editor/sign-in/code", **fields)

    assert "This account isn’t an editor’s" in get_page_text(page)


async def test_wrong_codes_use_up_the_attempts(browser, mailer):
    page = await submit_form(browser, SIGN_IN_PATH, email=EDITOR_EMAIL)
    for _ in range(MAX_ATTEMPTS):
        page = await submit_form(browser, page, "/editor/sign-in/code", code="1")

    page = await submit_form(browser, page, code=mailer.last_codes[EDITOR_EMAIL])

    assert "That code has expired" in get_page_text(page)


async def test_app_token_opens_nothing_even_for_an_editor(browser, sign_in):
    account = await sign_in(email=EDITOR_EMAIL)
    headers = {**account.headers, "Cookie": f"editor_session={account.token}"}

    page = await browser.get("/editor/", headers=headers)

    assert page.url.path == SIGN_IN_PATH


@pytest.mark.parametrize(
    "path",
    [
        "/cases/draft",
        "/cases/draft/download",
        "/cases/draft/files/case.yaml",
        "/cases/draft/preview/en/chapters/1",
        "/cases/draft/preview/en/chapters/1/audio/ada",
        "/cases/draft/verdict",
        "/uploads",
    ],
)
async def test_page_requires_sign_in(browser, draft, path):
    page = await browser.get(f"/editor{path}")

    assert page.url.path == SIGN_IN_PATH


@pytest.mark.parametrize("path", ["/cases/draft/delete", "/uploads", "/sign-in", "/sign-out"])
async def test_form_with_a_wrong_csrf_token_is_refused(editor, draft, path):
    response = await editor.post(f"/editor{path}", data={"csrf_token": "wröng"})

    assert response.status_code == 403


async def test_sign_out_ends_the_session(editor):
    await submit_form(editor, "/editor/", "/editor/sign-out")

    assert (await editor.get("/editor/")).url.path == SIGN_IN_PATH


async def test_session_expires_after_14_days_without_a_request(editor, clock):
    clock.advance(days=14)

    assert (await editor.get("/editor/")).url.path == SIGN_IN_PATH


async def test_form_opened_at_the_end_of_a_session_can_be_saved(editor, draft, clock):
    clock.advance(days=13)
    form = await editor.get("/editor/cases/draft/files/en/03-theories.md")
    clock.advance(days=13)

    await submit_form(editor, form, text="# Theories\n\nThe wind.")

    assert "The wind.</textarea>" in (await editor.get(form.url)).text


async def test_page_renews_the_cookie(browser, mailer):
    page = await sign_in_editor(browser, mailer)

    [sign_in_response] = page.history
    assert page.headers["set-cookie"] == sign_in_response.headers["set-cookie"]


async def test_request_does_not_renew_another_session(editor, mailer, clock):
    first_cookies = dict(editor.cookies)
    await sign_in_editor(editor, mailer)
    clock.advance(days=13)
    await editor.get("/editor/")
    clock.advance(days=1)

    editor.cookies = first_cookies

    assert (await editor.get("/editor/")).url.path == SIGN_IN_PATH


async def test_grant_editor_lets_an_address_request_a_code(browser, mailer, run_command):
    await run_command("grant-editor", "Second@Example.com")

    await submit_form(browser, SIGN_IN_PATH, email="second@example.com")

    assert "second@example.com" in mailer.last_codes


async def test_revoke_editor_ends_the_session(editor, run_command):
    await run_command("revoke-editor", EDITOR_EMAIL)

    assert (await editor.get("/editor/")).url.path == SIGN_IN_PATH


async def test_pages_forbid_inline_scripts(browser):
    page = await browser.get(SIGN_IN_PATH)

    assert page.headers["content-security-policy"].startswith("default-src 'self';")


async def test_back_office_is_absent_from_the_api_description(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/editor")] == []
