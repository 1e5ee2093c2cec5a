"""HTTP access to the sources, with concurrency and size limits."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from io import BytesIO
from typing import IO

import httpx

from lotlantern.errors import UpstreamError, UpstreamTimeoutError
from lotlantern.priority import BackgroundLimit
from lotlantern.settings import Settings

MAX_CONCURRENT_REQUESTS = 16
# The lower limits keep slots free when one API of a source hangs or /years fans out.
MAX_CONCURRENT_REQUESTS_PER_API = 14
MAX_CONCURRENT_BACKGROUND_REQUESTS = 12
DEFAULT_MAX_BODY_BYTES = 4_000_000


@dataclass(frozen=True)
class SourceResponse:
    status_code: int
    body: bytes


class SourceClient:
    """One source. Error messages never hold the URL, which may contain part of a VIN."""

    def __init__(self, name: str, base_url: str, http_client: httpx.AsyncClient) -> None:
        self.name = name
        self._base_url = base_url.rstrip("/")
        self._http_client = http_client
        self._slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._background_limit = BackgroundLimit(MAX_CONCURRENT_BACKGROUND_REQUESTS)
        self._slots_by_api: dict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(MAX_CONCURRENT_REQUESTS_PER_API)
        )

    async def get(
        self,
        path: str,
        parameters: Mapping[str, str | int] | None = None,
        max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
    ) -> SourceResponse:
        buffer = BytesIO()
        status_code = await self.download(path, buffer, max_body_bytes, parameters)
        return SourceResponse(status_code, buffer.getvalue())

    async def download(
        self,
        path: str,
        file: IO[bytes],
        max_body_bytes: int,
        parameters: Mapping[str, str | int] | None = None,
    ) -> int:
        """Write the response body to `file` and return the status code."""
        try:
            async with (
                self._acquire_slot(api=path.split("/")[1]),
                self._http_client.stream(
                    "GET", self._base_url + path, params=parameters
                ) as response,
            ):
                async for chunk in response.aiter_bytes():
                    file.write(chunk)
                    if file.tell() > max_body_bytes:
                        raise UpstreamError(f"{self.name} body exceeds {max_body_bytes} bytes")
                return response.status_code
        except httpx.TimeoutException as error:
            raise UpstreamTimeoutError(f"{self.name} raised {type(error).__name__}") from error
        except httpx.HTTPError as error:
            raise UpstreamError(f"{self.name} raised {type(error).__name__}") from error

    @asynccontextmanager
    async def _acquire_slot(self, api: str) -> AsyncIterator[None]:
        async with self._background_limit.acquire(), self._slots_by_api[api], self._slots:
            yield


@dataclass(frozen=True)
class Sources:
    vpic: SourceClient
    nhtsa: SourceClient
    nhtsa_files: SourceClient
    epa: SourceClient


@asynccontextmanager
async def open_sources(
    settings: Settings, transport: httpx.AsyncBaseTransport | None
) -> AsyncIterator[Sources]:
    """Each source has its own pool, because httpx scans a whole pool for every request."""
    async with AsyncExitStack() as stack:

        async def open_client(name: str, base_url: str) -> SourceClient:
            http_client = httpx.AsyncClient(
                transport=transport,
                headers={"Accept": "application/json", "User-Agent": "LotLantern/1.0"},
                timeout=settings.fetch_timeout_seconds,
            )
            return SourceClient(name, base_url, await stack.enter_async_context(http_client))

        yield Sources(
            vpic=await open_client("vPIC", settings.vpic_url),
            nhtsa=await open_client("NHTSA", settings.nhtsa_url),
            nhtsa_files=await open_client("NHTSA files", settings.nhtsa_files_url),
            epa=await open_client("EPA", settings.epa_url),
        )
