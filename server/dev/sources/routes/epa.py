"""fueleconomy.gov: the menus, the vehicle records and the national prices."""

from collections.abc import Iterable

from fastapi import APIRouter

from dev.sources.faults import CurrentFaults, inject_fault
from dev.sources.records import Json
from dev.sources.vehicles import SAMPLE_MODELS, Configuration, find_models

router = APIRouter(prefix="/ws/rest")

PRICES = {
    "cng": 2.95,
    "diesel": 3.85,
    "e85": 2.7,
    "electric": 0.16,
    "lpg": 3.3,
    "midgrade": 3.95,
    "premium": 4.3,
    "regular": 3.5,
}
AGENCY_MILES_PER_YEAR = 15_000
KWH_PER_GALLON = 33.7
DRIVE_NAMES = {
    "fwd": "Front-Wheel Drive",
    "rwd": "Rear-Wheel Drive",
    "awd": "All-Wheel Drive",
    "4wd": "4-Wheel Drive",
}
POWERTRAIN_FIELDS = {
    "hybrid": {"atvType": "Hybrid"},
    "electric": {"atvType": "EV", "fuelType1": "Electricity"},
    "plug_in_hybrid": {
        "atvType": "Plug-in Hybrid",
        "fuelType2": "Electricity",
        "combA08": "82",
        "combE": "41.0",
        "combinedUF": "0.6",
        "phevComb": "48",
        "rangeA": "32",
    },
}
CONFIGURATIONS = dict(
    enumerate(
        ((m, year, c) for m in SAMPLE_MODELS for year in m.years for c in m.configurations),
        start=30_000,
    )
)


def build_menu(items: Iterable[tuple[str, str]]) -> Json | None:
    """An empty menu is null, and a single item is an object instead of a list."""
    rows = [{"text": text, "value": value} for text, value in items]
    return {"menuItem": rows[0] if len(rows) == 1 else rows} if rows else None


def build_name_menu(names: Iterable[str]) -> Json | None:
    return build_menu((name, name) for name in sorted(set(names)))


def describe_option(configuration: Configuration) -> str:
    text = configuration.transmission.replace("Automatic", "Auto").replace("Manual", "Man")
    if configuration.liters:
        text += f", {configuration.cylinders} cyl, {configuration.liters} L"
    return f"{text}, Turbo" if configuration.is_turbo else text


def describe_configuration(configuration: Configuration) -> dict[str, str]:
    """Every value is a string. Absent ones are "", "0" or "0.0", depending on the field."""
    city, highway, combined = configuration.mpg
    is_electric = configuration.powertrain == "electric"
    grade = "premium" if configuration.is_premium else "regular"
    price_per_gallon = PRICES["electric"] * KWH_PER_GALLON if is_electric else PRICES[grade]
    annual_cost = AGENCY_MILES_PER_YEAR / combined * price_per_gallon
    return {
        "model": configuration.name,
        "trany": configuration.transmission,
        "drive": DRIVE_NAMES[configuration.drive],
        "displ": str(configuration.liters or ""),
        "cylinders": str(configuration.cylinders or ""),
        "tCharger": "T" if configuration.is_turbo else "",
        "city08": str(city),
        "highway08": str(highway),
        "comb08": str(combined),
        "combE": f"{100 * KWH_PER_GALLON / combined:.4f}" if is_electric else "0.0",
        "range": str(configuration.range_miles),
        "fuelCost08": str(round(annual_cost / 50) * 50),
        "fuelType1": f"{grade.title()} Gasoline",
        **dict.fromkeys(["atvType", "eng_dscr", "fuelType2", "rangeA", "sCharger", "VClass"], ""),
        **dict.fromkeys(["combA08", "fuelCostA08", "phevComb"], "0"),
        "combinedUF": "0.0",
    } | POWERTRAIN_FIELDS.get(configuration.powertrain, {})


@router.get("/vehicle/menu/make")
async def list_makes(year: int) -> Json | None:
    return build_name_menu(model.make for model in find_models(year) if model.configurations)


@router.get("/vehicle/menu/model")
async def list_models(year: int, make: str) -> Json | None:
    return build_name_menu(c.name for m in find_models(year, make) for c in m.configurations)


@router.get("/vehicle/menu/options")
async def list_options(year: int, make: str, model: str, faults: CurrentFaults) -> Json | None:
    return build_menu(
        (describe_option(configuration), str(vehicle_id))
        for vehicle_id, (sample, sample_year, configuration) in CONFIGURATIONS.items()
        if (sample_year, sample.make, configuration.name) == (year, make, model)
        and faults.fuel != "empty"
    )


@router.get("/vehicle/{vehicle_id}", dependencies=[inject_fault("fuel")])
async def get_vehicle(vehicle_id: int) -> Json | None:
    if vehicle_id not in CONFIGURATIONS:
        return None
    model, year, configuration = CONFIGURATIONS[vehicle_id]
    identity = {"id": str(vehicle_id), "year": str(year), "make": model.make}
    return identity | {"baseModel": model.model} | describe_configuration(configuration)


@router.get("/fuelprices")
async def get_prices() -> Json:
    return {fuel: str(price) for fuel, price in PRICES.items()}
