"""Imports a dealer's feed."""

import asyncio

from lotlantern.inventory.dealers import get_dealer, lock_inventory
from lotlantern.inventory.errors import FeedTooSmallError
from lotlantern.inventory.feed.cars import Feed, read_feed
from lotlantern.inventory.models import DealerRow
from lotlantern.inventory.photos.collection import ProgressCallback, collect_photos
from lotlantern.inventory.schemas import ImportSummary
from lotlantern.inventory.snapshot import apply_snapshot
from lotlantern.state import AppState

MAX_QUOTED_ROW_COUNT = 20


def check_feed_size(feed: Feed, dealer: DealerRow) -> None:
    """Refuse a feed that looks like a failed export. Only valid used cars count."""
    if feed.cars and 2 * len(feed.cars) >= dealer.listing_count:
        return
    if feed.row_count == 0:
        cause = "The file is empty."
    else:
        cause = (
            f"Only {len(feed.cars)} of the file's {feed.row_count} rows are valid used cars "
            f"({feed.new_car_count} new, {feed.sold_car_count} sold, {len(feed.bad_rows)} bad)."
        )
    lines = [
        f"{cause} The dealer's {dealer.listing_count} listings are unchanged. "
        "Force the import if the file is correct.",
        *(f"Line {row.line}: {row.cause}" for row in feed.bad_rows[:MAX_QUOTED_ROW_COUNT]),
    ]
    raise FeedTooSmallError("\n".join(lines))


async def import_feed(
    state: AppState,
    slug: str,
    data: bytes,
    *,
    is_forced: bool = False,
    report_progress: ProgressCallback | None = None,
) -> ImportSummary:
    """Replace the inventory of the dealer `slug` with the feed in `data`, in one transaction."""
    async with state.engine.connect() as connection:
        dealer = await get_dealer(connection, slug)
    feed = await asyncio.to_thread(read_feed, data)
    if not is_forced:
        check_feed_size(feed, dealer)
    photos = await collect_photos(state, feed.cars, dealer.photo_hosts, report_progress)
    async with state.engine.begin() as connection:
        await lock_inventory(connection)
        # The dealer and its inventory may have changed during the downloads.
        dealer = await get_dealer(connection, slug)
        if not is_forced:
            check_feed_size(feed, dealer)
        changes = await apply_snapshot(connection, dealer, feed, photos.names, state.clock())
    return ImportSummary(
        row_count=feed.row_count,
        imported_count=len(feed.cars),
        new_car_count=feed.new_car_count,
        sold_car_count=feed.sold_car_count,
        bad_rows=feed.bad_rows,
        listings=changes,
        photos=photos.build_summary(),
    )
