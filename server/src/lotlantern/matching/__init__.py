"""Make and model name rules. Pure functions; docs/matching.md explains them."""

from lotlantern.matching.choices import list_model_choices
from lotlantern.matching.display import format_make, format_model
from lotlantern.matching.hints import get_powertrain, is_full_size_pickup, is_heavy_duty
from lotlantern.matching.keys import build_model_key, complete_model_from_trim
from lotlantern.matching.makes import get_canonical_make, list_source_makes
from lotlantern.matching.models import (
    NameMatch,
    format_searched_names,
    has_family_name,
    has_own_name,
    is_derived_model,
    is_same_model,
    match_fuel_names,
    match_names,
    match_rating_names,
    match_recall_names,
)

__all__ = [
    "NameMatch",
    "build_model_key",
    "complete_model_from_trim",
    "format_make",
    "format_model",
    "format_searched_names",
    "get_canonical_make",
    "get_powertrain",
    "has_family_name",
    "has_own_name",
    "is_derived_model",
    "is_full_size_pickup",
    "is_heavy_duty",
    "is_same_model",
    "list_model_choices",
    "list_source_makes",
    "match_fuel_names",
    "match_names",
    "match_rating_names",
    "match_recall_names",
]
