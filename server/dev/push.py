"""The push stand-in: the app's fake gateway receives each payload on a WebSocket."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence

from fastapi import APIRouter, WebSocket

from kinloop.adapters.push import Push


class WebSocketPushSender:
    """Keeps a token's payloads until its device is connected, as APNs and FCM do."""

    def __init__(self) -> None:
        self._queues: defaultdict[str, asyncio.Queue[str]] = defaultdict(asyncio.Queue)
        self.router = APIRouter()
        self.router.add_api_websocket_route("/dev/pushes/{token}", self._serve_device)

    async def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        for push in pushes:
            self._queues[push.token].put_nowait(push.payload.model_dump_json())
        return set()

    async def _serve_device(self, websocket: WebSocket, token: str) -> None:
        await websocket.accept()
        forwarding_task = asyncio.create_task(self._forward_payloads(websocket, token))
        try:
            await websocket.receive()  # The device sends nothing, so this is its disconnection.
        finally:
            forwarding_task.cancel()

    async def _forward_payloads(self, websocket: WebSocket, token: str) -> None:
        while True:
            await websocket.send_text(await self._queues[token].get())
