from datetime import datetime

from lotlantern.errors import ErrorResponse
from lotlantern.vehicle import Vehicle


class VinResponse(Vehicle):
    fetched_at: datetime


class UnsupportedVinResponse(ErrorResponse):
    """A 404 with the fields that the decode did yield, for the picker to start from."""

    year: int | None
    make: str | None
