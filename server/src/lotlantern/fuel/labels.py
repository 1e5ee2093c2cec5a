"""Labels for EPA configurations, such as "AWD · 2.5L 4-cyl · CVT"."""

import re
from collections import Counter
from collections.abc import Callable

from lotlantern.fuel.records import get_drive_type, get_fuel_type, get_record_powertrain
from lotlantern.matching.display import format_words
from lotlantern.matching.fit import list_distinguishing_words
from lotlantern.sources.epa import EpaVehicle
from lotlantern.vehicle import Vehicle

# Words of EPA's model name that another part of the label states, or that are EPA's own codes.
_REDUNDANT_WORD = re.compile(
    r"[AFR24]WD|4MATIC|4MOTION|QUATTRO|XDRIVE|PICKUP|FFV|HYBRID|M?HEV|PHEV|PLUG-IN|BEV|ELECTRIC"
    r"|DIESEL|NEW|[CK]15?0*|\d\.\dL",
    re.IGNORECASE,
)
_DOOR_CODE = re.compile(r"\(?\b(\d)[- ]?D(?:oo)?rs?\b\)?", re.IGNORECASE)
_ENGINE_SUFFIXES = {"hybrid": "hybrid", "plug_in_hybrid": "plug-in hybrid", "diesel": "diesel"}
_FUEL_NAMES = {"electricity": "Electric", "hydrogen": "Fuel cell", "natural_gas": "natural gas"}
# In EPA's engine description, these codes name the fuel injection and the powertrain.
_ENGINE_CODE = re.compile(r"SIDI|& PFI|\bP?HEV\b|\bFFV\b|^Hybrid$")


def build_labels(vehicle: Vehicle, records: list[EpaVehicle]) -> list[str]:
    """Return one label per record. Labels that would be equal gain details until they differ."""
    labels = [_build_label(vehicle, record) for record in records]
    details: tuple[Callable[[EpaVehicle], str], ...] = (
        _describe_fuel_grade,
        _describe_engine_note,
        _describe_gear_selection,
        _describe_economy,
    )
    for describe in details:
        pairs = list(zip(labels, map(describe, records), strict=True))
        detail_counts = Counter(label for label, _ in set(pairs))
        labels = [
            _join_parts(label, text) if detail_counts[label] > 1 else label for label, text in pairs
        ]
    return labels


def _build_label(vehicle: Vehicle, record: EpaVehicle) -> str:
    words = list_distinguishing_words(vehicle, record.model)
    version = " ".join(word for word in words if not _REDUNDANT_WORD.fullmatch(word))
    return _join_parts(
        _DOOR_CODE.sub(r"\1-door", format_words(version)).strip(" -"),
        (get_drive_type(record) or "").upper(),
        _describe_engine(record),
        _describe_transmission(record),
    )


def _describe_engine(record: EpaVehicle) -> str:
    words = (
        record.displacement_liters and f"{record.displacement_liters:.1f}L",
        record.cylinder_count and f"{record.cylinder_count}-cyl",
        record.turbocharger and "turbo",
        record.supercharger and "supercharged",
        _ENGINE_SUFFIXES.get(get_record_powertrain(record)),
        _FUEL_NAMES.get(get_fuel_type(record)),
        record.secondary_fuel == "E85" and "flex-fuel",
    )
    return " ".join(word for word in words if isinstance(word, str))


def _describe_transmission(record: EpaVehicle) -> str:
    text = record.transmission or ""
    if not text or get_record_powertrain(record) == "electric":
        return ""
    if "variable" in text or "AV" in text:
        return "CVT"
    kind = "manual" if text.startswith("Manual") else "auto"
    gear_count = re.search(r"\d+", text)
    return f"{gear_count[0]}-speed {kind}" if gear_count else kind.capitalize()


def _describe_fuel_grade(record: EpaVehicle) -> str:
    return get_fuel_type(record).capitalize()


def _describe_engine_note(record: EpaVehicle) -> str:
    notes = (
        _ENGINE_CODE.sub("", note.strip()) for note in (record.engine_description or "").split(";")
    )
    return ", ".join(note.strip() for note in notes if note.strip())


def _describe_gear_selection(record: EpaVehicle) -> str:
    """The S of "Automatic (S6)" means that the driver can select gears."""
    return "Manual mode" if re.search(r"S\d", record.transmission or "") else ""


def _describe_economy(record: EpaVehicle) -> str:
    return f"{record.city:g} city, {record.highway:g} highway, {record.combined:g} combined"


def _join_parts(*parts: str) -> str:
    return " · ".join(filter(None, parts))
