"""The crash ratings of a model year's variants, best match first."""

import asyncio
from collections import Counter
from functools import partial
from typing import NamedTuple

from lotlantern.cache.resource import Fetched
from lotlantern.cache.resources import RATING, RATING_VARIANTS
from lotlantern.catalog.source_names import get_oldest_time, list_rating_names
from lotlantern.matching import NameMatch, format_searched_names, match_rating_names
from lotlantern.matching.fit import (
    has_other_size,
    is_other_drive,
    measure_body_distance,
    measure_name_fit,
)
from lotlantern.ratings.descriptions import (
    FIRST_CURRENT_SCALE_YEAR,
    VariantDescription,
    parse_description,
)
from lotlantern.ratings.schemas import CrashRating, RatingsResponse
from lotlantern.sections import memoize_section
from lotlantern.sources.nhtsa_ratings import RatingRecord
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


class _Variant(NamedTuple):
    name: NameMatch
    record: RatingRecord
    description: VariantDescription


async def get_ratings(state: AppState, vehicle: Vehicle) -> RatingsResponse:
    key = ("ratings", vehicle)
    return await memoize_section(state, key, partial(_build_ratings, state, vehicle))


async def _build_ratings(state: AppState, vehicle: Vehicle) -> RatingsResponse:
    names = await list_rating_names(state, vehicle)
    matches = match_rating_names(vehicle, names.value)
    results = await asyncio.gather(*(_fetch_records(state, vehicle.year, m) for m in matches))
    all_variants = (
        _Variant(match, record, parse_description(vehicle, record.description))
        for match, result in zip(matches, results, strict=True)
        for record in result.value
    )
    variants = [v for v in all_variants if not has_other_size(vehicle, v.description.sizes)]
    variants.sort(key=partial(_measure_distance, vehicle))
    return RatingsResponse(
        variants=_number_equal_labels([_build_rating(vehicle, variant) for variant in variants]),
        uses_pre_2011_scale=vehicle.year < FIRST_CURRENT_SCALE_YEAR,
        is_model_matched=bool(variants),
        searched_names=format_searched_names(matches),
        fetched_at=get_oldest_time(state, [names, *results]),
    )


async def _fetch_records(
    state: AppState, year: int, name: NameMatch
) -> Fetched[list[RatingRecord]]:
    variants = await state.cache.get(RATING_VARIANTS, year, name.make, name.model)
    records = await asyncio.gather(
        *(state.cache.get(RATING, variant.vehicle_id) for variant in variants.value)
    )
    oldest_time = get_oldest_time(state, [variants, *records])
    return Fetched([record.value for record in records], oldest_time)


def _measure_distance(vehicle: Vehicle, variant: _Variant) -> tuple[int | str, ...]:
    """What the vehicle is known to be comes first: its own variant may be an unrated one."""
    fit = measure_name_fit(vehicle, variant.name.make, variant.name.model)
    description, record = variant.description, variant.record
    return (
        bool(vehicle.cab_type) and description.cab_type != vehicle.cab_type,
        0 if description.cab_type else measure_body_distance(vehicle, description.body_style),
        fit.has_other_powertrain,
        fit.missing_token_count,
        bool(vehicle.door_count and description.door_count not in (None, vehicle.door_count)),
        is_other_drive(vehicle, description.drives),
        not fit.has_same_powertrain,
        fit.has_other_number,
        record.overall is None,
        record.frontal_driver is None,
        -fit.confirmed_token_count,
        fit.extra_token_count,
        # Without hints, the most common bodies lead.
        description.cab_type not in (None, "crew"),
        description.body_style in ("coupe", "convertible") or description.door_count == 2,
        description.label,
        # Of two production releases that nothing tells apart, the worse one leads.
        record.overall or 0,
    )


def _build_rating(vehicle: Vehicle, variant: _Variant) -> CrashRating:
    record = variant.record
    return CrashRating(
        variant_id=record.vehicle_id,
        label=variant.description.label,
        overall=record.overall,
        frontal=record.frontal,
        side=record.side,
        rollover=_select_rollover(vehicle, record),
        frontal_driver=record.frontal_driver,
        frontal_passenger=record.frontal_passenger,
        side_driver=record.side_driver,
        side_passenger=record.side_passenger,
    )


def _select_rollover(vehicle: Vehicle, record: RatingRecord) -> int | None:
    """Of two ratings, the first is the 4x4's and the second the 4x2's. In doubt, use the lower."""
    if record.rollover is None or record.second_rollover is None:
        return record.rollover or record.second_rollover
    if vehicle.drive_type is None:
        return min(record.rollover, record.second_rollover)
    return record.rollover if vehicle.drive_type in ("awd", "4wd") else record.second_rollover


def _number_equal_labels(ratings: list[CrashRating]) -> list[CrashRating]:
    """Drop a variant that repeats another's label and stars, and number the other repeats."""
    unique_ratings: dict[CrashRating, CrashRating] = {}
    for rating in ratings:
        unique_ratings.setdefault(rating.model_copy(update={"variant_id": 0}), rating)
    label_counts = Counter[str]()
    numbered_ratings = []
    for rating in unique_ratings.values():
        label_counts[rating.label] += 1
        suffix = f" ({label_counts[rating.label]})" if label_counts[rating.label] > 1 else ""
        numbered_ratings.append(rating.model_copy(update={"label": rating.label + suffix}))
    return numbered_ratings
