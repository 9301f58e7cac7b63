import pytest
from sqlalchemy import select

from tests.support.clock import WEEK_START
from tests.support.rows import count_rows
from true_crime_story.cases.models import Case
from true_crime_story.clock import WEEK
from true_crime_story.jobs import EXPIRING_MODELS, run_maintenance


@pytest.fixture
async def expiring_rows(client, account):
    await client.post("/auth/email/request", json={"email": account.email})
    await client.post("/auth/nonce")


async def count_expiring_rows(database):
    return [await count_rows(database, model) for model in EXPIRING_MODELS]


@pytest.mark.usefixtures("expiring_rows")
async def test_maintenance_purges_expired_rows(database, clock):
    clock.advance(days=180)

    await run_maintenance(database, clock)

    assert not any(await count_expiring_rows(database))


@pytest.mark.usefixtures("expiring_rows")
async def test_maintenance_keeps_valid_rows(database, clock):
    clock.advance(minutes=9)

    await run_maintenance(database, clock)

    assert all(await count_expiring_rows(database))


async def test_maintenance_marks_only_due_cases_as_released(database, clock, publish_case):
    await publish_case("due", release_at=WEEK_START + WEEK)
    await publish_case("later", release_at=WEEK_START + 2 * WEEK)
    clock.now = WEEK_START + WEEK

    await run_maintenance(database, clock)

    async with database.connect_autocommit() as connection:
        statuses = await connection.scalars(select(Case.status).order_by(Case.release_at))
    assert statuses.all() == ["released", "scheduled"]
