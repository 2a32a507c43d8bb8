from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Join,
    Select,
    and_,
    case,
    delete,
    exists,
    func,
    or_,
    outerjoin,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.friendships import Friendship, FriendshipState
from kinloop.models.notifications import Activity, ActivityType
from kinloop.models.posts import Comment, Like, Post, PostPhoto
from kinloop.models.stories import Story, StoryView
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.visibility import (
    can_interact,
    can_view_comment,
    can_view_post,
    can_view_story,
)
from kinloop.schemas.pagination import PageQuery

MAX_UNREAD_COUNT = 100

Columns = TypeVarTuple("Columns")

# Both apply to a statement that has passed through `restrict_to_visible`.
TARGET_ID = func.coalesce(Post.id, Story.id, Friendship.id)
SUBJECT_TEXT = func.coalesce(Comment.text, StoryView.reaction, Post.text)


@dataclass(frozen=True)
class ActivitySubject:
    target_id: UUID
    text: str | None
    media_id: UUID | None
    friendship_state: FriendshipState | None


async def upsert_activity(
    session: AsyncSession,
    activity_type: ActivityType,
    subject_id: UUID,
    *,
    actor_id: UUID,
    recipient_id: UUID,
    renewable_before: datetime,
) -> UUID | None:
    """Return the row's id, or None if the same action was recorded since `renewable_before`."""
    statement = insert(Activity).values(
        type=activity_type, subject_id=subject_id, actor_id=actor_id, recipient_id=recipient_id
    )
    return await session.scalar(
        statement.on_conflict_do_update(
            index_elements=[Activity.actor_id, Activity.type, Activity.subject_id],
            set_={"created_at": statement.excluded.created_at, "read_at": None},
            where=Activity.created_at < renewable_before,
        ).returning(Activity.id)
    )


async def list_activities(
    session: AsyncSession, recipient_id: UUID, page: PageQuery
) -> RecordPage[Activity]:
    statement = restrict_to_visible(select(Activity).where(Activity.recipient_id == recipient_id))
    return await fetch_page(
        session, statement, page, time_column=Activity.created_at, id_column=Activity.id
    )


async def load_subjects(
    session: AsyncSession, activity_ids: Collection[UUID]
) -> dict[UUID, ActivitySubject]:
    first_photo_id = (
        select(PostPhoto.media_id)
        .where(PostPhoto.post_id == Post.id)
        .order_by(PostPhoto.position)
        .limit(1)
        .scalar_subquery()
    )
    media_id = func.coalesce(Story.media_id, first_photo_id)
    statement = select(Activity.id, TARGET_ID, SUBJECT_TEXT, media_id, Friendship.state)
    rows = await session.execute(
        restrict_to_visible(statement.where(Activity.id.in_(activity_ids)))
    )
    return {row.id: ActivitySubject(*row[1:]) for row in rows}


async def count_unread(session: AsyncSession, recipient_id: UUID) -> int:
    statement = select(Activity.id).where(
        Activity.recipient_id == recipient_id, Activity.read_at.is_(None)
    )
    unread = restrict_to_visible(statement).limit(MAX_UNREAD_COUNT).subquery()
    return await session.scalar(select(func.count()).select_from(unread)) or 0


async def find_activity(
    session: AsyncSession, activity_id: UUID, recipient_id: UUID
) -> Activity | None:
    """Return the recipient's row, whether or not it is still visible."""
    return await session.scalar(
        select(Activity).where(Activity.id == activity_id, Activity.recipient_id == recipient_id)
    )


async def mark_read_up_to(session: AsyncSession, newest: Activity) -> None:
    await session.execute(
        update(Activity)
        .where(
            Activity.recipient_id == newest.recipient_id,
            Activity.read_at.is_(None),
            tuple_(Activity.created_at, Activity.id) <= (newest.created_at, newest.id),
        )
        .values(read_at=get_current_time())
        .execution_options(synchronize_session=False)
    )


async def delete_activities(session: AsyncSession, *, created_before: datetime) -> None:
    await session.execute(delete(Activity).where(Activity.created_at < created_before))


def restrict_to_visible(statement: Select[*Columns]) -> Select[*Columns]:
    """Join each Activity to its subject, and keep it only while its recipient may see that."""
    return statement.select_from(_join_subjects()).where(_is_subject_visible())


@cache
def _join_subjects() -> Join:
    liked_post_id = case((Activity.type == ActivityType.LIKE, Activity.subject_id))
    is_comment = and_(Activity.type == ActivityType.COMMENT, Comment.id == Activity.subject_id)
    is_story = and_(Activity.type == ActivityType.STORY_REACTION, Story.id == Activity.subject_id)
    is_view = and_(StoryView.story_id == Story.id, StoryView.viewer_id == Activity.actor_id)
    is_request = and_(
        Activity.type == ActivityType.FRIEND_REQUEST,
        Friendship.requester_id == Activity.actor_id,
        Friendship.addressee_id == Activity.recipient_id,
    )
    return (
        outerjoin(Activity, Comment, is_comment)
        .outerjoin(Post, Post.id == func.coalesce(Comment.post_id, liked_post_id))
        .outerjoin(Story, is_story)
        .outerjoin(StoryView, is_view)
        .outerjoin(Friendship, is_request)
    )


@cache
def _is_subject_visible() -> ColumnElement[bool]:
    recipient_id = Activity.recipient_id
    is_comment_visible = and_(Comment.id.is_not(None), can_view_comment(recipient_id))
    is_liked = and_(
        Activity.type == ActivityType.LIKE,
        exists().where(Like.post_id == Post.id, Like.user_id == Activity.actor_id),
    )
    return and_(
        can_interact(recipient_id, Activity.actor_id),
        or_(
            and_(or_(is_comment_visible, is_liked), can_view_post(recipient_id)),
            and_(StoryView.reaction.is_not(None), can_view_story(recipient_id)),
            Friendship.state != FriendshipState.DECLINED,
        ),
    )
