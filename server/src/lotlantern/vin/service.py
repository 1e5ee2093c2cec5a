from lotlantern.cache.resources import DECODED_VIN
from lotlantern.errors import NotFoundError
from lotlantern.matching import format_make, format_model
from lotlantern.state import AppState
from lotlantern.vin.schemas import UnsupportedVinResponse, VinResponse


class UnsupportedVinError(NotFoundError):
    code = "vehicle_not_supported"

    def __init__(self, year: int | None, make: str | None) -> None:
        super().__init__("The decode lacks a year, a make or a model")
        self.year = year
        self.make = make

    def build_response(self, section: str) -> UnsupportedVinResponse:
        return UnsupportedVinResponse(
            section=section, error=self.code, year=self.year, make=self.make
        )


async def decode_vin(state: AppState, vin: str) -> VinResponse:
    decoded = await state.cache.get(DECODED_VIN, build_descriptor(vin.upper()))
    vehicle = decoded.value.vehicle
    if vehicle is None:
        make = decoded.value.make
        raise UnsupportedVinError(decoded.value.year, make and format_make(make))
    names = {"make": format_make(vehicle.make), "model": format_model(vehicle.model)}
    return VinResponse(**(dict(vehicle) | names), fetched_at=decoded.fetched_at)


def build_descriptor(vin: str) -> str:
    """Mask the check digit and drop the serial number, so that no one vehicle is identified.

    A "9" in position 3 marks a small manufacturer, which positions 12 to 14 identify.
    """
    end_index = 14 if vin[2] == "9" else 11
    return f"{vin[:8]}*{vin[9:end_index]}"
