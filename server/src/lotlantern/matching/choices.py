"""The model names that the picker offers: those that shoppers use, once each."""

import re
from collections.abc import Hashable

from lotlantern.matching.comparison import NEUTRAL_TOKENS
from lotlantern.matching.display import format_model
from lotlantern.matching.hints import SIZED_FAMILIES, is_heavy_duty
from lotlantern.matching.makes import get_brand, get_canonical_make
from lotlantern.matching.models import match_rating_names, match_recall_names
from lotlantern.matching.names import parse_name
from lotlantern.matching.tables import DERIVED_MODELS, DISTINCT_MODELS
from lotlantern.matching.tokens import BODY_TOKENS, collect_tokens, tokenize
from lotlantern.vehicle import Vehicle

_PICKUP_SIZES = ("1500", "2500", "3500")
# Larger trucks are sold to businesses, as a chassis.
_COMMERCIAL_MODEL = re.compile(r"^F-?[5-9]|^E-?[45]|^[4-9]\d00$|CHASSIS|HEARSE|LIMOUSINE", re.I)
_PICKUP_NAMES = {"CK": "C/K", "RAM": "Ram", "SIERRA": "Sierra", "SILVERADO": "Silverado"}
# These say that an older generation was still sold, or repeat the model.
_REDUNDANT_TOKENS = (
    NEUTRAL_TOKENS - {"SUV"}
    | BODY_TOKENS["hatchback"]
    | {"ALPINA", "CLASSIC", "E", "EV", "HERITAGE", "JK", "LIMITED", "POLICE", "VEHICLE"}
)


def list_model_choices(
    year: int,
    make: str,
    vpic_models: list[str],
    tested_names: list[tuple[str, str]],
    recall_names: list[tuple[str, str]],
) -> list[str]:
    """Return the `vpic_models` that were sold in `year`, sorted, in their display spelling.

    vPIC also lists discontinued and commercial models. A model counts as sold if EPA or NHTSA's
    ratings list it (`tested_names`), or, for a heavy-duty pickup, if it has a recall.
    """
    models = vpic_models or _derive_models(make, tested_names)
    canonical_make = get_canonical_make(make)
    listed = DISTINCT_MODELS.get(canonical_make, ()) + DERIVED_MODELS.get(canonical_make, ())
    own_brand_names = [name for name in tested_names if get_brand(name[0]) == get_brand(make)]
    candidates = [
        *(model for model in listed if _has_names(year, make, model, own_brand_names, [])),
        *sorted(
            (format_model(part) for model in models for part in _expand_model(make, model)), key=len
        ),
    ]
    choices: dict[Hashable, str] = {}
    for model in candidates:
        if _has_names(year, make, model, tested_names, recall_names):
            choices.setdefault(_build_identity(make, model), model)
    return sorted(choices.values(), key=_build_sort_key)


def _derive_models(make: str, tested_names: list[tuple[str, str]]) -> list[str]:
    """Return each family's shortest name, for a make that vPIC files under another (Scion)."""
    models_by_family: dict[str, str] = {}
    for name_make, model in sorted(tested_names, key=lambda name: len(name[1])):
        words = [
            word
            for word in re.split("[(/]", model)[0].split()
            if not set(tokenize(word)) <= NEUTRAL_TOKENS | collect_tokens(BODY_TOKENS)
        ]
        if words and get_brand(name_make) == get_brand(make):
            models_by_family.setdefault(parse_name(make, model).family, " ".join(words))
    return list(models_by_family.values())


def _expand_model(make: str, model: str) -> list[str]:
    """Give a pickup one choice per size, and split a name that lists several models."""
    family = parse_name(make, model).family
    if family in SIZED_FAMILIES:
        prefix = "" if get_brand(make) == family else f"{_PICKUP_NAMES[family]} "
        return [prefix + size for size in _PICKUP_SIZES]
    if _COMMERCIAL_MODEL.search(model) or tokenize(model)[:1] == ("SCION",):
        return []
    return [part.strip() for part in re.split("[/,]", model) if part.strip()]


def _has_names(
    year: int,
    make: str,
    model: str,
    tested_names: list[tuple[str, str]],
    recall_names: list[tuple[str, str]],
) -> bool:
    vehicle = Vehicle(year=year, make=make, model=model[:80])
    family = parse_name(make, model).family
    matches = match_rating_names(vehicle, tested_names)
    if not matches and is_heavy_duty(vehicle):
        return bool(match_recall_names(vehicle, recall_names))
    # The name "TT" covers a TT RS, but does not show that one was sold.
    return any(
        family in "".join(parse_name(make, part).tokens)
        for match in matches
        for part in match.model.split("/")
    )


def _build_identity(make: str, model: str) -> Hashable:
    name = parse_name(make, model)
    qualifiers = set(name.qualifiers) - _REDUNDANT_TOKENS
    # A 330e is another choice than a 330i, but an "A7 e" is an A7.
    powertrain = name.powertrain if name.is_engine_badged and name.numbers else None
    return name.family, name.derived_model, frozenset(qualifiers), powertrain


def _build_sort_key(model: str) -> list[str]:
    """Numbers sort by value: CX-5 comes before CX-30."""
    return [token.zfill(5) if token.isdigit() else token for token in tokenize(model)]
