"""Decides which devices are notified.

Each source selects the users who may see an event. `_select_targets` is the one filter that all
of them pass through.
"""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    case,
    false,
    func,
    literal,
    null,
    select,
    true,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Conversation, Membership
from kinloop.models.notifications import (
    Activity,
    ActivityType,
    NotificationPreferences,
    PushPlatform,
    PushToken,
)
from kinloop.models.stories import Story
from kinloop.models.users import User, UserStatus
from kinloop.repositories import activities
from kinloop.repositories.parameters import CURRENT_TIME
from kinloop.repositories.visibility import can_interact, can_view_story, select_friend_ids
from kinloop.schemas.notifications import NotificationType

PREFERENCE_COLUMNS = {
    NotificationType.MESSAGE: NotificationPreferences.dm,
    NotificationType.FRIEND_REQUEST: NotificationPreferences.dm,
    NotificationType.COMMENT: NotificationPreferences.comments,
    NotificationType.LIKE: NotificationPreferences.reactions,
    NotificationType.STORY_REACTION: NotificationPreferences.reactions,
    NotificationType.STORY: NotificationPreferences.stories,
}

AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class PushTarget:
    """One device that is to be notified of what `actor_id` did to `target_id`."""

    type: str
    recipient_id: UUID
    actor_id: UUID
    actor_name: str
    target_id: UUID
    platform: PushPlatform
    token: str


@dataclass(frozen=True)
class MessageTarget(PushTarget):
    group_name: str | None
    last_read_sequence: int


@dataclass(frozen=True)
class EventTarget(PushTarget):
    notification_id: UUID
    text: str | None


async def list_message_targets(
    session: AsyncSession, senders: Collection[tuple[UUID, UUID]]
) -> list[MessageTarget]:
    """List the devices to notify for each (conversation id, sender id) of `senders`."""
    conversation_ids, sender_ids = zip(*senders, strict=True)
    parameters = {"conversation_ids": conversation_ids, "sender_ids": sender_ids}
    rows = await session.execute(_select_message_targets(), parameters)
    return [MessageTarget(**row) for row in rows.mappings()]


async def list_activity_targets(
    session: AsyncSession, activity_ids: Collection[UUID]
) -> list[EventTarget]:
    is_comment = Activity.type == ActivityType.COMMENT
    source = select(
        case((is_comment, Activity.subject_id), else_=Activity.id).label("notification_id"),
        activities.SUBJECT_TEXT.label("text"),
    ).where(Activity.id.in_(activity_ids))
    statement = _select_targets(
        activities.restrict_to_visible(source),
        notification_type=type_coerce(Activity.type, Text),
        recipient_id=Activity.recipient_id,
        actor_id=Activity.actor_id,
        target_id=activities.TARGET_ID,
    )
    return [EventTarget(**row) for row in (await session.execute(statement)).mappings()]


async def list_story_targets(
    session: AsyncSession, story_ids: Collection[UUID]
) -> list[EventTarget]:
    friends = select_friend_ids(Story.author_id).lateral()
    source = (
        select(Story.id.label("notification_id"), null().label("text"))
        .join_from(Story, friends, true())
        .where(Story.id.in_(story_ids), can_view_story(friends.c.id))
    )
    statement = _select_targets(
        source,
        notification_type=literal(NotificationType.STORY.value),
        recipient_id=friends.c.id,
        actor_id=Story.author_id,
        target_id=Story.id,
    )
    return [EventTarget(**row) for row in (await session.execute(statement)).mappings()]


# Cached, because building the statement costs more than running it.
@cache
def _select_message_targets() -> AnySelect:
    senders = (
        func.unnest(
            bindparam("conversation_ids", type_=ARRAY(Uuid)),
            bindparam("sender_ids", type_=ARRAY(Uuid)),
        )
        .table_valued("conversation_id", "sender_id")
        .render_derived()
    )
    source = (
        select(Conversation.name.label("group_name"), Membership.last_read_sequence)
        .join_from(senders, Membership, Membership.conversation_id == senders.c.conversation_id)
        .join(Conversation, Conversation.id == Membership.conversation_id)
        .where(Membership.left_sequence.is_(None))
    )
    return _select_targets(
        source,
        notification_type=literal(NotificationType.MESSAGE.value),
        recipient_id=Membership.user_id,
        actor_id=senders.c.sender_id,
        target_id=Membership.conversation_id,
        is_muted=Membership.muted_until > CURRENT_TIME,
    )


def _select_targets(
    source: AnySelect,
    *,
    notification_type: SQLColumnExpression[str],
    recipient_id: SQLColumnExpression[UUID],
    actor_id: SQLColumnExpression[UUID],
    target_id: SQLColumnExpression[UUID],
    is_muted: ColumnElement[bool] | None = None,
) -> AnySelect:
    """Add the PushTarget columns, and apply preference, mute, block, status and own action."""
    actor, recipient = aliased(User), aliased(User)
    is_enabled = case(
        {key.value: column for key, column in PREFERENCE_COLUMNS.items()}, value=notification_type
    )
    return (
        source.add_columns(
            notification_type.label("type"),
            recipient_id.label("recipient_id"),
            actor_id.label("actor_id"),
            actor.display_name.label("actor_name"),
            target_id.label("target_id"),
            PushToken.platform,
            PushToken.token,
        )
        .join(PushToken, PushToken.user_id == recipient_id)
        .join(NotificationPreferences, NotificationPreferences.user_id == PushToken.user_id)
        .join(recipient, recipient.id == PushToken.user_id)
        .join(actor, actor.id == actor_id)
        .where(
            is_enabled,
            ~func.coalesce(is_muted, false()),
            can_interact(recipient_id, actor_id),
            recipient.status == UserStatus.ACTIVE,
            recipient_id != actor_id,
        )
    )
