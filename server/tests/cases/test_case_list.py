import pytest

from tests.support.accounts import add_subscription
from tests.support.case_files import build_case_files, build_translation_files, replace_text
from tests.support.clock import WEEK_START
from tests.support.unlocks import unlock_case
from true_crime_story.access.service import GUEST_ACCESS
from true_crime_story.cases.schemas import CaseList
from true_crime_story.clock import WEEK


async def list_fields(client, *field_names, **request_options):
    items = (await client.get("/cases", **request_options)).json()["items"]
    return [tuple(item[name] for name in field_names) for item in items]


async def fetch_conditional_headers(client, account):
    response = await client.get("/cases", headers=account.headers)
    return {**account.headers, "If-None-Match": response.headers["ETag"]}


async def test_list_has_the_released_cases_numbered_and_newest_first(client, publish_case):
    await publish_case("weekly")
    await publish_case("older", release_at=WEEK_START - WEEK)
    await publish_case("scheduled", release_at=WEEK_START + WEEK)
    await publish_case("draft", release_at=None)

    assert await list_fields(client, "slug", "number") == [("weekly", 2), ("older", 1)]


async def test_list_matches_its_declared_schema(client, publish_case):
    await publish_case()

    body = (await client.get("/cases")).json()

    assert CaseList.model_validate(body).model_dump(mode="json") == body


async def test_case_is_listed_from_the_instant_of_its_release(client, publish_case, clock):
    case = await publish_case(release_at=WEEK_START + WEEK)
    assert await list_fields(client, "slug") == []

    clock.now = case.release_at

    assert await list_fields(client, "slug") == [("dark-light",)]


async def test_list_carries_the_access_of_the_reader(client, publish_case, account):
    await publish_case("weekly")
    await publish_case("older", release_at=WEEK_START - WEEK)

    rows = await list_fields(client, "access", headers=account.headers)

    assert [access["badge"] for (access,) in rows] == ["open", "premium"]


@pytest.mark.parametrize("premium_until", [None, WEEK_START + 4 * WEEK])
async def test_list_and_case_agree_on_access(
    client, database, publish_case, account, premium_until
):
    cases = [
        await publish_case(f"age-{age}", release_at=WEEK_START - age * WEEK) for age in range(4)
    ]
    (await unlock_case(client, account, cases[2])).raise_for_status()
    if premium_until:
        await add_subscription(database, account, until=premium_until)

    rows = await list_fields(client, "access", headers=account.headers)

    responses = [await client.get(f"/cases/{case.id}", headers=account.headers) for case in cases]
    assert rows == [(response.json()["access"],) for response in responses]


async def test_each_subscriber_gets_their_own_period_end(client, database, publish_case, sign_in):
    await publish_case(release_at=WEEK_START - WEEK)
    first_account, second_account = await sign_in(), await sign_in()
    await add_subscription(database, first_account, until=WEEK_START + WEEK)
    await add_subscription(database, second_account, until=WEEK_START + 2 * WEEK)
    await client.get("/cases", headers=first_account.headers)

    [(access,)] = await list_fields(client, "access", headers=second_account.headers)

    assert access["fullAccessUntil"] == "2030-03-15T00:00:00Z"


async def test_title_that_looks_like_an_access_stays_text(client, publish_case, account):
    title = GUEST_ACCESS.model_dump_json()
    await publish_case(
        files=replace_text(build_case_files(), "en/case.yaml", "The Dark Light", f"'{title}'")
    )

    assert await list_fields(client, "title", headers=account.headers) == [(title,)]


async def test_list_falls_back_to_english_case_by_case(client, publish_case):
    await publish_case(files=build_case_files() | build_translation_files("de", "Das Licht"))
    await publish_case("older", release_at=WEEK_START - WEEK)

    rows = await list_fields(client, "title", "language", "isFallback", params={"lang": "de"})

    assert rows == [("Das Licht", "de", False), ("The Dark Light", "en", True)]


async def test_unchanged_list_answers_not_modified(client, publish_case):
    await publish_case()
    entity_tag = (await client.get("/cases")).headers["ETag"]

    response = await client.get("/cases", headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


async def test_correction_invalidates_the_entity_tag(client, publish_case):
    await publish_case()
    headers = {"If-None-Match": (await client.get("/cases")).headers["ETag"]}

    await publish_case(files=replace_text(build_case_files(), "en/case.yaml", "Dark", "Dim"))

    assert await list_fields(client, "title", headers=headers) == [("The Dim Light",)]


async def test_unlock_invalidates_the_entity_tag(client, publish_case, account):
    await publish_case("weekly")
    older_case = await publish_case("older", release_at=WEEK_START - WEEK)
    headers = await fetch_conditional_headers(client, account)

    (await unlock_case(client, account, older_case)).raise_for_status()

    assert (await client.get("/cases", headers=headers)).status_code == 200


async def test_end_of_the_free_week_invalidates_the_entity_tag(client, case, account, clock):
    headers = await fetch_conditional_headers(client, account)

    clock.now = case.release_at + WEEK

    assert (await client.get("/cases", headers=headers)).status_code == 200


async def test_guest_entity_tag_does_not_match_for_an_account(client, publish_case, account):
    await publish_case()
    entity_tag = (await client.get("/cases")).headers["ETag"]

    response = await client.get("/cases", headers={**account.headers, "If-None-Match": entity_tag})

    assert response.status_code == 200


async def test_list_is_compressed_only_for_a_client_that_accepts_gzip(client, publish_case):
    await publish_case()

    compressed = await client.get("/cases", headers={"Accept-Encoding": "gzip"})
    plain = await client.get("/cases", headers={"Accept-Encoding": "identity"})

    assert [item.headers.get("Content-Encoding") for item in (compressed, plain)] == ["gzip", None]
    assert compressed.json() == plain.json()
