"""The SQL predicates that decide who sees what. Every read, event and notification uses them.

A user id argument is a value or a column, so one predicate serves both "what may this viewer
see" and "which of these users may see it".
"""

from datetime import datetime
from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Uuid,
    and_,
    exists,
    func,
    literal_column,
    or_,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased

from kinloop.models.conversations import Membership
from kinloop.models.friendships import Block, Friendship, FriendshipState
from kinloop.models.messages import MAX_SEQUENCE, Message
from kinloop.models.posts import Comment, Post
from kinloop.models.stories import Story, StoryAudience
from kinloop.models.users import PrivacySettings, User, UserStatus, Visibility
from kinloop.repositories.parameters import CURRENT_TIME

IdExpression: TypeAlias = UUID | SQLColumnExpression[UUID]

# The aliases keep the subqueries independent of the tables in the enclosing statement.
_block = aliased(Block, name="visibility_block")
_friendship = aliased(Friendship, name="visibility_friendship")
_membership = aliased(Membership, name="visibility_membership")
_privacy = aliased(PrivacySettings, name="visibility_privacy")
_user = aliased(User, name="visibility_user")


def has_blocked(blocker_id: IdExpression, blocked_id: IdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(_block.blocker_id == blocker_id, _block.blocked_id == blocked_id)
        .correlate_except(_block)
    )


def is_blocked_between(user_id: IdExpression, other_id: IdExpression) -> ColumnElement[bool]:
    """The blocks of `user_id` are read once for each of its values, so pass the constant first."""
    return type_coerce(other_id, Uuid).in_(select_blocked_ids(user_id))


def select_blocked_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    """The users whom `user_id` blocks, and those who block it."""
    return union_all(
        select(_block.blocked_id).where(_block.blocker_id == user_id).correlate_except(_block),
        select(_block.blocker_id).where(_block.blocked_id == user_id).correlate_except(_block),
    )


def is_friendship_between(
    friendship: type[Friendship], first_id: IdExpression, second_id: IdExpression
) -> ColumnElement[bool]:
    """The row is the pair's, in either direction. This is one lookup in uq_friendships_pair."""
    row_ids = (friendship.requester_id, friendship.addressee_id)
    user_ids = (type_coerce(first_id, Uuid), type_coerce(second_id, Uuid))
    return and_(
        func.least(*row_ids) == func.least(*user_ids),
        func.greatest(*row_ids) == func.greatest(*user_ids),
    )


def are_friends(first_id: IdExpression, second_id: IdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            _friendship.state == FriendshipState.ACCEPTED,
            is_friendship_between(_friendship, first_id, second_id),
        )
        .correlate_except(_friendship)
    )


def select_friend_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    accepted = _friendship.state == FriendshipState.ACCEPTED
    return union_all(
        select(_friendship.addressee_id.label("id"))
        .where(accepted, _friendship.requester_id == user_id)
        .correlate_except(_friendship),
        select(_friendship.requester_id.label("id"))
        .where(accepted, _friendship.addressee_id == user_id)
        .correlate_except(_friendship),
    )


def can_interact(viewer_id: IdExpression, other_id: IdExpression) -> ColumnElement[bool]:
    """The other account is active and no block separates the two.

    This alone decides whether a viewer sees the other's comments, likes, reactions and views.
    """
    return and_(_is_active(other_id), ~is_blocked_between(viewer_id, other_id))


def _is_active(user_id: IdExpression) -> ColumnElement[bool]:
    if user_id is User.id:
        return User.status == UserStatus.ACTIVE
    # OFFSET 0 keeps PostgreSQL from hashing every active user in place of one index lookup a row.
    return (
        select(_user.id)
        .where(_user.id == user_id, _user.status == UserStatus.ACTIVE)
        .correlate_except(_user)
        .offset(literal_column("0"))
        .exists()
    )


def can_view_owner_content(
    viewer_id: IdExpression,
    owner_id: SQLColumnExpression[UUID],
    setting: InstrumentedAttribute[Visibility],
) -> ColumnElement[bool]:
    """The viewer may see what `setting`, a column of PrivacySettings, governs for the owner."""
    visibility = getattr(_privacy, setting.key)
    is_allowed = (
        exists()
        .where(
            _privacy.user_id == owner_id,
            or_(
                visibility == Visibility.EVERYONE,
                and_(visibility == Visibility.FRIENDS, are_friends(viewer_id, _privacy.user_id)),
            ),
        )
        .correlate_except(_privacy)
    )
    return or_(owner_id == viewer_id, and_(is_allowed, can_interact(viewer_id, owner_id)))


def can_view_profile(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Applies to the User row of the enclosing statement."""
    return can_view_owner_content(viewer_id, User.id, PrivacySettings.profile_vis)


def can_view_post(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Applies to the Post row of the enclosing statement."""
    return and_(
        Post.deleted_at.is_(None),
        can_view_owner_content(viewer_id, Post.author_id, PrivacySettings.timeline_vis),
    )


def can_view_comment(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Applies to the Comment row of the enclosing statement, under a post that is visible."""
    return and_(Comment.deleted_at.is_(None), can_interact(viewer_id, Comment.author_id))


def can_view_story(
    viewer_id: IdExpression, time: SQLColumnExpression[datetime] = CURRENT_TIME
) -> ColumnElement[bool]:
    """Applies to the Story row of the enclosing statement, at `time`."""
    return and_(
        Story.expires_at > time,
        or_(
            Story.author_id == viewer_id,
            Story.audience == StoryAudience.EVERYONE,
            are_friends(viewer_id, Story.author_id),
        ),
        can_view_owner_content(viewer_id, Story.author_id, PrivacySettings.stories_vis),
    )


def is_in_membership_range(membership: type[Membership]) -> ColumnElement[bool]:
    """Applies to the Message row of the enclosing statement. Both bounds can use an index."""
    return and_(
        Message.sequence_number > membership.joined_sequence,
        Message.sequence_number <= func.coalesce(membership.left_sequence, MAX_SEQUENCE),
    )


def can_read_message(viewer_id: IdExpression) -> ColumnElement[bool]:
    """The Message row of the enclosing statement lies in the viewer's membership range."""
    return (
        exists()
        .where(
            _membership.conversation_id == Message.conversation_id,
            _membership.user_id == viewer_id,
            is_in_membership_range(_membership),
        )
        .correlate_except(_membership)
    )


def has_left_before(viewer_id: IdExpression, time: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """The viewer's membership in the enclosing Message row's conversation ended before `time`."""
    return (
        exists()
        .where(
            _membership.conversation_id == Message.conversation_id,
            _membership.user_id == viewer_id,
            _membership.left_at < time,
        )
        .correlate_except(_membership)
    )
