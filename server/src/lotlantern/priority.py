"""Keeps work that no shopper's first screen waits for from occupying a shared resource."""

import asyncio
from collections.abc import Iterator
from contextlib import AbstractAsyncContextManager, contextmanager, nullcontext
from contextvars import ContextVar

_is_background = ContextVar("is_background", default=False)


@contextmanager
def use_background_priority() -> Iterator[None]:
    """Apply every BackgroundLimit to this block, and to the tasks that it starts."""
    token = _is_background.set(True)
    try:
        yield
    finally:
        _is_background.reset(token)


class BackgroundLimit:
    """A semaphore that only background work acquires."""

    def __init__(self, slot_count: int) -> None:
        self._slots = asyncio.Semaphore(slot_count)

    def acquire(self) -> AbstractAsyncContextManager[None]:
        return self._slots if _is_background.get() else nullcontext()
