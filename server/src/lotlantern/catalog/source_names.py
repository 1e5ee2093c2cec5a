"""The model names that each source lists for a vehicle's make and year.

Only known makes are sent upstream, so a made-up one adds no request and no cache entry.
"""

import asyncio
from collections.abc import Iterable
from datetime import datetime
from typing import Any, get_args

from lotlantern.cache.resource import Fetched, Resource
from lotlantern.cache.resources import (
    EPA_MAKES,
    EPA_MODELS,
    PRODUCT_MODELS,
    RATING_MODELS,
    VPIC_MODELS,
)
from lotlantern.matching import get_canonical_make, list_source_makes
from lotlantern.recalls.name_index import filter_known_makes, get_models_by_year
from lotlantern.sources.vpic import VehicleType
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle, get_last_model_year

# (make, model) pairs, in the source's spelling.
SourceNames = Fetched[list[tuple[str, str]]]


def get_oldest_time(state: AppState, results: Iterable[Fetched[Any]]) -> datetime:
    return min((result.fetched_at for result in results), default=state.clock())


async def list_indexed_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    """Return the recall name index's names, or none before its first build."""
    names = [
        (make, model)
        for make in list_source_makes(vehicle)
        for model in (await get_models_by_year(state, make) or {}).get(vehicle.year, [])
    ]
    return Fetched(names, state.clock())


async def list_rating_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    makes = await _list_known_makes(state, vehicle)
    return await _fetch_names(state, RATING_MODELS, [(vehicle.year, make) for make in makes])


async def list_product_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    makes = await _list_known_makes(state, vehicle)
    return await _fetch_names(state, PRODUCT_MODELS, [(vehicle.year, make) for make in makes])


async def list_vpic_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    """Each make takes three requests, so only the vehicle's and its parent make are asked."""
    makes = (await _list_known_makes(state, vehicle))[:2]
    canonical_make = get_canonical_make(vehicle.make)
    queries = [
        (vehicle.year, make, vehicle_type)
        for make in makes
        if make in (makes[0], canonical_make)
        for vehicle_type in get_args(VehicleType)
    ]
    return await _fetch_names(state, VPIC_MODELS, queries)


async def list_epa_makes(state: AppState, year: int) -> Fetched[list[str]]:
    if year > get_last_model_year(state.clock()):
        return Fetched([], state.clock())
    return await state.cache.get(EPA_MAKES, year)


async def list_epa_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    makes = await list_epa_makes(state, vehicle.year)
    canonical_make = get_canonical_make(vehicle.make)
    queries = [
        (vehicle.year, make) for make in makes.value if get_canonical_make(make) == canonical_make
    ]
    names = await _fetch_names(state, EPA_MODELS, queries)
    return Fetched(names.value, get_oldest_time(state, [makes, names]))


async def _list_known_makes(state: AppState, vehicle: Vehicle) -> tuple[str, ...]:
    """The related makes come from a fixed table, so they need no check."""
    makes = list_source_makes(vehicle)
    return makes if await filter_known_makes(state, vehicle.year, makes[:1]) else ()


async def _fetch_names(
    state: AppState, resource: Resource[..., list[str]], queries: list[tuple[Any, ...]]
) -> SourceNames:
    """Each of `queries` is the resource's arguments, which start with the year and the make."""
    results = await asyncio.gather(*(state.cache.get(resource, *query) for query in queries))
    names = [
        (query[1], model)
        for query, result in zip(queries, results, strict=True)
        for model in result.value
    ]
    return Fetched(names, get_oldest_time(state, results))
