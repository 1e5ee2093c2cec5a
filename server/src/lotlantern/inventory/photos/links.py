"""Writes which photos belong to which listing."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.database import copy_rows
from lotlantern.inventory.feed.cars import FeedCar
from lotlantern.inventory.models import PhotoRow, build_listing_id, is_any_of
from lotlantern.inventory.photos.collection import PhotoNames
from lotlantern.inventory.photos.storage import MAX_PHOTOS_PER_LISTING

# The source URL and the stored name of each photo, in gallery order.
PhotoLinks = list[tuple[str | None, str | None]]


async def load_links(
    connection: AsyncConnection, listing_ids: list[UUID], *, is_uploaded: bool
) -> defaultdict[UUID, PhotoLinks]:
    result = await connection.execute(
        select(PhotoRow.listing_id, PhotoRow.source_url, PhotoRow.name)
        .where(is_any_of(PhotoRow.listing_id, listing_ids), PhotoRow.is_uploaded == is_uploaded)
        .order_by(PhotoRow.position)
    )
    links: defaultdict[UUID, PhotoLinks] = defaultdict(list)
    for listing_id, source_url, name in result:
        links[listing_id].append((source_url, name))
    return links


async def replace_links(
    connection: AsyncConnection, links: dict[UUID, PhotoLinks], *, is_uploaded: bool
) -> None:
    await connection.execute(
        delete(PhotoRow).where(
            is_any_of(PhotoRow.listing_id, links), PhotoRow.is_uploaded == is_uploaded
        )
    )
    rows = [
        (listing_id, is_uploaded, position, name, source_url)
        for listing_id, listing_links in links.items()
        for position, (source_url, name) in enumerate(listing_links)
    ]
    await copy_rows(connection, PhotoRow.__table__, rows)


async def link_feed_photos(
    connection: AsyncConnection, cars: list[FeedCar], names: PhotoNames
) -> set[UUID]:
    """Replace the cars' feed photos, and return the ids of the listings whose photos changed."""
    links: dict[UUID, PhotoLinks] = {
        build_listing_id(car.vin): [
            (url, names[url]) for url in car.photo_urls[:MAX_PHOTOS_PER_LISTING] if url in names
        ]
        for car in cars
    }
    current_links = await load_links(connection, list(links), is_uploaded=False)
    changed_links = {
        listing_id: listing_links
        for listing_id, listing_links in links.items()
        if listing_links != current_links[listing_id]
    }
    await replace_links(connection, changed_links, is_uploaded=False)
    return set(changed_links)
