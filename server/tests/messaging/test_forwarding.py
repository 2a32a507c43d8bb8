from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.chat_client import open_direct_conversation
from dev.uploads import upload_image
from kinloop.models.media import MediaObject
from tests.support.chats import Chat, delete_message, search_bodies
from tests.support.users import block_user


@pytest.fixture
async def target(bob, carol):
    return Chat(await open_direct_conversation(bob, carol))


@pytest.fixture
async def photo(chat, alice):
    return await chat.send(alice, "Sunrise", kind="image", mediaId=await upload_image(alice))


def build_forward(source, target):
    return {"id": str(uuid4()), "conversationId": target.id, "sourceMessageId": source["id"]}


async def count_media(database):
    return await database.scalar(select(func.count()).select_from(MediaObject))


async def test_forward_copies_content_without_context(chat, target, alice, bob, carol, bob_socket):
    quoted = await chat.send(bob)
    source = await chat.send(alice, "Answer", replyToId=quoted["id"], mentionedUserIds=[bob.id])

    copy = (await bob_socket.call("message:forward", build_forward(source, target)))["message"]

    assert (copy["senderId"], copy["isForwarded"]) == (bob.id, True)
    assert (copy["replyToId"], copy["mentionedUserIds"]) == (None, [])
    assert await search_bodies(carol, "answer") == ["Answer"]


async def test_copy_outlives_original(photo, target, alice, carol, bob_socket):
    content = (await alice.get(f"/media/{photo['mediaId']}/content")).content
    copy = (await bob_socket.call("message:forward", build_forward(photo, target)))["message"]

    await delete_message(alice, photo)

    assert (await carol.get(f"/media/{copy['mediaId']}/content")).content == content


async def test_repeated_forward_returns_copy_after_source_is_deleted(
    photo, target, alice, bob_socket
):
    payload = build_forward(photo, target)
    first = await bob_socket.call("message:forward", payload)
    await delete_message(alice, photo)

    assert await bob_socket.call("message:forward", payload) == first


async def test_unreadable_source_is_refused(photo, target, carol, connect_socket):
    socket = await connect_socket(carol)

    result = await socket.call("message:forward", build_forward(photo, target))

    assert result["error"]["code"] == "source_unavailable"


@pytest.mark.parametrize("scope", ["me", "everyone"])
async def test_deleted_source_is_refused(chat, target, bob, bob_socket, scope):
    source = await chat.send(bob)
    await delete_message(bob, source, scope)

    result = await bob_socket.call("message:forward", build_forward(source, target))

    assert result["error"]["code"] == "source_unavailable"


async def test_refused_forward_leaves_no_media(photo, target, bob, carol, bob_socket, database):
    await block_user(carol, bob)

    result = await bob_socket.call("message:forward", build_forward(photo, target))

    assert result["error"]["code"] == "cannot_message_user"
    assert await count_media(database) == 1
