"""The events that wait for the notification dispatcher."""

import asyncio
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

import structlog

from kinloop.schemas.messages import MessageResponse

MAX_QUEUE_LENGTH = 20_000

logger = structlog.get_logger(__name__)


@dataclass(slots=True)
class MessageStored:
    message: MessageResponse
    recipient_ids: Collection[UUID]


@dataclass(slots=True)
class ActivityRecorded:
    activity_id: UUID


@dataclass(slots=True)
class StoryPublished:
    story_id: UUID


@dataclass(slots=True)
class ContentDeleted:
    """The message, comment or story `content_id` is gone for `recipient_ids`."""

    content_id: UUID
    recipient_ids: Collection[UUID]
    tombstone: MessageResponse | None = None


NotificationEvent = MessageStored | ActivityRecorded | StoryPublished | ContentDeleted


class NotificationQueue(asyncio.Queue[NotificationEvent]):
    def __init__(self, max_length: int = MAX_QUEUE_LENGTH) -> None:
        super().__init__(max_length)
        self._dropped_count = 0

    def add_event(self, event: NotificationEvent) -> None:
        """Never wait: a full queue drops its oldest event."""
        if self.full():
            self.get_nowait()
            self.task_done()
            self._dropped_count += 1
        self.put_nowait(event)

    def take_events(self, max_count: int) -> list[NotificationEvent]:
        if self._dropped_count:
            logger.warning("notification_queue_overflowed", dropped_count=self._dropped_count)
            self._dropped_count = 0
        return [self.get_nowait() for _ in range(min(max_count, self.qsize()))]
