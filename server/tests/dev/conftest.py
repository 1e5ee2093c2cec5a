import httpx
import pytest
from asgi_lifespan import LifespanManager

from dev.main import build_dev_settings, create_dev_app, prepare_sources
from dev.sources.faults import FaultSwitches
from dev.sources.transport import create_transport
from lotlantern.vehicle import Vehicle


@pytest.fixture
async def source_client():
    transport = create_transport(FaultSwitches())
    async with httpx.AsyncClient(transport=transport, base_url="http://sources.test") as client:
        yield client


@pytest.fixture
async def dev_client(database_url, engine, tmp_path):
    settings = build_dev_settings(database_url, tmp_path)
    await prepare_sources(settings)
    async with (
        LifespanManager(create_dev_app(settings)) as manager,
        httpx.AsyncClient(
            transport=httpx.ASGITransport(manager.app), base_url="http://api.test"
        ) as client,
    ):
        yield client


@pytest.fixture
def get_section(dev_client):
    """Decode a VIN, and return the body of one section of its report."""

    async def get(vin, path):
        vehicle = Vehicle.model_validate((await dev_client.get(f"/vin/{vin}")).json())
        response = await dev_client.get(path, params=vehicle.model_dump(exclude_none=True))
        return response.raise_for_status().json()

    return get
