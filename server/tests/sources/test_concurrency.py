import asyncio

import pytest

from lotlantern.priority import use_background_priority
from tests.handlers import Gate


@pytest.fixture
def gate(upstream):
    gate = Gate({})
    upstream.add_handler("/slow", gate)
    upstream.add_json("/fast", {})
    return gate


def start_requests(state, path):
    return asyncio.gather(*(state.sources.nhtsa.get(path) for _ in range(40)))


async def test_at_most_16_requests_run_against_a_source(state, upstream, gate):
    requests = [start_requests(state, "/complaints/slow"), start_requests(state, "/recalls/slow")]

    await gate.wait_for_requests(16)
    await state.sources.epa.get("/fast")
    running_count = gate.request_count
    gate.open()
    await asyncio.gather(*requests)

    assert (running_count, gate.request_count) == (16, 80)


async def test_request_does_not_queue_behind_background_requests(state, gate):
    with use_background_priority():
        requests = start_requests(state, "/recalls/slow")
    await gate.wait_for_requests(12)

    response = await asyncio.wait_for(state.sources.nhtsa.get("/recalls/fast"), 10)

    assert response.status_code == 200
    gate.open()
    await requests


async def test_request_does_not_queue_behind_a_hanging_api(state, gate):
    requests = start_requests(state, "/complaints/slow")
    await gate.wait_for_requests(14)

    response = await asyncio.wait_for(state.sources.nhtsa.get("/recalls/fast"), 10)

    assert response.status_code == 200
    gate.open()
    await requests
