from contextlib import asynccontextmanager

import httpx
import pytest
from asgi_lifespan import LifespanManager
from hypothesis import settings as hypothesis_settings

from lotlantern.app import create_app
from lotlantern.database import create_engine
from lotlantern.recalls.name_index_sync import replace_recall_names
from lotlantern.settings import Settings
from lotlantern.sources.nhtsa_flat_files import RecallName
from lotlantern.state import open_app_state
from lotlantern.tables import metadata
from tests.civic import CIVIC_RECALL_NAMES, register_civic
from tests.fake_clock import FakeClock
from tests.fake_sources import FakeSources
from tooling.databases import create_temporary_database

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("lotlantern_test") as url:
        yield url


@pytest.fixture
async def engine(database_url):
    """An engine on the test database, with every table empty."""
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    yield engine
    await engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        vpic_url="http://vpic.test/api",
        nhtsa_url="http://nhtsa.test",
        nhtsa_files_url="http://files.test",
        epa_url="http://epa.test/ws/rest",
        photo_directory=tmp_path / "photos",
        inventory_token=None,
        rate_limit_per_minute=0,
    )


@pytest.fixture
def upstream():
    fake_upstream = FakeSources()
    yield fake_upstream
    assert fake_upstream.unregistered_urls == []


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def start_client(settings, upstream, engine, clock):
    """Start one more worker on the test database: `async with start_client() as client`."""

    @asynccontextmanager
    async def start(jobs=()):
        async with (
            LifespanManager(create_app(settings, upstream, jobs, clock)) as manager,
            httpx.AsyncClient(
                transport=httpx.ASGITransport(manager.app), base_url="http://api.test"
            ) as http_client,
        ):
            yield http_client

    return start


@pytest.fixture
async def client(start_client):
    async with start_client() as http_client:
        yield http_client


@pytest.fixture
async def state(settings, upstream, engine, clock):
    """The state of a process other than `client`'s, such as the CLI or a second worker."""
    async with open_app_state(settings, upstream, clock) as app_state:
        yield app_state


@pytest.fixture
def index_recall_names(state):
    """Build the index, before the first request: `await index_recall_names((2017, "A", "B"))`."""

    async def index(*names):
        await replace_recall_names(state, {RecallName(*name) for name in names}, allow_shrink=True)

    return index


@pytest.fixture
async def civic(upstream, index_recall_names):
    """Every source knows the Honda Civic of tests/civic.py, and nothing else."""
    register_civic(upstream)
    await index_recall_names(*CIVIC_RECALL_NAMES)
