"""A vehicle's fuel economy, with the other configurations and the national prices."""

import asyncio
from functools import partial

from lotlantern.cache.resource import Fetched
from lotlantern.cache.resources import EPA_PRICES
from lotlantern.errors import UpstreamError
from lotlantern.fuel.configurations import Configuration, Configurations, list_configurations
from lotlantern.fuel.records import build_fuel_economy
from lotlantern.fuel.schemas import (
    CombinedRange,
    FuelOption,
    FuelParameters,
    FuelPrices,
    FuelResponse,
)
from lotlantern.fuel.selection import filter_equal_fits, has_other_engine
from lotlantern.matching import is_full_size_pickup, is_heavy_duty
from lotlantern.sections import Incomplete, capture_failure, compute_deadline, memoize_section
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle

# The MPG is useful without prices, so they may delay the section by this much at most.
_PRICES_SHARE_OF_DEADLINE = 0.3
_UNKNOWN_PRICES = FuelPrices(**dict.fromkeys(FuelPrices.model_fields))


async def get_fuel(state: AppState, parameters: FuelParameters) -> FuelResponse:
    key = ("fuel", parameters)
    return await memoize_section(state, key, partial(_build_fuel, state, parameters))


async def _build_fuel(
    state: AppState, parameters: FuelParameters
) -> FuelResponse | Incomplete[FuelResponse]:
    vehicle = Vehicle(**parameters.model_dump(exclude={"fuel_vehicle_id"}))
    prices_deadline = compute_deadline(state, _PRICES_SHARE_OF_DEADLINE)
    configurations, prices = await asyncio.gather(
        list_configurations(state, vehicle),
        capture_failure(state, prices_deadline, _get_prices(state)),
    )
    build_response = partial(_build_response, vehicle, parameters.fuel_vehicle_id, configurations)
    if isinstance(prices, UpstreamError):
        return Incomplete(build_response(Fetched(_UNKNOWN_PRICES, state.clock())))
    return build_response(prices)


async def _get_prices(state: AppState) -> Fetched[FuelPrices]:
    prices = await state.cache.get(EPA_PRICES)
    return Fetched(FuelPrices(**prices.value.model_dump()), prices.fetched_at)


def _build_response(
    vehicle: Vehicle,
    fuel_vehicle_id: str | None,
    configurations: Configurations,
    prices: Fetched[FuelPrices],
) -> FuelResponse:
    items = configurations.items
    # An id of another model or year is ignored, and never sent upstream.
    requested = next((c for c in items if c.record.vehicle_id == fuel_vehicle_id), None)
    selected = requested or _find_best_fit(vehicle, items)
    # A full-size pickup of unknown size with an engine that EPA lacks is a heavy-duty one.
    is_unrated = selected is None and (
        is_heavy_duty(vehicle) or (bool(items) and is_full_size_pickup(vehicle))
    )
    if is_unrated:
        items = []
    return FuelResponse(
        configuration=build_fuel_economy(selected.record, selected.label) if selected else None,
        options=[FuelOption(fuel_vehicle_id=c.record.vehicle_id, label=c.label) for c in items],
        combined_range=_find_combined_range(vehicle, items) if selected and not requested else None,
        is_heavy_duty=is_unrated,
        prices=prices.value,
        is_model_matched=bool(items) or is_unrated,
        searched_names=configurations.searched_names,
        fetched_at=min(configurations.fetched_at, prices.fetched_at),
    )


def _find_best_fit(vehicle: Vehicle, items: list[Configuration]) -> Configuration | None:
    """Another engine's figure is never presented as the vehicle's own."""
    return items[0] if items and not has_other_engine(vehicle, items[0].record) else None


def _find_combined_range(vehicle: Vehicle, items: list[Configuration]) -> CombinedRange | None:
    fits = filter_equal_fits(vehicle, [configuration.record for configuration in items])
    values = {record.combined for record in fits}
    return CombinedRange(minimum=min(values), maximum=max(values)) if len(values) > 1 else None
