from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.sessions import DeviceSession
from kinloop.models.users import User, UserStatus


async def insert_device_session(
    session: AsyncSession, user_id: UUID, device_name: str | None
) -> DeviceSession:
    device_session = DeviceSession(
        user_id=user_id, device_name=device_name, refreshed_at=get_current_time()
    )
    session.add(device_session)
    await session.flush()
    return device_session


async def find_active_session(session: AsyncSession, session_id: UUID) -> DeviceSession | None:
    """Return the session unless it is revoked or its account is not active."""
    return await session.scalar(
        select(DeviceSession)
        .join(User)
        .where(DeviceSession.id == session_id, User.status == UserStatus.ACTIVE)
    )


async def delete_device_sessions(
    session: AsyncSession, user_id: UUID, *, session_id: UUID | None = None
) -> Sequence[UUID]:
    """Delete one session of `user_id`, or all of them, and return the deleted ids."""
    statement = delete(DeviceSession).where(DeviceSession.user_id == user_id)
    if session_id:
        statement = statement.where(DeviceSession.id == session_id)
    return (await session.scalars(statement.returning(DeviceSession.id))).all()
