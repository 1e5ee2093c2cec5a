"""The operator's add-dealer and import-feed commands."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from lotlantern.commands import exit_with_error, run_command
from lotlantern.inventory.dealers import save_dealer
from lotlantern.inventory.feed.table import MAX_FEED_BYTES
from lotlantern.inventory.schemas import DealerRegistration, ImportSummary
from lotlantern.inventory.service import import_feed

SlugArgument = Annotated[str, typer.Argument(help="The dealer's id, such as barton-creek.")]

_EXPECTED_VALUES = {
    "slug": "SLUG must be at most 80 lower-case letters, digits, hyphens and underscores",
    "name": "--name must be 1 to 80 characters on one line",
    "website": "--website must be an http or https URL",
    "photo_hosts": "--photo-host must be a host name such as cdn.example.com",
}


def run_add_dealer(
    slug: SlugArgument,
    name: Annotated[str, typer.Option(help="The name that shoppers see.")],
    postal_code: Annotated[str, typer.Option(help="The ZIP code of the lot.")],
    website: Annotated[str, typer.Option(help="The link for cars without a page of their own.")],
    photo_host: Annotated[
        list[str] | None, typer.Option(help="A host to download photos from. Repeatable.")
    ] = None,
) -> None:
    """Register a dealer, or replace the details of an existing one."""
    values = {"slug": slug, "name": name, "postal_code": postal_code, "website": website}
    try:
        registration = DealerRegistration.model_validate(values | {"photo_hosts": photo_host or []})
    except ValidationError as error:
        exit_with_error(
            "; ".join(
                f"{_EXPECTED_VALUES[str(item['loc'][0])]}, not {item['input']!r}"
                for item in error.errors()
            )
        )
    city = run_command(lambda state: save_dealer(state.engine, registration))
    hosts = ", ".join(registration.photo_hosts) or "none"
    typer.echo(f"Saved {slug}: {registration.name}, {city}. Photo hosts: {hosts}.")


def format_summary(summary: ImportSummary) -> list[str]:
    listings, photos = summary.listings, summary.photos
    lines = [
        *(f"Line {row.line}: {row.cause}" for row in summary.bad_rows),
        f"Imported {summary.imported_count} of {summary.row_count} rows. Skipped: "
        f"{summary.new_car_count} new, {summary.sold_car_count} sold, {len(summary.bad_rows)} bad.",
        f"Listings: {listings.added_count} added, {listings.changed_count} changed, "
        f"{listings.unchanged_count} unchanged, {listings.delisted_count} delisted.",
    ]
    if listings.retained_count:
        lines.append(f"  {listings.retained_count} kept without a price, because of a bad row.")
    return [
        *lines,
        f"Photos: {photos.downloaded_count} downloaded, {photos.reused_count} reused.",
        *(f"  {count} skipped: {cause}" for cause, count in photos.failure_counts.items()),
    ]


def run_import_feed(
    slug: SlugArgument,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="The feed file.")],
    force: Annotated[
        bool, typer.Option("--force", help="Accept a feed under half the current inventory.")
    ] = False,
) -> None:
    """Replace a dealer's inventory with the cars of a feed."""
    with file.open("rb") as stream:
        data = stream.read(MAX_FEED_BYTES + 1)
    console = Console(stderr=True)
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(
        *columns, console=console, transient=True, disable=not console.is_terminal
    ) as progress:
        task_id = progress.add_task("Importing", total=None)

        def report_progress(finished_count: int, total_count: int) -> None:
            progress.update(
                task_id, description="Photos", completed=finished_count, total=total_count
            )

        summary = run_command(
            lambda state: import_feed(
                state, slug, data, is_forced=force, report_progress=report_progress
            )
        )
    typer.echo("\n".join(format_summary(summary)))
