"""The vehicle that every report section is asked about."""

from datetime import datetime
from typing import Annotated, Literal

from fastapi import Query
from pydantic import Field, StringConstraints

from lotlantern.api_model import ApiModel

Powertrain = Literal["gasoline", "diesel", "hybrid", "plug_in_hybrid", "electric"]
BodyStyle = Literal[
    "sedan", "coupe", "hatchback", "wagon", "convertible", "suv", "minivan", "van", "pickup"
]
CabType = Literal["regular", "extended", "crew"]
# "2wd" means that the driven axle is unknown: vPIC reports most front-wheel-drive cars as 4x2.
DriveType = Literal["fwd", "rwd", "2wd", "awd", "4wd"]

_NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f]*$"

# 17-character VINs start with this model year.
FIRST_MODEL_YEAR = 1981

ModelYear = Annotated[int, Field(ge=FIRST_MODEL_YEAR, le=2100)]
Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=80, pattern=_NO_CONTROL_CHARACTERS
    ),
]
FreeText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=_NO_CONTROL_CHARACTERS)
]
DoorCount = Annotated[int, Field(ge=1, le=9)]
Displacement = Annotated[float, Field(gt=0, le=20)]
CylinderCount = Annotated[int, Field(ge=1, le=16)]


class Vehicle(ApiModel):
    """A model year, with the optional hints that a VIN decode adds."""

    year: ModelYear
    make: Name
    model: Name
    series: FreeText | None = None
    trim: FreeText | None = None
    powertrain: Powertrain | None = None
    body_style: BodyStyle | None = None
    cab_type: CabType | None = None
    door_count: DoorCount | None = None
    drive_type: DriveType | None = None
    displacement_liters: Displacement | None = None
    cylinder_count: CylinderCount | None = None


def get_last_model_year(now: datetime) -> int:
    """A model year can go on sale early in the preceding year, and be filed just before that."""
    return now.year + 2


def build_vehicle_of_year(vehicle: Vehicle, year: int) -> Vehicle:
    """Return the model in `year`, with only the hints that hold from one year to another."""
    return Vehicle(
        year=year,
        make=vehicle.make,
        model=vehicle.model,
        series=vehicle.series,
        powertrain=vehicle.powertrain,
    )


VehicleParameters = Annotated[Vehicle, Query()]
