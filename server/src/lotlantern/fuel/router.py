from typing import Annotated

from fastapi import APIRouter, Query

from lotlantern.fuel import service
from lotlantern.fuel.schemas import FuelParameters, FuelResponse
from lotlantern.sections import enforce_deadline
from lotlantern.state import State

router = APIRouter(tags=["fuel"])


@router.get("/fuel")
async def get_fuel(parameters: Annotated[FuelParameters, Query()], state: State) -> FuelResponse:
    async with enforce_deadline(state):
        return await service.get_fuel(state, parameters)
