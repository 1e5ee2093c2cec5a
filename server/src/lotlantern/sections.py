"""What every report section shares: its deadline and the reuse of its computed result."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Hashable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Protocol, TypeVar

from lotlantern.errors import UpstreamTimeoutError
from lotlantern.state import AppState


class Dated(Protocol):
    @property
    def fetched_at(self) -> datetime: ...


ResultT = TypeVar("ResultT", bound=Dated)


@asynccontextmanager
async def enforce_deadline(state: AppState, share: float = 1) -> AsyncIterator[None]:
    """Raise UpstreamTimeoutError after `share` of the section timeout. Fetches keep running."""
    timeout_seconds = state.settings.section_timeout_seconds * share
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise UpstreamTimeoutError(f"Section exceeded {timeout_seconds:g} s") from error


async def memoize_section(
    state: AppState,
    key: Hashable,
    build: Callable[[], Awaitable[ResultT]],
    is_complete: Callable[[ResultT], bool] = lambda _: True,
) -> ResultT:
    """Return `build()`'s result, from this process's memory if it was built recently.

    A stale or incomplete result is not kept, so that the next request can recover.
    """
    result: ResultT | None = state.cache.memory.get(key)
    if result is not None and state.cache.is_fresh(result.fetched_at):
        return result
    result = await build()
    if state.cache.is_fresh(result.fetched_at) and is_complete(result):
        state.cache.memory.set(key, result)
    return result
