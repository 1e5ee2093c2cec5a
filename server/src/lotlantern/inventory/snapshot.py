"""Makes a dealer's listings equal to a feed, inside the caller's transaction."""

import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.database import is_any_of
from lotlantern.inventory.feed.cars import Feed, FeedCar
from lotlantern.inventory.models import DealerRow, ListingRow, build_listing_id
from lotlantern.inventory.photos.galleries import update_feed_galleries
from lotlantern.inventory.photos.known_urls import PhotoNames
from lotlantern.inventory.schemas import ListingChanges
from lotlantern.matching import build_model_key, complete_model_from_trim, format_make, format_model

ListingValues = dict[str, object]

_INSERT = insert(ListingRow)
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=[ListingRow.id], set_=dict(_INSERT.excluded.items())
)
_NO_PRICE_CUT: ListingValues = {"price_cut_amount": None, "price_cut_at": None}


def build_price_cut(
    current: RowMapping | None, price: int | None, imported_at: datetime
) -> ListingValues:
    """Record a lower `price` as a cut, and keep the cut while the price stays the same."""
    if current is None or current["price"] is None or price is None or price > current["price"]:
        return _NO_PRICE_CUT
    if price == current["price"]:
        return {name: current[name] for name in _NO_PRICE_CUT}
    return {"price_cut_amount": current["price"] - price, "price_cut_at": imported_at}


def build_listing_values(
    dealer: DealerRow, car: FeedCar, current: RowMapping | None, imported_at: datetime
) -> ListingValues:
    model, trim = complete_model_from_trim(car.make, car.model, car.trim or "")
    return {
        "id": build_listing_id(car.vin),
        "dealer_id": dealer.id,
        "lat": dealer.lat,
        "lng": dealer.lng,
        "vin": car.vin,
        "year": car.year,
        "make": format_make(car.make),
        "model": format_model(model),
        "trim": trim or None,
        "model_key": build_model_key(car.make, model, trim=trim),
        "price": car.price,
        "mileage": car.mileage,
        "url": car.url,
        **build_price_cut(current, car.price, imported_at),
    }


def build_changed_rows(
    dealer: DealerRow,
    cars: dict[UUID, FeedCar],
    current: dict[UUID, RowMapping],
    imported_at: datetime,
) -> dict[UUID, ListingValues]:
    rows = {
        listing_id: build_listing_values(dealer, car, current.get(listing_id), imported_at)
        for listing_id, car in cars.items()
    }
    return {key: values for key, values in rows.items() if values != dict(current.get(key, {}))}


async def delete_listings(connection: AsyncConnection, listing_ids: set[UUID]) -> set[int]:
    """Delete the listings, and return the ids of the dealers that had any of them."""
    return set(
        await connection.scalars(
            delete(ListingRow)
            .where(is_any_of(ListingRow.id, listing_ids))
            .returning(ListingRow.dealer_id)
        )
    )


async def clear_prices(connection: AsyncConnection, listing_ids: set[UUID]) -> None:
    await connection.execute(
        update(ListingRow)
        .where(is_any_of(ListingRow.id, listing_ids))
        .values(price=None, **_NO_PRICE_CUT)
    )


async def update_listing_counts(connection: AsyncConnection, dealer_ids: set[int]) -> None:
    listing_count = select(func.count()).where(ListingRow.dealer_id == DealerRow.id)
    await connection.execute(
        update(DealerRow)
        .where(is_any_of(DealerRow.id, dealer_ids))
        .values(listing_count=listing_count.scalar_subquery())
    )


async def apply_snapshot(
    connection: AsyncConnection,
    dealer: DealerRow,
    feed: Feed,
    photo_names: PhotoNames,
    imported_at: datetime,
) -> ListingChanges:
    result = await connection.execute(select(ListingRow).where(ListingRow.dealer_id == dealer.id))
    current = {row["id"]: row for row in result.mappings()}
    cars = {build_listing_id(car.vin): car for car in feed.cars}
    changed_rows = await asyncio.to_thread(build_changed_rows, dealer, cars, current, imported_at)
    added_ids = cars.keys() - current.keys()
    absent_ids = current.keys() - cars.keys()
    # A bad row shows that its car is still for sale, but does not confirm the previous price.
    retained_ids = absent_ids & {build_listing_id(row.vin) for row in feed.bad_rows if row.vin}
    delisted_ids = absent_ids - retained_ids

    # An added VIN may be listed by another dealer, whose photos and price history go with it.
    affected_dealer_ids = await delete_listings(connection, delisted_ids | added_ids)
    if retained_ids:
        await clear_prices(connection, retained_ids)
    if changed_rows:
        await connection.execute(_UPSERT, list(changed_rows.values()))
    gallery_change_ids = await update_feed_galleries(connection, cars, photo_names)
    await update_listing_counts(connection, affected_dealer_ids | {dealer.id})
    await connection.execute(
        update(DealerRow).where(DealerRow.id == dealer.id).values(imported_at=imported_at)
    )
    changed_count = len((changed_rows.keys() | gallery_change_ids) - added_ids)
    return ListingChanges(
        added_count=len(added_ids),
        changed_count=changed_count,
        unchanged_count=len(cars) - len(added_ids) - changed_count,
        retained_count=len(retained_ids),
        delisted_count=len(delisted_ids),
    )
