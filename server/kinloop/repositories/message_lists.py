"""Search results, shared media and pins. They omit hidden and collapsed messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Membership
from kinloop.models.messages import Message, MessageKind
from kinloop.repositories.message_reads import filter_readable, load_messages
from kinloop.repositories.message_views import (
    get_body_at_leaving,
    is_collapsed_for,
    is_hidden_from,
)
from kinloop.repositories.pagination import RecordPage, fetch_page, sort_candidates
from kinloop.repositories.parameters import ANY_ID
from kinloop.repositories.search_terms import build_search_query
from kinloop.repositories.visibility import has_left_before
from kinloop.schemas.messages import MessageResponse, MessageSearchQuery
from kinloop.schemas.pagination import Page, PageQuery


async def search_messages(
    session: AsyncSession, query: MessageSearchQuery, viewer_id: UUID
) -> Page[MessageResponse]:
    terms = cast(literal(build_search_query(query.query)), TSQUERY)
    # With the ids as values, PostgreSQL intersects the two indexes before it reads any message.
    own_ids = select(Membership.conversation_id).where(Membership.user_id == viewer_id)
    searched_ids = (
        [query.conversation_id] if query.conversation_id else await session.scalars(own_ids)
    )
    matches = sort_candidates(
        select(Message.id, Message.created_at).where(
            Message.conversation_id == ANY_ID, Message.search_vector.bool_op("@@")(terms)
        ),
        query,
    )
    has_searched_body = get_body_at_leaving(viewer_id).is_(None)
    page = await fetch_page(
        session,
        _select_listed_ids(viewer_id, Message.id == matches.c.id, has_searched_body),
        query,
        time_column=matches.c.created_at,
        id_column=matches.c.id,
        parameters={"ids": list(searched_ids)},
    )
    return await _load_page(session, page, viewer_id)


async def list_attachments(
    session: AsyncSession,
    conversation_id: UUID,
    viewer_id: UUID,
    *,
    kinds: Collection[MessageKind],
    query: PageQuery,
) -> Page[MessageResponse]:
    statement = _select_listed_ids(
        viewer_id,
        Message.conversation_id == conversation_id,
        Message.media_id.is_not(None),
        Message.kind.in_(kinds),
    )
    page = await fetch_page(
        session, statement, query, time_column=Message.created_at, id_column=Message.id
    )
    return await _load_page(session, page, viewer_id)


async def list_pinned_messages(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID, query: PageQuery
) -> Page[MessageResponse]:
    statement = _select_listed_ids(
        viewer_id,
        Message.conversation_id == conversation_id,
        Message.pinned_at.is_not(None),
        ~has_left_before(viewer_id, Message.pinned_at),
    )
    page = await fetch_page(
        session,
        statement,
        query,
        time_column=func.coalesce(Message.pinned_at, Message.created_at),
        id_column=Message.id,
    )
    return await _load_page(session, page, viewer_id)


def _select_listed_ids(viewer_id: UUID, *conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(Message.id).where(
        *conditions,
        filter_readable(viewer_id),
        ~is_hidden_from(viewer_id),
        ~is_collapsed_for(viewer_id),
    )


async def _load_page(
    session: AsyncSession, page: RecordPage[UUID], viewer_id: UUID
) -> Page[MessageResponse]:
    messages = await load_messages(session, page.records, viewer_id)
    items = [messages[message_id] for message_id in page.records if message_id in messages]
    return Page(items=items, next_cursor=page.next_cursor)
