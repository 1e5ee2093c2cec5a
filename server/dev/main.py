"""The dev entry: the API on the stand-in sources and the sample inventory."""

from pathlib import Path

from fastapi import FastAPI
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev.inventory.dealer_pages import router as dealer_pages_router
from dev.inventory.seed import seed_inventory
from dev.inventory.token import DEV_INVENTORY_TOKEN
from dev.reset import reset_source_data
from dev.router import router as dev_router
from dev.sources.faults import FaultSwitches
from dev.sources.transport import create_transport
from lotlantern.app import create_app
from lotlantern.recalls.name_index_sync import sync_recall_names
from lotlantern.scheduler import JOBS
from lotlantern.settings import Settings
from lotlantern.state import open_app_state


def build_dev_settings(database_url: str, photo_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        photo_directory=photo_directory,
        inventory_token=SecretStr(DEV_INVENTORY_TOKEN),
        rate_limit_per_minute=0,
        # The transport routes by path alone, and these host names are reserved.
        vpic_url="http://vpic.invalid/api",
        nhtsa_url="http://nhtsa.invalid",
        nhtsa_files_url="http://nhtsa-files.invalid",
        epa_url="http://epa.invalid/ws/rest",
    )


async def prepare_sources(settings: Settings) -> None:
    async with open_app_state(settings, create_transport(FaultSwitches())) as state:
        await reset_source_data(state)


async def prepare_sample_data(settings: Settings, base_url: str) -> None:
    """The sample dealers' links start with `base_url`, the address of this server."""
    await prepare_sources(settings)
    await seed_inventory(settings, base_url)


def create_dev_app(settings: Settings) -> FastAPI:
    switches = FaultSwitches()
    # reset_source_data builds the name index, and the job could overwrite it with an older one.
    jobs = [job for job in JOBS if job.run is not sync_recall_names]
    app = create_app(settings, create_transport(switches), jobs)
    app.state.fault_switches = switches
    app.include_router(dev_router, include_in_schema=False)
    app.include_router(dealer_pages_router)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
