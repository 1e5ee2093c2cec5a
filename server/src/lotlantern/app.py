"""The application factory."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import httpx
from fastapi import Depends, FastAPI
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from lotlantern.catalog.router import router as catalog_router
from lotlantern.clock import Clock, get_utc_now
from lotlantern.complaints.router import router as complaints_router
from lotlantern.error_handling import ERROR_RESPONSES, RequestMiddleware, register_error_handlers
from lotlantern.fuel.router import router as fuel_router
from lotlantern.health.router import router as health_router
from lotlantern.inventory.photos.static import mount_photos
from lotlantern.inventory.router import router as inventory_router
from lotlantern.jobs import Job
from lotlantern.listings.router import router as listings_router
from lotlantern.logs import configure_logging
from lotlantern.postal.router import router as postal_router
from lotlantern.rate_limit import RateLimiter
from lotlantern.ratings.router import router as ratings_router
from lotlantern.recalls.router import router as recalls_router
from lotlantern.scheduler import JOBS, run_scheduler
from lotlantern.settings import Settings
from lotlantern.state import AppState, open_app_state
from lotlantern.vin.router import router as vin_router
from lotlantern.years.router import router as years_router

# Upload routes raise this limit with their own `max_body_size`.
MAX_BODY_BYTES = 16_384


def create_app(
    settings: Settings,
    transport: httpx.AsyncBaseTransport | None = None,
    jobs: Sequence[Job] = JOBS,
    clock: Clock = get_utc_now,
) -> FastAPI:
    """Build the API. `transport` carries every outgoing request; None uses the network."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[dict[str, AppState]]:
        configure_logging(settings.log_level)
        async with open_app_state(settings, transport, clock) as state, run_scheduler(state, jobs):
            yield {"app_state": state}

    rate_limit = settings.rate_limit_per_minute
    app = FastAPI(
        title="LotLantern",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False},
        # A redirect would repeat the path and the query, so the VIN, in its Location header.
        redirect_slashes=False,
        responses=ERROR_RESPONSES,
        dependencies=[Depends(RateLimiter(rate_limit).check_request)] if rate_limit else [],
        middleware=_list_middleware(settings),
    )
    register_error_handlers(app)
    app.include_router(health_router)
    app.include_router(vin_router)
    app.include_router(recalls_router)
    app.include_router(complaints_router)
    app.include_router(ratings_router)
    app.include_router(fuel_router)
    app.include_router(years_router)
    app.include_router(catalog_router)
    app.include_router(postal_router)
    app.include_router(listings_router)
    if settings.inventory_token:
        app.include_router(inventory_router)
    mount_photos(app, settings.photo_directory)
    return app


def _list_middleware(settings: Settings) -> list[Middleware]:
    """Outermost first."""
    return [
        Middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, expose_headers=["Retry-After"]
        ),
        # The default level, 9, halves throughput.
        Middleware(GZipMiddleware, compresslevel=4),
        Middleware(RequestMiddleware),
        # FastAPI's own `max_body_size` would answer outside RequestMiddleware, in plain text.
        Middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES),
    ]
