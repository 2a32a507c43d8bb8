"""Message search. It matches the text that the viewer can read."""

from collections.abc import Collection
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Integer,
    Subquery,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Conversation, Membership
from kinloop.models.messages import Message
from kinloop.repositories.message_lists import SELECT_LISTED_IDS, load_page
from kinloop.repositories.message_views import get_body_at_leaving
from kinloop.repositories.pagination import RecordPage, fetch_page, sort_candidates
from kinloop.repositories.parameters import ANY_ID, VIEWER_ID
from kinloop.repositories.search_terms import build_search_query, build_search_vector
from kinloop.schemas.messages import MessageResponse, MessageSearchQuery
from kinloop.schemas.pagination import Page

TERMS = cast(bindparam("terms", type_=Text), TSQUERY)
BODY_AT_LEAVING = get_body_at_leaving(VIEWER_ID)
IS_MATCH = and_(Message.search_vector.bool_op("@@")(TERMS), BODY_AT_LEAVING.is_(None))
# The conversation with the Nth newest activity has 1/N of this many messages scanned.
RECENT_MESSAGE_COUNT = 300
# Within a conversation, times differ from the order of sequence numbers by less than this.
MAX_TIME_DISORDER = timedelta(minutes=1)


async def search_messages(
    session: AsyncSession, query: MessageSearchQuery, viewer_id: UUID
) -> Page[MessageResponse]:
    """The index costs time for each hit, so a frequent term is answered from recent messages."""
    terms = build_search_query(query.query)
    statement = select(Membership.conversation_id, Membership.left_sequence).filter_by(
        user_id=viewer_id
    )
    if query.conversation_id:
        statement = statement.filter_by(conversation_id=query.conversation_id)
    memberships = (await session.execute(statement)).all()
    left_ids = [row.conversation_id for row in memberships if row.left_sequence is not None]
    edited_ids = await _match_bodies_at_leaving(session, terms, left_ids, viewer_id)

    async def fetch_matches(matches: Subquery) -> RecordPage[UUID]:
        candidates = sort_candidates(select(matches.c.id, matches.c.created_at), query)
        return await fetch_page(
            session,
            SELECT_LISTED_IDS.where(Message.id == candidates.c.id),
            query,
            time_column=candidates.c.created_at,
            id_column=candidates.c.id,
            parameters={
                "ids": [row.conversation_id for row in memberships],
                "edited_ids": edited_ids,
                "terms": terms,
                "viewer_id": viewer_id,
            },
        )

    page = None if edited_ids else await fetch_matches(_select_recent_matches())
    if page is None or page.next_cursor is None:
        page = await fetch_matches(_select_all_matches())
    return await load_page(session, page, viewer_id)


@cache
def _select_all_matches() -> Subquery:
    columns = select(Message.id, Message.created_at)
    return union_all(
        # With the ids as values, PostgreSQL intersects the two indexes before it reads any message.
        columns.where(Message.conversation_id == ANY_ID, IS_MATCH),
        columns.where(Message.id == any_(bindparam("edited_ids", type_=ARRAY(Uuid)))),
    ).subquery()


@cache
def _select_recent_matches() -> Subquery:
    """Scan the end of each conversation. Select the matches that no unscanned message follows."""
    rank = func.row_number(type_=Integer).over(order_by=Conversation.last_message_at.desc())
    last_sequence = func.coalesce(Membership.left_sequence, Conversation.change_sequence)
    scans = (
        select(
            Conversation.id,
            (last_sequence - RECENT_MESSAGE_COUNT // rank).label("after_sequence"),
            last_sequence.label("last_sequence"),
        )
        .join(Membership)
        .where(Membership.user_id == VIEWER_ID, Conversation.id == ANY_ID)
        .cte("scans")
    )
    is_in_conversation = Message.conversation_id == scans.c.id
    newest_unscanned = (
        select(Message.created_at)
        .where(is_in_conversation, Message.sequence_number <= scans.c.after_sequence)
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    cutoff_time = (
        select(func.max(newest_unscanned.c.created_at) + MAX_TIME_DISORDER)
        .join_from(scans, newest_unscanned, true())
        .correlate(None)
        .scalar_subquery()
    )
    return (
        select(Message.id, Message.created_at)
        .join(scans, is_in_conversation)
        .where(
            Message.sequence_number.between(scans.c.after_sequence + 1, scans.c.last_sequence),
            IS_MATCH.is_(True),  # IS TRUE keeps PostgreSQL from using the search index.
            (Message.created_at <= cutoff_time).is_not(True),
        )
        .subquery()
    )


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
