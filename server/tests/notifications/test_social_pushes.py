from datetime import timedelta

import pytest

from dev.api_client import read_json, send_friend_request
from dev.posts import create_comment, create_post, like_post
from dev.stories import create_story, view_story
from kinloop.clock import get_current_time
from tests.support.push_relay import update_preferences
from tests.support.users import update_privacy

pytestmark = pytest.mark.usefixtures("friendship")


async def comment_on_post(recipient, friend, _stranger):
    await create_comment(friend, await create_post(recipient), "Nice {view}")


async def like_new_post(recipient, friend, _stranger):
    await like_post(friend, await create_post(recipient))


async def react_to_story(recipient, friend, _stranger):
    await view_story(friend, await create_story(recipient), "👏")


async def publish_story(_recipient, friend, _stranger):
    await create_story(friend)


async def request_friendship(recipient, _friend, stranger):
    await send_friend_request(stranger, recipient)


ACTIONS = [
    (comment_on_post, "comments", "Commented on your post: Nice {view}"),
    (like_new_post, "reactions", "Liked your post"),
    (react_to_story, "reactions", "Reacted 👏 to your story"),
    (publish_story, "stories", "Added a story"),
    (request_friendship, "dm", "Sent you a friend request"),
]


@pytest.mark.parametrize(("run_action", "preference", "expected_text"), ACTIONS)
async def test_action_notifies_when_only_its_preference_is_on(
    alice, bob, carol, register_device, run_action, preference, expected_text
):
    device = await register_device(alice)
    names = ["dm", "comments", "reactions", "stories"]
    await update_preferences(alice, **{name: name == preference for name in names})

    await run_action(alice, bob, carol)

    assert await device.list_texts() == [expected_text]


@pytest.mark.parametrize(("run_action", "preference"), [action[:2] for action in ACTIONS])
async def test_disabled_preference_stops_push(
    alice, bob, carol, register_device, run_action, preference
):
    device = await register_device(alice)
    await update_preferences(alice, **{preference: False})

    await run_action(alice, bob, carol)

    assert await device.list_payloads() == []


async def test_own_comment_does_not_notify(alice, register_device):
    device = await register_device(alice)

    await create_comment(alice, await create_post(alice))

    assert await device.list_payloads() == []


async def test_public_story_does_not_notify_stranger(alice, carol, register_device):
    device = await register_device(carol)
    await update_privacy(alice, storiesVis="everyone")

    await create_story(alice, "everyone")

    assert await device.list_payloads() == []


async def test_hidden_story_does_not_notify_friend(alice, bob, register_device):
    device = await register_device(bob)
    await update_privacy(alice, storiesVis="onlyMe")

    await create_story(alice)

    assert await device.list_payloads() == []


async def test_repeated_like_notifies_once(alice, bob, register_device):
    device = await register_device(alice)
    post = await create_post(alice)
    await like_post(bob, post)
    await device.list_payloads()

    read_json(await bob.delete(f"/posts/{post['id']}/like"))
    await like_post(bob, post)

    assert await device.list_texts() == ["Liked your post"]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 2)])
async def test_repeated_friend_request_notifies_once_a_day(
    alice, carol, register_device, time_machine, elapsed_hours, expected_count
):
    device = await register_device(alice)
    friendship_id = await send_friend_request(carol, alice)
    await device.list_payloads()
    read_json(await carol.delete(f"/friendships/{friendship_id}"))
    time_machine.move_to(get_current_time() + timedelta(hours=elapsed_hours))

    await send_friend_request(carol, alice)

    assert len(await device.list_payloads()) == expected_count


async def test_deleting_comment_cancels_its_notification(alice, bob, register_device):
    device = await register_device(alice)
    comment = await create_comment(bob, await create_post(alice))
    [notification] = await device.list_payloads()

    read_json(await bob.delete(f"/comments/{comment['id']}"))

    assert (await device.list_payloads())[-1]["cancelledId"] == notification["id"]


async def test_deleting_post_cancels_notification_of_its_comment(alice, bob, register_device):
    device = await register_device(alice)
    post = await create_post(alice)
    await create_comment(bob, post)
    [notification] = await device.list_payloads()

    read_json(await alice.delete(f"/posts/{post['id']}"))

    assert (await device.list_payloads())[-1].get("cancelledId") == notification["id"]


async def test_deleting_story_cancels_its_notification(alice, bob, register_device):
    device = await register_device(alice)
    story = await create_story(bob)
    [notification] = await device.list_payloads()

    read_json(await bob.delete(f"/stories/{story['id']}"))

    assert (await device.list_payloads())[-1].get("cancelledId") == notification["id"]
