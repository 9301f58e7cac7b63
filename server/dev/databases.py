"""Creates and drops development and test databases on a running PostgreSQL server."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from true_crime_story.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///true_crime_story"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database in UTF-8, unless it exists."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        # The C locale is the only one that accepts UTF-8 on every cluster.
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' LOCALE 'C' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(_get_database_name(database_url))))


@contextmanager
def create_temporary_database(server_url: str, *, purpose: str) -> Iterator[str]:
    """Yield the URL of a new, empty database. The one that `server_url` names is not touched."""
    name = f"true_crime_story_{purpose}_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
