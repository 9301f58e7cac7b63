import pytest

from tests.support.case_files import add_audio_files, build_case_files


@pytest.fixture
def case_files():
    """A case whose first English chapter has one voice."""
    return add_audio_files(build_case_files(), "en", {"calm": "Calm voice"})


@pytest.fixture
async def case(publish_case, case_files):
    return await publish_case(files=case_files)


@pytest.fixture
def request_audio(client, account):
    async def request_audio(chapter):
        return await client.get(f"/chapters/{chapter.id}/audio", headers=account.headers)

    return request_audio


@pytest.fixture
async def track(request_audio, case):
    [track] = (await request_audio(case.chapters[0])).json()["items"]
    return track
