"""NHTSA's SafetyRatings: model names, their variants, and each variant's stars."""

from typing import Annotated
from urllib.parse import quote

from pydantic import Field

from lotlantern.errors import UpstreamError
from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import NonEmptyText, OrNone, SourceModel, parse_results

_Stars = OrNone[Annotated[int, Field(ge=1, le=5)]]


class _ModelRow(SourceModel):
    model: NonEmptyText = Field(alias="Model")


class RatingVariant(SourceModel):
    vehicle_id: int = Field(alias="VehicleId")
    description: NonEmptyText = Field(alias="VehicleDescription")


class RatingRecord(RatingVariant):
    """The counts cover the model year, and repeat on each of its variants."""

    overall: _Stars = Field(alias="OverallRating")
    frontal: Annotated[_Stars, Field(alias="OverallFrontCrashRating")] = None
    side: Annotated[_Stars, Field(alias="OverallSideCrashRating")] = None
    # Before 2011 a description may cover two drivetrains: the first is 4x4, the second 4x2.
    rollover: Annotated[_Stars, Field(alias="RolloverRating")] = None
    second_rollover: Annotated[_Stars, Field(alias="RolloverRating2")] = None
    frontal_driver: Annotated[_Stars, Field(alias="FrontCrashDriversideRating")] = None
    frontal_passenger: Annotated[_Stars, Field(alias="FrontCrashPassengersideRating")] = None
    side_driver: Annotated[_Stars, Field(alias="SideCrashDriversideRating")] = None
    side_passenger: Annotated[_Stars, Field(alias="SideCrashPassengersideRating")] = None
    recall_count: Annotated[OrNone[int], Field(alias="RecallsCount")] = None
    complaint_count: Annotated[OrNone[int], Field(alias="ComplaintsCount")] = None


async def fetch_models(sources: Sources, year: int, make: str) -> list[str]:
    response = await sources.nhtsa.get(_build_make_path(year, make))
    return sorted({row.model for row in parse_results(response, _ModelRow)})


async def fetch_variants(sources: Sources, year: int, make: str, model: str) -> list[RatingVariant]:
    # The slash of "MX-5/ MIATA" stays unencoded, because "%2F" gives HTTP 400.
    path = f"{_build_make_path(year, make)}/model/{quote(model, safe='/')}"
    return parse_results(await sources.nhtsa.get(path), RatingVariant)


async def fetch_rating(sources: Sources, vehicle_id: int) -> RatingRecord:
    response = await sources.nhtsa.get(f"/SafetyRatings/VehicleId/{vehicle_id}")
    records = parse_results(response, RatingRecord)
    if not records:
        raise UpstreamError(f"SafetyRatings has no record for vehicle_id={vehicle_id}")
    return records[0]


def _build_make_path(year: int, make: str) -> str:
    return f"/SafetyRatings/modelyear/{year}/make/{quote(make, safe='')}"
