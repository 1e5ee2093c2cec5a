"""Whether a model was sold in a model year, by the sources' name lists."""

import asyncio

from lotlantern.cache.resource import Fetched
from lotlantern.catalog.source_names import (
    SourceNames,
    get_oldest_time,
    list_epa_names,
    list_indexed_names,
    list_product_names,
    list_rating_names,
    list_vpic_names,
)
from lotlantern.matching import has_own_name, is_derived_model
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


async def check_model_listed(state: AppState, vehicle: Vehicle) -> Fetched[bool]:
    """Return whether any source lists the model itself for its year. A base model is no proof."""
    results: list[SourceNames] = []
    # The lists that other sections have already fetched come first.
    for list_functions in (
        (list_indexed_names,),
        (list_product_names, list_rating_names),
        (list_vpic_names,),
        (list_epa_names,),
    ):
        results += await asyncio.gather(*(function(state, vehicle) for function in list_functions))
        if any(has_own_name(vehicle, names.value) for names in results):
            return Fetched(True, get_oldest_time(state, results))
    return Fetched(False, get_oldest_time(state, results))


async def is_unlisted_derived_model(state: AppState, vehicle: Vehicle) -> bool:
    """There was no 2010 Santa Fe Sport, so the 2010 Santa Fe's records are not its own."""
    return is_derived_model(vehicle) and not (await check_model_listed(state, vehicle)).value
