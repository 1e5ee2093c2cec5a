import pytest

from lotlantern.ratings.descriptions import parse_description
from lotlantern.vehicle import Vehicle


@pytest.mark.parametrize(
    ("year", "make", "model", "description", "expected"),
    [
        (2017, "Nissan", "Rogue", "Rogue SUV AWD", "SUV AWD"),
        (2018, "Ford", "F-150", "F-150 Super Crew PU/CC 4x4", "Crew cab 4x4"),
        (2015, "Audi", "A4", "A4 4 DR AWD", "Sedan AWD"),
        (2017, "Mercedes-Benz", "C-Class", "C-Class C RWD", "Convertible RWD"),
        (2014, "Toyota", "Prius c", "Prius C 5 HB FWD", "Hatchback FWD"),
        (2020, "Honda", "Civic", "Civic Hatchback 5 HB FWD", "Hatchback FWD"),
        (2022, "Nissan", "Rogue", "Rogue SUV FWD Later Release", "SUV FWD (later release)"),
        (2003, "Honda", "Accord", "Accord 4-DR. w/SAB", "4-door with side air bags"),
        (2014, "Toyota", "Camry", "Camry Hybrid 4 DR FWD", "Hybrid sedan FWD"),
        (2003, "Honda", "Accord", "Accord", "All versions"),
    ],
)
def test_label_is_in_shoppers_words(year, make, model, description, expected):
    vehicle = Vehicle(year=year, make=make, model=model)

    assert parse_description(vehicle, f"{year} {make} {description}").label == expected
