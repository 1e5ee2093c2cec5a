import pytest

from tests.inventory.factories import (
    AUSTIN,
    build_car,
    build_cars,
    get_only_listing,
    import_cars,
    list_serial_numbers,
    list_values,
    search,
)

ROGUE = {"make": "Nissan", "model": "Rogue"}
# Searches with and without a model run different statements.
with_and_without_model = pytest.mark.parametrize("model", [ROGUE, {}], ids=["model", "no model"])


@with_and_without_model
async def test_nearest_cars_come_first(state, client, model):
    for serial_number, postal_code in enumerate(["78666", "78704", "78664"]):
        await import_cars(state, [build_car(serial_number)], postal_code, postal_code)

    assert await list_values(client, "city", **model) == ["Austin", "Round Rock", "San Marcos"]


@pytest.mark.parametrize(
    ("origin", "postal_code", "expected_miles"),
    [
        pytest.param({"lat": 30.2672, "lng": -97.7431}, "75201", 182, id="Austin to Dallas"),
        pytest.param({"lat": 40.7128, "lng": -74.006}, "02108", 190, id="New York to Boston"),
        pytest.param({"lat": 41.8781, "lng": -87.6298}, "48226", 237, id="Chicago to Detroit"),
        pytest.param({"lat": 47.6062, "lng": -122.3321}, "97204", 145, id="Seattle to Portland"),
    ],
)
async def test_distance_agrees_with_known_city_pairs(
    state, client, origin, postal_code, expected_miles
):
    await import_cars(state, [build_car()], postal_code=postal_code)

    listing = await get_only_listing(client, **origin, radius=250)

    assert listing["distanceMiles"] == pytest.approx(expected_miles, rel=0.01)


@with_and_without_model
@pytest.mark.parametrize(("radius", "total_count"), [(180, 0), (190, 1), (5000, 1)])
async def test_radius_is_a_circle_capped_at_250_miles(state, client, model, radius, total_count):
    await import_cars(state, [build_car(1)], "dallas", "75201")
    await import_cars(state, [build_car(2)], "shreveport", "71101")

    assert (await search(client, radius=radius, **model))["totalCount"] == total_count


@pytest.mark.parametrize(
    "parameters",
    [
        {"lat": 90, "lng": 180},
        {"lat": -90, "lng": -180},
        {"lat": 5e-324, "lng": 5e-324},
        {"radius": 5e-324},
        {"make": "-", "model": "%"},
    ],
    ids=str,
)
async def test_search_with_extreme_values_is_empty(state, client, parameters):
    await import_cars(state, [build_car()])

    assert await search(client, **parameters) == {
        "listings": [],
        "totalCount": 0,
        "page": 1,
        "hasNextPage": False,
    }


@pytest.mark.parametrize("filters", [ROGUE, {}, {"make": "Nissan"}], ids=str)
@pytest.mark.parametrize("sort", ["distance", "price", "mileage"])
async def test_paging_through_ties_neither_repeats_nor_skips(state, client, filters, sort):
    for index, postal_code in enumerate(["78704", "78664", "78704", "78664"]):
        await import_cars(state, build_cars(13, index * 13), f"dealer-{index}", postal_code)

    pages = [await search(client, **filters, sort=sort, page=page) for page in (1, 2, 3, 4)]

    serial_numbers = [int(car["vin"][-6:]) for page in pages for car in page["listings"]]
    assert sorted(serial_numbers) == list(range(52))
    assert [page["totalCount"] for page in pages] == [52, 52, 52, 52]
    assert [page["hasNextPage"] for page in pages] == [True, True, False, False]


@with_and_without_model
@pytest.mark.parametrize("sort", ["price", "mileage"])
async def test_sort_is_ascending_with_unknown_values_last(state, client, model, sort):
    column = sort.title()
    await import_cars(state, [build_car(1, **{column: ""}), build_car(2, **{column: 9000})])
    await import_cars(state, [build_car(3, **{column: 8000})], "far", "78664")

    assert await list_values(client, sort, sort=sort, **model) == [8000, 9000, None]


@with_and_without_model
@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"maxPrice": 10000}, [1]),
        ({"maxMileage": 50000}, [2]),
        ({"yearFrom": 2017}, [2, 3]),
        ({"yearTo": 2017}, [1, 2]),
        ({"yearFrom": 2018, "yearTo": 2016}, []),
    ],
    ids=str,
)
async def test_filters_are_inclusive_and_exclude_unknown_values(
    state, client, model, filters, expected
):
    cars = [
        build_car(1, Year=2015, Price=10000, Mileage=""),
        build_car(2, Year=2017, Price="", Mileage=50000),
        build_car(3, Year=2019, Price=10001, Mileage=50001),
    ]
    await import_cars(state, cars)

    assert await list_serial_numbers(client, **filters, **model) == expected
    assert (await search(client, **filters, **model))["totalCount"] == len(expected)


@with_and_without_model
@pytest.mark.parametrize(("age", "total_count"), [({"days": 14}, 1), ({"hours": 337}, 0)])
async def test_listings_older_than_14_days_are_hidden(
    state, client, clock, model, age, total_count
):
    await import_cars(state, [build_car()])
    clock.advance(**age)

    body = await search(client, **model)

    assert (body["totalCount"], len(body["listings"])) == (total_count, total_count)


@pytest.mark.parametrize(
    "parameters", [{"lat": 91}, {"lng": "nan"}, {"radius": 0}, {"page": 1001}, {"make": "a\0"}]
)
async def test_invalid_parameter_is_rejected(client, parameters):
    response = await client.get("/listings", params=AUSTIN | parameters)

    assert response.json() == {"section": "listings", "error": "invalid_request"}
