import asyncio
import os
import re
import socket
import subprocess
import sys
from unittest.mock import AsyncMock

import asyncpg
import httpx
import pytest
from sqlalchemy.exc import ProgrammingError

from tooling import databases, launcher, start
from tooling.databases import SERVER_DIRECTORY, build_database_url, get_server_url
from tooling.processes import LOOPBACK_HOST, find_free_port, run_module

SOURCE_VARIABLES = ("VPIC_URL", "NHTSA_URL", "NHTSA_FILES_URL", "EPA_URL")


def run_python(*arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=120,
    )


async def list_database_names():
    connection = await asyncpg.connect(get_server_url())
    rows = await connection.fetch("SELECT datname FROM pg_database")
    await connection.close()
    return {row["datname"] for row in rows}


@pytest.mark.parametrize("module_name", ["dev", "tooling.start"])
def test_port_in_use_gives_one_line(module_name):
    port = find_free_port()

    with socket.create_server((LOOPBACK_HOST, port)):
        result = run_python("-m", module_name, "--host", LOOPBACK_HOST, "--port", str(port))

    expected = f"Port {port} is in use. Stop the program that uses it, then try again.\n"
    assert (result.returncode, result.stderr) == (1, expected)


def test_absent_postgresql_says_to_start_it(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///postgres?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^PostgreSQL is not reachable\. Start it"):
        launcher.check_postgresql()


def test_refused_password_says_to_set_the_address(monkeypatch):
    async def refuse_password(*_, **__):
        raise asyncpg.InvalidPasswordError("password authentication failed")

    monkeypatch.setattr(asyncpg, "connect", refuse_password)

    with pytest.raises(SystemExit, match=r"refused the user or password\. Set DATABASE_URL"):
        launcher.check_postgresql()


def test_absent_database_says_to_create_it(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", build_database_url("lotlantern_absent"))

    with pytest.raises(SystemExit, match=r"does not exist\. Create it"):
        launcher.check_postgresql()


def test_malformed_address_shows_an_example(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://localhost/cars")

    with pytest.raises(SystemExit, match="not a PostgreSQL address"):
        launcher.check_postgresql()


def test_start_refuses_the_database_of_the_sample_data():
    result = run_python("-m", "tooling.start", DATABASE_URL=build_database_url("lotlantern_dev"))

    assert (result.returncode, "holds sample data" in result.stderr) == (1, True)


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/postgres", "lotlantern_local"),
        ("/", "lotlantern_local"),
        ("", "lotlantern_local"),
        ("/cars", "cars"),
    ],
)
def test_start_never_migrates_the_maintenance_database(monkeypatch, path, expected):
    server_url = "postgresql://user:password@db.test"
    migrated_urls = []
    monkeypatch.setenv("DATABASE_URL", f"{server_url}{path}?sslmode=require")
    monkeypatch.setattr(databases, "execute_on_server", AsyncMock())
    for module in (databases, start):
        monkeypatch.setattr(module, "migrate_database", migrated_urls.append)

    database_url = start.select_database()

    assert [database_url] == migrated_urls == [f"{server_url}/{expected}?sslmode=require"]


def test_start_imports_nothing_from_dev():
    script = "import sys, tooling.start, lotlantern.app; print('dev' in sys.modules)"

    assert run_python("-c", script).stdout == "False\n"


def test_start_serves_the_production_app_to_the_expo_preview(database_url, monkeypatch):
    monkeypatch.delenv("CORS_ORIGINS", raising=False)
    # An address without a scheme fails before any connection is made.
    environment = dict.fromkeys(SOURCE_VARIABLES, "unused") | {"DATABASE_URL": database_url}

    with run_module(["tooling.start"], environment) as server:
        health = httpx.get(f"{server.url}/health", headers={"Origin": "http://localhost:8081"})
        samples = httpx.get(f"{server.url}/dev/samples")

    assert health.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert (health.status_code, samples.status_code) == (200, 404)


def test_temporary_database_and_photos_are_dropped_on_sigterm(tmp_path):
    with run_module(["dev", "--temporary-database"], {"TMPDIR": str(tmp_path)}) as server:
        assert httpx.get(f"{server.url}/listings/makes").json()["makes"]
        assert list(tmp_path.iterdir())
        database_name = re.findall(r"lotlantern_dev_\w+", server.read_output())[0]
        assert database_name in asyncio.run(list_database_names())

    assert server.process.returncode == 0
    assert database_name not in asyncio.run(list_database_names())
    assert list(tmp_path.iterdir()) == []


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (asyncpg.InsufficientPrivilegeError(), "may not create databases"),
        (ProgrammingError("", None, asyncpg.InsufficientPrivilegeError()), "may not create tables"),
    ],
)
def test_missing_privilege_is_named(monkeypatch, error, expected):
    monkeypatch.setattr(sys, "argv", ["launcher"])

    def launch():
        raise error

    with pytest.raises(SystemExit, match=expected):
        launcher.run_launcher(launch)
