"""The client events. As a route does, a handler parses its payload and calls one service."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from kinloop.schemas.common import Schema
from kinloop.schemas.events import MessageAcknowledgement
from kinloop.schemas.messages import ForwardMessageRequest, SendMessageRequest
from kinloop.schemas.presence import PresenceRequest, TypingRequest
from kinloop.schemas.read_positions import SeenRequest
from kinloop.services.conversations import ConversationService
from kinloop.services.forwards import ForwardService
from kinloop.services.message_writer import MessageWriter
from kinloop.services.presence import PresenceService
from kinloop.services.sessions import AuthenticatedUser
from kinloop.services.unit_of_work import Runtime


@dataclass(frozen=True, slots=True)
class Connection:
    """An authenticated socket, with what its handlers need."""

    id: str
    user: AuthenticatedUser
    runtime: Runtime
    writer: MessageWriter


async def handle_send(connection: Connection, payload: object) -> MessageAcknowledgement:
    request = SendMessageRequest.model_validate(payload)
    message = await connection.writer.send_message(request, connection.user, connection.id)
    return MessageAcknowledgement(message=message)


async def handle_forward(connection: Connection, payload: object) -> MessageAcknowledgement:
    request = ForwardMessageRequest.model_validate(payload)
    async with connection.runtime.open_unit_of_work() as work:
        message = await ForwardService(work).forward_message(
            request, connection.user, connection.id, writer=connection.writer
        )
    return MessageAcknowledgement(message=message)


async def handle_seen(connection: Connection, payload: object) -> None:
    request = SeenRequest.model_validate(payload)
    async with connection.runtime.open_unit_of_work() as work:
        await ConversationService(work).mark_seen(request, actor_id=connection.user.id)


async def handle_typing(connection: Connection, payload: object) -> None:
    request = TypingRequest.model_validate(payload)
    async with connection.runtime.open_unit_of_work() as work:
        await PresenceService(work).publish_typing(request, connection.user.id)


async def handle_presence(connection: Connection, payload: object) -> None:
    await set_presence(connection, is_online=PresenceRequest.model_validate(payload).online)


async def set_presence(connection: Connection, *, is_online: bool) -> None:
    async with connection.runtime.open_unit_of_work() as work:
        await PresenceService(work).set_presence(
            connection.user.id, connection.id, is_online=is_online
        )


EVENT_HANDLERS: dict[str, Callable[[Connection, object], Awaitable[Schema | None]]] = {
    "message:forward": handle_forward,
    "message:seen": handle_seen,
    "message:send": handle_send,
    "presence:set": handle_presence,
    "typing": handle_typing,
}
