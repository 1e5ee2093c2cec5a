"""Ranks EPA configurations by how well they fit a vehicle."""

from functools import partial

from lotlantern.fuel.records import get_drive_type, get_fuel_type, get_record_powertrain
from lotlantern.matching import get_powertrain
from lotlantern.matching.fit import is_other_drive, measure_body_distance, measure_name_fit
from lotlantern.matching.names import parse_name
from lotlantern.matching.tokens import BODY_TOKENS, find_door_count, find_meaning, tokenize
from lotlantern.sources.epa import EpaVehicle
from lotlantern.vehicle import BodyStyle, Vehicle

# vPIC and EPA round differently: one's 2.4 L can be the other's 2.5 L.
_DISPLACEMENT_TOLERANCE_LITERS = 0.15
_BODIES_BY_DOOR_COUNT: dict[int | None, BodyStyle] = {3: "hatchback", 5: "hatchback"}


def filter_by_named_powertrain(vehicle: Vehicle, records: list[EpaVehicle]) -> list[EpaVehicle]:
    """A RAV4 Prime matches every RAV4 name, but only the plug-in records are its own."""
    powertrain = parse_name(vehicle.make, vehicle.model).powertrain
    if powertrain in (None, "gasoline"):
        return records
    return [record for record in records if get_record_powertrain(record) == powertrain] or records


def sort_by_fit(vehicle: Vehicle, records: list[EpaVehicle]) -> list[EpaVehicle]:
    return sorted(
        records,
        key=lambda record: (_measure_conflict(vehicle, record), _measure_rarity(vehicle, record)),
    )


def filter_equal_fits(vehicle: Vehicle, records: list[EpaVehicle]) -> list[EpaVehicle]:
    """Return the `records` that the hints cannot tell from the first, in the same unit."""
    measure = partial(_measure_conflict, vehicle)
    best = records[0]
    return [
        record
        for record in records
        if measure(record) == measure(best) and _uses_mpge(record) == _uses_mpge(best)
    ]


def has_other_engine(vehicle: Vehicle, record: EpaVehicle) -> bool:
    """Return whether the vehicle certainly has another engine than `record`."""
    # Hybrids are left out, because vPIC decodes some as gasoline or as electric cars.
    powertrains = {vehicle.powertrain, get_record_powertrain(record)}
    if len(powertrains & {"gasoline", "diesel", "electric"}) > 1:
        return True
    if (
        get_powertrain(vehicle) == "plug_in_hybrid"
        and get_record_powertrain(record) != "plug_in_hybrid"
    ):
        return True
    return _measure_displacement_gap(vehicle, record) > _DISPLACEMENT_TOLERANCE_LITERS


def _uses_mpge(record: EpaVehicle) -> bool:
    return get_fuel_type(record) in ("electricity", "hydrogen", "natural_gas")


def _measure_displacement_gap(vehicle: Vehicle, record: EpaVehicle) -> float:
    if vehicle.displacement_liters is None:
        return 0
    return round(abs(vehicle.displacement_liters - (record.displacement_liters or 0)), 1)


def _measure_conflict(vehicle: Vehicle, record: EpaVehicle) -> tuple[float, ...]:
    """Measure what the hints say against `record`, most reliable hint first."""
    fit = measure_name_fit(vehicle, record.make, record.model)
    tokens = tokenize(record.model)
    door_count = find_door_count(tokens)
    body_style = find_meaning(BODY_TOKENS, tokens) or _BODIES_BY_DOOR_COUNT.get(door_count)
    drive_type = get_drive_type(record)
    displacement_gap = _measure_displacement_gap(vehicle, record)
    return (
        displacement_gap > _DISPLACEMENT_TOLERANCE_LITERS,
        (vehicle.powertrain or get_powertrain(vehicle))
        not in (None, get_record_powertrain(record)),
        displacement_gap,
        vehicle.cylinder_count not in (None, record.cylinder_count),
        is_other_drive(vehicle, {drive_type} if drive_type else set()),
        fit.has_other_number,
        fit.missing_token_count,
        _measure_body_conflict(vehicle, body_style, door_count),
    )


def _measure_body_conflict(
    vehicle: Vehicle, body_style: BodyStyle | None, door_count: int | None
) -> int:
    """EPA counts a hatch as a door and vPIC may not, so only two against four doors conflicts."""
    own_door_count = vehicle.door_count or (2 if vehicle.body_style == "coupe" else None)
    if own_door_count and door_count and (own_door_count < 4) != (door_count < 4):
        return 2
    # Most names state no body, and a pickup's or an SUV's states it only sometimes.
    if body_style is None and vehicle.body_style not in ("convertible", "hatchback", "wagon"):
        return 0
    return measure_body_distance(vehicle, body_style)


def _measure_rarity(vehicle: Vehicle, record: EpaVehicle) -> tuple[float, ...]:
    """Among equal fits, prefer what the trim names, then the base gasoline automatic."""
    fit = measure_name_fit(vehicle, record.make, record.model)
    return (
        get_record_powertrain(record) != "gasoline" or _uses_mpge(record),
        -fit.confirmed_token_count,
        (record.transmission or "").startswith("Manual"),
        fit.extra_token_count,
        find_door_count(tokenize(record.model)) in (2, 3),
        record.displacement_liters or 0,
        int(record.vehicle_id),
    )
