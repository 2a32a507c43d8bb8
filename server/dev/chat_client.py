"""Conversations and messages through the public API, for demo data, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import uuid4

import socketio

from dev.api_client import ApiUser, read_json

TIMEOUT_SECONDS = 60


class ChatSocket:
    """One user's socket. A method raises if the server refuses its event."""

    def __init__(self, client: socketio.AsyncClient) -> None:
        self._client = client

    async def send_message(
        self, conversation_id: str, body: str | None = None, **fields: Any
    ) -> dict[str, Any]:
        """Return the stored message. `fields` are those of `message:send`, in camelCase."""
        payload = build_message(conversation_id, body, **fields)
        message: dict[str, Any] = (await self._call("message:send", payload))["message"]
        return message

    async def mark_seen(self, message: dict[str, Any]) -> None:
        payload = {"conversationId": message["conversationId"], "messageId": message["id"]}
        await self._call("message:seen", payload)

    async def _call(self, name: str, payload: dict[str, Any]) -> Any:
        acknowledgement = await self._client.call(name, payload, timeout=TIMEOUT_SECONDS)
        if "error" in acknowledgement:
            raise RuntimeError(f"{name} was refused: {acknowledgement['error']}")
        return acknowledgement


def build_message(conversation_id: str, body: str | None = None, **fields: Any) -> dict[str, Any]:
    """Return a `message:send` payload with a new id, of kind text unless `fields` has a kind."""
    identity = {"id": str(uuid4()), "conversationId": conversation_id}
    return {**identity, "kind": "text", "body": body, **fields}


@asynccontextmanager
async def open_chat_socket(user: ApiUser) -> AsyncIterator[ChatSocket]:
    client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
    await client.connect(
        user.server.url,
        auth={"token": user.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    try:
        yield ChatSocket(client)
    finally:
        await client.disconnect()


async def send_message(
    sender: ApiUser, conversation_id: str, body: str | None = None, **fields: Any
) -> dict[str, Any]:
    """Send one message on a socket of its own, and return the stored message."""
    async with open_chat_socket(sender) as socket:
        return await socket.send_message(conversation_id, body, **fields)


async def mark_seen(reader: ApiUser, message: dict[str, Any]) -> None:
    async with open_chat_socket(reader) as socket:
        await socket.mark_seen(message)


async def open_direct_conversation(user: ApiUser, peer: ApiUser) -> str:
    """Return the id of the pair's conversation."""
    response = await user.post("/conversations", json={"type": "direct", "memberIds": [peer.id]})
    return str(read_json(response)["id"])


async def add_reaction(user: ApiUser, message: dict[str, Any], emoji: str) -> None:
    read_json(await user.put(f"/messages/{message['id']}/reaction", json={"emoji": emoji}))
