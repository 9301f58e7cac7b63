import shutil
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from dev.seed import SeedError, seed_database
from dev.seed_cases import PendingImport, get_seed_week_start, list_pending_imports
from tests.support.case_files import (
    build_case_files,
    build_mp3,
    build_translation_files,
    write_directory,
)
from tests.support.clock import WEEK_START
from tests.support.rows import count_rows
from true_crime_story.clock import WEEK
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_rows import get_case_id
from true_crime_story.votes.models import Vote, VoteCount

SLUG = "flannan-isles"


@pytest.fixture
def cases_directory(tmp_path):
    return write_directory(tmp_path / "cases" / SLUG, build_case_files(SLUG)).parent


@pytest.fixture
def audio_directory(tmp_path):
    return tmp_path / "audio"


@pytest.fixture
def run_seed(settings, cases_directory, audio_directory):
    return partial(
        seed_database, settings, cases_directory=cases_directory, audio_directory=audio_directory
    )


@pytest.fixture
async def imported_case(publish_case):
    return await publish_case(SLUG)


@pytest.fixture
def list_imports(database, settings, cases_directory, audio_directory):
    async def list_imports():
        async with database.begin_transaction() as session:
            return await list_pending_imports(
                session,
                storage=MediaStorage(settings.media_directory),
                cases_directory=cases_directory,
                audio_directory=audio_directory,
                week_start=WEEK_START,
            )

    return list_imports


async def test_release_dates_surround_the_current_week(app, client, run_seed, cases_directory):
    for slug in ("mary-celeste", "isdal-woman"):
        write_directory(cases_directory / slug, build_case_files(slug))
    end_of_thursday = WEEK_START + WEEK - timedelta(seconds=1)

    await run_seed(now=end_of_thursday)

    await app.state.catalog.refresh_cases()
    cases = (await client.get("/cases")).json()["items"]
    releases = [(case["slug"], case["releaseAt"][:10]) for case in cases]
    assert releases == [(SLUG, "2030-03-01"), ("mary-celeste", "2030-02-22")]
    assert (await client.get("/schedule")).json()["nextReleaseAt"] == "2030-03-08T00:00:00Z"


@pytest.mark.usefixtures("database")
async def test_invalid_case_is_reported_by_slug_and_file(run_seed, clock, cases_directory):
    (cases_directory / SLUG / "illustrations" / "landing.svg").unlink()

    with pytest.raises(SeedError, match=r"(?s)flannan-isles: .*landing\.svg"):
        await run_seed(now=clock.now)


@pytest.mark.usefixtures("imported_case")
async def test_later_seeding_keeps_the_week_of_the_first(database):
    async with database.begin_transaction() as session:
        week_start = await get_seed_week_start(session, now=WEEK_START + 3 * WEEK)

    assert week_start == WEEK_START


@pytest.mark.usefixtures("imported_case")
async def test_unchanged_case_is_skipped(list_imports):
    assert await list_imports() == []


@pytest.mark.usefixtures("imported_case")
async def test_changed_case_is_imported_again_with_its_date(list_imports, cases_directory):
    write_directory(cases_directory / SLUG, {"en/03-theories.md": "# Theories\n\nThe wind.\n"})

    assert await list_imports() == [PendingImport(cases_directory / SLUG, release_at=None)]


@pytest.mark.usefixtures("imported_case")
async def test_case_is_imported_again_after_its_media_was_deleted(list_imports, settings):
    shutil.rmtree(settings.media_directory)

    assert len(await list_imports()) == 1


@pytest.mark.usefixtures("imported_case")
async def test_repeated_seeding_counts_each_sample_vote_once(run_seed, clock, database):
    for _ in range(2):
        await run_seed(now=clock.now)

    async with database.connect_autocommit() as connection:
        total_count = await connection.scalar(select(func.sum(VoteCount.vote_count)))
    assert total_count == await count_rows(database, Vote) > 0


async def test_sample_audio_is_served_under_its_translated_name(
    app, client, account, clock, run_seed, cases_directory, audio_directory
):
    write_directory(cases_directory / SLUG, build_translation_files("de", "Das dunkle Licht"))
    write_directory(audio_directory / SLUG, {"de/male/01-no-answer.mp3": build_mp3(3)})

    await run_seed(now=clock.now)

    await app.state.catalog.refresh_cases()
    case = (await client.get(f"/cases/{get_case_id(SLUG)}?lang=de")).json()
    audio = await client.get(
        f"/chapters/{case['chapters'][0]['id']}/audio", headers=account.headers
    )
    assert [track["name"] for track in audio.json()["items"]] == ["Männerstimme"]


@pytest.mark.usefixtures("imported_case")
async def test_new_sample_audio_is_imported(list_imports, audio_directory):
    write_directory(audio_directory / SLUG, {"en/male/01-no-answer.mp3": build_mp3(3)})

    assert len(await list_imports()) == 1


async def test_case_with_unchanged_audio_is_skipped(run_seed, list_imports, audio_directory, clock):
    write_directory(audio_directory / SLUG, {"en/male/01-no-answer.mp3": build_mp3(3)})

    await run_seed(now=clock.now)

    assert await list_imports() == []
