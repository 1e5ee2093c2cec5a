import asyncio

import httpx
import pytest
from typer.testing import CliRunner

from lotlantern.cli import cli
from tests.factories import build_flat_file_text, build_zip


@pytest.fixture
def sync_recall_names(database_url, engine, upstream, monkeypatch):
    """Run the command in a thread, since it starts an event loop of its own."""

    async def handle_request(_, request):
        return await upstream.handle_async_request(request)

    monkeypatch.setattr(httpx.AsyncHTTPTransport, "handle_async_request", handle_request)

    async def run(*options, url=database_url):
        environment = {"DATABASE_URL": url, "NHTSA_FILES_URL": "http://files.test"}
        arguments = ["sync-recall-names", *options]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


@pytest.fixture(autouse=True)
def flat_files(upstream):
    archive = build_zip(build_flat_file_text([(2017, "HONDA", "CIVIC")]))
    upstream.add_flat_files(archive, archive)


async def test_command_builds_the_index(sync_recall_names):
    result = await sync_recall_names()

    assert (result.exit_code, result.stdout) == (0, "Indexed 1 recall names.\n")


async def test_command_refuses_a_much_shorter_list(sync_recall_names, civic, upstream):
    archive = build_zip(build_flat_file_text([(2017, "HONDA", "CIVIC")]))
    upstream.add_flat_files(archive, archive)

    refused_result = await sync_recall_names()
    forced_result = await sync_recall_names("--allow-shrink")

    assert refused_result.stderr == "Error: The flat files have 1 names, but the index has 24\n"
    assert (refused_result.exit_code, forced_result.exit_code) == (1, 0)


async def test_missing_setting_is_named(sync_recall_names):
    result = await sync_recall_names(url="")

    assert (result.exit_code, result.stderr) == (1, "Error: DATABASE_URL: Field required\n")
