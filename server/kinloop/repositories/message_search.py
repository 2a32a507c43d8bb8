"""Message search. It matches the text that the viewer can read."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Membership
from kinloop.models.messages import Message
from kinloop.repositories.message_lists import SELECT_LISTED_IDS, load_page
from kinloop.repositories.message_views import get_body_at_leaving
from kinloop.repositories.pagination import fetch_page, sort_candidates
from kinloop.repositories.parameters import ANY_ID, VIEWER_ID
from kinloop.repositories.search_terms import build_search_query, build_search_vector
from kinloop.schemas.messages import MessageResponse, MessageSearchQuery
from kinloop.schemas.pagination import Page

TERMS = cast(bindparam("terms", type_=Text), TSQUERY)
BODY_AT_LEAVING = get_body_at_leaving(VIEWER_ID)
MATCHES = union_all(
    # With the ids as values, PostgreSQL intersects the two indexes before it reads any message.
    select(Message.id, Message.created_at).where(
        Message.conversation_id == ANY_ID,
        Message.search_vector.bool_op("@@")(TERMS),
        BODY_AT_LEAVING.is_(None),
    ),
    select(Message.id, Message.created_at).where(
        Message.id == any_(bindparam("edited_ids", type_=ARRAY(Uuid)))
    ),
).subquery()


async def search_messages(
    session: AsyncSession, query: MessageSearchQuery, viewer_id: UUID
) -> Page[MessageResponse]:
    terms = build_search_query(query.query)
    statement = select(Membership.conversation_id, Membership.left_sequence).filter_by(
        user_id=viewer_id
    )
    if query.conversation_id:
        statement = statement.filter_by(conversation_id=query.conversation_id)
    memberships = (await session.execute(statement)).all()
    left_ids = [row.conversation_id for row in memberships if row.left_sequence is not None]
    edited_ids = await _match_bodies_at_leaving(session, terms, left_ids, viewer_id)

    matches = sort_candidates(select(MATCHES.c.id, MATCHES.c.created_at), query)
    page = await fetch_page(
        session,
        SELECT_LISTED_IDS.where(Message.id == matches.c.id),
        query,
        time_column=matches.c.created_at,
        id_column=matches.c.id,
        parameters={
            "ids": [row.conversation_id for row in memberships],
            "edited_ids": edited_ids,
            "terms": terms,
            "viewer_id": viewer_id,
        },
    )
    return await load_page(session, page, viewer_id)


async def _match_bodies_at_leaving(
    session: AsyncSession, terms: str, conversation_ids: Collection[UUID], viewer_id: UUID
) -> list[UUID]:
    """Return the messages that matched when the viewer left, and that were edited afterwards.

    They need no stored vector: only the last hour of a membership can still be edited.
    """
    if not conversation_ids:
        return []
    result = await session.execute(
        select(Message.id, BODY_AT_LEAVING).where(
            Message.conversation_id == ANY_ID,
            Message.bodies_at_leaving.is_not(None),
            BODY_AT_LEAVING.is_not(None),
        ),
        {"ids": list(conversation_ids), "viewer_id": viewer_id},
    )
    vectors_by_id = {message_id: build_search_vector(body) for message_id, body in result}
    edited = (
        func.unnest(
            literal(list(vectors_by_id), ARRAY(Uuid)),
            literal(list(vectors_by_id.values()), ARRAY(Text)),
        )
        .table_valued("id", "vector")
        .render_derived()
    )
    statement = select(edited.c.id).where(cast(edited.c.vector, TSVECTOR).bool_op("@@")(TERMS))
    return list(await session.scalars(statement, {"terms": terms}))
