from fastapi import APIRouter

from lotlantern.catalog import service
from lotlantern.catalog.schemas import (
    CatalogMakesResponse,
    CatalogModelsResponse,
    CatalogTrimsResponse,
    CatalogYearsResponse,
)
from lotlantern.sections import enforce_deadline
from lotlantern.state import State
from lotlantern.vehicle import ModelYear, Name, VehicleParameters

router = APIRouter(prefix="/catalog", tags=["catalog"])


@router.get("/years")
async def list_catalog_years(state: State) -> CatalogYearsResponse:
    return service.list_years(state)


@router.get("/makes")
async def list_catalog_makes(year: ModelYear, state: State) -> CatalogMakesResponse:
    async with enforce_deadline(state):
        return await service.list_makes(state, year)


@router.get("/models")
async def list_catalog_models(year: ModelYear, make: Name, state: State) -> CatalogModelsResponse:
    async with enforce_deadline(state):
        return await service.list_models(state, year, make)


@router.get("/trims")
async def list_catalog_trims(vehicle: VehicleParameters, state: State) -> CatalogTrimsResponse:
    async with enforce_deadline(state):
        return await service.list_trims(state, vehicle)
