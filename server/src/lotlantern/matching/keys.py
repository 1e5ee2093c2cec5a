"""The key under which listings of one model are stored and searched."""

from lotlantern.matching.display import complete_truncated_model
from lotlantern.matching.hints import HALF_TON_SIZE, SIZED_FAMILIES, parse_hinted_name
from lotlantern.matching.makes import get_canonical_make
from lotlantern.matching.tables import DISTINCT_MODELS
from lotlantern.matching.tokens import tokenize
from lotlantern.vehicle import Powertrain

_MAX_KEY_LENGTH = 200


def build_model_key(
    make: str,
    model: str,
    series: str | None = None,
    trim: str | None = None,
    powertrain: Powertrain | None = None,
) -> str:
    """Return a key such as "ford:f150", the same for a feed's spelling and for a report's.

    Body, engine and hybrid variants share their model's key. A pickup without a size is a 1500.
    `powertrain` only tells an Equinox EV, which vPIC calls "Equinox", from an Equinox.
    """
    complete_model = complete_truncated_model(model)
    name = parse_hinted_name(make, complete_model, series or "", trim or "", powertrain)[0]
    size = min(name.numbers, default=HALF_TON_SIZE)
    suffix = f"-{size}" if name.family in SIZED_FAMILIES and size != HALF_TON_SIZE else ""
    key = f"{name.make}:{name.derived_model or name.family}{suffix}"
    return key.lower()[:_MAX_KEY_LENGTH]


def complete_model_from_trim(make: str, model: str, trim: str) -> tuple[str, str]:
    """Return ("Rogue Sport", "SV") for a feed's model "Rogue" and trim "Sport SV"."""
    first_word, _, other_words = trim.partition(" ")
    longer_model = f"{model} {first_word}"
    distinct_models = map(tokenize, DISTINCT_MODELS.get(get_canonical_make(make), ()))
    # One letter is ambiguous: "V" was a trim of the Prius before it was a model.
    is_ambiguous = len(first_word) == 1 and first_word.isalpha()
    if first_word and not is_ambiguous and tokenize(longer_model) in distinct_models:
        return longer_model, other_words
    return model, trim
