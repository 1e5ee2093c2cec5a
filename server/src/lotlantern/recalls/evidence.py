"""Tells "no recalls" from "model not found". NHTSA's recall API answers both alike."""

import asyncio

from lotlantern.cache.resource import Fetched
from lotlantern.catalog.source_names import (
    get_oldest_time,
    list_epa_names,
    list_product_names,
    list_vpic_names,
)
from lotlantern.matching import has_family_name, list_source_makes, match_names
from lotlantern.ratings.model_counts import list_model_ratings
from lotlantern.recalls.name_index import get_models_by_year
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


async def confirm_no_recalls(
    state: AppState, vehicle: Vehicle, year_names: list[tuple[str, str]]
) -> Fetched[bool]:
    """Return whether an empty result is a true zero. `year_names` are the year's recall names."""
    ratings = await list_model_ratings(state, vehicle)
    counts = [rating.recall_count for rating in ratings.value if rating.recall_count is not None]
    if counts:
        return Fetched(not any(counts), ratings.fetched_at)
    if has_family_name(vehicle, year_names) or not await _is_naming_known(
        state, vehicle, year_names
    ):
        return Fetched(False, ratings.fetched_at)
    return await _check_model_listed(state, vehicle)


async def _is_naming_known(
    state: AppState, vehicle: Vehicle, year_names: list[tuple[str, str]]
) -> bool:
    """Return whether no recall can be hiding under a name that the rules do not know.

    That holds if the rules find the model in other years, or if the make has no recall this year.
    """
    for make in list_source_makes(vehicle):
        models = set().union(*(await get_models_by_year(state, make) or {}).values())
        if has_family_name(vehicle, ((make, model) for model in models)):
            return True
    return not year_names


async def _check_model_listed(state: AppState, vehicle: Vehicle) -> Fetched[bool]:
    name_lists = await asyncio.gather(
        list_product_names(state, vehicle), list_vpic_names(state, vehicle)
    )
    if any(match_names(vehicle, names.value) for names in name_lists):
        return Fetched(True, get_oldest_time(state, name_lists))
    epa_names = await list_epa_names(state, vehicle)
    return Fetched(bool(match_names(vehicle, epa_names.value)), epa_names.fetched_at)
