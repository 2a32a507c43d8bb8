from datetime import timedelta

from sqlalchemy import select

from dev.chat_client import mark_seen
from dev.uploads import upload_image
from kinloop.models.messages import Message
from tests.support.accounts import advance_clock, read_error, request_deletion
from tests.support.chats import delete_message, get_message, list_bodies
from tests.support.jobs import run_named_job


async def test_deletion_for_everyone_publishes_tombstone(chat, alice, bob_socket):
    message = await chat.send(alice)

    await delete_message(alice, message)

    event = await bob_socket.wait_for_event("message:deleted")
    assert (event["id"], event["deletedForAll"], event["body"]) == (message["id"], True, None)


async def test_deletion_for_everyone_empties_row(chat, alice, database):
    message = await chat.send(alice, "Home", kind="location", lat=1, lng=2)

    await delete_message(alice, message)

    columns = select(Message.body, Message.search_vector, Message.lat, Message.lng)
    assert (await database.execute(columns)).one() == (None, None, None, None)


async def test_deletion_for_everyone_deletes_media(chat, alice):
    media_id = await upload_image(alice)
    message = await chat.send(alice, kind="image", mediaId=media_id)

    await delete_message(alice, message)

    assert (await alice.get(f"/media/{media_id}/content")).status_code == 404


async def test_deleted_last_message_is_placeholder_in_list(chat, alice, bob):
    await chat.send(alice, "Earlier")
    tombstone = (await delete_message(alice, await chat.send(alice))).json()

    (conversation,) = await bob.list_items("/conversations")

    assert conversation["lastMessage"] == tombstone


async def test_repeated_deletion_changes_nothing(chat, alice):
    message = await chat.send(alice)

    first = await delete_message(alice, message)
    second = await delete_message(alice, message)

    assert first.json() == second.json()


async def test_deletion_succeeds_just_inside_window(chat, alice, time_machine):
    message = await chat.send(alice)
    advance_clock(time_machine, timedelta(minutes=58))

    assert (await delete_message(alice, message)).status_code == 200


async def test_deletion_is_refused_after_window(chat, alice, time_machine):
    message = await chat.send(alice)
    advance_clock(time_machine, timedelta(hours=1, seconds=1))

    assert read_error(await delete_message(alice, message)) == (403, "change_window_expired")


async def test_peer_cannot_delete_for_everyone(chat, alice, bob):
    message = await chat.send(alice)

    assert read_error(await delete_message(bob, message)) == (403, "not_allowed")


async def test_admin_deletes_old_message_of_another(group, alice, bob, time_machine):
    message = await group.send(alice)
    await group.set_role(alice, bob, "admin")
    advance_clock(time_machine, timedelta(days=2))

    assert (await delete_message(bob, message)).json()["deletedForAll"] is True


async def test_removed_admin_cannot_delete(group, alice, bob):
    message = await group.send(alice)
    await group.set_role(alice, bob, "admin")
    await group.remove_member(alice, bob)

    assert read_error(await delete_message(bob, message)) == (403, "not_member")


async def test_system_message_cannot_be_deleted_for_everyone(group, alice):
    system_message = (await group.get_history(alice))["items"][0]

    assert read_error(await delete_message(alice, system_message)) == (403, "not_allowed")


async def test_deletion_for_me_affects_only_caller(chat, alice, bob):
    _, message = await chat.send_many(alice, 2)

    await delete_message(bob, message, "me")

    assert list_bodies(await chat.get_history(bob)) == ["0"]
    assert (await chat.get_detail(bob))["lastMessage"]["body"] == "0"
    assert list_bodies(await chat.get_history(alice)) == ["1", "0"]


async def test_hidden_message_stays_tombstone_after_edit(chat, alice, bob, bob_socket):
    message = await chat.send(alice)
    await delete_message(bob, message, "me")

    await alice.patch(f"/messages/{message['id']}", json={"body": "Edited"})

    tombstone = await bob_socket.wait_for_event("message:deleted", 2)
    assert (tombstone["isHidden"], tombstone["body"]) == (True, None)
    assert await get_message(bob, message) == tombstone
    assert (await chat.get_changes(bob))["items"] == [tombstone]


async def test_unread_message_of_erased_sender_can_be_read(chat, alice, bob, runtime, time_machine):
    message = await chat.send(alice)
    await request_deletion(alice)
    advance_clock(time_machine, timedelta(days=31))
    await run_named_job(runtime, "erase_due_accounts")

    await mark_seen(bob, message)

    detail = await chat.get_detail(bob)
    assert (detail["unreadCount"], detail["peer"]["isDeleted"]) == (0, True)
    assert (detail["lastMessage"]["senderName"], detail["lastMessage"]["body"]) == (None, "Hello")
