import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from dev.api_client import create_friendship
from dev.chat_client import add_reaction, mark_seen, open_direct_conversation
from kinloop.models.conversations import Membership
from tests.support.accounts import advance_clock
from tests.support.chats import Chat, delete_message
from tests.support.users import block_user, sign_in_second_device, update_privacy


async def request_direct_conversation(user, *peers):
    request = {"type": "direct", "memberIds": [peer.id for peer in peers]}
    return await user.post("/conversations", json=request)


async def list_conversation_ids(user):
    return [item["id"] for item in await user.list_items("/conversations")]


async def test_pair_has_one_conversation_under_concurrent_requests(alice, bob):
    ids = await asyncio.gather(
        open_direct_conversation(alice, bob), open_direct_conversation(bob, alice)
    )

    assert ids[0] == ids[1]


async def test_hidden_profile_cannot_be_messaged(alice, bob):
    await update_privacy(bob, profileVis="friends")

    assert (await request_direct_conversation(alice, bob)).status_code == 404


async def test_friend_with_hidden_profile_can_be_messaged(alice, bob):
    await create_friendship(alice, bob)
    await update_privacy(bob, profileVis="onlyMe")

    response = await request_direct_conversation(alice, bob)

    assert response.json()["peer"]["displayName"] == "Bob"


async def test_conversation_with_self_names_field(alice):
    assert (await request_direct_conversation(alice, alice)).json()["field"] == "memberIds"


async def test_peer_lists_conversation_from_first_message(chat, alice, bob):
    assert await list_conversation_ids(bob) == []

    await chat.send(alice)

    assert await list_conversation_ids(bob) == [chat.id]


@pytest.mark.parametrize("path", ["", "/messages", "/changes", "/media", "/pinned-messages"])
async def test_outsider_gets_404(chat, carol, path):
    assert (await carol.get(chat.url + path)).status_code == 404


async def test_list_orders_by_last_message(chat, alice, carol):
    other_chat = Chat(await open_direct_conversation(alice, carol))
    await other_chat.send(alice)

    await chat.send(alice)

    assert await list_conversation_ids(alice) == [chat.id, other_chat.id]


@pytest.mark.parametrize("url", ["/conversations", "/conversations/sync-state"])
async def test_list_statement_count_is_constant(chat, alice, create_user, executed_statements, url):
    await chat.send(alice)
    executed_statements.clear()
    await alice.get(url)
    expected_count = len(executed_statements)
    for _ in range(3):
        peer = await create_user()
        message = await Chat(await open_direct_conversation(peer, alice)).send(peer)
        await add_reaction(alice, message, "👍")

    executed_statements.clear()
    items = await alice.list_items(url)

    assert (len(items), len(executed_statements)) == (4, expected_count)


async def test_unread_count_omits_own_read_deleted_and_hidden_messages(chat, alice, bob):
    read, deleted, hidden, _ = await chat.send_many(alice, 4)
    await chat.send(bob)

    await mark_seen(bob, read)
    await delete_message(alice, deleted)
    await delete_message(bob, hidden, "me")

    assert (await chat.get_detail(bob))["unreadCount"] == 1


async def test_blocked_members_message_is_collapsed(group, bob, carol, bob_socket):
    await block_user(carol, bob)

    await group.send(carol)

    last_message = (await group.get_detail(bob))["lastMessage"]
    await bob_socket.flush_events()
    assert last_message["isCollapsed"] is True
    assert bob_socket.list_events("message:new")[-1] == last_message


async def test_blocked_members_message_is_not_unread(group, bob, carol):
    await block_user(carol, bob)

    await group.send(carol)

    assert (await group.get_detail(bob))["unreadCount"] == 0


async def test_block_gives_each_side_its_send_restriction(chat, alice, bob):
    await block_user(alice, bob)

    assert (await chat.get_detail(alice))["sendRestriction"] == "blockedByYou"
    assert (await chat.get_detail(bob))["sendRestriction"] == "userUnavailable"


async def test_participants_name_former_member(group, alice, bob):
    await group.leave(bob)

    participants = (await group.get_detail(alice))["participants"]

    states = {item["user"]["displayName"]: item["membershipState"] for item in participants}
    assert states == {"Alice": "active", "Bob": "left", "Carol": "active"}


async def test_seen_reaches_sender_and_readers_other_device(
    chat, alice, bob, alice_socket, connect_socket
):
    other_socket = await connect_socket(await sign_in_second_device(bob))
    message = await chat.send(alice)

    await mark_seen(bob, message)

    event = await alice_socket.wait_for_event("message:seen")
    assert (event["userId"], event["messageId"]) == (bob.id, message["id"])
    assert await other_socket.wait_for_event("message:seen") == event
    assert (await chat.get_detail(alice))["othersReadAt"] == event["seenAt"]


async def test_read_position_only_increases(chat, alice, bob):
    first, second = await chat.send_many(alice, 2)

    await mark_seen(bob, second)
    await mark_seen(bob, first)

    assert (await chat.get_detail(bob))["lastReadMessageId"] == second["id"]


async def test_read_position_that_waits_for_a_later_one_changes_nothing(
    chat, alice, bob, run_behind_statement
):
    first, second = await chat.send_many(alice, 2)
    read_second = update(Membership).values(last_read_sequence=second["sequenceNumber"])

    await run_behind_statement(read_second, mark_seen(bob, first))

    assert (await chat.get_detail(bob))["lastReadSequence"] == second["sequenceNumber"]


async def test_seen_skips_member_whose_messages_were_read_before(
    group, alice, bob, carol, alice_socket
):
    await mark_seen(bob, await group.send(alice))

    await mark_seen(bob, await group.send(carol))

    await alice_socket.flush_events()
    assert len(alice_socket.list_events("message:seen")) == 1


async def test_message_after_removal_cannot_be_marked_seen(group, alice, bob, bob_socket):
    await group.remove_member(alice, bob)
    message = await group.send(alice)

    result = await bob_socket.call(
        "message:seen", {"conversationId": group.id, "messageId": message["id"]}
    )

    assert result["error"]["code"] == "not_found"


async def test_block_hides_read_position(chat, alice, bob, alice_socket):
    message = await chat.send(alice)
    await block_user(bob, alice)

    await mark_seen(bob, message)

    await alice_socket.flush_events()
    assert alice_socket.list_events("message:seen") == []
    assert (await chat.get_detail(alice))["othersReadSequence"] == 0


async def test_timed_mute_ends(chat, alice, time_machine):
    muted = await chat.update_settings(alice, mute="eightHours")

    advance_clock(time_machine, timedelta(hours=8))

    assert muted["muted"] is True
    assert datetime.fromisoformat(muted["mutedUntil"]) <= datetime.now(UTC)
    assert (await chat.get_detail(alice))["muted"] is False


async def test_mute_always_has_no_end(chat, alice):
    detail = await chat.update_settings(alice, mute="always")

    assert (detail["muted"], detail["mutedUntil"]) == (True, None)


async def test_settings_update_keeps_absent_fields(chat, alice):
    pinned = await chat.update_settings(alice, isPinned=True)

    detail = await chat.update_settings(alice, isArchived=True)

    assert pinned["pinnedAt"] is not None
    assert (detail["pinnedAt"], detail["isArchived"]) == (pinned["pinnedAt"], True)


async def test_settings_are_private(chat, alice, bob):
    expected_detail = await chat.get_detail(bob)

    await chat.update_settings(alice, mute="always", isPinned=True, isArchived=True)

    assert await chat.get_detail(bob) == expected_detail
