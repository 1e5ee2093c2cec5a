"""The makes under which the sources file one manufacturer's vehicles."""

from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Vehicle

# Each group is one make for matching. Its first spelling is the canonical one.
_MAKE_GROUPS = (
    ("CHEVROLET", "GEO"),
    ("DODGE", "RAM", "SRT"),
    ("HYUNDAI", "GENESIS"),
    ("MERCEDES-BENZ", "MERCEDES BENZ", "MERCEDES"),
    ("TOYOTA", "SCION"),
)
_GROUPS_BY_TOKENS = {tokenize(make): group for group in _MAKE_GROUPS for make in group}
_COMPANY_TOKENS = {"AUTOMOTIVE", "MOTORS", "USA", "INC"}


def get_canonical_make(make: str) -> str:
    """Return one string for every spelling and sub-brand of `make`."""
    tokens = tuple(token for token in tokenize(make) if token not in _COMPANY_TOKENS)
    if group := _GROUPS_BY_TOKENS.get(tokens):
        tokens = tokenize(group[0])
    return "".join(tokens)


def list_source_makes(vehicle: Vehicle) -> tuple[str, ...]:
    """Return the upper-case makes whose name lists may hold `vehicle`, its own make first."""
    group = _GROUPS_BY_TOKENS.get(tokenize(vehicle.make), ())
    return tuple(dict.fromkeys((vehicle.make.upper(), *group)))
