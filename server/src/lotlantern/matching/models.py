from collections.abc import Iterable
from typing import NamedTuple

from lotlantern.matching.makes import list_source_makes
from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Vehicle


class NameMatch(NamedTuple):
    make: str
    model: str
    is_variant: bool


def match_names(vehicle: Vehicle, names: Iterable[tuple[str, str]]) -> list[NameMatch]:
    tokens = tokenize(vehicle.model)
    return [
        NameMatch(make, model, tokenize(model) != tokens)
        for make, model in sorted(set(names))
        if make.upper() in list_source_makes(vehicle) and tokenize(model)[: len(tokens)] == tokens
    ]


def is_same_model(vehicle: Vehicle, make: str, model: str) -> bool:
    return bool(match_names(vehicle, [(make, model)]))
