"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI

from lotlantern.database import create_engine
from lotlantern.settings import Settings
from lotlantern.state import AppState


def create_app(settings: Settings, transport: httpx.AsyncBaseTransport | None = None) -> FastAPI:
    """Build the API. `transport` carries every outgoing request; None uses the network."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[dict[str, AppState]]:
        engine = create_engine(settings.database_url)
        yield {"app_state": AppState(settings, engine, transport)}
        await engine.dispose()

    return FastAPI(
        title="LotLantern",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False},
    )
