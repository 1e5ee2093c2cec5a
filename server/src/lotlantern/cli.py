"""The operator's commands. They read the same environment variables as the server."""

import typer

from lotlantern.inventory.commands import run_add_dealer, run_import_feed
from lotlantern.recalls.name_index_command import run_sync_recall_names

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate a LotLantern server."""


cli.command("sync-recall-names")(run_sync_recall_names)
cli.command("add-dealer")(run_add_dealer)
cli.command("import-feed")(run_import_feed)
