from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Membership
from kinloop.models.friendships import Block
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.schemas.pagination import PageQuery


async def insert_block(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID, *, is_name_known: bool
) -> bool:
    """Return whether the block is new."""
    statement = insert(Block).values(
        blocker_id=blocker_id, blocked_id=blocked_id, is_name_known=is_name_known
    )
    return bool(
        await session.scalar(statement.on_conflict_do_nothing().returning(Block.blocked_id))
    )


async def delete_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> bool:
    """Return whether the block existed."""
    statement = delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    return bool(await session.scalar(statement.returning(Block.blocked_id)))


async def list_blocks(
    session: AsyncSession, blocker_id: UUID, page: PageQuery
) -> RecordPage[Block]:
    statement = select(Block).where(Block.blocker_id == blocker_id)
    return await fetch_page(
        session, statement, page, time_column=Block.created_at, id_column=Block.blocked_id
    )


async def is_blocked_by(session: AsyncSession, user_id: UUID, blocker_id: UUID) -> bool:
    return await session.get(Block, (blocker_id, user_id)) is not None


async def advance_cache_versions(
    session: AsyncSession, conversation_ids: Collection[UUID], user_ids: Collection[UUID]
) -> None:
    await session.execute(
        update(Membership)
        .where(Membership.conversation_id.in_(conversation_ids), Membership.user_id.in_(user_ids))
        .values(cache_version=Membership.cache_version + 1)
    )
