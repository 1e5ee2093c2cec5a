from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.inventory import seed
from dev.inventory.dealers import DEALERS, METROS
from dev.inventory.stock import generate_stock
from dev.main import build_dev_settings
from lotlantern.inventory.models import DealerRow
from lotlantern.postal.service import resolve_postal_code
from tests.inventory.factories import get_only_listing, list_values, search

GLC = {"make": "Mercedes-Benz", "model": "GLC-Class"}


@pytest.fixture
def run_seed(database_url, engine, tmp_path, monkeypatch):
    """Seed only the first dealer's edge cases, since the whole stock takes several seconds."""
    stock = {DEALERS[0]: generate_stock()[DEALERS[0]][-4:]}
    monkeypatch.setattr(seed, "DEALERS", list(stock))
    monkeypatch.setattr(seed, "generate_stock", lambda: stock)
    settings = build_dev_settings(database_url, tmp_path)
    return lambda base_url="http://api.test": seed.seed_inventory(settings, base_url)


def test_stock_is_deterministic():
    assert generate_stock() == generate_stock()


def test_dealers_are_in_at_least_thirty_metros_at_known_zip_codes():
    locations = {resolve_postal_code(dealer.postal_code).postal_code for dealer in DEALERS}

    assert len(METROS) >= 30
    assert len(locations) == len({dealer.slug for dealer in DEALERS}) == len(DEALERS)


async def test_every_seeded_descriptor_decodes_to_its_car(dev_client):
    cars = {car.vin[:8] + car.vin[9]: car for cars in generate_stock().values() for car in cars}

    for car in cars.values():
        vehicle = (await dev_client.get(f"/vin/{car.vin}")).json()

        assert (vehicle["year"], vehicle["model"]) == (car.year, car.model.model)


async def test_seeded_car_has_distinct_photos_a_price_cut_and_a_dealer_page(run_seed, dev_client):
    await run_seed()

    listing = await get_only_listing(dev_client, **GLC)
    assert len(listing["photos"]) == 4
    assert (listing["price"], listing["lastPriceCut"]["amount"]) == (249900, 12500)
    assert "$249,900" in (await dev_client.get(listing["dealerUrl"])).text


async def test_dealer_home_page_links_to_its_cars(run_seed, dev_client):
    await run_seed()

    page = (await dev_client.get("/dealers/barton-creek-motors")).text

    assert page.count('href="barton-creek-motors/') == 4


async def test_current_seed_is_left_alone(run_seed, dev_client):
    await run_seed()
    before = await search(dev_client)

    await run_seed()

    assert await search(dev_client) == before


async def test_expired_seed_is_imported_again(run_seed, dev_client, engine):
    await run_seed()
    async with engine.begin() as connection:
        await connection.execute(
            update(DealerRow).values(imported_at=DealerRow.imported_at - timedelta(days=20))
        )

    await run_seed()

    assert (await search(dev_client))["totalCount"] == 4


async def test_links_follow_a_new_base_url(run_seed, dev_client):
    await run_seed()

    await run_seed("http://other.test")

    (dealer_url,) = await list_values(dev_client, "dealerUrl", **GLC)
    assert dealer_url.startswith("http://other.test/dealers/")
