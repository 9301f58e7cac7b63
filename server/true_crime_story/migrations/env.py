"""Alembic's entry point, for `true-crime-story migrate` and the `alembic` command."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from true_crime_story.migrations.metadata import load_metadata
from true_crime_story.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
