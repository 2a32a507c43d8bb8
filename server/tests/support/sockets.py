import asyncio

import socketio

EVENT_TIMEOUT_SECONDS = 30


class SocketClient:
    """A Socket.IO connection that records every event that it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = []
        self._changed = asyncio.Condition()
        self.client.on("*", self._record_event)
        self.client.on("disconnect", self._record_disconnect)

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def close(self):
        await self.client.disconnect()
        if self.client.eio.http:
            await self.client.eio.http.close()

    async def call(self, name, body):
        """Emit an event and return its acknowledgement."""
        return await self.client.call(name, body, timeout=EVENT_TIMEOUT_SECONDS)

    def list_events(self, name):
        return [body for event_name, body in self.events if event_name == name]

    async def wait_for_event(self, name, count=1):
        """Wait until `count` events called `name` have arrived, and return the last of them."""
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS), self._changed:
            await self._changed.wait_for(lambda: len(self.list_events(name)) >= count)
        return self.list_events(name)[count - 1]

    async def flush_events(self):
        """Wait for a round trip, after which every event that was emitted earlier has arrived."""
        await self.call("ping", None)

    async def _record_disconnect(self, reason):
        await self._record_event("disconnect", reason)

    async def _record_event(self, name, body=None):
        self.events.append((name, body))
        async with self._changed:
            self._changed.notify_all()
