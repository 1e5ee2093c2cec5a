import pytest

from tests.factories import build_epa_vehicle

ELECTRIC = {
    "fuelType1": "Electricity",
    "atvType": "EV",
    "displ": "",
    "cylinders": "",
    "combE": "26.5",
    "range": "310",
}
PLUG_IN = {
    "fuelType2": "Electricity",
    "atvType": "Plug-in Hybrid",
    "combA08": "110",
    "combE": "31.0",
    "combinedUF": "0.73",
    "rangeA": "48",
}


@pytest.fixture
def get_clarity_fuel(client, upstream):
    async def get(*field_sets, model="Clarity"):
        records = [
            build_epa_vehicle(str(index), **({"model": "Clarity"} | fields))
            for index, fields in enumerate(field_sets, 1)
        ]
        upstream.add_epa_vehicles(2017, "Honda", records)
        parameters = {"year": 2017, "make": "Honda", "model": model}
        return (await client.get("/fuel", params=parameters)).json()

    return get


async def test_gasoline_car_has_mpg_and_national_prices(get_clarity_fuel):
    body = await get_clarity_fuel({})

    economy = body["configuration"]
    assert (economy["city"], economy["highway"], economy["combined"]) == (31, 40, 34)
    assert (economy["fuelType"], body["prices"]["regular"]) == ("regular", 3.5)


async def test_electric_car_has_consumption_and_range(get_clarity_fuel):
    economy = (await get_clarity_fuel(ELECTRIC))["configuration"]

    assert economy["fuelType"] == "electricity"
    assert (economy["kwhPer100Miles"], economy["rangeMiles"]) == (26.5, 310)


async def test_plug_in_hybrid_has_both_fuels(get_clarity_fuel):
    economy = (await get_clarity_fuel(PLUG_IN))["configuration"]

    assert (economy["fuelType"], economy["kwhPer100Miles"]) == ("regular", 31)
    assert economy["plugIn"] == {
        "electricShare": 0.73,
        "combinedMpge": 110,
        "electricRangeMiles": 48,
    }


async def test_hydrogen_car_has_no_electric_consumption_or_cost(get_clarity_fuel):
    body = await get_clarity_fuel(ELECTRIC | {"fuelType1": "Hydrogen", "fuelCost08": "0"})

    economy = body["configuration"]
    assert (economy["kwhPer100Miles"], economy["agencyAnnualCost"]) == (None, None)


async def test_range_does_not_mix_mpg_with_mpge(get_clarity_fuel):
    assert (await get_clarity_fuel({}, ELECTRIC | {"comb08": "114"}))["combinedRange"] is None


async def test_model_named_plug_in_offers_only_plug_in_records(get_clarity_fuel):
    body = await get_clarity_fuel({}, PLUG_IN, model="Clarity Plug-in")

    assert [option["fuelVehicleId"] for option in body["options"]] == ["2"]


@pytest.mark.parametrize(
    ("field_sets", "expected"),
    [
        ([{"model": "Clarity AWD", "drive": "4-Wheel Drive"}], ["AWD · 2.0L 4-cyl · CVT"]),
        (
            [{"model": "Clarity 4Dr", "trany": "Manual 6-spd", "tCharger": "T"}],
            ["4-door · FWD · 2.0L 4-cyl turbo · 6-speed manual"],
        ),
        ([ELECTRIC | {"model": "Clarity Long Range"}], ["Long Range · FWD · Electric"]),
        (
            [{}, {"fuelType1": "Premium Gasoline"}],
            ["FWD · 2.0L 4-cyl · CVT · Regular", "FWD · 2.0L 4-cyl · CVT · Premium"],
        ),
        (
            [{}, {"eng_dscr": "SIDI; Stop-Start"}],
            ["FWD · 2.0L 4-cyl · CVT", "FWD · 2.0L 4-cyl · CVT · Stop-Start"],
        ),
        ([{}, {}], ["FWD · 2.0L 4-cyl · CVT"]),
    ],
)
async def test_labels_are_distinct_and_in_shoppers_words(get_clarity_fuel, field_sets, expected):
    body = await get_clarity_fuel(*field_sets)

    assert [option["label"] for option in body["options"]] == expected
