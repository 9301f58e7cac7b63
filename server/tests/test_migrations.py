from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from true_crime_story.migrations.metadata import load_metadata


def test_migrations_build_the_schema_that_the_models_declare(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []
