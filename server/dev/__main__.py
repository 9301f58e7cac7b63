"""Development commands: `python -m dev --help`."""

import asyncio
import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import psycopg
import typer
import uvicorn

from dev import databases
from dev.app import create_dev_app
from dev.identity_verifier import DevLogin
from dev.seed import SeedError, seed_database
from dev.seed_accounts import EDITOR_EMAIL
from dev.settings import SERVER_DIRECTORY, DevSettings
from true_crime_story.clock import SystemClock
from true_crime_story.migrations.runner import upgrade_database

PREVIEW_URL = "http://localhost:8081"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def report_database_errors() -> Iterator[None]:
    """Replace the traceback of an unreachable or refusing PostgreSQL server with one line."""
    try:
        yield
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        typer.echo(f"Cannot use PostgreSQL: start it or change DATABASE_URL ({reason})", err=True)
        raise typer.Exit(1) from error


@cli.callback()
def describe_cli() -> None:
    """Development commands. DATABASE_URL and MEDIA_DIRECTORY override the defaults."""


@cli.command("prepare")
def prepare_database() -> None:
    """Create, migrate and seed the database. Existing accounts are kept."""
    settings = DevSettings()
    with report_database_errors():
        databases.create_database(settings.database_url)
    upgrade_database(settings.database_url)
    try:
        asyncio.run(seed_database(settings, now=SystemClock().get_current_time()))
    except SeedError as error:
        sys.exit(str(error))


@cli.command("drop")
def drop_database() -> None:
    """Remove the database."""
    with report_database_errors():
        databases.drop_database(DevSettings().database_url)


@cli.command("reset")
def reset_database() -> None:
    """Recreate the database, with release dates around today."""
    drop_database()
    prepare_database()


@cli.command("serve")
def serve_api(
    port: int = 8000,
    test_controls: Annotated[
        bool, typer.Option(help="Add the /dev routes, and listen on loopback only.")
    ] = False,
) -> None:
    """Run the API with stand-ins for mail, Apple and Google."""
    app = create_dev_app(DevSettings(), with_test_controls=test_controls)
    typer.echo(f"API:         http://localhost:{port}")
    typer.echo(f"Preview:     {PREVIEW_URL}")
    typer.echo(f"Back office: http://localhost:{port}/editor, as {EDITOR_EMAIL}")
    typer.echo(f"Test logins: {', '.join(DevLogin)}")
    typer.echo("Any address signs in by email: its code is printed here.")
    # A phone on the same network reaches the server by the computer's address.
    host = "127.0.0.1" if test_controls else "0.0.0.0"
    # Playwright keeps idle connections, and its request fails if one closes just as it is reused.
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_keep_alive=3600)


@cli.command("openapi")
def write_openapi() -> None:
    """Write server/openapi.json. Needs no database."""
    document = json.dumps(create_dev_app(DevSettings()).openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
