"""Tells "no recalls" from "model not found". NHTSA's recall API answers both alike."""

from lotlantern.cache.resource import Fetched
from lotlantern.catalog.model_years import check_model_listed
from lotlantern.matching import has_family_name, list_source_makes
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
    return await check_model_listed(state, vehicle)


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
