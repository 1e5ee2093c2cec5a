"""Resolves US ZIP codes from the centroid table of the `zipcodes` package."""

import re

import zipcodes

from lotlantern.errors import InvalidRequestError, NotFoundError
from lotlantern.postal.schemas import PostalResponse

# `\d` would accept full-width digits, on which `zipcodes` panics.
_ZIP_CODE = re.compile(r"([0-9]{5})(?:[- ]?[0-9]{4})?")


def resolve_postal_code(code: str) -> PostalResponse:
    match = _ZIP_CODE.fullmatch(code.strip())
    if match is None:
        raise InvalidRequestError("The postal code must be a 5-digit ZIP code or a ZIP+4.")
    for record in zipcodes.matching(match[1]):
        lat, lng = float(record["lat"]), float(record["long"])
        # The table has (0, 0) for codes without a location, most of them military.
        if (lat, lng) != (0, 0):
            return PostalResponse(
                postal_code=match[1], lat=lat, lng=lng, city=record["city"], state=record["state"]
            )
    raise NotFoundError("The postal code is not a ZIP code with a known location.")
