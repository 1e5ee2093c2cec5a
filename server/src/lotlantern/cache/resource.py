"""What the cache stores, and what it returns."""

import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Concatenate, Generic, ParamSpec, TypeVar

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.sources.client import Sources

Arguments = ParamSpec("Arguments")
ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Fetched(Generic[ValueT]):
    """`value` is shared between requests and must not be mutated."""

    value: ValueT
    fetched_at: datetime


@dataclass(frozen=True)
class ValueWithRows(Generic[ValueT]):
    """`write_rows(connection, key)` runs in the transaction that stores `value`."""

    value: ValueT
    write_rows: Callable[[AsyncConnection, str], Awaitable[None]]


@dataclass(frozen=True)
class Resource(Generic[Arguments, ValueT]):
    """A source call. Its arguments are positional JSON values, so that a job can repeat it."""

    name: str
    adapter: TypeAdapter[ValueT]
    fetch: Callable[Concatenate[Sources, Arguments], Awaitable[ValueT | ValueWithRows[ValueT]]]

    def build_key(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> str:
        if kwargs:
            raise TypeError(f"Arguments of resource {self.name} must be positional")
        return json.dumps([self.name, *args], separators=(",", ":"))


def parse_key(key: str) -> tuple[str, list[Any]]:
    """Return the resource's name and its arguments."""
    name, *arguments = json.loads(key)
    return name, arguments
