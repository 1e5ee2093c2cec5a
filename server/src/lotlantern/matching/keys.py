"""The key under which listings of one model are stored and searched."""

from lotlantern.matching.display import complete_truncated_model
from lotlantern.matching.hints import HALF_TON_SIZE, SIZED_FAMILIES, parse_hinted_name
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
