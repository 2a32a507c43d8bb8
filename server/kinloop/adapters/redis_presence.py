"""Presence across processes. A connection expires unless its process keeps renewing it."""

import asyncio
from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from redis.asyncio import Redis

from kinloop.adapters.presence import MemoryPresenceStore
from kinloop.adapters.shared_redis import SharedRedis
from kinloop.clock import get_current_time

CONNECTION_LIFETIME_SECONDS = 60
RENEWAL_BATCH_SIZE = 500
# A sorted set of user ids, scored by the expiry time of the user's last connection.
USERS_KEY = "kinloop:presence"

# Sets the expiry time of one connection, and returns 1 if the user went online or offline.
# KEYS: the user's sorted set of connections, and USERS_KEY.
UPDATE_SCRIPT = """
local user_id, connection_id, expiry_time, now = ARGV[1], ARGV[2], ARGV[3], ARGV[4]
local was_online = tonumber(redis.call('ZSCORE', KEYS[2], user_id) or 0) > tonumber(now)
redis.call('ZADD', KEYS[1], expiry_time, connection_id)
redis.call('ZREMRANGEBYSCORE', KEYS[1], 0, now)
local last_expiry_time = redis.call('ZRANGE', KEYS[1], -1, -1, 'WITHSCORES')[2]
if last_expiry_time then
    redis.call('ZADD', KEYS[2], last_expiry_time, user_id)
    redis.call('EXPIRE', KEYS[1], math.ceil(last_expiry_time - now))
else
    redis.call('ZREM', KEYS[2], user_id)
end
return was_online == (last_expiry_time ~= nil) and 0 or 1
"""


class RedisPresenceStore:
    """While Redis is down, it answers from the connections of this process."""

    def __init__(self, redis: SharedRedis) -> None:
        self._redis = redis
        self._local_store = MemoryPresenceStore()
        self._update_script = redis.client.register_script(UPDATE_SCRIPT)
        # Updates reach Redis in the order of the local changes.
        self._update_lock = asyncio.Lock()

    async def add_connection(self, user_id: UUID, connection_id: str) -> bool:
        is_first_local = await self._local_store.add_connection(user_id, connection_id)
        changed_ids = await self._copy_connections([(user_id, connection_id)])
        return is_first_local if changed_ids is None else bool(changed_ids)

    async def remove_connection(self, user_id: UUID, connection_id: str) -> bool:
        is_last_local = await self._local_store.remove_connection(user_id, connection_id)
        changed_ids = await self._copy_connections([(user_id, connection_id)])
        return is_last_local if changed_ids is None else bool(changed_ids)

    async def filter_online_users(self, user_ids: Collection[UUID]) -> list[UUID]:
        if not user_ids:
            return []
        expiry_times = await self._redis.try_operation(
            lambda client: client.zmscore(USERS_KEY, [str(user_id) for user_id in user_ids])
        )
        if expiry_times is None:
            return await self._local_store.filter_online_users(user_ids)
        now = get_current_time().timestamp()
        return [
            user_id
            for user_id, expiry_time in zip(user_ids, expiry_times, strict=True)
            if (expiry_time or 0) > now
        ]

    async def renew_connections(self) -> list[UUID]:
        connections = self._local_store.list_connections()
        changed_ids = []
        for start in range(0, len(connections), RENEWAL_BATCH_SIZE):
            batch = connections[start : start + RENEWAL_BATCH_SIZE]
            changed_ids += await self._copy_connections(batch) or []
        return changed_ids + (await self._redis.try_operation(_pop_expired_users) or [])

    async def _copy_connections(self, connections: Sequence[tuple[UUID, str]]) -> list[UUID] | None:
        """Write the local state of `connections`, and return the users whose presence changed."""
        async with self._update_lock:
            return await self._redis.try_operation(partial(self._run_updates, connections))

    async def _run_updates(
        self, connections: Sequence[tuple[UUID, str]], client: Redis
    ) -> list[UUID]:
        now = get_current_time().timestamp()
        pipeline = client.pipeline(transaction=False)
        for user_id, connection_id in connections:
            is_open = self._local_store.has_connection(user_id, connection_id)
            expiry_time = now + CONNECTION_LIFETIME_SECONDS if is_open else 0
            await self._update_script(
                keys=[f"{USERS_KEY}:{user_id}", USERS_KEY],
                args=[str(user_id), connection_id, expiry_time, now],
                client=pipeline,
            )
        results = zip(connections, await pipeline.execute(), strict=True)
        return [user_id for (user_id, _), has_changed in results if has_changed]


async def _pop_expired_users(client: Redis) -> list[UUID]:
    now = get_current_time().timestamp()
    pipeline = client.pipeline()
    pipeline.zrangebyscore(USERS_KEY, 0, now)
    pipeline.zremrangebyscore(USERS_KEY, 0, now)
    user_ids, _ = await pipeline.execute()
    return [UUID(user_id.decode()) for user_id in user_ids]
