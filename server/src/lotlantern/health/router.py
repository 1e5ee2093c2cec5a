from fastapi import APIRouter

from lotlantern.health import service
from lotlantern.health.schemas import HealthResponse
from lotlantern.state import State

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(state: State) -> HealthResponse:
    return await service.check_health(state)
