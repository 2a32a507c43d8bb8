from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from kinloop.clock import get_current_time
from kinloop.exceptions import InvalidInputError, NotFoundError
from kinloop.models.conversations import Membership
from kinloop.repositories import conversation_views, conversations, message_reads, users
from kinloop.repositories.conversations import ConversationAccess
from kinloop.repositories.read_positions import advance_read_position
from kinloop.schemas.common import IdEvent
from kinloop.schemas.conversations import (
    ChatSettingsUpdate,
    ConversationDetail,
    ConversationResponse,
    MutePeriod,
    Participant,
    SyncState,
)
from kinloop.schemas.messages import MessageResponse
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.read_positions import SeenEvent, SeenRequest
from kinloop.schemas.system_events import list_named_user_ids
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

MUTED_ALWAYS = datetime(9000, 1, 1, tzinfo=UTC)
MUTE_DURATIONS = {
    MutePeriod.EIGHT_HOURS: timedelta(hours=8),
    MutePeriod.ONE_WEEK: timedelta(weeks=1),
}


class ConversationService(Service):
    async def get_access(self, conversation_id: UUID, user_id: UUID) -> ConversationAccess:
        access = await conversations.find_access(self.session, conversation_id, user_id)
        if access is None:
            raise NotFoundError("Conversation")
        return access

    async def get_sync_state(self, viewer_id: UUID) -> SyncState:
        rows = await conversation_views.list_sync_states(self.session, viewer_id)
        return SyncState.model_validate({"items": rows})

    async def list_conversations(
        self, viewer_id: UUID, query: PageQuery
    ) -> Page[ConversationResponse]:
        page = await conversation_views.list_conversation_ids(self.session, viewer_id, query)
        responses = await self._load_responses(page.records, viewer_id)
        items = [responses[conversation_id] for conversation_id in page.records]
        return Page(items=items, next_cursor=page.next_cursor)

    async def get_conversation(self, conversation_id: UUID, viewer_id: UUID) -> ConversationDetail:
        responses = await self._load_responses([conversation_id], viewer_id)
        if not responses:
            raise NotFoundError("Conversation")
        participants = await self.list_participants(conversation_id, viewer_id)
        return ConversationDetail(**dict(responses[conversation_id]), participants=participants)

    async def list_participants(self, conversation_id: UUID, viewer_id: UUID) -> list[Participant]:
        """Return an empty list if the viewer has never been a member."""
        rows = await conversation_views.list_participant_rows(
            self.session, conversation_id, viewer_id
        )
        summaries = await UserService(self.work).load_summaries(
            [row["user_id"] for row in rows], viewer_id
        )
        return [
            Participant.model_validate({**row, "user": summaries[row["user_id"]]}) for row in rows
        ]

    async def open_direct_conversation(
        self, member_ids: Sequence[UUID], *, actor_id: UUID
    ) -> ConversationDetail:
        """Return the pair's conversation, and create it if there is none."""
        if len(member_ids) != 1 or member_ids[0] == actor_id:
            raise InvalidInputError("memberIds", "must hold one id, other than the caller's")
        peer_id = member_ids[0]
        await users.lock_users(self.session, [actor_id, peer_id])
        conversation_id = await conversations.find_direct_conversation_id(
            self.session, actor_id, peer_id
        )
        if conversation_id:
            (await self._lock_membership(conversation_id, actor_id)).has_opened = True
        elif await users.can_start_conversation(self.session, peer_id, actor_id):
            conversation_id = await conversations.insert_direct_conversation(
                self.session, actor_id, peer_id
            )
        else:
            raise NotFoundError("User")
        return await self.get_conversation(conversation_id, actor_id)

    async def update_settings(
        self, conversation_id: UUID, update: ChatSettingsUpdate, *, actor_id: UUID
    ) -> ConversationDetail:
        membership = await self._lock_membership(conversation_id, actor_id)
        if update.mute is not None:
            membership.muted_until = _calculate_mute_end(update.mute)
        if update.has_seen_rules is not None:
            membership.has_seen_rules = update.has_seen_rules
        if update.is_archived is not None:
            membership.is_archived = update.is_archived
        if update.is_pinned is not None:
            pinned_at = membership.pinned_at or get_current_time()
            membership.pinned_at = pinned_at if update.is_pinned else None
        self.work.publish_event("conversation:updated", IdEvent(id=conversation_id), [actor_id])
        return await self.get_conversation(conversation_id, actor_id)

    async def mark_seen(self, request: SeenRequest, *, actor_id: UUID) -> None:
        """Move the actor's read position forwards to the message."""
        seen_at = get_current_time()
        result = await advance_read_position(self.session, request, actor_id, seen_at)
        if result is None:
            raise NotFoundError("Message")
        if result.has_advanced:
            event = SeenEvent(
                conversation_id=request.conversation_id,
                user_id=actor_id,
                message_id=request.message_id,
                sequence_number=result.sequence_number,
                seen_at=seen_at,
            )
            self.work.publish_event("message:seen", event, {actor_id, *result.sender_ids})

    async def _lock_membership(self, conversation_id: UUID, user_id: UUID) -> Membership:
        membership = await conversations.lock_membership(self.session, conversation_id, user_id)
        if membership is None:
            raise NotFoundError("Conversation")
        return membership

    async def _load_responses(
        self, conversation_ids: Sequence[UUID], viewer_id: UUID
    ) -> dict[UUID, ConversationResponse]:
        rows = await conversation_views.list_conversation_rows(
            self.session, conversation_ids, viewer_id
        )
        last_messages = await message_reads.load_messages(
            self.session,
            [row["last_message_id"] for row in rows if row["last_message_id"]],
            viewer_id,
        )
        peer_ids = [row["peer_id"] for row in rows if row["peer_id"]]
        named_ids = [
            user_id for message in last_messages.values() for user_id in _list_user_ids(message)
        ]
        user_service = UserService(self.work)
        summaries = await user_service.load_summaries([*peer_ids, *named_ids], viewer_id)
        relations = await user_service.load_relations(peer_ids, viewer_id)

        responses = {}
        for row in rows:
            message = last_messages.get(row["last_message_id"])
            has_mute_end = row["muted"] and row["muted_until"] != MUTED_ALWAYS
            fields = row | {
                "peer": summaries.get(row["peer_id"]),
                "relation": relations.get(row["peer_id"]),
                "muted_until": row["muted_until"] if has_mute_end else None,
                "last_message": message,
                "last_message_users": [summaries[user_id] for user_id in _list_user_ids(message)],
            }
            responses[row["id"]] = ConversationResponse.model_validate(fields)
        return responses


def _calculate_mute_end(period: MutePeriod) -> datetime | None:
    if period in MUTE_DURATIONS:
        return get_current_time() + MUTE_DURATIONS[period]
    return MUTED_ALWAYS if period == MutePeriod.ALWAYS else None


def _list_user_ids(message: MessageResponse | None) -> list[UUID]:
    return [message.sender_id, *list_named_user_ids(message.system_event)] if message else []
