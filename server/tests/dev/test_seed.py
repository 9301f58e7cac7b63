import shutil
from datetime import timedelta

import pytest

from dev.identity_verifier import DevLogin
from dev.seed import SeedError, seed_database
from tests.support.accounts import create_bearer_headers
from tests.support.case_files import build_case_files, replace_text, write_directory
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from true_crime_story.clock import WEEK


@pytest.fixture
def cases_directory(tmp_path):
    write_directory(tmp_path / "cases" / "flannan-isles", build_case_files("flannan-isles"))
    return tmp_path / "cases"


@pytest.fixture
def seed(app, settings, clock, cases_directory):
    async def seed():
        await seed_database(settings, now=clock.now, cases_directory=cases_directory)
        await app.state.catalog.refresh_cases()

    return seed


async def post_test_login(client, identity_token):
    nonce = (await client.post("/auth/nonce")).json()["nonce"]
    body = {"provider": "apple", "identityToken": identity_token, "nonce": nonce}
    return await client.post("/auth/platform", json=body)


async def get_as(client, login, path):
    token = (await post_test_login(client, login)).json()["token"]
    return (await client.get(path, headers=create_bearer_headers(token))).json()


@pytest.mark.parametrize("now", [WEEK_START, WEEK_START + WEEK - timedelta(seconds=1)], ids=str)
async def test_release_dates_surround_the_current_week(client, seed, cases_directory, clock, now):
    for slug in ("mary-celeste", "isdal-woman"):
        write_directory(cases_directory / slug, build_case_files(slug))
    clock.now = now

    await seed()

    cases = (await get_as(client, DevLogin.NEW_READER, "/cases"))["items"]
    badges = [(case["slug"], case["access"]["badge"]) for case in cases]
    assert badges == [("flannan-isles", "open"), ("mary-celeste", "premium")]
    assert (await client.get("/schedule")).json()["nextReleaseAt"] == "2030-03-08T00:00:00Z"


async def test_unchanged_case_is_skipped_in_a_later_week(seed, clock, capfd):
    await seed()
    clock.advance(weeks=1)

    await seed()

    assert capfd.readouterr().out.count("Imported flannan-isles") == 1


async def test_changed_case_is_imported_again(client, seed, cases_directory):
    await seed()
    files = replace_text(build_case_files("flannan-isles"), "en/case.yaml", "Dark", "Lost")
    write_directory(cases_directory / "flannan-isles", files)

    await seed()

    assert (await client.get("/cases")).json()["items"][0]["title"] == "The Lost Light"


async def test_deleted_media_directory_is_filled_again(client, seed, settings):
    await seed()
    shutil.rmtree(settings.media_directory)

    await seed()

    [case] = (await client.get("/cases")).json()["items"]
    assert (await client.get(case["cover"]["imageUrl"])).status_code == 200


async def test_invalid_case_is_reported_by_slug_and_file(seed, cases_directory):
    (cases_directory / "flannan-isles" / "illustrations" / "landing.svg").unlink()

    with pytest.raises(SeedError, match=r"(?s)flannan-isles: .*landing\.svg"):
        await seed()


async def test_subscriber_login_has_premium(client, seed):
    await seed()

    assert (await get_as(client, DevLogin.SUBSCRIBER, "/me"))["premiumUntil"] is not None


async def test_reader_login_has_progress(client, seed):
    await seed()

    assert len((await get_as(client, DevLogin.READER_WITH_HISTORY, "/progress"))["items"]) == 1


async def test_other_identity_tokens_are_refused(client):
    response = await post_test_login(client, "someone@example.com")

    assert get_error(response) == (400, "invalid_identity_token")
