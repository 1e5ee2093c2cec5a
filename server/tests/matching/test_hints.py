import pytest

from lotlantern.matching import (
    is_heavy_duty,
    is_same_model,
    match_fuel_names,
    match_names,
    match_rating_names,
    match_recall_names,
)
from tests.matching.vehicles import build_vehicle, list_matches

SILVERADOS = ["SILVERADO", "SILVERADO 1500", "SILVERADO 2500", "SILVERADO EV"]
RAV4S = ["RAV4", "RAV4 HYBRID", "RAV4 PRIME"]


@pytest.mark.parametrize(
    ("hints", "expected"),
    [
        ({}, {"SILVERADO", "SILVERADO 1500", "SILVERADO 2500"}),
        ({"series": "1500"}, {"SILVERADO", "SILVERADO 1500"}),
        ({"series": "3/4 Ton"}, {"SILVERADO", "SILVERADO 2500"}),
        ({"powertrain": "electric"}, {"SILVERADO EV"}),
    ],
)
def test_hints_select_the_pickup(hints, expected):
    vehicle = build_vehicle("Chevrolet", "Silverado", **hints)
    assert list_matches(match_recall_names, vehicle, SILVERADOS) == expected


@pytest.mark.parametrize(
    ("hints", "expected"),
    [
        ({}, set(RAV4S)),
        ({"powertrain": "gasoline"}, {"RAV4"}),
        ({"powertrain": "hybrid"}, {"RAV4", "RAV4 HYBRID"}),
        ({"powertrain": "plug_in_hybrid"}, set(RAV4S)),
        ({"powertrain": "gasoline", "trim": "Hybrid XLE"}, set(RAV4S)),
    ],
)
def test_powertrain_rules_out_variants(hints, expected):
    vehicle = build_vehicle("Toyota", "RAV4", **hints)
    assert list_matches(match_recall_names, vehicle, RAV4S) == expected


def test_gasoline_hint_does_not_rule_out_the_only_recall_name():
    vehicle = build_vehicle("Toyota", "Sienna", powertrain="gasoline")
    assert list_matches(match_recall_names, vehicle, ["SIENNA HYBRID"]) == {"SIENNA HYBRID"}


def test_badge_in_the_model_outranks_the_powertrain_hint():
    vehicle = build_vehicle("BMW", "540i", powertrain="hybrid")
    assert list_matches(match_recall_names, vehicle, ["540I"]) == {"540I"}


def test_trim_selects_the_engine_badge():
    vehicle = build_vehicle("Mercedes-Benz", "C-Class", trim="C300-4M")
    assert list_matches(match_recall_names, vehicle, ["C 300", "AMG C63"]) == {"C 300"}


def test_trim_can_name_a_model_of_the_source():
    vehicle = build_vehicle("Subaru", "Impreza", trim="WRX Limited")
    assert list_matches(match_recall_names, vehicle, ["IMPREZA", "WRX"]) == {"IMPREZA", "WRX"}


def test_sedan_rules_out_a_convertible_name():
    vehicle = build_vehicle("Audi", "A3", body_style="sedan")
    assert list_matches(match_recall_names, vehicle, ["A3", "A3 CABRIOLET"]) == {"A3"}


@pytest.mark.parametrize(
    ("vehicle", "name", "is_variant"),
    [
        (build_vehicle("Toyota", "RAV4"), "RAV4 HYBRID", True),
        (build_vehicle("Toyota", "RAV4", powertrain="hybrid"), "RAV4 HYBRID", False),
        (build_vehicle("Ford", "F-250"), "F-250 SD", False),
        (build_vehicle("Chevrolet", "Silverado"), "SILVERADO 2500", True),
        (build_vehicle("Chevrolet", "Silverado 2500"), "SILVERADO 2500", False),
    ],
)
def test_name_is_a_variant_unless_known_to_be_the_vehicle(vehicle, name, is_variant):
    (match,) = match_recall_names(vehicle, [(vehicle.make, name)])
    assert match.is_variant == is_variant


@pytest.mark.parametrize(
    ("match", "expected"),
    [
        (match_recall_names, {"YUKON", "YUKON DENALI XL"}),
        (match_names, {"YUKON"}),
        (match_rating_names, {"YUKON"}),
    ],
)
def test_only_recalls_include_a_derived_model(match, expected):
    vehicle = build_vehicle("GMC", "Yukon")
    assert list_matches(match, vehicle, ["YUKON", "YUKON DENALI XL"]) == expected


def test_derived_model_takes_no_crash_test_from_its_base():
    vehicle = build_vehicle("Hyundai", "Genesis Coupe")
    assert list_matches(match_rating_names, vehicle, ["GENESIS"]) == set()


def test_derived_model_takes_fuel_economy_from_its_base():
    vehicle = build_vehicle("Nissan", "Versa Note")
    assert list_matches(match_fuel_names, vehicle, ["Versa"]) == {"Versa"}


def test_named_plug_in_takes_only_its_own_crash_tests():
    vehicle = build_vehicle("Toyota", "RAV4 Prime")
    assert list_matches(match_rating_names, vehicle, RAV4S) == {"RAV4 PRIME"}


@pytest.mark.parametrize(("product", "expected"), [("PRIUS", True), ("PRIUS V", False)])
def test_complaint_product_of_another_model_is_rejected(product, expected):
    assert is_same_model(build_vehicle("Toyota", "Prius"), "TOYOTA", product) == expected


@pytest.mark.parametrize(
    ("vehicle", "expected"),
    [
        (build_vehicle("Ford", "F-250"), True),
        (build_vehicle("Ford", "F-150"), False),
        (build_vehicle("GMC", "Sierra HD"), True),
        (build_vehicle("Ram", "3500"), True),
        (build_vehicle("Nissan", "Titan", trim="XD SV"), True),
        (build_vehicle("Lexus", "RX", trim="350"), False),
    ],
)
def test_heavy_duty_vehicle_is_recognized(vehicle, expected):
    assert is_heavy_duty(vehicle) == expected
