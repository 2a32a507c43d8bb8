"""The SQL that presents conversations to a viewer, whose row is Membership."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    case,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinloop.limits import MAX_UNREAD_COUNT
from kinloop.models.conversations import Conversation, ConversationType, MemberRole, Membership
from kinloop.models.messages import Message, MessageKind
from kinloop.models.users import User
from kinloop.repositories.conversations import MEMBER_COUNTER
from kinloop.repositories.friendships import select_relation_key
from kinloop.repositories.message_views import is_collapsed_for, is_hidden_from
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.parameters import ANY_ID, CONVERSATION_ID, CURRENT_TIME, VIEWER_ID
from kinloop.repositories.rows import Fields, list_fields
from kinloop.repositories.send_permissions import (
    IS_PEER_MEMBERSHIP,
    SEND_RESTRICTION,
    peer_membership,
)
from kinloop.repositories.visibility import (
    can_interact,
    can_view_profile,
    has_blocked,
    is_blocked_between,
    is_in_membership_range,
)
from kinloop.schemas.conversations import MembershipState
from kinloop.schemas.pagination import PageQuery

_participant = aliased(Membership, name="participant")

IS_ACTIVE = Membership.left_sequence.is_(None)
IS_LISTED = or_(Membership.has_opened, Conversation.change_sequence > 0)
RULES = case((IS_ACTIVE, Conversation.rules))
# The participant's membership overlaps the viewer's.
IS_PARTICIPANT = and_(
    _participant.conversation_id == Membership.conversation_id,
    or_(IS_ACTIVE, _participant.joined_sequence < Membership.left_sequence),
    or_(
        _participant.left_sequence.is_(None),
        _participant.left_sequence > Membership.joined_sequence,
    ),
)
# The participant is another user, whose read position the viewer may see.
IS_OTHER_READER = and_(
    IS_ACTIVE,
    _participant.user_id != VIEWER_ID,
    ~is_blocked_between(VIEWER_ID, _participant.user_id),
)
# A former member sees no roles, and no departure that followed their own.
PARTICIPANT_ROLE = case((IS_ACTIVE, _participant.role), else_=MemberRole.MEMBER.value)
PARTICIPANT_LEFT_SEQUENCE = case(
    (
        or_(IS_ACTIVE, _participant.left_sequence <= Membership.left_sequence),
        _participant.left_sequence,
    )
)


def _select_messages_in_range(column: SQLColumnExpression[Any]) -> Select[Any]:
    return (
        select(column)
        .where(
            Message.conversation_id == Membership.conversation_id,
            is_in_membership_range(Membership),
        )
        .correlate_except(Message)
    )


def _select_newest(column: SQLColumnExpression[Any]) -> Select[Any]:
    return _select_messages_in_range(column).order_by(Message.sequence_number.desc()).limit(1)


LAST_MESSAGE_AT: ColumnElement[datetime] = case(
    (IS_ACTIVE, Conversation.last_message_at),
    else_=func.coalesce(_select_newest(Message.created_at).scalar_subquery(), Membership.joined_at),
)


async def list_sync_states(session: AsyncSession, viewer_id: UUID) -> list[Fields]:
    """Return rows with the fields of ConversationSyncState."""
    return list_fields(await session.execute(_select_listed_states(), {"viewer_id": viewer_id}))


@cache
def _select_listed_states() -> Select[*tuple[Any, ...]]:
    return _select_sync_states().where(IS_LISTED)


async def list_conversation_ids(
    session: AsyncSession, viewer_id: UUID, query: PageQuery
) -> RecordPage[UUID]:
    statement = (
        select(Conversation.id).join(Membership).where(Membership.user_id == viewer_id, IS_LISTED)
    )
    return await fetch_page(
        session, statement, query, time_column=LAST_MESSAGE_AT, id_column=Conversation.id
    )


async def list_conversation_rows(
    session: AsyncSession, conversation_ids: Collection[UUID], viewer_id: UUID
) -> list[Fields]:
    """Return, from one snapshot, the fields of ConversationResponse and the ids that it embeds."""
    parameters = {"ids": list(conversation_ids), "viewer_id": viewer_id}
    return list_fields(await session.execute(_select_conversation_rows(), parameters))


@cache
def _select_conversation_rows() -> Select[*tuple[Any, ...]]:
    unread_messages = (
        _select_messages_in_range(Message.id)
        .where(
            Message.sequence_number > Membership.last_read_sequence,
            Message.sender_id != VIEWER_ID,
            Message.kind != MessageKind.SYSTEM,
            ~Message.deleted_for_all,
            ~is_hidden_from(VIEWER_ID),
            ~is_collapsed_for(VIEWER_ID),
        )
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    last_message_id = _select_newest(Message.id).where(~is_hidden_from(VIEWER_ID))
    statement = _select_sync_states().add_columns(
        Conversation.type,
        Conversation.created_at,
        Membership.role,
        Membership.last_read_message_id,
        peer_membership.user_id.label("peer_id"),
        SEND_RESTRICTION.label("send_restriction"),
        *_list_setting_columns(),
        LAST_MESSAGE_AT.label("last_message_at"),
        last_message_id.scalar_subquery().label("last_message_id"),
        select(func.count()).select_from(unread_messages).scalar_subquery().label("unread_count"),
        *(
            literal_column(f"participants.{name}").label(name)
            for name in ("member_count", "others_read_sequence", "others_read_at")
        ),
    )
    return statement.outerjoin_from(Membership, peer_membership, IS_PEER_MEMBERSHIP).where(
        Conversation.id == ANY_ID
    )


async def list_participant_rows(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID
) -> list[Fields]:
    """Return rows with the fields of Participant, and `user_id` in place of `user`."""
    parameters = {"conversation_id": conversation_id, "viewer_id": viewer_id}
    return list_fields(await session.execute(_select_participant_rows(), parameters))


@cache
def _select_participant_rows() -> Select[*tuple[Any, ...]]:
    is_read_position_shown = or_(_participant.user_id == VIEWER_ID, IS_OTHER_READER)
    read_sequence = case((is_read_position_shown, _participant.last_read_sequence), else_=0)
    state = _get_membership_state(PARTICIPANT_LEFT_SEQUENCE, _participant.was_removed)
    return (
        select(
            _participant.user_id,
            PARTICIPANT_ROLE.label("role"),
            state.label("membership_state"),
            is_blocked_between(VIEWER_ID, _participant.user_id).label("is_blocked"),
            _participant.joined_at,
            _participant.joined_sequence,
            read_sequence.label("last_read_sequence"),
            case((is_read_position_shown, _participant.last_read_at)).label("last_read_at"),
        )
        .join_from(Membership, _participant, IS_PARTICIPANT)
        .where(Membership.conversation_id == CONVERSATION_ID, Membership.user_id == VIEWER_ID)
        .order_by(_participant.joined_at, _participant.user_id)
    )


def _select_sync_states() -> Select[*tuple[Any, ...]]:
    participants = _summarize_participants().lateral("participants")
    fingerprint = _hash_values(participants.c.digest, *_list_setting_columns())
    return (
        select(
            Conversation.id,
            MEMBER_COUNTER.label("change_sequence"),
            Membership.last_read_sequence,
            _get_membership_state(Membership.left_sequence, Membership.was_removed).label(
                "membership_state"
            ),
            Membership.cache_version,
            cast(fingerprint, Text).label("fingerprint"),
        )
        .join_from(Conversation, Membership)
        .join(participants, true())
        .where(Membership.user_id == VIEWER_ID)
    )


def _list_setting_columns() -> list[SQLColumnExpression[Any]]:
    """The fields that the fingerprint covers directly."""
    is_muted = func.coalesce(Membership.muted_until > CURRENT_TIME, False)
    return [
        func.coalesce(Membership.name_at_leaving, Conversation.name).label("name"),
        case((IS_ACTIVE, Conversation.photo_media_id)).label("photo_media_id"),
        and_(IS_ACTIVE, Conversation.only_admins_send).label("only_admins_send"),
        RULES.label("rules"),
        Membership.has_seen_rules,
        Membership.pinned_at,
        Membership.is_archived,
        Membership.muted_until,
        is_muted.label("muted"),
    ]


def _summarize_participants() -> Select[*tuple[Any, ...]]:
    read_sequence = case((IS_OTHER_READER, _participant.last_read_sequence), else_=0)
    is_peer = and_(Conversation.type == ConversationType.DIRECT, User.id != VIEWER_ID)
    # What `relation` and a direct conversation's `sendRestriction` depend on.
    peer_key = case(
        (can_interact(VIEWER_ID, User.id), func.concat(select_relation_key(VIEWER_ID, User.id))),
        else_=cast(has_blocked(VIEWER_ID, User.id), Text),
    )
    participant_hash = _hash_values(
        _participant.user_id,
        PARTICIPANT_ROLE,
        _participant.joined_sequence,
        PARTICIPANT_LEFT_SEQUENCE,
        read_sequence,
        User.display_name,
        User.handle.is_(None),
        case((can_view_profile(VIEWER_ID), func.concat(User.handle, User.avatar_media_id))),
        case((is_peer, peer_key)),
    )
    has_read = and_(IS_OTHER_READER, _participant.last_read_sequence > _participant.joined_sequence)
    return (
        select(
            func.bit_xor(participant_hash).label("digest"),
            func.count().filter(PARTICIPANT_LEFT_SEQUENCE.is_(None)).label("member_count"),
            func.coalesce(func.max(_participant.last_read_sequence).filter(has_read), 0).label(
                "others_read_sequence"
            ),
            func.max(_participant.last_read_at).filter(has_read).label("others_read_at"),
        )
        .join_from(_participant, User, User.id == _participant.user_id)
        .where(IS_PARTICIPANT)
        .correlate(Conversation, Membership)
    )


def _get_membership_state(
    left_sequence: SQLColumnExpression[Any], was_removed: SQLColumnExpression[bool]
) -> ColumnElement[str]:
    return case(
        (left_sequence.is_(None), MembershipState.ACTIVE.value),
        (was_removed, MembershipState.REMOVED.value),
        else_=MembershipState.LEFT.value,
    )


def _hash_values(*values: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return func.hash_record_extended(func.row(*values), 0)
