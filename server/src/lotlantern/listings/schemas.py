from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from lotlantern.api_model import ApiModel
from lotlantern.vehicle import FreeText, ModelYear, Name, Powertrain

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
ListingSort = Literal["distance", "price", "mileage"]


class ListingsParameters(ApiModel):
    lat: Latitude
    lng: Longitude
    radius: Annotated[float, Field(gt=0, description="Miles; capped at 250.")] = 50
    make: Name | None = None
    model: Name | None = None
    series: FreeText | None = None
    powertrain: Powertrain | None = None
    year_from: ModelYear | None = None
    year_to: ModelYear | None = None
    max_price: Annotated[int, Field(ge=1, le=100_000_000)] | None = None
    max_mileage: Annotated[int, Field(ge=1, le=10_000_000)] | None = None
    sort: ListingSort = "distance"
    page: Annotated[int, Field(ge=1, le=1000)] = 1


class ListingParameters(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None


class PriceContext(ApiModel):
    median_price: int
    difference: int = Field(description="The price minus the median.")
    comparable_count: int


class PriceCut(ApiModel):
    amount: int
    changed_at: datetime


class Listing(ApiModel):
    id: str
    vin: str
    year: int
    make: str
    model: str
    trim: str | None
    price: int | None
    mileage: int | None
    lat: float
    lng: float
    city: str
    state: str
    distance_miles: float | None = Field(description="Null if the request has no coordinates.")
    photos: list[str] = Field(description="Gallery-size paths, relative to the API's address.")
    card_photo: str | None
    dealer_name: str
    dealer_url: str
    updated_at: datetime
    price_context: PriceContext | None
    last_price_cut: PriceCut | None


class ListingResponse(Listing):
    comparable_prices: list[int] = Field(
        description="Ascending; at most 40, evenly sampled. Empty without `priceContext`."
    )


class ListingsResponse(ApiModel):
    listings: list[Listing]
    total_count: int
    page: int
    has_next_page: bool


class ListedMake(ApiModel):
    make: str
    models: list[str]


class ListedMakesResponse(ApiModel):
    makes: list[ListedMake]
