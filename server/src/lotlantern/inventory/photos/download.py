"""Downloads one photo, from registered hosts only."""

import asyncio
from collections.abc import Collection

import httpx

from lotlantern.inventory.errors import InvalidPhotoError
from lotlantern.inventory.photos.storage import MAX_PHOTO_BYTES

DOWNLOAD_TIMEOUT_SECONDS = 20
MAX_REDIRECT_COUNT = 3
# A URL is a key of a btree index, whose entries hold about 2,700 bytes.
MAX_URL_BYTES = 2_000


class DownloadError(Exception):
    """A failure that may be temporary, so the next import tries the URL again."""


def create_photo_client(transport: httpx.AsyncBaseTransport | None) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        transport=transport,
        timeout=DOWNLOAD_TIMEOUT_SECONDS,
        headers={"Accept-Encoding": "identity", "User-Agent": "LotLantern"},
    )


def check_photo_url(url: str, photo_hosts: Collection[str]) -> None:
    if len(url.encode()) > MAX_URL_BYTES:
        raise DownloadError(f"URL longer than {MAX_URL_BYTES:,} bytes")
    try:
        parsed = httpx.URL(url)
        host = parsed.host
    except (httpx.InvalidURL, UnicodeError) as error:
        raise DownloadError("malformed URL") from error
    if host not in photo_hosts:
        raise DownloadError(f"host {host} is not registered")
    if parsed.scheme not in ("http", "https") or parsed.port is not None:
        raise DownloadError("not an http or https URL on the default port")


async def read_body(response: httpx.Response) -> bytes:
    if response.status_code != httpx.codes.OK:
        raise DownloadError(f"HTTP {response.status_code}")
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_PHOTO_BYTES:
            raise InvalidPhotoError(f"larger than {MAX_PHOTO_BYTES:,} bytes")
    return bytes(body)


async def follow_redirects(
    client: httpx.AsyncClient, url: str, photo_hosts: Collection[str]
) -> bytes:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        check_photo_url(url, photo_hosts)
        async with client.stream("GET", url) as response:
            if response.next_request is None:
                return await read_body(response)
            url = str(response.next_request.url)
    raise DownloadError(f"more than {MAX_REDIRECT_COUNT} redirects")


async def download_photo(
    client: httpx.AsyncClient, url: str, photo_hosts: Collection[str]
) -> bytes:
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
            return await follow_redirects(client, url, photo_hosts)
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError, TimeoutError) as error:
        raise DownloadError(type(error).__name__) from error
