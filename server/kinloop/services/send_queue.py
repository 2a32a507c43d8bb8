"""The sends that wait to be stored."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from kinloop.repositories.message_batches import MessageDraft
from kinloop.schemas.messages import MessageResponse

MAX_BATCH_SIZE = 100


@dataclass(slots=True)
class PendingSend:
    draft: MessageDraft
    connection_id: str
    # The stored message, or the reason for its rejection.
    outcome: asyncio.Future[MessageResponse | str]

    def set_error(self, error: Exception) -> None:
        if not self.outcome.done():
            self.outcome.set_exception(error)


class SendQueue:
    """Keeps arrival order. Sends that arrive while a batch is processed form the next batch."""

    def __init__(self, process_batch: Callable[[Sequence[PendingSend]], Awaitable[None]]) -> None:
        self._process_batch = process_batch
        self._sends: deque[PendingSend] = deque()
        self._current_batch: list[PendingSend] = []
        self._has_sends = asyncio.Event()

    def __len__(self) -> int:
        return len(self._sends)

    def add_send(self, send: PendingSend) -> None:
        self._sends.append(send)
        self._has_sends.set()

    def get_conversation_ids(self) -> set[UUID]:
        """Return the conversations that have a send in the queue or in the current batch."""
        return {send.draft.conversation_id for send in (*self._current_batch, *self._sends)}

    async def process_batches(self) -> None:
        while True:
            await self._has_sends.wait()
            self._has_sends.clear()
            while self._sends:
                self._current_batch = self._take_batch()
                try:
                    await self._process_batch(self._current_batch)
                except Exception as error:
                    for send in self._current_batch:
                        send.set_error(error)
                self._current_batch = []

    def _take_batch(self) -> list[PendingSend]:
        """Stop before a repeat of, or a reply to, a message of the batch: it needs that row."""
        batch: dict[UUID, PendingSend] = {}
        while self._sends and len(batch) < MAX_BATCH_SIZE:
            draft = self._sends[0].draft
            if draft.id in batch or draft.reply_to_id in batch:
                break
            batch[draft.id] = self._sends.popleft()
        return list(batch.values())
