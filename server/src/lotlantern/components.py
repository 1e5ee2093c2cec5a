"""The vehicle components that complaints and recalls are grouped by."""

from functools import lru_cache
from typing import Literal

Component = Literal[
    "air_bags",
    "back_over_prevention",
    "child_seat",
    "electrical_system",
    "engine",
    "equipment",
    "exterior_lighting",
    "forward_collision_avoidance",
    "fuel_system",
    "hybrid_propulsion",
    "interior_lighting",
    "lane_departure",
    "latches_locks",
    "parking_brake",
    "power_train",
    "seat_belts",
    "seats",
    "service_brakes",
    "speed_control",
    "stability_control",
    "steering",
    "structure",
    "suspension",
    "tires",
    "trailer_hitches",
    "visibility",
    "wheels",
    "other",
]

# The first prefix that starts NHTSA's name decides. This merges its old and new names.
_COMPONENTS_BY_PREFIX: dict[str, Component] = {
    "AIR BAG": "air_bags",
    "BACK OVER": "back_over_prevention",
    "CHILD SEAT": "child_seat",
    "CARRY HANDLE": "child_seat",
    "CHEST CLIP": "child_seat",
    "INSERT, PADDING": "child_seat",
    "TETHER": "child_seat",
    "ELECTRICAL": "electrical_system",
    "COMMUNICATION": "electrical_system",
    "ELECTRONIC STABILITY": "stability_control",
    "TRACTION CONTROL": "stability_control",
    "ENGINE": "engine",
    "EQUIPMENT": "equipment",
    "EXTERIOR LIGHTING": "exterior_lighting",
    "FORWARD COLLISION": "forward_collision_avoidance",
    "FUEL": "fuel_system",
    "HYBRID": "hybrid_propulsion",
    "INTERIOR LIGHTING": "interior_lighting",
    "LANE DEPARTURE": "lane_departure",
    "LATCHES": "latches_locks",
    "PARKING BRAKE": "parking_brake",
    "POWER TRAIN": "power_train",
    "SEAT BELT": "seat_belts",
    "SEATS": "seats",
    "SERVICE BRAKES": "service_brakes",
    "STEERING": "steering",
    "STRUCTURE": "structure",
    "SUSPENSION": "suspension",
    "TIRES": "tires",
    "TRAILER HITCH": "trailer_hitches",
    "VEHICLE SPEED CONTROL": "speed_control",
    "VISIBILITY": "visibility",
    "WHEELS": "wheels",
}


@lru_cache(maxsize=2048)
def categorize_component(nhtsa_name: str) -> Component:
    """Map a complaint's component name, or a recall's component hierarchy, to its category."""
    name = nhtsa_name.strip().upper()
    return next(
        (category for prefix, category in _COMPONENTS_BY_PREFIX.items() if name.startswith(prefix)),
        "other",
    )
