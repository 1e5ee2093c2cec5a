"""Fills the dev database through the real importer."""

import asyncio
import csv
import io
from dataclasses import replace
from datetime import datetime, timedelta

import httpx
from pydantic import HttpUrl
from sqlalchemy import Row, select

from dev.inventory.dealers import SampleDealer
from dev.inventory.photos import PHOTO_HOST, list_photo_urls, serve_photo
from dev.inventory.stock import SampleCar, generate_stock
from lotlantern.inventory.dealers import save_dealer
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


async def register_dealer(state: AppState, dealer: SampleDealer, website: HttpUrl) -> None:
    registration = DealerRegistration(
        slug=dealer.slug,
        name=dealer.name,
        postal_code=dealer.postal_code,
        website=website,
        photo_hosts=[PHOTO_HOST],
    )
    await save_dealer(state.engine, registration)


async def seed_price_history(
    state: AppState, dealer: SampleDealer, cars: list[SampleCar], website: HttpUrl
) -> None:
    """Import an earlier feed with the prices before their cuts."""
    earlier_cars = [
        replace(car, price=car.price + car.price_cut) for car in cars if car.price and car.price_cut
    ]
    await import_feed(state, dealer.slug, write_feed(earlier_cars, website))


async def load_dealer_rows(state: AppState) -> dict[str, Row[str, str, datetime | None]]:
    async with state.engine.connect() as connection:
        rows = await connection.execute(
            select(DealerRow.slug, DealerRow.website, DealerRow.imported_at)
        )
    return {row.slug: row for row in rows}


async def seed_inventory(settings: Settings, base_url: str) -> None:
    """Import the sample feeds that are absent, old, or linked to another `base_url`."""
    has_photos = await asyncio.to_thread(settings.photo_directory.exists)
    async with open_app_state(settings, httpx.MockTransport(serve_photo)) as state:
        rows = await load_dealer_rows(state)
        for dealer, cars in generate_stock().items():
            website = build_website(base_url, dealer)
            row = rows.get(dealer.slug)
            imported_at = row.imported_at if row else None
            is_recent = imported_at and state.clock() - imported_at < REFRESH_INTERVAL
            if has_photos and is_recent and row and row.website == str(website):
                continue
            await register_dealer(state, dealer, website)
            if imported_at is None:
                await seed_price_history(state, dealer, cars, website)
            await import_feed(state, dealer.slug, write_feed(cars, website), is_forced=True)
