"""Runs a periodic job once per interval, however many workers there are."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from lotlantern.database import Base
from lotlantern.state import AppState

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AppState], Awaitable[object]]


class JobRun(Base):
    """The start of a job's last successful run."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]


async def run_job_if_due(state: AppState, job: Job) -> None:
    """The advisory lock excludes concurrent runs, and `job_runs` excludes repeated ones."""
    async with state.engine.begin() as connection:
        lock = func.pg_try_advisory_xact_lock(func.hashtextextended(f"job:{job.name}", 0))
        if not await connection.scalar(select(lock)):
            return
        now = state.clock()
        started_at = await connection.scalar(
            select(JobRun.started_at).where(JobRun.name == job.name)
        )
        if started_at is not None and now - started_at < job.interval:
            return
        await job.run(state)
        await connection.execute(
            insert(JobRun)
            .values(name=job.name, started_at=now)
            .on_conflict_do_update(index_elements=[JobRun.name], set_={"started_at": now})
        )
    logger.info("job_finished", job=job.name)
