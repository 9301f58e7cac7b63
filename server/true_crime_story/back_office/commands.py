"""The `grant-editor` and `revoke-editor` commands."""

import asyncio
from typing import Annotated

import typer

from true_crime_story.accounts.schemas import normalize_email
from true_crime_story.back_office.editors import grant_editor_role, revoke_editor_role
from true_crime_story.clock import SystemClock
from true_crime_story.database import begin_single_transaction
from true_crime_story.settings import DatabaseSettings

cli = typer.Typer()

Email = Annotated[str, typer.Argument(parser=normalize_email, metavar="EMAIL")]


@cli.command("grant-editor")
def run_grant_editor(email: Email) -> None:
    """Let an address sign in to the back office. Creates its account if there is none."""

    async def grant_role() -> None:
        async with begin_single_transaction(DatabaseSettings().database_url) as session:
            await grant_editor_role(session, email=email, now=SystemClock().get_current_time())

    asyncio.run(grant_role())
    typer.echo(f"{email} can sign in at /editor.")


@cli.command("revoke-editor")
def run_revoke_editor(email: Email) -> None:
    """Remove the editor role and end its sessions. The reader's account stays."""

    async def revoke_role() -> bool:
        async with begin_single_transaction(DatabaseSettings().database_url) as session:
            return await revoke_editor_role(session, email=email)

    if not asyncio.run(revoke_role()):
        typer.echo(f"{email} is not an editor.", err=True)
        raise typer.Exit(1)
    typer.echo(f"{email} is no longer an editor.")
