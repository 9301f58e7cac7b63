import asyncio
from datetime import timedelta

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.case_files import (
    build_case_files,
    build_mp3,
    build_translation_files,
    replace_text,
    write_directory,
)
from tests.support.clock import WEEK_START
from tests.support.rows import count_rows
from true_crime_story.cases.models import Case, ChapterAudio
from true_crime_story.clock import WEEK
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.importer import import_case, load_source_files
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.scheduling import InvalidScheduleError
from true_crime_story.publishing.source_files import open_source_files

FILES = build_case_files()
CORRECTED_FILES = replace_text(FILES, "en/02-the-search.md", "island", "whole island")
GERMAN_FILES = build_translation_files("de", "Das dunkle Licht")
NEXT_FRIDAY = WEEK_START + WEEK


def list_ids(case):
    return [case.id, *(row.id for row in case.chapters + case.verdict_options)]


async def test_case_without_a_release_time_is_a_draft(publish_case):
    case = await publish_case(files=FILES, release_at=None)

    assert (case.status, case.release_at) == ("draft", None)


async def test_correction_raises_the_revision_and_keeps_ids_and_release_time(publish_case):
    original = await publish_case(files=FILES)

    corrected = await publish_case(files=CORRECTED_FILES, release_at=None)

    assert (corrected.revision, corrected.release_at) == (2, WEEK_START)
    assert list_ids(corrected) == list_ids(original)


async def test_import_of_the_same_content_keeps_the_revision(publish_case):
    await publish_case(files=FILES)

    case = await publish_case(files={name: text + "\r\n" for name, text in FILES.items()})

    assert case.revision == 1


async def test_concurrent_imports_of_a_new_case_store_it_once(publish_case):
    cases = await asyncio.gather(*(publish_case(files=FILES) for _ in range(3)))

    assert [case.revision for case in cases] == [1, 1, 1]


async def test_refused_import_leaves_the_stored_case_whole(publish_case):
    await publish_case(files=FILES)

    with pytest.raises(InvalidScheduleError):
        await publish_case(files=CORRECTED_FILES, release_at=NEXT_FRIDAY)

    assert (await publish_case(files=FILES)).revision == 1


async def test_connection_lost_before_the_commit_leaves_the_stored_case_whole(
    publish_case, database, settings, clock, tmp_path
):
    await publish_case(files=FILES)
    storage = MediaStorage(settings.media_directory)
    session = AsyncSession(database.write_engine)

    with open_source_files(write_directory(tmp_path / "correction", CORRECTED_FILES)) as files:
        await import_case(session, storage=storage, files=files, release_at=None, now=clock.now)
    await session.invalidate()

    assert (await publish_case(files=FILES)).revision == 1


async def test_stored_source_files_import_to_the_same_case(publish_case, database, settings, clock):
    case = await publish_case(files=FILES | GERMAN_FILES)
    storage = MediaStorage(settings.media_directory)

    async with database.begin_transaction() as session:
        files = await load_source_files(session, storage=storage, case_id=case.id)
        result = await import_case(
            session, storage=storage, files=files, release_at=None, now=clock.now
        )

    assert not result.is_changed


async def test_correction_without_an_audio_file_removes_its_row(publish_case, database):
    files = {**FILES, "en/case.yaml": FILES["en/case.yaml"] + "voices:\n  ada: Ada\n"}
    audio_files = {f"audio/en/ada/{number}.mp3": build_mp3(1) for number in (1, 2)}
    await publish_case(files=files | audio_files)

    await publish_case(files=files | {"audio/en/ada/1.mp3": build_mp3(2)})

    assert await count_rows(database, ChapterAudio) == 1


async def test_scheduled_case_can_lose_a_language_and_gain_a_chapter(publish_case):
    await publish_case(files=FILES | GERMAN_FILES, release_at=NEXT_FRIDAY)

    case = await publish_case(files=FILES | {"en/04.md": "# End\n\nText."}, release_at=None)

    assert [chapter.language for chapter in case.chapters] == ["en"] * 4


async def test_released_case_cannot_gain_a_chapter(publish_case):
    await publish_case(files=FILES)

    with pytest.raises(InvalidCaseError, match="cannot be added or removed"):
        await publish_case(files=FILES | {"en/04.md": "# End\n\nText."})


async def test_released_case_cannot_reorder_its_chapters(publish_case):
    await publish_case(files=FILES)
    files = dict(FILES)
    files["en/03-the-search.md"] = files.pop("en/02-the-search.md")
    files["en/02-theories.md"] = files.pop("en/03-theories.md")

    with pytest.raises(InvalidCaseError, match="cannot be reordered"):
        await publish_case(files=files)


async def test_released_case_cannot_lose_a_language(publish_case):
    await publish_case(files=FILES | GERMAN_FILES)

    with pytest.raises(InvalidCaseError, match="de: A language cannot be removed"):
        await publish_case(files=FILES)


async def test_release_on_another_weekday_is_refused(publish_case, database):
    with pytest.raises(InvalidScheduleError, match="not on Saturday"):
        await publish_case(release_at=WEEK_START + timedelta(days=1))

    assert await count_rows(database, Case) == 0


async def test_second_case_on_one_friday_is_refused(publish_case):
    await publish_case("first", release_at=NEXT_FRIDAY)

    with pytest.raises(InvalidScheduleError, match="first already opens on 2030-03-08"):
        await publish_case("second", release_at=NEXT_FRIDAY)


async def test_case_without_verdict_options_cannot_be_scheduled(publish_case):
    files = replace_text(FILES, "case.yaml", "[wave, wind, quarrel]", "")
    files["en/case.yaml"] = files["en/case.yaml"].partition("verdict:")[0]

    with pytest.raises(InvalidScheduleError, match="needs verdict options"):
        await publish_case(files=files, release_at=NEXT_FRIDAY)
