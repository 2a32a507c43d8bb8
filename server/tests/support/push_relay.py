"""A local mock of gorush's HTTP API."""

import asyncio
import json
from contextlib import asynccontextmanager

from aiohttp import web
from aiohttp.test_utils import TestServer

from dev.api_client import read_json

MAX_NOTIFICATIONS_PER_REQUEST = 100


class MockRelay:
    def __init__(self):
        self.url = None
        self.notifications = []
        self.request_count = 0
        self.failing_request_count = 0
        # The errors that the next pushes to a token fail with.
        self.errors_by_token = {}
        self.has_request = asyncio.Event()
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def handle_push(self, request):
        notifications = (await request.json())["notifications"]
        self.request_count += 1
        self.has_request.set()
        await self.is_responding.wait()
        if self.request_count <= self.failing_request_count:
            return web.Response(status=503)
        if len(notifications) > MAX_NOTIFICATIONS_PER_REQUEST:
            return web.Response(status=400)
        logs = []
        for notification in notifications:
            if errors := self.errors_by_token.get(notification["tokens"][0]):
                entry = {"notif_id": notification["notif_id"], "error": errors.pop(0)}
                logs.append({"type": "failed-push", "token": "****", **entry})
            else:
                self.notifications.append(notification)
        return web.json_response({"counts": len(notifications), "logs": logs, "success": "ok"})


@asynccontextmanager
async def run_mock_relay():
    relay = MockRelay()
    app = web.Application()
    app.router.add_post("/api/push", relay.handle_push)
    async with TestServer(app, host="127.0.0.1") as server:
        relay.url = str(server.make_url("/"))
        yield relay


class Device:
    """One registered push token."""

    def __init__(self, relay, queue, token):
        self._relay = relay
        self._queue = queue
        self.token = token

    async def list_notifications(self):
        """Wait until the server has sent every queued push, and return those to this token."""
        await asyncio.wait_for(self._queue.join(), 60)
        return [item for item in self._relay.notifications if item["tokens"] == [self.token]]

    async def list_payloads(self):
        bodies = [item["data"]["body"] for item in await self.list_notifications()]
        return [json.loads(body) if isinstance(body, str) else body for body in bodies]

    async def list_texts(self):
        return [payload["text"] for payload in await self.list_payloads() if "text" in payload]


async def update_preferences(user, **preferences):
    return read_json(await user.patch("/account/notification-preferences", json=preferences))
