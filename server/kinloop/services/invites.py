import re
import secrets
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ForbiddenError, NotFoundError
from kinloop.limits import MAX_GROUP_MEMBER_COUNT
from kinloop.models.conversations import Conversation, MemberRole
from kinloop.repositories import groups
from kinloop.repositories import media as media_repository
from kinloop.schemas.conversations import ConversationDetail
from kinloop.schemas.groups import InviteLink, InvitePreview, JoinStatus, PublicInvite
from kinloop.schemas.system_events import SimpleEvent
from kinloop.services.conversations import ConversationService
from kinloop.services.group_access import lock_group
from kinloop.services.group_members import GroupFullError
from kinloop.services.media import MediaService, StoredFile
from kinloop.services.system_messages import add_system_message
from kinloop.services.unit_of_work import Service

# Hexadecimal, because link detectors in other apps drop a trailing "-" or "_".
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(f"[0-9a-f]{{{2 * TOKEN_BYTE_COUNT}}}")
JOIN_LIMIT = RateLimit("joins", parse("30/hour"))


class InviteService(Service):
    async def get_link(self, conversation_id: UUID, *, actor_id: UUID) -> InviteLink:
        return self._build_link(await self._lock_as_admin(conversation_id, actor_id))

    async def replace_link(self, conversation_id: UUID, *, actor_id: UUID) -> InviteLink:
        """Create a link. The previous one stops working."""
        group = await self._lock_as_admin(conversation_id, actor_id)
        group.invite_token = secrets.token_hex(TOKEN_BYTE_COUNT)
        return self._build_link(group)

    async def revoke_link(self, conversation_id: UUID, *, actor_id: UUID) -> InviteLink:
        group = await self._lock_as_admin(conversation_id, actor_id)
        group.invite_token = None
        return self._build_link(group)

    async def find_public_invite(self, token: str) -> PublicInvite | None:
        group = await self._find_group(token)
        if group is None:
            return None
        # The version makes a new photo a new URL for the caches of clients.
        photo_url = f"/invites/{token}/photo?version={group.photo_media_id}"
        return PublicInvite(
            conversation_id=group.id,
            name=group.name,
            photo_url=photo_url if group.photo_media_id else None,
            member_count=await groups.count_members(self.session, group.id),
            rules=group.rules,
        )

    async def get_preview(self, token: str, viewer_id: UUID) -> InvitePreview:
        invite = await self.find_public_invite(token)
        if invite is None:
            raise NotFoundError("Invite")
        join_status = await self._get_join_status(invite.conversation_id, viewer_id)
        return InvitePreview(**dict(invite), join_status=join_status)

    async def get_photo_file(self, token: str) -> StoredFile:
        group = await self._find_group(token)
        media_ids = [group.photo_media_id] if group and group.photo_media_id else []
        photos = await media_repository.list_media(self.session, media_ids)
        if not photos:
            raise NotFoundError("Photo")
        # The token authorizes the download, so the file is read with its owner's rights.
        return await MediaService(self.work).get_thumbnail_file(photos[0].id, photos[0].owner_id)

    async def join_group(self, token: str, *, actor_id: UUID) -> ConversationDetail:
        await self.adapters.rate_limiter.enforce_limit(JOIN_LIMIT, actor_id)
        is_token = TOKEN_PATTERN.fullmatch(token)
        group = await groups.lock_group_by_invite(self.session, token) if is_token else None
        if group is None:
            raise NotFoundError("Invite")
        join_status = await self._get_join_status(group.id, actor_id)
        if join_status == JoinStatus.REMOVED:
            raise ForbiddenError("removed_from_group", "A removed member cannot join by link")
        if join_status == JoinStatus.FULL:
            raise GroupFullError
        if join_status == JoinStatus.AVAILABLE:
            # The preview has shown the rules.
            await groups.upsert_members(
                self.session, group, [actor_id], has_seen_rules=group.rules is not None
            )
            event = SimpleEvent(type="joinedByLink")
            await add_system_message(self.work, group, actor_id, event)
        return await ConversationService(self.work).get_conversation(group.id, actor_id)

    async def _get_join_status(self, conversation_id: UUID, user_id: UUID) -> JoinStatus:
        membership = await groups.find_membership(self.session, conversation_id, user_id)
        if membership and membership.left_sequence is None:
            return JoinStatus.ALREADY_MEMBER
        if membership and membership.was_removed:
            return JoinStatus.REMOVED
        if await groups.count_members(self.session, conversation_id) >= MAX_GROUP_MEMBER_COUNT:
            return JoinStatus.FULL
        return JoinStatus.AVAILABLE

    async def _find_group(self, token: str) -> Conversation | None:
        if not TOKEN_PATTERN.fullmatch(token):
            return None
        return await groups.find_group_by_invite(self.session, token)

    async def _lock_as_admin(self, conversation_id: UUID, actor_id: UUID) -> Conversation:
        group, _ = await lock_group(
            self.session, conversation_id, actor_id, min_role=MemberRole.ADMIN
        )
        return group

    def _build_link(self, group: Conversation) -> InviteLink:
        token = group.invite_token
        return InviteLink(url=self.settings.build_public_url(f"/join/{token}") if token else None)
