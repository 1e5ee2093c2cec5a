"""NHTSA SafetyRatings."""

from fastapi import APIRouter, Response

from dev.sources.faults import CurrentFaults, inject_fault
from dev.sources.records import Json
from dev.sources.routes.envelopes import wrap_results
from dev.sources.vehicles import SAMPLE_MODELS, SampleModel, Variant, find_listed_model, find_models

router = APIRouter(prefix="/SafetyRatings")

FIRST_OVERALL_RATING_YEAR = 2011
VARIANTS = dict(
    enumerate(
        ((m, year, variant) for m in SAMPLE_MODELS for year in m.years for variant in m.variants),
        start=7000,
    )
)


def get_listing_name(model: SampleModel, variant: Variant) -> str:
    return variant.listing_name or model.listing_names[0]


def describe_variant(vehicle_id: int) -> Json:
    model, year, variant = VARIANTS[vehicle_id]
    description = f"{year} {model.make} {model.display_name} {variant.body} {variant.drive}"
    return {"VehicleDescription": description, "VehicleId": vehicle_id}


def format_stars(year: int, stars: tuple[int, int, int, int]) -> dict[str, str]:
    """Before 2011 only seats have crash stars, and rollover is in the second field."""
    overall, frontal, side, rollover = stars
    has_overall = year >= FIRST_OVERALL_RATING_YEAR
    star_counts = {
        "OverallRating": overall if has_overall else 0,
        "OverallFrontCrashRating": frontal if has_overall else 0,
        "FrontCrashDriversideRating": frontal,
        "FrontCrashPassengersideRating": frontal,
        "OverallSideCrashRating": side if has_overall else 0,
        "SideCrashDriversideRating": side,
        "SideCrashPassengersideRating": side,
        "RolloverRating": rollover if has_overall else 0,
        "RolloverRating2": 0 if has_overall else rollover,
    }
    return {field: str(count or "Not Rated") for field, count in star_counts.items()}


@router.get("/modelyear/{year}/make/{make}")
async def list_models(year: int, make: str) -> Response:
    return wrap_results(
        [
            {"ModelYear": year, "Make": make.upper(), "Model": name, "VehicleId": 0}
            for model in find_models(year, make)
            for name in model.listing_names
        ]
    )


@router.get("/modelyear/{year}/make/{make}/model/{name:path}")
async def list_variants(year: int, make: str, name: str) -> Response:
    listed_model = find_listed_model(year, make, name)
    return wrap_results(
        [
            describe_variant(vehicle_id)
            for vehicle_id, (model, variant_year, variant) in VARIANTS.items()
            if model is listed_model
            and variant_year == year
            and get_listing_name(model, variant) == name.upper()
        ]
    )


@router.get("/VehicleId/{vehicle_id}", dependencies=[inject_fault("ratings")])
async def get_rating(vehicle_id: int, faults: CurrentFaults) -> Response:
    if vehicle_id not in VARIANTS:
        return wrap_results([])
    model, year, variant = VARIANTS[vehicle_id]
    complaint_count, recall_count = model.counts[year]
    rating = {
        **format_stars(year, (0, 0, 0, 0) if faults.ratings == "empty" else variant.stars),
        "ComplaintsCount": 0 if faults.complaints == "empty" else complaint_count,
        "RecallsCount": 0 if faults.recalls == "empty" else recall_count,
        "ModelYear": year,
        "Make": model.make.upper(),
        "Model": get_listing_name(model, variant),
        **describe_variant(vehicle_id),
    }
    return wrap_results([rating])
