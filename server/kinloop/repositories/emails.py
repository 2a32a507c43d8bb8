from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.emails import PendingEmail


async def insert_email(session: AsyncSession, email: PendingEmail) -> None:
    session.add(email)
    await session.flush()


async def lock_due_email(
    session: AsyncSession, *, attempted_before: datetime
) -> PendingEmail | None:
    statement = select(PendingEmail).where(PendingEmail.attempted_at < attempted_before)
    return await session.scalar(
        statement.order_by(PendingEmail.created_at).limit(1).with_for_update()
    )


async def delete_email(session: AsyncSession, email_id: UUID) -> None:
    await session.execute(delete(PendingEmail).where(PendingEmail.id == email_id))


async def delete_emails_to(session: AsyncSession, recipient: str) -> None:
    await session.execute(delete(PendingEmail).where(PendingEmail.recipient == recipient))


async def delete_emails_before(session: AsyncSession, cutoff_time: datetime) -> None:
    await session.execute(delete(PendingEmail).where(PendingEmail.created_at < cutoff_time))
