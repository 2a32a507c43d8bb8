"""What the server holds for a socket whose client has stopped reading, or is gone."""

import asyncio
import json
from uuid import UUID

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from kinloop.schemas.common import Schema

# Together, more than the kernel's socket buffers and MAX_UNSENT_BYTES hold.
LARGE_EVENT_COUNT = 64
LARGE_EVENT_BYTES = 500_000


class LargeEvent(Schema):
    text: str = "a" * LARGE_EVENT_BYTES


@pytest.fixture
async def stalled_socket(server, bob):
    """A socket of bob that reads nothing after the handshake, until a test iterates over it."""
    url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    async with connect(url, max_queue=1, proxy=None, close_timeout=0) as socket:
        await socket.recv()
        await socket.send(f"40{json.dumps({'token': bob.token})}")
        await socket.recv()
        yield socket


async def publish_large_events(runtime, user, event_count):
    for _ in range(event_count):
        await runtime.events.publish_event("message:new", LargeEvent(), [UUID(user.id)])


async def test_client_that_stops_reading_is_disconnected(stalled_socket, bob, runtime):
    await publish_large_events(runtime, bob, LARGE_EVENT_COUNT)

    with pytest.raises(ConnectionClosedError):
        [frame async for frame in stalled_socket]


async def test_client_that_stops_reading_does_not_delay_others(
    stalled_socket, group, alice, bob, carol, connect_socket, runtime
):
    carol_socket = await connect_socket(carol)
    await publish_large_events(runtime, bob, LARGE_EVENT_COUNT // 8)

    message = await group.send(alice)

    assert await carol_socket.wait_for_event("message:new") == message


async def test_closed_socket_leaves_every_room(server, alice, connect_socket):
    socket = await connect_socket(alice)
    sid = socket.client.get_sid()
    manager = server.app.state.socket_server.manager

    await socket.close()

    while manager.eio_sid_from_sid(sid, "/"):  # noqa: ASYNC110
        await asyncio.sleep(0.01)
    assert manager.get_rooms(sid, "/") == []
