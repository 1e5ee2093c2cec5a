from typing import get_args

import pytest

from lotlantern.components import Component
from lotlantern.recalls import titles


@pytest.mark.parametrize(
    ("hierarchy", "expected"),
    [
        ("POWER TRAIN", "Transmission and drivetrain"),
        ("LATCHES/LOCKS/LINKAGES:DOORS:LATCH", "Latches and locks: doors"),
        ("FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP", "Fuel system: fuel pump"),
        ("SERVICE BRAKES, HYDRAULIC:ANTILOCK/TRACTION CONTROL", "Brakes: anti-lock system"),
        ("BACK OVER PREVENTION: SENSING SYSTEM: CAMERA", "Backup camera and sensors"),
        ("STRUCTURE:BODY:HATCHBACK/LIFTGATE", "Body and frame: hatchback or liftgate"),
        ("ENGINE:ENGINE CONTROL MODULE (ECU/ECM)", "Engine: engine control module"),
        ("UNKNOWN OR OTHER", "Other"),
        ("SOLAR PANELS:MOUNTING", "Solar panels: mounting"),
    ],
)
def test_title_is_in_shoppers_words(hierarchy, expected):
    assert titles.format_title(hierarchy) == expected


def test_every_category_has_a_name():
    assert titles.CATEGORY_NAMES.keys() == set(get_args(Component))
