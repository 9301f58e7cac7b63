from uuid import uuid4

import pytest

from tests.support.accounts import add_subscription, create_bearer_headers
from tests.support.case_files import build_case_files, build_translation_files, replace_text
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from true_crime_story.cases.schemas import CaseDetail, CaseFile, Chapter
from true_crime_story.clock import WEEK

LOCKED_SECTIONS = ("timeline", "places", "theories")


@pytest.fixture
async def partly_translated_case(publish_case):
    files = build_case_files() | build_translation_files("de", "Das Licht")
    files["de/case.yaml"] = (
        files["de/case.yaml"].partition("evidence:")[0] + "verdict:\n  options:\n    wave: Welle\n"
    )
    return await publish_case(files=files)


def build_path(template, case):
    return template.format(case_id=case.id, chapter_id=case.chapters[0].id)


@pytest.mark.parametrize(
    ("template", "schema"),
    [
        ("/cases/{case_id}", CaseDetail),
        ("/chapters/{chapter_id}", Chapter),
        ("/casefiles/{case_id}", CaseFile),
    ],
)
async def test_reply_matches_its_declared_schema(client, case, account, template, schema):
    body = (await client.get(build_path(template, case), headers=account.headers)).json()

    assert schema.model_validate(body).model_dump(mode="json") == body


@pytest.mark.parametrize(
    "template", ["/cases/{case_id}", "/chapters/{chapter_id}", "/casefiles/{case_id}"]
)
async def test_scheduled_case_answers_like_an_unknown_one(client, publish_case, account, template):
    case = await publish_case(release_at=WEEK_START + WEEK)
    unknown_path = template.format(case_id=uuid4(), chapter_id=uuid4())

    scheduled = await client.get(build_path(template, case), headers=account.headers)
    unknown = await client.get(unknown_path, headers=account.headers)

    assert (scheduled.status_code, scheduled.content) == (404, unknown.content)


async def test_malformed_case_id_is_not_found(client):
    response = await client.get("/cases/not-an-id")

    assert get_error(response) == (404, "case_not_found")


async def test_guest_sees_the_chapters_past_the_free_ones_as_locked(client, case):
    chapters = (await client.get(f"/cases/{case.id}")).json()["chapters"]

    assert [chapter["isLocked"] for chapter in chapters] == [False, False, True]


async def test_account_sees_no_chapter_as_locked(client, older_case, account):
    response = await client.get(f"/cases/{older_case.id}", headers=account.headers)

    assert [chapter["isLocked"] for chapter in response.json()["chapters"]] == [False] * 3


async def test_untranslated_verdict_label_is_english(client, partly_translated_case):
    response = await client.get(f"/cases/{partly_translated_case.id}?lang=de")

    labels = [option["label"] for option in response.json()["verdictOptions"]]
    assert labels == ["Welle", "The wind", "A quarrel"]


async def test_guest_reads_a_free_chapter_with_its_note_and_illustration(client, case):
    chapter = (await client.get(f"/chapters/{case.chapters[0].id}")).json()

    assert [block["kind"] for block in chapter["body"]] == [
        "paragraph",
        "file_note",
        "illustration",
    ]
    assert chapter["fileNotes"] == [{"anchor": 33, "text": "One coat was left."}]
    assert chapter["illustrations"][0]["caption"] == "The west landing."


async def test_guest_is_refused_a_locked_chapter(client, case):
    response = await client.get(f"/chapters/{case.chapters[2].id}")

    assert get_error(response) == (403, "account_required")


async def test_account_reads_the_last_chapter_of_an_older_case(client, older_case, account):
    response = await client.get(f"/chapters/{older_case.chapters[2].id}", headers=account.headers)

    assert response.json()["title"] == "Theories"


async def test_invalid_token_gets_no_guest_content(client, case):
    headers = create_bearer_headers("invalid")

    response = await client.get(f"/chapters/{case.chapters[0].id}", headers=headers)

    assert get_error(response) == (401, "session_expired")


async def test_correction_is_served_under_the_same_chapter_id(client, case, publish_case):
    path = "en/02-the-search.md"

    await publish_case(files=replace_text(build_case_files(), path, "island", "cliffs"))

    chapter = (await client.get(f"/chapters/{case.chapters[1].id}")).json()
    assert (chapter["revision"], chapter["body"][0]["text"]) == (2, "They searched the cliffs.")


async def test_guest_is_refused_the_case_file(client, case):
    response = await client.get(f"/casefiles/{case.id}")

    assert get_error(response) == (403, "account_required")


async def test_account_gets_the_whole_file_of_the_weekly_case(client, case, account):
    case_file = (await client.get(f"/casefiles/{case.id}", headers=account.headers)).json()

    assert case_file["timeline"] == [{"date": "1900-12-26", "event": "The relief boat arrives."}]
    assert [place["latitude"] for place in case_file["places"]] == [58.288, None]
    assert case_file["theories"][0]["againstPoints"] == ["The sea was calm."]


async def test_account_gets_only_the_evidence_of_an_older_case(client, older_case, account):
    case_file = (await client.get(f"/casefiles/{older_case.id}", headers=account.headers)).json()

    assert [item["title"] for item in case_file["evidence"]] == ["One coat"]
    assert [case_file[section] for section in LOCKED_SECTIONS] == [None, None, None]


async def test_subscriber_gets_the_whole_file_of_an_older_case(
    client, older_case, account, database, clock
):
    await add_subscription(database, account, until=clock.now + WEEK)

    case_file = (await client.get(f"/casefiles/{older_case.id}", headers=account.headers)).json()

    assert all(case_file[section] for section in LOCKED_SECTIONS)


async def test_untranslated_case_file_is_english(client, partly_translated_case, account):
    path = f"/casefiles/{partly_translated_case.id}?lang=de"

    case_file = (await client.get(path, headers=account.headers)).json()

    assert (case_file["language"], case_file["isFallback"]) == ("en", True)
