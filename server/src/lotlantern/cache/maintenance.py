"""The scheduled refresh and purge of cache entries."""

import asyncio
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine

from lotlantern.cache.models import CacheEntry
from lotlantern.cache.resource import Resource, parse_key
from lotlantern.cache.upstream_cache import FRESH_AGE, MAX_STALE_AGE, UpstreamCache
from lotlantern.errors import UpstreamError

REFRESH_AGE = FRESH_AGE - timedelta(hours=2)
MAX_REFRESH_COUNT = 2000
MAX_CONCURRENT_REFRESHES = 4

logger = structlog.get_logger()


async def refresh_entries(
    cache: UpstreamCache,
    engine: AsyncEngine,
    resources: Iterable[Resource[..., Any]],
    now: datetime,
) -> None:
    """Refetch the entries that were used in the last day and are about to expire."""
    async with engine.connect() as connection:
        keys = await connection.scalars(
            select(CacheEntry.key)
            .where(CacheEntry.fetched_at <= now - REFRESH_AGE, CacheEntry.used_at > now - FRESH_AGE)
            .order_by(CacheEntry.used_at.desc())
            .limit(MAX_REFRESH_COUNT)
        )
    resources_by_name = {resource.name: resource for resource in resources}
    slots = asyncio.Semaphore(MAX_CONCURRENT_REFRESHES)

    async def refresh_entry(key: str) -> bool:
        resource = resources_by_name.get(parse_key(key)[0])
        if resource is None:
            return False
        try:
            async with slots:
                await cache.refresh(resource, key)
        except UpstreamError:
            return False
        return True

    results = await asyncio.gather(*map(refresh_entry, keys))
    logger.info("cache_refreshed", entry_count=sum(results), failure_count=results.count(False))


async def purge_entries(engine: AsyncEngine, max_entry_count: int, now: datetime) -> None:
    """Delete what is too old to serve, and the least recently used beyond `max_entry_count`."""
    excess_keys = select(CacheEntry.key).order_by(CacheEntry.used_at.desc()).offset(max_entry_count)
    async with engine.begin() as connection:
        await connection.execute(
            delete(CacheEntry).where(CacheEntry.fetched_at < now - MAX_STALE_AGE)
        )
        await connection.execute(delete(CacheEntry).where(CacheEntry.key.in_(excess_keys)))
