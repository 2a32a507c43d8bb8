from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.posts import Comment, Post
from kinloop.models.stories import Story
from kinloop.models.users import User
from kinloop.repositories.parameters import ANY_ID, VIEWER_ID
from kinloop.repositories.visibility import (
    can_interact,
    can_view_comment,
    can_view_post,
    can_view_profile,
    can_view_story,
)
from kinloop.schemas.content import ContentKind

VISIBLE_ID_STATEMENTS = {
    ContentKind.POST: select(Post.id).where(Post.id == ANY_ID, can_view_post(VIEWER_ID)),
    ContentKind.COMMENT: select(Comment.id)
    .join_from(Comment, Post)
    .where(Comment.id == ANY_ID, can_view_post(VIEWER_ID), can_view_comment(VIEWER_ID)),
    ContentKind.STORY: select(Story.id).where(Story.id == ANY_ID, can_view_story(VIEWER_ID)),
    ContentKind.PROFILE: select(User.id).where(User.id == ANY_ID, can_view_profile(VIEWER_ID)),
    ContentKind.USER: select(User.id).where(User.id == ANY_ID, can_interact(VIEWER_ID, User.id)),
}


async def list_visible_ids(
    session: AsyncSession, kind: ContentKind, ids: Collection[UUID], viewer_id: UUID
) -> set[UUID]:
    parameters = {"ids": list(ids), "viewer_id": viewer_id}
    return set(await session.scalars(VISIBLE_ID_STATEMENTS[kind], parameters))
