from datetime import timedelta

import pytest

from dev.api_client import create_friendship, read_json, send_friend_request
from dev.posts import create_comment, create_post, like_post
from dev.stories import create_story, view_story
from dev.uploads import upload_image
from kinloop.clock import get_current_time
from kinloop.services.activities import ActivityService
from tests.support.push_relay import update_preferences
from tests.support.users import block_user, suspend_user


@pytest.fixture
async def post(alice, bob):
    """Alice's post. Bob is her friend, and her inbox is empty."""
    await create_friendship(alice, bob)
    return await create_post(alice, "Summit")


async def get_unread_count(user):
    return read_json(await user.get("/activities/unread-count"))["unreadCount"]


async def assert_inbox_is_empty(user):
    assert (await user.list_items("/activities"), await get_unread_count(user)) == ([], 0)


async def test_inbox_lists_every_type_newest_first(alice, bob, carol, post):
    story = await create_story(alice)
    await create_comment(bob, post, "Nice")
    await like_post(bob, post)
    await view_story(bob, story, "👏")
    friendship_id = await send_friend_request(carol, alice)

    items = await alice.list_items("/activities")

    assert [(row["type"], row["actor"]["id"], row["targetId"], row["text"]) for row in items] == [
        ("friendRequest", carol.id, friendship_id, None),
        ("storyReaction", bob.id, story["id"], "👏"),
        ("like", bob.id, post["id"], "Summit"),
        ("comment", bob.id, post["id"], "Nice"),
    ]


@pytest.mark.usefixtures("post")
async def test_entry_names_first_photo_of_post(alice, bob):
    media_ids = [await upload_image(alice), await upload_image(alice)]
    await like_post(bob, await create_post(alice, mediaIds=media_ids))

    [item] = await alice.list_items("/activities")

    assert item["mediaId"] == media_ids[0]


async def test_inbox_ignores_push_preferences(alice, bob, post):
    await update_preferences(alice, comments=False)

    await create_comment(bob, post)

    assert await get_unread_count(alice) == 1


async def test_new_entry_publishes_event(alice, bob, post, connect_socket):
    socket = await connect_socket(alice)

    await like_post(bob, post)

    assert await socket.wait_for_event("activity:updated") == {"id": alice.id}


async def test_marking_read_leaves_newer_entries_unread(alice, bob, post):
    for text in ["First", "Second", "Third"]:
        await create_comment(bob, post, text)
    second = (await alice.list_items("/activities"))[1]

    response = await alice.put(f"/activities/{second['id']}/read")

    assert read_json(response) == {"unreadCount": 1}
    assert [row["isRead"] for row in await alice.list_items("/activities")] == [False, True, True]


async def test_other_user_cannot_mark_entry_read(alice, bob, post):
    await like_post(bob, post)
    [item] = await alice.list_items("/activities")

    response = await bob.put(f"/activities/{item['id']}/read")

    assert response.status_code == 404


async def test_own_actions_are_not_listed(alice, post):
    await like_post(alice, post)
    await create_comment(alice, post)

    await assert_inbox_is_empty(alice)


async def test_undone_like_and_deleted_comment_disappear(alice, bob, post):
    await like_post(bob, post)
    comment = await create_comment(bob, post)

    read_json(await bob.delete(f"/posts/{post['id']}/like"))
    read_json(await bob.delete(f"/comments/{comment['id']}"))

    await assert_inbox_is_empty(alice)


async def test_entries_of_deleted_post_disappear(alice, bob, post):
    await like_post(bob, post)
    await create_comment(bob, post)

    read_json(await alice.delete(f"/posts/{post['id']}"))

    await assert_inbox_is_empty(alice)


@pytest.mark.usefixtures("post")
async def test_reaction_to_expired_story_disappears(alice, bob, time_machine):
    await view_story(bob, await create_story(alice), "👏")

    time_machine.move_to(get_current_time() + timedelta(hours=24, seconds=1))

    await assert_inbox_is_empty(alice)


async def test_entries_of_blocked_user_disappear(alice, bob, post):
    await like_post(bob, post)

    await block_user(alice, bob)

    await assert_inbox_is_empty(alice)


async def test_entries_of_suspended_user_disappear(alice, bob, post, database):
    await create_comment(bob, post)

    await suspend_user(database, bob)

    await assert_inbox_is_empty(alice)


async def test_cancelled_request_disappears(alice, bob):
    friendship_id = await send_friend_request(bob, alice)

    read_json(await bob.delete(f"/friendships/{friendship_id}"))

    await assert_inbox_is_empty(alice)


async def test_declined_request_disappears(alice, bob):
    friendship_id = await send_friend_request(bob, alice)

    read_json(await alice.post(f"/friendships/{friendship_id}/decline"))

    await assert_inbox_is_empty(alice)


async def test_accepted_request_stays_listed(alice, bob):
    await create_friendship(bob, alice)

    [item] = await alice.list_items("/activities")

    assert item["friendshipState"] == "accepted"


async def test_query_count_does_not_grow_with_inbox(alice, bob, post, executed_statements):
    async def count_statements():
        await create_comment(bob, post)
        executed_statements.clear()
        await alice.list_items("/activities")
        return len(executed_statements)

    assert await count_statements() == await count_statements()


async def test_job_deletes_entries_after_retention_period(alice, bob, post, runtime, time_machine):
    await like_post(bob, post)
    start_time = get_current_time()

    time_machine.move_to(start_time + timedelta(days=91))
    async with runtime.open_unit_of_work() as work:
        await ActivityService(work).delete_old_activities()
    time_machine.move_to(start_time)

    await assert_inbox_is_empty(alice)
