from fastapi import APIRouter

from lotlantern.state import State
from lotlantern.vehicle import VehicleParameters
from lotlantern.years import service
from lotlantern.years.schemas import YearsResponse

router = APIRouter(tags=["years"])


@router.get("/years")
async def get_years(vehicle: VehicleParameters, state: State) -> YearsResponse:
    return await service.get_years(state, vehicle)
