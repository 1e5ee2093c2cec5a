from datetime import datetime

from lotlantern.api_model import ApiModel
from lotlantern.fuel.schemas import FuelOption


class CatalogYearsResponse(ApiModel):
    years: list[int]


class CatalogMakesResponse(ApiModel):
    makes: list[str]
    fetched_at: datetime


class CatalogModelsResponse(ApiModel):
    models: list[str]
    fetched_at: datetime


class CatalogTrimsResponse(ApiModel):
    trims: list[FuelOption]
    fetched_at: datetime
