"""Shared media and pins. Like search results, they omit hidden and collapsed messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.messages import Message, MessageKind
from kinloop.repositories.message_reads import load_messages
from kinloop.repositories.message_views import filter_readable, is_collapsed_for, is_hidden_from
from kinloop.repositories.pagination import RecordPage, fetch_page
from kinloop.repositories.parameters import VIEWER_ID
from kinloop.repositories.visibility import has_left_before
from kinloop.schemas.messages import MessageResponse
from kinloop.schemas.pagination import Page, PageQuery

SELECT_LISTED_IDS = select(Message.id).where(
    filter_readable(VIEWER_ID), ~is_hidden_from(VIEWER_ID), ~is_collapsed_for(VIEWER_ID)
)


async def list_attachments(
    session: AsyncSession,
    conversation_id: UUID,
    viewer_id: UUID,
    *,
    kinds: Collection[MessageKind],
    query: PageQuery,
) -> Page[MessageResponse]:
    statement = SELECT_LISTED_IDS.where(
        Message.conversation_id == conversation_id,
        Message.media_id.is_not(None),
        Message.kind.in_(kinds),
    )
    page = await fetch_page(
        session,
        statement,
        query,
        time_column=Message.created_at,
        id_column=Message.id,
        parameters={"viewer_id": viewer_id},
    )
    return await load_page(session, page, viewer_id)


async def list_pinned_messages(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID, query: PageQuery
) -> Page[MessageResponse]:
    statement = SELECT_LISTED_IDS.where(
        Message.conversation_id == conversation_id,
        Message.pinned_at.is_not(None),
        ~has_left_before(VIEWER_ID, Message.pinned_at),
    )
    page = await fetch_page(
        session,
        statement,
        query,
        time_column=func.coalesce(Message.pinned_at, Message.created_at),
        id_column=Message.id,
        parameters={"viewer_id": viewer_id},
    )
    return await load_page(session, page, viewer_id)


async def load_page(
    session: AsyncSession, page: RecordPage[UUID], viewer_id: UUID
) -> Page[MessageResponse]:
    messages = await load_messages(session, page.records, viewer_id)
    items = [messages[message_id] for message_id in page.records if message_id in messages]
    return Page(items=items, next_cursor=page.next_cursor)
