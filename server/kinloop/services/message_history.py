from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter

from kinloop.exceptions import InvalidInputError, NotFoundError
from kinloop.models.messages import MAX_SEQUENCE, MessageKind
from kinloop.repositories import message_lists, message_reads, message_search
from kinloop.schemas.messages import (
    ChangesPage,
    ChangesQuery,
    HistoryPage,
    HistoryQuery,
    MessageResponse,
    MessageSearchQuery,
    SharedMediaCategory,
    SharedMediaQuery,
)
from kinloop.schemas.pagination import Page, PageQuery, encode_cursor
from kinloop.services.conversations import ConversationService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import SEARCH_LIMIT

SEQUENCE_CURSOR: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, le=MAX_SEQUENCE)])
CATEGORY_KINDS = {
    SharedMediaCategory.PHOTOS_AND_VIDEOS: [MessageKind.IMAGE, MessageKind.VIDEO],
    SharedMediaCategory.FILES: [MessageKind.FILE],
    SharedMediaCategory.VOICE_NOTES: [MessageKind.VOICE],
}


class MessageHistoryService(Service):
    async def get_message(self, message_id: UUID, viewer_id: UUID) -> MessageResponse:
        message = await message_reads.find_message(self.session, message_id, viewer_id)
        if message is None:
            raise NotFoundError("Message")
        return message

    async def list_history(
        self, conversation_id: UUID, query: HistoryQuery, viewer_id: UUID
    ) -> HistoryPage:
        access = await ConversationService(self.work).get_access(conversation_id, viewer_id)
        membership = access.membership
        last_sequence = membership.left_sequence or access.counter
        pivot, newer_limit = await self._find_pivot(conversation_id, query, viewer_id)
        pivot = min(pivot, last_sequence)

        # Each side reads one more row than it returns, to learn whether the history continues.
        newer = await message_reads.list_history(
            self.session,
            conversation_id,
            viewer_id,
            first_sequence=max(pivot, membership.joined_sequence) + 1,
            last_sequence=last_sequence,
            limit=newer_limit + 1,
            is_newest_first=False,
        )
        is_forwards = newer_limit == query.limit
        older_limit = 0 if is_forwards else query.limit - len(newer[:newer_limit])
        older = await message_reads.list_history(
            self.session,
            conversation_id,
            viewer_id,
            first_sequence=membership.joined_sequence + 1,
            last_sequence=pivot,
            limit=older_limit + 1,
            is_newest_first=True,
        )
        has_older = len(older) > older_limit
        return HistoryPage(
            items=[*reversed(newer[:newer_limit]), *older[:older_limit]],
            next_cursor=encode_cursor(older[-1].sequence_number + 1) if has_older else None,
            has_newer=len(newer) > newer_limit,
            change_sequence=access.counter,
            cache_version=membership.cache_version,
        )

    async def list_changes(
        self, conversation_id: UUID, query: ChangesQuery, viewer_id: UUID
    ) -> ChangesPage:
        after_sequence = query.cursor or query.after_change_sequence
        # Every change up to the counter is committed, so reading it first skips none.
        access = await ConversationService(self.work).get_access(conversation_id, viewer_id)
        changes = await message_reads.list_changes(
            self.session,
            conversation_id,
            viewer_id,
            first_sequence=max(after_sequence, access.membership.joined_sequence) + 1,
            last_sequence=access.counter,
            limit=query.limit + 1,
        )
        items = changes[: query.limit]
        has_next_page = len(changes) > query.limit
        change_sequence = items[-1].change_sequence if has_next_page else access.counter
        return ChangesPage(
            items=items,
            next_cursor=str(change_sequence),
            has_more=has_next_page,
            change_sequence=change_sequence,
            cache_version=access.membership.cache_version,
        )

    async def search_messages(
        self, query: MessageSearchQuery, viewer_id: UUID
    ) -> Page[MessageResponse]:
        await self.adapters.rate_limiter.enforce_limit(SEARCH_LIMIT, viewer_id)
        if query.conversation_id:
            await ConversationService(self.work).get_access(query.conversation_id, viewer_id)
        return await message_search.search_messages(self.session, query, viewer_id)

    async def list_shared_media(
        self, conversation_id: UUID, query: SharedMediaQuery, viewer_id: UUID
    ) -> Page[MessageResponse]:
        await ConversationService(self.work).get_access(conversation_id, viewer_id)
        kinds = CATEGORY_KINDS[query.category]
        return await message_lists.list_attachments(
            self.session, conversation_id, viewer_id, kinds=kinds, query=query
        )

    async def list_pinned_messages(
        self, conversation_id: UUID, query: PageQuery, viewer_id: UUID
    ) -> Page[MessageResponse]:
        await ConversationService(self.work).get_access(conversation_id, viewer_id)
        return await message_lists.list_pinned_messages(
            self.session, conversation_id, viewer_id, query
        )

    async def _find_pivot(
        self, conversation_id: UUID, query: HistoryQuery, viewer_id: UUID
    ) -> tuple[int, int]:
        """Return the sequence that the page is positioned at, and the item count above it."""
        positions = (query.before_sequence, query.after_sequence, query.around_message_id)
        if sum(position is not None for position in positions) > 1:
            raise InvalidInputError(
                "query", "must have at most one of beforeSequence, afterSequence, aroundMessageId"
            )
        before_sequence = query.decode_cursor(SEQUENCE_CURSOR) or query.before_sequence
        if before_sequence is not None:
            return before_sequence - 1, 0
        if query.after_sequence is not None:
            return query.after_sequence, query.limit
        if query.around_message_id:
            message = await self.get_message(query.around_message_id, viewer_id)
            if message.conversation_id != conversation_id:
                raise NotFoundError("Message")
            return message.sequence_number, query.limit // 2
        return MAX_SEQUENCE, 0
