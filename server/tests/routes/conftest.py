"""The accounts and records that tests/support/route_table.py describes."""

import io
import json
from contextlib import AsyncExitStack
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient

from tests.support.accounts import add_subscription
from tests.support.back_office import EDITOR_EMAIL, sign_in_editor
from tests.support.case_files import add_audio_files, build_case_files, write_archive
from tests.support.clock import WEEK_START
from tests.support.route_table import READER_WRITES, ROLES
from true_crime_story.back_office.dependencies import COOKIE_NAME
from true_crime_story.back_office.editors import compute_csrf_token, grant_editor_role
from true_crime_story.clock import WEEK


def build_files_with_audio(slug):
    return add_audio_files(build_case_files(slug), "en", {"calm": "Calm voice"})


def encode_text(text, *_arguments):
    return quote(str(text), errors="surrogatepass")


@pytest.fixture
async def case(publish_case):
    return await publish_case(files=build_files_with_audio("older"), release_at=WEEK_START - WEEK)


@pytest.fixture
async def clients_by_role(app, database, sign_in, mailer, clock):
    """Each has a back-office cookie, which is a session only for the editor."""
    async with AsyncExitStack() as stack:
        clients = {}
        for role in ROLES:
            client = AsyncClient(transport=ASGITransport(app), base_url="https://test")
            clients[role] = await stack.enter_async_context(client)
            await client.get("/editor/sign-in")
            if role != "guest":
                account = await sign_in(email=f"{role.replace(' ', '-')}@example.com")
                client.headers.update(account.headers)
            if role == "subscriber":
                await add_subscription(database, account, until=clock.now + WEEK)
        async with database.begin_transaction() as session:
            await grant_editor_role(session, email=EDITOR_EMAIL, now=clock.now)
        await sign_in_editor(clients["editor"], mailer)
        yield clients


@pytest.fixture
def get_csrf_field(settings):
    def get_csrf_field(client):
        cookie = client.cookies[COOKIE_NAME]
        return {"csrf_token": compute_csrf_token(cookie, secret=settings.session_secret)}

    return get_csrf_field


@pytest.fixture
async def route_values(case, publish_case, clients_by_role, get_csrf_field, clock):
    draft = await publish_case(files=build_files_with_audio("draft"), release_at=None)
    editor = clients_by_role["editor"]
    archive = write_archive(io.BytesIO(), build_case_files("uploaded")).getvalue()
    upload = await editor.post(
        "/editor/uploads", data=get_csrf_field(editor), files={"archive": ("case.zip", archive)}
    )
    return {
        "case_id": case.id,
        "chapter_id": case.chapters[0].id,
        "draft_chapter_id": draft.chapters[0].id,
        "email": "reader@example.com",
        "file_name": case.translations[0].cover_illustration["imageUrl"].rpartition("/")[2],
        "friday": (WEEK_START + WEEK).date(),
        "highlight_id": uuid4(),
        "language": "en",
        "locked_chapter_id": case.chapters[2].id,
        "now": clock.now.isoformat(),
        "number": 1,
        "option_id": case.verdict_options[0].id,
        "path": "en/01-no-answer.md",
        "slug": draft.slug,
        "store": "app_store",
        "token": "device-token",
        "upload_id": upload.headers["Location"].rpartition("/")[2],
        "voice_id": "calm",
    }


@pytest.fixture
async def send_row(clients_by_role, route_values, get_csrf_field):
    """`await send_row(row, role)`. It encodes the request itself, as httpx refuses some values."""

    def fill_values(fields):
        return {
            name: value.format(**route_values) if isinstance(value, str) else value
            for name, value in fields.items()
        }

    async def send_row(row, role):
        client = clients_by_role[role]
        method, path = row.route.split()
        path_values = route_values | fill_values(row.path_values)
        url = path.format(**{name: encode_text(value) for name, value in path_values.items()})
        if row.query:
            url += f"?{urlencode(fill_values(row.query), quote_via=encode_text)}"
        if row.json is not None:
            media_type, content = "application/json", json.dumps(fill_values(row.json))
        else:
            form = fill_values(row.form) | get_csrf_field(client)
            media_type = "application/x-www-form-urlencoded"
            content = urlencode(form, quote_via=encode_text)
        headers = {"Content-Type": media_type}
        return await client.request(method, url, content=content, headers=headers)

    for row in READER_WRITES:
        (await send_row(row, "reader")).raise_for_status()
    return send_row
