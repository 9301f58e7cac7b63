import gc
import weakref

from true_crime_story.cases.models import Case


async def test_loaded_instance_outlives_the_close_of_its_session(database, case):
    async with database.begin_transaction() as session:
        reference = weakref.ref(await session.get_one(Case, case.id))
        gc.collect()

    assert reference() is not None
