from collections.abc import Sequence
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ConflictError, ForbiddenError, NotFoundError
from kinloop.limits import MAX_GROUP_MEMBER_COUNT
from kinloop.models.conversations import Conversation, MemberRole, Membership
from kinloop.models.users import UserStatus
from kinloop.repositories import conversations, groups, users
from kinloop.schemas.conversations import ConversationDetail, MembershipState
from kinloop.schemas.groups import Member
from kinloop.schemas.pagination import Page
from kinloop.schemas.system_events import MembersEvent, RoleChangedEvent, SimpleEvent, SystemEvent
from kinloop.services.conversations import ConversationService
from kinloop.services.group_access import find_current_member, lock_group, require_higher_role
from kinloop.services.system_messages import add_system_message
from kinloop.services.unit_of_work import Service

GROUP_CHANGE_LIMIT = RateLimit("group changes", parse("120/minute"))


class GroupFullError(ConflictError):
    def __init__(self) -> None:
        super().__init__("group_full", f"A group has at most {MAX_GROUP_MEMBER_COUNT} members")


class GroupMemberService(Service):
    async def list_members(self, conversation_id: UUID, viewer_id: UUID) -> Page[Member]:
        """Return the current members, oldest first. They always fit on one page."""
        detail = await ConversationService(self.work).get_conversation(conversation_id, viewer_id)
        if detail.membership_state != MembershipState.ACTIVE:
            raise NotFoundError("Members")
        members = [
            Member(**dict(participant), conversation_id=detail.id, user_id=participant.user.id)
            for participant in detail.participants
            if participant.membership_state == MembershipState.ACTIVE
        ]
        return Page(items=members, next_cursor=None)

    async def add_members(
        self, conversation_id: UUID, user_ids: Sequence[UUID], *, actor_id: UUID
    ) -> ConversationDetail:
        await self.adapters.rate_limiter.enforce_limit(GROUP_CHANGE_LIMIT, actor_id)
        group, _ = await lock_group(
            self.session, conversation_id, actor_id, min_role=MemberRole.ADMIN
        )
        added_ids = await self.insert_friends(group, user_ids, actor_id=actor_id, field="userIds")
        if added_ids:
            event = MembersEvent(type="membersAdded", user_ids=added_ids)
            await add_system_message(self.work, group, actor_id, event)
        return await ConversationService(self.work).get_conversation(group.id, actor_id)

    async def change_role(
        self, conversation_id: UUID, user_id: UUID, role: MemberRole, *, actor_id: UUID
    ) -> ConversationDetail:
        await self.adapters.rate_limiter.enforce_limit(GROUP_CHANGE_LIMIT, actor_id)
        group, actor = await lock_group(
            self.session, conversation_id, actor_id, min_role=MemberRole.OWNER
        )
        target = await self._get_member(group, user_id)
        require_higher_role(actor, target)
        if role == MemberRole.OWNER:
            if (await users.get_user(self.session, user_id)).status != UserStatus.ACTIVE:
                raise ConflictError("user_unavailable", "The new owner's account is not active")
            actor.role = MemberRole.ADMIN
            await self._assign_owner(group, target, previous_owner_id=actor_id)
        elif role != target.role:
            target.role = role
            event = RoleChangedEvent(user_ids=[user_id], role=role)
            await add_system_message(self.work, group, actor_id, event)
        return await ConversationService(self.work).get_conversation(group.id, actor_id)

    async def remove_member(self, conversation_id: UUID, user_id: UUID, *, actor_id: UUID) -> None:
        """Remove a member of a lower role. With the actor's own id, leave the group."""
        group, actor = await lock_group(
            self.session, conversation_id, actor_id, min_role=MemberRole.MEMBER
        )
        if user_id == actor_id:
            await self._leave_group(group, actor)
            return
        target = await self._get_member(group, user_id)
        require_higher_role(actor, target)
        event = MembersEvent(type="memberRemoved", user_ids=[user_id])
        await self._end_membership(group, target, event, actor_id=actor_id)
        target.role = MemberRole.MEMBER
        target.was_removed = True

    async def transfer_owned_groups(self, user_id: UUID) -> None:
        """Make the user a plain member of each group that they own and that has a successor."""
        for group, member in await self._lock_memberships(user_id):
            await self._transfer_to_successor(group, member)

    async def leave_all_groups(self, user_id: UUID) -> None:
        for group, member in await self._lock_memberships(user_id):
            await self._leave_group(group, member)

    async def insert_friends(
        self, group: Conversation, user_ids: Sequence[UUID], *, actor_id: UUID, field: str
    ) -> list[UUID]:
        """Add all of `user_ids` to the locked `group`, or none. Return those that are new."""
        member_ids = set(await conversations.list_member_ids(self.session, group.id))
        new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in member_ids]
        if not new_ids:
            return []
        if len(member_ids) + len(new_ids) > MAX_GROUP_MEMBER_COUNT:
            raise GroupFullError
        if await groups.filter_friend_ids(self.session, actor_id, new_ids) != set(new_ids):
            raise ForbiddenError(
                "not_friends", f"{field}: only the caller's friends can be added", field=field
            )
        await groups.upsert_members(self.session, group, new_ids, has_seen_rules=False)
        return new_ids

    async def _leave_group(self, group: Conversation, member: Membership) -> None:
        event = SimpleEvent(type="left")
        await self._end_membership(group, member, event, actor_id=member.user_id)
        await self._transfer_to_successor(group, member)
        member.role = MemberRole.MEMBER
        if await groups.count_members(self.session, group.id) == 0:
            # Whoever joined an empty group would have no owner.
            group.invite_token = None

    async def _end_membership(
        self, group: Conversation, member: Membership, event: SystemEvent, *, actor_id: UUID
    ) -> None:
        """The system message for `event` is the last message that `member` receives."""
        member.left_sequence = await add_system_message(self.work, group, actor_id, event)
        member.left_at = get_current_time()
        member.name_at_leaving = group.name

    async def _transfer_to_successor(self, group: Conversation, member: Membership) -> None:
        if member.role != MemberRole.OWNER:
            return
        successor = await groups.find_successor(self.session, member)
        if successor:
            member.role = MemberRole.MEMBER
            await self._assign_owner(group, successor, previous_owner_id=member.user_id)

    async def _assign_owner(
        self, group: Conversation, new_owner: Membership, *, previous_owner_id: UUID
    ) -> None:
        new_owner.role = MemberRole.OWNER
        event = MembersEvent(type="ownershipTransferred", user_ids=[new_owner.user_id])
        await add_system_message(self.work, group, previous_owner_id, event)

    async def _get_member(self, group: Conversation, user_id: UUID) -> Membership:
        member = await find_current_member(self.session, group.id, user_id)
        if member is None:
            raise NotFoundError("Member")
        return member

    async def _lock_memberships(self, user_id: UUID) -> list[tuple[Conversation, Membership]]:
        return [
            (group, member)
            for group in await groups.lock_groups_of_member(self.session, user_id)
            if (member := await find_current_member(self.session, group.id, user_id))
        ]
