from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.base import Base
from kinloop.models.conversations import Conversation, Membership
from kinloop.models.media import MediaObject
from kinloop.models.messages import Message, MessageKind
from kinloop.models.reports import Report
from kinloop.models.users import User, UserStatus

# Every other table loses the rows that refer to the user, so a new table is erased by default.
SEPARATELY_ERASED_MODELS = (MediaObject, Membership, Message, Report)


async def list_due_user_ids(session: AsyncSession, cutoff_time: datetime) -> Sequence[UUID]:
    return (await session.scalars(select(User.id).where(_is_due(cutoff_time)))).all()


async def lock_due_user(session: AsyncSession, user_id: UUID, cutoff_time: datetime) -> User | None:
    """Return None if a sign-in has restored the account since it was listed."""
    statement = select(User).where(User.id == user_id, _is_due(cutoff_time))
    return await session.scalar(statement.with_for_update(key_share=True))


async def delete_user_rows(session: AsyncSession, user_id: UUID) -> None:
    skipped_names = {model.__tablename__ for model in SEPARATELY_ERASED_MODELS}
    for table in reversed(Base.metadata.sorted_tables):
        user_columns = [key.parent for key in table.foreign_keys if key.references(User.__table__)]
        if user_columns and table.name not in skipped_names:
            refers_to_user = or_(*(column == user_id for column in user_columns))
            await session.execute(delete(table).where(refers_to_user))


async def remove_attachments(session: AsyncSession, user_id: UUID) -> None:
    """Reduce each message with media or coordinates to its caption, or delete it without one."""
    await session.execute(
        update(Message)
        .where(
            Message.conversation_id.in_(_select_conversation_ids(user_id)),
            Message.sender_id == user_id,
            or_(Message.media_id.is_not(None), Message.lat.is_not(None)),
        )
        .values(
            kind=MessageKind.TEXT,
            media_id=None,
            lat=None,
            lng=None,
            deleted_for_all=or_(Message.body.is_(None), Message.body == ""),
        )
    )


async def redact_reports(session: AsyncSession, user_id: UUID) -> None:
    """Keep the reports for moderators, without the text by or about the user."""
    is_target = Report.target_user_id == user_id
    await session.execute(
        update(Report)
        .where(or_(is_target, Report.reporter_id == user_id))
        .values(details="", text_snapshot=case((is_target, ""), else_=Report.text_snapshot))
    )


async def list_media_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    return (await session.scalars(_select_media_ids(user_id))).all()


async def remove_group_photos(session: AsyncSession, user_id: UUID) -> None:
    """Remove the group photos that the user uploaded."""
    await session.execute(
        update(Conversation)
        .where(Conversation.photo_media_id.in_(_select_media_ids(user_id)))
        .values(photo_media_id=None)
    )


async def advance_cache_versions(session: AsyncSession, user_id: UUID) -> dict[UUID, list[UUID]]:
    """Advance cache_version in the user's conversations, and return the members of each."""
    result = await session.execute(
        update(Membership)
        .where(Membership.conversation_id.in_(_select_conversation_ids(user_id)))
        .values(cache_version=Membership.cache_version + 1)
        .returning(Membership.conversation_id, Membership.user_id)
    )
    member_ids = defaultdict(list)
    for conversation_id, member_id in result:
        member_ids[conversation_id].append(member_id)
    return member_ids


def _is_due(cutoff_time: datetime) -> ColumnElement[bool]:
    # A suspension after the request does not cancel the erasure.
    return and_(
        User.deleted_at <= cutoff_time, User.status != UserStatus.ACTIVE, User.erased_at.is_(None)
    )


def _select_conversation_ids(user_id: UUID) -> Select[UUID]:
    return select(Membership.conversation_id).where(Membership.user_id == user_id).correlate(None)


def _select_media_ids(user_id: UUID) -> Select[UUID]:
    return select(MediaObject.id).where(MediaObject.owner_id == user_id)
