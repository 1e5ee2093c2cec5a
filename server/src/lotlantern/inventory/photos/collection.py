"""Collects the photos of a feed: reuses the stored ones and downloads the rest."""

import asyncio
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from itertools import chain, zip_longest

import httpx

from lotlantern.inventory.errors import InvalidPhotoError
from lotlantern.inventory.feed.cars import FeedCar
from lotlantern.inventory.photos.download import (
    DownloadError,
    check_photo_url,
    create_photo_client,
    download_photo,
)
from lotlantern.inventory.photos.known_urls import PhotoNames, load_known_names, save_known_name
from lotlantern.inventory.photos.storage import store_photo
from lotlantern.inventory.schemas import PhotoSummary
from lotlantern.state import AppState

DOWNLOAD_CONCURRENCY = 8
# A slow photo host must not hold back the prices. The next import resumes the downloads.
COLLECTION_TIMEOUT_SECONDS = 900

# Receives the number of finished downloads and their total.
ProgressCallback = Callable[[int, int], None]


@dataclass
class PhotoCollection:
    names: PhotoNames = field(default_factory=dict)
    downloaded_count: int = 0
    reused_count: int = 0
    failure_counts: Counter[str] = field(default_factory=Counter)

    def build_summary(self) -> PhotoSummary:
        return PhotoSummary(
            downloaded_count=self.downloaded_count,
            reused_count=self.reused_count,
            failure_counts=self.failure_counts,
        )


def list_permitted_urls(
    cars: list[FeedCar], photo_hosts: list[str], collection: PhotoCollection
) -> list[str]:
    """Return the URLs on registered hosts, every car's first photo before any car's second."""
    columns = zip_longest(*(car.photo_urls for car in cars))
    permitted_urls = []
    for url in dict.fromkeys(filter(None, chain.from_iterable(columns))):
        try:
            check_photo_url(url, photo_hosts)
            permitted_urls.append(url)
        except DownloadError as error:
            collection.failure_counts[str(error)] += 1
    return permitted_urls


async def add_photo(
    state: AppState,
    client: httpx.AsyncClient,
    url: str,
    photo_hosts: list[str],
    collection: PhotoCollection,
) -> None:
    try:
        data = await download_photo(client, url, photo_hosts)
        name = await asyncio.to_thread(store_photo, state.settings.photo_directory, data)
    except InvalidPhotoError as error:
        collection.names[url] = None
        collection.failure_counts[str(error)] += 1
    except DownloadError as error:
        collection.failure_counts[str(error)] += 1
    except OSError as error:
        collection.failure_counts[f"PHOTO_DIRECTORY is not writable: {error.strerror}"] += 1
    else:
        collection.names[url] = name
        collection.downloaded_count += 1
    if url in collection.names:
        await save_known_name(state, url, collection.names[url])


async def download_photos(
    state: AppState,
    urls: list[str],
    photo_hosts: list[str],
    collection: PhotoCollection,
    report_progress: ProgressCallback | None,
) -> None:
    finished_count = 0

    async def run_worker(client: httpx.AsyncClient, pending_urls: Iterator[str]) -> None:
        nonlocal finished_count
        for url in pending_urls:
            await add_photo(state, client, url, photo_hosts, collection)
            finished_count += 1
            if report_progress:
                report_progress(finished_count, len(urls))

    pending_urls = iter(urls)
    try:
        async with (
            create_photo_client(state.transport) as client,
            asyncio.timeout(COLLECTION_TIMEOUT_SECONDS),
            asyncio.TaskGroup() as workers,
        ):
            for _ in range(DOWNLOAD_CONCURRENCY):
                workers.create_task(run_worker(client, pending_urls))
    except TimeoutError:
        collection.failure_counts["postponed to the next import"] = len(urls) - finished_count


async def collect_photos(
    state: AppState,
    cars: list[FeedCar],
    photo_hosts: list[str],
    report_progress: ProgressCallback | None,
) -> PhotoCollection:
    collection = PhotoCollection()
    urls = await asyncio.to_thread(list_permitted_urls, cars, photo_hosts, collection)
    collection.names = await load_known_names(state, urls)
    collection.reused_count = sum(name is not None for name in collection.names.values())
    if unusable_count := len(collection.names) - collection.reused_count:
        collection.failure_counts["unusable in an earlier import"] = unusable_count
    if missing_urls := [url for url in urls if url not in collection.names]:
        await download_photos(state, missing_urls, photo_hosts, collection, report_progress)
    return collection
