from uuid import UUID

import pytest
from sqlalchemy import delete, update

from dev.api_client import send_friend_request
from dev.chat_client import add_reaction, mark_seen, open_direct_conversation
from dev.uploads import upload_image
from kinloop.models.messages import Message
from tests.support.accounts import request_deletion
from tests.support.chats import Chat, delete_message, edit_message, list_bodies
from tests.support.users import block_user, suspend_user, update_privacy


async def test_offline_user_gets_120_messages_and_older_deletion(chat, alice, bob):
    older = await chat.send(alice, "Older")
    sent = await chat.send_many(alice, 120)
    tombstone = (await delete_message(alice, older)).json()

    first = await chat.get_changes(bob, older["changeSequence"])
    second = await chat.get_changes(bob, first["changeSequence"])

    assert first["items"] + second["items"] == [*sent, tombstone]
    assert (second["hasMore"], second["nextCursor"], second["changeSequence"]) == (
        False,
        "122",
        122,
    )


async def test_empty_last_page_carries_counter(chat, alice, bob):
    await chat.send_many(alice, 2)

    page = await chat.get_changes(bob, 2)

    assert (page["items"], page["changeSequence"]) == ([], 2)


async def test_changes_include_reaction_edit_and_pin(chat, alice, bob):
    pinned, edited, reacted, _ = await chat.send_many(alice, 4)

    await add_reaction(alice, reacted, "👍")
    await edit_message(alice, edited, "Edited")
    await alice.put(f"/messages/{pinned['id']}/pin")

    assert list_bodies(await chat.get_changes(bob, 4)) == ["2", "Edited", "0"]


async def test_console_deletion_reaches_devices_without_content(chat, alice, bob, database):
    message = await chat.send(alice, "Offensive")
    await add_reaction(bob, message, "😮")

    await database.execute(update(Message).values(deleted_for_all=True))

    (tombstone,) = (await chat.get_changes(bob, 2))["items"]
    assert (tombstone["deletedForAll"], tombstone["body"], tombstone["reactions"]) == (
        True,
        None,
        [],
    )


async def test_console_row_deletion_invalidates_cache(chat, alice, bob, database):
    message = await chat.send(alice)

    await database.execute(delete(Message).where(Message.id == UUID(message["id"])))

    assert (await chat.get_sync_state(bob))["cacheVersion"] == 1


async def test_removed_member_gets_deletion_but_no_new_message(group, alice, bob):
    message = await group.send(alice)
    await group.remove_member(alice, bob)
    cursor = (await group.get_sync_state(bob))["changeSequence"]

    await group.send(alice, "Later")
    tombstone = (await delete_message(alice, message)).json()

    assert (await group.get_changes(bob, cursor))["items"] == [tombstone]
    assert (await group.get_sync_state(bob))["changeSequence"] == tombstone["changeSequence"]


async def test_conversation_carries_its_sync_state(chat, alice, bob):
    await chat.send(alice)

    state = await chat.get_sync_state(bob)

    assert state.items() <= (await chat.get_detail(bob)).items()


async def change_avatar(user):
    await user.patch("/account", json={"avatarMediaId": await upload_image(user)})


async def end_friendship(user):
    (friendship,) = await user.list_items("/friendships")
    await user.delete(f"/friendships/{friendship['id']}")


CHANGES = {
    "peer's name": lambda _chat, _viewer, peer, _message: peer.patch(
        "/account", json={"displayName": "Robert"}
    ),
    "peer's avatar": lambda _chat, _viewer, peer, _message: change_avatar(peer),
    "peer's privacy": lambda _chat, _viewer, peer, _message: update_privacy(
        peer, profileVis="onlyMe"
    ),
    "peer's deletion": lambda _chat, _viewer, peer, _message: request_deletion(peer),
    "peer's read position": lambda _chat, _viewer, peer, message: mark_seen(peer, message),
    "own read position": lambda _chat, viewer, _peer, message: mark_seen(viewer, message),
    "friendship": lambda _chat, _viewer, peer, _message: end_friendship(peer),
    "block": lambda _chat, viewer, peer, _message: block_user(peer, viewer),
    "mute": lambda chat, viewer, _peer, _message: chat.update_settings(viewer, mute="oneWeek"),
    "pin": lambda chat, viewer, _peer, _message: chat.update_settings(viewer, isPinned=True),
    "archive": lambda chat, viewer, _peer, _message: chat.update_settings(viewer, isArchived=True),
}


@pytest.mark.parametrize("change_name", CHANGES)
async def test_sync_state_reveals_change(chat, alice, bob, change_name):
    message = await chat.send(alice)
    previous_state = await chat.get_sync_state(alice)

    await CHANGES[change_name](chat, alice, bob, message)

    assert await chat.get_sync_state(alice) != previous_state


async def test_fingerprint_reveals_suspension_of_hidden_peer(alice, bob, database):
    chat = Chat(await open_direct_conversation(alice, bob))
    await update_privacy(bob, profileVis="onlyMe")
    previous_state = await chat.get_sync_state(alice)

    await suspend_user(database, bob)

    assert (await chat.get_sync_state(alice))["fingerprint"] != previous_state["fingerprint"]


async def test_fingerprint_reveals_own_block_of_unavailable_peer(chat, alice, bob):
    await block_user(bob, alice)
    previous_state = await chat.get_sync_state(alice)

    await block_user(alice, bob)

    assert (await chat.get_sync_state(alice))["fingerprint"] != previous_state["fingerprint"]


async def test_sync_state_does_not_reveal_declined_request(alice, bob):
    chat = Chat(await open_direct_conversation(alice, bob))
    friendship_id = await send_friend_request(alice, bob)
    previous_state = await chat.get_sync_state(alice)

    await bob.post(f"/friendships/{friendship_id}/decline")

    assert await chat.get_sync_state(alice) == previous_state


async def test_changes_accept_next_cursor_as_every_list_does(chat, alice, bob):
    await chat.send_many(alice, 3)
    first_page = await chat.get_changes(bob, limit=2)

    second_page = await chat.get_changes(bob, limit=2, cursor=first_page["nextCursor"])

    assert (list_bodies(second_page), second_page["hasMore"]) == (["2"], False)
