from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.codes import OneTimeCode


async def upsert_code(
    session: AsyncSession, email: str, code_hash: str, *, replace_before: datetime
) -> bool:
    """Store a code. Return False, and store nothing, if one was sent after `replace_before`."""
    values = {"code_hash": code_hash, "failed_attempt_count": 0, "sent_at": get_current_time()}
    statement = (
        insert(OneTimeCode)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[OneTimeCode.email],
            set_=values,
            where=OneTimeCode.sent_at <= replace_before,
        )
    )
    return bool(await session.scalar(statement.returning(OneTimeCode.email)))


async def lock_code(session: AsyncSession, email: str) -> OneTimeCode | None:
    return await session.get(OneTimeCode, email, with_for_update=True)


async def delete_code(session: AsyncSession, email: str) -> None:
    await session.execute(delete(OneTimeCode).where(OneTimeCode.email == email))


async def delete_codes_sent_before(session: AsyncSession, cutoff_time: datetime) -> None:
    await session.execute(delete(OneTimeCode).where(OneTimeCode.sent_at < cutoff_time))
