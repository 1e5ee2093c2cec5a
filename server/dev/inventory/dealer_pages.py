"""The sample dealers' websites, which "Open dealer page" shows."""

from html import escape
from pathlib import Path
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from lotlantern.errors import NotFoundError
from lotlantern.inventory.dealers import get_dealer
from lotlantern.inventory.models import DealerRow, ListingRow, build_listing_id
from lotlantern.listings.details import build_listing, load_details
from lotlantern.listings.schemas import Listing
from lotlantern.state import State

HOME_PAGE_CAR_COUNT = 12
PAGE_TEMPLATE = Template((Path(__file__).parent / "dealer_page.html").read_text(encoding="utf-8"))

router = APIRouter(prefix="/dealers", include_in_schema=False)


def render_page(dealer: DealerRow, content: str) -> HTMLResponse:
    return HTMLResponse(
        PAGE_TEMPLATE.substitute(
            slug=dealer.slug,
            name=escape(dealer.name),
            address=escape(f"{dealer.city}, {dealer.state} {dealer.postal_code}"),
            content=content,
        )
    )


def render_summary(listing: Listing, photo: str | None) -> str:
    title = escape(f"{listing.year} {listing.make} {listing.model} {listing.trim or ''}")
    image = f'<img src="{photo}" alt="{title}">' if photo else ""
    price = f"${listing.price:,}" if listing.price else "Call for price"
    mileage = f"{listing.mileage:,} miles" if listing.mileage else "Mileage not stated"
    return f"{image}<div><h2>{title}</h2><strong>{price}</strong><p>{mileage}</p></div>"


@router.get("/{slug}")
async def get_dealer_page(state: State, slug: str) -> HTMLResponse:
    async with state.engine.connect() as connection:
        dealer = await get_dealer(connection, slug)
        listing_ids = await connection.scalars(
            select(ListingRow.id)
            .where(ListingRow.dealer_id == dealer.id)
            .order_by(ListingRow.id)
            .limit(HOME_PAGE_CAR_COUNT)
        )
        rows = await load_details(connection, list(listing_ids), state.clock())
    cards = (
        f'<a class="card" href="{slug}/{car.vin}">{render_summary(car, car.card_photo)}</a>'
        for car in map(build_listing, rows)
    )
    return render_page(dealer, f"<h1>Featured used cars</h1>{''.join(cards)}")


@router.get("/{slug}/{vin}")
async def get_car_page(state: State, slug: str, vin: str) -> HTMLResponse:
    async with state.engine.connect() as connection:
        dealer = await get_dealer(connection, slug)
        rows = await load_details(connection, [build_listing_id(vin)], state.clock())
    if not rows:
        raise NotFoundError("No listing has this VIN.")
    car = build_listing(rows[0])
    thumbnails = "".join(f'<img src="{photo}" alt="">' for photo in car.photos[1:])
    return render_page(
        dealer,
        f"""<article class="card">{render_summary(car, car.card_photo)}</article>
        <section class="thumbnails">{thumbnails}</section>
        <p>VIN {car.vin} · Stock {car.vin[-6:]}</p>
        <a class="button" href="/dealers/{slug}">See more of our cars</a>""",
    )
