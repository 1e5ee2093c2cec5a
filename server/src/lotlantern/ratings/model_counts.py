"""SafetyRatings' recall and complaint counts, which contradict a false zero."""

import asyncio

from lotlantern.cache.resource import Fetched
from lotlantern.cache.resources import RATING, RATING_VARIANTS
from lotlantern.catalog.source_names import get_oldest_time, list_rating_names
from lotlantern.matching import match_names
from lotlantern.sources.nhtsa_ratings import RatingRecord
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


async def list_model_ratings(state: AppState, vehicle: Vehicle) -> Fetched[list[RatingRecord]]:
    """Return one rating for each matching name, since all its variants repeat the counts."""
    names = await list_rating_names(state, vehicle)
    variant_lists = await asyncio.gather(
        *(
            state.cache.get(RATING_VARIANTS, vehicle.year, match.make, match.model)
            for match in match_names(vehicle, names.value)
        )
    )
    ratings = await asyncio.gather(
        *(
            state.cache.get(RATING, variants.value[0].vehicle_id)
            for variants in variant_lists
            if variants.value
        )
    )
    fetched_at = get_oldest_time(state, [names, *variant_lists, *ratings])
    return Fetched([rating.value for rating in ratings], fetched_at)
