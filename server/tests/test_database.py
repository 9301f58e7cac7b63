import gc
import weakref

from sqlalchemy import select, update

from true_crime_story.cases.models import Case
from true_crime_story.database import open_database


async def test_loaded_instance_outlives_the_close_of_its_session(database, case):
    async with database.begin_transaction() as session:
        reference = weakref.ref(await session.get_one(Case, case.id))
        gc.collect()

    assert reference() is not None


async def test_transaction_rolls_back_on_a_connection_that_ran_a_single_write(
    database_url, database, case
):
    async with open_database(database_url) as new_database:
        async with new_database.connect_for_single_write() as connection:
            await connection.execute(update(Case).values(year=1901))

        async with new_database.begin_transaction() as session:
            await session.execute(update(Case).values(year=1902))
            await session.rollback()

    async with database.connect_autocommit() as connection:
        assert await connection.scalar(select(Case.year)) == 1901
