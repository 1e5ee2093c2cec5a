"""The picker's lists."""

import asyncio
from functools import partial

from lotlantern.cache.resource import Fetched
from lotlantern.catalog.schemas import (
    CatalogMakesResponse,
    CatalogModelsResponse,
    CatalogTrimsResponse,
    CatalogYearsResponse,
)
from lotlantern.catalog.source_names import (
    SourceNames,
    get_oldest_time,
    list_epa_makes,
    list_epa_names,
    list_rating_names,
    list_vpic_names,
)
from lotlantern.fuel.configurations import list_configurations
from lotlantern.fuel.schemas import FuelOption
from lotlantern.matching import format_make, list_model_choices, list_source_makes
from lotlantern.recalls.name_index import filter_known_makes, list_recall_names
from lotlantern.sections import memoize_section
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle

# vPIC lists models from this year on.
FIRST_YEAR = 1996
# EPA lists these tuners and converters as makes. Their cars are titled under the base make.
_CONVERTER_MAKES = frozenset(
    {"Azure Dynamics", "BMW Alpina", "Roush Performance", "Saleen Performance", "Shelby", "STI"}
)


def list_years(state: AppState) -> CatalogYearsResponse:
    return CatalogYearsResponse(years=list(range(state.clock().year + 1, FIRST_YEAR - 1, -1)))


async def list_makes(state: AppState, year: int) -> CatalogMakesResponse:
    return await memoize_section(state, ("catalog_makes", year), partial(_build_makes, state, year))


async def list_models(state: AppState, year: int, make: str) -> CatalogModelsResponse:
    key = ("catalog_models", year, make)
    return await memoize_section(state, key, partial(_build_models, state, year, make))


async def list_trims(state: AppState, vehicle: Vehicle) -> CatalogTrimsResponse:
    configurations = await list_configurations(state, vehicle)
    return CatalogTrimsResponse(
        trims=[
            FuelOption(fuel_vehicle_id=configuration.record.vehicle_id, label=configuration.label)
            for configuration in configurations.items
        ],
        fetched_at=configurations.fetched_at,
    )


def _list_evidence_years(state: AppState, year: int) -> range:
    """The sources' lists for the newest years are unfinished, so earlier years fill them."""
    if not FIRST_YEAR <= year <= state.clock().year + 1:
        return range(0)
    return range(min(year, state.clock().year - 1), year + 1)


async def _build_makes(state: AppState, year: int) -> CatalogMakesResponse:
    """EPA lists the makes of the cars and light trucks that were sold in a year."""
    results = await asyncio.gather(
        *(list_epa_makes(state, each_year) for each_year in _list_evidence_years(state, year))
    )
    makes = {
        format_make(make)
        for result in results
        for make in result.value
        if make not in _CONVERTER_MAKES
    }
    known_makes = await filter_known_makes(state, year, makes)
    return CatalogMakesResponse(
        makes=[format_make(make) for make in sorted(known_makes)],
        fetched_at=get_oldest_time(state, results),
    )


async def _build_models(state: AppState, year: int, make: str) -> CatalogModelsResponse:
    # The name lists depend on the year and the make only.
    vehicles = [
        Vehicle(year=each_year, make=make, model=make)
        for each_year in _list_evidence_years(state, year)
    ]
    if not vehicles:
        return CatalogModelsResponse(models=[], fetched_at=state.clock())
    recall_names = [
        name
        for vehicle in vehicles
        for name in await list_recall_names(state, vehicle.year, list_source_makes(vehicle))
    ]
    vpic_names, *tested_lists = await asyncio.gather(
        list_vpic_names(state, vehicles[-1]),
        *(_list_tested_names(state, vehicle) for vehicle in vehicles),
    )
    vpic_models = [model for name_make, model in vpic_names.value if name_make == make.upper()]
    # Earlier years only confirm what vPIC lists. Every choice is known to a source in `year`.
    evidence_lists = tested_lists if vpic_models else tested_lists[-1:]
    tested_names = [name for names in evidence_lists for name in names.value]
    return CatalogModelsResponse(
        models=list_model_choices(year, make, vpic_models, tested_names, recall_names),
        fetched_at=get_oldest_time(state, [vpic_names, *tested_lists]),
    )


async def _list_tested_names(state: AppState, vehicle: Vehicle) -> SourceNames:
    epa_names, rating_names = await asyncio.gather(
        list_epa_names(state, vehicle), list_rating_names(state, vehicle)
    )
    oldest_time = get_oldest_time(state, [epa_names, rating_names])
    return Fetched(epa_names.value + rating_names.value, oldest_time)
