import asyncio

import pytest
from sqlalchemy import text

from lotlantern.cache.resources import DECODED_VIN
from tests.civic import CIVIC, DESCRIPTOR, VIN
from tests.factories import build_complaint, build_decode
from tests.fake_sources import build_envelope
from tests.handlers import BlockingHandler, answer_with_error, hang

pytestmark = pytest.mark.usefixtures("civic")
FIRST_FETCH_TIME = "2027-01-10T12:00:00Z"


async def test_entry_is_fresh_for_24_hours(client, upstream, clock):
    await client.get(f"/vin/{VIN}")
    clock.advance(hours=23, minutes=59)

    response = await client.get(f"/vin/{VIN}")

    assert response.json()["fetchedAt"] == FIRST_FETCH_TIME
    assert len(upstream.requests) == 1


async def test_entry_in_memory_is_refetched_once_it_is_24_hours_old(client, clock):
    await client.get(f"/vin/{VIN}")
    clock.advance(hours=23, minutes=59)
    await client.get(f"/vin/{VIN}")
    clock.advance(minutes=1)

    response = await client.get(f"/vin/{VIN}")

    assert response.json()["fetchedAt"] == "2027-01-11T12:00:00Z"


async def test_refetch_replaces_the_complaint_rows(client, upstream, clock):
    await client.get("/complaints", params=CIVIC)
    upstream.add_complaints(2017, "HONDA", "CIVIC", [build_complaint(9)])
    clock.advance(hours=25)

    response = await client.get("/complaints", params=CIVIC)

    assert [complaint["id"] for complaint in response.json()["complaints"]] == ["9"]


@pytest.mark.parametrize("handler", [answer_with_error, hang])
async def test_stale_copy_is_served_if_the_refetch_fails(
    client, upstream, clock, settings, handler
):
    await client.get(f"/vin/{VIN}")
    upstream.add_handler(DESCRIPTOR, handler)
    clock.advance(days=7)
    settings.section_timeout_seconds = 2

    response = await client.get(f"/vin/{VIN}")

    assert response.json()["fetchedAt"] == FIRST_FETCH_TIME


async def test_copy_older_than_7_days_is_not_served(client, upstream, clock):
    await client.get(f"/vin/{VIN}")
    upstream.add_handler(DESCRIPTOR, answer_with_error)
    clock.advance(days=7, seconds=1)

    response = await client.get(f"/vin/{VIN}")

    assert response.status_code == 502


async def test_stale_section_is_replaced_as_soon_as_the_source_recovers(client, upstream, clock):
    await client.get("/complaints", params=CIVIC)
    clock.advance(days=2)
    upstream.add_handler("/complaintsByVehicle", answer_with_error)
    stale_response = await client.get("/complaints", params=CIVIC)
    upstream.add_complaints(None, "HONDA", "CIVIC", [build_complaint(9)])

    response = await client.get("/complaints", params=CIVIC)

    assert (stale_response.json()["totalCount"], response.json()["totalCount"]) == (3, 1)


async def test_second_worker_reads_the_first_workers_entries(client, start_client, upstream):
    first_response = await client.get("/complaints", params=CIVIC)
    upstream.requests.clear()

    async with start_client() as second_client:
        second_response = await second_client.get("/complaints", params=CIVIC)

    assert second_response.json() == first_response.json()
    assert upstream.requests == []


async def test_entry_in_an_older_format_is_refetched(client, engine, clock):
    await client.get(f"/vin/{VIN}")
    async with engine.begin() as connection:
        await connection.execute(text("UPDATE cache_entries SET payload = '[]'"))
    clock.advance(hours=1)

    response = await client.get(f"/vin/{VIN}")

    assert response.json()["fetchedAt"] == "2027-01-10T13:00:00Z"


async def test_no_connection_is_held_during_a_fetch(state, upstream):
    handler = BlockingHandler(build_envelope([build_decode()]))
    upstream.add_handler(DESCRIPTOR, handler)
    lookup = asyncio.create_task(state.cache.get(DECODED_VIN, DESCRIPTOR))

    await handler.wait_for_requests(1)
    connection_count = state.engine.pool.checkedout()
    handler.release()
    await lookup

    assert connection_count == 0
