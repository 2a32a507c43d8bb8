from datetime import timedelta

from dev.api_client import create_friendship, read_json
from dev.posts import create_comment, create_post, like_post
from kinloop.clock import get_current_time
from tests.support.posts import list_texts
from tests.support.users import block_user, suspend_user, update_privacy


async def test_feed_lists_own_and_friends_posts_newest_first(alice, bob, carol):
    await create_friendship(alice, bob)
    await create_friendship(carol, alice)
    for author in (bob, alice, carol):
        await create_post(author, author.handle)

    assert await list_texts(alice, "/feed") == ["carol", "alice", "bob"]


async def test_feed_omits_public_post_of_stranger(alice, bob):
    await update_privacy(bob, timelineVis="everyone")
    await create_post(bob)

    assert await list_texts(alice, "/feed") == []


async def test_feed_omits_friend_with_private_timeline(alice, bob):
    await create_friendship(alice, bob)
    await create_post(bob)

    await update_privacy(bob, timelineVis="onlyMe")

    assert await list_texts(alice, "/feed") == []


async def test_feed_omits_suspended_friend(alice, bob, database):
    await create_friendship(alice, bob)
    await create_post(bob)

    await suspend_user(database, bob)

    assert await list_texts(alice, "/feed") == []


async def test_feed_loses_posts_of_blocker(alice, bob):
    await create_friendship(alice, bob)
    await create_post(alice)

    await block_user(alice, bob)

    assert await list_texts(bob, "/feed") == []


async def test_feed_page_has_twenty_posts(alice):
    for _ in range(21):
        await create_post(alice)

    assert len(await alice.list_items("/feed")) == 20


async def test_post_between_pages_causes_no_repeat_or_gap(alice, bob):
    await create_friendship(alice, bob)
    for index, author in enumerate([bob, alice, bob, bob, bob]):
        await create_post(author, str(index))
    first_page = read_json(await alice.get("/feed", params={"limit": 2}))

    await create_post(bob, "newer")

    assert await list_texts(alice, "/feed", cursor=first_page["nextCursor"]) == ["2", "1", "0"]


async def test_posts_with_equal_time_each_appear_once(alice, bob, time_machine):
    await create_friendship(alice, bob)
    time_machine.move_to(get_current_time() + timedelta(seconds=1), tick=False)
    post_ids = [(await create_post(author))["id"] for author in (alice, bob, alice, bob)]

    first_page = read_json(await alice.get("/feed", params={"limit": 2}))
    second_page = await alice.list_items("/feed", cursor=first_page["nextCursor"])

    assert sorted(post["id"] for post in first_page["items"] + second_page) == sorted(post_ids)


async def test_feed_query_count_is_independent_of_length(alice, bob, executed_statements):
    await create_friendship(alice, bob)
    await create_post(alice)
    executed_statements.clear()
    await alice.get("/feed")
    expected_count = len(executed_statements)
    for _ in range(3):
        post = await create_post(bob)
        await like_post(alice, post)
        await create_comment(alice, post)
    executed_statements.clear()

    await alice.get("/feed")

    assert len(executed_statements) == expected_count


async def test_timeline_lists_only_posts_of_its_owner(alice, bob):
    await create_friendship(alice, bob)
    await create_post(alice, "own")
    await create_post(bob, "friend")

    assert await list_texts(alice, f"/users/{bob.id}/posts") == ["friend"]


async def test_hidden_timeline_is_not_found(alice, bob):
    await create_post(bob)

    assert (await alice.get(f"/users/{bob.id}/posts")).status_code == 404


async def test_new_post_event_skips_friend_who_may_not_see_it(alice, bob, connect_socket):
    await create_friendship(alice, bob)
    socket = await connect_socket(bob)
    await update_privacy(alice, timelineVis="onlyMe")
    await create_post(alice, "private")
    await update_privacy(alice, timelineVis="friends")

    post = await create_post(alice, "shared")

    assert await socket.wait_for_event("post:new") == {"id": post["id"], "authorId": alice.id}
