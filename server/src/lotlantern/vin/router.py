from typing import Annotated

from fastapi import APIRouter, Path

from lotlantern.sections import enforce_deadline
from lotlantern.state import State
from lotlantern.vin import service
from lotlantern.vin.schemas import UnsupportedVinResponse, VinResponse

router = APIRouter(tags=["vin"])

# The check digit is not verified: some real VINs leave the factory with a wrong one.
Vin = Annotated[str, Path(pattern=r"^[A-HJ-NPR-Za-hj-npr-z0-9]{17}$")]


@router.get("/vin/{vin}", responses={404: {"model": UnsupportedVinResponse}})
async def decode_vin(vin: Vin, state: State) -> VinResponse:
    async with enforce_deadline(state):
        return await service.decode_vin(state, vin)
