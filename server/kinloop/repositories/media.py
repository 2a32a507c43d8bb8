from collections.abc import Collection, Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Conversation, Membership
from kinloop.models.media import MEDIA_REFERENCES, MediaObject, MediaState, ReleasedFile
from kinloop.models.messages import Message
from kinloop.models.posts import Post, PostPhoto
from kinloop.models.stories import Story
from kinloop.models.users import User
from kinloop.repositories.conversations import has_membership
from kinloop.repositories.message_views import is_hidden_from
from kinloop.repositories.parameters import VIEWER_ID
from kinloop.repositories.visibility import (
    IdExpression,
    can_read_message,
    can_view_post,
    can_view_profile,
    can_view_story,
)

IS_UNREFERENCED = ~exists().where(MEDIA_REFERENCES.c.media_id == MediaObject.id)


async def insert_media(session: AsyncSession, media: MediaObject) -> MediaObject:
    session.add(media)
    await session.flush()
    return media


async def list_media(session: AsyncSession, media_ids: Collection[UUID]) -> Sequence[MediaObject]:
    return (await session.scalars(select(MediaObject).where(MediaObject.id.in_(media_ids)))).all()


async def lock_own_media(
    session: AsyncSession, media_id: UUID, owner_id: UUID
) -> MediaObject | None:
    statement = select(MediaObject).filter_by(id=media_id, owner_id=owner_id).with_for_update()
    return await session.scalar(statement.execution_options(populate_existing=True))


async def lock_ready_media(
    session: AsyncSession, media_ids: Collection[UUID]
) -> Sequence[MediaObject]:
    """Return the ready rows, which cannot be deleted until the transaction ends."""
    statement = (
        select(MediaObject)
        .where(MediaObject.id.in_(media_ids), MediaObject.state == MediaState.READY)
        .order_by(MediaObject.id)
        .with_for_update(read=True, key_share=True)
    )
    return (await session.scalars(statement)).all()


async def find_visible_media(
    session: AsyncSession, media_id: UUID, viewer_id: UUID
) -> MediaObject | None:
    parameters = {"media_id": media_id, "viewer_id": viewer_id}
    return await session.scalar(_select_visible_media(), parameters)


@cache
def _select_visible_media() -> Select[MediaObject]:
    media_id = bindparam("media_id", type_=Uuid)
    return select(MediaObject).where(MediaObject.id == media_id, _is_visible(media_id, VIEWER_ID))


async def list_visible_ids(
    session: AsyncSession, media_ids: Collection[UUID], viewer_id: UUID
) -> Sequence[UUID]:
    is_visible = _is_visible(MediaObject.id, viewer_id)
    statement = select(MediaObject.id).where(MediaObject.id.in_(media_ids), is_visible)
    return (await session.scalars(statement)).all()


async def mark_upload_failed(session: AsyncSession, media_id: UUID) -> None:
    statement = update(MediaObject).filter_by(id=media_id, state=MediaState.UPLOADING)
    await session.execute(statement.values(state=MediaState.FAILED))


async def list_unused_media_ids(
    session: AsyncSession, *, created_before: datetime
) -> Sequence[UUID]:
    statement = select(MediaObject.id).where(
        IS_UNREFERENCED, MediaObject.created_at < created_before
    )
    return (await session.scalars(statement)).all()


async def delete_unreferenced_media(
    session: AsyncSession, media_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the ids of the deleted rows."""
    is_selected = MediaObject.id.in_(media_ids)
    # The lock waits for transactions that are attaching the media; the DELETE then sees their rows.
    await session.execute(
        select(MediaObject.id).where(is_selected).order_by(MediaObject.id).with_for_update()
    )
    statement = delete(MediaObject).where(is_selected, IS_UNREFERENCED)
    return (await session.scalars(statement.returning(MediaObject.id))).all()


async def list_released_media_ids(session: AsyncSession) -> Sequence[UUID]:
    return (await session.scalars(select(ReleasedFile.media_id))).all()


async def delete_released_files(session: AsyncSession, media_ids: Collection[UUID]) -> set[str]:
    """Return the storage keys that no other media shares."""
    deleted = (
        delete(ReleasedFile)
        .where(ReleasedFile.media_id.in_(media_ids))
        .returning(ReleasedFile.storage_key)
        .cte()
    )
    is_shared = exists().where(MediaObject.storage_key == deleted.c.storage_key)
    return set(await session.scalars(select(deleted.c.storage_key).where(~is_shared)))


def _is_visible(media_id: IdExpression, viewer_id: IdExpression) -> ColumnElement[bool]:
    """The viewer owns the media, or may see a row that refers to it."""
    is_profile_visible = can_view_profile(viewer_id)
    is_post_visible = can_view_post(viewer_id)
    return or_(
        MediaObject.owner_id == viewer_id,
        exists().where(User.avatar_media_id == media_id, is_profile_visible),
        exists().where(User.background_media_id == media_id, is_profile_visible),
        exists().where(
            Conversation.photo_media_id == media_id,
            has_membership(viewer_id, Membership.left_sequence.is_(None)),
        ),
        exists().where(
            Message.media_id == media_id, can_read_message(viewer_id), ~is_hidden_from(viewer_id)
        ),
        exists().where(Story.media_id == media_id, can_view_story(viewer_id)),
        exists().where(
            PostPhoto.media_id == media_id, Post.id == PostPhoto.post_id, is_post_visible
        ),
        exists().where(Post.link_media_id == media_id, is_post_visible),
    )
