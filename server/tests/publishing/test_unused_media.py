import shutil
from functools import partial
from uuid import uuid4

import anyio
import pytest
from sqlalchemy import delete

from dev.databases import create_temporary_database
from tests.support.case_files import add_audio_files, build_case_files, build_svg, write_archive
from true_crime_story.back_office.pending_uploads import UploadStorage
from true_crime_story.cases.models import Case
from true_crime_story.database import open_database
from true_crime_story.media.storage import MediaStorage
from true_crime_story.migrations.runner import upgrade_database
from true_crime_story.publishing.case_rows import CaseRowBuilder
from true_crime_story.publishing.commands import import_files
from true_crime_story.publishing.source_files import open_source_files
from true_crime_story.publishing.unused_media import RETENTION_PERIOD, purge_unused_media

ORIGINAL_FILES = add_audio_files(build_case_files(), "en", {"ada": "Ada"})
CORRECTED_FILES = build_case_files() | {"illustrations/cover.svg": build_svg('<path d="M0 0H9"/>')}


@pytest.fixture
def storage(settings):
    return MediaStorage(settings.media_directory)


@pytest.fixture
def run_purge(database, storage, clock):
    return partial(purge_unused_media, database, storage, clock)


@pytest.fixture
def purge_after_retention(database, storage, clock):
    async def purge_after_retention(database=database):
        await purge_unused_media(database, storage, clock)
        clock.now += RETENTION_PERIOD
        await purge_unused_media(database, storage, clock)

    return purge_after_retention


@pytest.fixture
async def original_paths(publish_case, storage):
    await publish_case(files=ORIGINAL_FILES)
    return storage.list_file_paths()


@pytest.fixture
def other_database_url(database_url):
    with create_temporary_database(database_url, purpose="test") as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def other_database(other_database_url):
    async with open_database(other_database_url) as database:
        yield database


@pytest.fixture
def import_into_other_database(settings, other_database_url, tmp_path, clock):
    """Uses the same media directory as `publish_case`."""
    other_settings = settings.model_copy(update={"database_url": other_database_url})

    async def import_into_other_database(files):
        with open_source_files(write_archive(tmp_path / "other.zip", files)) as source_files:
            await import_files(other_settings, source_files, None, clock.now)

    return import_into_other_database


@pytest.fixture
def delete_registrations(settings):
    """Gives the state of a directory from an earlier release, or after a restore."""
    return partial(shutil.rmtree, settings.media_directory / "databases", ignore_errors=True)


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


async def test_empty_database_deletes_nothing(
    original_paths, other_database, storage, delete_registrations, purge_after_retention
):
    delete_registrations()

    await purge_after_retention(other_database)

    assert storage.list_file_paths() == original_paths


async def test_files_that_another_database_imported_are_kept(
    original_paths, import_into_other_database, storage, purge_after_retention
):
    await import_into_other_database(CORRECTED_FILES)
    expected_paths = storage.list_file_paths()

    await purge_after_retention()

    assert storage.list_file_paths() == expected_paths


async def test_purge_registers_a_database_that_imports_nothing(
    original_paths,
    other_database,
    import_into_other_database,
    storage,
    delete_registrations,
    run_purge,
    purge_after_retention,
):
    delete_registrations()
    await run_purge()
    await import_into_other_database(CORRECTED_FILES)

    await purge_after_retention(other_database)

    assert storage.list_file_paths() >= original_paths


async def test_restored_database_purges_once_the_registrations_are_deleted(
    original_paths,
    other_database,
    import_into_other_database,
    storage,
    delete_registrations,
    purge_after_retention,
):
    await import_into_other_database(CORRECTED_FILES)
    delete_registrations()

    await purge_after_retention(other_database)

    assert original_paths - storage.list_file_paths()


@pytest.mark.usefixtures("original_paths")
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
