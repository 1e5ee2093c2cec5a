"""Upstream handlers that fail, hang or wait."""

import asyncio

import httpx

# Short enough not to slow the suite. Tests restore the default before a request that must succeed.
SHORT_TIMEOUT_SECONDS = 0.2


def answer_with_error(_):
    return httpx.Response(500, text="Internal Server Error")


def answer_with_oversized_body(_):
    async def generate_chunks():
        while True:
            yield b" " * 1_000_000

    return httpx.Response(200, content=generate_chunks())


async def hang(_):
    await asyncio.Event().wait()


class BlockingHandler:
    """Holds each request until `release` is called, then answers with `body`."""

    def __init__(self, body):
        self.request_count = 0
        self._body = body
        self._is_released = asyncio.Event()
        self._arrival = asyncio.Condition()

    async def __call__(self, _):
        async with self._arrival:
            self.request_count += 1
            self._arrival.notify_all()
        await self._is_released.wait()
        return httpx.Response(200, json=self._body)

    async def wait_for_requests(self, request_count):
        async with asyncio.timeout(10), self._arrival:
            await self._arrival.wait_for(lambda: self.request_count >= request_count)

    def release(self):
        self._is_released.set()
