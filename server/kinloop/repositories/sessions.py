from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.sessions import DeviceSession
from kinloop.models.users import User, UserStatus
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.parameters import ANY_ID
from kinloop.schemas.pagination import PageQuery

# Every request runs this statement, so it is built once.
SELECT_ACTIVE_USER_ID = (
    select(DeviceSession.user_id)
    .join(User)
    .where(DeviceSession.id == bindparam("session_id"), User.status == UserStatus.ACTIVE)
)


async def insert_device_session(
    session: AsyncSession, user_id: UUID, device_name: str | None
) -> DeviceSession:
    device_session = DeviceSession(
        user_id=user_id, device_name=device_name, refreshed_at=get_current_time()
    )
    session.add(device_session)
    await session.flush()
    return device_session


async def find_active_user_id(session: AsyncSession, session_id: UUID) -> UUID | None:
    """Return the session's user, unless the session is revoked or the account is not active."""
    return await session.scalar(SELECT_ACTIVE_USER_ID, {"session_id": session_id})


async def lock_device_session(session: AsyncSession, session_id: UUID) -> bool:
    """Keep the row until the transaction ends. Return False if it is revoked."""
    statement = select(DeviceSession.id).where(DeviceSession.id == session_id)
    return await session.scalar(statement.with_for_update(key_share=True)) is not None


async def update_refresh_time(session: AsyncSession, session_id: UUID) -> bool:
    """Return whether the session exists."""
    statement = (
        update(DeviceSession)
        .where(DeviceSession.id == session_id)
        .values(refreshed_at=get_current_time())
    )
    return bool(await session.scalar(statement.returning(DeviceSession.id)))


async def list_device_sessions(
    session: AsyncSession, user_id: UUID, page: PageQuery
) -> RecordPage[DeviceSession]:
    statement = select(DeviceSession).where(DeviceSession.user_id == user_id)
    return await fetch_page(
        session, statement, page, time_column=DeviceSession.created_at, id_column=DeviceSession.id
    )


async def delete_device_session(
    session: AsyncSession, user_id: UUID, session_id: UUID
) -> Sequence[UUID]:
    return await _delete_sessions(
        session, DeviceSession.user_id == user_id, DeviceSession.id == session_id
    )


async def list_active_session_ids(
    session: AsyncSession, session_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return those of `session_ids` for which `find_active_user_id` finds a user."""
    # One array parameter, because a process has more sockets than a statement has parameters.
    statement = (
        select(DeviceSession.id)
        .join(User)
        .where(DeviceSession.id == ANY_ID, User.status == UserStatus.ACTIVE)
    )
    return (await session.scalars(statement, {"ids": list(session_ids)})).all()


async def delete_device_sessions(
    session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None
) -> Sequence[UUID]:
    return await _delete_sessions(
        session,
        DeviceSession.user_id == user_id,
        DeviceSession.id.is_distinct_from(kept_session_id),
    )


async def delete_invalid_sessions(
    session: AsyncSession, *, refreshed_before: datetime
) -> Sequence[UUID]:
    """Delete the sessions of suspended users, and those whose last token has expired."""
    suspended_ids = select(User.id).where(User.status == UserStatus.SUSPENDED)
    return await _delete_sessions(
        session,
        or_(
            DeviceSession.user_id.in_(suspended_ids), DeviceSession.refreshed_at < refreshed_before
        ),
    )


async def _delete_sessions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Return the ids of the deleted rows."""
    statement = delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    return (await session.scalars(statement)).all()
