from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, insert

from dev.chat_client import open_direct_conversation
from dev.stories import create_story
from dev.uploads import create_upload, upload_image, upload_media
from kinloop.models.sessions import DeviceSession
from kinloop.models.stickers import Purchase, PurchaseState
from tests.support.accounts import advance_clock, request_deletion
from tests.support.chats import Chat, get_message
from tests.support.stickers import get_pack, import_packs, write_pack, write_premium_pack
from tests.support.users import block_user, suspend_user, update_privacy


async def get_first_sticker(user, title):
    pack = await get_pack(user, title)
    return (await user.get(f"/sticker-packs/{pack['id']}")).json()["stickers"][0]


async def test_block_refuses_both_directions(chat, alice, bob, alice_socket, bob_socket):
    await block_user(alice, bob)

    errors = [await chat.get_send_error(socket) for socket in (alice_socket, bob_socket)]

    assert [(error["message"], error["retryable"]) for error in errors] == [
        ("You can't message this user", False)
    ] * 2


async def test_peer_pending_deletion_is_unavailable(chat, bob, alice_socket):
    await request_deletion(bob)

    assert (await chat.get_send_error(alice_socket))["code"] == "cannot_message_user"


async def test_outsider_cannot_send(chat, carol, connect_socket):
    assert (await chat.get_send_error(await connect_socket(carol)))["code"] == "not_found"


async def test_suspended_user_cannot_send_on_open_socket(chat, alice, alice_socket, database):
    await suspend_user(database, alice)

    assert (await chat.get_send_error(alice_socket))["code"] == "unauthorized"


async def test_revoked_session_cannot_send_on_open_socket(chat, alice, alice_socket, database):
    await database.execute(delete(DeviceSession).where(DeviceSession.user_id == UUID(alice.id)))

    assert (await chat.get_send_error(alice_socket))["code"] == "unauthorized"


async def test_removed_member_cannot_send(group, alice, bob, bob_socket):
    await group.remove_member(alice, bob)

    assert (await group.get_send_error(bob_socket))["code"] == "not_member"


async def test_admins_only_group_refuses_member(group, alice, bob_socket):
    await group.update(alice, onlyAdminsSend=True)

    assert (await group.get_send_error(bob_socket))["code"] == "admins_only"


async def test_reply_to_other_conversation_is_refused(chat, alice, carol, alice_socket):
    quoted = await Chat(await open_direct_conversation(alice, carol)).send(alice)

    error = await chat.get_send_error(alice_socket, replyToId=quoted["id"])

    assert (error["code"], error["field"]) == ("reply_unavailable", "replyToId")


async def test_photo_carries_its_media(chat, alice, bob):
    media_id = await upload_image(alice)

    message = await chat.send(alice, "Caption", kind="image", mediaId=media_id)

    assert message["media"] == (await bob.get(f"/media/{media_id}")).json()
    assert await get_message(bob, message) == message


async def test_media_of_another_user_is_refused(chat, bob, alice_socket):
    error = await chat.get_send_error(alice_socket, kind="image", mediaId=await upload_image(bob))

    assert error["code"] == "media_unavailable"


async def test_media_of_another_kind_is_refused(chat, alice, alice_socket):
    media = await upload_media(alice, "file", b"not a photo", fileName="notes.txt")

    error = await chat.get_send_error(alice_socket, kind="image", mediaId=media["id"])

    assert error["code"] == "media_unavailable"


async def test_unfinished_upload_is_refused(chat, alice, alice_socket):
    upload = await create_upload(alice, "image", 100)

    error = await chat.get_send_error(alice_socket, kind="image", mediaId=upload["id"])

    assert error["code"] == "media_unavailable"


async def test_location_at_zero_keeps_coordinates(chat, alice, bob):
    message = await chat.send(alice, None, kind="location", lat=0, lng=-179.123456789)

    stored = await get_message(bob, message)
    assert (stored["lat"], stored["lng"]) == (0, -179.123456789)


async def test_sticker_of_free_pack_is_sent_without_adding_the_pack(
    chat, alice, bob, settings, tmp_path
):
    write_pack(tmp_path, "plain")
    await import_packs(settings, tmp_path)
    sticker = await get_first_sticker(alice, "Plain")

    message = await chat.send(alice, None, kind="sticker", stickerId=sticker["id"])

    assert message["sticker"]["imageUrl"] == f"/stickers/{sticker['id']}/image"
    assert await get_message(bob, message) == message


async def test_sticker_of_bought_pack_is_sent(chat, alice, database, settings, tmp_path):
    write_premium_pack(tmp_path)
    await import_packs(settings, tmp_path)
    sticker = await get_first_sticker(alice, "Gold")
    purchase = {"user_id": alice.id, "pack_id": sticker["packId"], "store_receipt_id": "1000"}
    await database.execute(insert(Purchase).values(**purchase, state=PurchaseState.VERIFIED))

    message = await chat.send(alice, None, kind="sticker", stickerId=sticker["id"])

    assert message["stickerId"] == sticker["id"]


async def test_sticker_of_unbought_pack_is_refused(chat, alice, alice_socket, settings, tmp_path):
    write_premium_pack(tmp_path)
    await import_packs(settings, tmp_path)
    sticker = await get_first_sticker(alice, "Gold")

    error = await chat.get_send_error(alice_socket, None, kind="sticker", stickerId=sticker["id"])

    assert error["code"] == "sticker_not_owned"


async def test_reply_to_peers_story_is_sent(chat, alice, bob):
    story = await create_story(bob)

    message = await chat.send(alice, storyId=story["id"])

    assert message["storyId"] == story["id"]


async def test_reply_to_hidden_story_is_refused(chat, bob, alice_socket):
    story = await create_story(bob)
    await update_privacy(bob, storiesVis="onlyMe")

    error = await chat.get_send_error(alice_socket, storyId=story["id"])

    assert error["code"] == "story_unavailable"


async def test_reply_to_expired_story_is_refused(chat, bob, connect_socket, alice, time_machine):
    story = await create_story(bob)
    advance_clock(time_machine, timedelta(hours=24))

    error = await chat.get_send_error(await connect_socket(alice), storyId=story["id"])

    assert error["code"] == "story_unavailable"


async def test_reply_to_story_in_group_is_refused(group, bob, alice_socket):
    story = await create_story(bob)

    error = await group.get_send_error(alice_socket, storyId=story["id"])

    assert error["code"] == "story_unavailable"


async def test_mentions_keep_only_current_members(group, alice, bob, create_user):
    outsider = await create_user()

    message = await group.send(alice, mentionedUserIds=[outsider.id, bob.id, bob.id])

    assert message["mentionedUserIds"] == [bob.id]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"body": " \n "}, "body"),
        ({"body": "x" * 4001}, "body"),
        ({"body": "a\x00b"}, "body"),
        ({"id": "1"}, "id"),
        ({"kind": "system"}, "kind"),
        ({"kind": "image"}, "mediaId"),
        ({"mediaId": str(UUID(int=1))}, "mediaId"),
        ({"kind": "location", "lat": 1}, "lng"),
        ({"kind": "location", "lat": 91, "lng": 0}, "lat"),
    ],
)
async def test_invalid_send_names_field(alice_socket, fields, expected_field):
    error = await Chat(str(uuid4())).get_send_error(alice_socket, **fields)

    assert (error["code"], error["field"]) == ("invalid_input", expected_field)


async def test_longest_message_counts_graphemes(chat, alice):
    body = "👨‍👩‍👧‍👦" * 4000

    assert (await chat.send(alice, body))["body"] == body
