import asyncio

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from lotlantern.inventory import snapshot
from lotlantern.inventory.errors import FeedTooSmallError
from lotlantern.inventory.service import import_feed
from tests.handlers import BlockingHandler
from tests.inventory.factories import (
    add_dealer,
    build_car,
    build_cars,
    get_only_listing,
    import_cars,
    list_serial_numbers,
    list_values,
    search,
)


async def test_second_import_changes_nothing_but_updated_at(state, client, clock):
    await import_cars(state, [build_car()])
    before = await get_only_listing(client)
    clock.advance(days=1)

    summary = await import_cars(state, [build_car()])

    assert await get_only_listing(client) == before | {"updatedAt": "2027-01-11T12:00:00Z"}
    assert (summary.listings.unchanged_count, summary.listings.changed_count) == (1, 0)


async def test_absent_car_is_delisted(state, client):
    await import_cars(state, build_cars(2))

    summary = await import_cars(state, build_cars(2, start=2))

    assert await list_serial_numbers(client) == [2, 3]
    assert (summary.listings.added_count, summary.listings.delisted_count) == (1, 1)


async def test_vin_moves_to_the_dealer_that_sent_it_last(state, client):
    await import_cars(state, [build_car(Price=15000)], "first")

    await import_cars(state, [build_car(Price=14000)], "second")

    body = await search(client)
    assert body["totalCount"] == 1
    assert [(car["dealerName"], car["lastPriceCut"]) for car in body["listings"]] == [
        ("Second Motors", None)
    ]


async def test_concurrent_imports_of_the_same_vins_list_each_once(state, client):
    cars = build_cars(10)

    await asyncio.gather(
        import_cars(state, cars, "first"), import_cars(state, cars[::-1], "second")
    )

    assert (await search(client))["totalCount"] == 10
    assert len(set(await list_values(client, "dealerName"))) == 1


async def test_listings_follow_their_dealer_to_a_new_address(state, client):
    await import_cars(state, [build_car()])

    await add_dealer(state, postal_code="02134")

    listing = await get_only_listing(client, lat=42.35, lng=-71.13, make="Nissan", model="Rogue")
    assert listing["city"] == "Allston"


@pytest.mark.parametrize(
    ("prices", "expected"),
    [
        ([15000, 14500], {"amount": 500, "changedAt": "2027-01-12T12:00:00Z"}),
        ([15000, 14500, 14500], {"amount": 500, "changedAt": "2027-01-12T12:00:00Z"}),
        ([15000, 14500, 14200], {"amount": 300, "changedAt": "2027-01-13T12:00:00Z"}),
        ([15000, 14500, 14900], None),
        ([15000, 0], None),
    ],
)
async def test_last_price_cut(state, client, clock, prices, expected):
    for price in prices:
        clock.advance(days=1)
        await import_cars(state, [build_car(Price=price)])

    assert (await get_only_listing(client))["lastPriceCut"] == expected


@pytest.mark.parametrize("data", [b"", b" \r\n", b"VIN,Year,Make,Model,Price,Miles\n"])
async def test_empty_file_is_refused(state, client, data):
    await import_cars(state, [build_car()])

    with pytest.raises(FeedTooSmallError, match="The file is empty"):
        await import_feed(state, "austin", data)

    assert await list_serial_numbers(client) == [1]


async def test_feed_under_half_the_inventory_is_refused(state, client):
    await import_cars(state, build_cars(5))

    with pytest.raises(FeedTooSmallError, match="5 listings are unchanged"):
        await import_cars(state, build_cars(2))

    assert await list_serial_numbers(client) == [1, 2, 3, 4, 5]


async def test_forced_empty_feed_delists_every_car(state, client):
    await import_cars(state, build_cars(5))

    await import_cars(state, [], is_forced=True)

    assert (await search(client))["totalCount"] == 0


async def test_feed_of_mostly_bad_rows_is_refused_with_their_causes(state, client):
    await import_cars(state, build_cars(3))

    with pytest.raises(FeedTooSmallError, match=r"Line 3: price '13\.450'"):
        await import_cars(state, [build_car(), *build_cars(2, start=2, Price="13.450")])

    assert await list_values(client, "price") == [13450] * 3


async def test_car_whose_row_went_bad_stays_listed_without_a_price(state, client):
    await import_cars(state, build_cars(2))

    summary = await import_cars(state, [build_car(1), build_car(2, Price="12.990")])

    assert await list_values(client, "price", sort="price") == [13450, None]
    assert summary.listings.retained_count == 1


async def test_killed_import_leaves_the_previous_inventory_whole(state, client, monkeypatch):
    await import_cars(state, build_cars(3))
    before = await search(client)

    async def terminate_connection(connection, _):
        await connection.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    # The counts are updated after every listing and photo has been written.
    monkeypatch.setattr(snapshot, "update_listing_counts", terminate_connection)
    with pytest.raises(DBAPIError):
        await import_cars(state, build_cars(3, start=2, Price=9000))

    assert await search(client) == before


async def test_model_that_continues_in_the_trim_is_listed_as_that_model(state, client):
    await import_cars(state, [build_car(1), build_car(2, Trim="Sport SV")])

    assert await list_serial_numbers(client, make="Nissan", model="Rogue") == [1]
    listing = await get_only_listing(client, make="Nissan", model="Rogue Sport")
    assert (listing["model"], listing["trim"]) == ("Rogue Sport", "SV")


async def test_feed_of_exactly_half_the_inventory_is_applied(state, client):
    await import_cars(state, build_cars(4))

    await import_cars(state, build_cars(2))

    assert await list_serial_numbers(client) == [1, 2]


async def test_feed_is_refused_if_the_inventory_grew_during_its_downloads(state, client, upstream):
    handler = BlockingHandler({})
    upstream.add_handler("/1.jpg", handler)
    car = build_car(Photos="https://photos.test/1.jpg")
    small_import = asyncio.create_task(import_cars(state, [car]))
    await handler.wait_for_requests(1)
    await import_cars(state, build_cars(5))

    handler.release()

    with pytest.raises(FeedTooSmallError):
        await small_import
    assert await list_serial_numbers(client) == [1, 2, 3, 4, 5]
