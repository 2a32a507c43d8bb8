from dataclasses import dataclass

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from kinloop.config import Settings
from kinloop.exceptions import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    """A rule, declared beside the service that applies it."""

    name: str
    rate: RateLimitItem


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._is_enabled = settings.rate_limits_enabled
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, limit: RateLimit, key: object) -> None:
        """Count one use of `limit` by `key`, and raise RateLimitedError when it is exceeded."""
        if self._is_enabled and not await self._limiter.hit(limit.rate, limit.name, str(key)):
            raise RateLimitedError(limit.name)
