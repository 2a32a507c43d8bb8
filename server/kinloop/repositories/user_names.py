"""Where a user's display name shows although their profile is hidden."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.posts import Comment, Like, Post
from kinloop.models.stories import Story, StoryView
from kinloop.repositories.visibility import (
    can_interact,
    can_view_comment,
    can_view_post,
    can_view_story,
)


async def is_named_in_content(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> bool:
    """Return whether the viewer may see a post, comment, like, story or story view by the user."""
    is_post_visible = can_view_post(viewer_id)
    is_story_visible = can_view_story(viewer_id)
    is_named = or_(
        exists().where(Post.author_id == user_id, is_post_visible),
        exists().where(
            Comment.author_id == user_id,
            Comment.post_id == Post.id,
            can_view_comment(viewer_id),
            is_post_visible,
        ),
        exists().where(Like.user_id == user_id, Like.post_id == Post.id, is_post_visible),
        exists().where(Story.author_id == user_id, is_story_visible),
        exists().where(
            StoryView.viewer_id == user_id,
            StoryView.story_id == Story.id,
            Story.author_id == viewer_id,
        ),
    )
    return bool(await session.scalar(select(is_named).where(can_interact(viewer_id, user_id))))
