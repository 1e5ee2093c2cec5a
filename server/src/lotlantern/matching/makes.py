"""The makes under which the sources file one manufacturer's vehicles."""

import re
from functools import lru_cache

from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Vehicle

# Other makes under which a source may file a make's vehicles, and the models that this concerns.
_RELATED_MAKES = {
    "ALFA ROMEO": {"ALFA": ""},
    "CHEVROLET": {"GEO": "METRO|PRIZM|TRACKER"},
    "DODGE": {"RAM": "RAM|DAKOTA|CARGO|PROMASTER|500", "SRT": "CHALLENGER|CHARGER|VIPER"},
    "HYUNDAI": {"GENESIS": r"GENESIS|^GV? \d"},
    "LAND ROVER": {"RANGE ROVER": "RANGE"},
    "MERCEDES-BENZ": {"MERCEDES BENZ": "", "MERCEDES-MAYBACH": r"^(S|SL|GLS|EQS|MAYBACH)\b"},
    "TOYOTA": {"SCION": r"SCION|FR S|\b(I[AMQ]|TC|X[ABD])\b"},
}
_PARENTS_BY_TOKENS = {
    tokenize(make): parent
    for parent, related in _RELATED_MAKES.items()
    for make in (parent, *related)
}
# Dealer feeds use these; no source does.
MAKES_BY_ABBREVIATION = {"CHEVY": "CHEVROLET", "MERCEDES": "MERCEDES-BENZ", "VW": "VOLKSWAGEN"}
COMPANY_TOKENS = {"AUTOMOTIVE", "MOTORS"}


def get_brand(make: str) -> str:
    """Return one string for every spelling of `make`."""
    tokens = tokenize(MAKES_BY_ABBREVIATION.get(make.upper(), make))
    return "".join(token for token in tokens if token not in COMPANY_TOKENS)


@lru_cache(maxsize=2_000)
def get_canonical_make(make: str) -> str:
    """Return one string for every spelling and sub-brand of `make`."""
    return get_brand(_PARENTS_BY_TOKENS.get(tokenize(make), make))


def list_source_makes(vehicle: Vehicle) -> tuple[str, ...]:
    """Return the upper-case makes whose name lists may hold `vehicle`: its own, then its parent."""
    make = vehicle.make.upper()
    parent = _PARENTS_BY_TOKENS.get(tokenize(make), make)
    model = " ".join(tokenize(vehicle.model))
    patterns = _RELATED_MAKES.get(parent, {})
    related = (name for name, pattern in patterns.items() if re.search(pattern, model))
    return tuple(dict.fromkeys((make, parent, *related)))
