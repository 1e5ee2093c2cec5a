from typing import Annotated

import typer

from lotlantern.commands import run_command
from lotlantern.recalls.name_index_sync import sync_recall_names


def run_sync_recall_names(
    allow_shrink: Annotated[
        bool, typer.Option(help="Accept files with markedly fewer names than the current index.")
    ] = False,
) -> None:
    """Rebuild the recall name index from NHTSA's flat files."""
    name_count = run_command(lambda state: sync_recall_names(state, allow_shrink))
    typer.echo(f"Indexed {name_count} recall names.")
