from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, exists, func, select, true, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.media import MediaObject
from kinloop.models.posts import Comment, Like, Post, PostPhoto
from kinloop.models.users import PrivacySettings, User, Visibility
from kinloop.repositories.pagination import RecordPage, fetch_page, limit_to_page, sort_candidates
from kinloop.repositories.parameters import ANY_ID, VIEWER_ID
from kinloop.repositories.visibility import (
    IdExpression,
    can_interact,
    can_view_comment,
    can_view_owner_content,
    can_view_post,
    select_friend_ids,
)
from kinloop.schemas.links import LinkPreview
from kinloop.schemas.pagination import PageQuery

IS_VISIBLE = can_view_post(VIEWER_ID)
FEED_AUTHORS = union_all(*select_friend_ids(VIEWER_ID).selects, select(VIEWER_ID)).subquery()


@dataclass(frozen=True)
class PostDetails:
    visibility: Visibility
    link_image: MediaObject | None
    like_count: int
    comment_count: int
    is_liked: bool


async def insert_post(
    session: AsyncSession,
    *,
    post_id: UUID,
    author_id: UUID,
    text: str,
    media_ids: Sequence[UUID],
    link: LinkPreview | None,
) -> bool:
    """Return False, and insert nothing, if `post_id` is taken."""
    statement = insert(Post).values(id=post_id, author_id=author_id, text=text)
    if link:
        statement = statement.values(
            link_url=link.url,
            link_title=link.title,
            link_description=link.description,
            link_media_id=link.image.id if link.image else None,
        )
    if not await session.scalar(statement.on_conflict_do_nothing().returning(Post.id)):
        return False
    session.add_all(
        PostPhoto(post_id=post_id, position=position, media_id=media_id)
        for position, media_id in enumerate(media_ids)
    )
    return True


async def find_author_id(session: AsyncSession, post_id: UUID) -> UUID | None:
    """Return the author of any post, including a deleted or hidden one."""
    return await session.scalar(select(Post.author_id).where(Post.id == post_id))


async def find_visible_post(
    session: AsyncSession, post_id: UUID, viewer_id: UUID, *, should_lock: bool
) -> Post | None:
    statement = select(Post).where(Post.id == post_id, can_view_post(viewer_id))
    return await session.scalar(statement.with_for_update(of=Post) if should_lock else statement)


async def list_feed_posts(
    session: AsyncSession, viewer_id: UUID, page: PageQuery
) -> RecordPage[Post]:
    """Read one index entry per friend, then merge the posts of the most recent authors.

    A page of N posts has at most N authors, and they are the N whose latest posts are newest.
    """
    latest_post = _select_author_posts(FEED_AUTHORS.c.id, page).limit(1).lateral()
    ranked = sort_candidates(select(latest_post).join_from(FEED_AUTHORS, latest_post, true()), page)
    recent_authors = limit_to_page(
        select(Post.author_id).join(ranked, ranked.c.id == Post.id).where(IS_VISIBLE),
        page,
        time_column=ranked.c.created_at,
        id_column=ranked.c.id,
    ).subquery()
    candidates = _select_author_posts(recent_authors.c.author_id, page).lateral()
    page_ids = limit_to_page(
        select(candidates.c.id).join_from(recent_authors, candidates, true()),
        page,
        time_column=candidates.c.created_at,
        id_column=candidates.c.id,
    )
    statement = select(Post).where(Post.id.in_(page_ids))
    return await fetch_page(
        session,
        statement,
        page,
        time_column=Post.created_at,
        id_column=Post.id,
        parameters={"viewer_id": viewer_id},
    )


def _select_author_posts(author_id: IdExpression, page: PageQuery) -> Select[UUID, datetime]:
    statement = (
        select(Post.id, Post.created_at)
        .where(Post.author_id == author_id, Post.deleted_at.is_(None))
        .correlate_except(Post)
    )
    return limit_to_page(statement, page, time_column=Post.created_at, id_column=Post.id)


async def list_timeline_posts(
    session: AsyncSession, author_id: UUID, page: PageQuery
) -> RecordPage[Post]:
    """The caller checks `can_view_timeline` first."""
    statement = select(Post).where(Post.author_id == author_id, Post.deleted_at.is_(None))
    return await fetch_page(
        session, statement, page, time_column=Post.created_at, id_column=Post.id
    )


async def can_view_timeline(session: AsyncSession, author_id: UUID, viewer_id: UUID) -> bool:
    is_visible = can_view_owner_content(viewer_id, User.id, PrivacySettings.timeline_vis)
    return bool(await session.scalar(select(is_visible).where(User.id == author_id)))


async def list_reader_ids(session: AsyncSession, post: Post) -> set[UUID]:
    """Return the users whose feed contains `post`."""
    friends = select_friend_ids(post.author_id).subquery()
    statement = select(friends.c.id).join(Post, Post.id == post.id)
    return {post.author_id, *await session.scalars(statement.where(can_view_post(friends.c.id)))}


async def load_details(
    session: AsyncSession, post_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, PostDetails]:
    result = await session.execute(
        _select_details(), {"ids": list(post_ids), "viewer_id": viewer_id}
    )
    return {row[0]: PostDetails(*row[1:]) for row in result}


@cache
def _select_details() -> Select[UUID, Visibility, MediaObject, int, int, bool]:
    like_count = select(func.count()).where(
        Like.post_id == Post.id, can_interact(VIEWER_ID, Like.user_id)
    )
    comment_count = select(func.count()).where(
        Comment.post_id == Post.id, can_view_comment(VIEWER_ID)
    )
    return (
        select(
            Post.id,
            PrivacySettings.timeline_vis,
            MediaObject,
            like_count.scalar_subquery(),
            comment_count.scalar_subquery(),
            exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID),
        )
        .join_from(Post, PrivacySettings, PrivacySettings.user_id == Post.author_id)
        .outerjoin(MediaObject, MediaObject.id == Post.link_media_id)
        .where(Post.id == ANY_ID)
    )


async def load_photos(
    session: AsyncSession, post_ids: Collection[UUID]
) -> dict[UUID, list[MediaObject]]:
    statement = (
        select(PostPhoto.post_id, MediaObject)
        .join_from(PostPhoto, MediaObject)
        .where(PostPhoto.post_id.in_(post_ids))
        .order_by(PostPhoto.position)
    )
    photos: dict[UUID, list[MediaObject]] = {post_id: [] for post_id in post_ids}
    for post_id, photo in await session.execute(statement):
        photos[post_id].append(photo)
    return photos


async def erase_post(session: AsyncSession, post: Post) -> list[UUID]:
    """Reduce `post` to a tombstone, which keeps its id taken. Return the media ids it used."""
    photo_ids = await session.scalars(
        select(PostPhoto.media_id).where(PostPhoto.post_id == post.id)
    )
    media_ids = [media_id for media_id in (*photo_ids, post.link_media_id) if media_id]
    post.deleted_at = get_current_time()
    await session.flush()
    return media_ids
