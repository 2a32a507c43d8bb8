from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from kinloop.adapters.push import Push
from kinloop.repositories import notifications, push_targets
from kinloop.repositories.push_targets import EventTarget, MessageTarget
from kinloop.schemas.messages import MessageResponse
from kinloop.schemas.notifications import PushCancellation
from kinloop.services.notification_queue import (
    ActivityRecorded,
    ContentDeleted,
    MessageStored,
    NotificationEvent,
    StoryPublished,
)
from kinloop.services.notification_texts import (
    DELETED_MESSAGE_TEXT,
    create_event_notification,
    create_message_notification,
)
from kinloop.services.unit_of_work import Service

# By conversation id and sender id.
MessageTargets = Mapping[tuple[UUID, UUID], Sequence[MessageTarget]]


class PushBatchService(Service):
    """Turns a batch of events into pushes, with one query per kind of event."""

    async def create_pushes(self, events: Sequence[NotificationEvent]) -> list[Push]:
        deletions = [event for event in events if isinstance(event, ContentDeleted)]
        stored = [event for event in events if isinstance(event, MessageStored)]
        event_pushes = [
            Push(target.platform, target.token, create_event_notification(target))
            for target in await self._list_event_targets(events)
        ]
        return [
            *await self._create_message_pushes(stored, deletions),
            *event_pushes,
            *await self._create_cancellations(deletions),
        ]

    async def _create_message_pushes(
        self, stored: Sequence[MessageStored], deletions: Sequence[ContentDeleted]
    ) -> list[Push]:
        targets = await self._load_message_targets([event.message for event in stored])
        # The relay does not keep the order within a batch, so a cancellation could arrive first.
        deleted = {
            (deletion.content_id, user_id)
            for deletion in deletions
            for user_id in deletion.recipient_ids
        }
        return [
            Push(target.platform, target.token, create_message_notification(event.message, target))
            for event in stored
            for target in _list_unread_targets(event.message, targets)
            if target.recipient_id in event.recipient_ids
            and (event.message.id, target.recipient_id) not in deleted
        ]

    async def _list_event_targets(self, events: Sequence[NotificationEvent]) -> list[EventTarget]:
        targets = []
        if ids := [event.activity_id for event in events if isinstance(event, ActivityRecorded)]:
            targets += await push_targets.list_activity_targets(self.session, ids)
        if ids := [event.story_id for event in events if isinstance(event, StoryPublished)]:
            targets += await push_targets.list_story_targets(self.session, ids)
        return targets

    async def _create_cancellations(self, deletions: Sequence[ContentDeleted]) -> list[Push]:
        """Address every device: a recipient may have muted the chat after the notification."""
        if not deletions:
            return []
        user_ids = {user_id for deletion in deletions for user_id in deletion.recipient_ids}
        devices = await notifications.list_push_tokens(self.session, user_ids)
        tombstones = [deletion.tombstone for deletion in deletions if deletion.tombstone]
        targets = await self._load_message_targets(tombstones)
        # A replacement is visible, so only a device that the message would notify receives one.
        replaced = {
            (tombstone.id, target.token)
            for tombstone in tombstones
            for target in _list_unread_targets(tombstone, targets)
            if not tombstone.is_hidden
        }
        return [
            Push(
                device.platform,
                device.token,
                PushCancellation(cancelled_id=deletion.content_id, recipient_id=device.user_id),
                DELETED_MESSAGE_TEXT if (deletion.content_id, device.token) in replaced else None,
            )
            for deletion in deletions
            for device in devices
            if device.user_id in deletion.recipient_ids
        ]

    async def _load_message_targets(self, messages: Sequence[MessageResponse]) -> MessageTargets:
        targets = defaultdict(list)
        if senders := {(message.conversation_id, message.sender_id) for message in messages}:
            for target in await push_targets.list_message_targets(self.session, senders):
                targets[target.target_id, target.actor_id].append(target)
        return targets


def _list_unread_targets(message: MessageResponse, targets: MessageTargets) -> list[MessageTarget]:
    return [
        target
        for target in targets.get((message.conversation_id, message.sender_id), ())
        if target.last_read_sequence < message.sequence_number
    ]
