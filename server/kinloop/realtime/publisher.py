from collections.abc import Collection
from uuid import UUID

import socketio

from kinloop.schemas.common import Schema
from kinloop.schemas.events import ServerEventName


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class SocketEventPublisher:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server

    async def publish_event(
        self,
        name: ServerEventName,
        body: Schema,
        user_ids: Collection[UUID],
        *,
        skipped_connection_id: str | None = None,
    ) -> None:
        if not user_ids:
            return  # python-socketio broadcasts to every client when `to` is empty.
        rooms = [get_user_room(user_id) for user_id in user_ids]
        await self._server.emit(name, body, to=rooms, skip_sid=skipped_connection_id)

    async def close_sessions(self, session_ids: Collection[UUID]) -> None:
        for session_id in session_ids:
            await self._server.close_room(get_session_room(session_id))
