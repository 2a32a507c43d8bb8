from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.conversations import Conversation, ConversationType, MemberRole, Membership
from kinloop.models.users import User, UserStatus
from kinloop.repositories.conversations import has_membership, select_for_update
from kinloop.repositories.visibility import are_friends, can_interact

IS_CURRENT_MEMBER = Membership.left_sequence.is_(None)


async def insert_group(
    session: AsyncSession, group_id: UUID, *, name: str, photo_media_id: UUID | None, owner_id: UUID
) -> Conversation | None:
    """Return None if a conversation has `group_id` already."""
    statement = insert(Conversation).values(
        id=group_id, type=ConversationType.GROUP, name=name, photo_media_id=photo_media_id
    )
    group = await session.scalar(statement.on_conflict_do_nothing().returning(Conversation))
    if group is None:
        return None
    session.add(Membership(conversation_id=group.id, user_id=owner_id, role=MemberRole.OWNER))
    await session.flush()
    return group


async def lock_visible_conversation(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID
) -> Conversation | None:
    """Lock the conversation if `viewer_id` is or was a member."""
    statement = select_for_update(Conversation.id == conversation_id, has_membership(viewer_id))
    return await session.scalar(statement)


async def lock_groups_of_member(session: AsyncSession, user_id: UUID) -> Sequence[Conversation]:
    statement = select_for_update(
        Conversation.type == ConversationType.GROUP,
        has_membership(user_id, IS_CURRENT_MEMBER),
    )
    return (await session.scalars(statement)).all()


async def lock_group_by_invite(session: AsyncSession, token: str) -> Conversation | None:
    return await session.scalar(select_for_update(Conversation.invite_token == token))


async def find_group_by_invite(session: AsyncSession, token: str) -> Conversation | None:
    return await session.scalar(select(Conversation).where(Conversation.invite_token == token))


async def find_membership(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> Membership | None:
    """Return the membership, also one that has ended."""
    return await session.get(Membership, (conversation_id, user_id), populate_existing=True)


async def count_members(session: AsyncSession, conversation_id: UUID) -> int:
    statement = select(func.count()).where(
        Membership.conversation_id == conversation_id, IS_CURRENT_MEMBER
    )
    return (await session.execute(statement)).scalar_one()


async def filter_friend_ids(
    session: AsyncSession, user_id: UUID, candidate_ids: Collection[UUID]
) -> set[UUID]:
    """Return the candidates that are active friends of `user_id`."""
    statement = select(User.id).where(
        User.id.in_(candidate_ids), are_friends(user_id, User.id), can_interact(user_id, User.id)
    )
    return set(await session.scalars(statement))


async def upsert_members(
    session: AsyncSession, group: Conversation, user_ids: Sequence[UUID], *, has_seen_rules: bool
) -> None:
    """Start memberships at the counter of the locked `group`. A former member's range restarts."""
    initial_values = {
        "role": MemberRole.MEMBER,
        "joined_sequence": group.change_sequence,
        "left_sequence": None,
        "left_at": None,
        "was_removed": False,
        "name_at_leaving": None,
        "last_read_message_id": None,
        "last_read_sequence": group.change_sequence,
        "last_read_at": None,
        "is_archived": False,
        "has_seen_rules": has_seen_rules,
    }
    rows = [
        {"conversation_id": group.id, "user_id": user_id, "joined_at": get_current_time()}
        | initial_values
        for user_id in user_ids
    ]
    statement = insert(Membership).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Membership.conversation_id, Membership.user_id],
            set_={
                **initial_values,
                "joined_at": statement.excluded.joined_at,
                "cache_version": Membership.cache_version + 1,
            },
        )
    )


async def find_successor(session: AsyncSession, owner: Membership) -> Membership | None:
    """Return the oldest admin, else the oldest member. Accounts that are not active come last."""
    statement = (
        select(Membership)
        .join(User, User.id == Membership.user_id)
        .where(
            Membership.conversation_id == owner.conversation_id,
            Membership.user_id != owner.user_id,
            IS_CURRENT_MEMBER,
        )
        .order_by(
            User.status != UserStatus.ACTIVE,
            Membership.role != MemberRole.ADMIN,
            Membership.joined_at,
            Membership.user_id,
        )
        .limit(1)
    )
    return await session.scalar(statement)
