"""Changes to stored messages. MessageWriter stores new ones."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from kinloop.clock import get_current_time
from kinloop.exceptions import ConflictError, ForbiddenError, NotFoundError
from kinloop.limits import MESSAGE_CHANGE_WINDOW_SECONDS
from kinloop.models.conversations import ConversationType, MemberRole
from kinloop.models.messages import MessageKind
from kinloop.repositories import conversations, message_reads, messages
from kinloop.repositories.conversations import ConversationAccess
from kinloop.schemas.conversations import SendRestriction
from kinloop.schemas.events import ServerEventName
from kinloop.schemas.messages import MessageEdit, MessageResponse
from kinloop.services.conversations import ConversationService
from kinloop.services.media import MediaService
from kinloop.services.message_history import MessageHistoryService
from kinloop.services.notification_queue import ContentDeleted
from kinloop.services.send_errors import create_send_error
from kinloop.services.unit_of_work import Service

CHANGE_WINDOW = timedelta(seconds=MESSAGE_CHANGE_WINDOW_SECONDS)


@dataclass(frozen=True)
class LockedMessage:
    """A message as the actor sees it, with the actor's access to its conversation."""

    message: MessageResponse
    access: ConversationAccess

    @property
    def is_actor_admin(self) -> bool:
        return self.access.membership.role != MemberRole.MEMBER


class MessageService(Service):
    async def delete_for_me(self, message_id: UUID, *, actor_id: UUID) -> MessageResponse:
        message = (await self._lock_message(message_id, actor_id)).message
        if message.is_hidden:
            return message
        await messages.hide_message(self.session, message_id, actor_id)
        return await self._publish_change(message_id, actor_id)

    async def delete_for_everyone(self, message_id: UUID, *, actor_id: UUID) -> MessageResponse:
        locked = await self._lock_message(message_id, actor_id)
        message = locked.message
        if message.deleted_for_all:
            return message
        if locked.access.send_restriction == SendRestriction.NOT_MEMBER:
            raise create_send_error(SendRestriction.NOT_MEMBER)
        _check_not_system(message)
        if not locked.is_actor_admin:
            _check_own_and_recent(message, actor_id)
        media_id = await messages.delete_message_content(self.session, message_id)
        await MediaService(self.work).delete_unreferenced_media([media_id])
        return await self._publish_change(message_id, actor_id)

    async def edit_message(
        self, message_id: UUID, edit: MessageEdit, *, actor_id: UUID
    ) -> MessageResponse:
        locked = await self._lock_live_message(message_id, actor_id)
        message = locked.message
        if locked.access.send_restriction:
            raise create_send_error(locked.access.send_restriction)
        if message.kind != MessageKind.TEXT:
            raise ForbiddenError("not_allowed", "Only a text message can be edited")
        _check_own_and_recent(message, actor_id)
        mentioned_ids = set(message.mentioned_user_ids)
        if edit.mentioned_user_ids is not None:
            member_ids = await conversations.list_member_ids(self.session, message.conversation_id)
            mentioned_ids = set(edit.mentioned_user_ids).intersection(member_ids)
        if edit.body == message.body and mentioned_ids == set(message.mentioned_user_ids):
            return message
        await messages.edit_message(self.session, message_id, edit.body, mentioned_ids)
        return await self._publish_change(message_id, actor_id)

    async def set_reaction(
        self, message_id: UUID, emoji: str | None, *, actor_id: UUID
    ) -> MessageResponse:
        """Replace the actor's reaction, or remove it if `emoji` is None."""
        message = (await self._lock_live_message(message_id, actor_id)).message
        emojis = {reaction.user_id: reaction.emoji for reaction in message.reactions}
        if emojis.get(actor_id) == emoji:
            return message
        await messages.replace_reaction(self.session, message_id, actor_id, emoji)
        return await self._publish_change(message_id, actor_id)

    async def set_pinned(
        self, message_id: UUID, *, is_pinned: bool, actor_id: UUID
    ) -> MessageResponse:
        locked = await self._lock_live_message(message_id, actor_id)
        if locked.access.conversation.type == ConversationType.GROUP and not locked.is_actor_admin:
            raise ForbiddenError("not_allowed", "Only admins can pin messages in a group")
        if (locked.message.pinned_at is not None) == is_pinned:
            return locked.message
        await messages.set_pinned(self.session, message_id, is_pinned=is_pinned)
        return await self._publish_change(message_id, actor_id)

    async def _lock_message(self, message_id: UUID, actor_id: UUID) -> LockedMessage:
        conversation_id = await messages.find_conversation_id(self.session, message_id, actor_id)
        if conversation_id is None:
            raise NotFoundError("Message")
        await conversations.lock_conversation(self.session, conversation_id)
        return LockedMessage(
            message=await MessageHistoryService(self.work).get_message(message_id, actor_id),
            access=await ConversationService(self.work).get_access(conversation_id, actor_id),
        )

    async def _lock_live_message(self, message_id: UUID, actor_id: UUID) -> LockedMessage:
        """Lock a user's message that has content, for a member whom no block restricts."""
        locked = await self._lock_message(message_id, actor_id)
        restriction = locked.access.send_restriction
        if restriction and restriction != SendRestriction.ADMINS_ONLY:
            raise create_send_error(restriction)
        if locked.message.deleted_for_all or locked.message.is_hidden:
            raise ConflictError("message_deleted", "The message is deleted")
        _check_not_system(locked.message)
        return locked

    async def _publish_change(self, message_id: UUID, actor_id: UUID) -> MessageResponse:
        """Publish the message to each member as they see it, and return the actor's view."""
        variants = await message_reads.list_message_variants(self.session, message_id, actor_id)
        for variant in variants:
            is_tombstone = variant.message.deleted_for_all or variant.message.is_hidden
            name: ServerEventName = "message:deleted" if is_tombstone else "message:updated"
            self.work.publish_event(name, variant.message, variant.viewer_ids)
            if is_tombstone:
                recipient_ids = set(variant.viewer_ids) - {variant.message.sender_id}
                deletion = ContentDeleted(message_id, recipient_ids, variant.message)
                self.work.enqueue_notification(deletion)
        return next(variant.message for variant in variants if actor_id in variant.viewer_ids)


def _check_not_system(message: MessageResponse) -> None:
    if message.kind == MessageKind.SYSTEM:
        raise ForbiddenError("not_allowed", "A system message cannot be changed")


def _check_own_and_recent(message: MessageResponse, actor_id: UUID) -> None:
    if message.sender_id != actor_id:
        raise ForbiddenError("not_allowed", "Only its sender can change this message")
    if get_current_time() - message.created_at > CHANGE_WINDOW:
        raise ForbiddenError(
            "change_window_expired",
            f"A message can be changed for {MESSAGE_CHANGE_WINDOW_SECONDS} seconds",
        )
