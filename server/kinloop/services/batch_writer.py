"""Stores one batch of sends, and delivers its messages after the commit."""

from collections.abc import Sequence
from datetime import datetime

import orjson
import structlog

from kinloop.clock import get_current_time
from kinloop.metrics import STORED_MESSAGES
from kinloop.repositories.message_batch_statement import Rejection
from kinloop.repositories.message_batches import (
    ROW_ERRORS,
    BatchConnection,
    DraftResult,
    MessageDraft,
)
from kinloop.schemas.messages import MessageResponse
from kinloop.services.notification_queue import MessageStored
from kinloop.services.send_queue import PendingSend
from kinloop.services.unit_of_work import Runtime

logger = structlog.get_logger(__name__)


class BatchWriter:
    def __init__(self, runtime: Runtime, *, name: str, lock_timeout_ms: int) -> None:
        self._runtime = runtime
        # Outside the pool, so that HTTP requests which exhaust it cannot delay messages.
        self.connection = BatchConnection(runtime.settings.database_url, name, lock_timeout_ms)

    async def write_batch(self, batch: Sequence[PendingSend]) -> None:
        """Set the outcome of each send. A lock timeout or a failed connection is raised."""
        current_time = get_current_time()
        try:
            results = await self.connection.store_drafts(
                [send.draft for send in batch], current_time
            )
        except ROW_ERRORS as error:
            if len(batch) == 1:
                batch[0].set_error(error)
                return
            # One send can fail the statement, as when its media is deleted at that moment.
            for send in batch:
                await self.write_batch([send])
            return

        stored_count = 0
        stale_sends = []
        for send, result in zip(batch, results, strict=True):
            if result.rejection == Rejection.STALE_SNAPSHOT:
                stale_sends.append(send)
                continue
            outcome = result.rejection or _create_message(send.draft, result, current_time)
            if isinstance(outcome, MessageResponse):
                await self._publish_message(outcome, result, send.connection_id)
                self._runtime.enqueue_notification(MessageStored(outcome, result.member_ids))
                stored_count += 1
            if not send.outcome.done():
                send.outcome.set_result(outcome)
        STORED_MESSAGES.inc(stored_count)
        if stale_sends:
            await self.write_batch(stale_sends)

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
