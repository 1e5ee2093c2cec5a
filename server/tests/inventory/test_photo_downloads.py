import shutil

import httpx
import pytest

from lotlantern.inventory.photos import collection, download
from tests.handlers import hang
from tests.inventory.factories import build_car, build_image, get_only_listing, import_cars

PHOTO_URL = "https://photos.test/1.jpg"


def serve(upstream, path, status_code=200, **response):
    upstream.add_handler(path, lambda _: httpx.Response(status_code, **response))


async def import_photos(state, *urls):
    return (await import_cars(state, [build_car(Photos="|".join(urls))])).photos


async def test_photo_is_served_in_two_sizes_with_immutable_caching(state, client, upstream):
    serve(upstream, "/1.jpg", content=build_image())

    await import_photos(state, PHOTO_URL)

    listing = await get_only_listing(client)
    for path in (listing["cardPhoto"], *listing["photos"]):
        response = await client.get(path)
        assert response.headers["Content-Type"] == "image/jpeg"
        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_absent_photo_is_not_found_before_any_is_stored(client):
    assert (await client.get("/photos/ab/absent.jpg")).status_code == 404


@pytest.mark.parametrize("content", [build_image(), b"<html>"], ids=["image", "unusable file"])
async def test_second_import_downloads_nothing(state, upstream, content):
    serve(upstream, "/1.jpg", content=content)
    await import_photos(state, PHOTO_URL)

    await import_photos(state, PHOTO_URL)

    assert len(upstream.requests) == 1


async def test_failed_download_keeps_the_listing_and_its_other_photos(state, client, upstream):
    serve(upstream, "/1.jpg", 500)
    serve(upstream, "/2.jpg", content=build_image())

    summary = await import_photos(state, PHOTO_URL, "https://photos.test/2.jpg")

    assert len((await get_only_listing(client))["photos"]) == 1
    assert summary.failure_counts == {"HTTP 500": 1}


async def test_failed_download_is_tried_again(state, upstream):
    serve(upstream, "/1.jpg", 503)
    await import_photos(state, PHOTO_URL)
    serve(upstream, "/1.jpg", content=build_image())

    assert (await import_photos(state, PHOTO_URL)).downloaded_count == 1


async def test_photo_whose_files_are_gone_is_downloaded_again(state, settings, upstream):
    serve(upstream, "/1.jpg", content=build_image())
    await import_photos(state, PHOTO_URL)
    shutil.rmtree(settings.photo_directory)

    assert (await import_photos(state, PHOTO_URL)).downloaded_count == 1


@pytest.mark.parametrize(
    "url",
    [
        "https://other.test/1.jpg",
        "https://cdn.photos.test/1.jpg",
        "https://photos.test.other.test/1.jpg",
        "https://photos.test@other.test/1.jpg",
        "https://photos.test:8443/1.jpg",
        "https://photos.test:port/1.jpg",
        f"https://photos.test/{'a' * 3000}.jpg",
    ],
    ids=lambda url: url[:40],
)
async def test_url_outside_the_registered_hosts_is_not_requested(state, upstream, url):
    summary = await import_photos(state, url)

    assert (upstream.requests, sum(summary.failure_counts.values())) == ([], 1)


async def test_redirect_within_the_registered_hosts_is_followed(state, upstream):
    serve(upstream, "/1.jpg", 302, headers={"Location": "/2.jpg"})
    serve(upstream, "/2.jpg", content=build_image())

    assert (await import_photos(state, PHOTO_URL)).downloaded_count == 1


@pytest.mark.parametrize(
    ("location", "cause", "request_count"),
    [
        ("https://other.test/2.jpg", "host other.test is not registered", 1),
        ("ftp://photos.test/2.jpg", "not an http or https URL on the default port", 1),
        (PHOTO_URL, "more than 3 redirects", 4),
    ],
)
async def test_other_redirects_fail(state, upstream, location, cause, request_count):
    serve(upstream, "/1.jpg", 302, headers={"Location": location})

    summary = await import_photos(state, PHOTO_URL)

    assert (summary.failure_counts, len(upstream.requests)) == ({cause: 1}, request_count)


async def test_endless_body_is_cut_off(state, upstream):
    async def stream_forever():
        while True:
            yield bytes(1_000_000)

    serve(upstream, "/1.jpg", content=stream_forever())

    summary = await import_photos(state, PHOTO_URL)

    assert summary.failure_counts == {"larger than 15,000,000 bytes": 1}


async def test_only_the_first_thirty_photos_are_downloaded(state, upstream):
    serve(upstream, ".jpg", content=build_image())

    await import_photos(state, *(f"https://photos.test/{index}.jpg" for index in range(40)))

    assert len(upstream.requests) == 30


async def test_hanging_download_times_out(state, upstream, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT_SECONDS", 0)
    upstream.add_handler("/1.jpg", hang)

    assert (await import_photos(state, PHOTO_URL)).failure_counts == {"TimeoutError": 1}


async def test_slow_host_postpones_photos_but_not_the_listing(state, client, upstream, monkeypatch):
    monkeypatch.setattr(collection, "COLLECTION_TIMEOUT_SECONDS", 0)
    upstream.add_handler("/1.jpg", hang)

    summary = await import_photos(state, PHOTO_URL)

    assert summary.failure_counts == {"postponed to the next import": 1}
    assert (await get_only_listing(client))["price"] == 13450
