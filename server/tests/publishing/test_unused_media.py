from functools import partial
from uuid import uuid4

import anyio
import pytest
from sqlalchemy import delete

from tests.support.case_files import add_audio_files, build_case_files, build_svg, write_archive
from true_crime_story.back_office.pending_uploads import UploadStorage
from true_crime_story.cases.models import Case
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_rows import CaseRowBuilder
from true_crime_story.publishing.unused_media import (
    RETENTION_PERIOD,
    purge_unused_media,
)

ORIGINAL_FILES = add_audio_files(build_case_files(), "en", {"ada": "Ada"})
CORRECTED_FILES = build_case_files() | {"illustrations/cover.svg": build_svg('<path d="M0 0H9"/>')}


@pytest.fixture
def storage(settings):
    return MediaStorage(settings.media_directory)


@pytest.fixture
def run_purge(database, storage, clock):
    return partial(purge_unused_media, database, storage, clock)


@pytest.fixture
def purge_after_retention(run_purge, clock):
    async def purge_after_retention():
        await run_purge()
        clock.now += RETENTION_PERIOD
        await run_purge()

    return purge_after_retention


@pytest.fixture
async def original_paths(publish_case, storage):
    await publish_case(files=ORIGINAL_FILES)
    return storage.list_file_paths()


async def test_files_of_a_case_are_kept(original_paths, storage, purge_after_retention):
    await purge_after_retention()

    assert storage.list_file_paths() == original_paths


async def test_files_that_a_correction_replaced_are_deleted(
    publish_case, storage, purge_after_retention
):
    await publish_case(files=CORRECTED_FILES)
    expected_paths = storage.list_file_paths()
    await publish_case(files=ORIGINAL_FILES)
    await publish_case(files=CORRECTED_FILES)

    await purge_after_retention()

    assert storage.list_file_paths() == expected_paths


async def test_deleted_draft_loses_only_the_files_that_no_other_case_shares(
    original_paths, publish_case, database, storage, purge_after_retention
):
    draft = await publish_case("draft", release_at=None)
    async with database.begin_transaction() as session:
        await session.execute(delete(Case).where(Case.id == draft.id))

    await purge_after_retention()

    assert storage.list_file_paths() == original_paths


async def test_replaced_files_are_kept_during_the_retention_period(
    original_paths, publish_case, storage, clock, run_purge
):
    clock.advance(days=365)
    await publish_case(files=CORRECTED_FILES)
    await run_purge()
    clock.advance(days=29)

    await run_purge()

    assert storage.list_file_paths() >= original_paths


async def test_reuse_between_two_runs_restarts_the_retention_period(
    original_paths, publish_case, storage, clock, run_purge
):
    await publish_case(files=CORRECTED_FILES)
    await run_purge()
    clock.now += RETENTION_PERIOD
    await publish_case(files=ORIGINAL_FILES)
    await publish_case(files=CORRECTED_FILES)

    await run_purge()

    assert storage.list_file_paths() >= original_paths


async def test_nothing_is_deleted_during_an_import(
    original_paths, publish_case, storage, clock, run_purge, monkeypatch
):
    await publish_case(files=CORRECTED_FILES)
    await run_purge()
    clock.now += RETENTION_PERIOD
    build_case = CaseRowBuilder.build_case

    def build_case_then_purge(builder):
        case = build_case(builder)
        anyio.from_thread.run(run_purge)
        return case

    monkeypatch.setattr(CaseRowBuilder, "build_case", build_case_then_purge)

    await publish_case(files=ORIGINAL_FILES)

    assert storage.list_file_paths() >= original_paths


async def test_files_of_a_pending_upload_are_kept(settings, tmp_path, clock, purge_after_retention):
    upload_storage = UploadStorage(settings.media_directory)
    with write_archive(tmp_path / "case.zip", ORIGINAL_FILES).open("rb") as archive:
        upload = upload_storage.create_upload(
            archive,
            file_name="case.zip",
            user_id=uuid4(),
            target_slug=None,
            target_files={},
            now=clock.now,
        )

    await purge_after_retention()

    files = upload_storage.list_files(upload)
    assert {path for path, file in files.items() if file.exists()} == set(ORIGINAL_FILES)
