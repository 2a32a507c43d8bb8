"""The SQL that presents a message to a viewer. It applies to the enclosing Message row."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    cast,
    exists,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Conversation, ConversationType
from kinloop.models.media import MediaObject
from kinloop.models.messages import HiddenMessage, Message, MessageKind, MessageReaction
from kinloop.models.stickers import Sticker
from kinloop.models.users import User
from kinloop.repositories.rows import Fields
from kinloop.repositories.visibility import (
    IdExpression,
    can_read_message,
    has_left_before,
    is_blocked_between,
)
from kinloop.schemas.messages import MessageResponse

# What remains of a message for a user who deleted it for themselves.
TOMBSTONE_FIELDS = (
    "id",
    "conversation_id",
    "sender_id",
    "sender_name",
    "kind",
    "sequence_number",
    "change_sequence",
    "created_at",
    "deleted_for_all",
    "is_hidden",
)

_conversation = aliased(Conversation, name="message_conversation")


def select_row_as_json(
    model: type[MediaObject | Sticker], row_id: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    row = func.to_jsonb(literal_column(model.__tablename__), type_=JSONB)
    return select(row).where(model.id == row_id).correlate_except(model).scalar_subquery()


def select_sender_name(sender_id: SQLColumnExpression[UUID]) -> ScalarSelect[str]:
    """NULL for an erased user, who has no handle."""
    statement = select(User.display_name).where(User.id == sender_id, User.handle.is_not(None))
    return statement.correlate_except(User).scalar_subquery()


def is_hidden_from(viewer_id: IdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(HiddenMessage.message_id == Message.id, HiddenMessage.user_id == viewer_id)
        .correlate_except(HiddenMessage)
    )


def is_collapsed_for(viewer_id: IdExpression) -> ColumnElement[bool]:
    is_in_group = (
        exists()
        .where(
            _conversation.id == Message.conversation_id,
            _conversation.type == ConversationType.GROUP,
        )
        .correlate_except(_conversation)
    )
    return and_(
        Message.kind != MessageKind.SYSTEM,
        is_blocked_between(viewer_id, Message.sender_id),
        is_in_group,
    )


def get_body_at_leaving(viewer_id: IdExpression) -> ColumnElement[str | None]:
    """NULL unless the message was edited after the viewer's membership ended."""
    user_key = cast(cast(viewer_id, Uuid), Text)
    return func.jsonb_extract_path_text(Message.bodies_at_leaving, user_key)


def list_viewer_columns(viewer_id: IdExpression) -> list[Label[Any]]:
    """The fields of MessageResponse that differ between viewers."""
    reaction = func.jsonb_build_object(
        "user_id", MessageReaction.user_id, "emoji", MessageReaction.emoji
    )
    order = (MessageReaction.created_at, MessageReaction.user_id)
    reactions = (
        select(func.jsonb_agg(aggregate_order_by(reaction, *order)))
        .where(
            MessageReaction.message_id == Message.id,
            ~is_blocked_between(viewer_id, MessageReaction.user_id),
            ~has_left_before(viewer_id, MessageReaction.created_at),
        )
        .correlate_except(MessageReaction)
        .scalar_subquery()
    )
    return [
        func.coalesce(reactions, func.jsonb_build_array(), type_=JSONB).label("reactions"),
        is_hidden_from(viewer_id).label("is_hidden"),
        is_collapsed_for(viewer_id).label("is_collapsed"),
        get_body_at_leaving(viewer_id).label("body_at_leaving"),
        and_(Message.pinned_at.is_not(None), has_left_before(viewer_id, Message.pinned_at)).label(
            "is_pinned_after_leaving"
        ),
    ]


# The fields of MessageResponse that are the same for every viewer.
SHARED_COLUMNS: Sequence[SQLColumnExpression[Any]] = (
    *(column for column in Message.__table__.c if column.name in MessageResponse.model_fields),
    select_sender_name(Message.sender_id).label("sender_name"),
    select_row_as_json(MediaObject, Message.media_id).label("media"),
    select_row_as_json(Sticker, Message.sticker_id).label("sticker"),
)


def filter_readable(viewer_id: IdExpression) -> ColumnElement[bool]:
    """IS TRUE keeps PostgreSQL from joining, which would read every message before the limit."""
    return can_read_message(viewer_id).is_(True)


def select_readable_messages(viewer_id: IdExpression) -> Select[*tuple[Any, ...]]:
    """Select rows for `parse_message`."""
    columns = [*SHARED_COLUMNS, *list_viewer_columns(viewer_id)]
    return select(*columns).where(filter_readable(viewer_id))


def parse_message(row: Fields) -> MessageResponse:
    fields = dict(row)
    if row["body_at_leaving"] is not None:
        fields |= {"body": row["body_at_leaving"], "edited_at": None, "mentioned_user_ids": []}
    if row["is_pinned_after_leaving"]:
        fields["pinned_at"] = None
    if row["is_hidden"]:
        fields = {name: fields[name] for name in TOMBSTONE_FIELDS}
    return MessageResponse.model_validate(fields)
