import pytest

from tests.factories import build_epa_vehicle

CRV = {"year": 2017, "make": "Honda", "model": "CR-V"}
AWD = {"drive": "All-Wheel Drive"}
CRV_RECORDS = [
    build_epa_vehicle("1", "CR-V FWD", displ="2.4", comb08="28"),
    build_epa_vehicle("2", "CR-V AWD", displ="2.4", comb08="27", **AWD),
    build_epa_vehicle("3", "CR-V AWD", displ="1.5", comb08="29", tCharger="T", **AWD),
    build_epa_vehicle("4", "CR-V Hybrid AWD", comb08="38", atvType="Hybrid", **AWD),
]
SILVERADO = {"year": 2017, "make": "Chevrolet", "model": "Silverado"}


@pytest.fixture(autouse=True)
def add_crv(upstream):
    upstream.add_empty_lists()
    upstream.add_epa_vehicles(2017, "Honda", CRV_RECORDS)


async def get_fuel(client, parameters):
    return (await client.get("/fuel", params=parameters)).json()


@pytest.mark.parametrize(
    ("hints", "expected_id"),
    [
        ({"displacementLiters": 2.4, "driveType": "2wd"}, "1"),
        ({"displacementLiters": 2.4, "driveType": "4wd"}, "2"),
        ({"displacementLiters": 1.5}, "3"),
        ({"powertrain": "hybrid"}, "4"),
        ({"displacementLiters": 1.5, "fuelVehicleId": "1"}, "1"),
    ],
)
async def test_hints_select_one_configuration(client, hints, expected_id):
    body = await get_fuel(client, CRV | hints)

    assert body["configuration"]["fuelVehicleId"] == expected_id
    assert (body["combinedRange"], len(body["options"])) == (None, 4)


async def test_range_covers_the_configurations_that_fit(client):
    body = await get_fuel(client, CRV | {"displacementLiters": 2.4})

    assert body["combinedRange"] == {"minimum": 27, "maximum": 28}


async def test_engine_that_epa_lacks_selects_nothing(client):
    body = await get_fuel(client, CRV | {"displacementLiters": 3.5})

    assert (body["configuration"], len(body["options"])) == (None, 4)


async def test_id_of_another_model_is_ignored_and_not_fetched(client, upstream):
    body = await get_fuel(client, CRV | {"displacementLiters": 1.5, "fuelVehicleId": "999"})

    assert body["configuration"]["fuelVehicleId"] == "3"
    assert upstream.count_requests("/vehicle/999") == 0


@pytest.mark.parametrize("hints", [{"series": "2500"}, {"displacementLiters": 6.0}])
async def test_heavy_duty_pickup_never_gets_a_half_ton_figure(client, upstream, hints):
    half_ton = build_epa_vehicle("9", "Silverado K15 4WD", make="Chevrolet", displ="5.3")
    upstream.add_epa_vehicles(2017, "Chevrolet", [half_ton])

    body = await get_fuel(client, SILVERADO | hints)

    assert (body["isHeavyDuty"], body["configuration"], body["options"]) == (True, None, [])


async def test_unknown_model_is_unmatched(client):
    body = await get_fuel(client, CRV | {"model": "CR-Z"})

    assert (body["isModelMatched"], body["configuration"]) == (False, None)


async def test_failure_of_one_name_fails_the_section(client, upstream):
    upstream.add_json("/vehicle/menu/options", {}, 500, model="CR-V FWD")

    assert await get_fuel(client, CRV) == {"section": "fuel", "error": "upstream_failed"}
