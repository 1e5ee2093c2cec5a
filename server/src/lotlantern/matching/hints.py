"""A vehicle's model name, completed with what its series, trim and powertrain say."""

import re
from dataclasses import replace
from functools import lru_cache

from lotlantern.matching.names import ModelName, find_sizes, parse_alternatives, parse_name
from lotlantern.matching.tables import DISTINCT_MODELS
from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Powertrain, Vehicle

_SIZES_BY_TONNAGE = {"1/2": "1500", "3/4": "2500", "1": "3500"}
_TONNAGE = re.compile(r"(?<![\d/])(1/2|3/4|1) TON")
_SIZES_BY_TOKEN = {"HD": {"2500", "3500"}, "LD": {"1500"}, "LTD": {"1500"}}


def parse_vehicle(vehicle: Vehicle) -> tuple[ModelName, ...]:
    """Return the vehicle's name, or several if vPIC gives several ("750i, Alpina B7")."""
    return parse_hinted_name(
        vehicle.make, vehicle.model, vehicle.series or "", vehicle.trim or "", vehicle.powertrain
    )


@lru_cache(maxsize=2_000)
def parse_hinted_name(
    make: str, model: str, series: str, trim: str, powertrain: Powertrain | None
) -> tuple[ModelName, ...]:
    return tuple(
        _find_electric_model(name, powertrain)
        or replace(
            name,
            numbers=name.numbers or _find_numbers(name, series, trim),
            powertrain=powertrain or name.powertrain,
        )
        for name in parse_alternatives(make, model)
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
