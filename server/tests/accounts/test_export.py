import json
import random
import tracemalloc
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest

from dev.api_client import create_friendship, read_json
from dev.chat_client import open_direct_conversation, send_message
from dev.posts import create_comment, create_post
from dev.stories import create_story
from dev.uploads import upload_image, upload_media
from kinloop.repositories import exports
from kinloop.services.exports import ExportService


async def download_export(user):
    response = await user.get("/account/export")
    response.raise_for_status()
    return ZipFile(BytesIO(response.content))


async def read_export_file(user, name):
    return json.loads((await download_export(user)).read(name))


@pytest.fixture
async def conversation_id(alice, bob):
    await create_friendship(alice, bob)
    return await open_direct_conversation(alice, bob)


async def start_export(runtime, user):
    async with runtime.open_unit_of_work() as work:
        return await ExportService(work).export_account(UUID(user.id))


async def test_export_requires_sign_in(client):
    assert (await client.get("/account/export")).status_code == 401


async def test_export_of_new_account_has_valid_empty_lists(alice):
    archive = await download_export(alice)

    list_names = [name for name in archive.namelist() if name != "profile.json"]
    assert [json.loads(archive.read(name)) for name in list_names] == [[]] * 7


async def test_export_has_profile_and_settings(alice):
    profile = await read_export_file(alice, "profile.json")

    assert (profile["handle"], profile["email"]) == ("alice", alice.email)
    assert (profile["privacy"]["timelineVis"], profile["notifications"]["dm"]) == ("friends", True)


async def test_export_has_posts_with_photos_in_order(alice):
    media_ids = [await upload_image(alice), await upload_image(alice)]
    await create_post(alice, 'Sommet "été" 🏔', mediaIds=media_ids)

    [post] = await read_export_file(alice, "posts.json")

    assert (post["text"], post["mediaIds"]) == ('Sommet "été" 🏔', media_ids)


async def test_export_has_comments_on_others_posts(alice, bob, conversation_id):
    await create_comment(alice, await create_post(bob), "Lovely")

    assert [item["text"] for item in await read_export_file(alice, "comments.json")] == ["Lovely"]


async def test_export_has_stories(alice):
    story = await create_story(alice)

    assert [item["id"] for item in await read_export_file(alice, "stories.json")] == [story["id"]]


async def test_export_names_friends_and_chats(alice, conversation_id):
    archive = await download_export(alice)

    assert [item["displayName"] for item in json.loads(archive.read("friends.json"))] == ["Bob"]
    assert [item["name"] for item in json.loads(archive.read("chats.json"))] == ["Bob"]


async def test_export_has_every_message_across_batches(alice, conversation_id, monkeypatch):
    monkeypatch.setattr(exports, "BATCH_SIZE", 2)
    bodies = [f"Message {index}" for index in range(5)]
    for body in bodies:
        await send_message(alice, conversation_id, body)

    assert [item["body"] for item in await read_export_file(alice, "messages.json")] == bodies


async def test_export_has_nothing_that_others_wrote(alice, bob, conversation_id):
    media = await upload_media(bob, "file", b"foreign file")
    await send_message(bob, conversation_id, "foreign caption", kind="file", mediaId=media["id"])
    await create_comment(bob, await create_post(alice), "foreign comment")
    await create_post(bob, "foreign post")

    archive = await download_export(alice)

    assert [name for name in archive.namelist() if b"foreign" in archive.read(name)] == []


async def test_export_omits_deleted_content(alice, conversation_id):
    post = await create_post(alice, "removed post")
    read_json(await alice.delete(f"/posts/{post['id']}"))
    for scope in ("me", "everyone"):
        message = await send_message(alice, conversation_id, "removed message")
        read_json(await alice.delete(f"/messages/{message['id']}", params={"scope": scope}))

    archive = await download_export(alice)

    assert [name for name in archive.namelist() if b"removed" in archive.read(name)] == []


async def test_export_has_unchanged_files_under_safe_names(alice):
    content = random.Random(1).randbytes(600_000)
    media = await upload_media(alice, "file", content, fileName="メモ.gpx")

    archive = await download_export(alice)

    [entry] = json.loads(archive.read("media.json"))
    assert (entry["fileName"], entry["path"]) == ("メモ.gpx", f"media/{media['id']}.gpx")
    assert archive.read(entry["path"]) == content


async def test_export_does_not_hold_archive_in_memory(alice, runtime):
    file_bytes = 32 * 1024 * 1024
    await upload_media(alice, "file", random.Random(1).randbytes(file_bytes))
    chunks = await start_export(runtime, alice)

    tracemalloc.start()
    archive_bytes = sum([len(chunk) async for chunk in chunks])
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_bytes > file_bytes
    assert peak_bytes < file_bytes / 4


async def test_export_holds_no_connection_between_chunks(alice, runtime):
    await upload_image(alice)
    idle_count = runtime.engine.pool.checkedout()

    chunks = await start_export(runtime, alice)

    assert max([runtime.engine.pool.checkedout() async for _ in chunks]) <= idle_count
