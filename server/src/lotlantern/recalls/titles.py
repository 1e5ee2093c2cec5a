"""Turns NHTSA's component hierarchy into a recall's title, in a shopper's words."""

import re

from lotlantern.components import Component, categorize_component
from lotlantern.text import convert_to_sentence_case

# The app names the categories of complaints with the same words.
CATEGORY_NAMES: dict[Component, str] = {
    "air_bags": "Air bags",
    "back_over_prevention": "Backup camera and sensors",
    "child_seat": "Child seats",
    "electrical_system": "Electrical system",
    "engine": "Engine",
    "equipment": "Equipment",
    "exterior_lighting": "Exterior lights",
    "forward_collision_avoidance": "Automatic braking",
    "fuel_system": "Fuel system",
    "hybrid_propulsion": "Hybrid or electric drive",
    "interior_lighting": "Interior lights",
    "lane_departure": "Lane assist",
    "latches_locks": "Latches and locks",
    "parking_brake": "Parking brake",
    "power_train": "Transmission and drivetrain",
    "seat_belts": "Seat belts",
    "seats": "Seats",
    "service_brakes": "Brakes",
    "speed_control": "Speed control",
    "stability_control": "Stability control",
    "steering": "Steering",
    "structure": "Body and frame",
    "suspension": "Suspension",
    "tires": "Tires",
    "trailer_hitches": "Trailer hitch",
    "visibility": "Windows and wipers",
    "wheels": "Wheels",
    "other": "Other",
}
# Levels that only group parts, or that repeat the category's name.
_GROUPING_LEVEL = re.compile(
    r"BODY|CONVENTIONAL|DELIVERY|DIESEL|DISC|DRIVELINE|ELECTRICAL|ENGINE|FOUNDATION COMPONENTS"
    r"|FRAME AND MEMBERS|GASOLINE|MECHANICAL|OTHER|OTHER FUEL TYPES|PROPULSION SYSTEM|STORAGE"
    r"|SENSING SYSTEM|CAMERA( SYSTEM)?|AUTOMATIC EMERGENCY BRAKING|CRASH IMMINENT BRAKING"
)
# The first prefix that starts a level decides.
_PART_NAMES_BY_PREFIX = {
    "12V/": "BATTERY",
    "ADAS": "DRIVER ASSISTANCE",
    "AIR BAG/RESTRAINT": "CONTROL MODULE",
    "ALTERNATOR": "ALTERNATOR",
    "ANTILOCK": "ANTI-LOCK SYSTEM",
    "AUXILLARY TANK": "AUXILIARY TANK",
    "BACK UP LIGHTS": "BACKUP LIGHTS",
    "BODY CONTROL MODULE": "CONTROL MODULE",
    "CLOCKSPRING": "STEERING WHEEL WIRING",
    "CRITICAL FASTENERS": "BOLTS AND FASTENERS",
    "DEFROSTER": "DEFROSTER",
    "DISPLAY FUNCTION": "DISPLAY",
    "FIXED PANARAMIC": "GLASS ROOF",
    "FRONTAL": "FRONT",
    "GLASS, SIDE": "SIDE OR REAR GLASS",
    "HARD PARTS": "INTERNAL PARTS",
    "HOSES, LINES": "HOSES AND LINES",
    "INSTRUMENT": "DASHBOARD DISPLAY",
    "KNEE BOLSTER": "KNEE",
    "LUGS/": "LUG NUTS AND STUDS",
    "MID/REAR": "REAR",
    "OIL/": "OIL SYSTEM",
    "OWNERS/": "OWNER'S MANUAL",
    "PASSENGER SIDE FRONTAL": "FRONT PASSENGER",
    "POWER WINDOW": "POWER WINDOWS",
    "PRESSURE MONITORING": "PRESSURE MONITORING",
    "PRETENSIONER": "BELT TIGHTENER",
    "RADIO/": "RADIO",
    "REAR/OTHER": "REAR",
    "REARVIEW MIRRORS": "MIRRORS",
    "SHIFT LINKAGE": "SHIFT LINKAGE",
    "SIDE/WINDOW": "SIDE",
    "STEERING WHEEL": "STEERING WHEEL",
    "SUN/MOON": "SUNROOF",
    "TEMPORARY/": "SPARE TIRE",
    "TRACTION BATTERY": "HIGH-VOLTAGE BATTERY",
    "TRACTION MOTOR": "DRIVE MOTOR",
    "TURBO/": "TURBOCHARGER OR SUPERCHARGER",
}
_FILLER = re.compile(r" ?\([^)]*\)| ASSEMBLY$")


def format_title(hierarchy: str) -> str:
    """Return "Fuel system: fuel pump" for "FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP"."""
    first_level, *levels = (level.strip() for level in hierarchy.upper().split(":"))
    category = categorize_component(first_level)
    # A category that NHTSA has added since keeps NHTSA's name.
    is_new_category = category == "other" and first_level not in ("", "OTHER", "UNKNOWN OR OTHER")
    names = [first_level if is_new_category else CATEGORY_NAMES[category].upper()]
    parts = [level for level in levels if level and not _GROUPING_LEVEL.fullmatch(level)]
    return convert_to_sentence_case(": ".join([*names, *map(_format_part, parts[:1])]))


def _format_part(level: str) -> str:
    return next(
        (name for prefix, name in _PART_NAMES_BY_PREFIX.items() if level.startswith(prefix)),
        _FILLER.sub("", level).replace("/", " OR "),
    )
