from collections.abc import Collection, Sequence
from functools import cache
from typing import NamedTuple, TypeAlias
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Text,
    and_,
    bindparam,
    exists,
    or_,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinloop.models.conversations import Membership
from kinloop.models.notifications import NotificationPreferences
from kinloop.models.users import PrivacySettings, User, Visibility
from kinloop.repositories.parameters import ANY_ID, VIEWER_ID
from kinloop.repositories.visibility import (
    IdExpression,
    are_friends,
    can_interact,
    can_view_profile,
    select_friend_ids,
)


class ViewedUser(NamedTuple):
    """The columns of a UserSummary, before a hidden profile is masked."""

    id: UUID
    handle: str | None
    display_name: str
    avatar_media_id: UUID | None
    is_profile_visible: bool


ViewedUserSelect: TypeAlias = Select[UUID, str | None, str, UUID | None, bool]


async def insert_user(
    session: AsyncSession, *, email: str, handle: str, display_name: str, password_hash: str | None
) -> User | None:
    """Insert a user with default settings. Return None if `email` or `handle` is taken."""
    user = await session.scalar(
        insert(User)
        .values(email=email, handle=handle, display_name=display_name, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user:
        session.add_all(
            [PrivacySettings(user_id=user.id), NotificationPreferences(user_id=user.id)]
        )
    return user


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(User, user_id)


async def get_privacy_settings(session: AsyncSession, user_id: UUID) -> PrivacySettings:
    return await session.get_one(PrivacySettings, user_id)


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the row and read it again, which serializes changes to the account's credentials."""
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def update_email(session: AsyncSession, user: User, email: str) -> bool:
    """Return False, and change nothing, if another account has `email`."""
    try:
        async with session.begin_nested():
            user.email = email
    except IntegrityError:
        return False
    return True


async def is_handle_taken(session: AsyncSession, handle: str) -> bool:
    return bool(await session.scalar(select(exists().where(User.handle == handle))))


async def find_visible_user(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> User | None:
    return await session.scalar(select(User).where(User.id == user_id, can_view_profile(viewer_id)))


async def lock_users(session: AsyncSession, user_ids: Collection[UUID]) -> Sequence[User]:
    """Lock the rows in id order, which serializes changes to the relation between the users."""
    statement = select(User).where(User.id.in_(user_ids)).order_by(User.id)
    return (await session.scalars(statement.with_for_update(key_share=True))).all()


async def load_viewed_users(
    session: AsyncSession, user_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, ViewedUser]:
    parameters = {"ids": list(set(user_ids)), "viewer_id": viewer_id}
    result = await session.execute(_select_users_by_id(), parameters)
    return {row.id: ViewedUser(*row) for row in result}


@cache
def _select_users_by_id() -> ViewedUserSelect:
    return _select_viewed_users().where(User.id == ANY_ID)


async def search_users(
    session: AsyncSession, *, prefix: str, viewer_id: UUID, after_handle: str | None, limit: int
) -> list[ViewedUser]:
    parameters = {
        "prefix": prefix,
        "after_handle": after_handle or "",
        "limit": limit,
        "viewer_id": viewer_id,
    }
    return [ViewedUser(*row) for row in await session.execute(_select_matching_users(), parameters)]


@cache
def _select_matching_users() -> ViewedUserSelect:
    prefix = bindparam("prefix", type_=Text)
    return (
        _select_viewed_users()
        .where(
            # "~" sorts after every handle character, and a range needs no LIKE escaping.
            User.handle >= prefix,
            User.handle < prefix + "~",
            User.handle > bindparam("after_handle"),
            User.id != VIEWER_ID,
            or_(can_view_profile(VIEWER_ID), and_(User.handle == prefix, _is_findable(VIEWER_ID))),
        )
        .order_by(User.handle)
        .limit(bindparam("limit", type_=Integer))
    )


async def is_user_findable(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> bool:
    """Return whether a search for the exact handle of `user_id` finds it."""
    statement = select(exists().where(User.id == user_id, _is_findable(viewer_id)))
    return bool(await session.scalar(statement))


async def can_start_conversation(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> bool:
    """Return whether `user_id` is an active friend of the viewer, or has a visible profile."""
    is_friend = and_(are_friends(viewer_id, User.id), can_interact(viewer_id, User.id))
    statement = select(User.id).where(
        User.id == user_id, or_(is_friend, can_view_profile(viewer_id))
    )
    return await session.scalar(statement) is not None


async def list_contact_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the friends of `user_id` and everyone who shares a conversation with it."""
    own_membership = aliased(Membership)
    member_ids = select(Membership.user_id).join(
        own_membership,
        and_(
            own_membership.conversation_id == Membership.conversation_id,
            own_membership.user_id == user_id,
        ),
    )
    return (await session.scalars(union(select_friend_ids(user_id), member_ids))).all()


def _select_viewed_users() -> ViewedUserSelect:
    return select(
        User.id, User.handle, User.display_name, User.avatar_media_id, can_view_profile(VIEWER_ID)
    )


def _is_findable(viewer_id: IdExpression) -> ColumnElement[bool]:
    is_listed = exists().where(
        PrivacySettings.user_id == User.id, PrivacySettings.profile_vis != Visibility.ONLY_ME
    )
    return and_(is_listed, can_interact(viewer_id, User.id))
