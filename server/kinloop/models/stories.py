from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class StoryAudience(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"


class Story(Base):
    __tablename__ = "stories"
    __table_args__ = (Index(None, "author_id", "expires_at"),)

    id: Mapped[PrimaryId]
    author_id: Mapped[UserId]
    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media_objects.id", ondelete="CASCADE"), index=True
    )
    audience: Mapped[StoryAudience]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class StoryView(Base):
    __tablename__ = "story_views"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    viewer_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    reaction: Mapped[str | None]
    viewed_at: Mapped[CreationTime]
