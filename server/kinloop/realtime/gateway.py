"""The life of a socket: handshake, dispatch of its events, and disconnection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
import structlog
from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import NotFoundError, ServiceUnavailableError, UnauthorizedError
from kinloop.metrics import SOCKET_CONNECTIONS
from kinloop.realtime.acknowledgements import INTERNAL_ERROR, acknowledge_event
from kinloop.realtime.handlers import EVENT_HANDLERS, Connection, set_presence
from kinloop.realtime.publisher import get_session_room, get_user_room
from kinloop.schemas.common import Schema
from kinloop.services.message_writer import MessageWriter
from kinloop.services.presence import PresenceService
from kinloop.services.sessions import SessionService
from kinloop.services.unit_of_work import Runtime

PRESENCE_RENEWAL_SECONDS = 20
DRAIN_POLL_SECONDS = 0.05
# For all events but `message:send`. A round trip to Redis could reorder a socket's events.
EVENT_LIMIT = RateLimit("socket events", parse("3000/minute"), is_shared=False)

logger = structlog.get_logger(__name__)


class Gateway:
    def __init__(self, server: socketio.AsyncServer, runtime: Runtime) -> None:
        self.writer = MessageWriter(runtime)
        self._server = server
        self._runtime = runtime
        self._connections: dict[str, Connection] = {}
        self._active_event_count = 0
        self._is_draining = False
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

    async def renew_presence(self) -> None:
        while True:
            await asyncio.sleep(PRESENCE_RENEWAL_SECONDS)
            try:
                async with self._runtime.open_unit_of_work() as work:
                    await PresenceService(work).renew_presence()
            except Exception:
                logger.exception("presence_renewal_failed")

    async def drain_sockets(self) -> None:
        """Refuse new events as retryable, acknowledge the accepted ones, and close every socket."""
        self._is_draining = True
        while self._active_event_count:  # noqa: ASYNC110 (an Event would cost time on each send)
            await asyncio.sleep(DRAIN_POLL_SECONDS)
        if self._server.eio.sockets:
            await self._server.eio.disconnect()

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
        SOCKET_CONNECTIONS.inc()
        await self._server.enter_room(sid, get_user_room(user.id))
        await self._server.enter_room(sid, get_session_room(user.session_id))

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        connection = self._connections.pop(sid, None)
        if connection is None:
            return
        SOCKET_CONNECTIONS.dec()
        try:
            await set_presence(connection, is_online=False)
        except Exception:
            logger.exception("presence_update_failed")

    async def _handle_ping(self, _sid: str, *_arguments: object) -> bool:
        """Acknowledge, so that a client can tell a live connection from a silently dead one."""
        return True

    async def _handle_event(
        self, name: str, sid: str, payload: object = None, *_arguments: object
    ) -> Schema:
        self._active_event_count += 1
        try:
            return await acknowledge_event(self._dispatch_event(name, sid, payload))
        finally:
            self._active_event_count -= 1

    async def _dispatch_event(self, name: str, sid: str, payload: object) -> Schema | None:
        if self._is_draining:
            raise ServiceUnavailableError("shutting_down", "The server is shutting down")
        connection = self._connections.get(sid)
        if connection is None:
            raise UnauthorizedError
        if name not in EVENT_HANDLERS:
            raise NotFoundError("Event")
        if name != "message:send":
            await self._runtime.adapters.rate_limiter.enforce_limit(EVENT_LIMIT, connection.user.id)
        return await EVENT_HANDLERS[name](connection, payload)


@asynccontextmanager
async def run_gateway(server: socketio.AsyncServer, runtime: Runtime) -> AsyncIterator[Gateway]:
    gateway = Gateway(server, runtime)
    async with server.manager.run(), gateway.writer.run():
        monitor_task = asyncio.create_task(gateway.monitor_sessions())
        renewal_task = asyncio.create_task(gateway.renew_presence())
        yield gateway
        monitor_task.cancel()
        renewal_task.cancel()
        await server.shutdown()
