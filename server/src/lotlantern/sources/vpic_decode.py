"""vPIC's VIN decode, translated into the API's vehicle hints."""

from collections.abc import Mapping
from typing import Annotated, TypeVar

from pydantic import Field

from lotlantern.errors import UpstreamError
from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import OrNone, SourceModel, parse_results
from lotlantern.sources.vpic import JSON_FORMAT
from lotlantern.vehicle import (
    BodyStyle,
    CabType,
    CylinderCount,
    Displacement,
    DoorCount,
    DriveType,
    FreeText,
    ModelYear,
    Name,
    Powertrain,
    Vehicle,
)

HintT = TypeVar("HintT")

# In each table, the first keyword found in vPIC's text decides.
BODY_STYLES: dict[str, BodyStyle] = {
    "pickup": "pickup",
    "sport utility truck": "pickup",
    "utility vehicle": "suv",
    "minivan": "minivan",
    "van": "van",
    "sedan": "sedan",
    "coupe": "coupe",
    "hatchback": "hatchback",
    "wagon": "wagon",
    "convertible": "convertible",
    "roadster": "convertible",
}
CAB_TYPES: dict[str, CabType] = {
    "crew": "crew",
    "mega": "crew",
    "extended": "extended",
    "regular": "regular",
}
DRIVE_TYPES: dict[str, DriveType | None] = {
    "2wd/4wd": None,
    "fwd": "fwd",
    "rwd": "rwd",
    "awd": "awd",
    "4wd": "4wd",
    "4x2": "2wd",
}
# A mild hybrid has no separate name or rating at NHTSA or EPA, so its fuel decides.
ELECTRIFIED_POWERTRAINS: dict[str, Powertrain | None] = {
    "mild hev": None,
    "phev": "plug_in_hybrid",
    "hev": "hybrid",
    "bev": "electric",
    "fcev": "electric",
}
FUEL_POWERTRAINS: dict[str, Powertrain] = {
    "gasoline": "gasoline",
    "flexible": "gasoline",
    "ethanol": "gasoline",
    "diesel": "diesel",
    "electric": "electric",
}


class DecodedVin(SourceModel):
    """`vehicle` is None unless the year, the make and the model were all decoded."""

    year: int | None
    make: str | None
    vehicle: Vehicle | None


class _DecodeRow(SourceModel):
    year: OrNone[ModelYear] = Field(alias="ModelYear")
    make: OrNone[Name] = Field(alias="Make")
    model: OrNone[Name] = Field(alias="Model")
    series: Annotated[OrNone[FreeText], Field(alias="Series")] = None
    trim: Annotated[OrNone[FreeText], Field(alias="Trim")] = None
    body_class: Annotated[OrNone[str], Field(alias="BodyClass")] = None
    cab_type: Annotated[OrNone[str], Field(alias="BodyCabType")] = None
    door_count: Annotated[OrNone[DoorCount], Field(alias="Doors")] = None
    drive_type: Annotated[OrNone[str], Field(alias="DriveType")] = None
    liters: Annotated[OrNone[Displacement], Field(alias="DisplacementL")] = None
    cylinder_count: Annotated[OrNone[CylinderCount], Field(alias="EngineCylinders")] = None
    primary_fuel: Annotated[OrNone[str], Field(alias="FuelTypePrimary")] = None
    secondary_fuel: Annotated[OrNone[str], Field(alias="FuelTypeSecondary")] = None
    electrification: Annotated[OrNone[str], Field(alias="ElectrificationLevel")] = None


async def fetch_decoded_vin(sources: Sources, descriptor: str) -> DecodedVin:
    response = await sources.vpic.get(f"/vehicles/DecodeVinValues/{descriptor}", JSON_FORMAT)
    rows = parse_results(response, _DecodeRow)
    if not rows:
        raise UpstreamError("vPIC decode has no row")
    return DecodedVin(year=rows[0].year, make=rows[0].make, vehicle=_build_vehicle(rows[0]))


def _build_vehicle(row: _DecodeRow) -> Vehicle | None:
    if not (row.year and row.make and row.model):
        return None
    return Vehicle(
        year=row.year,
        make=row.make,
        model=row.model,
        series=_discard_placeholder(row.series),
        trim=_discard_placeholder(row.trim),
        powertrain=_find_powertrain(row),
        body_style=_find_hint(row.body_class, BODY_STYLES),
        cab_type=_find_hint(row.cab_type, CAB_TYPES),
        door_count=row.door_count,
        drive_type=_find_hint(row.drive_type, DRIVE_TYPES),
        displacement_liters=round(row.liters or 0, 1) or None,
        cylinder_count=row.cylinder_count,
    )


def _find_powertrain(row: _DecodeRow) -> Powertrain | None:
    if powertrain := _find_hint(row.electrification, ELECTRIFIED_POWERTRAINS):
        return powertrain
    powertrain = _find_hint(row.primary_fuel, FUEL_POWERTRAINS)
    secondary_powertrain = _find_hint(row.secondary_fuel, FUEL_POWERTRAINS)
    has_engine = row.liters is not None or secondary_powertrain == "gasoline"
    is_electrified = "electric" in (powertrain, secondary_powertrain)
    # Without a level, a hybrid cannot be told from a plug-in, and a wrong hint hides recalls.
    if is_electrified and has_engine and (powertrain == "electric" or not row.electrification):
        return None
    return powertrain


def _find_hint(text: str | None, hints_by_keyword: Mapping[str, HintT]) -> HintT | None:
    lowercase_text = (text or "").lower()
    return next((hint for word, hint in hints_by_keyword.items() if word in lowercase_text), None)


def _discard_placeholder(text: str | None) -> str | None:
    return None if text in ("", "Not Applicable") else text
