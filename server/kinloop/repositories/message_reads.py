"""Reads of messages. Each is restricted to the viewer's membership range."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Integer,
    Select,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Membership
from kinloop.models.messages import Message
from kinloop.repositories.message_views import (
    SHARED_COLUMNS,
    filter_readable,
    is_hidden_from,
    list_viewer_columns,
    parse_message,
    select_readable_messages,
)
from kinloop.repositories.parameters import ANY_ID, CONVERSATION_ID, VIEWER_ID
from kinloop.repositories.rows import list_fields
from kinloop.repositories.visibility import is_in_membership_range
from kinloop.schemas.messages import MessageResponse

IS_UPDATED = Message.change_sequence > Message.sequence_number

_sequence_range = (
    bindparam("first_sequence", type_=BigInteger),
    bindparam("last_sequence", type_=BigInteger),
)
_limit = bindparam("limit", type_=Integer)


@dataclass(frozen=True)
class MessageVariant:
    """A message as `viewer_ids` all see it."""

    message: MessageResponse
    viewer_ids: list[UUID]


async def find_message(
    session: AsyncSession, message_id: UUID, viewer_id: UUID
) -> MessageResponse | None:
    messages = await load_messages(session, [message_id], viewer_id)
    return messages.get(message_id)


async def load_messages(
    session: AsyncSession, message_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, MessageResponse]:
    messages = await _fetch_messages(
        session, _select_messages_by_id(), ids=list(message_ids), viewer_id=viewer_id
    )
    return {message.id: message for message in messages}


@cache
def _select_messages_by_id() -> Select[*tuple[Any, ...]]:
    return select_readable_messages(VIEWER_ID).where(Message.id == ANY_ID)


async def find_sent_message(
    session: AsyncSession, message_id: UUID, sender_id: UUID
) -> MessageResponse | None:
    """Return the sender's own message, even if rejoining has moved it out of their range."""
    statement = select(*SHARED_COLUMNS, *list_viewer_columns(sender_id)).where(
        Message.id == message_id, Message.sender_id == sender_id
    )
    return next(iter(await _fetch_messages(session, statement)), None)


async def list_history(
    session: AsyncSession,
    conversation_id: UUID,
    viewer_id: UUID,
    *,
    first_sequence: int,
    last_sequence: int,
    limit: int,
    is_newest_first: bool,
) -> list[MessageResponse]:
    """Return messages between the two sequence numbers, inclusive, from one end."""
    if first_sequence > last_sequence:
        return []
    return await _fetch_messages(
        session,
        _select_history(is_newest_first=is_newest_first),
        conversation_id=conversation_id,
        viewer_id=viewer_id,
        first_sequence=first_sequence,
        last_sequence=last_sequence,
        limit=limit,
    )


@cache
def _select_history(*, is_newest_first: bool) -> Select[*tuple[Any, ...]]:
    return (
        select_readable_messages(VIEWER_ID)
        .where(
            Message.conversation_id == CONVERSATION_ID,
            Message.sequence_number.between(*_sequence_range),
            is_hidden_from(VIEWER_ID).is_(False),  # Not a join, as in `filter_readable`.
        )
        .order_by(Message.sequence_number.desc() if is_newest_first else Message.sequence_number)
        .limit(_limit)
    )


async def list_changes(
    session: AsyncSession,
    conversation_id: UUID,
    viewer_id: UUID,
    *,
    first_sequence: int,
    last_sequence: int,
    limit: int,
) -> list[MessageResponse]:
    """Return the messages whose latest change lies between the two sequences, inclusive."""
    return await _fetch_messages(
        session,
        _select_changes(),
        conversation_id=conversation_id,
        viewer_id=viewer_id,
        first_sequence=first_sequence,
        last_sequence=last_sequence,
        limit=limit,
    )


@cache
def _select_changes() -> Select[*tuple[Any, ...]]:
    # The two sequences are equal until a message is updated, and each case has its own index.
    cases = [(~IS_UPDATED, Message.sequence_number), (IS_UPDATED, Message.change_sequence)]
    candidate_ids = union_all(
        *(
            select(Message.id)
            .where(Message.conversation_id == CONVERSATION_ID, filter_readable(VIEWER_ID))
            .where(condition, sequence.between(*_sequence_range))
            .order_by(sequence)
            .limit(_limit)
            .correlate(None)
            for condition, sequence in cases
        )
    )
    return (
        select_readable_messages(VIEWER_ID)
        .where(Message.id == any_(func.array(candidate_ids.scalar_subquery())))
        .order_by(Message.change_sequence)
        .limit(_limit)
    )


async def list_message_variants(
    session: AsyncSession, message_id: UUID, actor_id: UUID
) -> list[MessageVariant]:
    """Group the message's readers, among the current members and the actor, by what they see."""
    parameters = {"message_id": message_id, "actor_id": actor_id}
    result = await session.execute(_select_variants(), parameters)
    return [MessageVariant(parse_message(row), row["viewer_ids"]) for row in list_fields(result)]


@cache
def _select_variants() -> Select[*tuple[Any, ...]]:
    is_message = Message.id == bindparam("message_id")
    readers = (
        select(Membership.user_id, *list_viewer_columns(Membership.user_id))
        .join_from(Message, Membership, Membership.conversation_id == Message.conversation_id)
        .where(
            is_message,
            is_in_membership_range(Membership),
            or_(Membership.left_sequence.is_(None), Membership.user_id == bindparam("actor_id")),
        )
        .subquery()
    )
    user_id, *viewer_columns = readers.c
    variants = (
        select(func.array_agg(user_id).label("viewer_ids"), *viewer_columns)
        .group_by(*viewer_columns)
        .subquery()
    )
    return select(*SHARED_COLUMNS, variants).join_from(Message, variants, true()).where(is_message)


async def _fetch_messages(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[MessageResponse]:
    result = await session.execute(statement, parameters)
    return [parse_message(row) for row in list_fields(result)]
