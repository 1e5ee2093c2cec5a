"""The SQLAlchemy engine and the declarative base of every table."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import lru_cache, partial
from typing import Any, ClassVar, TypeVar

import asyncpg
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    FromClause,
    MetaData,
    Text,
    any_,
    event,
    literal,
)
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute
from sqlalchemy.pool import ConnectionPoolEntry

from lotlantern.errors import DatabaseUnavailableError

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 8

ValueT = TypeVar("ValueT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses database_url itself, because SQLAlchemy's dialect rejects `?sslmode=`.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(_open_connection, database_url),
        hide_parameters=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool reconnect after a restart. `pool_pre_ping` would add three round trips."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError


async def _open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(
            f"Connecting to PostgreSQL raised {type(error).__name__}"
        ) from error


def connect_without_transaction(engine: AsyncEngine) -> AsyncConnection:
    """Return a connection whose statements each commit, which saves BEGIN and ROLLBACK."""
    return _get_autocommit_engine(engine).connect()


@lru_cache(maxsize=1)
def _get_autocommit_engine(engine: AsyncEngine) -> AsyncEngine:
    return engine.execution_options(isolation_level="AUTOCOMMIT")


def is_any_of(
    column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]
) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter, since a statement takes at most 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def copy_rows(
    connection: AsyncConnection, table: FromClause, rows: Iterable[Sequence[object]]
) -> None:
    """COPY `rows`, in the order of the non-computed columns. Needs a begun transaction."""
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    column_names = [
        column.name for column in table.columns if not getattr(column, "computed", None)
    ]
    await driver_connection.copy_records_to_table(
        table.description, records=rows, columns=column_names
    )
