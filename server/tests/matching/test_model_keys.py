import pytest

from lotlantern.matching import build_model_key, complete_model_from_trim


@pytest.mark.parametrize(
    ("feed", "report"),
    [
        (("FORD", "F150"), ("Ford", "F-150")),
        (("Ford", "Super Duty F-250 SRW"), ("Ford", "F-250")),
        (("Honda", "Accord Sedan"), ("Honda", "Accord")),
        (("Toyota", "RAV4 Hybrid"), ("Toyota", "RAV4")),
        (("Toyota", "Tundra Double Cab"), ("Toyota", "Tundra")),
        (("JEEP", "WRANGLER UNLIMI"), ("Jeep", "Wrangler")),
        (("LAND ROVER", "RANGE ROVER SPO"), ("Land Rover", "Range Rover Sport")),
        (("Lexus", "RX 350"), ("Lexus", "RX")),
        (("Mercedes", "GLC 300"), ("Mercedes-Benz", "GLC-Class")),
        (("BMW", "3 Series"), ("BMW", "330i")),
        (("Buick", "Encore Convenience FWD"), ("Buick", "Encore")),
        (("DODGE", "RAM 3500"), ("Ram", "3500")),
        (("Chevy", "Silverado 1500"), ("Chevrolet", "Silverado", "1500")),
        (("Chevrolet", "Silverado", None, "2500HD LT"), ("Chevrolet", "Silverado HD", "2500")),
        (("Chevrolet", "Express 2500"), ("Chevrolet", "Express")),
        (("Mazda", "3"), ("Mazda", "Mazda3")),
        (("Scion", "tC"), ("Toyota", "Scion tC")),
        (("Chevrolet", "Equinox EV"), ("Chevrolet", "Equinox", None, None, "electric")),
    ],
)
def test_feed_and_report_names_share_a_key(feed, report):
    assert build_model_key(*feed) == build_model_key(*report)


@pytest.mark.parametrize(
    ("make", "first", "second"),
    [
        ("Nissan", "Rogue", "Rogue Sport"),
        ("Chevrolet", "Silverado 1500", "Silverado 2500HD"),
        ("Mazda", "CX-3", "CX-30"),
        ("GMC", "Yukon", "Yukon XL"),
        ("Tesla", "Model 3", "Model Y"),
        ("BMW", "3 Series", "M3"),
    ],
)
def test_different_models_have_different_keys(make, first, second):
    assert build_model_key(make, first) != build_model_key(make, second)


@pytest.mark.parametrize(
    ("make", "model", "trim", "expected"),
    [
        ("Nissan", "Rogue", "Sport SV", ("Rogue Sport", "SV")),
        ("FORD", "F150", "LIGHTNING", ("F150 LIGHTNING", "")),
        ("Ford", "Mustang", "Mach-E GT", ("Mustang Mach-E", "GT")),
        ("Ford", "Mustang", "Mach 1", ("Mustang", "Mach 1")),
        ("Honda", "Civic", "Sport", ("Civic", "Sport")),
        ("Toyota", "Prius", "V", ("Prius", "V")),
        ("Nissan", "Rogue Sport", "", ("Rogue Sport", "")),
    ],
)
def test_trim_that_names_a_distinct_model_completes_the_model(make, model, trim, expected):
    assert complete_model_from_trim(make, model, trim) == expected
