from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from tests.support.rows import list_rows_by_table
from tests.support.votes import send_vote
from true_crime_story.migrations.metadata import load_metadata
from true_crime_story.migrations.runner import create_alembic_config, upgrade_database


def test_migrations_build_the_schema_that_the_models_declare(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


async def test_upgrade_from_0007_keeps_every_row(database_url, database, client, account, case):
    (await send_vote(client, account, case, 0)).raise_for_status()
    expected_rows = await list_rows_by_table(database)
    command.downgrade(create_alembic_config(database_url), "0007")

    upgrade_database(database_url)

    assert await list_rows_by_table(database) == expected_rows
