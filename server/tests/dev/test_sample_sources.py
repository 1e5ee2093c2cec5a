import re

import pytest

from dev.samples import SAMPLES
from dev.sources.campaigns import generate_campaigns
from dev.sources.vehicles import SAMPLE_MODELS
from dev.sources.vins import build_vin, compute_check_digit

RECALLS_PATH = "/recalls/recallsByVehicle"
COMPLAINTS_PATH = "/complaints/complaintsByVehicle"
ROGUE = {"modelYear": 2017, "make": "nissan", "model": "rogue"}
GLC = {"modelYear": 2019, "make": "MERCEDES-BENZ", "model": "GLC-CLASS"}


def test_at_least_12_models_have_10_model_years():
    assert sum(len(model.years) >= 10 for model in SAMPLE_MODELS) >= 12


@pytest.mark.parametrize(
    ("vin", "expected"), [("1HGCM82633A004352", "3"), ("1M8GDM9AXKP042788", "X")]
)
def test_check_digit_matches_real_vins(vin, expected):
    assert compute_check_digit(vin) == expected


def test_only_the_mistyped_sample_has_a_wrong_check_digit():
    vins = [sample.vin for sample in SAMPLES if sample.vin[8] != compute_check_digit(sample.vin)]

    assert vins == ["5N1AT2MV8HC800123"]


@pytest.mark.parametrize("model", SAMPLE_MODELS, ids=lambda model: model.model)
async def test_built_vins_decode_to_their_year_and_trim(source_client, model):
    for year in model.years:
        for trim in model.trims:
            vin = build_vin(model, trim, year, 1)

            row = (await source_client.get(f"/api/vehicles/DecodeVinValues/{vin}")).json()[
                "Results"
            ][0]

            assert (row["ModelYear"], row["Model"], row["Trim"]) == (
                str(year),
                model.model,
                trim.name,
            )


@pytest.mark.parametrize("model", SAMPLE_MODELS, ids=lambda model: model.model)
def test_each_year_has_its_stated_number_of_distinct_campaigns(model):
    for year, (_, recall_count) in model.counts.items():
        assert (
            len({campaign.number for campaign in generate_campaigns(model, year)}) == recall_count
        )


@pytest.mark.parametrize("path", [RECALLS_PATH, COMPLAINTS_PATH])
async def test_responses_are_deterministic(source_client, path):
    first_response = await source_client.get(path, params=ROGUE)
    second_response = await source_client.get(path, params=ROGUE)

    assert first_response.status_code == 200
    assert first_response.content == second_response.content


@pytest.mark.parametrize("path", [RECALLS_PATH, COMPLAINTS_PATH])
async def test_unknown_name_gives_400_with_an_empty_envelope(source_client, path):
    response = await source_client.get(path, params=ROGUE | {"model": "rouge"})

    assert (response.status_code, response.json()["results"]) == (400, [])


async def test_epa_menu_of_one_item_is_an_object(source_client):
    parameters = {"year": 2021, "make": "Mazda"}

    response = await source_client.get("/ws/rest/vehicle/menu/model", params=parameters)

    assert response.json() == {"menuItem": {"text": "6", "value": "6"}}


async def test_empty_epa_menu_is_null(source_client):
    response = await source_client.get("/ws/rest/vehicle/menu/make", params={"year": 1996})

    assert response.text == "null"


@pytest.mark.parametrize("component", ["", "ELECTRICAL SYSTEM", "SEATS"])
async def test_no_page_of_the_largest_year_repeats_a_narrative(source_client, component):
    rows = (await source_client.get(COMPLAINTS_PATH, params=GLC)).json()["results"]

    openings = [row["summary"][:40] for row in rows if component in row["components"]]
    pages = [openings[index : index + 25] for index in range(0, len(openings), 25)]
    assert [page for page in pages if len(set(page)) < len(page)] == []


@pytest.mark.parametrize("path", [RECALLS_PATH, COMPLAINTS_PATH])
async def test_electric_car_text_mentions_no_engine_parts(source_client, path):
    parameters = {"modelYear": 2021, "make": "TESLA", "model": "MODEL 3"}

    response = await source_client.get(path, params=parameters)

    assert response.status_code == 200
    assert re.findall(r"\b(?:engine|transmission|exhaust|oil|fuel|tank)\b", response.text) == []
