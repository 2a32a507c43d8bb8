from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    PENDING_DELETION = "pendingDeletion"


class Visibility(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"
    ONLY_ME = "onlyMe"


class User(Base):
    """An account. Erasure empties the row and keeps it, because messages refer to it."""

    __tablename__ = "users"

    id: Mapped[PrimaryId]
    email: Mapped[str | None] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    # The C collation lets the unique index serve prefix searches and their order.
    handle: Mapped[str | None] = mapped_column(Text(collation="C"), unique=True)
    display_name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_objects.id", ondelete="SET NULL", use_alter=True), index=True
    )
    background_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_objects.id", ondelete="SET NULL", use_alter=True), index=True
    )
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]


class PrivacySettings(Base):
    __tablename__ = "privacy_settings"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_vis: Mapped[Visibility] = mapped_column(default=Visibility.EVERYONE)
    timeline_vis: Mapped[Visibility] = mapped_column(default=Visibility.FRIENDS)
    stories_vis: Mapped[Visibility] = mapped_column(default=Visibility.FRIENDS)
