from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class Post(Base):
    """Setting `deleted_at` fires triggers that remove its content, likes and comments."""

    __tablename__ = "posts"
    __table_args__ = (Index(None, "author_id", "created_at", "id"),)

    id: Mapped[PrimaryId]
    author_id: Mapped[UserId]
    text: Mapped[str]
    link_url: Mapped[str | None]
    link_title: Mapped[str | None]
    link_description: Mapped[str | None]
    link_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_objects.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]


class PostPhoto(Base):
    __tablename__ = "post_photos"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media_objects.id", ondelete="CASCADE"), index=True
    )


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Comment(Base):
    """Setting `deleted_at` fires a trigger that removes the text."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: Mapped[PrimaryId]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
