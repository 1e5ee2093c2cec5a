import os

import httpx
from sqlalchemy import select

from lotlantern.inventory.expiry import expire_listings
from lotlantern.inventory.models import ListingRow, PhotoUrlRow
from lotlantern.inventory.photos.storage import store_photo
from tests.inventory.factories import build_car, build_cars, build_image, build_vin, import_cars


async def import_car_with_photo(state, upstream, serial_number, color):
    upstream.add_handler(f"/{color}", lambda _: httpx.Response(200, content=build_image(color)))
    car = build_car(serial_number, Photos=f"https://photos.test/{color}")
    await import_cars(state, [car], f"dealer-{serial_number}")


def list_files(settings):
    return {path for path in settings.photo_directory.rglob("*") if path.is_file()}


def make_files_old(settings):
    for path in list_files(settings):
        os.utime(path, (0, 0))


async def test_job_deletes_only_expired_listings_and_their_photos(state, settings, upstream, clock):
    await import_car_with_photo(state, upstream, 1, "red")
    expired_files = list_files(settings)
    clock.advance(days=15)
    await import_car_with_photo(state, upstream, 2, "blue")
    current_files = list_files(settings) - expired_files
    make_files_old(settings)

    await expire_listings(state)

    async with state.engine.connect() as connection:
        assert list(await connection.scalars(select(ListingRow.vin))) == [build_vin(2)]
        assert list(await connection.scalars(select(PhotoUrlRow.url))) == [
            "https://photos.test/blue"
        ]
    assert list_files(settings) == current_files


async def test_job_keeps_the_files_of_an_import_in_progress(state, settings):
    store_photo(settings.photo_directory, build_image())

    await expire_listings(state)

    assert len(list_files(settings)) == 2


async def test_job_keeps_files_that_it_did_not_write(state, settings):
    path = settings.photo_directory / "ab" / "notes.txt"
    path.parent.mkdir(parents=True)
    path.touch()
    make_files_old(settings)

    await expire_listings(state)

    assert path.exists()


async def test_expired_dealer_may_return_with_a_small_feed(state, clock):
    await import_cars(state, build_cars(5))
    clock.advance(days=15)
    await expire_listings(state)

    assert (await import_cars(state, [build_car()])).listings.added_count == 1
