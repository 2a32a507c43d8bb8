"""Stores sent messages in arrival order, in batches, and delivers them after the commit."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import asyncpg
import orjson
import structlog
from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ServiceUnavailableError
from kinloop.metrics import STORED_MESSAGES
from kinloop.repositories import message_batches, message_reads
from kinloop.repositories.message_batch_statement import Rejection
from kinloop.repositories.message_batches import DraftResult, MessageDraft
from kinloop.repositories.search_terms import build_search_vector
from kinloop.schemas.messages import MessageResponse, SendMessageRequest
from kinloop.services.send_errors import create_send_error
from kinloop.services.sessions import AuthenticatedUser
from kinloop.services.unit_of_work import MessageDelivery, Runtime

MAX_BATCH_SIZE = 100
MAX_QUEUE_LENGTH = 10_000
STORE_TIMEOUT_SECONDS = 30
MESSAGE_LIMIT = RateLimit("messages", parse("1200/minute"))
# Errors that one send, or a concurrent transaction, can cause on a healthy connection.
ROW_ERRORS = (
    asyncpg.DataError,
    asyncpg.DeadlockDetectedError,
    asyncpg.IntegrityConstraintViolationError,
    asyncpg.ProgramLimitExceededError,
)

logger = structlog.get_logger(__name__)


@dataclass(slots=True)
class PendingSend:
    draft: MessageDraft
    connection_id: str
    # The stored message, or the reason for its rejection.
    outcome: asyncio.Future[MessageResponse | str]


class MessageWriter:
    """One per process. Sends that arrive while a batch is being stored form the next batch."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._queue: deque[PendingSend] = deque()
        self._has_work = asyncio.Event()
        # Outside the pool, so that HTTP requests which exhaust it cannot delay messages.
        self._connection: asyncpg.Connection | None = None

    async def send_message(
        self,
        request: SendMessageRequest,
        sender: AuthenticatedUser,
        connection_id: str,
        *,
        is_forwarded: bool = False,
    ) -> MessageResponse:
        """Return the committed message. It is queued before the first await, to keep the order."""
        if len(self._queue) >= MAX_QUEUE_LENGTH:
            raise ServiceUnavailableError("overloaded", "The message queue is full")
        draft = _create_draft(request, sender, is_forwarded=is_forwarded)
        send = PendingSend(draft, connection_id, asyncio.get_running_loop().create_future())
        self._queue.append(send)
        self._has_work.set()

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
        task = asyncio.create_task(self._process_queue())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task
            self._discard_connection()

    async def _process_queue(self) -> None:
        while True:
            await self._has_work.wait()
            self._has_work.clear()
            while self._queue:
                batch = self._take_batch()
                try:
                    await self._apply_rate_limit(batch)
                    await self._process_batch(batch)
                except Exception as error:
                    self._discard_connection()
                    for send in batch:
                        if not send.outcome.done():
                            send.outcome.set_exception(error)

    def _take_batch(self) -> list[PendingSend]:
        """Stop before a repeat of, or a reply to, a message of the batch: it needs that row."""
        batch: dict[UUID, PendingSend] = {}
        while self._queue and len(batch) < MAX_BATCH_SIZE:
            draft = self._queue[0].draft
            if draft.id in batch or draft.reply_to_id in batch:
                break
            batch[draft.id] = self._queue.popleft()
        return list(batch.values())

    async def _apply_rate_limit(self, batch: Sequence[PendingSend]) -> None:
        """Only mark the drafts, because a repeated id succeeds in spite of the limit."""
        rate_limiter = self._runtime.adapters.rate_limiter
        results = await rate_limiter.count_uses(
            MESSAGE_LIMIT, [send.draft.sender_id for send in batch]
        )
        for send, is_allowed in zip(batch, results, strict=True):
            send.draft.is_rate_limited = not is_allowed

    async def _process_batch(self, batch: Sequence[PendingSend]) -> None:
        current_time = get_current_time()
        try:
            results = await self._store_drafts([send.draft for send in batch], current_time)
        except ROW_ERRORS:
            if len(batch) == 1:
                raise
            # One send can fail the statement, as when its media is deleted at that moment.
            for send in batch:
                try:
                    await self._process_batch([send])
                except ROW_ERRORS as error:
                    send.outcome.set_exception(error)
            return

        deliveries = []
        stale_sends = []
        for send, result in zip(batch, results, strict=True):
            if result.rejection == Rejection.STALE_SNAPSHOT:
                stale_sends.append(send)
                continue
            outcome = result.rejection or _create_message(send.draft, result, current_time)
            if isinstance(outcome, MessageResponse):
                await self._publish_message(outcome, result, send.connection_id)
                deliveries.append(MessageDelivery(outcome, result.member_ids))
            if not send.outcome.done():
                send.outcome.set_result(outcome)
        STORED_MESSAGES.inc(len(deliveries))
        for observer in self._runtime.message_observers:
            observer.observe_stored(deliveries)
        if stale_sends:
            await self._process_batch(stale_sends)

    async def _store_drafts(
        self, drafts: Sequence[MessageDraft], current_time: datetime
    ) -> list[DraftResult]:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            if self._connection is None or self._connection.is_closed():
                database_url = self._runtime.settings.database_url
                self._connection = await message_batches.open_connection(database_url)
            return await message_batches.store_drafts(self._connection, drafts, current_time)

    def _discard_connection(self) -> None:
        if self._connection:
            self._connection.terminate()

    async def _publish_message(
        self, message: MessageResponse, result: DraftResult, connection_id: str
    ) -> None:
        events = self._runtime.events
        recipient_ids = result.member_ids
        try:
            if result.blocked_ids:
                blocked_ids = set(result.blocked_ids).intersection(recipient_ids)
                recipient_ids = [user_id for user_id in recipient_ids if user_id not in blocked_ids]
                collapsed = message.model_copy(update={"is_collapsed": True})
                await events.publish_event("message:new", collapsed, blocked_ids)
            await events.publish_event(
                "message:new", message, recipient_ids, skipped_connection_id=connection_id
            )
        except Exception:
            # The message is stored, and devices find it when they synchronize.
            logger.exception("message_event_failed")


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


def _create_message(
    draft: MessageDraft, result: DraftResult, created_at: datetime
) -> MessageResponse:
    return MessageResponse.model_validate(
        {
            "id": draft.id,
            "conversation_id": draft.conversation_id,
            "sender_id": draft.sender_id,
            "sender_name": result.sender_name,
            "kind": draft.kind,
            "sequence_number": result.sequence_number,
            "change_sequence": result.sequence_number,
            "created_at": created_at,
            "body": draft.body,
            "media_id": draft.media_id,
            "media": result.media_json and orjson.loads(result.media_json),
            "lat": draft.lat,
            "lng": draft.lng,
            "sticker_id": draft.sticker_id,
            "sticker": result.sticker_json and orjson.loads(result.sticker_json),
            "reply_to_id": draft.reply_to_id,
            "story_id": draft.story_id,
            "mentioned_user_ids": result.mentioned_user_ids,
            "is_forwarded": draft.is_forwarded,
        }
    )
