from kinloop.exceptions import ApiError
from kinloop.models.messages import MessageKind
from kinloop.repositories import message_reads
from kinloop.schemas.messages import (
    REQUIRED_FIELDS,
    ForwardMessageRequest,
    MessageResponse,
    SendMessageRequest,
)
from kinloop.services.media import MediaService
from kinloop.services.message_writer import MessageWriter
from kinloop.services.sessions import AuthenticatedUser
from kinloop.services.unit_of_work import Service

FORWARDED_FIELDS = {"kind", "body", "lat", "lng", "sticker_id"}


class ForwardService(Service):
    async def forward_message(
        self,
        request: ForwardMessageRequest,
        sender: AuthenticatedUser,
        connection_id: str,
        *,
        writer: MessageWriter,
    ) -> MessageResponse:
        """Send a copy of the source's content. A repeated id returns the stored copy."""
        stored = await message_reads.find_sent_message(self.session, request.id, sender.id)
        if stored:
            return stored
        source = await message_reads.find_message(
            self.session, request.source_message_id, sender.id
        )
        if source is None or not _has_content(source):
            raise ApiError(
                "source_unavailable",
                "sourceMessageId must be a readable message that has content",
                field="sourceMessageId",
            )
        media_service = MediaService(self.work)
        copy = SendMessageRequest.model_construct(
            id=request.id,
            conversation_id=request.conversation_id,
            **source.model_dump(include=FORWARDED_FIELDS, by_alias=False),
        )
        if source.media_id:
            copy.media_id = (await media_service.copy_media(source.media_id, owner_id=sender.id)).id
        # The writer has a connection of its own, on which the media row must be visible.
        await self.work.commit()
        try:
            return await writer.send_message(copy, sender, connection_id, is_forwarded=True)
        except ApiError:
            await media_service.delete_unreferenced_media([copy.media_id])
            await self.work.commit()
            raise


def _has_content(message: MessageResponse) -> bool:
    """A tombstone has none, and neither has an attachment or location of an erased user."""
    return message.kind != MessageKind.SYSTEM and all(
        getattr(message, name) is not None for name in REQUIRED_FIELDS[message.kind]
    )
