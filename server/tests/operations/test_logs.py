"""Runs the app under uvicorn, whose own loggers print paths and exceptions by default."""

import asyncio
import json
import logging
import socket
from contextlib import asynccontextmanager

import httpx
import pytest
import uvicorn
from pydantic import SecretStr

from lotlantern.app import create_app
from tests.civic import CIVIC, DESCRIPTOR, VIN
from tests.handlers import answer_with_error

TOKEN = "token-7f3a9c"
LOCATION = {"lat": "37.7812", "lng": "-122.4167", "radius": 50}
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}
PRIVATE_VALUES = [VIN, "19XFC2F5", "2HGFC2F5", "3HGFC2F5", TOKEN, "37.7812", "122.4167", "/94103"]


@asynccontextmanager
async def run_server(app):
    server = uvicorn.Server(uvicorn.Config(app))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        headers = {"Authorization": f"Bearer {TOKEN}"}
        try:
            async with httpx.AsyncClient(
                base_url=base_url, headers=headers, trust_env=False, timeout=30
            ) as client:
                yield client
        finally:
            server.should_exit = True
            await task


def raise_with_url(request):
    raise RuntimeError(f"Unexpected {request.url}")


@pytest.fixture
def app(settings, upstream, clock, civic, caplog):
    caplog.set_level(logging.INFO)
    settings.inventory_token = SecretStr(TOKEN)
    upstream.add_handler("2HGFC2F5*HH", answer_with_error)
    upstream.add_handler("3HGFC2F5*HH", raise_with_url)
    return create_app(settings, upstream, (), clock)


async def test_no_vin_coordinate_or_token_is_logged(app, capfd):
    async with run_server(app) as client:
        for path, operations in app.openapi()["paths"].items():
            url = httpx.URL(path.replace("{vin}", VIN).replace("{code}", "94103"))
            for method in operations:
                await client.request(method, url, params=CIVIC | LOCATION | {"vin": VIN})
                await client.request(method, url, params=LOCATION | {"year": VIN, "radius": TOKEN})
        for path in (f"/vin/{VIN}X", f"/{VIN}", "/vin/2HGFC2F57HH654321", "/vin/3HGFC2F57HH654321"):
            await client.get(path)
        await client.post(f"/vin/{VIN}")
        await client.get(f"/vin/{VIN}", headers=WEBSOCKET_HEADERS)

    output = "".join(capfd.readouterr())
    assert '"route": "/vin/{vin}"' in output
    assert [value for value in [*PRIVATE_VALUES, DESCRIPTOR] if value in output] == []


async def test_unhandled_exception_is_logged_with_its_type_and_frames(app, capfd):
    async with run_server(app) as client:
        await client.get("/vin/3HGFC2F57HH654321")

    lines = capfd.readouterr().err.splitlines()
    [event] = [json.loads(line) for line in lines if "unhandled_exception" in line]
    assert event["exceptions"][0]["type"] == "RuntimeError"
    assert event["exceptions"][0]["frames"][-1].endswith("in raise_with_url")


async def test_warning_level_leaves_out_request_lines(app, settings, capfd):
    settings.log_level = "warning"

    async with run_server(app) as client:
        await client.get("/vin/2HGFC2F57HH654321")

    output = capfd.readouterr().err
    assert '"event": "fetch_failed"' in output
    assert '"event": "request"' not in output
