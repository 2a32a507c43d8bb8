"""What a service works with: one transaction, the adapters, and effects that follow the commit."""

from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kinloop.adapters import Adapters
from kinloop.config import Settings
from kinloop.schemas.common import Schema
from kinloop.schemas.events import ServerEventName
from kinloop.services.notification_queue import NotificationEvent, NotificationQueue

logger = structlog.get_logger(__name__)


class EventPublisher(Protocol):
    async def publish_event(
        self,
        name: ServerEventName,
        body: Schema,
        user_ids: Collection[UUID],
        *,
        skipped_connection_id: str | None = None,
    ) -> None:
        """Send the event to every connected device of `user_ids`, but the skipped one."""

    async def close_sessions(self, session_ids: Collection[UUID]) -> None:
        """Disconnect the sockets of `session_ids`."""


@dataclass(frozen=True)
class Runtime:
    """The objects that live as long as the process."""

    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    events: EventPublisher
    notification_queue: NotificationQueue = field(default_factory=NotificationQueue)

    def enqueue_notification(self, event: NotificationEvent) -> None:
        """Hand a committed event to the notification dispatcher, unless push is off."""
        if self.adapters.push_sender:
            self.notification_queue.add_event(event)

    @asynccontextmanager
    async def open_unit_of_work(self) -> AsyncIterator["UnitOfWork"]:
        """Commit when the block ends, or roll back when it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            work = UnitOfWork(self, session)
            yield work
            await work.commit()


class UnitOfWork:
    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self._callbacks: list[Callable[[], Awaitable[object]]] = []

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self._callbacks.append(callback)

    def publish_event(
        self, name: ServerEventName, body: Schema, user_ids: Collection[UUID]
    ) -> None:
        """Publish after the commit, so that a recipient who fetches finds the change."""
        self.run_after_commit(lambda: self.runtime.events.publish_event(name, body, user_ids))

    def enqueue_notification(self, event: NotificationEvent) -> None:
        async def enqueue_event() -> None:
            self.runtime.enqueue_notification(event)

        self.run_after_commit(enqueue_event)

    async def commit(self) -> None:
        """Commit and release the connection. A service calls this itself before slow work."""
        await self.session.commit()
        callbacks, self._callbacks = self._callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                # The change is stored, so the request has succeeded.
                logger.exception("after_commit_callback_failed")


class Service:
    """The base of every service. Services that share `work` share its transaction."""

    def __init__(self, work: UnitOfWork) -> None:
        self.work = work
        self.session = work.session
        self.settings = work.runtime.settings
        self.adapters = work.runtime.adapters
