from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def try_advisory_lock(session: AsyncSession, name: str) -> bool:
    """Take the lock `name` until the transaction ends. Return False if it is held elsewhere."""
    return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))))
