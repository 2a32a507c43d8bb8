"""Who may change a group. Every change locks the conversation row before it reads a role."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.exceptions import ConflictError, ForbiddenError, NotFoundError
from kinloop.models.conversations import Conversation, ConversationType, MemberRole, Membership
from kinloop.repositories import groups

ROLE_RANKS = {MemberRole.MEMBER: 0, MemberRole.ADMIN: 1, MemberRole.OWNER: 2}


class LockedGroup(NamedTuple):
    group: Conversation
    actor: Membership


async def lock_group(
    session: AsyncSession, conversation_id: UUID, actor_id: UUID, *, min_role: MemberRole
) -> LockedGroup:
    """Lock the group until the transaction ends, and require `min_role` of the actor."""
    group = await groups.lock_visible_conversation(session, conversation_id, actor_id)
    if group is None:
        raise NotFoundError("Conversation")
    if group.type != ConversationType.GROUP:
        raise ConflictError("not_group", "The conversation is not a group")
    # A separate statement, so that it sees what the previous holder of the lock committed.
    actor = await find_current_member(session, group.id, actor_id)
    if actor is None:
        raise ForbiddenError("not_member", "The caller is no longer a member of the group")
    if ROLE_RANKS[actor.role] < ROLE_RANKS[min_role]:
        raise ForbiddenError("not_allowed", f"The action needs role {min_role}, got {actor.role}")
    return LockedGroup(group, actor)


async def find_current_member(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> Membership | None:
    membership = await groups.find_membership(session, conversation_id, user_id)
    return membership if membership and membership.left_sequence is None else None


def require_higher_role(actor: Membership, target: Membership) -> None:
    if ROLE_RANKS[actor.role] <= ROLE_RANKS[target.role]:
        raise ForbiddenError(
            "not_allowed", f"Role {actor.role} cannot change a member with role {target.role}"
        )
