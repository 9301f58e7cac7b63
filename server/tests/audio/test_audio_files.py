import hashlib
from datetime import datetime, timedelta

import pytest
from httpx2 import URL

from tests.support.case_files import build_mp3
from tests.support.errors import get_error

AUDIO_PATH = "audio/en/calm/01.mp3"
INVALID_URL_ERROR = (403, "invalid_audio_url")


@pytest.fixture
def content(case_files):
    return case_files[AUDIO_PATH]


async def test_signed_url_serves_the_file_without_a_token(client, track, content):
    response = await client.get(track["url"])

    assert (response.headers["Content-Type"], response.content) == ("audio/mpeg", content)


async def test_file_is_kept_out_of_shared_caches(client, track):
    response = await client.get(track["url"])

    assert response.headers["Cache-Control"] == "private"


async def test_head_request_gives_the_size(client, track):
    response = await client.head(track["url"])

    assert int(response.headers["Content-Length"]) == track["sizeBytes"]


async def test_range_request_gets_only_those_bytes(client, track, content):
    response = await client.get(track["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, content[:2])
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(content)}"


async def test_range_past_the_end_is_not_satisfiable(client, track, content):
    response = await client.get(track["url"], headers={"Range": f"bytes={len(content)}-"})

    assert response.status_code == 416


async def test_download_resumes_from_a_renewed_url(
    client, track, content, request_audio, case, clock
):
    clock.now += timedelta(days=1)
    [renewed_track] = (await request_audio(case.chapters[0])).json()["items"]
    headers = {"Range": "bytes=1000-", "If-Range": f'"{track["contentHash"]}"'}

    response = await client.get(renewed_track["url"], headers=headers)

    assert (response.status_code, response.content) == (206, content[1000:])


async def test_download_of_a_replaced_file_restarts(
    client, track, request_audio, publish_case, case_files
):
    new_content = build_mp3(5)
    case = await publish_case(files=case_files | {AUDIO_PATH: new_content})
    [new_track] = (await request_audio(case.chapters[0])).json()["items"]
    headers = {"Range": "bytes=1000-", "If-Range": f'"{track["contentHash"]}"'}

    response = await client.get(new_track["url"], headers=headers)

    assert (response.status_code, response.content) == (200, new_content)


async def test_playing_url_keeps_its_content_after_a_replacement(
    client, track, content, publish_case, case_files
):
    await publish_case(files=case_files | {AUDIO_PATH: build_mp3(5)})

    response = await client.get(track["url"])

    assert response.content == content


@pytest.mark.parametrize(("seconds_left", "expected"), [(1, (200, None)), (0, INVALID_URL_ERROR)])
async def test_url_works_until_it_expires(
    client, request_audio, case, clock, seconds_left, expected
):
    audio = (await request_audio(case.chapters[0])).json()
    clock.now = datetime.fromisoformat(audio["expiresAt"]) - timedelta(seconds=seconds_left)

    response = await client.get(audio["items"][0]["url"])

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("name", "value"), [("expires", "9999999999"), ("signature", "0" * 64), ("signature", "é")]
)
async def test_changed_parameter_is_refused(client, track, name, value):
    response = await client.get(URL(track["url"]).copy_set_param(name, value))

    assert get_error(response) == INVALID_URL_ERROR


async def test_signature_opens_no_other_stored_file(client, track, case_files):
    chapter_hash = hashlib.sha256(case_files["en/03-theories.md"].encode()).hexdigest()

    response = await client.get(track["url"].replace(track["contentHash"], chapter_hash))

    assert get_error(response) == INVALID_URL_ERROR


async def test_url_without_its_query_is_refused(client, track):
    response = await client.get(URL(track["url"]).path)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("name_template", ["{}", "{}.mp3", "{}.json", "..%2Fsources%2F{}"])
async def test_illustration_route_serves_no_audio(client, track, name_template):
    file_name = name_template.format(track["contentHash"])

    response = await client.get(f"/media/illustrations/{file_name}")

    assert get_error(response) == (404, "not_found")
