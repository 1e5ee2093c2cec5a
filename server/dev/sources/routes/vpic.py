"""vPIC: the VIN decoder, and the model lists."""

from fastapi import APIRouter, Response

from dev.sources.faults import CurrentFaults, inject_fault
from dev.sources.records import Json
from dev.sources.routes.envelopes import wrap_results
from dev.sources.vehicles import SAMPLE_MODELS, SampleModel, Trim, find_models
from dev.sources.vins import decode_year

router = APIRouter(prefix="/api/vehicles")

BODY_CLASSES = {
    "sedan": "Sedan/Saloon",
    "coupe": "Coupe",
    "hatchback": "Hatchback/Liftback/Notchback",
    "suv": "Sport Utility Vehicle [SUV]/Multipurpose Vehicle [MPV]",
    "minivan": "Minivan",
    "pickup": "Pickup",
}
CAB_TYPES = {
    None: "Not Applicable",
    "extended": "Extra/Super/Quad/Double/King/Extended",
    "crew": "Crew/Super Crew/Crew Max",
}
DRIVE_TYPES = {
    "fwd": "FWD/Front-Wheel Drive",
    "rwd": "RWD/Rear-Wheel Drive",
    "2wd": "4x2",
    "awd": "AWD/All-Wheel Drive",
    "4wd": "4WD/4-Wheel Drive/4x4",
}
FUELS_AND_ELECTRIFICATION = {
    "gasoline": ("Gasoline", "", ""),
    "diesel": ("Diesel", "", ""),
    "hybrid": ("Gasoline", "Electric", "Strong HEV (Hybrid Electric Vehicle)"),
    "plug_in_hybrid": ("Electric", "Gasoline", "PHEV (Plug-in Hybrid Electric Vehicle)"),
    "electric": ("Electric", "", "BEV (Battery Electric Vehicle)"),
}
MULTIPURPOSE_TYPE = (7, "Multipurpose Passenger Vehicle (MPV)")
VEHICLE_TYPES = {"suv": MULTIPURPOSE_TYPE, "minivan": MULTIPURPOSE_TYPE, "pickup": (3, "Truck")}
MAKE_IDS = {model.make: index for index, model in enumerate(SAMPLE_MODELS, 440)}


def get_vehicle_type(model: SampleModel) -> tuple[int, str]:
    return VEHICLE_TYPES.get(model.body_style, (2, "Passenger Car"))


def describe_trim(model: SampleModel, trim: Trim) -> dict[str, str]:
    primary_fuel, secondary_fuel, electrification = FUELS_AND_ELECTRIFICATION[trim.powertrain]
    return {
        "Make": model.make.upper(),
        "Model": model.model,
        "Series": model.series or "",
        "Trim": trim.name,
        "BodyClass": BODY_CLASSES[model.body_style],
        "BodyCabType": CAB_TYPES[trim.cab],
        "Doors": str(model.door_count),
        "DriveType": DRIVE_TYPES[trim.drive],
        "DisplacementL": f"{trim.liters:g}" if trim.liters else "",
        "EngineCylinders": str(trim.cylinders or ""),
        "FuelTypePrimary": primary_fuel,
        "FuelTypeSecondary": secondary_fuel,
        "ElectrificationLevel": electrification,
        "VehicleType": get_vehicle_type(model)[1].upper(),
    }


TRIM_DECODES = [
    (model, trim.vin_prefix, describe_trim(model, trim))
    for model in SAMPLE_MODELS
    for trim in model.trims
]
BLANK_DECODE = dict.fromkeys([*TRIM_DECODES[0][2], "ModelYear"], "")


def decode_fields(vin: str) -> dict[str, str]:
    """Decode the trim, or only the make and year if just the manufacturer code is known."""
    year = decode_year(vin)
    known_fields = {"ModelYear": str(year or ""), "ErrorCode": "7"}
    for model, vin_prefix, fields in TRIM_DECODES:
        if vin.startswith(vin_prefix) and year in model.counts:
            return known_fields | fields | {"ErrorCode": "0" if len(vin) == 17 else "6"}
        if vin[:3] == vin_prefix[:3]:
            known_fields |= {"Make": fields["Make"], "ErrorCode": "8"}
    return known_fields


@router.get("/DecodeVinValues/{vin}", dependencies=[inject_fault("vin")])
async def decode_vin(vin: str, faults: CurrentFaults) -> Response:
    fields = {"ErrorCode": "7"} if faults.vin == "empty" else decode_fields(vin.upper())
    return wrap_results([BLANK_DECODE | fields | {"VIN": vin}])


def has_vehicle_type(model: SampleModel, vehicle_type: str) -> bool:
    return vehicle_type.lower() in get_vehicle_type(model)[1].lower()


def describe_vehicle_type(model: SampleModel) -> Json:
    type_id, type_name = get_vehicle_type(model)
    return {"VehicleTypeId": type_id, "VehicleTypeName": type_name}


@router.get("/GetModelsForMakeYear/make/{make}/modelyear/{year}")
@router.get("/GetModelsForMakeYear/make/{make}/modelyear/{year}/vehicletype/{vehicle_type}")
async def list_models(make: str, year: int, vehicle_type: str = "") -> Response:
    return wrap_results(
        [
            {
                "Make_ID": MAKE_IDS[model.make],
                "Make_Name": model.make.upper(),
                "Model_ID": SAMPLE_MODELS.index(model) + 1800,
                "Model_Name": model.model,
            }
            | (describe_vehicle_type(model) if vehicle_type else {})
            for model in find_models(year)
            if make.upper() in model.make.upper() and has_vehicle_type(model, vehicle_type)
        ]
    )
