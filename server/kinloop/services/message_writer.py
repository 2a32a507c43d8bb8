"""Stores the sent messages of each conversation in arrival order."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import asyncpg
from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ServiceUnavailableError
from kinloop.repositories import message_reads
from kinloop.repositories.message_batch_statement import Rejection
from kinloop.repositories.message_batches import MessageDraft
from kinloop.repositories.search_terms import build_search_vector
from kinloop.schemas.messages import MessageResponse, SendMessageRequest
from kinloop.services.batch_writer import BatchWriter
from kinloop.services.send_errors import create_send_error
from kinloop.services.send_queue import PendingSend, SendQueue
from kinloop.services.sessions import AuthenticatedUser
from kinloop.services.unit_of_work import Runtime

MAX_QUEUE_LENGTH = 10_000
LOCK_TIMEOUT_MS = 25
MESSAGE_LIMIT = RateLimit("messages", parse("1200/minute"))
# PostgreSQL shows these as `application_name`.
WRITER_NAME = "kinloop message writer"
DEFERRED_WRITER_NAME = "kinloop deferred message writer"


class MessageWriter:
    """One per process.

    A send whose rows stay locked, as during an erasure, moves to a second queue that waits for
    locks. Other conversations are therefore not delayed.
    """

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._writer = BatchWriter(runtime, name=WRITER_NAME, lock_timeout_ms=LOCK_TIMEOUT_MS)
        self._queue = SendQueue(self._process_batch)
        self._deferred_writer = BatchWriter(runtime, name=DEFERRED_WRITER_NAME, lock_timeout_ms=0)
        self._deferred_queue = SendQueue(self._deferred_writer.write_batch)

    async def send_message(
        self,
        request: SendMessageRequest,
        sender: AuthenticatedUser,
        connection_id: str,
        *,
        is_forwarded: bool = False,
    ) -> MessageResponse:
        """Return the committed message. It is queued before the first await, to keep the order."""
        if len(self._queue) + len(self._deferred_queue) >= MAX_QUEUE_LENGTH:
            raise ServiceUnavailableError("overloaded", "The message queue is full")
        draft = _create_draft(request, sender, is_forwarded=is_forwarded)
        send = PendingSend(draft, connection_id, asyncio.get_running_loop().create_future())
        self._queue.add_send(send)

        outcome = await send.outcome
        if isinstance(outcome, MessageResponse):
            return outcome
        if outcome == Rejection.DUPLICATE_ID:
            async with self._runtime.open_unit_of_work() as work:
                stored = await message_reads.find_sent_message(work.session, request.id, sender.id)
            if stored:
                return stored
        raise create_send_error(outcome)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        queues = (self._queue, self._deferred_queue)
        tasks = [asyncio.create_task(queue.process_batches()) for queue in queues]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
            self._writer.connection.close()
            self._deferred_writer.connection.close()

    async def _process_batch(self, batch: Sequence[PendingSend]) -> None:
        await self._apply_rate_limit(batch)
        await self._write_or_defer(batch)

    async def _apply_rate_limit(self, batch: Sequence[PendingSend]) -> None:
        """Only mark the drafts, because a repeated id succeeds in spite of the limit."""
        rate_limiter = self._runtime.adapters.rate_limiter
        results = await rate_limiter.count_uses(
            MESSAGE_LIMIT, [send.draft.sender_id for send in batch]
        )
        for send, is_allowed in zip(batch, results, strict=True):
            send.draft.is_rate_limited = not is_allowed

    async def _write_or_defer(self, batch: Sequence[PendingSend]) -> None:
        sends = self._defer_successors(batch)
        if not sends:
            return
        try:
            await self._writer.write_batch(sends)
        except asyncpg.LockNotAvailableError:
            if len(sends) == 1:
                self._deferred_queue.add_send(sends[0])
                return
            for send in sends:
                if not send.outcome.done():
                    await self._write_or_defer([send])

    def _defer_successors(self, batch: Sequence[PendingSend]) -> list[PendingSend]:
        """Defer the sends that follow a deferred send of their conversation. Return the others."""
        deferred_conversation_ids = self._deferred_queue.get_conversation_ids()
        other_sends = []
        for send in batch:
            if send.draft.conversation_id in deferred_conversation_ids:
                self._deferred_queue.add_send(send)
            else:
                other_sends.append(send)
        return other_sends


def _create_draft(
    request: SendMessageRequest, sender: AuthenticatedUser, *, is_forwarded: bool
) -> MessageDraft:
    return MessageDraft(
        id=request.id,
        conversation_id=request.conversation_id,
        sender_id=sender.id,
        kind=request.kind,
        body=request.body or None,
        search_vector=build_search_vector(request.body),
        media_id=request.media_id,
        lat=request.lat,
        lng=request.lng,
        sticker_id=request.sticker_id,
        reply_to_id=request.reply_to_id,
        story_id=request.story_id,
        is_forwarded=is_forwarded,
        mentioned_user_ids=request.mentioned_user_ids or [],
        session_id=sender.session_id,
    )
