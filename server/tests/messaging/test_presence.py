import pytest
import socketio

from dev.api_client import create_friendship
from tests.support.sockets import SocketClient
from tests.support.users import block_user, sign_in_second_device, suspend_user, update_privacy


async def set_presence(socket, online):
    assert await socket.call("presence:set", {"online": online}) == {}


async def list_online_ids(user):
    return [item["userId"] for item in await user.list_items("/presence")]


async def list_presence_states(socket):
    await socket.flush_events()
    return [event["online"] for event in socket.list_events("presence")]


async def list_typing_events(chat, typist_socket, observer_socket):
    await typist_socket.call("typing", {"conversationId": chat.id})
    await observer_socket.flush_events()
    return observer_socket.list_events("typing")


@pytest.mark.usefixtures("friendship")
class TestFriends:
    async def test_foreground_connection_is_online(self, alice, bob, alice_socket, bob_socket):
        await set_presence(alice_socket, True)

        assert (await bob_socket.wait_for_event("presence"))["online"] is True
        assert await list_online_ids(bob) == [alice.id]

    async def test_disconnect_ends_presence(self, bob, alice_socket, bob_socket):
        await set_presence(alice_socket, True)

        await alice_socket.close()

        assert (await bob_socket.wait_for_event("presence", 2))["online"] is False
        assert await list_online_ids(bob) == []

    async def test_user_is_online_while_any_device_is(
        self, alice, alice_socket, bob_socket, connect_socket
    ):
        other_socket = await connect_socket(await sign_in_second_device(alice))
        await set_presence(alice_socket, True)
        await set_presence(other_socket, True)

        await set_presence(alice_socket, False)

        assert await list_presence_states(bob_socket) == [True]

    async def test_only_me_profile_shows_no_presence(
        self, alice, bob, alice_socket, connect_socket
    ):
        await update_privacy(alice, profileVis="onlyMe")
        bob_socket = await connect_socket(bob)

        await set_presence(alice_socket, True)

        assert await list_presence_states(bob_socket) == []
        assert await list_online_ids(bob) == []

    async def test_privacy_change_hides_and_shows_presence(self, alice, alice_socket, bob_socket):
        await set_presence(alice_socket, True)

        await update_privacy(alice, profileVis="onlyMe")
        await update_privacy(alice, profileVis="friends")

        assert await list_presence_states(bob_socket) == [True, False, True]

    async def test_block_hides_presence(self, alice, bob, alice_socket, bob_socket):
        await set_presence(alice_socket, True)

        await block_user(alice, bob)

        assert await list_presence_states(bob_socket) == [True, False]
        assert await list_online_ids(bob) == []


async def test_presence_starts_with_friendship(alice, bob, alice_socket, bob_socket):
    await set_presence(alice_socket, True)
    assert await list_presence_states(bob_socket) == []

    await create_friendship(alice, bob)

    assert await list_presence_states(bob_socket) == [True]


async def test_typing_reaches_peer(chat, alice, alice_socket, bob_socket):
    assert await list_typing_events(chat, alice_socket, bob_socket) == [
        {"conversationId": chat.id, "userId": alice.id, "displayName": "Alice", "isTyping": True}
    ]


async def test_only_me_profile_shows_no_typing(chat, alice, alice_socket, bob_socket):
    await update_privacy(alice, profileVis="onlyMe")

    assert await list_typing_events(chat, alice_socket, bob_socket) == []


async def test_typing_skips_blocked_member(group, alice, bob, alice_socket, bob_socket):
    await block_user(bob, alice)

    assert await list_typing_events(group, alice_socket, bob_socket) == []


async def test_typing_skips_removed_member(group, alice, bob, alice_socket, bob_socket):
    await group.remove_member(alice, bob)

    assert await list_typing_events(group, alice_socket, bob_socket) == []


async def test_removed_member_shows_no_typing(group, alice, bob, alice_socket, bob_socket):
    await group.remove_member(alice, bob)

    assert await list_typing_events(group, bob_socket, alice_socket) == []


async def test_handshake_without_valid_token_is_refused(server):
    socket = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server.url, "invalid")

    await socket.close()


class TestSessionCheck:
    @pytest.fixture
    async def server(self, start_server):
        return await start_server(session_check_seconds=0.05)

    @pytest.mark.usefixtures("friendship")
    async def test_suspension_closes_socket_and_ends_presence(
        self, alice, alice_socket, bob_socket, database
    ):
        await set_presence(alice_socket, True)

        await suspend_user(database, alice)

        await alice_socket.wait_for_event("disconnect")
        assert (await bob_socket.wait_for_event("presence", 2))["online"] is False
