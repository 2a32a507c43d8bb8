from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class FriendshipState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
        UniqueConstraint("requester_id", "addressee_id"),
        Index(None, "addressee_id", "requester_id"),
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
    )

    id: Mapped[PrimaryId]
    requester_id: Mapped[UserId]
    addressee_id: Mapped[UserId]
    state: Mapped[FriendshipState] = mapped_column(default=FriendshipState.PENDING)
    created_at: Mapped[CreationTime]
    declined_at: Mapped[datetime | None]
    # Cancelling a declined request keeps the row, so that its cooldown still applies.
    is_cancelled: Mapped[bool] = mapped_column(default=False)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True)
    # False if the blocker knew only the handle. The blocked list must not reveal the name then.
    is_name_known: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
