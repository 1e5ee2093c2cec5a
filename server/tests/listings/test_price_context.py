import pytest

from lotlantern.inventory.models import build_listing_id
from tests.inventory.factories import build_car, build_cars, build_vin, import_cars, search

SUBJECT = build_car(0, Price=13000, Mileage=70000)


async def get_subject(client):
    return (await client.get(f"/listings/{build_listing_id(build_vin(0))}")).json()


def build_priced_cars(prices):
    return [build_car(index, Price=price) for index, price in enumerate(prices, start=1)]


async def test_difference_is_from_the_median_of_the_other_cars(state, client):
    prices = [12000, 13500, 13800, 14000, 14200, 15000, 16000, 90000]
    await import_cars(state, [SUBJECT, *build_priced_cars(prices)])

    listing = await get_subject(client)

    assert listing["priceContext"] == {
        "medianPrice": 14100,
        "difference": -1100,
        "comparableCount": 8,
    }
    assert listing["comparablePrices"] == prices


async def test_search_filters_do_not_narrow_the_comparison(state, client):
    await import_cars(state, [SUBJECT, *build_cars(8)])

    (listing,) = (await search(client, maxPrice=13000))["listings"]

    assert listing["priceContext"]["difference"] == -450


@pytest.mark.parametrize(
    ("columns", "postal_code", "has_context"),
    [
        ({"Mileage": 90000}, "78704", True),
        ({"Mileage": 50000}, "78704", True),
        ({"Mileage": 90001}, "78704", False),
        ({"Mileage": 49999}, "78704", False),
        ({"Mileage": ""}, "78704", False),
        ({"Price": ""}, "78704", False),
        ({"Year": 2018}, "78704", False),
        ({"Model": "Rogue Sport"}, "78704", False),
        pytest.param({}, "75201", True, id="Dallas, 184 miles"),
        pytest.param({}, "71101", False, id="Shreveport, 284 miles and inside the bounding box"),
    ],
    ids=str,
)
async def test_eighth_car_must_be_comparable(state, client, columns, postal_code, has_context):
    await import_cars(state, [SUBJECT, *build_cars(7)])
    await import_cars(state, [build_car(8, **columns)], "other", postal_code)

    listing = await get_subject(client)

    assert bool(listing["priceContext"]) == bool(listing["comparablePrices"]) == has_context


async def test_expired_cars_are_not_compared(state, client, clock):
    await import_cars(state, build_cars(8), "other")
    clock.advance(days=15)
    await import_cars(state, [SUBJECT])

    assert (await get_subject(client))["priceContext"] is None


@pytest.mark.parametrize("column", ["Price", "Mileage"])
async def test_car_with_an_unknown_value_has_no_context(state, client, column):
    await import_cars(state, [SUBJECT | {column: ""}, *build_cars(8)])

    listing = await get_subject(client)

    assert (listing["priceContext"], listing["comparablePrices"]) == (None, [])


async def test_many_prices_are_sampled_evenly(state, client):
    await import_cars(state, [SUBJECT, *build_priced_cars(range(10000, 17900, 100))])

    assert (await get_subject(client))["comparablePrices"] == list(range(10000, 17900, 200))
