from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import InvalidInputError
from kinloop.models.conversations import Conversation, MemberRole, Membership
from kinloop.repositories import groups
from kinloop.schemas.conversations import ConversationDetail, ConversationRequest
from kinloop.schemas.groups import GroupUpdate
from kinloop.schemas.system_events import (
    RenamedEvent,
    SendSettingChangedEvent,
    SimpleEvent,
)
from kinloop.services.conversations import ConversationService
from kinloop.services.group_access import lock_group
from kinloop.services.group_members import GROUP_CHANGE_LIMIT, GroupMemberService
from kinloop.services.media import MediaService
from kinloop.services.system_messages import add_system_message
from kinloop.services.unit_of_work import Service

GROUP_CREATION_LIMIT = RateLimit("new groups", parse("30/hour"))


class GroupService(Service):
    async def create_group(
        self, request: ConversationRequest, *, actor_id: UUID
    ) -> ConversationDetail:
        if request.name is None:
            raise InvalidInputError("name", "is required for a group")
        await self.adapters.rate_limiter.enforce_limit(GROUP_CREATION_LIMIT, actor_id)
        await MediaService(self.work).check_attachable_image(
            request.photo_media_id, owner_id=actor_id, field="photoMediaId"
        )
        group = await groups.insert_group(
            self.session,
            request.id,
            name=request.name,
            photo_media_id=request.photo_media_id,
            owner_id=actor_id,
        )
        if group is None:
            # A retry after a lost response gets the stored group. A non-member gets a 404.
            return await ConversationService(self.work).get_conversation(request.id, actor_id)
        await GroupMemberService(self.work).insert_friends(
            group, request.member_ids, actor_id=actor_id, field="memberIds"
        )
        await add_system_message(self.work, group, actor_id, SimpleEvent(type="created"))
        return await ConversationService(self.work).get_conversation(group.id, actor_id)

    async def update_group(
        self, conversation_id: UUID, update: GroupUpdate, *, actor_id: UUID
    ) -> ConversationDetail:
        await self.adapters.rate_limiter.enforce_limit(GROUP_CHANGE_LIMIT, actor_id)
        group, actor = await lock_group(
            self.session, conversation_id, actor_id, min_role=MemberRole.ADMIN
        )
        if update.name is not None:
            await self._set_name(group, update.name, actor_id)
        if "photo_media_id" in update.model_fields_set:
            await self._set_photo(group, update.photo_media_id, actor_id)
        if "rules" in update.model_fields_set:
            await self._set_rules(group, update.rules or None, actor)
        if update.only_admins_send is not None:
            await self._set_send_setting(group, update.only_admins_send, actor_id)
        return await ConversationService(self.work).get_conversation(group.id, actor_id)

    async def _set_name(self, group: Conversation, name: str, actor_id: UUID) -> None:
        if name != group.name:
            group.name = name
            await add_system_message(self.work, group, actor_id, RenamedEvent(name=name))

    async def _set_photo(self, group: Conversation, media_id: UUID | None, actor_id: UUID) -> None:
        previous_media_id = group.photo_media_id
        if media_id != previous_media_id:
            media_service = MediaService(self.work)
            await media_service.check_attachable_image(
                media_id, owner_id=actor_id, field="photoMediaId"
            )
            group.photo_media_id = media_id
            await add_system_message(self.work, group, actor_id, SimpleEvent(type="photoChanged"))
            await media_service.delete_unreferenced_media([previous_media_id])

    async def _set_rules(self, group: Conversation, rules: str | None, actor: Membership) -> None:
        if rules != group.rules:
            group.rules = rules
            actor.has_seen_rules = True
            await add_system_message(
                self.work, group, actor.user_id, SimpleEvent(type="rulesChanged")
            )

    async def _set_send_setting(
        self, group: Conversation, only_admins_send: bool, actor_id: UUID
    ) -> None:
        if only_admins_send != group.only_admins_send:
            group.only_admins_send = only_admins_send
            event = SendSettingChangedEvent(only_admins_send=only_admins_send)
            await add_system_message(self.work, group, actor_id, event)
