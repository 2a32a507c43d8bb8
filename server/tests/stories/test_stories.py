from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, text

from dev.api_client import create_friendship, read_json
from dev.stories import create_story, view_story
from dev.uploads import upload_image, upload_media
from kinloop.models.media import MediaObject
from kinloop.models.stories import Story
from tests.support.jobs import run_named_job
from tests.support.media_files import create_video
from tests.support.users import block_user, update_privacy


@pytest.fixture
async def story(alice, bob):
    """A story by Alice, whose friend is Bob."""
    await create_friendship(alice, bob)
    return await create_story(alice)


def add_to_creation_time(story, **duration):
    return datetime.fromisoformat(story["createdAt"]) + timedelta(**duration)


async def list_story_ids(viewer, path="/stories"):
    return [item["id"] for item in await viewer.list_items(path)]


async def test_story_is_visible_at_23_hours_59_minutes(story, bob, time_machine):
    time_machine.move_to(add_to_creation_time(story, hours=23, minutes=59), tick=False)

    assert await list_story_ids(bob) == [story["id"]]


async def test_story_is_gone_for_both_at_24_hours(story, alice, bob, time_machine):
    time_machine.move_to(add_to_creation_time(story, hours=24), tick=False)

    assert await list_story_ids(alice) == []
    assert await list_story_ids(bob) == []


async def test_media_is_refused_at_24_hours(story, bob, time_machine):
    time_machine.move_to(add_to_creation_time(story, hours=24), tick=False)

    response = await bob.get(f"/media/{story['mediaId']}/content")

    assert response.status_code == 404


async def test_job_deletes_file_of_expired_story(story, runtime, database, time_machine):
    storage_key = await database.scalar(select(MediaObject.storage_key))
    path = runtime.adapters.media_storage.get_content_path(storage_key)
    assert path.exists()
    time_machine.move_to(add_to_creation_time(story, hours=24))

    await run_named_job(runtime, "delete_expired_stories")

    assert not path.exists()


async def test_job_keeps_current_story(story, bob, runtime):
    await run_named_job(runtime, "delete_expired_stories")

    assert await list_story_ids(bob) == [story["id"]]


@pytest.mark.parametrize(
    ("audience", "setting", "expected_count"),
    [("everyone", "everyone", 1), ("friends", "everyone", 0), ("everyone", "friends", 0)],
)
async def test_stranger_needs_both_audience_and_setting(
    alice, carol, audience, setting, expected_count
):
    await update_privacy(alice, storiesVis=setting)
    await create_story(alice, audience)

    assert len(await list_story_ids(carol, f"/users/{alice.id}/stories")) == expected_count


async def test_stories_bar_omits_public_story_of_stranger(alice, carol):
    await update_privacy(alice, storiesVis="everyone")
    await create_story(alice, "everyone")

    assert await list_story_ids(carol) == []


async def test_new_story_reaches_friend_as_event(alice, bob, connect_socket):
    await create_friendship(alice, bob)
    socket = await connect_socket(bob)

    story = await create_story(alice)

    assert await socket.wait_for_event("story:new") == {"id": story["id"], "authorId": alice.id}


async def test_repeated_request_returns_stored_story(story, alice):
    request = {"mediaId": story["mediaId"], "audience": "friends"}

    response = await alice.post("/stories", json=request)

    assert response.json()["id"] == story["id"]


async def test_media_of_another_user_is_refused(alice, bob):
    request = {"mediaId": await upload_image(bob), "audience": "friends"}

    response = await alice.post("/stories", json=request)

    assert response.json()["code"] == "media_unavailable"


async def test_video_over_30_seconds_is_refused(alice):
    media = await upload_media(alice, "video", create_video(seconds=32))

    response = await alice.post("/stories", json={"mediaId": media["id"], "audience": "friends"})

    assert response.json()["code"] == "story_too_long"


async def test_later_view_keeps_reaction(story, alice, bob):
    await view_story(bob, story, "🔥")
    await view_story(bob, story)

    views = await alice.list_items(f"/stories/{story['id']}/views")

    assert [(view["viewerId"], view["reaction"]) for view in views] == [(bob.id, "🔥")]


async def test_reaction_must_be_one_emoji(story, bob):
    response = await bob.put(f"/stories/{story['id']}/view", json={"reaction": "nice"})

    assert (response.status_code, response.json()["field"]) == (422, "reaction")


async def test_view_count_is_reported_to_author_only(story, alice, bob):
    await view_story(alice, story)
    await view_story(bob, story)

    assert [item["viewCount"] for item in await alice.list_items("/stories")] == [1]
    assert [item["viewCount"] for item in await bob.list_items("/stories")] == [None]


async def test_viewer_cannot_list_views(story, bob):
    response = await bob.get(f"/stories/{story['id']}/views")

    assert response.status_code == 403


async def test_block_hides_earlier_view(story, alice, bob):
    await view_story(bob, story, "🔥")

    await block_user(bob, alice)

    assert await alice.list_items(f"/stories/{story['id']}/views") == []


async def test_viewer_cannot_delete_story(story, bob):
    response = await bob.delete(f"/stories/{story['id']}")

    assert response.status_code == 403


async def test_deletion_removes_media_for_author_too(story, alice):
    await alice.delete(f"/stories/{story['id']}")

    response = await alice.get(f"/media/{story['mediaId']}/content")

    assert response.status_code == 404


async def test_overlapping_repeats_publish_one_story(alice, run_behind_statement):
    request = {"mediaId": await upload_image(alice), "audience": "friends"}

    await run_behind_statement(
        text("LOCK TABLE stories IN SHARE MODE"),
        alice.post("/stories", json=request),
        alice.post("/stories", json=request),
    )

    assert len(await list_story_ids(alice)) == 1


async def test_repeated_request_applies_its_narrower_audience(alice, carol):
    await update_privacy(alice, storiesVis="everyone")
    story = await create_story(alice, "everyone")

    request = {"mediaId": story["mediaId"], "audience": "friends"}
    read_json(await alice.post("/stories", json=request))

    assert (await carol.get(f"/stories/{story['id']}")).status_code == 404


async def test_overlapping_deletions_do_not_deadlock(alice, story, run_behind_statement):
    path = f"/stories/{story['id']}"

    responses = await run_behind_statement(
        select(Story).with_for_update(), alice.delete(path), alice.delete(path)
    )

    assert [response.status_code for response in responses] == [204, 404]


async def test_list_omits_story_that_is_deleted_during_request(bob, story, run_behind_statement):
    statement = text("DO $$ BEGIN LOCK TABLE media_objects; DELETE FROM media_objects; END $$")

    [story_ids] = await run_behind_statement(statement, list_story_ids(bob))

    assert story_ids == []
