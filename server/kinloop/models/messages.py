from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, Uuid, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId

# The largest integer that JavaScript represents exactly.
MAX_SEQUENCE = 2**53 - 1


class MessageKind(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    VIDEO = "video"
    FILE = "file"
    LOCATION = "location"
    VOICE = "voice"
    STICKER = "sticker"
    SYSTEM = "system"


class Message(Base):
    """A trigger advances `change_sequence` on every update, and empties a deleted message."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        Index(None, "media_id", postgresql_where=text("media_id IS NOT NULL")),
        Index(
            "ix_messages_attachments",
            "conversation_id",
            "sequence_number",
            postgresql_where=text("media_id IS NOT NULL"),
        ),
        Index(
            "ix_messages_pinned",
            "conversation_id",
            "pinned_at",
            postgresql_where=text("pinned_at IS NOT NULL"),
        ),
        # Only updated messages, so that an insert does not write to this index.
        Index(
            "ix_messages_updated",
            "conversation_id",
            "change_sequence",
            postgresql_where=text("change_sequence > sequence_number"),
        ),
        Index(
            "ix_messages_edited_after_leaving",
            "conversation_id",
            postgresql_where=text("bodies_at_leaving IS NOT NULL"),
        ),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryId]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UserId]
    kind: Mapped[MessageKind]
    # The conversation's counter at the insert, and at the latest change.
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    body: Mapped[str | None]
    # By user id: the body that each former member saw last, if an edit followed their leaving.
    bodies_at_leaving: Mapped[dict[str, str] | None] = mapped_column(JSONB, deferred=True)
    search_vector: Mapped[str | None] = mapped_column(TSVECTOR, deferred=True)
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_objects.id", ondelete="SET NULL")
    )
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    sticker_id: Mapped[UUID | None] = mapped_column(ForeignKey("stickers.id"))
    reply_to_id: Mapped[UUID | None]
    # No foreign key: the id outlives the story, and the app then shows the quote as expired.
    story_id: Mapped[UUID | None]
    mentioned_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    system_event: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_forwarded: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    pinned_at: Mapped[datetime | None]
    deleted_for_all: Mapped[bool] = mapped_column(server_default=false())


class HiddenMessage(Base):
    """A message that `user_id` deleted for themselves."""

    __tablename__ = "hidden_messages"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class MessageReaction(Base):
    __tablename__ = "message_reactions"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    emoji: Mapped[str]
    created_at: Mapped[CreationTime]
