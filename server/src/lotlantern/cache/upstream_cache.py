"""Serves source calls from memory, then PostgreSQL, then the source."""

import asyncio
from datetime import datetime, timedelta
from functools import partial
from typing import Any, TypeVar

import structlog
from pydantic import ValidationError
from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from lotlantern.cache.memory import MemoryCache
from lotlantern.cache.models import CacheEntry
from lotlantern.cache.resource import Arguments, Fetched, Resource, ValueWithRows, parse_key
from lotlantern.cache.shared_tasks import SharedTasks
from lotlantern.clock import Clock
from lotlantern.database import connect_without_transaction
from lotlantern.errors import UpstreamError, UpstreamTimeoutError
from lotlantern.priority import BackgroundLimit
from lotlantern.settings import Settings
from lotlantern.sources.client import Sources

FRESH_AGE = timedelta(hours=24)
MAX_STALE_AGE = timedelta(days=7)
# A section chains up to four calls, and each must fall back to its stale copy before the deadline.
_REFETCH_SHARE_OF_DEADLINE = 0.2
MAX_BACKGROUND_CONNECTIONS = 3

_TOUCH_ENTRY = (
    update(CacheEntry)
    .where(CacheEntry.key == bindparam("entry_key"))
    .values(used_at=bindparam("now"))
    .returning(CacheEntry.payload, CacheEntry.fetched_at)
)
_INSERT_ENTRY = insert(CacheEntry)
_UPSERT_ENTRY = _INSERT_ENTRY.on_conflict_do_update(
    index_elements=[CacheEntry.key],
    set_={name: _INSERT_ENTRY.excluded[name] for name in ("payload", "fetched_at")},
)

logger = structlog.get_logger()
ValueT = TypeVar("ValueT")


class UpstreamCache:
    def __init__(
        self, settings: Settings, engine: AsyncEngine, sources: Sources, clock: Clock
    ) -> None:
        self.memory = MemoryCache(clock)
        self._settings = settings
        self._engine = engine
        self._sources = sources
        self._clock = clock
        self._background_limit = BackgroundLimit(MAX_BACKGROUND_CONNECTIONS)
        self._reads = SharedTasks[Fetched[Any] | None]()
        self._fetches = SharedTasks[Fetched[Any]]()

    async def get(
        self,
        resource: Resource[Arguments, ValueT],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Fetched[ValueT]:
        """Return a fresh value, or a stale one if the source fails. Raises UpstreamError."""
        key = resource.build_key(*args, **kwargs)
        stored: Fetched[ValueT] | None = self.memory.get(key)
        if stored is None or not self.is_fresh(stored.fetched_at):
            stored = await self._reads.run(key, partial(self._read, resource, key))
            # A fetch of the same key may have finished during the read.
            memory_entry = self.memory.get(key)
            if memory_entry and self.is_fresh(memory_entry.fetched_at):
                stored = memory_entry
        if stored is None or self._clock() - stored.fetched_at > MAX_STALE_AGE:
            return await self.refresh(resource, key)
        if self.is_fresh(stored.fetched_at):
            return stored
        return await self._refresh_or_serve_stale(resource, key, stored)

    async def refresh(self, resource: Resource[..., ValueT], key: str) -> Fetched[ValueT]:
        return await self._fetches.run(key, partial(self._fetch, resource, key))

    def is_fresh(self, fetched_at: datetime) -> bool:
        return self._clock() - fetched_at < FRESH_AGE

    async def clear(self) -> None:
        """Drop every entry, and this process's copies."""
        async with self._engine.begin() as connection:
            await connection.execute(delete(CacheEntry))
        self.memory.clear()

    async def close(self) -> None:
        await self.memory.close()
        await self._reads.close()
        await self._fetches.close()

    async def _refresh_or_serve_stale(
        self, resource: Resource[..., ValueT], key: str, stale: Fetched[ValueT]
    ) -> Fetched[ValueT]:
        timeout_seconds = self._settings.section_timeout_seconds * _REFETCH_SHARE_OF_DEADLINE
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self.refresh(resource, key)
        except (UpstreamError, TimeoutError):
            logger.warning("stale_entry_served", resource=resource.name)
            return stale

    async def _read(self, resource: Resource[..., ValueT], key: str) -> Fetched[ValueT] | None:
        async with (
            self._background_limit.acquire(),
            connect_without_transaction(self._engine) as connection,
        ):
            result = await connection.execute(
                _TOUCH_ENTRY, {"entry_key": key, "now": self._clock()}
            )
        if (row := result.first()) is None:
            return None
        try:
            stored = Fetched(resource.adapter.validate_json(row.payload), row.fetched_at)
        except ValidationError:
            logger.warning("cache_entry_outdated", resource=resource.name)
            return None
        if self.is_fresh(stored.fetched_at):
            self.memory.set(key, stored)
        return stored

    async def _fetch(self, resource: Resource[..., ValueT], key: str) -> Fetched[ValueT]:
        result = await self._call_source(resource, key)
        value = result.value if isinstance(result, ValueWithRows) else result
        payload = resource.adapter.dump_json(value)
        now = self._clock()
        has_rows = isinstance(result, ValueWithRows)
        async with (
            self._background_limit.acquire(),
            self._engine.begin()
            if has_rows
            else connect_without_transaction(self._engine) as connection,
        ):
            await connection.execute(
                _UPSERT_ENTRY, {"key": key, "payload": payload, "fetched_at": now, "used_at": now}
            )
            if isinstance(result, ValueWithRows):
                await result.write_rows(connection, key)
        fetched = Fetched(value, now)
        self.memory.set(key, fetched)
        return fetched

    async def _call_source(
        self, resource: Resource[..., ValueT], key: str
    ) -> ValueT | ValueWithRows[ValueT]:
        _, arguments = parse_key(key)
        try:
            async with asyncio.timeout(self._settings.fetch_timeout_seconds):
                return await resource.fetch(self._sources, *arguments)
        except TimeoutError as error:
            logger.warning("fetch_failed", resource=resource.name, reason="Timeout")
            raise UpstreamTimeoutError(f"Fetch of {resource.name} timed out") from error
        except UpstreamError as error:
            logger.warning("fetch_failed", resource=resource.name, reason=str(error))
            raise
