"""The rows of one user's data export."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.conversations import Membership
from kinloop.models.media import MediaObject, MediaState
from kinloop.models.messages import Message, MessageKind
from kinloop.models.posts import Comment, Post, PostPhoto
from kinloop.models.stories import Story
from kinloop.models.users import User
from kinloop.repositories.message_views import is_hidden_from
from kinloop.repositories.parameters import CONVERSATION_ID
from kinloop.repositories.rows import Fields, list_fields
from kinloop.repositories.visibility import can_interact, select_friend_ids

BATCH_SIZE = 1000


@dataclass(frozen=True)
class ExportQuery:
    """A list whose first two columns are its unique sort key."""

    statement: Select[*tuple[Any, ...]]

    async def fetch_batch(
        self, session: AsyncSession, previous_row: Fields | None, **parameters: UUID
    ) -> list[Fields]:
        statement = self._first_batch
        if previous_row:
            last_key = tuple(previous_row.values())[:2]
            statement = statement.where(tuple_(*statement.selected_columns[:2]) > last_key)
        return list_fields(await session.execute(statement, parameters))

    @cached_property
    def _first_batch(self) -> Select[*tuple[Any, ...]]:
        return self.statement.order_by(*self.statement.selected_columns[:2]).limit(BATCH_SIZE)


def select_friends(user_id: UUID) -> ExportQuery:
    return ExportQuery(
        select(User.display_name, User.id).where(
            User.id.in_(select_friend_ids(user_id)), can_interact(user_id, User.id)
        )
    )


def select_posts(user_id: UUID) -> ExportQuery:
    media_ids = select(
        func.array_agg(aggregate_order_by(PostPhoto.media_id, PostPhoto.position))
    ).where(PostPhoto.post_id == Post.id)
    return ExportQuery(
        select(
            Post.created_at, Post.id, Post.text, Post.link_url, media_ids.label("media_ids")
        ).where(Post.author_id == user_id, Post.deleted_at.is_(None))
    )


def select_comments(user_id: UUID) -> ExportQuery:
    return ExportQuery(
        select(Comment.created_at, Comment.id, Comment.post_id, Comment.text).where(
            Comment.author_id == user_id, Comment.deleted_at.is_(None)
        )
    )


def select_stories(user_id: UUID) -> ExportQuery:
    return ExportQuery(
        select(Story.created_at, Story.id, Story.media_id, Story.audience).where(
            Story.author_id == user_id, Story.expires_at > get_current_time()
        )
    )


async def list_conversation_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    statement = select(Membership.conversation_id).where(Membership.user_id == user_id)
    return (await session.scalars(statement.order_by(Membership.conversation_id))).all()


def select_messages(user_id: UUID) -> ExportQuery:
    """Takes the parameter `conversation_id`, because no index orders a sender's messages."""
    return ExportQuery(
        select(
            Message.sequence_number,
            Message.id,
            Message.conversation_id,
            Message.created_at,
            Message.edited_at,
            Message.kind,
            Message.body,
            Message.media_id,
            Message.lat,
            Message.lng,
            Message.sticker_id,
            Message.reply_to_id,
        ).where(
            Message.conversation_id == CONVERSATION_ID,
            Message.sender_id == user_id,
            Message.kind != MessageKind.SYSTEM,
            ~Message.deleted_for_all,
            ~is_hidden_from(user_id),
        )
    )


def select_media(user_id: UUID) -> ExportQuery:
    return ExportQuery(
        select(
            MediaObject.created_at,
            MediaObject.id,
            MediaObject.mime,
            MediaObject.file_name,
            MediaObject.storage_key,
        ).where(MediaObject.owner_id == user_id, MediaObject.state == MediaState.READY)
    )
