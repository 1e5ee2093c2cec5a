"""Limits requests per client address. Each worker counts in its own memory."""

import math
import time

from fastapi import Request
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from lotlantern.errors import ApiError


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded for {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds

    def build_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class RateLimiter:
    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    async def check_request(self, request: Request) -> None:
        address = request.client.host if request.client else ""
        if not await self._strategy.hit(self._limit, address):
            window = await self._strategy.get_window_stats(self._limit, address)
            raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))
