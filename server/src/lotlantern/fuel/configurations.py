"""Every EPA configuration of a model year."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from functools import partial

from lotlantern.cache.resource import Fetched
from lotlantern.cache.resources import EPA_OPTIONS, EPA_VEHICLE
from lotlantern.catalog.source_names import get_oldest_time, list_epa_names
from lotlantern.fuel.labels import build_labels
from lotlantern.fuel.selection import filter_by_named_powertrain, sort_by_fit
from lotlantern.matching import NameMatch, format_searched_names, match_fuel_names
from lotlantern.sections import memoize_section
from lotlantern.sources.epa import EpaVehicle
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle


@dataclass(frozen=True)
class Configuration:
    record: EpaVehicle
    label: str


@dataclass(frozen=True)
class Configurations:
    """`items` has the best fit first."""

    items: list[Configuration]
    searched_names: list[str]
    fetched_at: datetime


async def list_configurations(state: AppState, vehicle: Vehicle) -> Configurations:
    key = ("fuel_configurations", vehicle)
    return await memoize_section(state, key, partial(_build_configurations, state, vehicle))


async def _build_configurations(state: AppState, vehicle: Vehicle) -> Configurations:
    names = await list_epa_names(state, vehicle)
    matches = match_fuel_names(vehicle, names.value)
    results = await asyncio.gather(*(_fetch_records(state, vehicle.year, m) for m in matches))
    all_records = [record for result in results for record in result.value]
    records = sort_by_fit(vehicle, filter_by_named_powertrain(vehicle, all_records))
    # EPA repeats some configurations per emissions standard. Equal labels imply equal MPG.
    records_by_label: dict[str, EpaVehicle] = {}
    for label, record in zip(build_labels(vehicle, records), records, strict=True):
        records_by_label.setdefault(label, record)
    return Configurations(
        items=[Configuration(record, label) for label, record in records_by_label.items()],
        searched_names=format_searched_names(matches),
        fetched_at=get_oldest_time(state, [names, *results]),
    )


async def _fetch_records(state: AppState, year: int, name: NameMatch) -> Fetched[list[EpaVehicle]]:
    options = await state.cache.get(EPA_OPTIONS, year, name.make, name.model)
    records = await asyncio.gather(
        *(state.cache.get(EPA_VEHICLE, option.vehicle_id) for option in options.value)
    )
    oldest_time = get_oldest_time(state, [options, *records])
    return Fetched([record.value for record in records], oldest_time)
