"""Writes which photos belong to which listing."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.database import copy_rows, is_any_of
from lotlantern.inventory.feed.cars import FeedCar
from lotlantern.inventory.models import PhotoRow
from lotlantern.inventory.photos.known_urls import PhotoNames

# The photo names of each listing id, in gallery order.
Galleries = dict[UUID, list[str]]


async def load_galleries(
    connection: AsyncConnection, listing_ids: list[UUID], *, is_uploaded: bool
) -> Galleries:
    rows = await connection.execute(
        select(PhotoRow.listing_id, PhotoRow.name)
        .where(is_any_of(PhotoRow.listing_id, listing_ids), PhotoRow.is_uploaded == is_uploaded)
        .order_by(PhotoRow.position)
    )
    galleries: Galleries = defaultdict(list)
    for listing_id, name in rows:
        galleries[listing_id].append(name)
    return galleries


async def replace_galleries(
    connection: AsyncConnection, galleries: Galleries, *, is_uploaded: bool
) -> None:
    await connection.execute(
        delete(PhotoRow).where(
            is_any_of(PhotoRow.listing_id, galleries), PhotoRow.is_uploaded == is_uploaded
        )
    )
    rows = (
        (listing_id, is_uploaded, position, name)
        for listing_id, names in galleries.items()
        for position, name in enumerate(names)
    )
    await copy_rows(connection, PhotoRow.__table__, rows)


async def update_feed_galleries(
    connection: AsyncConnection, cars: dict[UUID, FeedCar], names: PhotoNames
) -> set[UUID]:
    """Replace the cars' feed photos, and return the ids of the listings whose photos changed."""
    current = await load_galleries(connection, list(cars), is_uploaded=False)
    changed = {
        listing_id: gallery
        for listing_id, car in cars.items()
        if (gallery := list(filter(None, map(names.get, car.photo_urls)))) != current[listing_id]
    }
    await replace_galleries(connection, changed, is_uploaded=False)
    return set(changed)
