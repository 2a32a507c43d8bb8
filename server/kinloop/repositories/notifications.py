from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.notifications import NotificationPreferences, PushPlatform, PushToken
from kinloop.repositories.parameters import ANY_ID


async def get_preferences(session: AsyncSession, user_id: UUID) -> NotificationPreferences:
    return await session.get_one(NotificationPreferences, user_id)


async def replace_push_token(
    session: AsyncSession,
    *,
    endpoint_id: str,
    session_id: UUID,
    user_id: UUID,
    platform: PushPlatform,
    token: str,
) -> None:
    """Store the token in place of every row with the same endpoint, token or session."""
    await session.execute(
        delete(PushToken).where(
            or_(
                PushToken.endpoint_id == endpoint_id,
                PushToken.token == token,
                PushToken.session_id == session_id,
            )
        )
    )
    statement = insert(PushToken).values(
        endpoint_id=endpoint_id,
        session_id=session_id,
        user_id=user_id,
        platform=platform,
        token=token,
    )
    # A conflict is a concurrent registration of the same installation.
    await session.execute(statement.on_conflict_do_nothing())


async def delete_push_token(session: AsyncSession, endpoint_id: str, user_id: UUID) -> None:
    await session.execute(
        delete(PushToken).where(PushToken.endpoint_id == endpoint_id, PushToken.user_id == user_id)
    )


async def delete_invalid_tokens(session: AsyncSession, tokens: Collection[str]) -> None:
    is_invalid = PushToken.token == any_(literal(list(tokens), ARRAY(Text)))
    await session.execute(delete(PushToken).where(is_invalid))


async def list_push_tokens(
    session: AsyncSession, user_ids: Collection[UUID]
) -> Sequence[PushToken]:
    statement = select(PushToken).where(PushToken.user_id == ANY_ID)
    return (await session.scalars(statement, {"ids": list(user_ids)})).all()
