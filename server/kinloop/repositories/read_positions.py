"""Moves a member's read position. This follows almost every message, so it is one statement."""

from datetime import datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Membership
from kinloop.models.messages import Message
from kinloop.repositories.parameters import VIEWER_ID
from kinloop.repositories.visibility import is_blocked_between, is_in_membership_range
from kinloop.schemas.read_positions import SeenRequest


class ReadResult(NamedTuple):
    sequence_number: int
    has_advanced: bool
    # The current, unblocked members who sent the newly read messages.
    sender_ids: list[UUID]


async def advance_read_position(
    session: AsyncSession, request: SeenRequest, reader_id: UUID, seen_at: datetime
) -> ReadResult | None:
    """Return None unless the reader may read the message, in the request's conversation."""
    parameters = {
        "seen_conversation_id": request.conversation_id,
        "message_id": request.message_id,
        "viewer_id": reader_id,
        "seen_at": seen_at,
    }
    row = (await session.execute(_build_statement(), parameters)).one_or_none()
    return ReadResult(*row) if row else None


@cache
def _build_statement() -> Select[int, bool, list[UUID]]:
    # The lock returns the newest position, so concurrent events cannot move it backwards.
    position = (
        select(
            Membership.conversation_id,
            Membership.last_read_sequence.label("previous_sequence"),
            Message.id.label("message_id"),
            Message.sequence_number,
        )
        .join(Message, Message.conversation_id == Membership.conversation_id)
        .where(
            Membership.conversation_id == bindparam("seen_conversation_id"),
            Membership.user_id == VIEWER_ID,
            Message.id == bindparam("message_id"),
            is_in_membership_range(Membership),
        )
        .with_for_update(of=Membership, key_share=True)
        .cte("position")
    )
    has_advanced = position.c.sequence_number > position.c.previous_sequence
    update_position = (
        update(Membership)
        .where(
            Membership.conversation_id == position.c.conversation_id,
            Membership.user_id == VIEWER_ID,
            has_advanced,
        )
        .values(
            last_read_sequence=position.c.sequence_number,
            last_read_message_id=position.c.message_id,
            last_read_at=bindparam("seen_at"),
        )
    )
    sender = aliased(Membership, name="sender")
    has_sent = (
        exists()
        .where(
            Message.conversation_id == position.c.conversation_id,
            Message.sender_id == sender.user_id,
            Message.sequence_number > position.c.previous_sequence,
            Message.sequence_number <= position.c.sequence_number,
        )
        .correlate_except(Message)
    )
    sender_ids = select(sender.user_id).where(
        sender.conversation_id == position.c.conversation_id,
        sender.left_sequence.is_(None),
        has_sent,
        ~is_blocked_between(VIEWER_ID, sender.user_id),
    )
    return select(
        position.c.sequence_number, has_advanced, func.array(sender_ids.scalar_subquery())
    ).add_cte(update_position.cte("updated"))
