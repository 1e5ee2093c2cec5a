import pytest

from tests.inventory.factories import build_car, import_cars, list_serial_numbers


@pytest.mark.parametrize(
    ("make", "feed_model", "parameters"),
    [
        ("FORD", "F150", {"make": "Ford", "model": "F-150"}),
        ("Honda", "Accord Sedan", {"make": "HONDA", "model": "Accord"}),
        ("Toyota", "RAV4 Hybrid", {"make": "Toyota", "model": "RAV4"}),
        ("DODGE", "RAM 3500", {"make": "Ram", "model": "3500"}),
        ("GMC", "Sierra 2500HD", {"make": "GMC", "model": "Sierra", "series": "2500"}),
        ("Nissan", "Rogue", {"make": "NISSAN"}),
        ("Nissan", "Rogue", {"model": "rogue"}),
    ],
)
async def test_feed_spelling_is_found(state, client, make, feed_model, parameters):
    cars = [build_car(1, Make=make, Model=feed_model), build_car(2, Make="Kia", Model="Soul")]
    await import_cars(state, cars)

    assert await list_serial_numbers(client, **parameters) == [1]


@pytest.mark.parametrize(
    ("make", "feed_model", "parameters"),
    [
        ("Nissan", "Rogue Sport", {"model": "Rogue"}),
        ("GMC", "Sierra 2500HD", {"model": "Sierra", "series": "1500"}),
        ("Chevrolet", "Equinox", {"model": "Equinox", "powertrain": "electric"}),
    ],
)
async def test_other_model_is_not_found(state, client, make, feed_model, parameters):
    await import_cars(state, [build_car(Make=make, Model=feed_model)])

    assert await list_serial_numbers(client, make=make, **parameters) == []


async def test_makes_list_each_model_once_by_its_shortest_name(state, client):
    names = [("Honda", "Accord Sedan"), ("HONDA", "ACCORD"), ("Honda", "CR-V"), ("BMW", "X3")]
    await import_cars(
        state,
        [build_car(index, Make=make, Model=model) for index, (make, model) in enumerate(names)],
    )

    assert (await client.get("/listings/makes")).json()["makes"] == [
        {"make": "BMW", "models": ["X3"]},
        {"make": "Honda", "models": ["Accord", "CR-V"]},
    ]


async def test_makes_leave_out_expired_listings(state, client, clock):
    await import_cars(state, [build_car()])
    clock.advance(days=15)

    assert (await client.get("/listings/makes")).json() == {"makes": []}
