"""A restart, as the server sees it: every backend ends, and new connections are refused."""

from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import pytest

from tests.civic import CIVIC
from tooling.databases import execute_on_server


@pytest.fixture
def stop_database(database_url):
    name = urlsplit(database_url).path.lstrip("/")

    @asynccontextmanager
    async def stop():
        await execute_on_server(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false')
        try:
            await execute_on_server(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                f"WHERE datname = '{name}' AND usename = current_user"
            )
            yield
        finally:
            await execute_on_server(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true')

    return stop


@pytest.mark.parametrize("section", ["health", "complaints", "years"])
async def test_request_is_503_while_the_database_is_down(client, civic, stop_database, section):
    await client.get("/health")

    async with stop_database():
        response = await client.get(f"/{section}", params=CIVIC)

    assert response.status_code == 503
    assert response.json() == {"section": section, "error": "database_unavailable"}


async def test_first_request_after_a_restart_succeeds(client, civic, stop_database):
    await client.get("/complaints", params=CIVIC)
    async with stop_database():
        pass

    response = await client.get("/complaints", params=CIVIC | {"search": "steering"})

    assert response.json()["filteredCount"] == 3
