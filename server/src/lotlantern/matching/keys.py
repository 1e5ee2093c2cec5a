"""The key under which listings of one model are stored and searched."""

from lotlantern.matching.hints import parse_hinted_name

_HALF_TON_SIZE = "1500"


def build_model_key(
    make: str, model: str, series: str | None = None, trim: str | None = None
) -> str:
    """Return a key such as "ford:f150", the same for a feed's spelling and for a report's.

    Body, engine and powertrain are left out. A truck without a stated size counts as a 1500.
    """
    name = parse_hinted_name(make, model, series or "", trim or "", None)[0]
    size = _HALF_TON_SIZE if name.is_engine_badged else min(name.numbers, default=_HALF_TON_SIZE)
    suffix = "" if size == _HALF_TON_SIZE else f"-{size}"
    return f"{name.make}:{name.derived_model or name.family}{suffix}".lower()[:200]
