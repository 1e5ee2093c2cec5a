"""Comparison of a vehicle's parsed name, `own`, with a source's, `name`."""

from lotlantern.matching.names import ModelName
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
NEUTRAL_TOKENS = (
    collect_tokens(DRIVE_TOKENS)
    | collect_tokens(CAB_TOKENS)
    | BODY_TOKENS["suv"]
    | BODY_TOKENS["pickup"]
    | {"CAB", "DUTY", "HD", "I", "SD", "SERIES", "SUPER", "XI"}
)


def is_same_family(own: ModelName, name: ModelName) -> bool:
    """Either side may be the shorter: Ford's "E-SERIES" covers an E-350."""
    return own.make == name.make and (
        own.family in name.family_spellings or name.family in own.family_spellings
    )


def is_ruled_out(vehicle: Vehicle, own: ModelName, name: ModelName) -> bool:
    if own.derived_model and name.derived_model not in (None, own.derived_model):
        return True
    return (
        has_other_number(own, name)
        or _has_other_body(vehicle, own, name)
        or has_other_powertrain(own, name)
    )


def has_other_number(own: ModelName, name: ModelName) -> bool:
    return bool(own.numbers and name.numbers and not own.numbers & name.numbers)


def has_other_powertrain(own: ModelName, name: ModelName) -> bool:
    if own.powertrain is None or name.powertrain in (None, own.powertrain):
        return False
    if own.powertrain == "plug_in_hybrid":
        # Some plug-in hybrids are sold as a "Hybrid".
        return name.powertrain != "hybrid"
    # The "e" of a badge marks an electric car (B 250e) as well as a plug-in hybrid (C 350e).
    is_e_badge = name.is_engine_badged and name.powertrain == "plug_in_hybrid"
    return not (own.powertrain == "electric" and is_e_badge)


def list_extra_tokens(vehicle: Vehicle, own: ModelName, name: ModelName) -> list[str]:
    """Return the tokens of `name` that are not known to be true of the vehicle."""
    known_tokens = {*NEUTRAL_TOKENS, *own.tokens, *own.numbers, own.family}
    if own.is_engine_badged or own.derived_model:
        known_tokens.update(tokenize(vehicle.trim or ""))
    if own.powertrain and own.powertrain == name.powertrain:
        known_tokens.update(collect_tokens(POWERTRAIN_TOKENS), ["IN"])
    if vehicle.body_style:
        known_tokens.update(BODY_TOKENS.get(vehicle.body_style, ()))
    # "TRAIL BLAZER" parses as the family TRAIL, whose qualifier completes the vehicle's family.
    qualifiers = name.qualifiers[1:] if len(own.family) > len(name.family) else name.qualifiers
    return [token for token in qualifiers if token not in known_tokens]


def _has_other_body(vehicle: Vehicle, own: ModelName, name: ModelName) -> bool:
    body = find_meaning(BODY_TOKENS, name.qualifiers)
    own_body = find_meaning(BODY_TOKENS, own.qualifiers)
    if body and own_body:
        return body != own_body
    # The sources disagree on sedans, coupes and hatchbacks, so the hint rules out only this.
    return body == "convertible" and vehicle.body_style in ("sedan", "hatchback", "wagon")
