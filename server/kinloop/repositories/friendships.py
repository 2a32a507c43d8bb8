from collections.abc import Collection, Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    and_,
    case,
    delete,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.friendships import Friendship, FriendshipState
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.parameters import CURRENT_TIME, IDS, VIEWER_ID
from kinloop.repositories.visibility import IdExpression, can_interact, is_friendship_between
from kinloop.schemas.friendships import FriendshipFilter, FriendshipQuery

DECLINE_COOLDOWN = timedelta(days=7)


async def insert_friendship(
    session: AsyncSession, requester_id: UUID, addressee_id: UUID
) -> Friendship:
    friendship = Friendship(requester_id=requester_id, addressee_id=addressee_id)
    session.add(friendship)
    await session.flush()
    return friendship


async def find_friendship_between(
    session: AsyncSession, first_id: UUID, second_id: UUID
) -> Friendship | None:
    """Return the pair's row in any state, whether or not its users can see it."""
    return await session.scalar(
        select(Friendship).where(is_friendship_between(Friendship, first_id, second_id))
    )


async def delete_friendship_between(
    session: AsyncSession, first_id: UUID, second_id: UUID
) -> UUID | None:
    statement = delete(Friendship).where(is_friendship_between(Friendship, first_id, second_id))
    return await session.scalar(statement.returning(Friendship.id))


async def lock_visible_friendship(
    session: AsyncSession, friendship_id: UUID, viewer_id: UUID
) -> Friendship | None:
    statement = _select_visible_friendships(viewer_id).where(Friendship.id == friendship_id)
    return await session.scalar(statement.with_for_update(of=Friendship))


async def list_friendships_with(
    session: AsyncSession, viewer_id: UUID, other_ids: Collection[UUID]
) -> Sequence[Friendship]:
    parameters = {"ids": list(other_ids), "viewer_id": viewer_id}
    return (await session.scalars(_select_friendships_with_ids(), parameters)).all()


@cache
def _select_friendships_with_ids() -> Select[Friendship]:
    other_ids = func.unnest(IDS).table_valued("id").render_derived()
    return _select_visible_friendships(VIEWER_ID).join(
        other_ids, is_friendship_between(Friendship, VIEWER_ID, other_ids.c.id)
    )


async def list_friendships(
    session: AsyncSession, viewer_id: UUID, query: FriendshipQuery
) -> RecordPage[Friendship]:
    is_accepted = Friendship.state == FriendshipState.ACCEPTED
    conditions = {
        FriendshipFilter.FRIENDS: is_accepted,
        FriendshipFilter.RECEIVED: and_(~is_accepted, Friendship.addressee_id == viewer_id),
        FriendshipFilter.SENT: and_(~is_accepted, Friendship.requester_id == viewer_id),
    }
    statement = _select_visible_friendships(viewer_id)
    if query.filter:
        statement = statement.where(conditions[query.filter])
    return await fetch_page(
        session, statement, query, time_column=Friendship.created_at, id_column=Friendship.id
    )


def select_relation_key(viewer_id: IdExpression, other_id: IdExpression) -> ScalarSelect[str]:
    """A value that changes exactly when the relation of two users who can interact does."""
    return (
        select(func.concat(Friendship.id, Friendship.state == FriendshipState.ACCEPTED))
        .where(is_friendship_between(Friendship, viewer_id, other_id), _is_state_shown(viewer_id))
        .correlate_except(Friendship)
        .scalar_subquery()
    )


def _select_visible_friendships(viewer_id: IdExpression) -> Select[Friendship]:
    is_requester = Friendship.requester_id == viewer_id
    other_id = case((is_requester, Friendship.addressee_id), else_=Friendship.requester_id)
    return select(Friendship).where(
        or_(is_requester, Friendship.addressee_id == viewer_id),
        _is_state_shown(viewer_id),
        can_interact(viewer_id, other_id),
    )


def _is_state_shown(viewer_id: IdExpression) -> ColumnElement[bool]:
    """A declined request stays visible to its requester alone, until the cooldown ends."""
    return or_(
        Friendship.state != FriendshipState.DECLINED,
        and_(
            Friendship.requester_id == viewer_id,
            ~Friendship.is_cancelled,
            Friendship.declined_at > CURRENT_TIME - DECLINE_COOLDOWN,
        ),
    )
