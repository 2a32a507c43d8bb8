from datetime import timedelta
from uuid import uuid4

import pytest

from dev.chat_client import mark_seen, send_message
from dev.uploads import upload_image
from kinloop.clock import get_current_time
from tests.support.chats import delete_message
from tests.support.groups import create_group
from tests.support.push_relay import update_preferences
from tests.support.users import block_user, sign_in_second_device, suspend_user


async def test_direct_message_notifies_recipient(alice, bob, chat, register_device):
    device = await register_device(bob)

    message = await chat.send(alice, "Lunch?")

    assert await device.list_payloads() == [
        {
            "id": message["id"],
            "recipientId": bob.id,
            "type": "message",
            "actorId": alice.id,
            "targetId": chat.id,
            "title": "Alice",
            "text": "Lunch?",
        }
    ]


async def test_message_notifies_every_device_of_recipient(alice, bob, chat, register_device):
    devices = [await register_device(bob), await register_device(await sign_in_second_device(bob))]

    await chat.send(alice)

    assert [await device.list_texts() for device in devices] == [["Hello"], ["Hello"]]


async def test_own_message_does_not_notify(alice, chat, register_device):
    device = await register_device(await sign_in_second_device(alice))

    await chat.send(alice)

    assert await device.list_payloads() == []


async def test_repeated_message_id_notifies_once(alice, bob, chat, register_device):
    device = await register_device(bob)
    message_id = str(uuid4())

    await chat.send(alice, id=message_id)
    await chat.send(alice, id=message_id)

    assert await device.list_texts() == ["Hello"]


async def test_photo_is_described_with_caption(alice, bob, chat, register_device):
    device = await register_device(bob)

    await chat.send(alice, "The view", kind="image", mediaId=await upload_image(alice))

    assert await device.list_texts() == ["📷 Photo · The view"]


async def test_disabled_preference_stops_message_push(alice, bob, chat, register_device):
    device = await register_device(bob)
    await update_preferences(bob, dm=False)

    await chat.send(alice)

    assert await device.list_payloads() == []


@pytest.mark.parametrize(("elapsed_hours", "expected_texts"), [(7, []), (9, ["Hello"])])
async def test_mute_stops_pushes_until_it_ends(
    alice, bob, chat, register_device, time_machine, elapsed_hours, expected_texts
):
    device = await register_device(bob)
    await chat.update_settings(bob, mute="eightHours")
    time_machine.move_to(get_current_time() + timedelta(hours=elapsed_hours))

    await chat.send(alice)

    assert await device.list_texts() == expected_texts


async def test_suspended_recipient_is_not_notified(alice, bob, register_device, database):
    group = await create_group(alice, [bob])
    device = await register_device(bob)
    await suspend_user(database, bob)

    await send_message(alice, group.id, "Hello")

    assert await device.list_payloads() == []


async def test_group_message_names_group_and_sender(alice, bob, register_device):
    group = await create_group(alice, [bob], name="Hikers")
    device = await register_device(bob)

    await send_message(alice, group.id, "Hello")

    [payload] = await device.list_payloads()
    assert (payload["title"], payload["text"]) == ("Hikers", "Alice: Hello")


@pytest.mark.parametrize("is_blocker_sending", [True, False])
async def test_block_stops_group_push(alice, bob, carol, register_device, is_blocker_sending):
    group = await create_group(alice, [bob, carol])
    sender, recipient = (bob, carol) if is_blocker_sending else (carol, bob)
    device = await register_device(recipient)
    await block_user(bob, carol)

    await send_message(sender, group.id, "Hello")

    assert await device.list_payloads() == []


async def test_removed_member_is_not_notified(alice, bob, register_device):
    group = await create_group(alice, [bob])
    device = await register_device(bob)
    await group.remove_member(alice, bob)

    await send_message(alice, group.id, "Hello")

    assert await device.list_payloads() == []


async def test_deletion_cancels_notification_of_muted_chat(alice, bob, chat, register_device):
    device = await register_device(bob)
    message = await chat.send(alice)
    await device.list_payloads()
    await chat.update_settings(bob, mute="eightHours")

    await delete_message(alice, message)

    cancellation = (await device.list_payloads())[-1]
    assert cancellation == {"cancelledId": message["id"], "recipientId": bob.id}


async def test_deletion_replaces_unread_ios_alert(alice, bob, chat, register_device):
    device = await register_device(bob, "ios")
    message = await chat.send(alice)
    await device.list_payloads()

    await delete_message(alice, message)

    alert, replacement = await device.list_notifications()
    assert replacement["collapse_id"] == alert["collapse_id"]
    assert replacement["message"] == "This message was deleted"


async def test_deletion_of_read_message_is_silent_on_ios(alice, bob, chat, register_device):
    device = await register_device(bob, "ios")
    message = await chat.send(alice)
    await mark_seen(bob, message)

    await delete_message(alice, message)

    assert (await device.list_notifications())[-1]["push_type"] == "background"


async def test_message_deleted_while_queued_is_not_sent(alice, bob, chat, register_device, relay):
    device = await register_device(bob)
    relay.is_responding.clear()
    await chat.send(alice, "First")
    await relay.has_request.wait()

    await delete_message(alice, await chat.send(alice, "Second"))
    relay.is_responding.set()

    assert await device.list_texts() == ["First"]


async def test_stalled_relay_delays_no_message(
    alice, bob, chat, register_device, relay, connect_socket
):
    await register_device(bob)
    socket = await connect_socket(bob)
    relay.is_responding.clear()
    await chat.send(alice, "First")
    await relay.has_request.wait()

    await chat.send(alice, "Second")

    assert (await socket.wait_for_event("message:new", 2))["body"] == "Second"
    assert relay.notifications == []
    relay.is_responding.set()
