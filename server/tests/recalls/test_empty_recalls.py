import pytest

from tests.factories import build_epa_vehicle, build_rating

MAZDA6 = {"year": 2021, "make": "Mazda", "model": "Mazda6"}
OTHER_MODEL = (2021, "MAZDA", "CX-5")


@pytest.fixture(autouse=True)
def add_empty_lists(upstream):
    upstream.add_empty_lists()


async def get_outcome(client, **parameters):
    body = (await client.get("/recalls", params=MAZDA6 | parameters)).json()
    assert body["recalls"] == []
    return "empty" if body["isModelMatched"] else "unmatched"


@pytest.mark.parametrize(("recall_count", "expected"), [(0, "empty"), (2, "unmatched")])
async def test_ratings_count_decides(client, upstream, index_recall_names, recall_count, expected):
    await index_recall_names(OTHER_MODEL)
    upstream.add_ratings(2021, "MAZDA", {"MAZDA6": [build_rating(RecallsCount=recall_count)]})

    assert await get_outcome(client) == expected


async def test_indexed_name_without_results_is_unmatched(client, upstream, index_recall_names):
    await index_recall_names((2021, "MAZDA", "MAZDA6"))
    upstream.add_ratings(2021, "MAZDA", {"MAZDA6": [build_rating(RecallsCount=0)]})

    assert await get_outcome(client) == "unmatched"


async def test_listed_model_with_recalls_in_other_years_is_empty(
    client, upstream, index_recall_names
):
    await index_recall_names(OTHER_MODEL, (2018, "MAZDA", "MAZDA6"))
    upstream.add_product_models(2021, "MAZDA", ["MAZDA6"])

    assert await get_outcome(client) == "empty"


async def test_model_that_only_epa_lists_is_empty(client, upstream, index_recall_names):
    await index_recall_names((2018, "MAZDA", "MAZDA6"))
    upstream.add_epa_vehicles(2021, "Mazda", [build_epa_vehicle(model="6")])

    assert await get_outcome(client) == "empty"


async def test_listed_model_whose_recall_name_is_unknown_is_unmatched(
    client, upstream, index_recall_names
):
    await index_recall_names(OTHER_MODEL)
    upstream.add_product_models(2021, "MAZDA", ["MAZDA6"])

    assert await get_outcome(client) == "unmatched"


async def test_unrated_model_with_recalls_under_another_badge_is_unmatched(
    client, upstream, index_recall_names
):
    await index_recall_names((2021, "INFINITI", "EX37"))
    upstream.add_vpic_models(2021, "INFINITI", ["EX35"])

    assert await get_outcome(client, make="Infiniti", model="EX35") == "unmatched"


async def test_year_that_no_source_lists_is_unmatched(client, index_recall_names):
    await index_recall_names((2018, "MAZDA", "MAZDA6"))

    assert await get_outcome(client) == "unmatched"


async def test_failed_confirmation_fails_the_section(client, upstream, index_recall_names):
    await index_recall_names((2018, "MAZDA", "MAZDA6"))
    upstream.add_json("/SafetyRatings/modelyear/2021/make/MAZDA", {}, 500)

    assert (await client.get("/recalls", params=MAZDA6)).status_code == 502


async def test_section_fails_until_the_index_is_built(client):
    response = await client.get("/recalls", params=MAZDA6)

    assert response.json() == {"section": "recalls", "error": "recall_index_unavailable"}
