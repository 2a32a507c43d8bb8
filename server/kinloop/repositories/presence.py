"""Who may see a user's presence and typing signal."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, select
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
    can_view_profile,
    is_blocked_between,
    select_friend_ids,
)

# These statements run on every presence change and typing signal, so they are built once.
_user_id = bindparam("user_id", type_=Uuid)
_member = aliased(Membership, name="member")
_shows_presence = exists().where(
    PrivacySettings.user_id == _user_id, PrivacySettings.profile_vis != Visibility.ONLY_ME
)
_typing_recipient_ids = (
    select(_member.user_id)
    .where(
        _member.conversation_id == Conversation.id,
        _member.left_sequence.is_(None),
        _member.user_id != _user_id,
        ~is_blocked_between(_user_id, _member.user_id),
        User.status == UserStatus.ACTIVE,
        SEND_RESTRICTION.is_(None),
        _shows_presence,
    )
    .correlate_except(_member)
)
_friends = select_friend_ids(_user_id).subquery()
SELECT_WATCHER_IDS = (
    select(_friends.c.id).join(User, User.id == _user_id).where(can_view_profile(_friends.c.id))
)
SELECT_OFFLINE_WATCHER_IDS = select(_friends.c.id).where(_shows_presence)
SELECT_TYPING_AUDIENCE = (
    select(User.display_name, func.array(_typing_recipient_ids.scalar_subquery()))
    .join_from(Conversation, Membership)
    .join(User, User.id == Membership.user_id)
    .outerjoin(peer_membership, IS_PEER_MEMBERSHIP)
    .where(Conversation.id == bindparam("conversation_id"), Membership.user_id == _user_id)
)


async def list_watcher_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the users who may see the presence of `user_id`."""
    return (await session.scalars(SELECT_WATCHER_IDS, {"user_id": user_id})).all()


async def list_offline_watcher_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """As `list_watcher_ids`, whatever the account's status: a suspension must end its presence."""
    return (await session.scalars(SELECT_OFFLINE_WATCHER_IDS, {"user_id": user_id})).all()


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
    parameters = {"conversation_id": conversation_id, "user_id": user_id}
    row = (await session.execute(SELECT_TYPING_AUDIENCE, parameters)).one_or_none()
    return (row[0], row[1]) if row else None
