"""The job that deletes expired listings and the photo files that no listing uses."""

import asyncio
import re
from collections import defaultdict
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from lotlantern.database import is_any_of
from lotlantern.inventory.dealers import lock_inventory
from lotlantern.inventory.models import (
    EXPIRY_CUTOFF,
    DealerRow,
    ListingRow,
    PhotoRow,
    PhotoUrlRow,
)
from lotlantern.state import AppState

# An import stores its files before it commits the listings that use them.
PHOTO_GRACE_PERIOD = timedelta(hours=1)
_PHOTO_FILE_NAME = re.compile(r"([0-9a-f]{32})-(?:card|gallery)\.jpg(?:\.[0-9a-f]+\.tmp)?")


async def delete_expired_listings(engine: AsyncEngine, now: datetime) -> None:
    async with engine.begin() as connection:
        await lock_inventory(connection)
        dealer_ids = await connection.scalars(
            update(DealerRow)
            .where(DealerRow.imported_at < EXPIRY_CUTOFF)
            .values(imported_at=None, listing_count=0)
            .returning(DealerRow.id),
            {"now": now},
        )
        await connection.execute(
            delete(ListingRow).where(is_any_of(ListingRow.dealer_id, dealer_ids))
        )


def list_subdirectories(photo_directory: Path) -> list[Path]:
    return list(photo_directory.glob("[0-9a-f][0-9a-f]/"))


def group_files_by_name(subdirectory: Path) -> dict[str, list[Path]]:
    """Files that `store_photo` did not name are left out, so they are never deleted."""
    paths_by_name: defaultdict[str, list[Path]] = defaultdict(list)
    for path in subdirectory.iterdir():
        if match := _PHOTO_FILE_NAME.fullmatch(path.name):
            paths_by_name[match[1]].append(path)
    return paths_by_name


def delete_old_files(paths: list[Path]) -> None:
    cutoff = (datetime.now(UTC) - PHOTO_GRACE_PERIOD).timestamp()
    for path in paths:
        if path.exists() and path.stat().st_mtime < cutoff:
            path.unlink(missing_ok=True)


async def delete_unused_photos(engine: AsyncEngine, photo_directory: Path) -> None:
    for subdirectory in await asyncio.to_thread(list_subdirectories, photo_directory):
        paths_by_name = await asyncio.to_thread(group_files_by_name, subdirectory)
        async with engine.connect() as connection:
            used_names = await connection.scalars(
                select(PhotoRow.name).where(is_any_of(PhotoRow.name, paths_by_name)).distinct()
            )
        unused_names = paths_by_name.keys() - set(used_names)
        await asyncio.to_thread(
            delete_old_files, [path for name in unused_names for path in paths_by_name[name]]
        )


async def delete_unused_photo_urls(engine: AsyncEngine, now: datetime) -> None:
    async with engine.begin() as connection:
        await connection.execute(
            delete(PhotoUrlRow).where(
                PhotoUrlRow.downloaded_at < EXPIRY_CUTOFF,
                ~exists().where(PhotoRow.name == PhotoUrlRow.name),
            ),
            {"now": now},
        )


async def expire_listings(state: AppState) -> None:
    await delete_expired_listings(state.engine, state.clock())
    await delete_unused_photo_urls(state.engine, state.clock())
    await delete_unused_photos(state.engine, state.settings.photo_directory)
