"""The vehicle components that complaints and recalls are grouped by."""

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
