"""The objects that live as long as the application, and their FastAPI dependency."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from lotlantern.cache.upstream_cache import UpstreamCache
from lotlantern.clock import Clock, get_utc_now
from lotlantern.database import create_engine
from lotlantern.settings import Settings
from lotlantern.sources.client import Sources, open_sources


@dataclass(frozen=True)
class AppState:
    settings: Settings
    engine: AsyncEngine
    transport: httpx.AsyncBaseTransport | None
    sources: Sources
    cache: UpstreamCache
    clock: Clock


@asynccontextmanager
async def open_app_state(
    settings: Settings,
    transport: httpx.AsyncBaseTransport | None = None,
    clock: Clock = get_utc_now,
) -> AsyncIterator[AppState]:
    engine = create_engine(settings.database_url)
    async with open_sources(settings, transport) as sources:
        cache = UpstreamCache(settings, engine, sources, clock)
        try:
            yield AppState(settings, engine, transport, sources, cache, clock)
        finally:
            await cache.close()
            await engine.dispose()


async def get_app_state(request: Request) -> AppState:
    state: AppState = request.state.app_state
    return state


State = Annotated[AppState, Depends(get_app_state)]
