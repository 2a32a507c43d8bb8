"""The one statement that checks and stores a batch of sent messages.

$1 is a JSON array of MessageDraft and $2 the current time. Its rows are DraftResult.
"""

from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    Boolean,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    and_,
    any_,
    case,
    cast,
    column,
    exists,
    func,
    insert,
    literal_column,
    make_url,
    null,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Conversation, ConversationType, Membership
from kinloop.models.media import MediaObject, MediaState
from kinloop.models.messages import Message
from kinloop.models.sessions import DeviceSession
from kinloop.models.stickers import Sticker
from kinloop.models.stories import Story
from kinloop.models.users import User, UserStatus
from kinloop.repositories.message_views import select_row_as_json
from kinloop.repositories.send_permissions import (
    IS_PEER_MEMBERSHIP,
    SEND_RESTRICTION,
    peer_membership,
)
from kinloop.repositories.stickers import can_send_sticker
from kinloop.repositories.visibility import can_read_message, can_view_story, select_blocked_ids


class Rejection(StrEnum):
    """Why a draft was not inserted, besides a SendRestriction."""

    UNAUTHORIZED = "unauthorized"
    DUPLICATE_ID = "duplicateId"
    RATE_LIMITED = "rateLimited"
    NOT_FOUND = "notFound"
    STALE_SNAPSHOT = "staleSnapshot"
    REPLY_UNAVAILABLE = "replyUnavailable"
    MEDIA_UNAVAILABLE = "mediaUnavailable"
    STICKER_NOT_OWNED = "stickerNotOwned"
    STORY_UNAVAILABLE = "storyUnavailable"


COPIED_COLUMN_NAMES = (
    *("id", "conversation_id", "sender_id", "kind", "body", "search_vector", "media_id"),
    *("lat", "lng", "sticker_id", "reply_to_id", "story_id", "is_forwarded"),
)

_current_time = cast(literal_column("$2"), DateTime(timezone=True))
_drafts_json = cast(literal_column("$1::text"), JSONB)
_member = aliased(Membership, name="member")


def _select_drafts() -> CTE:
    records = func.jsonb_to_recordset(_drafts_json).table_valued(
        *(
            column(name, Message.__table__.c[name].type)
            for name in (*COPIED_COLUMN_NAMES, "mentioned_user_ids")
        ),
        column("session_id", DeviceSession.id.type),
        column("is_rate_limited", Boolean),
        column("batch_index", Integer),
    )
    draft = records.render_derived(name="record", with_types=True)
    # Every process locks conversations in this order, which prevents deadlocks.
    ordered = select(draft).order_by(draft.c.conversation_id, draft.c.batch_index)
    return ordered.cte("draft").prefix_with("MATERIALIZED")


def _is_refused(
    row_id: ColumnElement[UUID],
    model: type[Message | MediaObject | Sticker | Story],
    *conditions: ColumnElement[bool],
) -> ColumnElement[bool]:
    """`row_id` is set, and no row of `model` with that id meets `conditions`."""
    is_allowed = exists().where(model.id == row_id, *conditions).correlate_except(model)
    return and_(row_id.is_not(None), ~is_allowed)


def _check_references(draft: CTE) -> ColumnElement[str | None]:
    sender_id = draft.c.sender_id
    is_reply_refused = _is_refused(
        draft.c.reply_to_id,
        Message,
        Message.conversation_id == draft.c.conversation_id,
        can_read_message(sender_id),
    )
    is_media_refused = _is_refused(
        draft.c.media_id,
        MediaObject,
        MediaObject.owner_id == sender_id,
        MediaObject.state == MediaState.READY,
        MediaObject.kind == draft.c.kind,
    )
    is_sticker_refused = _is_refused(draft.c.sticker_id, Sticker, can_send_sticker(sender_id))
    is_story_refused = _is_refused(
        draft.c.story_id,
        Story,
        Story.author_id == peer_membership.user_id,
        can_view_story(sender_id, _current_time),
    )
    return case(
        (is_reply_refused, Rejection.REPLY_UNAVAILABLE.value),
        (is_media_refused, Rejection.MEDIA_UNAVAILABLE.value),
        (is_sticker_refused, Rejection.STICKER_NOT_OWNED.value),
        (is_story_refused, Rejection.STORY_UNAVAILABLE.value),
    )


def _select_member_ids(draft: CTE) -> Select[UUID]:
    return (
        select(_member.user_id)
        .where(_member.conversation_id == draft.c.conversation_id, _member.left_sequence.is_(None))
        .correlate_except(_member)
    )


def _check_draft(draft: CTE, *, has_references: bool) -> Select[*tuple[Any, ...]]:
    """Select one row for the enclosing `draft` row: its rejection, and what it needs to be sent."""
    latest = aliased(Conversation, name="latest")
    # The lock makes counter order equal commit order, and returns the row's newest version.
    locked = (
        select(latest.change_sequence, latest.access_version)
        .where(latest.id == Conversation.id)
        .with_for_update(key_share=True)
        .lateral("locked")
    )
    session_id = select(DeviceSession.id).where(DeviceSession.id == draft.c.session_id)
    stored_id = select(Message.id).where(Message.id == draft.c.id)
    is_signed_out = session_id.correlate(draft).scalar_subquery().is_(None)
    rejection = case(
        (or_(User.status != UserStatus.ACTIVE, is_signed_out), Rejection.UNAUTHORIZED.value),
        (stored_id.correlate(draft).scalar_subquery().is_not(None), Rejection.DUPLICATE_ID.value),
        (draft.c.is_rate_limited, Rejection.RATE_LIMITED.value),
        (Membership.user_id.is_(None), Rejection.NOT_FOUND.value),
        # The members or their blocks changed while this statement waited for the lock.
        (locked.c.access_version != Conversation.access_version, Rejection.STALE_SNAPSHOT.value),
        else_=func.coalesce(SEND_RESTRICTION, _check_references(draft) if has_references else None),
    )
    mentioned_ids = (
        _select_member_ids(draft)
        .where(_member.user_id == any_(draft.c.mentioned_user_ids))
        .order_by(_member.user_id)
    )
    is_membership = and_(
        Membership.conversation_id == draft.c.conversation_id, Membership.user_id == User.id
    )
    return (
        select(
            rejection.label("rejection"),
            (
                func.array(mentioned_ids.scalar_subquery())
                if has_references
                else draft.c.mentioned_user_ids
            ).label("mentioned_user_ids"),
            User.display_name.label("sender_name"),
            Conversation.type.label("conversation_type"),
            locked.c.change_sequence.label("counter"),
        )
        .outerjoin_from(User, Membership, is_membership)
        .outerjoin(Conversation, Conversation.id == Membership.conversation_id)
        .outerjoin(locked, true())
        .outerjoin(peer_membership, IS_PEER_MEMBERSHIP)
        .where(User.id == draft.c.sender_id)
        .correlate(draft)
        # The limit keeps this a subquery per draft. Flattened, its checks can scan whole tables.
        .limit(1)
    )


def _build_statement(*, has_references: bool) -> Select[*tuple[Any, ...]]:
    draft = _select_drafts()
    check = _check_draft(draft, has_references=has_references).lateral("checked")
    accepted_count = (
        func.count()
        .filter(check.c.rejection.is_(None))
        .over(partition_by=draft.c.conversation_id, order_by=draft.c.batch_index)
    )
    numbered = (
        select(
            *(draft.c[name] for name in (*COPIED_COLUMN_NAMES, "batch_index")),
            check,
            (check.c.counter + accepted_count).label("sequence"),
        )
        .join_from(draft, check, true())
        .cte("numbered")
    )
    is_accepted = numbered.c.rejection.is_(None)
    values = {name: numbered.c[name] for name in (*COPIED_COLUMN_NAMES, "mentioned_user_ids")} | {
        "sequence_number": numbered.c.sequence,
        "change_sequence": numbered.c.sequence,
        "created_at": _current_time,
    }
    insert_messages = insert(Message).from_select(
        list(values), select(*values.values()).where(is_accepted)
    )
    counters = (
        select(numbered.c.conversation_id, func.max(numbered.c.sequence).label("sequence"))
        .where(is_accepted)
        .group_by(numbered.c.conversation_id)
        .subquery("counters")
    )
    update_counters = (
        update(Conversation)
        .where(Conversation.id == counters.c.conversation_id)
        .values(change_sequence=counters.c.sequence, last_message_at=_current_time)
    )
    blocked_ids = func.array(select_blocked_ids(numbered.c.sender_id).scalar_subquery())
    is_group = numbered.c.conversation_type == ConversationType.GROUP
    return (
        select(
            numbered.c.rejection,
            numbered.c.sequence,
            numbered.c.sender_name,
            numbered.c.mentioned_user_ids,
            func.array(_select_member_ids(numbered).scalar_subquery()),
            case((is_group, blocked_ids), else_=null()),
            select_row_as_json(MediaObject, numbered.c.media_id) if has_references else null(),
            select_row_as_json(Sticker, numbered.c.sticker_id) if has_references else null(),
        )
        .add_cte(insert_messages.cte("inserted"), update_counters.cte("updated"))
        .order_by(numbered.c.batch_index)
    )


def _compile_statement(*, has_references: bool) -> str:
    """Render the constants as literals, so that a call binds only its two parameters."""
    dialect = make_url("postgresql+asyncpg://").get_dialect()()
    statement = _build_statement(has_references=has_references)
    return str(statement.compile(dialect=dialect, compile_kwargs={"literal_binds": True}))


# PostgreSQL sets up every subquery on each run, so batches that need fewer have their own variant.
STORE_PLAIN_DRAFTS = _compile_statement(has_references=False)
STORE_ANY_DRAFTS = _compile_statement(has_references=True)
