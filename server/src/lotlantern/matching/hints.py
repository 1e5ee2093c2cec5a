"""A vehicle's model name, completed with what its series, trim and powertrain say."""

import re
from dataclasses import replace
from functools import lru_cache

from lotlantern.matching.names import (
    ModelName,
    find_derived_model,
    find_sizes,
    parse_alternatives,
    parse_name,
)
from lotlantern.matching.tables import DISTINCT_MODELS, TRIM_MODELS
from lotlantern.matching.tokens import POWERTRAIN_TOKENS, find_meaning, tokenize
from lotlantern.vehicle import Powertrain, Vehicle

# Pickups whose sizes are different trucks. A van's size is only its payload.
SIZED_FAMILIES = frozenset({"CK", "RAM", "SIERRA", "SILVERADO"})
HALF_TON_SIZE = "1500"
_SIZES_BY_TONNAGE = {"1/2": "1500", "3/4": "2500", "1": "3500"}
_TONNAGE = re.compile(r"(?<![\d/])(1/2|3/4|1) TON")
_SIZES_BY_TOKEN = {"HD": {"2500", "3500"}, "LD": {"1500"}, "LTD": {"1500"}}
_HEAVY_FAMILY = re.compile(
    r"FORD ([EF][2-7]50|EXCURSION|TRANSIT)|HUMMER H[12]|NISSAN NV|\w+ (E?SPRINTER|PROMASTER)"
    r"|CADILLAC ESCALADEIQL?|GMC HUMMER"
)


def parse_vehicle(vehicle: Vehicle) -> tuple[ModelName, ...]:
    """Return the vehicle's name, or several if vPIC gives several ("750i, Alpina B7")."""
    return parse_hinted_name(
        vehicle.make, vehicle.model, vehicle.series or "", vehicle.trim or "", vehicle.powertrain
    )


def is_heavy_duty(vehicle: Vehicle) -> bool:
    """Return whether the vehicle is over the weight up to which EPA rates fuel economy."""
    name = parse_vehicle(vehicle)[0]
    if name.family == "TITAN":
        return "XD" in tokenize(f"{vehicle.model} {vehicle.series} {vehicle.trim}")
    return has_half_ton_sibling(vehicle) or _is_heavy_family(name)


def has_half_ton_sibling(vehicle: Vehicle) -> bool:
    """Return whether the vehicle is the heavy size of a model that also comes as a 1500."""
    name = parse_vehicle(vehicle)[0]
    has_heavy_size = bool(name.numbers) and HALF_TON_SIZE not in name.numbers
    return has_heavy_size and not name.is_engine_badged and not _is_heavy_family(name)


def is_full_size_pickup(vehicle: Vehicle) -> bool:
    """Return whether the model's name covers both a half-ton and a heavy-duty pickup."""
    return parse_vehicle(vehicle)[0].family in SIZED_FAMILIES


def get_powertrain(vehicle: Vehicle) -> Powertrain | None:
    """Return the powertrain that the model's name states (RAV4 Prime), or else the hint."""
    return parse_vehicle(vehicle)[0].powertrain


@lru_cache(maxsize=2_000)
def parse_hinted_name(
    make: str, model: str, series: str, trim: str, powertrain: Powertrain | None
) -> tuple[ModelName, ...]:
    names = parse_alternatives(make, model)
    tokens = tokenize(f"{model} {series} {trim}")
    names += [
        parse_name(make, text) for text in TRIM_MODELS.get(names[0].make, ()) if text in tokens
    ]
    if powertrain == "gasoline" and find_meaning(POWERTRAIN_TOKENS, tokens) is not None:
        # vPIC omits the electrification level of some hybrids, but names it in the trim.
        powertrain = None
    return tuple(
        _find_electric_model(name, powertrain) or _apply_hints(name, series, trim, powertrain)
        for name in names
    )


def _is_heavy_family(name: ModelName) -> bool:
    return bool(_HEAVY_FAMILY.fullmatch(f"{name.make} {name.family}"))


def _apply_hints(
    name: ModelName, series: str, trim: str, powertrain: Powertrain | None
) -> ModelName:
    """The name outranks the hints: a 540i is not a 540e, although vPIC calls it a hybrid."""
    # A list of trims, such as "GLS / GT", does not say which one this vehicle is.
    hint_tokens = tokenize(" ".join(text for text in (series, trim) if not re.search("[,/]", text)))
    return replace(
        name,
        derived_model=name.derived_model
        or find_derived_model(name.make, name.tokens + hint_tokens),
        numbers=name.numbers or _find_numbers(name, series, trim),
        powertrain=name.powertrain or powertrain,
    )


def _find_electric_model(name: ModelName, powertrain: Powertrain | None) -> ModelName | None:
    """vPIC decodes an Equinox EV as an Equinox with an electric powertrain."""
    if powertrain != "electric" or name.powertrain == "electric":
        return None
    listed_names = (parse_name(name.make, model) for model in DISTINCT_MODELS.get(name.make, ()))
    return next(
        (
            listed
            for listed in listed_names
            if listed.powertrain == "electric" and listed.family.startswith(name.family)
        ),
        None,
    )


def _find_numbers(name: ModelName, series: str, trim: str) -> frozenset[str]:
    if name.is_engine_badged:
        # The series is no source here: it holds chassis codes such as GSV40L.
        badges = re.findall(r"\b\d{3}\b|(?<=[A-Z] )[3-7][35]\b", " ".join(tokenize(trim)))
        return frozenset(badges)
    tonnages = _TONNAGE.findall(series.upper())
    return (
        find_sizes(tokenize(series))
        or frozenset(_SIZES_BY_TONNAGE[tonnage] for tonnage in tonnages)
        or find_sizes(tokenize(trim))
        or frozenset().union(*(_SIZES_BY_TOKEN.get(token, ()) for token in name.qualifiers))
    )
