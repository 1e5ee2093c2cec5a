from fastapi import APIRouter

from lotlantern.recalls import service
from lotlantern.recalls.schemas import RecallsResponse
from lotlantern.sections import enforce_deadline
from lotlantern.state import State
from lotlantern.vehicle import VehicleParameters

router = APIRouter(tags=["recalls"])


@router.get("/recalls")
async def get_recalls(vehicle: VehicleParameters, state: State) -> RecallsResponse:
    async with enforce_deadline(state):
        return await service.get_recalls(state, vehicle)
