"""Creates, migrates and drops the local databases of the npm scripts, tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
PYPROJECT_PATH = SERVER_DIRECTORY / "pyproject.toml"
DEV_DATABASE_NAME = "lotlantern_dev"
LOCAL_SERVER_URL = "postgresql://localhost/postgres"


def get_server_url() -> str:
    """Return the address of an existing database, used only to create and drop others."""
    return os.environ.get("DATABASE_URL") or LOCAL_SERVER_URL


def build_database_url(database_name: str) -> str:
    parts = urlsplit(get_server_url())
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".rstrip("?")


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


async def execute_on_server(statement: str) -> None:
    connection = await asyncpg.connect(get_server_url(), timeout=10)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def prepare_database(database_name: str) -> str:
    """Create the database if it is absent, migrate it, and return its address."""
    with suppress(asyncpg.DuplicateDatabaseError):
        asyncio.run(execute_on_server(f'CREATE DATABASE "{database_name}"'))
    database_url = build_database_url(database_name)
    migrate_database(database_url)
    return database_url


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it on exit."""
    database_name = f"{name_prefix}_{secrets.token_hex(4)}"
    try:
        yield prepare_database(database_name)
    finally:
        asyncio.run(execute_on_server(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'))
