import httpx
import pytest

from lotlantern.sources import epa, nhtsa_products, nhtsa_ratings, vpic
from tests.factories import build_epa_vehicle, build_rating
from tests.fake_sources import build_envelope


@pytest.mark.parametrize(
    ("status_code", "text"), [(200, "null"), (200, "{}"), (200, ""), (204, "")]
)
async def test_epa_menu_without_items_is_empty(state, upstream, status_code, text):
    upstream.add_handler("/menu/model", lambda _: httpx.Response(status_code, text=text))

    assert await epa.fetch_models(state.sources, 2017, "Honda") == []


async def test_epa_menu_with_one_item_is_a_list(state, upstream):
    upstream.add_json("/menu/model", {"menuItem": {"text": "Fit", "value": "Fit"}})

    assert await epa.fetch_models(state.sources, 2017, "Honda") == ["Fit"]


async def test_malformed_epa_item_does_not_lose_the_others(state, upstream):
    upstream.add_json("/menu/model", {"menuItem": [None, {"text": "Fit", "value": "Fit"}]})

    assert await epa.fetch_models(state.sources, 2017, "Honda") == ["Fit"]


async def test_epa_placeholders_are_none(state, upstream):
    upstream.add_json("/vehicle/1", build_epa_vehicle("1", displ="", fuelCost08="0", rangeA="3/4"))

    vehicle = await epa.fetch_vehicle(state.sources, "1")

    assert vehicle.displacement_liters is None
    assert vehicle.annual_cost is None
    assert vehicle.secondary_range_miles is None


async def test_vpic_models_of_a_make_that_contains_the_name_are_dropped(state, upstream):
    rows = [
        {"Make_Name": "Ram", "Model_Name": "1500"},
        {"Make_Name": "Rampage Trailers", "Model_Name": "Utility"},
    ]
    upstream.add_json("/vehicletype/truck", build_envelope(rows))

    assert await vpic.fetch_models(state.sources, 2019, "RAM", "truck") == ["1500"]


async def test_product_list_is_requested_whole_and_deduplicated(state, upstream):
    body = build_envelope([{"model": "CIVIC"}, {"model": "CIVIC"}], "count", "results")
    upstream.add_json("/products/vehicle/models", body, max=5000)

    assert await nhtsa_products.fetch_models(state.sources, 2017, "HONDA") == ["CIVIC"]


async def test_slash_in_a_ratings_name_is_not_encoded(state, upstream):
    upstream.add_empty_lists()

    await nhtsa_ratings.fetch_variants(state.sources, 2016, "MAZDA", "MX-5/ MIATA")

    assert upstream.requests[0].url.raw_path.endswith(b"/model/MX-5/%20MIATA")


async def test_not_rated_is_none(state, upstream):
    upstream.add_json("/VehicleId/1", build_envelope([build_rating(OverallRating="Not Rated")]))

    rating = await nhtsa_ratings.fetch_rating(state.sources, 1)

    assert (rating.overall, rating.frontal) == (None, 5)
