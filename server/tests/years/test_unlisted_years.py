import pytest

from tests.factories import build_complaints, build_epa_vehicle, build_rating, build_recall
from tests.handlers import answer_with_error
from tests.years.stats import get_stats, select_counts

SANTA_FE_SPORT = {"year": 2014, "make": "Hyundai", "model": "Santa Fe Sport"}


@pytest.fixture(autouse=True)
async def santa_fe(upstream, index_recall_names):
    """NHTSA files every year under SANTA FE, and only vPIC lists the Sport, in 2013 and 2014."""
    upstream.add_empty_lists()
    await index_recall_names(*((year, "HYUNDAI", "SANTA FE") for year in range(2010, 2017)))
    for year in range(2010, 2017):
        upstream.add_product_models(year, "HYUNDAI", ["SANTA FE"])
        upstream.add_complaints(year, "HYUNDAI", "SANTA FE", build_complaints(3))
        upstream.add_recalls(year, "HYUNDAI", "SANTA FE", [build_recall()])
    for year in (2013, 2014):
        upstream.add_vpic_models(year, "HYUNDAI", ["Santa Fe", "Santa Fe Sport"])


async def test_derived_model_takes_its_base_models_counts_only_in_years_it_was_sold(client):
    stats = await get_stats(client, **SANTA_FE_SPORT)

    assert select_counts(stats[2013]) == ("ok", 3, "ok", 1)
    assert select_counts(stats[2012]) == ("no_data", 0, "no_data", 0)


@pytest.mark.parametrize(("year", "expected"), [(2013, (True, 3)), (2012, (False, 0))])
async def test_derived_model_takes_its_base_models_complaints_only_in_years_it_was_sold(
    client, year, expected
):
    body = (await client.get("/complaints", params=SANTA_FE_SPORT | {"year": year})).json()

    assert (body["isModelMatched"], body["totalCount"]) == expected


async def test_failed_model_list_is_not_a_zero(client, upstream):
    upstream.add_handler("/menu/make", answer_with_error, year=2012)

    stats = await get_stats(client, **SANTA_FE_SPORT)

    assert select_counts(stats[2012]) == ("failed", None, "failed", None)


async def test_unmatched_year_that_only_the_ratings_list_is_not_a_zero(client, upstream):
    upstream.add_ratings(2012, "HYUNDAI", {"AZERA": [build_rating(RecallsCount=2)]})

    stats = await get_stats(client, year=2014, make="Hyundai", model="Azera")

    assert select_counts(stats[2012]) == ("unmatched", None, "unmatched", None)


async def test_unmatched_year_that_only_epa_lists_is_not_a_zero(client, upstream):
    upstream.add_epa_vehicles(2012, "Hyundai", [build_epa_vehicle(model="Azera")])

    stats = await get_stats(client, year=2014, make="Hyundai", model="Azera")

    assert select_counts(stats[2012]) == ("unmatched", None, "unmatched", None)


async def test_unmatched_selected_year_is_not_a_zero(client):
    stats = await get_stats(client, year=2014, make="Hyundai", model="Azera")

    assert select_counts(stats[2014]) == ("unmatched", None, "unmatched", None)
