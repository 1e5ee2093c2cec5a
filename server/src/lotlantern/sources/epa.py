"""EPA's fueleconomy.gov: menus, vehicle records and fuel prices."""

from collections.abc import Mapping
from typing import Annotated

from pydantic import Field

from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import (
    NonEmptyText,
    OrNone,
    SourceModel,
    check_status,
    parse_body,
    parse_rows,
)

_PositiveFloat = Annotated[float, Field(gt=0)]
_OptionalFloat = OrNone[_PositiveFloat]
_OptionalInt = OrNone[Annotated[int, Field(gt=0)]]
_OptionalText = OrNone[NonEmptyText]


class EpaOption(SourceModel):
    vehicle_id: str = Field(alias="value", pattern=r"^[0-9]{1,9}$")


class EpaVehicle(SourceModel):
    """A value that EPA writes as "", "0" or "-1" is None."""

    vehicle_id: str = Field(alias="id")
    year: int
    make: str
    model: str
    city: _PositiveFloat = Field(alias="city08")
    highway: _PositiveFloat = Field(alias="highway08")
    combined: _PositiveFloat = Field(alias="comb08")
    primary_fuel: _OptionalText = Field(alias="fuelType1")
    secondary_fuel: Annotated[_OptionalText, Field(alias="fuelType2")] = None
    secondary_combined: Annotated[_OptionalFloat, Field(alias="combA08")] = None
    annual_cost: Annotated[_OptionalInt, Field(alias="fuelCost08")] = None
    technology: Annotated[_OptionalText, Field(alias="atvType")] = None
    kwh_per_100_miles: Annotated[_OptionalFloat, Field(alias="combE")] = None
    range_miles: Annotated[_OptionalInt, Field(alias="range")] = None
    secondary_range_miles: Annotated[_OptionalInt, Field(alias="rangeA")] = None
    electric_share: Annotated[_OptionalFloat, Field(alias="combinedUF")] = None
    displacement_liters: Annotated[_OptionalFloat, Field(alias="displ")] = None
    cylinder_count: Annotated[_OptionalInt, Field(alias="cylinders")] = None
    transmission: Annotated[_OptionalText, Field(alias="trany")] = None
    drive: _OptionalText = None
    turbocharger: Annotated[_OptionalText, Field(alias="tCharger")] = None
    supercharger: Annotated[_OptionalText, Field(alias="sCharger")] = None
    engine_description: Annotated[_OptionalText, Field(alias="eng_dscr")] = None


class EpaPrices(SourceModel):
    regular: _PositiveFloat
    midgrade: _OptionalFloat = None
    premium: _OptionalFloat = None
    diesel: _OptionalFloat = None
    electricity: Annotated[_OptionalFloat, Field(alias="electric")] = None
    natural_gas: Annotated[_OptionalFloat, Field(alias="cng")] = None


class _Menu(SourceModel):
    """A menu with one item holds an object, not a list."""

    items: list[object] | dict[str, object] = Field(alias="menuItem")


class _NameItem(SourceModel):
    value: NonEmptyText


async def fetch_makes(sources: Sources, year: int) -> list[str]:
    items = await _fetch_menu(sources, "make", {"year": year})
    return [item.value for item in parse_rows(items, _NameItem)]


async def fetch_models(sources: Sources, year: int, make: str) -> list[str]:
    items = await _fetch_menu(sources, "model", {"year": year, "make": make})
    return [item.value for item in parse_rows(items, _NameItem)]


async def fetch_options(sources: Sources, year: int, make: str, model: str) -> list[EpaOption]:
    items = await _fetch_menu(sources, "options", {"year": year, "make": make, "model": model})
    return parse_rows(items, EpaOption)


async def fetch_vehicle(sources: Sources, vehicle_id: str) -> EpaVehicle:
    """`vehicle_id` comes from an options menu, so a missing record is a failure."""
    response = await sources.epa.get(f"/vehicle/{vehicle_id}")
    check_status(response.status_code, 200)
    return parse_body(response, EpaVehicle)


async def fetch_prices(sources: Sources) -> EpaPrices:
    response = await sources.epa.get("/fuelprices")
    check_status(response.status_code, 200)
    return parse_body(response, EpaPrices)


async def _fetch_menu(
    sources: Sources, menu_name: str, parameters: Mapping[str, str | int]
) -> list[object]:
    response = await sources.epa.get(f"/vehicle/menu/{menu_name}", parameters)
    check_status(response.status_code, 200, 204)
    if response.body.strip() in (b"", b"null", b"{}"):
        return []
    items = parse_body(response, _Menu).items
    return items if isinstance(items, list) else [items]
