"""Sends pushes from a task of its own, so that a slow or failed relay delays no request."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress

import structlog

from kinloop.adapters.push import PushSender
from kinloop.repositories import notifications
from kinloop.services.notification_queue import NotificationEvent
from kinloop.services.push_batches import PushBatchService
from kinloop.services.unit_of_work import Runtime

BATCH_INTERVAL_SECONDS = 0.25
MAX_BATCH_SIZE = 2_000
SHUTDOWN_TIMEOUT_SECONDS = 5

logger = structlog.get_logger(__name__)


class NotificationDispatcher:
    """Sends one batch at a time, so that a cancellation follows the push that it cancels."""

    def __init__(self, runtime: Runtime, sender: PushSender) -> None:
        self._runtime = runtime
        self._queue = runtime.notification_queue
        self._sender = sender

    async def dispatch_events(self) -> None:
        while True:
            events = [await self._queue.get()]
            if self._queue.qsize() < MAX_BATCH_SIZE:
                await asyncio.sleep(BATCH_INTERVAL_SECONDS)
            events += self._queue.take_events(MAX_BATCH_SIZE)
            try:
                await self._send_batch(events)
            except Exception:
                logger.exception("notification_batch_failed", event_count=len(events))
            for _ in events:
                self._queue.task_done()

    async def _send_batch(self, events: Sequence[NotificationEvent]) -> None:
        async with self._runtime.open_unit_of_work() as work:
            pushes = await PushBatchService(work).create_pushes(events)
        if pushes and (invalid_tokens := await self._sender.send_pushes(pushes)):
            async with self._runtime.open_unit_of_work() as work:
                await notifications.delete_invalid_tokens(work.session, invalid_tokens)


@asynccontextmanager
async def run_notification_dispatcher(runtime: Runtime, sender: PushSender) -> AsyncIterator[None]:
    dispatcher = NotificationDispatcher(runtime, sender)
    task = asyncio.create_task(dispatcher.dispatch_events())
    try:
        yield
        with suppress(TimeoutError):
            await asyncio.wait_for(runtime.notification_queue.join(), SHUTDOWN_TIMEOUT_SECONDS)
    finally:
        task.cancel()
        await asyncio.wait([task])
