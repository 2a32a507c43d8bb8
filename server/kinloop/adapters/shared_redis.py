"""The Redis that several server processes share. Nothing in it has to survive a restart."""

import time
from collections.abc import Awaitable, Callable
from typing import TypeVar

import structlog
from pydantic import RedisDsn
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from kinloop.metrics import REDIS_FAILURES

TIMEOUT_SECONDS = 2
RETRY_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 10

Result = TypeVar("Result")

logger = structlog.get_logger(__name__)


class SharedRedis:
    def __init__(self, url: RedisDsn) -> None:
        self.url = str(url)
        pool = BlockingConnectionPool.from_url(
            self.url,
            timeout=TIMEOUT_SECONDS,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
            # One immediate retry replaces a pooled connection that Redis has closed.
            retry=Retry(NoBackoff(), retries=1),
        )
        self.client = Redis.from_pool(pool)
        self._retry_time = 0.0

    async def try_operation(self, operation: Callable[[Redis], Awaitable[Result]]) -> Result | None:
        """Return None if Redis is unavailable, so that the caller uses its process's own state.

        After a failure, calls return None at once for a while instead of each timing out.
        """
        start_time = time.monotonic()
        if start_time < self._retry_time:
            return None
        try:
            return await operation(self.client)
        except RedisError:
            REDIS_FAILURES.inc()
            logger.exception("redis_operation_failed")
            failure_time = time.monotonic()
            # A Redis that times out takes at most a tenth of the caller's time.
            delay_seconds = max(RETRY_DELAY_SECONDS, 10 * (failure_time - start_time))
            self._retry_time = failure_time + delay_seconds
            return None

    async def claim_key(self, key: str, *, lifetime_seconds: int) -> bool:
        """Return False if another process has claimed `key`, and True while Redis is down."""

        async def set_key(client: Redis) -> bool:
            return bool(await client.set(f"kinloop:claim:{key}", 1, ex=lifetime_seconds, nx=True))

        return await self.try_operation(set_key) is not False
