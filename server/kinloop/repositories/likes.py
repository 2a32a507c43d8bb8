from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.posts import Like
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.visibility import can_interact
from kinloop.schemas.pagination import PageQuery


async def insert_like(session: AsyncSession, post_id: UUID, user_id: UUID) -> bool:
    """Return whether the like is new."""
    statement = insert(Like).values(post_id=post_id, user_id=user_id)
    return bool(await session.scalar(statement.on_conflict_do_nothing().returning(Like.user_id)))


async def delete_like(session: AsyncSession, post_id: UUID, user_id: UUID) -> bool:
    """Return whether the like existed."""
    statement = delete(Like).where(Like.post_id == post_id, Like.user_id == user_id)
    return bool(await session.scalar(statement.returning(Like.user_id)))


async def list_liker_ids(
    session: AsyncSession, post_id: UUID, viewer_id: UUID, page: PageQuery
) -> RecordPage[UUID]:
    statement = select(Like.user_id).where(
        Like.post_id == post_id, can_interact(viewer_id, Like.user_id)
    )
    return await fetch_page(
        session, statement, page, time_column=Like.created_at, id_column=Like.user_id
    )
