"""The life of a socket: handshake, dispatch of its events, and disconnection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
import structlog

from kinloop.exceptions import NotFoundError, UnauthorizedError
from kinloop.realtime.acknowledgements import INTERNAL_ERROR, acknowledge_event
from kinloop.realtime.handlers import EVENT_HANDLERS, Connection, set_presence
from kinloop.realtime.publisher import get_session_room, get_user_room
from kinloop.schemas.common import Schema
from kinloop.services.message_writer import MessageWriter
from kinloop.services.sessions import SessionService
from kinloop.services.unit_of_work import Runtime

logger = structlog.get_logger(__name__)


class Gateway:
    def __init__(self, server: socketio.AsyncServer, runtime: Runtime) -> None:
        self.writer = MessageWriter(runtime)
        self._server = server
        self._runtime = runtime
        self._connections: dict[str, Connection] = {}
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        server.on("ping", self._handle_ping)
        server.on("*", self._handle_event)

    async def monitor_sessions(self) -> None:
        """Close sockets that missed their revocation, as when it came during the handshake."""
        while True:
            await asyncio.sleep(self._runtime.settings.session_check_seconds)
            session_ids = {connection.user.session_id for connection in self._connections.values()}
            if not session_ids:
                continue
            try:
                async with self._runtime.open_unit_of_work() as work:
                    await SessionService(work).close_inactive_sessions(session_ids)
            except Exception:
                logger.exception("session_check_failed")

    async def _handle_connect(self, sid: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with self._runtime.open_unit_of_work() as work:
                user = await SessionService(work).authenticate_token(str(token))
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except Exception as error:
            logger.exception("handshake_failed")
            raise socketio.exceptions.ConnectionRefusedError(INTERNAL_ERROR.code) from error
        self._connections[sid] = Connection(sid, user, self._runtime, self.writer)
        await self._server.enter_room(sid, get_user_room(user.id))
        await self._server.enter_room(sid, get_session_room(user.session_id))

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        connection = self._connections.pop(sid, None)
        if connection is None:
            return
        try:
            await set_presence(connection, is_online=False)
        except Exception:
            logger.exception("presence_update_failed")

    async def _handle_ping(self, _sid: str, *_arguments: object) -> bool:
        """Acknowledge, so that a client can tell a live connection from a silently dead one."""
        return True

    async def _handle_event(
        self, name: str, sid: str, payload: object = None, *_arguments: object
    ) -> dict[str, Any]:
        return await acknowledge_event(self._dispatch_event(name, sid, payload))

    async def _dispatch_event(self, name: str, sid: str, payload: object) -> Schema | None:
        connection = self._connections.get(sid)
        if connection is None:
            raise UnauthorizedError
        if name not in EVENT_HANDLERS:
            raise NotFoundError("Event")
        return await EVENT_HANDLERS[name](connection, payload)


@asynccontextmanager
async def run_gateway(server: socketio.AsyncServer, runtime: Runtime) -> AsyncIterator[None]:
    gateway = Gateway(server, runtime)
    async with gateway.writer.run():
        monitor_task = asyncio.create_task(gateway.monitor_sessions())
        yield
        monitor_task.cancel()
        await server.shutdown()
