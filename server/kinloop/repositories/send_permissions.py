"""Who may send to a conversation. The writer, typing, edits and the app's composer share it."""

from sqlalchemy import ColumnElement, and_, case, null
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Conversation, ConversationType, MemberRole, Membership
from kinloop.repositories.visibility import can_interact, has_blocked
from kinloop.schemas.conversations import SendRestriction

peer_membership = aliased(Membership, name="peer_membership")

# The condition for an outer join of `peer_membership` to Conversation and Membership.
IS_PEER_MEMBERSHIP = and_(
    # For a group the key is NULL, so that the index scan reads none of its members.
    peer_membership.conversation_id
    == case((Conversation.type == ConversationType.DIRECT, Conversation.id)),
    peer_membership.user_id != Membership.user_id,
)

# The SendRestriction of the enclosing statement's Membership row, or NULL.
SEND_RESTRICTION: ColumnElement[str | None] = case(
    (Membership.left_sequence.is_not(None), SendRestriction.NOT_MEMBER.value),
    (
        and_(Conversation.only_admins_send, Membership.role == MemberRole.MEMBER),
        SendRestriction.ADMINS_ONLY.value,
    ),
    (Conversation.type == ConversationType.GROUP, null()),
    (can_interact(Membership.user_id, peer_membership.user_id), null()),
    (
        has_blocked(Membership.user_id, peer_membership.user_id),
        SendRestriction.BLOCKED_BY_YOU.value,
    ),
    else_=SendRestriction.USER_UNAVAILABLE.value,
)
