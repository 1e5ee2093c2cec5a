"""Runs the migrations against the `database_url` attribute of the config, or DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from lotlantern.database import create_engine
from lotlantern.settings import Settings
from lotlantern.tables import metadata


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or Settings().database_url)
)
