"""Who may see a user's presence and typing signal."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Conversation, Membership
from kinloop.models.users import PrivacySettings, User, UserStatus, Visibility
from kinloop.repositories.send_permissions import (
    IS_PEER_MEMBERSHIP,
    SEND_RESTRICTION,
    peer_membership,
)
from kinloop.repositories.visibility import (
    IdExpression,
    can_view_profile,
    is_blocked_between,
    select_friend_ids,
)


async def list_watcher_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the users who may see the presence of `user_id`."""
    friends = select_friend_ids(user_id).subquery()
    return (await session.scalars(select(friends.c.id).where(_shows_presence(user_id)))).all()


async def list_friend_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    return (await session.scalars(select_friend_ids(user_id))).all()


async def list_watched_ids(session: AsyncSession, viewer_id: UUID) -> Sequence[UUID]:
    """Return the users whose presence `viewer_id` may see."""
    statement = select(User.id).where(
        User.id.in_(select_friend_ids(viewer_id)), can_view_profile(viewer_id)
    )
    return (await session.scalars(statement)).all()


async def find_typing_audience(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> tuple[str, list[UUID]] | None:
    """Return the user's display name and who sees them type, or None without a membership."""
    member = aliased(Membership)
    recipient_ids = (
        select(member.user_id)
        .where(
            member.conversation_id == conversation_id,
            member.left_sequence.is_(None),
            member.user_id != user_id,
            ~is_blocked_between(user_id, member.user_id),
            User.status == UserStatus.ACTIVE,
            SEND_RESTRICTION.is_(None),
            _shows_presence(user_id),
        )
        .correlate_except(member)
    )
    result = await session.execute(
        select(User.display_name, func.array(recipient_ids.scalar_subquery()))
        .join_from(Conversation, Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(peer_membership, IS_PEER_MEMBERSHIP)
        .where(Conversation.id == conversation_id, Membership.user_id == user_id)
    )
    row = result.one_or_none()
    return (row[0], row[1]) if row else None


def _shows_presence(user_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(
        PrivacySettings.user_id == user_id, PrivacySettings.profile_vis != Visibility.ONLY_ME
    )
