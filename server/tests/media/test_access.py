"""Who downloads media, and when it is deleted. Uses are written to the database directly."""

from datetime import timedelta
from pathlib import Path
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from PIL import Image
from sqlalchemy import delete, text, update

from dev.api_client import create_friendship
from dev.link_previews import SAMPLE_PAGE_URL
from dev.uploads import create_upload, upload_image, upload_media
from kinloop.adapters.media_storage import MediaStorage
from kinloop.clock import get_current_time
from kinloop.models.base import Base
from kinloop.models.conversations import Conversation, ConversationType, Membership
from kinloop.models.media import MediaKind, MediaObject
from kinloop.models.messages import HiddenMessage, Message, MessageKind
from kinloop.models.posts import Post, PostPhoto
from kinloop.models.stories import Story, StoryAudience
from kinloop.models.users import User
from kinloop.services.media import MediaService, UnattachableMediaError
from kinloop.services.uploads import UploadService
from tests.support.accounts import advance_clock
from tests.support.jobs import run_named_job
from tests.support.media_files import encode_image, list_stored_files
from tests.support.users import block_user, update_privacy


@pytest.fixture
async def server(start_server, tmp_path):
    return await start_server(media_directory=tmp_path)


@pytest.fixture
async def media_id(alice, bob):
    """A photo of Alice, whose profile, timeline and stories only her friend Bob sees."""
    await create_friendship(alice, bob)
    await update_privacy(alice, profileVis="friends")
    return UUID(await upload_image(alice))


@pytest.fixture
def add_use(database, alice, bob, media_id):
    owner_id = UUID(alice.id)

    async def insert(row):
        database.add(row)
        await database.flush()
        return row

    async def insert_group(**columns):
        group = await insert(Conversation(type=ConversationType.GROUP, **columns))
        for user in [alice, bob]:
            await insert(Membership(conversation_id=group.id, user_id=UUID(user.id)))
        return group

    async def add(use):
        match use:
            case "avatar" | "background":
                statement = update(User).where(User.id == owner_id)
                return await database.execute(statement.values({f"{use}_media_id": media_id}))
            case "group photo":
                return await insert_group(photo_media_id=media_id)
            case "message":
                group = await insert_group(change_sequence=1)
                message = Message(conversation_id=group.id, sequence_number=1, change_sequence=1)
                message.sender_id, message.kind = owner_id, MessageKind.IMAGE
                message.media_id = media_id
                return await insert(message)
            case "story":
                story = Story(author_id=owner_id, media_id=media_id, audience=StoryAudience.FRIENDS)
                story.expires_at = get_current_time() + timedelta(hours=24)
                return await insert(story)
            case "post photo":
                post = await insert(Post(author_id=owner_id, text=""))
                return await insert(PostPhoto(post_id=post.id, position=0, media_id=media_id))
            case "link image":
                return await insert(Post(author_id=owner_id, text="", link_media_id=media_id))

    return add


PROFILE_USES = ["avatar", "background", "story", "post photo", "link image"]
USES = [*PROFILE_USES, "group photo", "message"]


async def is_reported_available(user, media_id):
    response = await user.post("/media/availability", json={"mediaIds": [str(media_id)]})
    return response.json()["unavailableIds"] == []


async def can_download(user, media_id):
    status_codes = {
        (await user.get(f"/media/{media_id}{suffix}")).status_code
        for suffix in ["", "/content", "/thumbnail"]
    }
    assert status_codes in [{200}, {404}]
    assert await is_reported_available(user, media_id) == (status_codes == {200})
    return status_codes == {200}


async def delete_unreferenced_media(runtime, media_id):
    async with runtime.open_unit_of_work() as work:
        await MediaService(work).delete_unreferenced_media([media_id])


async def test_download_needs_a_token(client, media_id):
    assert (await client.get(f"/media/{media_id}/content")).status_code == 401


async def test_availability_names_only_the_hidden_and_unknown_ids(alice, bob, media_id, add_use):
    await add_use("message")
    expected_ids = [await upload_image(alice), str(uuid4())]

    response = await bob.post(
        "/media/availability", json={"mediaIds": [str(media_id), *expected_ids]}
    )

    assert response.json() == {"unavailableIds": sorted(expected_ids)}


async def test_only_the_owner_downloads_unused_media(alice, bob, media_id):
    assert await can_download(alice, media_id)
    assert not await can_download(bob, media_id)


@pytest.mark.parametrize("use", USES)
async def test_only_viewers_of_a_use_download_its_media(bob, carol, media_id, add_use, use):
    await add_use(use)

    assert await can_download(bob, media_id)
    assert not await can_download(carol, media_id)


@pytest.mark.parametrize("use", PROFILE_USES)
async def test_block_ends_downloads(alice, bob, media_id, add_use, use):
    await update_privacy(alice, profileVis="everyone", timelineVis="everyone")
    await add_use(use)

    await block_user(alice, bob)

    assert not await can_download(bob, media_id)


REMOVALS = {
    "message": lambda: update(Message).values(deleted_for_all=True),
    "post photo": lambda: update(Post).values(deleted_at=get_current_time()),
    "link image": lambda: update(Post).values(deleted_at=get_current_time()),
    "story": lambda: delete(Story),
    "avatar": lambda: update(User).values(avatar_media_id=None),
    "background": lambda: update(User).values(background_media_id=None),
    "group photo": lambda: update(Conversation).values(photo_media_id=None),
}


@pytest.mark.parametrize("use", REMOVALS)
async def test_removed_content_ends_downloads(database, bob, media_id, add_use, use):
    await add_use(use)

    await database.execute(REMOVALS[use]())

    assert not await can_download(bob, media_id)


@pytest.mark.parametrize("use", REMOVALS)
async def test_removed_content_ends_downloads_of_uploader(database, alice, media_id, add_use, use):
    await add_use(use)

    await database.execute(REMOVALS[use]())

    assert not await can_download(alice, media_id)


async def test_removed_content_keeps_media_that_has_another_use(database, bob, media_id, add_use):
    await add_use("message")
    await add_use("avatar")

    await database.execute(REMOVALS["message"]())

    assert await can_download(bob, media_id)


async def test_removal_keeps_media_that_is_being_attached(
    runtime, alice, bob, media_id, add_use, run_behind_statement
):
    async def remove_story():
        async with runtime.engine.begin() as connection:
            await connection.execute(REMOVALS["story"]())

    await add_use("story")
    set_avatar = update(User).where(User.id == UUID(alice.id)).values(avatar_media_id=media_id)

    await run_behind_statement(set_avatar, remove_story())

    assert await can_download(bob, media_id)


async def test_view_lists_every_column_that_refers_to_media(database):
    view_columns = await database.execute(
        text(
            "SELECT table_name, column_name FROM information_schema.view_column_usage "
            "WHERE view_name = 'media_references'"
        )
    )

    assert set(view_columns) == {
        (table.name, key.parent.name)
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.references(MediaObject.__table__)
    }


async def test_message_deleted_for_me_ends_downloads(database, bob, media_id, add_use):
    message = await add_use("message")

    database.add(HiddenMessage(message_id=message.id, user_id=UUID(bob.id)))
    await database.flush()

    assert not await can_download(bob, media_id)


@pytest.mark.parametrize("use", ["message", "group photo"])
async def test_removed_member_downloads_nothing_later(database, bob, media_id, add_use, use):
    await add_use(use)

    await database.execute(update(Membership).values(left_sequence=0))

    assert not await can_download(bob, media_id)


async def test_expired_story_ends_downloads(bob, media_id, add_use, time_machine):
    story = await add_use("story")

    time_machine.move_to(story.expires_at)

    assert not await can_download(bob, media_id)


@pytest.mark.parametrize("use", USES)
async def test_job_keeps_media_in_use(runtime, alice, media_id, add_use, time_machine, use):
    await add_use(use)
    time_machine.move_to(get_current_time() + timedelta(days=2))

    await run_named_job(runtime, "delete_unused_media")

    assert await can_download(alice, media_id)


@pytest.mark.parametrize("use", REMOVALS)
async def test_job_deletes_the_files_of_removed_content(runtime, database, add_use, tmp_path, use):
    await add_use(use)
    await database.execute(REMOVALS[use]())

    await run_named_job(runtime, "delete_unused_media")

    assert list_stored_files(tmp_path) == []


@pytest.mark.parametrize(("age_hours", "status_code"), [(23, 200), (25, 404)])
async def test_job_deletes_an_abandoned_upload_after_a_day(
    runtime, alice, time_machine, age_hours, status_code
):
    target = await create_upload(alice, "file", 4)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    await run_named_job(runtime, "delete_unused_media")

    assert (await alice.get(f"/media/{target['id']}")).status_code == status_code


async def test_job_deletes_the_staging_files_of_a_killed_process(runtime, tmp_path, time_machine):
    runtime.adapters.media_storage.create_staging_area().source_path.write_bytes(b"partial")
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    await run_named_job(runtime, "delete_unused_media")

    assert list_stored_files(tmp_path) == []


async def test_job_skips_a_staging_area_that_ends_during_its_run(runtime, time_machine):
    storage = runtime.adapters.media_storage
    directories = [storage.create_staging_area().directory for _ in range(2)]
    directories[0].rmdir()
    advance_clock(time_machine, timedelta(hours=25))

    with patch.object(Path, "glob", return_value=directories):
        await run_named_job(runtime, "delete_unused_media")

    assert not directories[1].exists()


@pytest.fixture
async def copy_id(runtime, bob, media_id):
    """Bob's row on the file of `media_id`, as after a forward."""
    async with runtime.open_unit_of_work() as work:
        return (await MediaService(work).copy_media(media_id, owner_id=UUID(bob.id))).id


async def test_shared_file_is_kept_for_its_other_row(runtime, bob, media_id, copy_id):
    await delete_unreferenced_media(runtime, media_id)

    assert await can_download(bob, copy_id)


async def test_shared_file_is_deleted_with_its_last_row(runtime, media_id, copy_id, tmp_path):
    await delete_unreferenced_media(runtime, media_id)

    await delete_unreferenced_media(runtime, copy_id)

    assert list_stored_files(tmp_path) == []


async def test_rolled_back_deletion_keeps_the_files(runtime, alice, media_id):
    async with runtime.open_unit_of_work() as work:
        await MediaService(work).delete_unreferenced_media([media_id])
        await work.session.rollback()

    assert await can_download(alice, media_id)


@pytest.mark.parametrize("defect", ["other owner", "other kind", "no content"])
async def test_unsuitable_media_cannot_be_attached(runtime, alice, bob, defect):
    ids = {
        "other owner": await upload_image(bob),
        "other kind": (await upload_media(alice, "file", b"text"))["id"],
        "no content": (await create_upload(alice, "image", 4))["id"],
    }

    async with runtime.open_unit_of_work() as work:
        with pytest.raises(UnattachableMediaError):
            await MediaService(work).get_attachable_media(
                [UUID(ids[defect])], owner_id=UUID(alice.id), kinds={MediaKind.IMAGE}
            )


async def test_fetched_image_is_stored_for_its_owner(runtime, alice):
    content = encode_image(Image.new("RGB", (64, 48)), "PNG")

    async with runtime.open_unit_of_work() as work:
        media = await UploadService(work).store_image(content, owner_id=UUID(alice.id))

    assert await can_download(alice, media.id)


async def test_job_deletes_file_of_row_that_console_deleted(runtime, database, media_id, tmp_path):
    await database.execute(delete(MediaObject))

    await run_named_job(runtime, "delete_unused_media")

    assert list_stored_files(tmp_path) == []


async def test_job_repeats_failed_file_deletion(runtime, media_id, tmp_path):
    with patch.object(MediaStorage, "delete_files", side_effect=OSError):
        await delete_unreferenced_media(runtime, media_id)

    await run_named_job(runtime, "delete_unused_media")

    assert list_stored_files(tmp_path) == []


async def test_job_deletes_link_image_of_refused_post(alice, runtime, tmp_path, time_machine):
    await alice.post("/posts", json={"linkUrl": SAMPLE_PAGE_URL, "mediaIds": [str(uuid4())]})
    advance_clock(time_machine, timedelta(hours=25))

    await run_named_job(runtime, "delete_unused_media")

    assert list_stored_files(tmp_path) == []
