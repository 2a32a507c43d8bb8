"""The Socket.IO server, with a serializer and a send path that cost less per event."""

import json
from collections.abc import Iterable

import engineio
import orjson
import socketio

from kinloop.config import Settings
from kinloop.realtime.websocket import encode_text_frame, get_transport, write_frame
from kinloop.schemas.common import Schema

MAX_FRAME_BYTES = 512 * 1024


def _encode_schema(body: Schema) -> orjson.Fragment:
    return orjson.Fragment(body.model_dump_json())


class PacketJson:
    """Writes with orjson. Reads with `json`, because orjson refuses unpaired surrogates,
    and a packet that cannot be read gets no error acknowledgement."""

    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(data: object, **_options: object) -> str:
        return orjson.dumps(data, default=_encode_schema).decode()


class TextPacket(socketio.packet.Packet):  # type: ignore[misc]
    """No event has binary data, so no body needs to be searched for it. A body can be a Schema."""

    uses_binary_events = False
    json = PacketJson


class SocketServer(socketio.AsyncServer):  # type: ignore[misc]
    """Writes Socket.IO packets straight to the sockets. Engine.IO sends only its own."""

    def write_packet(self, packet: TextPacket, eio_sids: Iterable[str]) -> None:
        message = engineio.packet.Packet(engineio.packet.MESSAGE, packet.encode())
        frame = encode_text_frame(message.encode())
        for eio_sid in eio_sids:
            if environ := self.environ.get(eio_sid):
                write_frame(get_transport(environ), frame)

    async def _send_packet(self, eio_sid: str, packet: TextPacket) -> None:
        """Replies take the path of events, so that no event overtakes the handshake's reply."""
        self.write_packet(packet, [eio_sid])


def create_socket_server(settings: Settings, manager: socketio.AsyncManager) -> SocketServer:
    return SocketServer(
        async_mode="asgi",
        client_manager=manager,
        serializer=TextPacket,
        transports=["websocket"],
        cors_allowed_origins=settings.get_allowed_origins(),
        max_http_buffer_size=MAX_FRAME_BYTES,
    )
