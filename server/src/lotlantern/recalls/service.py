"""The recalls of a model year, under every name that NHTSA files it."""

import asyncio
from functools import partial

from lotlantern.cache.resource import Fetched
from lotlantern.cache.resources import RECALLS
from lotlantern.catalog.source_names import get_oldest_time, list_product_names, list_vpic_names
from lotlantern.matching import (
    NameMatch,
    format_searched_names,
    list_source_makes,
    match_recall_names,
)
from lotlantern.recalls.evidence import confirm_no_recalls
from lotlantern.recalls.merging import merge_recalls
from lotlantern.recalls.name_index import get_models_by_year, list_recall_names
from lotlantern.recalls.schemas import RecallsResponse
from lotlantern.sections import memoize_section
from lotlantern.sources.nhtsa_recalls import RecallRecord
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle, get_last_model_year

_ResultsByName = dict[NameMatch, Fetched[list[RecallRecord]]]


async def get_recalls(state: AppState, vehicle: Vehicle) -> RecallsResponse:
    """Raises UpstreamError if any name fails, because a partial list would look complete."""
    key = ("recalls", vehicle)
    return await memoize_section(state, key, partial(_build_recalls, state, vehicle))


async def _build_recalls(state: AppState, vehicle: Vehicle) -> RecallsResponse:
    year_names = await list_recall_names(state, vehicle.year, list_source_makes(vehicle))
    indexed_matches = match_recall_names(vehicle, year_names)
    has_indexed_spelling = await _has_indexed_spelling(state, vehicle)
    # The index lags a day, so the vehicle's own spelling is queried even if the year lacks it.
    own_matches = _match_own_spelling(vehicle) if has_indexed_spelling else []
    results = await _fetch_recalls(state, vehicle.year, own_matches + indexed_matches)
    if not (results or has_indexed_spelling) and await _has_listed_spelling(state, vehicle):
        results = await _fetch_recalls(state, vehicle.year, _match_own_spelling(vehicle))
    records_by_name = {match: result.value for match, result in results.items()}
    is_partial = _are_own_names_empty(indexed_matches, records_by_name)
    recalls = [] if is_partial else merge_recalls(records_by_name)
    # Each indexed name has a recall, so an empty result for one is not a "none".
    evidence = (
        Fetched(bool(recalls), state.clock())
        if recalls or indexed_matches
        else await confirm_no_recalls(state, vehicle, year_names)
    )
    return RecallsResponse(
        recalls=recalls,
        is_model_matched=evidence.value,
        searched_names=format_searched_names(results),
        fetched_at=get_oldest_time(state, [evidence, *results.values()]),
    )


def _are_own_names_empty(
    indexed_matches: list[NameMatch], records_by_name: dict[NameMatch, list[RecallRecord]]
) -> bool:
    """If the model's indexed recalls are missing, its variants' would pass for the whole list."""
    own_names = [match for match in indexed_matches if not match.is_variant]
    return bool(own_names) and not any(records_by_name[name] for name in own_names)


def _get_own_spelling(vehicle: Vehicle) -> tuple[str, str]:
    return vehicle.make.upper(), vehicle.model.upper()


def _match_own_spelling(vehicle: Vehicle) -> list[NameMatch]:
    """The result is empty for an electric "Equinox", which is not NHTSA's EQUINOX."""
    return match_recall_names(vehicle, [_get_own_spelling(vehicle)])


async def _has_indexed_spelling(state: AppState, vehicle: Vehicle) -> bool:
    """Only a spelling that a source lists is sent upstream. This bounds the cache."""
    make, model = _get_own_spelling(vehicle)
    models_by_year = await get_models_by_year(state, make) or {}
    is_plausible_year = vehicle.year <= get_last_model_year(state.clock())
    return is_plausible_year and any(model in models for models in models_by_year.values())


async def _has_listed_spelling(state: AppState, vehicle: Vehicle) -> bool:
    name_lists = await asyncio.gather(
        list_product_names(state, vehicle), list_vpic_names(state, vehicle)
    )
    spellings = {(make, model.upper()) for names in name_lists for make, model in names.value}
    return _get_own_spelling(vehicle) in spellings


async def _fetch_recalls(state: AppState, year: int, matches: list[NameMatch]) -> _ResultsByName:
    unique_matches = list(dict.fromkeys(matches))
    results = await asyncio.gather(
        *(state.cache.get(RECALLS, year, match.make, match.model) for match in unique_matches)
    )
    return dict(zip(unique_matches, results, strict=True))
