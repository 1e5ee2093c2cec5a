import asyncio

import pytest

from lotlantern.priority import use_background_priority
from tests.handlers import BlockingHandler


@pytest.fixture
def handler(upstream):
    handler = BlockingHandler({})
    upstream.add_handler("/slow", handler)
    upstream.add_json("/fast", {})
    return handler


def start_requests(state, path):
    return asyncio.gather(*(state.sources.nhtsa.get(path) for _ in range(40)))


async def test_at_most_16_requests_run_against_a_source(state, upstream, handler):
    requests = [start_requests(state, "/complaints/slow"), start_requests(state, "/recalls/slow")]

    await handler.wait_for_requests(16)
    await state.sources.epa.get("/fast")
    running_count = handler.request_count
    handler.release()
    await asyncio.gather(*requests)

    assert (running_count, handler.request_count) == (16, 80)


async def test_request_does_not_queue_behind_background_requests(state, handler):
    with use_background_priority():
        requests = start_requests(state, "/recalls/slow")
    await handler.wait_for_requests(12)

    response = await asyncio.wait_for(state.sources.nhtsa.get("/recalls/fast"), 10)

    assert response.status_code == 200
    handler.release()
    await requests


async def test_request_does_not_queue_behind_a_hanging_api(state, handler):
    requests = start_requests(state, "/complaints/slow")
    await handler.wait_for_requests(14)

    response = await asyncio.wait_for(state.sources.nhtsa.get("/recalls/fast"), 10)

    assert response.status_code == 200
    handler.release()
    await requests
