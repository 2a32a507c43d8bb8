import asyncio
from uuid import UUID

import pytest

from dev.api_client import create_friendship, send_friend_request
from dev.posts import create_comment, create_post, like_post
from dev.stories import create_story, view_story
from kinloop.services.blocks import BlockService
from tests.support.locks import wait_for_lock_waiters
from tests.support.users import block_user, update_privacy


async def test_block_removes_friendship(alice, bob):
    await create_friendship(alice, bob)

    await block_user(alice, bob)

    assert await bob.list_items("/friendships") == []


async def test_block_hides_profiles_in_both_directions(alice, bob):
    await block_user(alice, bob)

    assert (await alice.get(f"/users/{bob.id}")).status_code == 404
    assert (await bob.get(f"/users/{alice.id}")).status_code == 404


async def test_unblock_restores_no_friendship_or_request(alice, bob, carol):
    await create_friendship(alice, bob)
    await send_friend_request(carol, alice)

    for user in (bob, carol):
        await block_user(alice, user)
        await alice.delete(f"/blocks/{user.id}")

    assert await alice.list_items("/friendships") == []


async def test_repeated_block_lists_user_once(alice, bob):
    await block_user(alice, bob)
    await block_user(alice, bob)

    assert [item["displayName"] for item in await alice.list_items("/blocks")] == ["Bob"]


async def test_blocked_list_hides_name_that_blocker_never_saw(alice, bob):
    await update_privacy(bob, profileVis="friends")

    await block_user(alice, bob)

    assert [item["displayName"] for item in await alice.list_items("/blocks")] == ["@bob"]


async def test_block_tells_other_device_to_fetch_again(alice, bob, connect_socket):
    socket = await connect_socket(bob)

    await block_user(alice, bob)

    assert await socket.wait_for_event("user:updated") == {"id": alice.id}


async def test_blocked_list_has_fields_of_block(alice, bob):
    await block_user(alice, bob)

    [item] = await alice.list_items("/blocks")

    assert (item["blockerId"], item["blockedId"]) == (alice.id, bob.id)


async def comment_on_post(author, reader):
    await create_comment(reader, await create_post(author))


async def like_new_post(author, reader):
    await like_post(reader, await create_post(author))


async def view_new_story(author, reader):
    await view_story(reader, await create_story(author, "everyone"))


@pytest.mark.parametrize("respond", [comment_on_post, like_new_post, view_new_story])
async def test_blocked_list_keeps_name_and_hides_handle_of_private_responder(alice, bob, respond):
    await update_privacy(alice, timelineVis="everyone", storiesVis="everyone")
    await update_privacy(bob, profileVis="onlyMe")
    await respond(alice, bob)

    await block_user(alice, bob)

    [item] = await alice.list_items("/blocks")
    assert (item["displayName"], item["handle"]) == ("Bob", None)


async def test_send_that_overlaps_block_is_refused(
    chat, alice, bob, connect_socket, runtime, database
):
    socket = await connect_socket(bob)

    async with runtime.open_unit_of_work() as work:
        await BlockService(work).block_user(UUID(bob.id), actor_id=UUID(alice.id))
        send = asyncio.create_task(chat.get_send_error(socket))
        await wait_for_lock_waiters(database)

    assert (await send)["code"] == "cannot_message_user"
