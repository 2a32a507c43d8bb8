from datetime import timedelta

from dev.chat_client import add_reaction
from tests.support.accounts import advance_clock, read_error
from tests.support.chats import delete_message, edit_message, get_message
from tests.support.users import block_user


async def request_reaction(user, message, emoji):
    return await user.put(f"/messages/{message['id']}/reaction", json={"emoji": emoji})


async def pin_message(user, message):
    return await user.put(f"/messages/{message['id']}/pin")


async def test_reaction_replaces_previous_one(chat, alice, bob, alice_socket):
    message = await chat.send(alice)

    await add_reaction(bob, message, "👍")
    await add_reaction(bob, message, "❤️")

    event = await alice_socket.wait_for_event("message:updated", 2)
    assert event["reactions"] == [{"userId": bob.id, "emoji": "❤️"}]


async def test_reaction_can_be_removed(chat, alice, bob):
    message = await chat.send(alice)
    await add_reaction(bob, message, "👍")

    await bob.delete(f"/messages/{message['id']}/reaction")

    assert (await get_message(alice, message))["reactions"] == []


async def test_reaction_is_hidden_between_blocked_members(group, alice, bob, carol, bob_socket):
    message = await group.send(alice)
    await block_user(carol, bob)

    await add_reaction(carol, message, "👍")

    assert (await bob_socket.wait_for_event("message:updated"))["reactions"] == []
    assert (await get_message(bob, message))["reactions"] == []
    assert len((await get_message(alice, message))["reactions"]) == 1


async def test_blocked_peer_cannot_react(chat, alice, bob):
    message = await chat.send(alice)
    await block_user(alice, bob)

    assert read_error(await request_reaction(bob, message, "👍")) == (403, "cannot_message_user")


async def test_member_reacts_in_admins_only_group(group, alice, bob):
    await group.update(alice, onlyAdminsSend=True)
    message = await group.send(alice)

    assert (await request_reaction(bob, message, "👍")).status_code == 200


async def test_reaction_to_deleted_message_is_refused(chat, alice, bob):
    message = await chat.send(alice)
    await delete_message(alice, message)

    assert read_error(await request_reaction(bob, message, "👍")) == (409, "message_deleted")


async def test_outsider_cannot_react(chat, alice, carol):
    assert (await request_reaction(carol, await chat.send(alice), "👍")).status_code == 404


async def test_edit_is_marked_and_keeps_position(chat, alice, bob_socket):
    message = await chat.send(alice)

    await edit_message(alice, message, "Corrected")

    event = await bob_socket.wait_for_event("message:updated")
    assert (event["body"], event["sequenceNumber"], event["changeSequence"]) == ("Corrected", 1, 2)
    assert event["editedAt"] is not None


async def test_edit_without_difference_is_not_marked(chat, alice):
    message = await chat.send(alice)

    assert (await edit_message(alice, message, message["body"])).json() == message


async def test_edit_replaces_mentions(group, alice, bob, carol):
    message = await group.send(alice, "@Bob", mentionedUserIds=[bob.id])

    response = await edit_message(alice, message, "@Carol", mentionedUserIds=[carol.id])

    assert response.json()["mentionedUserIds"] == [carol.id]


async def test_edit_is_refused_after_window(chat, alice, time_machine):
    message = await chat.send(alice)
    advance_clock(time_machine, timedelta(hours=1, seconds=1))

    assert read_error(await edit_message(alice, message, "Late")) == (403, "change_window_expired")


async def test_owner_cannot_edit_members_message(group, alice, bob):
    message = await group.send(bob)

    assert read_error(await edit_message(alice, message, "Forged")) == (403, "not_allowed")


async def test_location_cannot_be_edited(chat, alice):
    message = await chat.send(alice, None, kind="location", lat=1, lng=2)

    assert read_error(await edit_message(alice, message, "Text")) == (403, "not_allowed")


async def test_pinned_messages_are_listed_by_latest_pin(chat, alice, bob):
    first, second, unpinned, deleted = await chat.send_many(alice, 4)
    for message in (second, first, unpinned, deleted):
        await pin_message(bob, message)

    await alice.delete(f"/messages/{unpinned['id']}/pin")
    await delete_message(alice, deleted)

    pinned = await alice.list_items(f"{chat.url}/pinned-messages")
    assert [message["id"] for message in pinned] == [first["id"], second["id"]]


async def test_only_admins_pin_in_group(group, alice, bob):
    message = await group.send(bob)

    assert read_error(await pin_message(bob, message)) == (403, "not_allowed")
    assert (await pin_message(alice, message)).json()["pinnedAt"] is not None
