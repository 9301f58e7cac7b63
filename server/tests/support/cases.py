import secrets

from tests.support.case_files import build_case_files, write_directory
from tests.support.clock import WEEK_START
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.importer import import_case
from true_crime_story.publishing.source_files import open_source_files


async def import_test_case(app, tmp_path, slug="dark-light", *, files=None, release_at=WEEK_START):
    """Import `files`, or a case of three chapters (two free) and three verdict options."""
    directory = write_directory(tmp_path / secrets.token_hex(6), files or build_case_files(slug))
    with open_source_files(directory) as source_files:
        async with app.state.database.begin_transaction() as session:
            result = await import_case(
                session,
                storage=MediaStorage(app.state.settings.media_directory),
                files=source_files,
                release_at=release_at,
                now=app.state.services.clock.get_current_time(),
            )
    await app.state.catalog.refresh_cases()
    return result.case
