"""The periodic jobs and their scheduler."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lotlantern.cache.maintenance import purge_entries, refresh_entries
from lotlantern.cache.resources import SOURCE_RESOURCES
from lotlantern.complaints.lists import COMPLAINT_LIST
from lotlantern.inventory.expiry import expire_listings
from lotlantern.jobs import Job, run_job_if_due
from lotlantern.priority import use_background_priority
from lotlantern.recalls.name_index_sync import sync_recall_names
from lotlantern.state import AppState

# Every worker checks each job this often, so this is also the delay before a failed job's retry.
POLL_INTERVAL = timedelta(minutes=2)

logger = structlog.get_logger()


async def refresh_cache(state: AppState) -> None:
    with use_background_priority():
        resources = (*SOURCE_RESOURCES, COMPLAINT_LIST)
        await refresh_entries(state.cache, state.engine, resources, state.clock())


async def purge_cache(state: AppState) -> None:
    await purge_entries(state.engine, state.settings.max_cache_entries, state.clock())


JOBS = (
    Job("sync_recall_names", timedelta(days=1), sync_recall_names),
    Job("refresh_cache", timedelta(hours=1), refresh_cache),
    Job("purge_cache", timedelta(minutes=10), purge_cache),
    Job("expire_listings", timedelta(hours=1), expire_listings),
)


@asynccontextmanager
async def run_scheduler(state: AppState, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Poll `jobs`, starting now. On exit, cancel the running ones and wait for their rollback."""
    tasks_by_name: dict[str, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        if job.name not in tasks_by_name or tasks_by_name[job.name].done():
            tasks_by_name[job.name] = asyncio.create_task(_run_job(state, job))

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        await start_job(job)
        scheduler.add_job(start_job, "interval", [job], seconds=POLL_INTERVAL.total_seconds())
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        for task in tasks_by_name.values():
            task.cancel()
        await asyncio.gather(*tasks_by_name.values(), return_exceptions=True)


async def _run_job(state: AppState, job: Job) -> None:
    try:
        await run_job_if_due(state, job)
    except Exception:
        logger.exception("job_failed", job=job.name)
