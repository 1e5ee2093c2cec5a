"""Splitting of names into tokens, and what single tokens say about a vehicle."""

import re
from collections.abc import Iterable
from itertools import accumulate
from typing import TypeVar

from lotlantern.vehicle import BodyStyle, CabType, DriveType, Powertrain

MeaningT = TypeVar("MeaningT")
Tokens = tuple[str, ...]

# Letters and digits separate ("F150" is F, 150), except in drive and door codes.
_TOKEN = re.compile(r"\b(?:[24]WD|4X[24E]|4MATIC|4MOTION|ALL4|[2-5]DR)\b|[A-Z]+|[0-9]+")
_SPLIT_CODE = re.compile(r"\b([2-5])[- ](?:D(?:OO)?R\b|(MATIC))")

# In each table, the first value with a token in the name applies.
POWERTRAIN_TOKENS: dict[Powertrain, set[str]] = {
    "plug_in_hybrid": {"PHEV", "PLUG", "PLUGIN", "ENERGI", "PRIME", "4XE", "IPERFORMANCE"},
    "hybrid": {"HYBRID", "HEV", "FHEV", "HV", "ACTIVEHYBRID"},
    "electric": {"EV", "BEV", "ELECTRIC", "ELECTRIFIED", "LIGHTNING", "TRON"},
    "diesel": {"DIESEL", "ECODIESEL", "TDI", "BLUETEC", "CDI"},
    "gasoline": {"GAS"},
}
DRIVE_TOKENS: dict[DriveType, set[str]] = {
    "4wd": {"4WD", "4X4"},
    "awd": {"AWD", "XDRIVE", "4MATIC", "4MOTION", "QUATTRO", "ALL4"},
    "fwd": {"FWD"},
    "rwd": {"RWD", "SDRIVE"},
    "2wd": {"2WD", "4X2"},
}
BODY_TOKENS: dict[BodyStyle, set[str]] = {
    "convertible": {"CONVERTIBLE", "CABRIOLET", "CABRIO", "ROADSTER", "SPYDER", "SPIDER", "CONV"},
    "wagon": {"WAGON", "SPORTWAGEN", "SPORTWAGON", "AVANT"},
    "hatchback": {"HATCHBACK", "HATCH", "LIFTBACK", "HARDTOP"},
    "coupe": {"COUPE"},
    "sedan": {"SEDAN"},
    "suv": {"SUV", "MPV", "SAV", "SAC"},
    "van": {"VAN"},
    "pickup": {"PICKUP", "TRUCK"},
}
CAB_TOKENS: dict[CabType, set[str]] = {
    "crew": {"CREW", "SUPERCREW", "CREWMAX", "MEGA"},
    "extended": {"SUPERCAB", "EXTENDED", "QUAD", "KING", "ACCESS", "DOUBLE", "CLUB"},
    "regular": {"REGULAR"},
}


def tokenize(text: str) -> Tokens:
    """Split `text` into upper-case tokens. Punctuation and spacing carry no meaning."""
    joined = _SPLIT_CODE.sub(lambda match: match[1] + (match[2] or "DR"), text.upper())
    return tuple(_TOKEN.findall(joined.replace("&", " AND ")))


def find_door_count(tokens: Tokens) -> int | None:
    return next((int(token[0]) for token in tokens if re.fullmatch(r"\dDR", token)), None)


def list_prefixes(tokens: Tokens) -> list[str]:
    """Return each leading run of `tokens` as one string: CX, 30 gives CX and CX30, never CX3."""
    return list(accumulate(tokens))


def find_meaning(table: dict[MeaningT, set[str]], tokens: Iterable[str]) -> MeaningT | None:
    token_set = set(tokens)
    return next((meaning for meaning, words in table.items() if words & token_set), None)


def collect_tokens(table: dict[MeaningT, set[str]]) -> frozenset[str]:
    return frozenset().union(*table.values())
