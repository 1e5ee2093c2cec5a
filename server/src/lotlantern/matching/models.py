"""Selection of the names, among a source's, that apply to a vehicle."""

from collections.abc import Iterable
from typing import NamedTuple

from lotlantern.matching.hints import parse_vehicle
from lotlantern.matching.names import ModelName, parse_alternatives
from lotlantern.matching.tokens import (
    BODY_TOKENS,
    CAB_TOKENS,
    DRIVE_TOKENS,
    POWERTRAIN_TOKENS,
    collect_tokens,
    find_meaning,
    tokenize,
)
from lotlantern.vehicle import Vehicle

# Tokens that do not make a name a variant: "F-250 SD", "X5 SAV" and "328I XDRIVE" are the model.
_NEUTRAL_TOKENS = (
    collect_tokens(DRIVE_TOKENS)
    | collect_tokens(CAB_TOKENS)
    | BODY_TOKENS["suv"]
    | BODY_TOKENS["pickup"]
    | {"CAB", "DUTY", "I", "SD", "SERIES", "SUPER"}
)


class NameMatch(NamedTuple):
    """A source's name, spelled as the source gave it."""

    make: str
    model: str
    is_variant: bool


class _Candidate(NamedTuple):
    match: NameMatch
    derived_model: str | None


def match_recall_names(vehicle: Vehicle, names: Iterable[tuple[str, str]]) -> list[NameMatch]:
    """Return every (make, model) of `names` that the vehicle does not rule out, own names first."""
    return [candidate.match for candidate in _list_candidates(vehicle, names)]


def match_names(vehicle: Vehicle, names: Iterable[tuple[str, str]]) -> list[NameMatch]:
    """Like `match_recall_names`, but a Yukon is not a Yukon XL.

    A derived model takes its base model's names only if `names` has none of its own.
    """
    candidates = _list_candidates(vehicle, names)
    for derived_model in (parse_vehicle(vehicle)[0].derived_model, None):
        if matches := [match for match, derived in candidates if derived == derived_model]:
            return matches
    return []


def is_same_model(vehicle: Vehicle, make: str, model: str) -> bool:
    """Return whether a record that is filed under `make` and `model` may be about `vehicle`."""
    return bool(match_names(vehicle, [(make, model)]))


def _list_candidates(vehicle: Vehicle, names: Iterable[tuple[str, str]]) -> list[_Candidate]:
    candidates = filter(None, (_build_candidate(vehicle, *name) for name in set(names)))
    return sorted(candidates, key=lambda candidate: (candidate.match.is_variant, candidate.match))


def _build_candidate(vehicle: Vehicle, make: str, model: str) -> _Candidate | None:
    for own in parse_vehicle(vehicle):
        for name in parse_alternatives(make, model):
            if _is_same_family(own, name) and not _is_ruled_out(vehicle, own, name):
                match = NameMatch(make, model, _is_variant(vehicle, own, name))
                return _Candidate(match, name.derived_model)
    return None


def _is_same_family(own: ModelName, name: ModelName) -> bool:
    """Either side may be the shorter: the name "ECONOLINE" covers an E-350."""
    return own.make == name.make and (
        own.family in name.family_spellings or name.family in own.family_spellings
    )


def _is_ruled_out(vehicle: Vehicle, own: ModelName, name: ModelName) -> bool:
    if own.numbers and name.numbers and not own.numbers & name.numbers:
        return True
    if own.derived_model and name.derived_model not in (None, own.derived_model):
        return True
    return _has_other_body(vehicle, own, name) or _has_other_powertrain(own, name)


def _has_other_body(vehicle: Vehicle, own: ModelName, name: ModelName) -> bool:
    body = find_meaning(BODY_TOKENS, name.qualifiers)
    own_body = find_meaning(BODY_TOKENS, own.qualifiers)
    if body and own_body:
        return body != own_body
    # The sources disagree on sedans, coupes and hatchbacks, so the hint rules out only this.
    return body == "convertible" and vehicle.body_style in ("sedan", "hatchback", "wagon")


def _has_other_powertrain(own: ModelName, name: ModelName) -> bool:
    if own.powertrain is None or name.powertrain in (None, own.powertrain):
        return False
    # The sources call some plug-in hybrids "hybrid", and badge some electric cars "e".
    return (own.powertrain, name.powertrain) not in (
        ("plug_in_hybrid", "hybrid"),
        ("electric", "plug_in_hybrid") if name.is_engine_badged else None,
    )


def _is_variant(vehicle: Vehicle, own: ModelName, name: ModelName) -> bool:
    """Return whether `name` says something that is not known to be true of the vehicle."""
    known_tokens = {*_NEUTRAL_TOKENS, *own.qualifiers, *own.numbers, *tokenize(vehicle.model)}
    if own.is_engine_badged:
        known_tokens.update(tokenize(vehicle.trim or ""))
    if own.powertrain and own.powertrain == name.powertrain:
        known_tokens.update(collect_tokens(POWERTRAIN_TOKENS), ["IN"])
    if vehicle.body_style:
        known_tokens.update(BODY_TOKENS.get(vehicle.body_style, ()))
    return any(token not in known_tokens and token not in own.family for token in name.qualifiers)
