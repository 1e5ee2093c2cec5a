"""The in-process layer, which spares hot requests the database and the name matching."""

from collections.abc import Awaitable, Callable, Coroutine, Hashable
from datetime import timedelta
from operator import itemgetter
from typing import Any, TypeVar

from cachetools import TTLCache
from pydantic_core import to_json

from lotlantern.cache.shared_tasks import SharedTasks
from lotlantern.clock import Clock

MEMORY_TTL = timedelta(minutes=10)
MAX_TOTAL_BYTES = 24_000_000
_ENTRY_OVERHEAD_BYTES = 500

ValueT = TypeVar("ValueT")


class MemoryCache:
    """Bounded by the sum of the values' serialized sizes; evicts the least recently used."""

    def __init__(self, clock: Clock) -> None:
        self._entries: TTLCache[Hashable, tuple[Any, int]] = TTLCache(
            MAX_TOTAL_BYTES,
            MEMORY_TTL.total_seconds(),
            timer=lambda: clock().timestamp(),
            getsizeof=itemgetter(1),
        )
        self._loads = SharedTasks[Any]()

    def get(self, key: Hashable) -> Any:
        return self._entries.get(key, (None, 0))[0]

    def set(self, key: Hashable, value: object) -> None:
        self._entries[key] = (value, len(to_json(value)) + _ENTRY_OVERHEAD_BYTES)

    async def share_load(
        self, key: Hashable, load: Callable[[], Coroutine[Any, Any, ValueT]]
    ) -> ValueT:
        """Run one `load()` for all the concurrent callers of `key`."""
        result: ValueT = await self._loads.run(key, load)
        return result

    async def get_or_load(self, key: Hashable, load: Callable[[], Awaitable[ValueT]]) -> ValueT:
        """Concurrent misses share one `load()`. A result of None is not kept."""

        async def load_and_store() -> ValueT:
            loaded_value = await load()
            if loaded_value is not None:
                self.set(key, loaded_value)
            return loaded_value

        value: ValueT | None = self.get(key)
        return await self.share_load(key, load_and_store) if value is None else value

    async def close(self) -> None:
        await self._loads.close()

    def clear(self) -> None:
        self._entries.clear()
