import asyncio
from collections import Counter

import pytest
from sqlalchemy import text

from tests.civic import CIVIC, VIN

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
