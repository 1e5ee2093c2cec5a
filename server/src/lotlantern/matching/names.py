"""Parsing of a model name, from any source, into parts that can be compared."""

import re
from dataclasses import dataclass
from functools import lru_cache

from lotlantern.matching.makes import get_canonical_make
from lotlantern.matching.tables import DERIVED_MODELS, DISTINCT_MODELS, RENAMES
from lotlantern.matching.tokens import (
    BODY_TOKENS,
    DRIVE_TOKENS,
    POWERTRAIN_TOKENS,
    Tokens,
    collect_tokens,
    find_meaning,
    list_prefixes,
    tokenize,
)
from lotlantern.vehicle import Powertrain

_FILLER_PREFIX = r"ALL NEW|NEW|REDUNDANT|SCION|GEO|MERCEDES(?! BENZ)"
# These start the names of several models, so the next token is part of the family.
_INCOMPLETE_TOKENS = {"GRAND", "LAND", "MAZDA", "MODEL", "POLESTAR", "SANTA"}
_DESCRIPTIVE_TOKENS = (
    collect_tokens(BODY_TOKENS)
    | collect_tokens(DRIVE_TOKENS)
    | collect_tokens(POWERTRAIN_TOKENS) - {"TRON"}
    | {"SERIES"}
)
# Families that are badged by engine: an RX 350 is an RX, while a CX-30 is not a CX.
_ENGINE_BADGED_FAMILIES = {
    "BMW": re.compile(r"\dSERIES"),
    "INFINITI": re.compile(r"[EFJ]X|[GIM]"),
    "JAGUAR": re.compile(r"X[EFJK]"),
    "LEXUS": re.compile(r"[A-Z]{2}"),
    "MERCEDESBENZ": re.compile(r"[A-Z]{1,3}"),
}
_POWERTRAINS_BY_BADGE_SUFFIX: dict[str, Powertrain] = {
    "D": "diesel",
    "E": "plug_in_hybrid",
    "H": "hybrid",
    "I": "gasoline",
}
# The X and L of "750LXI" and "600HL" are drive and wheelbase.
_BADGE_SUFFIX = re.compile(r"[CLX]*([DEHI])L?")
_SIZE = re.compile(r"\b[1-6]500\b")


@dataclass(frozen=True)
class ModelName:
    """The name SILVERADO 1500 HYBRID has a family, a number and a powertrain."""

    make: str
    family: str
    # The strings that another spelling's family may equal: TRAIL BLAZER gives TRAILBLAZER.
    family_spellings: frozenset[str]
    derived_model: str | None
    # Truck sizes (1500) or engine badges (the 300 of "C 300").
    numbers: frozenset[str]
    is_engine_badged: bool
    powertrain: Powertrain | None
    # Every token after the family.
    qualifiers: Tokens
    tokens: Tokens


@lru_cache(maxsize=20_000)
def parse_name(make: str, model: str) -> ModelName:
    canonical_make = get_canonical_make(make)
    tokens = _apply_renames(canonical_make, _remove_prefix(make, tokenize(model)))
    prefixes = list_prefixes(tokens)
    badged_length = _find_badged_length(canonical_make, prefixes)
    distinct_length = _find_listed_length(DISTINCT_MODELS.get(canonical_make, ()), prefixes)
    family_length = distinct_length or badged_length or _find_family_length(tokens)
    family, qualifiers = "".join(tokens[:family_length]), tokens[family_length:]
    has_badge = bool(badged_length and qualifiers and qualifiers[0].isdigit())
    return ModelName(
        make=canonical_make,
        family=family,
        family_spellings=frozenset([family] if distinct_length else prefixes),
        derived_model=find_derived_model(canonical_make, tokens),
        numbers=frozenset(qualifiers[:1]) if has_badge else find_sizes(qualifiers),
        is_engine_badged=bool(badged_length),
        powertrain=find_meaning(POWERTRAIN_TOKENS, tokens[1:])
        or (_find_badge_powertrain(qualifiers) if has_badge else None),
        qualifiers=qualifiers,
        tokens=tokens,
    )


def parse_alternatives(make: str, model: str) -> list[ModelName]:
    """Parse a name that may list several models, such as "Caravan/Grand Caravan"."""
    others = re.findall(r"[/,] *([A-Za-z][^/,]{2,})", model)
    return [parse_name(make, text) for text in (model, *others)]


def find_derived_model(canonical_make: str, tokens: Tokens) -> str | None:
    """Other tokens may come between those of the derived model, as in "Yukon Denali XL"."""
    for model in DERIVED_MODELS.get(canonical_make, ()):
        model_tokens = _apply_renames(canonical_make, tokenize(model))
        if tokens[:1] == model_tokens[:1] and set(model_tokens) <= set(tokens):
            return "".join(model_tokens)
    return None


def find_sizes(tokens: Tokens) -> frozenset[str]:
    return frozenset(_SIZE.findall(" ".join(tokens)))


def _remove_prefix(make: str, tokens: Tokens) -> Tokens:
    """Make the name start with the model, unlike "NISSAN Z", "NEW BEETLE" or "ELECTRIFIED G80"."""
    text = re.sub(rf"^(({' '.join(tokenize(make))}|{_FILLER_PREFIX}) )+", "", " ".join(tokens))
    return tuple(re.sub(r"^(ELECTRIFIED|ELECTRIC) (.+)", r"\2 \1", text).split())


def _find_badge_powertrain(qualifiers: Tokens) -> Powertrain | None:
    suffix = _BADGE_SUFFIX.fullmatch("".join(qualifiers[1:2]))
    return _POWERTRAINS_BY_BADGE_SUFFIX[suffix[1]] if suffix else None


def _apply_renames(canonical_make: str, tokens: Tokens) -> Tokens:
    text = " ".join(tokens)
    for pattern, replacement in RENAMES.get(canonical_make, ()):
        text = re.sub(pattern, replacement, text)
    return tuple(text.split())


def _find_listed_length(models: tuple[str, ...], prefixes: list[str]) -> int:
    """Return the token count of the longest of `models` that the name starts with, or 0."""
    listed = {"".join(tokenize(model)) for model in models}
    return max((length for length, text in enumerate(prefixes, 1) if text in listed), default=0)


def _find_badged_length(canonical_make: str, prefixes: list[str]) -> int:
    pattern = _ENGINE_BADGED_FAMILIES.get(canonical_make)
    return next(
        (length for length, text in enumerate(prefixes, 1) if pattern and pattern.fullmatch(text)),
        0,
    )


def _find_family_length(tokens: Tokens) -> int:
    """The family is the first token, plus the second if the first cannot stand alone (CR-V)."""
    if len(tokens) < 2:
        return len(tokens)
    is_short = len(tokens[0]) <= (1 if tokens[0].isdigit() else 2)
    is_continued = tokens[1] not in _DESCRIPTIVE_TOKENS and not find_sizes(tokens[1:2])
    return 2 if tokens[0] in _INCOMPLETE_TOKENS or (is_short and is_continued) else 1
