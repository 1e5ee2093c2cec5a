from fastapi import APIRouter

from lotlantern.errors import ErrorResponse
from lotlantern.postal.schemas import PostalResponse
from lotlantern.postal.service import resolve_postal_code

router = APIRouter(tags=["postal"])


# Synchronous, so that the first call loads the centroid table outside the event loop.
@router.get("/postal/{code}", responses={404: {"model": ErrorResponse}})
def get_postal_code(code: str) -> PostalResponse:
    return resolve_postal_code(code)
