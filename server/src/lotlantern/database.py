"""The SQLAlchemy engine and the declarative base of every table."""

from datetime import datetime
from functools import partial
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase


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
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url),
        hide_parameters=True,
    )
