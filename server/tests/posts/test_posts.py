import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.api_client import create_friendship, read_json
from dev.link_previews import SAMPLE_PAGE, SAMPLE_PAGE_URL
from dev.posts import create_comment, create_post
from dev.uploads import upload_image, upload_media
from kinloop.models.media import MediaObject
from kinloop.models.posts import Comment, Post
from tests.support.media_files import list_stored_files
from tests.support.posts import get_post, list_texts


async def test_post_keeps_order_of_photos(alice):
    media_ids = [await upload_image(alice) for _ in range(4)]

    post = await create_post(alice, "", mediaIds=media_ids)

    assert [photo["id"] for photo in (await get_post(alice, post))["photos"]] == media_ids


async def test_text_limit_counts_user_perceived_characters(alice):
    text = "👨‍👩‍👧" * 2000

    assert (await create_post(alice, text))["text"] == text


@pytest.mark.parametrize(
    ("request_body", "expected_field"),
    [
        ({"text": " \n"}, "text"),
        ({"text": "a" * 2001}, "text"),
        ({"mediaIds": [str(uuid4()) for _ in range(5)]}, "mediaIds"),
        ({"mediaIds": [str(uuid4())]}, "mediaIds"),
        ({"linkUrl": "javascript:alert(1)"}, "linkUrl"),
        ({"linkUrl": "not a link"}, "linkUrl"),
        ({"linkUrl": "recipes"}, "linkUrl"),
        ({"linkUrl": "alice@example.org"}, "linkUrl"),
    ],
)
async def test_invalid_post_names_field(alice, request_body, expected_field):
    response = await alice.post("/posts", json=request_body)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_photo_of_other_user_is_refused(alice, bob):
    response = await alice.post("/posts", json={"mediaIds": [await upload_image(bob)]})

    assert response.status_code == 422


async def test_file_is_refused_as_photo(alice):
    file = await upload_media(alice, "file", b"notes", fileName="notes.txt")

    assert (await alice.post("/posts", json={"mediaIds": [file["id"]]})).status_code == 422


async def test_repeated_post_id_creates_one_post(alice):
    fields = {"id": str(uuid4()), "mediaIds": [await upload_image(alice)]}

    await asyncio.gather(*(create_post(alice, "Once", **fields) for _ in range(3)))

    assert await list_texts(alice, "/feed") == ["Once"]


async def test_post_id_of_other_user_is_refused(alice, bob):
    post = await create_post(alice)

    assert (await bob.post("/posts", json={"id": post["id"], "text": "Hi"})).status_code == 409


async def test_repeated_request_does_not_restore_deleted_post(alice):
    post = await create_post(alice)
    read_json(await alice.delete(f"/posts/{post['id']}"))

    await alice.post("/posts", json={"id": post["id"], "text": post["text"]})

    assert await list_texts(alice, "/feed") == []


async def test_deleted_post_leaves_no_text(alice, database):
    post = await create_post(alice, linkUrl=SAMPLE_PAGE_URL)
    await create_comment(alice, post)

    read_json(await alice.delete(f"/posts/{post['id']}"))

    text = func.concat(Post.text, Post.link_url, Post.link_title, Post.link_description)
    assert await database.scalar(select(text)) == ""
    assert await database.scalar(select(Comment)) is None


async def test_deleted_post_leaves_no_media(alice, database, settings):
    expected_files = list_stored_files(settings.media_directory)
    post = await create_post(alice, mediaIds=[await upload_image(alice)], linkUrl=SAMPLE_PAGE_URL)

    read_json(await alice.delete(f"/posts/{post['id']}"))

    assert await database.scalar(select(MediaObject)) is None
    assert list_stored_files(settings.media_directory) == expected_files


async def test_deletion_arrives_as_event(alice, bob, connect_socket):
    await create_friendship(alice, bob)
    post = await create_post(alice)
    socket = await connect_socket(bob)

    read_json(await alice.delete(f"/posts/{post['id']}"))

    assert await socket.wait_for_event("post:deleted") == {"id": post["id"]}


async def test_friend_cannot_delete_post(alice, bob):
    await create_friendship(alice, bob)
    post = await create_post(alice)

    assert (await bob.delete(f"/posts/{post['id']}")).status_code == 403


@pytest.mark.parametrize(
    ("typed_url", "expected_url"),
    [
        ("example.org/a", "https://example.org/a"),
        (" HTTP://Example.org/A_(b) ", "http://example.org/A_(b)"),
        ("example.org:8080", "https://example.org:8080/"),
        ("example.org/?next=https://example.com", "https://example.org/?next=https://example.com"),
        ("bücher.example/é", "https://xn--bcher-kva.example/%C3%A9"),
    ],
)
async def test_link_is_accepted_as_typed(alice, typed_url, expected_url):
    preview = read_json(await alice.post("/link-previews", json={"url": typed_url}))

    assert preview["url"] == expected_url


async def test_reader_downloads_preview_image_from_server(alice, bob):
    await create_friendship(alice, bob)
    post = await create_post(alice, linkUrl=SAMPLE_PAGE_URL)

    preview = (await get_post(bob, post))["linkPreview"]

    assert preview["title"] == SAMPLE_PAGE.title
    assert (await bob.get(f"/media/{preview['image']['id']}/content")).status_code == 200


async def test_unreadable_page_is_posted_as_plain_link(alice):
    post = await create_post(alice, "", linkUrl="example.org/unknown")

    assert (post["linkUrl"], post["linkPreview"]["title"]) == ("https://example.org/unknown", None)


async def test_invalid_preview_image_is_dropped(alice, start_server):
    fetcher = AsyncMock()
    fetcher.fetch_preview.return_value = replace(SAMPLE_PAGE, image=b"not an image")
    author = replace(alice, server=await start_server({"link_preview_fetcher": fetcher}))

    preview = (await create_post(author, linkUrl=SAMPLE_PAGE_URL))["linkPreview"]

    assert (preview["title"], preview["image"]) == (SAMPLE_PAGE.title, None)
