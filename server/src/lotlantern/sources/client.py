"""HTTP access to the sources, with concurrency and size limits."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager, nullcontext
from contextvars import ContextVar
from dataclasses import dataclass
from io import BytesIO
from typing import IO

import httpx

from lotlantern.errors import UpstreamError, UpstreamTimeoutError
from lotlantern.settings import Settings

MAX_CONCURRENT_REQUESTS = 16
# The lower limits keep slots free when one API of a source hangs or /years fans out.
MAX_CONCURRENT_REQUESTS_PER_API = 14
MAX_CONCURRENT_BACKGROUND_REQUESTS = 12
DEFAULT_MAX_BODY_BYTES = 4_000_000

_is_background = ContextVar("is_background", default=False)


@contextmanager
def use_background_priority() -> Iterator[None]:
    """Make requests started in this block, or in its tasks, leave slots free for other requests."""
    token = _is_background.set(True)
    try:
        yield
    finally:
        _is_background.reset(token)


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
        self._background_slots = asyncio.Semaphore(MAX_CONCURRENT_BACKGROUND_REQUESTS)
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
        priority_slots = self._background_slots if _is_background.get() else nullcontext()
        async with priority_slots, self._slots_by_api[api], self._slots:
            yield


class Sources:
    def __init__(self, settings: Settings, http_client: httpx.AsyncClient) -> None:
        self.vpic = SourceClient("vPIC", settings.vpic_url, http_client)
        self.nhtsa = SourceClient("NHTSA", settings.nhtsa_url, http_client)
        self.nhtsa_files = SourceClient("NHTSA files", settings.nhtsa_files_url, http_client)
        self.epa = SourceClient("EPA", settings.epa_url, http_client)


def create_http_client(
    settings: Settings, transport: httpx.AsyncBaseTransport | None
) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        transport=transport,
        headers={"Accept": "application/json", "User-Agent": "LotLantern/1.0"},
        timeout=settings.fetch_timeout_seconds,
        limits=httpx.Limits(max_keepalive_connections=3 * MAX_CONCURRENT_REQUESTS),
    )
