"""Make and model name rules. Pure functions; docs/matching.md explains them."""

from lotlantern.matching.display import format_make, format_model
from lotlantern.matching.keys import build_model_key
from lotlantern.matching.makes import list_source_makes
from lotlantern.matching.models import NameMatch, is_same_model, match_names, match_recall_names

__all__ = [
    "NameMatch",
    "build_model_key",
    "format_make",
    "format_model",
    "is_same_model",
    "list_source_makes",
    "match_names",
    "match_recall_names",
]
