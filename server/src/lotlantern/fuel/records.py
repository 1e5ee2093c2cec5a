"""What an EPA record says, in the API's terms."""

from lotlantern.fuel.schemas import FuelEconomy, FuelType, PlugInEconomy
from lotlantern.matching.tokens import DRIVE_TOKENS, find_meaning, tokenize
from lotlantern.sources.epa import EpaVehicle
from lotlantern.vehicle import DriveType, Powertrain

_FUEL_TYPES: dict[str | None, FuelType] = {
    "Regular Gasoline": "regular",
    "Midgrade Gasoline": "midgrade",
    "Premium Gasoline": "premium",
    "Diesel": "diesel",
    "Electricity": "electricity",
    "Natural Gas": "natural_gas",
    "Hydrogen": "hydrogen",
    # The plug-in fuel cell CR-V has no primary fuel.
    None: "hydrogen",
}
_DRIVE_TYPES: dict[str | None, DriveType] = {
    "Front-Wheel Drive": "fwd",
    "Rear-Wheel Drive": "rwd",
    "2-Wheel Drive": "2wd",
    "All-Wheel Drive": "awd",
    "4-Wheel Drive": "4wd",
    "Part-time 4-Wheel Drive": "4wd",
    "4-Wheel or All-Wheel Drive": "4wd",
}


def get_fuel_type(record: EpaVehicle) -> FuelType:
    return _FUEL_TYPES.get(record.primary_fuel, "regular")


def get_drive_type(record: EpaVehicle) -> DriveType | None:
    drive_type = _DRIVE_TYPES.get(record.drive)
    # EPA files many all-wheel-drive cars as 4WD, and only the name tells them apart.
    is_named_awd = find_meaning(DRIVE_TOKENS, tokenize(record.model)) == "awd"
    return "awd" if drive_type == "4wd" and is_named_awd else drive_type


def get_record_powertrain(record: EpaVehicle) -> Powertrain:
    """As in a VIN decode, a mild hybrid is a gasoline car and a fuel cell car is electric."""
    fuel_type = get_fuel_type(record)
    if fuel_type in ("electricity", "hydrogen"):
        return "electric"
    if fuel_type == "diesel":
        return "diesel"
    if record.technology == "Plug-in Hybrid":
        return "plug_in_hybrid"
    return "hybrid" if record.technology == "Hybrid" and not is_mild_hybrid(record) else "gasoline"


def is_mild_hybrid(record: EpaVehicle) -> bool:
    text = f"{record.model} {record.engine_description}".upper()
    return any(word in text for word in ("MILD HYBRID", "MHEV", "EASSIST"))


def build_fuel_economy(record: EpaVehicle, label: str) -> FuelEconomy:
    fuel_type = get_fuel_type(record)
    plug_in = _build_plug_in_economy(record)
    return FuelEconomy(
        fuel_vehicle_id=record.vehicle_id,
        label=label,
        city=record.city,
        highway=record.highway,
        combined=record.combined,
        fuel_type=fuel_type,
        agency_annual_cost=record.annual_cost,
        # A hydrogen record holds an unrelated value in this field.
        kwh_per_100_miles=record.kwh_per_100_miles
        if plug_in or fuel_type == "electricity"
        else None,
        range_miles=record.range_miles,
        plug_in=plug_in,
    )


def _build_plug_in_economy(record: EpaVehicle) -> PlugInEconomy | None:
    if get_record_powertrain(record) != "plug_in_hybrid":
        return None
    if record.electric_share is None or record.secondary_combined is None:
        return None
    return PlugInEconomy(
        electric_share=record.electric_share,
        combined_mpge=record.secondary_combined,
        electric_range_miles=record.secondary_range_miles,
    )
