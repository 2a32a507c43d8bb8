from dev.api_client import create_friendship, send_friend_request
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
