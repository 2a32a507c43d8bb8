from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio

from kinloop.config import Settings
from kinloop.exceptions import UnauthorizedError
from kinloop.realtime.publisher import get_session_room, get_user_room
from kinloop.services.sessions import SessionService
from kinloop.services.unit_of_work import Runtime

MAX_FRAME_BYTES = 512 * 1024


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins=settings.get_allowed_origins(),
        max_http_buffer_size=MAX_FRAME_BYTES,
    )


@asynccontextmanager
async def run_gateway(server: socketio.AsyncServer, runtime: Runtime) -> AsyncIterator[None]:
    async def handle_connect(sid: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with runtime.open_unit_of_work() as work:
                user = await SessionService(work).authenticate_token(str(token))
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        await server.enter_room(sid, get_user_room(user.id))
        await server.enter_room(sid, get_session_room(user.session_id))

    async def handle_ping(_sid: str, *_arguments: object) -> bool:
        """Acknowledge, so that a client can tell a live connection from a silently dead one."""
        return True

    server.on("connect", handle_connect)
    server.on("ping", handle_ping)
    yield
    await server.shutdown()
