"""Fills the dev database through the real importer."""

import asyncio
import csv
import io
from dataclasses import replace
from datetime import timedelta

import httpx
from pydantic import HttpUrl
from sqlalchemy import select

from dev.inventory.dealers import DEALERS, SampleDealer
from dev.inventory.photos import PHOTO_HOST, list_photo_urls, serve_photo
from dev.inventory.stock import SampleCar, generate_stock
from lotlantern.inventory.dealers import get_dealer, save_dealer
from lotlantern.inventory.models import DealerRow
from lotlantern.inventory.schemas import DealerRegistration
from lotlantern.inventory.service import import_feed
from lotlantern.settings import Settings
from lotlantern.state import AppState, open_app_state

# Importing again after this long keeps the cars from expiring.
REFRESH_INTERVAL = timedelta(days=1)
HEADERS = ("VIN", "Year", "Make", "Model", "Trim", "Price", "Mileage", "Photo URLs", "VDP URL")


def build_website(base_url: str, dealer: SampleDealer) -> HttpUrl:
    return HttpUrl(f"{base_url.rstrip('/')}/dealers/{dealer.slug}")


def write_feed(cars: list[SampleCar], website: HttpUrl) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADERS)
    for car in cars:
        photo_urls = list_photo_urls(car.model.body_style, car.paint) if car.paint else []
        name = (car.year, car.model.make, car.model.display_name, car.trim.name)
        writer.writerow(
            (car.vin, *name, car.price, car.mileage, "|".join(photo_urls), f"{website}/{car.vin}")
        )
    return output.getvalue().encode()


async def has_listings(state: AppState, dealer: SampleDealer) -> bool:
    async with state.engine.connect() as connection:
        return (await get_dealer(connection, dealer.slug)).listing_count > 0


async def seed_dealer(
    state: AppState, dealer: SampleDealer, cars: list[SampleCar], website: HttpUrl
) -> None:
    registration = DealerRegistration(
        slug=dealer.slug,
        name=dealer.name,
        postal_code=dealer.postal_code,
        website=website,
        photo_hosts=[PHOTO_HOST],
    )
    await save_dealer(state.engine, registration)
    earlier_cars = [
        replace(car, price=car.price + car.price_cut) for car in cars if car.price and car.price_cut
    ]
    # Price cuts come from an earlier feed with higher prices.
    if earlier_cars and not await has_listings(state, dealer):
        await import_feed(state, dealer.slug, write_feed(earlier_cars, website), is_forced=True)
    await import_feed(state, dealer.slug, write_feed(cars, website), is_forced=True)


async def list_outdated_dealers(state: AppState, base_url: str) -> list[SampleDealer]:
    """Return the dealers whose feed is absent, old, or linked to another `base_url`."""
    if not await asyncio.to_thread(state.settings.photo_directory.exists):
        return DEALERS
    async with state.engine.connect() as connection:
        websites = await connection.scalars(
            select(DealerRow.website).where(
                DealerRow.imported_at > state.clock() - REFRESH_INTERVAL
            )
        )
    current_websites = set(map(HttpUrl, websites))
    return [dealer for dealer in DEALERS if build_website(base_url, dealer) not in current_websites]


async def seed_inventory(settings: Settings, base_url: str) -> None:
    async with open_app_state(settings, httpx.MockTransport(serve_photo)) as state:
        dealers = await list_outdated_dealers(state, base_url)
        if not dealers:
            return
        stock = generate_stock()
        for dealer in dealers:
            await seed_dealer(state, dealer, stock[dealer], build_website(base_url, dealer))
