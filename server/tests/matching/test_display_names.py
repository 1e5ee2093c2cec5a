import pytest

from lotlantern.matching import format_make, format_model


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("HONDA", "Honda"),
        ("Bmw", "BMW"),
        ("KIA", "Kia"),
        ("MERCEDES BENZ", "Mercedes-Benz"),
        ("LAND ROVER", "Land Rover"),
        ("McLaren Automotive", "McLaren"),
        ("chevy", "Chevrolet"),
    ],
)
def test_make_is_spelled_as_its_manufacturer_does(text, expected):
    assert format_make(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("CR-V", "CR-V"),
        ("MDX", "MDX"),
        ("FIT", "Fit"),
        ("F150", "F-150"),
        ("RAV4 HYBRID", "RAV4 Hybrid"),
        ("4RUNNER", "4Runner"),
        ("330I", "330i"),
        ("GLC-CLASS", "GLC-Class"),
        ("COROLLA iM", "Corolla iM"),
        ("RAV4 Prime (PHEV)", "RAV4 Prime"),
        ("WRANGLER UNLIMI", "Wrangler Unlimited"),
        ("NISSAN Z", "Z"),
    ],
)
def test_model_is_spelled_as_its_manufacturer_does(text, expected):
    assert format_model(text) == expected


@pytest.mark.parametrize("name", ["xD", "Scion xB", "Titan XD", "Santa Fe Sport", "Forte FE"])
def test_case_of_a_short_word_depends_on_its_model(name):
    assert format_model(name.upper()) == name
