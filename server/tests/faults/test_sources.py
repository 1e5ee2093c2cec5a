"""Each source, with each kind of fault."""

import json

import httpx
import pytest

from tests.civic import CIVIC, DESCRIPTOR, VIN, register_civic
from tests.factories import build_complaint, build_decode
from tests.fake_sources import COMPLAINTS_PATH, RECALLS_PATH, build_envelope
from tests.handlers import (
    SHORT_TIMEOUT_SECONDS,
    BlockingHandler,
    answer_with_error,
    answer_with_oversized_body,
    hang,
)

pytestmark = pytest.mark.usefixtures("civic")

PATHS_BY_SECTION = {
    "vin": f"/vin/{VIN}",
    "recalls": "/recalls",
    "complaints": "/complaints",
    "ratings": "/ratings",
    "fuel": "/fuel",
}
ROUTES = [
    ("vin", DESCRIPTOR),
    ("recalls", RECALLS_PATH),
    ("complaints", "/products/vehicle/models"),
    ("complaints", COMPLAINTS_PATH),
    ("ratings", "/SafetyRatings/modelyear/2017/make/HONDA"),
    ("ratings", "/model/CIVIC"),
    ("ratings", "/VehicleId/1"),
    ("fuel", "/menu/make"),
    ("fuel", "/menu/model"),
    ("fuel", "/menu/options"),
    ("fuel", "/vehicle/38000"),
]


def refuse_connection(_):
    raise httpx.ConnectError("Connection refused")


def answer_with_renamed_fields(_):
    row = {"renamed": "value"}
    return httpx.Response(200, json=build_envelope([row]) | {"menuItem": [row]})


FAULTS = {
    "refused": refuse_connection,
    "429": lambda _: httpx.Response(429, json=build_envelope([])),
    "500": answer_with_error,
    "html": lambda _: httpx.Response(200, html="<html>Maintenance</html>"),
    "html 400": lambda _: httpx.Response(400, html="<html>Bad Request</html>"),
    "truncated": lambda _: httpx.Response(200, text=json.dumps(build_envelope([{}]))[:-5]),
    "changed envelope": lambda _: httpx.Response(200, json={"data": []}),
    "changed rows": answer_with_renamed_fields,
    "oversized": answer_with_oversized_body,
}


async def get_section(client, section):
    return await client.get(PATHS_BY_SECTION[section], params=CIVIC)


async def list_failed_sections(client, sections):
    return [name for name in sections if (await get_section(client, name)).status_code != 200]


async def assert_section_recovers(client, upstream, section):
    register_civic(upstream)
    response = await get_section(client, section)
    assert response.status_code == 200
    assert response.json().get("isModelMatched", True)


@pytest.mark.parametrize("fault", FAULTS)
@pytest.mark.parametrize(("section", "path"), ROUTES)
async def test_fault_fails_only_its_section_until_it_ends(client, upstream, section, path, fault):
    upstream.add_handler(path, FAULTS[fault])

    response = await get_section(client, section)

    assert response.status_code == 502
    assert response.json() == {"section": section, "error": "upstream_failed"}
    assert await list_failed_sections(client, PATHS_BY_SECTION) == [section]
    await assert_section_recovers(client, upstream, section)


@pytest.mark.parametrize(("section", "path"), ROUTES)
async def test_hanging_source_times_out_and_the_retry_does_not_wait_for_it(
    client, upstream, settings, section, path
):
    upstream.add_handler(path, hang)
    settings.section_timeout_seconds = SHORT_TIMEOUT_SECONDS

    response = await get_section(client, section)
    settings.section_timeout_seconds = 10

    assert response.status_code == 504
    assert response.json() == {"section": section, "error": "upstream_timeout"}
    await assert_section_recovers(client, upstream, section)
    assert await list_failed_sections(client, PATHS_BY_SECTION) == []


async def test_slow_fetch_that_outlives_the_deadline_serves_the_retry(client, upstream, settings):
    handler = BlockingHandler(build_envelope([build_decode()]))
    upstream.add_handler(DESCRIPTOR, handler)
    settings.section_timeout_seconds = SHORT_TIMEOUT_SECONDS
    # On a slow machine, the deadline can pass before the fetch starts.
    while handler.request_count == 0:
        slow_response = await get_section(client, "vin")
    settings.section_timeout_seconds = 10
    upstream.add_handler(DESCRIPTOR, hang)
    handler.release()

    response = await get_section(client, "vin")

    assert (slow_response.status_code, response.status_code) == (504, 200)


async def test_fetch_is_abandoned_after_its_own_timeout(client, upstream, settings):
    upstream.add_handler(DESCRIPTOR, hang)
    settings.fetch_timeout_seconds = SHORT_TIMEOUT_SECONDS
    settings.section_timeout_seconds = 3600

    response = await get_section(client, "vin")

    assert response.status_code == 504


async def test_complaint_list_shorter_than_its_count_fails(client, upstream):
    upstream.add_json(COMPLAINTS_PATH, {"count": 455, "results": [build_complaint()]})

    assert (await get_section(client, "complaints")).status_code == 502


@pytest.mark.parametrize("fault", FAULTS)
async def test_failed_price_list_keeps_the_mpg_and_is_retried(client, upstream, fault):
    upstream.add_handler("/fuelprices", FAULTS[fault])

    body = (await get_section(client, "fuel")).json()
    register_civic(upstream)
    retry_body = (await get_section(client, "fuel")).json()

    assert (body["configuration"]["combined"], set(body["prices"].values())) == (34, {None})
    assert retry_body["prices"]["regular"] == 3.5


async def test_hanging_price_list_keeps_the_mpg(client, upstream, settings):
    await client.get("/catalog/trims", params=CIVIC)
    upstream.add_handler("/fuelprices", hang)
    settings.section_timeout_seconds = 5 * SHORT_TIMEOUT_SECONDS

    body = (await get_section(client, "fuel")).json()

    assert (body["configuration"]["combined"], body["prices"]["regular"]) == (34, None)
