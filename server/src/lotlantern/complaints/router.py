from typing import Annotated

from fastapi import APIRouter, Query

from lotlantern.complaints import service
from lotlantern.complaints.schemas import ComplaintsParameters, ComplaintsResponse
from lotlantern.state import State

router = APIRouter(tags=["complaints"])


@router.get("/complaints")
async def get_complaints(
    parameters: Annotated[ComplaintsParameters, Query()], state: State
) -> ComplaintsResponse:
    return await service.get_complaints(state, parameters)
