import asyncio
from datetime import timedelta

import pytest

from lotlantern.errors import UpstreamError
from lotlantern.jobs import Job, run_job_if_due
from lotlantern.recalls.name_index import list_recall_names
from lotlantern.scheduler import JOBS
from lotlantern.state import open_app_state
from tests.factories import build_flat_file_text, build_zip


@pytest.fixture
async def second_state(settings, upstream, clock):
    async with open_app_state(settings, upstream, clock) as app_state:
        yield app_state


@pytest.fixture
def runs():
    return []


@pytest.fixture
def job(runs):
    async def record_run(state):
        runs.append(state)

    return Job("record_run", timedelta(hours=1), record_run)


async def test_job_is_skipped_while_another_worker_runs_it(state, second_state, job, runs):
    async def start_second_worker(_):
        await run_job_if_due(second_state, job)
        runs.append(state)

    await run_job_if_due(state, Job(job.name, job.interval, start_second_worker))

    assert runs == [state]


async def test_job_is_skipped_after_another_worker_ran_it(state, second_state, job, runs, clock):
    await run_job_if_due(state, job)
    clock.advance(minutes=59)

    await run_job_if_due(second_state, job)

    assert runs == [state]


async def test_job_runs_again_after_its_interval(state, second_state, job, runs, clock):
    await run_job_if_due(state, job)
    clock.advance(hours=1)

    await run_job_if_due(second_state, job)

    assert runs == [state, second_state]


async def test_failed_job_stays_due(state, job, runs):
    async def fail(_):
        raise UpstreamError

    with pytest.raises(UpstreamError):
        await run_job_if_due(state, Job(job.name, job.interval, fail))
    await run_job_if_due(state, job)

    assert runs == [state]


async def test_two_workers_download_the_flat_files_once(state, second_state, upstream):
    archive = build_zip(build_flat_file_text([(2017, "HONDA", "CIVIC")]))
    upstream.add_flat_files(archive, archive)

    await asyncio.gather(
        *(run_job_if_due(worker, job) for job in JOBS for worker in (state, second_state))
    )

    assert upstream.count_requests("POST_2010") == 1
    assert await list_recall_names(state, 2017, ["HONDA"]) == [("HONDA", "CIVIC")]


async def test_job_starts_with_the_server_and_is_cancelled_with_it(start_client):
    has_started = asyncio.Event()
    job_tasks = []

    async def run_forever(_):
        job_tasks.append(asyncio.current_task())
        has_started.set()
        await asyncio.Event().wait()

    async with start_client([Job("run_forever", timedelta(days=1), run_forever)]):
        await asyncio.wait_for(has_started.wait(), 10)

    assert job_tasks[0].cancelled()
