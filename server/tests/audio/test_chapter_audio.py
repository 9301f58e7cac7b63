import hashlib
from uuid import uuid4

import pytest

from tests.support.accounts import add_subscription
from tests.support.case_files import add_audio_files, build_mp3, build_translation_files
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.unlocks import unlock_case
from true_crime_story.clock import WEEK

AUDIO_PATH = "audio/en/calm/01.mp3"


def get_chapter(case, language, index):
    [chapter] = [item for item in case.chapters if (item.language, item.index) == (language, index)]
    return chapter


@pytest.fixture
async def older_case(publish_case, case_files):
    return await publish_case(files=case_files, release_at=WEEK_START - WEEK)


@pytest.fixture
def bilingual_files(case_files):
    return case_files | build_translation_files("de", "Das dunkle Licht")


async def test_track_describes_its_file(track, case_files):
    content = case_files[AUDIO_PATH]

    assert {key: value for key, value in track.items() if key != "url"} == {
        "voiceId": "calm",
        "name": "Calm voice",
        "mediaType": "audio/mpeg",
        "durationSec": 3,
        "sizeBytes": len(content),
        "contentHash": hashlib.sha256(content).hexdigest(),
    }


async def test_translation_lists_its_own_voices(request_audio, publish_case, bilingual_files):
    files = add_audio_files(bilingual_files, "de", {"calm": "Ruhig", "deep": "Tief"})
    case = await publish_case(files=files)

    audio = (await request_audio(get_chapter(case, "de", 0))).json()

    assert [track["name"] for track in audio["items"]] == ["Ruhig", "Tief"]
    assert audio["englishChapterId"] is None


async def test_translation_without_audio_names_the_english_chapter(
    request_audio, publish_case, bilingual_files
):
    case = await publish_case(files=bilingual_files)

    audio = (await request_audio(get_chapter(case, "de", 0))).json()

    assert (audio["items"], audio["englishChapterId"]) == ([], str(get_chapter(case, "en", 0).id))


@pytest.mark.parametrize("language", ["en", "de"])
async def test_english_chapter_without_audio_is_not_offered(
    request_audio, publish_case, bilingual_files, language
):
    case = await publish_case(files=bilingual_files)

    audio = (await request_audio(get_chapter(case, language, 1))).json()

    assert (audio["items"], audio["englishChapterId"]) == ([], None)


async def test_replaced_file_has_another_content_hash(
    request_audio, track, publish_case, case_files
):
    case = await publish_case(files=case_files | {AUDIO_PATH: build_mp3(5)})

    [new_track] = (await request_audio(case.chapters[0])).json()["items"]

    assert new_track["contentHash"] != track["contentHash"]


async def test_response_with_signed_urls_is_not_cached(request_audio, case):
    response = await request_audio(case.chapters[0])

    assert response.headers["Cache-Control"] == "no-store"


async def test_guest_gets_no_audio_of_a_free_chapter(client, case):
    response = await client.get(f"/chapters/{case.chapters[0].id}/audio")

    assert get_error(response) == (403, "account_required")


async def test_account_gets_no_audio_of_an_older_case(request_audio, older_case):
    response = await request_audio(older_case.chapters[0])

    assert get_error(response) == (403, "full_access_required")


async def test_premium_opens_an_older_case(request_audio, older_case, database, account, clock):
    await add_subscription(database, account, until=clock.now + WEEK)

    response = await request_audio(older_case.chapters[0])

    assert len(response.json()["items"]) == 1


async def test_weekly_unlock_opens_an_older_case(request_audio, older_case, client, account):
    await unlock_case(client, account, older_case)

    response = await request_audio(older_case.chapters[0])

    assert len(response.json()["items"]) == 1


async def test_scheduled_chapter_answers_as_an_unknown_one(
    request_audio, publish_case, case_files, client, account
):
    scheduled_case = await publish_case(files=case_files, release_at=WEEK_START + WEEK)

    response = await request_audio(scheduled_case.chapters[0])

    unknown_response = await client.get(f"/chapters/{uuid4()}/audio", headers=account.headers)
    assert get_error(response) == (404, "chapter_not_found")
    assert response.json() == unknown_response.json()
