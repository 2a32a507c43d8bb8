from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession


async def ping_database(session: AsyncSession) -> None:
    await session.execute(select(1))
