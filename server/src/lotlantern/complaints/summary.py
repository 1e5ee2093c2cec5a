"""Finds a vehicle's complaints and their counts. Shared by /complaints and /years."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import partial

from lotlantern.catalog.model_years import is_unlisted_derived_model
from lotlantern.catalog.source_names import get_oldest_time, list_indexed_names, list_product_names
from lotlantern.complaints.counts import ComplaintCounts, sum_counts
from lotlantern.complaints.lists import COMPLAINT_LIST, format_product_name
from lotlantern.matching import format_searched_names, is_same_model, match_names
from lotlantern.ratings.model_counts import list_model_ratings
from lotlantern.sections import memoize_section
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


@dataclass(frozen=True)
class ComplaintSummary:
    """The vehicle's complaints are the rows of `list_key` that have one of `product_names`."""

    fetched_at: datetime
    is_model_matched: bool = False
    searched_names: list[str] = field(default_factory=list)
    counts: ComplaintCounts = field(default_factory=ComplaintCounts)
    list_key: str = ""
    product_names: list[str] = field(default_factory=list)


async def get_summary(state: AppState, vehicle: Vehicle) -> ComplaintSummary:
    key = ("complaint_summary", vehicle)
    return await memoize_section(state, key, partial(_build_summary, state, vehicle))


async def _build_summary(state: AppState, vehicle: Vehicle) -> ComplaintSummary:
    listed_names = await list_product_names(state, vehicle)
    listed_matches = match_names(vehicle, listed_names.value)
    # The product list omits some models, whose complaints are under their recall names.
    indexed_names = await list_indexed_names(state, vehicle)
    matches = listed_matches or match_names(vehicle, indexed_names.value)
    if not matches or await is_unlisted_derived_model(state, vehicle):
        return ComplaintSummary(listed_names.fetched_at)
    # Sorted, so that every vehicle with the same matches shares one cache entry.
    names = sorted((match.make, match.model) for match in matches)
    fetched = await state.cache.get(COMPLAINT_LIST, vehicle.year, names)
    products = [
        product
        for product in fetched.value
        if (product.make, product.model) in names
        or is_same_model(vehicle, product.make, product.model)
    ]
    # Only another model's complaints, or none under an unlisted name, is no evidence of zero.
    may_be_zero = bool(listed_matches) and not fetched.value
    is_zero = may_be_zero and not await _has_rated_complaints(state, vehicle)
    return ComplaintSummary(
        fetched_at=get_oldest_time(state, [listed_names, fetched]),
        is_model_matched=bool(products) or is_zero,
        searched_names=format_searched_names(matches),
        counts=sum_counts(product.counts for product in products),
        list_key=COMPLAINT_LIST.build_key(vehicle.year, names),
        product_names=list(map(format_product_name, products)),
    )


async def _has_rated_complaints(state: AppState, vehicle: Vehicle) -> bool:
    """SafetyRatings counts the complaints of a model year, whichever name they are under."""
    ratings = await list_model_ratings(state, vehicle)
    return any(rating.complaint_count for rating in ratings.value)
