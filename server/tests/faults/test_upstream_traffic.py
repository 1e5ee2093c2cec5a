import asyncio
from collections import Counter

import pytest
from sqlalchemy import text

from tests.civic import CIVIC, VIN
from tests.fake_sources import RECALLS_PATH, build_envelope
from tests.handlers import BlockingHandler

pytestmark = pytest.mark.usefixtures("civic")

REPORT_PATHS = [f"/vin/{VIN}", "/recalls", "/complaints", "/ratings", "/fuel", "/years"]
VEHICLE_PATHS = [*REPORT_PATHS[1:], "/catalog/models", "/catalog/trims"]


async def request_paths(client, paths, parameters):
    responses = await asyncio.gather(*(client.get(path, params=parameters) for path in paths))
    assert all(response.status_code < 500 for response in responses)


async def count_entries(engine):
    async with engine.connect() as connection:
        return await connection.scalar(text("SELECT count(*) FROM cache_entries"))


async def test_50_shoppers_cause_the_upstream_requests_of_one(client, upstream):
    await request_paths(client, REPORT_PATHS * 50, CIVIC)

    assert set(Counter(str(request.url) for request in upstream.requests).values()) == {1}


async def test_cold_recalls_do_not_queue_behind_the_other_years(client, upstream):
    handler = BlockingHandler(build_envelope([]))
    upstream.add_handler("/products/vehicle/models", handler)
    for year in range(2010, 2020):
        upstream.add_handler(RECALLS_PATH, handler, modelYear=year)
    years_request = asyncio.create_task(client.get("/years", params=CIVIC))
    await handler.wait_for_requests(14)

    response = await client.get("/recalls", params=CIVIC | {"year": 2022})
    handler.release()
    await years_request

    assert len(response.json()["recalls"]) == 1


async def test_warm_report_makes_no_upstream_request(client, upstream):
    await request_paths(client, REPORT_PATHS, CIVIC)
    upstream.requests.clear()

    await request_paths(client, REPORT_PATHS, CIVIC)

    assert upstream.requests == []


@pytest.mark.parametrize(
    ("name", "first_value", "other_values"),
    [
        ("make", "Zephyr", ["Quasar", "Nimbus Motors", "../.."]),
        ("make", "Honda", ["HONDA", "honda"]),
        ("model", "Zephyr", ["Quasar", "Nimbus 9", "../.."]),
        ("model", "Civic", ["CIVIC", "Civic.", "Civic!!"]),
        ("series", "Zephyr", ["Quasar", "Nimbus"]),
        ("year", 2090, [2050, 2070, 2100]),
        ("fuelVehicleId", 1, [2, 3, 4]),
    ],
)
async def test_made_up_values_cause_no_request_or_entry_of_their_own(
    client, upstream, engine, name, first_value, other_values
):
    await request_paths(client, VEHICLE_PATHS, CIVIC | {name: first_value})
    upstream.requests.clear()
    entry_count = await count_entries(engine)

    for value in other_values:
        await request_paths(client, VEHICLE_PATHS, CIVIC | {name: value})

    assert [str(request.url) for request in upstream.requests] == []
    assert await count_entries(engine) == entry_count
