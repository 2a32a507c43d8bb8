"""Changes to messages. The caller holds the conversation's lock."""

from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.conversations import Conversation, Membership
from kinloop.models.messages import HiddenMessage, Message, MessageKind, MessageReaction
from kinloop.repositories.search_terms import build_search_vector
from kinloop.repositories.visibility import can_read_message, is_in_membership_range
from kinloop.schemas.system_events import SystemEvent


async def find_conversation_id(
    session: AsyncSession, message_id: UUID, viewer_id: UUID
) -> UUID | None:
    statement = select(Message.conversation_id).where(
        Message.id == message_id, can_read_message(viewer_id)
    )
    return await session.scalar(statement)


async def insert_system_message(
    session: AsyncSession, conversation: Conversation, actor_id: UUID, event: SystemEvent
) -> Message:
    conversation.change_sequence += 1
    conversation.access_version += 1
    conversation.last_message_at = get_current_time()
    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        sender_id=actor_id,
        kind=MessageKind.SYSTEM,
        sequence_number=conversation.change_sequence,
        change_sequence=conversation.change_sequence,
        system_event=event.model_dump(mode="json"),
        created_at=conversation.last_message_at,
    )
    session.add(message)
    await session.flush()
    return message


async def edit_message(
    session: AsyncSession, message_id: UUID, body: str, mentioned_user_ids: Collection[UUID]
) -> None:
    current_bodies = (
        select(func.jsonb_object_agg(Membership.user_id, Message.body, type_=JSONB))
        .where(
            Membership.conversation_id == Message.conversation_id,
            Membership.left_sequence.is_not(None),
            is_in_membership_range(Membership),
        )
        .correlate_except(Membership)
        .scalar_subquery()
    )
    # In a concatenation the right side wins, so a body that was kept earlier stays.
    merged_bodies = current_bodies.concat(Message.bodies_at_leaving)
    await _update_message(
        session,
        message_id,
        body=body,
        bodies_at_leaving=func.coalesce(merged_bodies, current_bodies),
        search_vector=build_search_vector(body),
        mentioned_user_ids=sorted(mentioned_user_ids),
        edited_at=get_current_time(),
    )


async def set_pinned(session: AsyncSession, message_id: UUID, *, is_pinned: bool) -> None:
    await _update_message(session, message_id, pinned_at=get_current_time() if is_pinned else None)


async def delete_message_content(session: AsyncSession, message_id: UUID) -> UUID | None:
    """Return the id of the media that the message had."""
    media_id = await session.scalar(select(Message.media_id).where(Message.id == message_id))
    await _update_message(session, message_id, deleted_for_all=True)
    return media_id


async def hide_message(session: AsyncSession, message_id: UUID, user_id: UUID) -> None:
    await session.execute(insert(HiddenMessage).values(message_id=message_id, user_id=user_id))
    await _update_message(session, message_id)


async def replace_reaction(
    session: AsyncSession, message_id: UUID, user_id: UUID, emoji: str | None
) -> None:
    await session.execute(
        delete(MessageReaction).where(
            MessageReaction.message_id == message_id, MessageReaction.user_id == user_id
        )
    )
    if emoji:
        await session.execute(
            insert(MessageReaction).values(message_id=message_id, user_id=user_id, emoji=emoji)
        )
    await _update_message(session, message_id)


async def _update_message(session: AsyncSession, message_id: UUID, **values: Any) -> None:
    """The trigger advances `change_sequence`, even without `values`."""
    await session.execute(
        update(Message)
        .where(Message.id == message_id)
        .values(change_sequence=Message.change_sequence, **values)
        .execution_options(synchronize_session=False)
    )
