import pytest
from sqlalchemy import text

from tests.factories import build_decode

VIN = "19XFC2F57HE000001"
DESCRIPTOR = "19XFC2F5*HE"


async def test_vin_gives_the_vehicle_and_its_hints(client, upstream):
    upstream.add_decode(DESCRIPTOR, build_decode(DisplacementL="1.996"))

    response = await client.get(f"/vin/{VIN}")

    assert response.json() == {
        "year": 2017,
        "make": "Honda",
        "model": "Civic",
        "series": None,
        "trim": "LX",
        "powertrain": "gasoline",
        "bodyStyle": "sedan",
        "cabType": None,
        "doorCount": 4,
        "driveType": "2wd",
        "displacementLiters": 2.0,
        "cylinderCount": 4,
        "fetchedAt": "2027-01-10T12:00:00Z",
    }


@pytest.mark.parametrize(
    ("fields", "hint", "expected"),
    [
        ({"BodyClass": "Minivan"}, "bodyStyle", "minivan"),
        ({"BodyClass": "Cargo Van"}, "bodyStyle", "van"),
        ({"BodyClass": "Crossover Utility Vehicle [CUV]"}, "bodyStyle", "suv"),
        ({"BodyClass": "Sport Utility Truck [SUT]"}, "bodyStyle", "pickup"),
        ({"BodyCabType": "Crew/Super Crew/Crew Max"}, "cabType", "crew"),
        ({"BodyCabType": "Extra/Super/Quad/Double/King/Extended"}, "cabType", "extended"),
        ({"DriveType": "4WD/4-Wheel Drive/4x4"}, "driveType", "4wd"),
        ({"DriveType": "2WD/4WD"}, "driveType", None),
        ({"ElectrificationLevel": "Strong HEV (Hybrid Electric Vehicle)"}, "powertrain", "hybrid"),
        ({"ElectrificationLevel": "PHEV (Plug-in Hybrid)"}, "powertrain", "plug_in_hybrid"),
        ({"ElectrificationLevel": "Mild HEV (Hybrid Electric Vehicle)"}, "powertrain", "gasoline"),
        ({"FuelTypePrimary": "Electric", "DisplacementL": ""}, "powertrain", "electric"),
        ({"FuelTypePrimary": "Electric"}, "powertrain", None),
        ({"FuelTypeSecondary": "Electric"}, "powertrain", None),
        ({"FuelTypePrimary": "Flexible Fuel Vehicle (FFV)"}, "powertrain", "gasoline"),
        ({"Trim": "Not Applicable"}, "trim", None),
        ({"Doors": "many"}, "doorCount", None),
        ({"DisplacementL": "NaN"}, "displacementLiters", None),
    ],
)
async def test_vpic_value_becomes_a_hint(client, upstream, fields, hint, expected):
    upstream.add_decode(DESCRIPTOR, build_decode(**fields))

    response = await client.get(f"/vin/{VIN}")

    assert response.json()[hint] == expected


async def test_vins_of_one_descriptor_share_one_request(client, upstream):
    upstream.add_decode(DESCRIPTOR, build_decode())

    await client.get(f"/vin/{VIN}")
    response = await client.get("/vin/19xfc2f50he654321")

    assert response.status_code == 200
    assert len(upstream.requests) == 1


async def test_serial_number_is_neither_sent_nor_stored(client, upstream, engine):
    upstream.add_decode(DESCRIPTOR, build_decode())

    await client.get("/vin/19XFC2F50HE654321")

    async with engine.connect() as connection:
        entries = (await connection.execute(text("SELECT key, payload FROM cache_entries"))).all()
    assert len(entries) == 1
    assert "654321" not in f"{entries} {upstream.requests[0].url}"


async def test_small_manufacturer_is_decoded_with_fourteen_characters(client, upstream):
    upstream.add_decode("YT9NN1U1*KA007", build_decode(Make="KOENIGSEGG", Model="Regera"))

    response = await client.get("/vin/YT9NN1U19KA007123")

    assert response.json()["model"] == "Regera"


async def test_decode_without_a_model_is_not_supported(client, upstream):
    upstream.add_decode(DESCRIPTOR, build_decode(Model=""))

    response = await client.get(f"/vin/{VIN}")

    assert response.status_code == 404
    assert response.json() == {
        "section": "vin",
        "error": "vehicle_not_supported",
        "year": 2017,
        "make": "Honda",
    }


@pytest.mark.parametrize(
    "vin",
    ["19XFC2F57HE00000", "19XFC2F57HE0000011", "19XFC2F57HEO00001", f"{VIN}%0A", "\uff11" * 17],
)
async def test_malformed_vin_is_refused_without_a_request(client, upstream, vin):
    response = await client.get(f"/vin/{vin}")

    assert response.status_code == 422
    assert response.json() == {"section": "vin", "error": "invalid_request"}
    assert upstream.requests == []
