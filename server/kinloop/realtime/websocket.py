"""Writes frames to a WebSocket without waiting, as `websockets.broadcast` does.

Engine.IO's send queue wakes a task for each recipient, which triples the cost of a group message,
and has no size limit.
"""

import asyncio
from typing import Any

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame, Opcode

MAX_UNSENT_BYTES = 2 * 1024 * 1024


class WebSocketProtocol(WebSocketsSansIOProtocol):
    """Adds the connection's transport to the `state` of its ASGI scope."""

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        super().connection_made(transport)
        self.app_state = {**self.app_state, "transport": transport}


def get_transport(environ: dict[str, Any]) -> asyncio.Transport:
    transport: asyncio.Transport = environ["asgi.scope"]["state"]["transport"]
    return transport


def encode_text_frame(text: str) -> bytes:
    return Frame(Opcode.TEXT, text.encode()).serialize(mask=False)


def write_frame(transport: asyncio.Transport, frame: bytes) -> None:
    """Drop a client that has stopped reading. Its app synchronizes when it reconnects."""
    if transport.is_closing():
        return
    if transport.get_write_buffer_size() > MAX_UNSENT_BYTES:
        transport.abort()
    else:
        transport.write(frame)
