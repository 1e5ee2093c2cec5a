from typing import Annotated

from fastapi import APIRouter, Query

from lotlantern.errors import ErrorResponse
from lotlantern.listings.schemas import (
    ListedMakesResponse,
    ListingParameters,
    ListingResponse,
    ListingsParameters,
    ListingsResponse,
)
from lotlantern.listings.service import find_listed_makes, find_listing, find_listings
from lotlantern.state import State

router = APIRouter(prefix="/listings", tags=["listings"])


@router.get("")
async def search_listings(
    state: State, parameters: Annotated[ListingsParameters, Query()]
) -> ListingsResponse:
    return await find_listings(state, parameters)


@router.get("/makes")
async def list_listed_makes(state: State) -> ListedMakesResponse:
    return await find_listed_makes(state)


@router.get("/{id}", responses={404: {"model": ErrorResponse}})
async def get_listing(
    state: State, id: str, parameters: Annotated[ListingParameters, Query()]
) -> ListingResponse:
    return await find_listing(state, id, parameters)
