from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from lotlantern.api_model import ApiModel, SectionResponse
from lotlantern.vehicle import Vehicle

FuelType = Literal[
    "regular", "midgrade", "premium", "diesel", "electricity", "natural_gas", "hydrogen"
]


class FuelParameters(Vehicle):
    fuel_vehicle_id: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,9}$")] | None = None


class FuelOption(ApiModel):
    fuel_vehicle_id: str
    label: str = Field(description='Display text, such as "AWD · 2.5L 4-cyl · CVT".')


class PlugInEconomy(ApiModel):
    electric_share: float = Field(description="EPA's share of miles on electricity, 0 to 1.")
    combined_mpge: float
    electric_range_miles: int | None


class FuelEconomy(FuelOption):
    """`city`, `highway` and `combined` are MPG, or MPGe if `fuelType` is not a liquid."""

    city: float
    highway: float
    combined: float
    fuel_type: FuelType
    agency_annual_cost: int | None = Field(description="EPA's figure, at 15,000 miles a year.")
    kwh_per_100_miles: float | None = Field(alias="kwhPer100Miles")
    range_miles: int | None
    plug_in: PlugInEconomy | None


class FuelPrices(ApiModel):
    """National prices in dollars a gallon (or its equivalent), and dollars a kWh."""

    regular: float | None
    midgrade: float | None
    premium: float | None
    diesel: float | None
    electricity: float | None
    natural_gas: float | None


class CombinedRange(ApiModel):
    minimum: float
    maximum: float


class FuelResponse(SectionResponse):
    configuration: FuelEconomy | None
    options: list[FuelOption] = Field(description="Every configuration, the selected one included.")
    combined_range: CombinedRange | None = Field(
        description="Set if several configurations fit the vehicle and their MPG differs."
    )
    is_heavy_duty: bool = Field(description="EPA does not rate vehicles of this weight.")
    prices: FuelPrices
