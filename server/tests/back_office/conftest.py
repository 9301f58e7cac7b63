import pytest
from httpx2 import ASGITransport, AsyncClient

from tests.support.back_office import EDITOR_EMAIL, sign_in_editor
from true_crime_story.back_office.editors import grant_editor_role


def create_browser(app, **options):
    return AsyncClient(
        transport=ASGITransport(app), base_url="https://test", follow_redirects=True, **options
    )


@pytest.fixture
async def browser(app, database, clock):
    """Signed out. EDITOR_EMAIL has the editor role."""
    async with database.begin_transaction() as session:
        await grant_editor_role(session, email=EDITOR_EMAIL, now=clock.now)
    async with create_browser(app) as browser:
        yield browser


@pytest.fixture
async def editor(browser, mailer):
    """A browser that is signed in."""
    await sign_in_editor(browser, mailer)
    return browser


@pytest.fixture
async def editor_on_second_app(second_app, editor):
    async with create_browser(second_app, cookies=editor.cookies) as browser:
        yield browser


@pytest.fixture
def fetch_as_reader(app, client):
    async def fetch_as_reader(path, **options):
        await app.state.catalog.refresh_cases()
        return (await client.get(path, **options)).json()

    return fetch_as_reader


@pytest.fixture
async def draft(publish_case):
    return await publish_case("draft", release_at=None)
