"""Reads prices and mileages. A value that has two readings raises ValueError."""

import re
from decimal import ROUND_HALF_UP, Decimal

MIN_PRICE = 100
MAX_PRICE = 20_000_000
MAX_MILEAGE = 2_000_000
KILOMETERS_PER_MILE = Decimal("1.609344")

# Each format names its integer and fraction digits. None matches "17.844", which is ambiguous.
_NUMBER_FORMATS = [
    re.compile(pattern)
    for pattern in (
        r"([0-9]+)(?:[.,]([0-9]{0,2}))?",  # 17844, 17844.50, 17844,50
        r"([0-9]{4,}|0)\.([0-9]+)",  # 17844.0000
        r"([1-9][0-9]{0,2}(?:,[0-9]{3})+)(?:\.([0-9]*))?",  # 17,844.50
        r"([1-9][0-9]{0,2}(?:[ '\u2019][0-9]{3})+)(?:[.,]([0-9]{1,2}))?",  # 17 844,50
        r"([1-9][0-9]{0,2}(?:\.[0-9]{3})+),([0-9]{1,2})",  # 17.844,50
    )
]
_DOLLAR_SIGNS = re.compile(r"^(?:usd|us)? ?\$? ?| ?\$? ?(?:usd|dollars)?$", re.IGNORECASE)
_DISTANCE = re.compile(r"(.*?) ?([a-z.]*)", re.IGNORECASE)
_MILE_UNITS = {"", "m", "mi", "mile", "miles", "smi"}
_KILOMETER_UNITS = {"km", "kms", "kmt", "kilometer", "kilometers", "kilometre", "kilometres"}


def parse_number(text: str) -> Decimal | None:
    for number_format in _NUMBER_FORMATS:
        if match := number_format.fullmatch(text):
            return Decimal(f"{re.sub('[^0-9]', '', match[1])}.{match[2] or 0}")
    return None


def round_half_up(number: Decimal) -> int:
    return int(number.to_integral_value(ROUND_HALF_UP))


def is_placeholder(text: str) -> bool:
    """Tell "", "N/A" and "Call 555-0100" from a number, and from a spreadsheet's "#VALUE!"."""
    if text.startswith("#") and text != "#N/A":
        return False
    return "call" in text.lower() or not any(character.isdigit() for character in text)


def parse_price(text: str) -> int | None:
    """Return whole US dollars, or None for no price, which feeds also write as 0 or 1."""
    if is_placeholder(text):
        return None
    amount = parse_number(_DOLLAR_SIGNS.sub("", text))
    if amount is None:
        raise ValueError(f"price {text!r} is not a US dollar amount such as 17844 or $17,844.00")
    if amount in (0, 1):
        return None
    if not MIN_PRICE <= amount <= MAX_PRICE:
        raise ValueError(f"price {text!r} is not between {MIN_PRICE} and {MAX_PRICE:,}")
    return round_half_up(amount)


def parse_mileage(text: str, default_unit: str = "") -> int | None:
    """Return whole miles, or None for no reading, which feeds also write as 0."""
    if is_placeholder(text):
        return None
    match = _DISTANCE.fullmatch(text)
    distance = parse_number(match[1]) if match else None
    if match is None or distance is None:
        raise ValueError(f"mileage {text!r} is not a number such as 88200 or 88,200 miles")
    unit = (match[2] or default_unit).lower().rstrip(".")
    if unit in _KILOMETER_UNITS:
        distance /= KILOMETERS_PER_MILE
    elif unit not in _MILE_UNITS:
        raise ValueError(f"mileage {text!r} has the unit {unit!r}, which is neither miles nor km")
    if distance > MAX_MILEAGE:
        raise ValueError(f"mileage {text!r} is over {MAX_MILEAGE:,} miles")
    return round_half_up(distance) or None
