"""Remembers which photo each downloaded URL gave, so that no URL is downloaded twice."""

import asyncio

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from lotlantern.database import connect_without_transaction, is_any_of
from lotlantern.inventory.models import PhotoUrlRow
from lotlantern.inventory.photos.storage import touch_photo
from lotlantern.state import AppState

# The stored name of each URL; None if the URL returned an unusable file.
PhotoNames = dict[str, str | None]


async def load_known_names(state: AppState, urls: list[str]) -> PhotoNames:
    """Leave out a URL whose files are gone, so that it is downloaded again."""
    async with connect_without_transaction(state.engine) as connection:
        rows = await connection.execute(
            select(PhotoUrlRow.url, PhotoUrlRow.name).where(is_any_of(PhotoUrlRow.url, urls))
        )
    directory = state.settings.photo_directory
    return await asyncio.to_thread(
        lambda: {url: name for url, name in rows if name is None or touch_photo(directory, name)}
    )


async def save_known_name(state: AppState, url: str, name: str | None) -> None:
    values = {"url": url, "name": name, "downloaded_at": state.clock()}
    async with connect_without_transaction(state.engine) as connection:
        await connection.execute(
            insert(PhotoUrlRow)
            .values(values)
            .on_conflict_do_update(index_elements=[PhotoUrlRow.url], set_=values)
        )
