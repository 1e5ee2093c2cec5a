"""What every report section shares: its deadline and the reuse of its computed result."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, Protocol, TypeVar

from lotlantern.errors import UpstreamError, UpstreamTimeoutError
from lotlantern.state import AppState


class HasFetchTime(Protocol):
    @property
    def fetched_at(self) -> datetime: ...


ResultT = TypeVar("ResultT", bound=HasFetchTime)
ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Incomplete(Generic[ValueT]):
    """A result that was built although one of its parts failed."""

    value: ValueT


def compute_deadline(state: AppState, share: float = 1) -> float:
    """Return the event loop's time at which `share` of the section timeout has passed."""
    return asyncio.get_running_loop().time() + state.settings.section_timeout_seconds * share


@asynccontextmanager
async def enforce_deadline(state: AppState, deadline: float | None = None) -> AsyncIterator[None]:
    """Raise UpstreamTimeoutError at `deadline`, by default a section's. Fetches keep running."""
    try:
        async with asyncio.timeout_at(compute_deadline(state) if deadline is None else deadline):
            yield
    except TimeoutError as error:
        raise UpstreamTimeoutError("The section's deadline passed") from error


async def capture_failure(
    state: AppState, deadline: float, lookup: Awaitable[ValueT]
) -> ValueT | UpstreamError:
    """Await a part of a section that may fail, or miss `deadline`, without failing the rest."""
    try:
        async with enforce_deadline(state, deadline):
            return await lookup
    except UpstreamError as error:
        return error


async def memoize_section(
    state: AppState, key: Hashable, build: Callable[[], Awaitable[ResultT | Incomplete[ResultT]]]
) -> ResultT:
    """Return `build()`'s result, from this process's memory if it was built recently.

    A stale or incomplete result is not kept, so that the next request can recover.
    """
    memoized_result: ResultT | None = state.cache.memory.get(key)
    if memoized_result is not None and state.cache.is_fresh(memoized_result.fetched_at):
        return memoized_result
    result = await build()
    if isinstance(result, Incomplete):
        return result.value
    if state.cache.is_fresh(result.fetched_at):
        state.cache.memory.set(key, result)
    return result
