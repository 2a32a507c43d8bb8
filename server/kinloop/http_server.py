import asyncio
import socket
from contextlib import suppress

import uvicorn
from starlette.types import ASGIApp

from kinloop.config import Settings
from kinloop.realtime.server import MAX_FRAME_BYTES
from kinloop.realtime.websocket import WebSocketProtocol

SOCKET_DRAIN_TIMEOUT_SECONDS = 10
REQUEST_DRAIN_TIMEOUT_SECONDS = 15


class DrainingServer(uvicorn.Server):
    """Acknowledges accepted messages first, because uvicorn closes WebSockets without waiting."""

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        for listener in self.servers:
            listener.close()
        with suppress(TimeoutError):
            async with asyncio.timeout(SOCKET_DRAIN_TIMEOUT_SECONDS):
                await self.lifespan.state["gateway"].drain_sockets()
        await super().shutdown(sockets)


def create_http_server(app: ASGIApp, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        # This implementation, without compression, needs half the memory per connection.
        ws=WebSocketProtocol,
        ws_per_message_deflate=False,
        ws_max_size=MAX_FRAME_BYTES,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        # Longer than clients keep an idle connection, so none reuses one that is being closed.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=REQUEST_DRAIN_TIMEOUT_SECONDS,
        forwarded_allow_ips=settings.trusted_proxies,
        lifespan="on",
        log_config=None,
        access_log=False,
        server_header=False,
    )
    return DrainingServer(config)
