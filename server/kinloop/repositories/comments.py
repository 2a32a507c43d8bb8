from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.posts import Comment, Post
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.visibility import can_view_comment, can_view_post
from kinloop.schemas.pagination import PageQuery


async def insert_comment(
    session: AsyncSession, *, comment_id: UUID, post_id: UUID, author_id: UUID, text: str
) -> Comment | None:
    """Return None if `comment_id` is taken."""
    statement = insert(Comment).values(
        id=comment_id, post_id=post_id, author_id=author_id, text=text
    )
    return await session.scalar(statement.on_conflict_do_nothing().returning(Comment))


async def lock_visible_comment(
    session: AsyncSession, comment_id: UUID, viewer_id: UUID
) -> tuple[Comment, Post] | None:
    """A comment stays reachable for its author when the post no longer is."""
    statement = (
        select(Comment, Post)
        .join_from(Comment, Post)
        .where(
            Comment.id == comment_id,
            can_view_comment(viewer_id),
            or_(Comment.author_id == viewer_id, can_view_post(viewer_id)),
        )
        .with_for_update(of=Comment)
    )
    row = (await session.execute(statement)).first()
    return (row.Comment, row.Post) if row else None


async def list_comments(
    session: AsyncSession, post_id: UUID, viewer_id: UUID, page: PageQuery
) -> RecordPage[Comment]:
    """List the newest comment first, so that the first page contains a new one."""
    statement = select(Comment).where(Comment.post_id == post_id, can_view_comment(viewer_id))
    return await fetch_page(
        session, statement, page, time_column=Comment.created_at, id_column=Comment.id
    )
