"""Photos that the operator uploads. They precede a listing's feed photos and survive imports."""

import asyncio
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.inventory.dealers import lock_inventory
from lotlantern.inventory.errors import InvalidPhotoError, UnknownListingError
from lotlantern.inventory.models import MAX_PHOTOS_PER_LISTING, ListingRow, build_listing_id
from lotlantern.inventory.photos.galleries import load_galleries, replace_galleries
from lotlantern.inventory.photos.storage import MAX_PHOTO_BYTES, store_photo
from lotlantern.inventory.schemas import UploadSummary
from lotlantern.state import AppState


async def get_listing_id(connection: AsyncConnection, vin: str) -> UUID:
    listing_id = build_listing_id(vin.upper())
    if not await connection.scalar(select(exists().where(ListingRow.id == listing_id))):
        raise UnknownListingError("No listing has this VIN. Import the dealer's feed first.")
    return listing_id


def check_photo_count(photo_count: int) -> None:
    if photo_count > MAX_PHOTOS_PER_LISTING:
        raise InvalidPhotoError(f"A listing takes at most {MAX_PHOTOS_PER_LISTING} uploads.")


async def store_upload(state: AppState, file: UploadFile) -> str:
    data = await file.read(MAX_PHOTO_BYTES + 1)
    try:
        return await asyncio.to_thread(store_photo, state.settings.photo_directory, data)
    except InvalidPhotoError as error:
        raise InvalidPhotoError(f"{file.filename} is {error}. No photo was added.") from error


async def add_uploads(state: AppState, vin: str, files: list[UploadFile]) -> UploadSummary:
    """Append all of `files` to the listing's uploads, or none. A repeated photo is kept once."""
    check_photo_count(len(files))
    new_names = [await store_upload(state, file) for file in files]
    async with state.engine.begin() as connection:
        await lock_inventory(connection)
        listing_id = await get_listing_id(connection, vin)
        galleries = await load_galleries(connection, [listing_id], is_uploaded=True)
        names = list(dict.fromkeys(galleries[listing_id] + new_names))
        check_photo_count(len(names))
        await replace_galleries(connection, {listing_id: names}, is_uploaded=True)
    return UploadSummary(listing_id=str(listing_id), uploaded_photo_count=len(names))


async def remove_uploads(state: AppState, vin: str) -> UploadSummary:
    async with state.engine.begin() as connection:
        await lock_inventory(connection)
        listing_id = await get_listing_id(connection, vin)
        await replace_galleries(connection, {listing_id: []}, is_uploaded=True)
    return UploadSummary(listing_id=str(listing_id), uploaded_photo_count=0)
