"""vPIC's lists of models."""

from typing import Literal
from urllib.parse import quote

from pydantic import Field

from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import NonEmptyText, SourceModel, parse_results

# vPIC matches the type as a substring of its name.
VehicleType = Literal["passenger car", "multipurpose passenger vehicle", "truck"]
JSON_FORMAT = {"format": "json"}


class _ModelRow(SourceModel):
    make: NonEmptyText = Field(alias="Make_Name")
    model: NonEmptyText = Field(alias="Model_Name")


async def fetch_models(
    sources: Sources, year: int, make: str, vehicle_type: VehicleType
) -> list[str]:
    path = (
        f"/vehicles/GetModelsForMakeYear/make/{quote(make, safe='')}"
        f"/modelyear/{year}/vehicletype/{quote(vehicle_type)}"
    )
    rows = parse_results(await sources.vpic.get(path, JSON_FORMAT), _ModelRow)
    # `make` is matched as a substring too: "RAM" also returns other makes' models.
    return sorted({row.model.strip() for row in rows if row.make.strip().upper() == make.upper()})
