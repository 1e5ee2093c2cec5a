from fastapi import APIRouter

from lotlantern.ratings import service
from lotlantern.ratings.schemas import RatingsResponse
from lotlantern.sections import enforce_deadline
from lotlantern.state import State
from lotlantern.vehicle import VehicleParameters

router = APIRouter(tags=["ratings"])


@router.get("/ratings")
async def get_ratings(vehicle: VehicleParameters, state: State) -> RatingsResponse:
    async with enforce_deadline(state):
        return await service.get_ratings(state, vehicle)
