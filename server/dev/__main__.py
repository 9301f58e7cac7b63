"""Development commands: `python -m dev --help`."""

import json

import typer

from dev.mailer import ConsoleMailer
from dev.settings import SERVER_DIRECTORY, DevSettings
from true_crime_story.app import create_app
from true_crime_story.clock import SystemClock
from true_crime_story.services import Services

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Development commands. DATABASE_URL and MEDIA_DIRECTORY override the defaults."""


@cli.command("openapi")
def write_openapi() -> None:
    """Write server/openapi.json. Needs no database."""
    app = create_app(DevSettings(), Services(clock=SystemClock(), mailer=ConsoleMailer()))
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


cli()
