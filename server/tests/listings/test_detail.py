from tests.inventory.factories import AUSTIN, build_car, get_only_listing, import_cars

LISTING_PATH = "/listings/74b1f153-395e-5d82-b81d-9eb9a4d8ddd1"


async def test_listing_has_its_car_and_its_dealer(state, client):
    await import_cars(state, [build_car(Make="NISSAN", Model="ROGUE")])

    assert (await client.get(LISTING_PATH, params=AUSTIN)).json() == {
        "id": "74b1f153-395e-5d82-b81d-9eb9a4d8ddd1",
        "vin": "5N1AT2MV0HC000001",
        "year": 2017,
        "make": "Nissan",
        "model": "Rogue",
        "trim": "SV",
        "price": 13450,
        "mileage": 74210,
        "lat": 30.2428,
        "lng": -97.7658,
        "city": "Austin",
        "state": "TX",
        "distanceMiles": 0.3,
        "photos": [],
        "cardPhoto": None,
        "dealerName": "Austin Motors",
        "dealerUrl": "https://austin.test/",
        "updatedAt": "2027-01-10T12:00:00Z",
        "priceContext": None,
        "lastPriceCut": None,
        "comparablePrices": [],
    }


async def test_link_of_the_car_replaces_the_dealer_website(state, client):
    await import_cars(state, [build_car(URL="https://austin.test/cars/1")])

    assert (await get_only_listing(client))["dealerUrl"] == "https://austin.test/cars/1"


async def test_distance_is_null_without_both_coordinates(state, client):
    await import_cars(state, [build_car()])

    assert (await client.get(LISTING_PATH, params={"lat": 30})).json()["distanceMiles"] is None


async def test_delisted_car_is_not_found(state, client):
    await import_cars(state, [build_car(1)])
    await import_cars(state, [build_car(2)])

    response = await client.get(LISTING_PATH)

    assert response.status_code == 404
    assert response.json() == {"section": "listings", "error": "not_found"}


async def test_expired_car_is_not_found(state, client, clock):
    await import_cars(state, [build_car()])
    clock.advance(days=15)

    assert (await client.get(LISTING_PATH)).status_code == 404


async def test_malformed_id_is_not_found(client):
    assert (await client.get("/listings/1")).status_code == 404
