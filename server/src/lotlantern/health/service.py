import asyncio
from datetime import timedelta

from lotlantern.errors import DatabaseUnavailableError
from lotlantern.health.schemas import HealthResponse
from lotlantern.recalls.name_index import get_index_build_time
from lotlantern.state import AppState

MAX_INDEX_AGE = timedelta(days=3)


async def check_health(state: AppState) -> HealthResponse:
    try:
        async with asyncio.timeout(state.settings.section_timeout_seconds):
            built_at = await get_index_build_time(state)
    except TimeoutError as error:
        raise DatabaseUnavailableError("The health query timed out") from error
    index_age = None if built_at is None else state.clock() - built_at
    return HealthResponse(
        status="degraded" if index_age is None or index_age > MAX_INDEX_AGE else "ok",
        database="ok",
        recall_index_age_seconds=None if index_age is None else int(index_age.total_seconds()),
    )
