"""Delivers events and session revocations to the sockets of one process, or of several."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

import orjson
import socketio
import structlog
from redis.exceptions import RedisError

from kinloop.adapters.shared_redis import (
    HEALTH_CHECK_SECONDS,
    RETRY_DELAY_SECONDS,
    TIMEOUT_SECONDS,
    SharedRedis,
)
from kinloop.metrics import REDIS_FAILURES
from kinloop.realtime.server import TextPacket

MAX_UNPUBLISHED_EVENT_COUNT = 10_000
MAX_EVENTS_PER_PUBLICATION = 100

logger = structlog.get_logger(__name__)


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    def __init__(self) -> None:
        super().__init__()
        self._rooms_by_sid: defaultdict[str, list[str | None]] = defaultdict(list)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        yield

    async def emit(
        self,
        event: str,
        data: object,
        namespace: str,
        room: str | list[str] | None = None,
        skip_sid: str | None = None,
        **_options: Any,
    ) -> None:
        """Encode once, and start no task. Callbacks and a list in `skip_sid` are not supported."""
        participants = self.get_participants(namespace, room)
        self.server.write_packet(
            TextPacket(socketio.packet.EVENT, [event, data], namespace),
            [eio_sid for sid, eio_sid in participants if sid != skip_sid],
        )

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self._rooms_by_sid[sid].append(room)

    def basic_disconnect(self, sid: str, namespace: str, **_options: Any) -> None:
        """Leave the socket's rooms, for which the default searches the rooms of every socket."""
        for room in self._rooms_by_sid.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        for pending_sids in (self.pending_connect, self.pending_disconnect):
            if sid in pending_sids.get(namespace, ()):
                pending_sids[namespace].remove(sid)

    async def close_room(self, room: str | None, namespace: str) -> None:
        """Disconnect the room's sockets, which the default only removes. None is every socket."""
        for sid, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(sid, ignore_queue=True)


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Publishes from a queue, so that neither a slow nor a stopped Redis delays a request."""

    def __init__(self, redis: SharedRedis) -> None:
        # A channel spans all databases of a Redis, so its name has the database number.
        database_number = redis.client.connection_pool.connection_kwargs.get("db", 0)
        socketio.AsyncRedisManager.__init__(
            self,
            redis.url,
            channel=f"kinloop:event-lists:{database_number}",
            redis_options={
                "socket_timeout": TIMEOUT_SECONDS,
                "socket_connect_timeout": TIMEOUT_SECONDS,
            },
        )
        self._shared_redis = redis
        self._unpublished: asyncio.Queue[Any] = asyncio.Queue(MAX_UNPUBLISHED_EVENT_COUNT)
        self._has_subscribed = asyncio.Event()
        self._disconnection_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Subscribe before the first socket connects. The server also starts without Redis."""
        self.server.manager_initialized = True
        self.initialize()
        publisher_task = asyncio.create_task(self._publish_queue())
        with suppress(TimeoutError):
            await asyncio.wait_for(self._has_subscribed.wait(), TIMEOUT_SECONDS)
        yield
        with suppress(TimeoutError):
            await asyncio.wait_for(self._unpublished.join(), TIMEOUT_SECONDS)
        tasks = [publisher_task, self.thread]
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        if self.redis:
            await self.redis.aclose()

    async def _publish(self, data: object) -> None:
        if self._unpublished.full():
            # The oldest is dropped, so that no event is delivered without those that follow it.
            self._unpublished.get_nowait()
            self._unpublished.task_done()
        self._unpublished.put_nowait(data)

    async def _publish_queue(self) -> None:
        """Publish the waiting events as one list: a Redis message costs more than an event."""
        while True:
            events = [await self._unpublished.get()]
            while not self._unpublished.empty() and len(events) < MAX_EVENTS_PER_PUBLICATION:
                events.append(self._unpublished.get_nowait())
            # The library logs a failure and returns None.
            while await super()._publish(events) is None:
                REDIS_FAILURES.inc()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            for _ in events:
                self._unpublished.task_done()

    async def _listen(self) -> AsyncIterator[object]:
        """Replaces the library's loop, which does not report that it has subscribed again."""
        while True:
            try:
                async with self._shared_redis.client.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await subscription.get_message(timeout=HEALTH_CHECK_SECONDS)
                        if message and message["type"] == "message":
                            for event in orjson.loads(message["data"]):
                                yield event
                        elif message and message["type"] == "subscribe":
                            self._handle_subscription()
            except RedisError:
                REDIS_FAILURES.inc()
                logger.exception("redis_subscription_failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    def _handle_subscription(self) -> None:
        """Open sockets can have missed events. Their apps synchronize when they reconnect."""
        self._has_subscribed.set()
        # In a task, because Redis drops a subscriber that stops reading for long.
        task = asyncio.create_task(LocalManager.close_room(self, None, "/"))
        self._disconnection_tasks.add(task)
        task.add_done_callback(self._disconnection_tasks.discard)


def create_client_manager(redis: SharedRedis | None) -> LocalManager:
    return RedisManager(redis) if redis else LocalManager()
