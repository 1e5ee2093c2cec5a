"""How closely one matched name, body or drive fits a vehicle. Lower values fit better."""

from typing import NamedTuple

from lotlantern.matching.comparison import (
    NEUTRAL_TOKENS,
    has_other_number,
    has_other_powertrain,
    list_extra_tokens,
)
from lotlantern.matching.hints import parse_vehicle
from lotlantern.matching.names import parse_name
from lotlantern.matching.tokens import POWERTRAIN_TOKENS, collect_tokens, tokenize
from lotlantern.vehicle import BodyStyle, DriveType, Vehicle

_SIMILAR_DRIVES = ({"awd", "4wd"}, {"2wd", "fwd"}, {"2wd", "rwd"})
_SIMILAR_BODIES = ({"hatchback", "wagon", "suv"}, {"van", "minivan", "wagon"})
_POWERTRAIN_TOKENS = collect_tokens(POWERTRAIN_TOKENS)


class NameFit(NamedTuple):
    has_other_number: bool
    has_other_powertrain: bool
    has_same_powertrain: bool
    # Tokens of the vehicle's model that the name lacks, such as the TYPE R of a Civic Type R.
    missing_token_count: int
    # Tokens of the name that the vehicle's trim and series confirm, and those that nothing does.
    confirmed_token_count: int
    extra_token_count: int


def measure_name_fit(vehicle: Vehicle, make: str, model: str) -> NameFit:
    own, name = parse_vehicle(vehicle)[0], parse_name(make, model)
    hint_tokens = set(tokenize(f"{vehicle.series or ''} {vehicle.trim or ''}"))
    extra_tokens = set(list_extra_tokens(vehicle, own, name))
    missing_tokens = set(own.tokens) - set(name.tokens) - NEUTRAL_TOKENS - _POWERTRAIN_TOKENS
    return NameFit(
        has_other_number=has_other_number(own, name),
        has_other_powertrain=has_other_powertrain(own, name),
        has_same_powertrain=(own.powertrain or "gasoline") == (name.powertrain or "gasoline"),
        missing_token_count=len(missing_tokens),
        confirmed_token_count=len(extra_tokens & hint_tokens),
        extra_token_count=len(extra_tokens - hint_tokens),
    )


def has_other_size(vehicle: Vehicle, sizes: frozenset[str]) -> bool:
    own = parse_vehicle(vehicle)[0]
    return bool(sizes and own.numbers and not own.is_engine_badged and not sizes & own.numbers)


def is_other_drive(vehicle: Vehicle, drives: set[DriveType]) -> bool:
    """AWD and 4WD count as one, because the sources use the terms interchangeably."""
    return bool(vehicle.drive_type and drives) and not any(
        {vehicle.drive_type, drive} <= group for drive in drives for group in _SIMILAR_DRIVES
    )


def measure_body_distance(vehicle: Vehicle, body_style: BodyStyle | None) -> int:
    """Return 0 for the vehicle's body, 1 for an unknown or similar one, and 2 for another."""
    if vehicle.body_style in (None, body_style):
        return 0
    is_similar = any({vehicle.body_style, body_style} <= group for group in _SIMILAR_BODIES)
    return 1 if body_style is None or is_similar else 2


def list_distinguishing_words(vehicle: Vehicle, text: str) -> list[str]:
    """Return the words of `text` that are not the vehicle's make or model, as spelled."""
    own = parse_vehicle(vehicle)[0]
    own_tokens = {*tokenize(f"{vehicle.make} {vehicle.model}"), *own.tokens, own.family, "CLASS"}
    if not own.is_engine_badged:
        own_tokens |= own.numbers if len(own.numbers) == 1 else set()
    return [word for word in text.split() if not set(tokenize(word)) <= own_tokens]
