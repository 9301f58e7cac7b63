import asyncio
import logging
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.clock import WEEK_START
from tests.support.rows import count_rows
from true_crime_story.back_office.models import EditorRole, EditorSession, PendingUpload
from true_crime_story.cases.models import Case
from true_crime_story.clock import WEEK
from true_crime_story.database import open_database
from true_crime_story.jobs import EXPIRING_MODELS, run_maintenance


@pytest.fixture
async def expiring_rows(client, account, database, clock):
    await client.post("/auth/email/request", json={"email": account.email})
    await client.post("/auth/nonce")
    await client.put("/devices", json={"token": "token", "platform": "ios", "language": "en"})
    editor_fields = {"user_id": account.user_id, "expires_at": clock.now + WEEK}
    async with database.begin_transaction() as session:
        session.add(EditorRole(user_id=account.user_id))
        await session.flush()
        session.add(EditorSession(token_hash="hash", **editor_fields))
        session.add(
            PendingUpload(
                id=uuid4(),
                file_name="case.zip",
                is_partial=False,
                content_hashes_by_path={},
                **editor_fields,
            )
        )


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


def list_job_messages(caplog):
    return [record.message for record in caplog.records if record.name == "true_crime_story.jobs"]


async def test_two_processes_release_a_case_once(
    database, database_url, clock, publish_case, caplog
):
    caplog.set_level(logging.INFO, "true_crime_story.jobs")
    await publish_case("due", release_at=WEEK_START + WEEK)
    clock.now = WEEK_START + WEEK

    async with open_database(database_url) as other_database:
        await asyncio.gather(
            run_maintenance(database, clock), run_maintenance(other_database, clock)
        )

    assert list_job_messages(caplog) == ["Released case due"]


async def test_case_missed_during_downtime_is_released_once(database, clock, publish_case, caplog):
    caplog.set_level(logging.INFO, "true_crime_story.jobs")
    await publish_case("missed", release_at=WEEK_START + WEEK)
    clock.now = WEEK_START + 3 * WEEK

    await run_maintenance(database, clock)
    await run_maintenance(database, clock)

    assert list_job_messages(caplog) == ["Released case missed"]
