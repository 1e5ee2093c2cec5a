"""Reads a SafetyRatings description, such as "2018 Ford F-150 Super Crew PU/CC 4WD"."""

import re
from dataclasses import dataclass

from lotlantern.matching import format_model
from lotlantern.matching.fit import list_distinguishing_words
from lotlantern.matching.names import find_sizes
from lotlantern.matching.tokens import (
    BODY_TOKENS,
    CAB_TOKENS,
    DRIVE_TOKENS,
    find_door_count,
    find_meaning,
    tokenize,
)
from lotlantern.vehicle import BodyStyle, CabType, DriveType, Vehicle

FIRST_CURRENT_SCALE_YEAR = 2011

_CAB_NAME = r"((SUPER |REGULAR |EXTENDED |CREW |QUAD |KING |DOUBLE |ACCESS )(CAB|CREW)|SUPER\w+) +"
# NHTSA's codes, as (pattern, shopper's words). A cab code replaces the cab in the model's name.
_CODES = (
    (rf"({_CAB_NAME})?(.*?)P[UC]/CC", r"\5Crew cab"),
    (rf"({_CAB_NAME})?(.*?)PU/EC", r"\5Extended cab"),
    (rf"({_CAB_NAME})?(.*?)PU/RC", r"\5Regular cab"),
    (r"\b3 ?HB\b", "3-door hatchback"),
    (r"\b\d ?HB\b", "Hatchback"),
    (r"\bSW\b", "Wagon"),
    (r"\bCV\b", "Cargo van"),
    (r"\bPV\b", "Passenger van"),
    (r"\bMV\b", "Minivan"),
    (r"\b3?C(?=( +([AFR24]WD\S*|\w+ RELEASE))*$)", "Convertible"),
    (r"\bW/ ?SAB\b", "with side air bags"),
    (r"\bW/ ?ESC\b", "with stability control"),
    (r"\(?EARLY RELEASE\)?", "(early release)"),
    (r"\(?LATER RELEASE\)?", "(later release)"),
    (r"\bF?HEV\b", "Hybrid"),
    (r"\bPHEV\b", "Plug-in hybrid"),
    (r"\bBEV\b", "Electric"),
)
# Before 2011, "4-DR" also describes SUVs and pickups.
_CURRENT_DOOR_CODES = ((r"\b4 DR\b", "Sedan"), (r"\b2 DR\b", "Coupe"))
_DOOR_CODE = (r"\b(\d)[ -]?DR\b\.?", r"\1-door")


@dataclass(frozen=True)
class VariantDescription:
    label: str
    body_style: BodyStyle | None
    cab_type: CabType | None
    door_count: int | None
    drives: set[DriveType]
    sizes: frozenset[str]


def parse_description(vehicle: Vehicle, description: str) -> VariantDescription:
    text = " ".join(description.upper().split()).removeprefix(f"{vehicle.year} ")
    words = " ".join(list_distinguishing_words(vehicle, text))
    door_codes = _CURRENT_DOOR_CODES if vehicle.year >= FIRST_CURRENT_SCALE_YEAR else ()
    for pattern, replacement in (*_CODES, *door_codes, _DOOR_CODE):
        words = re.sub(pattern, replacement, words, count=1)
    label = _remove_repeated_words(format_model(words)).replace("4X", "4x")
    tokens = tokenize(label)
    return VariantDescription(
        label=label[:1].upper() + label[1:] or "All versions",
        body_style=find_meaning(BODY_TOKENS, tokens),
        cab_type=find_meaning(CAB_TOKENS, tokens),
        door_count=find_door_count(tokens),
        drives={drive for drive, names in DRIVE_TOKENS.items() if names & set(tokens)},
        sizes=find_sizes(tokenize(text)),
    )


def _remove_repeated_words(text: str) -> str:
    """The name "CIVIC HATCHBACK" and the code "5 HB" say the same."""
    words_by_key: dict[str, str] = {}
    for word in text.split():
        words_by_key.setdefault(word.lower(), word)
    return " ".join(words_by_key.values())
