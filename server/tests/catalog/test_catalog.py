import pytest

from tests.factories import build_epa_vehicle, build_rating


@pytest.fixture(autouse=True)
async def add_known_makes(upstream, index_recall_names):
    upstream.add_empty_lists()
    await index_recall_names(
        (2019, "CHEVROLET", "SILVERADO 2500"),
        (2019, "FORD", "F-250 SD"),
        (2019, "FORD", "F-750 SD"),
        (2019, "MINI", "COOPER"),
        (2014, "SCION", "TC"),
    )


@pytest.fixture
def get_models(client, upstream):
    async def get(make, vpic_models, epa_models, year=2019, epa_year=2019):
        upstream.add_vpic_models(year, make.upper(), vpic_models)
        records = [build_epa_vehicle(str(i), model) for i, model in enumerate(epa_models, 1)]
        upstream.add_epa_vehicles(epa_year, make, records)
        response = await client.get("/catalog/models", params={"year": year, "make": make})
        return response.json()["models"]

    return get


async def test_years_run_from_next_year_back_to_1996(client):
    years = (await client.get("/catalog/years")).json()["years"]

    assert (years[0], years[-1], len(years)) == (2028, 1996, 33)


async def test_makes_are_listed_once_without_converters(client, upstream):
    makes = ["Mini", "MINI", "Ford", "Roush Performance", "Tecstar, LP"]
    upstream.add_epa_menu("make", [(make, make) for make in makes], year=2019)

    assert (await client.get("/catalog/makes?year=2019")).json()["makes"] == ["Ford", "MINI"]


async def test_pickup_is_offered_once_per_size(get_models):
    vpic_models = ["Silverado", "Silverado HD", "Silverado LD"]

    models = await get_models("Chevrolet", vpic_models, ["Silverado K10 4WD"])

    assert models == ["Silverado 1500", "Silverado 2500"]


async def test_discontinued_and_commercial_models_are_left_out(get_models):
    vpic_models = ["F-150", "F-250", "F-750", "Pinto"]

    assert await get_models("Ford", vpic_models, ["F150 Pickup 4WD"]) == ["F-150", "F-250"]


async def test_model_that_only_crash_ratings_list_is_offered(get_models, upstream):
    upstream.add_ratings(2019, "FORD", {"TRANSIT LOW ROOF": [build_rating()]})

    assert await get_models("Ford", ["Transit"], []) == ["Transit"]


async def test_electric_namesake_is_its_own_choice(get_models):
    models = await get_models("Chevrolet", ["Equinox"], ["Equinox AWD", "Equinox EV FWD"])

    assert models == ["Equinox", "Equinox EV"]


async def test_make_that_vpic_lacks_takes_epa_names(get_models):
    assert await get_models("Scion", [], ["tC", "FR-S", "iQ", "iQ EV"]) == ["FR-S", "iQ", "tC"]


async def test_next_year_is_filled_from_earlier_lists(get_models):
    models = await get_models("Ford", ["Bronco"], ["Bronco 4WD"], year=2028, epa_year=2027)

    assert models == ["Bronco"]


async def test_model_that_no_source_lists_for_the_year_is_not_offered(get_models):
    assert await get_models("Ford", [], ["Bronco 4WD"], year=2028, epa_year=2027) == []


async def test_trims_are_the_fuel_options(client, upstream):
    upstream.add_epa_vehicles(2017, "Honda", [build_epa_vehicle("7", "Fit")])

    body = (await client.get("/catalog/trims?year=2017&make=Honda&model=Fit")).json()

    assert body["trims"] == [{"fuelVehicleId": "7", "label": "FWD · 2.0L 4-cyl · CVT"}]


async def test_made_up_make_is_not_sent_upstream(client, upstream):
    body = (await client.get("/catalog/models?year=2019&make=Qwerty")).json()

    assert body["models"] == []
    assert not any("qwerty" in str(request.url).lower() for request in upstream.requests)


async def test_source_failure_is_not_an_empty_list(client, upstream):
    upstream.add_json("/vehicle/menu/make", {}, 500)

    response = await client.get("/catalog/makes?year=2019")

    assert response.json() == {"section": "catalog", "error": "upstream_failed"}
