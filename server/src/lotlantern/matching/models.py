"""Selection of the names, among a source's, that apply to a vehicle."""

from collections.abc import Iterable
from typing import NamedTuple

from lotlantern.matching.comparison import is_ruled_out, is_same_family, list_extra_tokens
from lotlantern.matching.display import format_words
from lotlantern.matching.hints import has_half_ton_sibling, parse_vehicle
from lotlantern.matching.names import parse_alternatives, parse_name
from lotlantern.vehicle import Vehicle

Names = Iterable[tuple[str, str]]


class NameMatch(NamedTuple):
    """A source's name, spelled as the source gave it."""

    make: str
    model: str
    is_variant: bool


class _Candidate(NamedTuple):
    match: NameMatch
    # A Yukon XL's name is derived for a Yukon, and a Yukon's name is the base for a Yukon XL.
    is_derived: bool
    is_base: bool


def match_recall_names(vehicle: Vehicle, names: Names) -> list[NameMatch]:
    """Return every (make, model) of `names` that the vehicle does not rule out, own names first.

    vPIC decodes some hybrids as gasoline cars, so that hint never rules out the last name.
    """
    name_list = list(names)
    candidates = _list_candidates(vehicle, name_list)
    if not candidates and vehicle.powertrain == "gasoline":
        candidates = _list_candidates(vehicle.model_copy(update={"powertrain": None}), name_list)
    return [candidate.match for candidate in candidates]


def match_names(vehicle: Vehicle, names: Names) -> list[NameMatch]:
    """Return the names of the vehicle's own model, or else those of its base model."""
    return _prefer_own_model([c for c in _list_candidates(vehicle, names) if not c.is_derived])


def match_rating_names(vehicle: Vehicle, names: Names) -> list[NameMatch]:
    """Return the names of this model with any engine. A base model's crash tests never apply."""
    return [c.match for c in _list_tested_candidates(vehicle, names) if not c.is_base]


def match_fuel_names(vehicle: Vehicle, names: Names) -> list[NameMatch]:
    """Like `match_rating_names`, but EPA lists a body that does not change MPG as its base."""
    return _prefer_own_model(_list_tested_candidates(vehicle, names))


def format_searched_names(matches: Iterable[NameMatch]) -> list[str]:
    """Return the display spelling of each matched model, once."""
    # NHTSA marks a name that it has retired with this prefix.
    models = (match.model.removeprefix("REDUNDANT ") for match in matches)
    return list(dict.fromkeys(format_words(model) for model in models))


def is_same_model(vehicle: Vehicle, make: str, model: str) -> bool:
    """Return whether a record that is filed under `make` and `model` may be about `vehicle`."""
    candidate = _build_candidate(vehicle, make, model)
    return candidate is not None and not candidate.is_derived


def is_derived_model(vehicle: Vehicle) -> bool:
    """Hints are ignored, because a trim such as a Golf's "R-Line" can resemble a derived model."""
    return parse_name(vehicle.make, vehicle.model).derived_model is not None


def has_own_name(vehicle: Vehicle, names: Names) -> bool:
    """Return whether any of `names` is the vehicle's model, and not only its base model."""
    return any(
        not (candidate.is_derived or (candidate.is_base and is_derived_model(vehicle)))
        for candidate in _list_candidates(vehicle, names)
    )


def has_family_name(vehicle: Vehicle, names: Names) -> bool:
    """Return whether any of `names` is of the vehicle's family, even one that it rules out."""
    own = parse_vehicle(vehicle)[0]
    return any(is_same_family(own, parse_name(make, model)) for make, model in names)


def _prefer_own_model(candidates: list[_Candidate]) -> list[NameMatch]:
    own_matches = [candidate.match for candidate in candidates if not candidate.is_base]
    return own_matches or [candidate.match for candidate in candidates]


def _list_tested_candidates(vehicle: Vehicle, names: Names) -> list[_Candidate]:
    """Engine hints only rank these names, so that the shopper can select another version."""
    any_engine = vehicle.model_copy(
        update={
            "powertrain": "electric" if vehicle.powertrain == "electric" else None,
            "trim": None if parse_vehicle(vehicle)[0].is_engine_badged else vehicle.trim,
        }
    )
    pairs = [
        (candidate, parse_name(candidate.match.make, candidate.match.model))
        for candidate in _list_candidates(any_engine, names)
        if not candidate.is_derived
    ]
    # A name without a size is the half-ton's.
    if has_half_ton_sibling(vehicle):
        pairs = [(candidate, name) for candidate, name in pairs if name.numbers]
    # A RAV4 Prime takes the plain RAV4's names only if it has none of its own.
    own = parse_name(vehicle.make, vehicle.model)
    is_named = own.powertrain is not None and not own.is_engine_badged
    named = [c for c, name in pairs if is_named and name.powertrain == own.powertrain]
    return named or [candidate for candidate, _ in pairs]


def _list_candidates(vehicle: Vehicle, names: Names) -> list[_Candidate]:
    candidates = filter(None, (_build_candidate(vehicle, *name) for name in set(names)))
    return sorted(candidates, key=lambda candidate: (candidate.match.is_variant, candidate.match))


def _build_candidate(vehicle: Vehicle, make: str, model: str) -> _Candidate | None:
    candidates = [
        _Candidate(
            NameMatch(make, model, is_variant=bool(list_extra_tokens(vehicle, own, name))),
            is_derived=bool(name.derived_model and not own.derived_model),
            is_base=bool(own.derived_model and not name.derived_model),
        )
        for own in parse_vehicle(vehicle)
        for name in parse_alternatives(make, model)
        if is_same_family(own, name) and not is_ruled_out(vehicle, own, name)
    ]
    return min(candidates, key=lambda c: (c.is_derived, c.is_base, c.match), default=None)
