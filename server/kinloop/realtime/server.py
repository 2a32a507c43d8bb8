"""The Socket.IO server, with a serializer and a client manager that cost less per event."""

from typing import Any

import engineio
import orjson
import socketio

from kinloop.config import Settings

MAX_FRAME_BYTES = 512 * 1024


class PacketJson:
    """Writes with orjson. Reads with the default, because orjson refuses unpaired surrogates,
    and a packet that cannot be read gets no error acknowledgement."""

    loads = staticmethod(engineio.json.loads)

    @staticmethod
    def dumps(data: object, **_options: object) -> str:
        return orjson.dumps(data).decode()


class TextPacket(socketio.packet.Packet):  # type: ignore[misc]
    """No event has binary data, so no body needs to be searched for it."""

    uses_binary_events = False
    json = PacketJson


class QueueingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Appends an event to each recipient's send queue, where the default starts a task for each.

    It supports neither callbacks nor a list in `skip_sid`.
    """

    async def emit(
        self,
        event: str,
        data: object,
        namespace: str,
        room: str | list[str] | None = None,
        skip_sid: str | None = None,
        **_options: Any,
    ) -> None:
        text = TextPacket(socketio.packet.EVENT, [event, data], namespace).encode()
        packet = engineio.packet.Packet(engineio.packet.MESSAGE, text)
        for sid, transport_id in self.get_participants(namespace, room):
            if sid != skip_sid:
                await self.server.eio.send_packet(transport_id, packet)


def create_socket_server(settings: Settings, manager: QueueingManager) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        serializer=TextPacket,
        transports=["websocket"],
        cors_allowed_origins=settings.get_allowed_origins(),
        max_http_buffer_size=MAX_FRAME_BYTES,
    )
