"""The `true-crime-story` command line."""

import typer

from true_crime_story.back_office.commands import cli as back_office_cli
from true_crime_story.migrations.runner import upgrade_database
from true_crime_story.publishing.commands import cli as publishing_cli
from true_crime_story.settings import DatabaseSettings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(publishing_cli)
cli.add_typer(back_office_cli)


@cli.callback()
def describe_cli() -> None:
    """Administer a True Crime Story server. Settings come from the environment."""


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the latest schema."""
    upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")
