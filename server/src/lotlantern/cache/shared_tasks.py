"""Runs one task for all the concurrent callers of a key."""

import asyncio
from collections.abc import Callable, Coroutine, Hashable
from functools import partial
from typing import Any, Generic, TypeVar

ResultT = TypeVar("ResultT")


class SharedTasks(Generic[ResultT]):
    """A task outlives its callers.

    Once a caller has timed out on it, the task may be hanging, so the next caller starts a second
    one and takes the result of whichever finishes first.
    """

    def __init__(self) -> None:
        self._tasks_by_key: dict[Hashable, set[asyncio.Task[ResultT]]] = {}
        self._overdue_tasks: set[asyncio.Task[ResultT]] = set()

    async def run(
        self, key: Hashable, start: Callable[[], Coroutine[Any, Any, ResultT]]
    ) -> ResultT:
        tasks = self._tasks_by_key.setdefault(key, set())
        if tasks <= self._overdue_tasks:
            task = asyncio.create_task(start())
            task.add_done_callback(partial(self._remove_task, key))
            tasks.add(task)
        awaited_tasks = tuple(tasks)
        try:
            done_tasks, _ = await asyncio.wait(awaited_tasks, return_when=asyncio.FIRST_COMPLETED)
        except asyncio.CancelledError:
            self._overdue_tasks.update(tasks.intersection(awaited_tasks))
            raise
        return done_tasks.pop().result()

    async def close(self) -> None:
        tasks = [task for tasks in self._tasks_by_key.values() for task in tasks]
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    def _remove_task(self, key: Hashable, task: asyncio.Task[ResultT]) -> None:
        self._overdue_tasks.discard(task)
        self._tasks_by_key[key].discard(task)
        if not self._tasks_by_key[key]:
            del self._tasks_by_key[key]
        if not task.cancelled():
            # Marks the exception as retrieved, since every caller may have left.
            task.exception()
