"""`python -m dev`: the dev entry on a migrated and seeded database."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated
from urllib.parse import urlsplit

import typer

from dev.addresses import build_base_url
from dev.inventory.token import DEV_INVENTORY_TOKEN
from dev.main import build_dev_settings, create_dev_app, prepare_sample_data
from dev.samples import SAMPLES
from lotlantern.logs import configure_logging
from lotlantern.settings import Settings
from tooling.databases import (
    DEV_DATABASE_NAME,
    SERVER_DIRECTORY,
    create_temporary_database,
    prepare_database,
)
from tooling.launcher import (
    DEFAULT_HOST,
    DEFAULT_PORT,
    Host,
    Port,
    prepare_launch,
    run_launcher,
    serve_app,
)

DEV_PHOTO_DIRECTORY = SERVER_DIRECTORY / "var" / "dev-photos"

IsTemporary = Annotated[
    bool,
    typer.Option(
        "--temporary-database", help="Use a database and photos that are dropped on exit."
    ),
]


@contextmanager
def open_storage(is_temporary: bool) -> Iterator[Settings]:
    if not is_temporary:
        yield build_dev_settings(prepare_database(DEV_DATABASE_NAME), DEV_PHOTO_DIRECTORY)
        return
    with (
        create_temporary_database(DEV_DATABASE_NAME) as database_url,
        TemporaryDirectory(prefix="lotlantern-photos-") as photo_directory,
    ):
        yield build_dev_settings(database_url, Path(photo_directory))


def print_samples() -> None:
    typer.echo("Sample VINs:")
    for sample in SAMPLES:
        typer.echo(f"  {sample.vin}  {sample.title}: {sample.description}")
    typer.echo(f"Inventory token: {DEV_INVENTORY_TOKEN}")


def start_server(
    host: Host = DEFAULT_HOST, port: Port = DEFAULT_PORT, is_temporary: IsTemporary = False
) -> None:
    """Serve the API from sample data."""
    prepare_launch(host, port)
    configure_logging()
    with open_storage(is_temporary) as settings:
        database_name = urlsplit(settings.database_url).path.lstrip("/")
        typer.echo(f"Preparing the sample data in {database_name}. A new database takes a while.")
        asyncio.run(prepare_sample_data(settings, build_base_url(host, port)))
        print_samples()
        serve_app(create_dev_app(settings), host, port)


if __name__ == "__main__":
    run_launcher(start_server)
