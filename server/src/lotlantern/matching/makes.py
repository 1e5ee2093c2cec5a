"""The makes under which the sources file one manufacturer's vehicles."""

from functools import lru_cache

from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Vehicle

# Each group is one make for matching. Its first member is the canonical one.
_MAKE_GROUPS = (
    ("ALFA ROMEO", "ALFA"),
    ("CHEVROLET", "GEO"),
    ("DODGE", "RAM", "SRT"),
    ("HYUNDAI", "GENESIS"),
    ("LAND ROVER", "RANGE ROVER"),
    ("MERCEDES-BENZ", "MERCEDES BENZ", "MERCEDES-MAYBACH"),
    ("TOYOTA", "SCION"),
)
_GROUPS_BY_TOKENS = {tokenize(make): group for group in _MAKE_GROUPS for make in group}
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
    return get_brand(_GROUPS_BY_TOKENS.get(tokenize(make), (make,))[0])


def list_source_makes(vehicle: Vehicle) -> tuple[str, ...]:
    """Return the upper-case makes whose name lists may hold `vehicle`, its own make first."""
    group = _GROUPS_BY_TOKENS.get(tokenize(vehicle.make), ())
    return tuple(dict.fromkeys((vehicle.make.upper(), *group)))
