import httpx
import pytest
from asgi_lifespan import LifespanManager
from hypothesis import settings as hypothesis_settings

from lotlantern.app import create_app
from lotlantern.database import create_engine
from lotlantern.settings import Settings
from lotlantern.tables import metadata
from tests.fake_upstream import FakeUpstream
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
    fake_upstream = FakeUpstream()
    yield fake_upstream
    assert fake_upstream.unregistered_urls == []


@pytest.fixture
async def client(settings, upstream, engine):
    async with (
        LifespanManager(create_app(settings, upstream)) as manager,
        httpx.AsyncClient(
            transport=httpx.ASGITransport(manager.app), base_url="http://api.test"
        ) as http_client,
    ):
        yield http_client
