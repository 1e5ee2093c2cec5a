import pytest
from hypothesis import given
from hypothesis import strategies as st

from lotlantern.inventory.feed.numbers import parse_mileage, parse_price


@pytest.mark.parametrize(
    "text",
    [
        *("17844", "17844.00", "17844.0000", "17843.50", "17,844", "$17,844.00", "$ 17844"),
        *("17844.00 USD", "USD 17,844", "US$17,844", "17844 $"),
        *("17844,00", "17.844,00", "17 844", "17 844,00", "17'844"),
    ],
)
def test_price_is_read_in_every_unambiguous_format(text):
    assert parse_price(text) == 17844


@pytest.mark.parametrize("text", ["", "0", "$0.00", "1", "Call", "Call 555-0100", "N/A", "-"])
def test_placeholder_price_is_unknown(text):
    assert parse_price(text) is None


@pytest.mark.parametrize(
    "text",
    [
        *("17.844", "1,7844", "17,84", "1.78E+04", "17.8k", "-17844", "(17844)", "15000-17000"),
        *("17844 CAD", "€17844", "C$17844", "$299/mo", "#VALUE!", "999999999"),
    ],
)
def test_ambiguous_foreign_or_implausible_price_is_rejected(text):
    with pytest.raises(ValueError, match="price"):
        parse_price(text)


@pytest.mark.parametrize(
    "text", ["88200", "88,200", "88200.0", "88200 miles", "88,200 Mi.", "141,944 km", "141944KM"]
)
def test_mileage_is_read_in_miles(text):
    assert parse_mileage(text) == 88200


def test_unit_of_the_value_overrides_the_default_unit():
    assert (parse_mileage("1000", "KM"), parse_mileage("1000 mi", "KM")) == (621, 1000)


@pytest.mark.parametrize("text", ["", "0", "Exempt", "TMU"])
def test_placeholder_mileage_is_unknown(text):
    assert parse_mileage(text) is None


@pytest.mark.parametrize("text", ["88.200", "88K", "1200 hours", "-5", "about 88200", "99999999"])
def test_ambiguous_or_implausible_mileage_is_rejected(text):
    with pytest.raises(ValueError, match="mileage"):
        parse_mileage(text)


@given(st.integers(100, 20_000_000), st.sampled_from(["{}", "{:,}", "${:,.2f}", "{:.2f} USD"]))
def test_formatted_price_round_trips(price, template):
    assert parse_price(template.format(price)) == price
