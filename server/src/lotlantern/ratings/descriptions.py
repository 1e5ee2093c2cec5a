"""Reads a SafetyRatings description, such as "2018 Ford F-150 Super Crew PU/CC 4WD"."""

import re
from dataclasses import dataclass

from lotlantern.matching.display import format_words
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

_CAB_CODE = re.compile(r"P[UC]/[CER]C")
_CAB_NAME = re.compile(
    r"\b(SUPER ?|REGULAR |EXTENDED |CREW |QUAD |KING |DOUBLE |ACCESS )(CAB|CREW)\b"
)
# NHTSA's codes, as (pattern, shopper's words).
_CODES = (
    (r"P[UC]/CC|CREW CAB|SUPER ?CREW", "Crew cab"),
    (r"PU/EC|EXTENDED CAB|SUPER ?CAB", "Extended cab"),
    (r"PU/RC|REGULAR CAB", "Regular cab"),
    (r"\b(XDRIVE|QUATTRO|4MATIC)\b", ""),
    (r"\b3 ?HB\b", "3-door hatchback"),
    (r"\b\d ?HB\b", "Hatchback"),
    (r"\bSW\b", "Wagon"),
    (r"\bCABRIO(LET)?\b", "Convertible"),
    (r"\bCV\b", "Cargo van"),
    (r"\bPV\b", "Passenger van"),
    (r"\bMV\b", "Minivan"),
    (r"\b3?C(?=( +([AFR24]WD\S*|\w+ RELEASE))*$)", "Convertible"),
    (r"\bW/ ?SAB\b", "with side air bags"),
    (r"\bW/ ?ESC\b", "with stability control"),
    (r"EARLY RELEASE", "(early release)"),
    (r"LATER RELEASE", "(later release)"),
    (r"\b(F?HEV|HV)\b", "Hybrid"),
    (r"\bPHEV\b", "Plug-in hybrid"),
    (r"\bBEV\b", "Electric"),
)
# Before 2011, "4-DR" also describes SUVs and pickups.
_CURRENT_DOOR_CODES = ((r"\b4 DR\b", "Sedan"), (r"\b2 DR\b", "Coupe"))
_WORD_AFTER_POWERTRAIN = re.compile(r"(?:(?<=[Hh]ybrid )|(?<=Electric ))[A-Z][a-z]+\b")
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
    text = " ".join(re.sub("[()]", " ", description.upper()).split()[1:])
    # The model's name may state the cab as well, in the manufacturer's words.
    words = _CAB_NAME.sub("", text) if _CAB_CODE.search(text) else text
    door_codes = _CURRENT_DOOR_CODES if vehicle.year >= FIRST_CURRENT_SCALE_YEAR else ()
    for pattern, replacement in (*_CODES, *door_codes, _DOOR_CODE):
        words = re.sub(pattern, replacement, words, count=1)
    tokens = tokenize(words)
    own_words = " ".join(list_distinguishing_words(vehicle, words))
    label = _remove_repeated_words(format_words(own_words)).replace("4X", "4x")
    label = _WORD_AFTER_POWERTRAIN.sub(lambda match: match[0].lower(), label)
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
