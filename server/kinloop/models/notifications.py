from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ActivityType(StrEnum):
    COMMENT = "comment"
    LIKE = "like"
    STORY_REACTION = "storyReaction"
    FRIEND_REQUEST = "friendRequest"


class NotificationPreferences(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    dm: Mapped[bool] = mapped_column(default=True)
    comments: Mapped[bool] = mapped_column(default=True)
    reactions: Mapped[bool] = mapped_column(default=True)
    stories: Mapped[bool] = mapped_column(default=True)


class PushToken(Base):
    """The push address of one app installation. Revoking its session deletes it."""

    __tablename__ = "push_tokens"

    endpoint_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)


class Activity(Base):
    """An inbox entry. It holds no content, and outlives an undone action to detect its repeat."""

    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("actor_id", "type", "subject_id"),
        Index(None, "recipient_id", "created_at", "id"),
        Index("ix_activities_unread", "recipient_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryId]
    recipient_id: Mapped[UserId]
    actor_id: Mapped[UserId]
    type: Mapped[ActivityType]
    # The comment, the liked post, the story, or the addressee of the friend request.
    subject_id: Mapped[UUID]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
