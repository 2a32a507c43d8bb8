import itertools
import math
import time
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import partial

from cachetools import TTLCache
from limits import RateLimitItem
from redis.asyncio import Redis

from kinloop.adapters.shared_redis import SharedRedis
from kinloop.config import Settings
from kinloop.exceptions import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    """A rule, declared beside the service that applies it."""

    name: str
    rate: RateLimitItem
    # Whether the processes count together. Otherwise each counts alone, without a round trip.
    is_shared: bool = True


class RateLimiter:
    """Counts in fixed windows: in Redis, or in this process while Redis is absent or down."""

    def __init__(self, settings: Settings, redis: SharedRedis | None) -> None:
        self._is_enabled = settings.rate_limits_enabled
        self._redis = redis
        # By window length. The memory storage of `limits` would scan every key on each use.
        self._counters: dict[int, TTLCache[tuple[str, str], Iterator[int]]] = {}

    async def enforce_limit(self, limit: RateLimit, key: object) -> None:
        """Count one use of `limit` by `key`, and raise RateLimitedError when it is exceeded."""
        [is_allowed] = await self.count_uses(limit, [key])
        if not is_allowed:
            raise RateLimitedError(limit.name)

    async def count_uses(self, limit: RateLimit, keys: Sequence[object]) -> list[bool]:
        """Count one use for each of `keys`, and return for each whether it is within `limit`."""
        if not self._is_enabled:
            return [True] * len(keys)
        if self._redis and limit.is_shared:
            results = await self._redis.try_operation(partial(_count_shared_uses, limit, keys))
            if results is not None:
                return results
        return [self._count_local_use(limit, key) <= limit.rate.amount for key in keys]

    def _count_local_use(self, limit: RateLimit, key: object) -> int:
        window_seconds = limit.rate.get_expiry()
        if window_seconds not in self._counters:
            self._counters[window_seconds] = TTLCache(math.inf, window_seconds, time.time)
        counters = self._counters[window_seconds]
        return next(counters.setdefault((limit.name, str(key)), itertools.count(1)))


async def _count_shared_uses(limit: RateLimit, keys: Sequence[object], client: Redis) -> list[bool]:
    """One round trip for all `keys`, where the Redis storage of `limits` makes one for each."""
    pipeline = client.pipeline()
    for key in keys:
        counter_key = f"kinloop:rate:{limit.name}:{key}"
        pipeline.set(counter_key, 0, ex=limit.rate.get_expiry(), nx=True)
        pipeline.incr(counter_key)
    use_counts = (await pipeline.execute())[1::2]
    return [use_count <= limit.rate.amount for use_count in use_counts]
