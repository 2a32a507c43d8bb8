from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class ConversationType(StrEnum):
    DIRECT = "direct"
    GROUP = "group"


class MemberRole(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"


class Conversation(Base):
    __tablename__ = "conversations"

    id: Mapped[PrimaryId]
    type: Mapped[ConversationType]
    # The two user ids of a direct conversation, sorted, so that each pair has one row.
    direct_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    photo_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_objects.id", ondelete="SET NULL"), index=True
    )
    rules: Mapped[str | None]
    only_admins_send: Mapped[bool] = mapped_column(default=False)
    invite_token: Mapped[str | None] = mapped_column(unique=True)
    # The counter that each message insert or update increments.
    change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Advances with each system message and block, so that a send which overlaps one is rechecked.
    access_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[CreationTime]
    last_message_at: Mapped[CreationTime]


class Membership(Base):
    """A user's role and settings. The row outlives a removal, to bound the history."""

    __tablename__ = "memberships"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    joined_at: Mapped[CreationTime]
    # The member reads messages with joined_sequence < sequence_number <= left_sequence.
    joined_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    left_sequence: Mapped[int | None] = mapped_column(BigInteger)
    # After leaving: the latest change_sequence of a message in that range. A trigger sets it.
    last_update_sequence: Mapped[int | None] = mapped_column(BigInteger)
    left_at: Mapped[datetime | None]
    was_removed: Mapped[bool] = mapped_column(default=False)
    # The group's name when the membership ended. A former member sees no later name.
    name_at_leaving: Mapped[str | None]
    last_read_message_id: Mapped[UUID | None]
    last_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_read_at: Mapped[datetime | None]
    # Advances when what the member may see changes although no message changed.
    cache_version: Mapped[int] = mapped_column(default=0)
    muted_until: Mapped[datetime | None]
    pinned_at: Mapped[datetime | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    has_seen_rules: Mapped[bool] = mapped_column(default=False)
    # False for the peer of a new direct conversation, whose list omits it while it is empty.
    has_opened: Mapped[bool] = mapped_column(server_default=true())
