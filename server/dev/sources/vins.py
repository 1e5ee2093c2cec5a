"""Builds VINs for the sample vehicles."""

from dev.sources.vehicles import SampleModel, Trim

FIRST_CODED_YEAR = 1998
YEAR_CODES = "WXY123456789ABCDEFGHJKLMNPRSTV"
CHARACTER_VALUES = dict(
    zip("0123456789ABCDEFGHJKLMNPRSTUVWXYZ", "012345678912345678123457923456789", strict=True)
)
POSITION_WEIGHTS = (8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2)


def compute_check_digit(vin: str) -> str:
    weighted_sum = sum(
        int(CHARACTER_VALUES[character]) * weight
        for character, weight in zip(vin, POSITION_WEIGHTS, strict=True)
    )
    return "0123456789X"[weighted_sum % 11]


def build_vin(model: SampleModel, trim: Trim, year: int, serial_number: int) -> str:
    """Return a VIN with a valid check digit. `serial_number` has at most six digits."""
    suffix = f"{YEAR_CODES[year - FIRST_CODED_YEAR]}{model.plant_code}{serial_number:06}"
    return trim.vin_prefix + compute_check_digit(f"{trim.vin_prefix}0{suffix}") + suffix


def decode_year(vin: str) -> int | None:
    index = YEAR_CODES.find(vin[9]) if len(vin) > 9 else -1
    return FIRST_CODED_YEAR + index if index >= 0 else None
