from sqlalchemy import event, update

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from true_crime_story.cases.catalog import Catalog
from true_crime_story.cases.models import Case
from true_crime_story.clock import WEEK


async def test_refresh_drops_a_case_that_another_process_unscheduled(
    app, publish_case, database, clock
):
    await publish_case(release_at=WEEK_START + WEEK)
    async with database.begin_transaction() as session:
        await session.execute(update(Case).values(release_at=None))

    await app.state.catalog.refresh_cases()

    assert app.state.catalog.list_scheduled_cases(clock.now) == []


async def test_refresh_without_a_change_costs_one_query(publish_case, database):
    await publish_case()
    catalog = Catalog(database)
    await catalog.refresh_cases()
    statements = []
    for engine in (database.read_engine, database.write_engine):
        event.listen(engine.sync_engine, "after_execute", lambda *args: statements.append(args))

    await catalog.refresh_cases()

    assert len(statements) == 1


async def test_catalog_that_never_loaded_is_unavailable_rather_than_empty(app, client, database):
    app.state.catalog = Catalog(database)

    response = await client.get("/cases")

    assert get_error(response) == (503, "database_unavailable")
