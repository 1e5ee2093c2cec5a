import pytest
from sqlalchemy import text

from lotlantern.cache.resources import DECODED_VIN, EPA_PRICES
from lotlantern.scheduler import purge_cache, refresh_cache
from tests.civic import CIVIC, DESCRIPTOR, VIN
from tests.factories import build_complaint
from tests.handlers import answer_with_error

pytestmark = pytest.mark.usefixtures("civic")


async def fetch_scalars(engine, query):
    async with engine.connect() as connection:
        return list(await connection.scalars(text(query)))


async def test_recently_used_entry_is_refreshed_before_it_expires(client, state, upstream, clock):
    await client.get("/complaints", params=CIVIC)
    upstream.add_complaints(2017, "HONDA", "CIVIC", [build_complaint(9)])
    clock.advance(hours=23)

    await refresh_cache(state)
    upstream.requests.clear()
    clock.advance(hours=2)
    response = await client.get("/complaints", params=CIVIC)

    assert response.json()["complaints"][0]["id"] == "9"
    assert upstream.requests == []


@pytest.mark.parametrize("age_hours", [21, 25])
async def test_young_or_unused_entry_is_not_refreshed(client, state, upstream, clock, age_hours):
    await client.get(f"/vin/{VIN}")
    clock.advance(hours=age_hours)

    await refresh_cache(state)

    assert len(upstream.requests) == 1


async def test_failed_refresh_does_not_stop_the_others(state, upstream, clock):
    await state.cache.get(EPA_PRICES)
    await state.cache.get(DECODED_VIN, DESCRIPTOR)
    upstream.add_handler(DESCRIPTOR, answer_with_error)
    clock.advance(hours=23)

    await refresh_cache(state)

    assert (await state.cache.get(EPA_PRICES)).fetched_at == clock.now


async def test_purge_deletes_expired_entries_with_their_rows(client, state, engine, clock):
    await client.get("/complaints", params=CIVIC)
    clock.advance(days=8)
    await state.cache.get(EPA_PRICES)

    await purge_cache(state)

    assert await fetch_scalars(engine, "SELECT key FROM cache_entries") == ['["epa_prices"]']
    assert await fetch_scalars(engine, "SELECT odi_number FROM complaints") == []


async def test_purge_evicts_the_least_recently_used_beyond_the_limit(
    state, engine, settings, clock
):
    await state.cache.get(EPA_PRICES)
    clock.advance(hours=1)
    await state.cache.get(DECODED_VIN, DESCRIPTOR)
    clock.advance(hours=1)
    await state.cache.get(EPA_PRICES)
    settings.max_cache_entries = 1

    await purge_cache(state)

    assert await fetch_scalars(engine, "SELECT key FROM cache_entries") == ['["epa_prices"]']


async def test_complaints_purged_under_a_worker_fail_once_and_never_read_as_none(client, state):
    parameters = CIVIC | {"component": "steering"}
    await client.get("/complaints", params=parameters)
    await state.cache.clear()

    failed_response = await client.get("/complaints", params=parameters)
    retry_response = await client.get("/complaints", params=parameters)

    assert (failed_response.status_code, retry_response.json()["filteredCount"]) == (502, 3)
