"""Conversations and memberships as rows. conversation_views.py presents them to a viewer."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Conversation, ConversationType, Membership
from kinloop.repositories.parameters import CONVERSATION_ID, VIEWER_ID
from kinloop.repositories.send_permissions import (
    IS_PEER_MEMBERSHIP,
    SEND_RESTRICTION,
    peer_membership,
)
from kinloop.repositories.visibility import IdExpression
from kinloop.schemas.conversations import SendRestriction

# A former member's counter advances only when a message that they can read changes.
MEMBER_COUNTER: ColumnElement[int] = case(
    (Membership.left_sequence.is_(None), Conversation.change_sequence),
    else_=func.greatest(Membership.left_sequence, Membership.last_update_sequence),
)
SELECT_ACCESS = (
    select(Conversation, Membership, MEMBER_COUNTER, SEND_RESTRICTION)
    .join_from(Conversation, Membership)
    .outerjoin(peer_membership, IS_PEER_MEMBERSHIP)
    .where(Conversation.id == CONVERSATION_ID, Membership.user_id == VIEWER_ID)
)


@dataclass(frozen=True)
class ConversationAccess:
    """A conversation with the membership and send permission of one current or former member."""

    conversation: Conversation
    membership: Membership
    counter: int
    send_restriction: SendRestriction | None


async def find_access(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> ConversationAccess | None:
    parameters = {"conversation_id": conversation_id, "viewer_id": user_id}
    row = (await session.execute(SELECT_ACCESS, parameters)).one_or_none()
    if row is None:
        return None
    conversation, membership, counter, restriction = row
    send_restriction = SendRestriction(restriction) if restriction else None
    return ConversationAccess(conversation, membership, counter, send_restriction)


def select_for_update(*conditions: ColumnElement[bool]) -> Select[Conversation]:
    """Serialize changes to the conversations, their members and their messages, until the commit.

    Every transaction locks users first, then conversations in id order, then the other rows.
    """
    return (
        select(Conversation)
        .where(*conditions)
        .order_by(Conversation.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def has_membership(user_id: IdExpression, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """The user is or was a member of the enclosing statement's Conversation row."""
    return exists().where(
        Membership.conversation_id == Conversation.id, Membership.user_id == user_id, *conditions
    )


async def lock_conversation(session: AsyncSession, conversation_id: UUID) -> Conversation | None:
    return await session.scalar(select_for_update(Conversation.id == conversation_id))


async def lock_conversations_of(session: AsyncSession, *user_ids: UUID) -> Sequence[Conversation]:
    """Lock the conversations in which each of `user_ids` is or was a member."""
    statement = select_for_update(*(has_membership(user_id) for user_id in user_ids))
    return (await session.scalars(statement)).all()


async def lock_membership(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> Membership | None:
    return await session.get(
        Membership, (conversation_id, user_id), with_for_update={"key_share": True}
    )


async def find_direct_conversation_id(
    session: AsyncSession, first_id: UUID, second_id: UUID
) -> UUID | None:
    direct_key = _build_direct_key(first_id, second_id)
    return await session.scalar(
        select(Conversation.id).where(Conversation.direct_key == direct_key)
    )


async def insert_direct_conversation(
    session: AsyncSession, creator_id: UUID, peer_id: UUID
) -> UUID:
    conversation = Conversation(
        type=ConversationType.DIRECT, direct_key=_build_direct_key(creator_id, peer_id)
    )
    session.add(conversation)
    await session.flush()
    await session.execute(
        insert(Membership).values(conversation_id=conversation.id),
        [{"user_id": creator_id, "has_opened": True}, {"user_id": peer_id, "has_opened": False}],
    )
    return conversation.id


async def list_member_ids(session: AsyncSession, conversation_id: UUID) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(
        Membership.conversation_id == conversation_id, Membership.left_sequence.is_(None)
    )
    return (await session.scalars(statement)).all()


def _build_direct_key(first_id: UUID, second_id: UUID) -> str:
    return ":".join(sorted([str(first_id), str(second_id)]))
