import asyncio
from datetime import timedelta

from sqlalchemy import delete

from dev.api_client import create_friendship, read_json, send_friend_request
from kinloop.clock import get_current_time
from kinloop.models.friendships import Friendship
from tests.support.users import block_user, suspend_user, update_privacy


async def create_declined_request(requester, addressee):
    friendship_id = await send_friend_request(requester, addressee)
    read_json(await addressee.post(f"/friendships/{friendship_id}/decline"))
    return friendship_id


async def list_user_ids(user, filter_name):
    items = await user.list_items("/friendships", filter=filter_name)
    return [item["user"]["id"] for item in items]


async def test_request_appears_in_inbox_of_addressee(alice, bob):
    await send_friend_request(alice, bob)

    assert await list_user_ids(bob, "received") == [alice.id]


async def test_request_arrives_as_event(alice, bob, connect_socket):
    socket = await connect_socket(bob)

    friendship_id = await send_friend_request(alice, bob)

    assert await socket.wait_for_event("friendship:updated") == {"id": friendship_id}


async def test_accepted_request_lists_both_as_friends(alice, bob):
    await create_friendship(alice, bob)

    assert await list_user_ids(alice, "friends") == [bob.id]
    assert await list_user_ids(bob, "friends") == [alice.id]


async def test_requester_cannot_accept_own_request(alice, bob):
    friendship_id = await send_friend_request(alice, bob)

    response = await alice.post(f"/friendships/{friendship_id}/accept")

    assert response.status_code == 403


async def test_third_user_cannot_delete_friendship(alice, bob, carol):
    friendship_id = await create_friendship(alice, bob)

    response = await carol.delete(f"/friendships/{friendship_id}")

    assert response.status_code == 404


async def test_repeated_request_returns_same_friendship(alice, bob):
    first_id = await send_friend_request(alice, bob)

    assert await send_friend_request(alice, bob) == first_id


async def test_concurrent_crossed_requests_become_one_friendship(alice, bob):
    await asyncio.gather(send_friend_request(alice, bob), send_friend_request(bob, alice))

    assert [item["state"] for item in await alice.list_items("/friendships")] == ["accepted"]


async def test_declined_request_stays_pending_for_requester(alice, bob):
    await create_declined_request(alice, bob)

    assert [item["state"] for item in await alice.list_items("/friendships")] == ["pending"]
    assert await bob.list_items("/friendships") == []


async def test_decline_sends_no_event_to_requester(alice, bob, connect_socket):
    friendship_id = await send_friend_request(alice, bob)
    socket = await connect_socket(alice)

    await bob.post(f"/friendships/{friendship_id}/decline")

    await socket.flush_events()
    assert socket.list_events("friendship:updated") == []


async def test_cancel_and_repeat_does_not_bypass_decline_cooldown(alice, bob):
    friendship_id = await create_declined_request(alice, bob)

    await alice.delete(f"/friendships/{friendship_id}")
    await send_friend_request(alice, bob)

    assert await list_user_ids(alice, "sent") == [bob.id]
    assert await list_user_ids(bob, "received") == []


async def test_request_reaches_addressee_seven_days_after_decline(alice, bob, time_machine):
    await create_declined_request(alice, bob)
    time_machine.move_to(get_current_time() + timedelta(days=7, seconds=1))

    await send_friend_request(alice, bob)

    assert await list_user_ids(bob, "received") == [alice.id]


async def test_cancelled_request_does_not_cross_with_later_request(alice, bob):
    friendship_id = await create_declined_request(alice, bob)
    await alice.delete(f"/friendships/{friendship_id}")

    await send_friend_request(bob, alice)

    assert await list_user_ids(alice, "received") == [bob.id]


async def test_unfriend_removes_friendship_for_both(alice, bob):
    friendship_id = await create_friendship(alice, bob)

    await bob.delete(f"/friendships/{friendship_id}")

    assert await alice.list_items("/friendships") == []


async def test_request_to_blocker_is_not_found(alice, bob):
    await block_user(bob, alice)

    response = await alice.post("/friendships", json={"addresseeId": bob.id})

    assert response.status_code == 404


async def test_sent_request_hides_name_of_friends_only_profile(alice, bob):
    await update_privacy(bob, profileVis="friends")

    await send_friend_request(alice, bob)

    [friendship] = await alice.list_items("/friendships")
    assert friendship["user"]["displayName"] == "@bob"


async def test_list_omits_suspended_friend(alice, bob, database):
    await create_friendship(alice, bob)

    await suspend_user(database, bob)

    assert await alice.list_items("/friendships") == []


async def test_pages_cover_every_friendship_once(alice, create_user):
    created_ids = [await send_friend_request(await create_user(), alice) for _ in range(3)]

    first_page = read_json(await alice.get("/friendships", params={"limit": 2}))
    second_items = await alice.list_items("/friendships", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_items] == created_ids[::-1]


async def test_query_count_is_independent_of_list_length(alice, create_user, executed_statements):
    for _ in range(5):
        await create_friendship(alice, await create_user())
    statement_counts = []

    for limit in (1, 5):
        executed_statements.clear()
        await alice.list_items("/friendships", limit=limit)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]


async def test_block_and_unblock_do_not_bypass_decline_cooldown(alice, bob):
    await create_declined_request(alice, bob)
    await block_user(alice, bob)
    read_json(await alice.delete(f"/blocks/{bob.id}"))

    await send_friend_request(alice, bob)

    assert await list_user_ids(bob, "received") == []


async def test_block_cancels_declined_request(alice, bob):
    await create_declined_request(alice, bob)

    await block_user(alice, bob)
    read_json(await alice.delete(f"/blocks/{bob.id}"))

    assert await list_user_ids(alice, "sent") == []


async def test_request_does_not_cross_with_that_of_suspended_user(alice, bob, database):
    await send_friend_request(bob, alice)
    await suspend_user(database, bob)

    response = await alice.post("/friendships", json={"addresseeId": bob.id})

    assert response.status_code == 404


async def test_request_does_not_cross_with_one_that_is_being_cancelled(
    alice, bob, run_behind_statement
):
    await send_friend_request(bob, alice)

    await run_behind_statement(delete(Friendship), send_friend_request(alice, bob))

    assert await list_user_ids(bob, "received") == [alice.id]
