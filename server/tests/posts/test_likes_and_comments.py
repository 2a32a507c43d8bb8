import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from dev.api_client import create_friendship, read_json
from dev.posts import create_comment, create_post, like_post
from kinloop.models.posts import Comment
from tests.support.posts import get_post, list_texts
from tests.support.users import block_user, suspend_user


@pytest.fixture
async def post(alice, bob, carol):
    """A post by alice, whose friends are bob and carol."""
    await create_friendship(alice, bob)
    await create_friendship(alice, carol)
    return await create_post(alice)


async def list_comment_texts(viewer, post):
    return await list_texts(viewer, f"/posts/{post['id']}/comments")


async def list_liker_ids(viewer, post):
    return [user["id"] for user in await viewer.list_items(f"/posts/{post['id']}/likes")]


async def test_repeated_like_counts_once(bob, post):
    await like_post(bob, post)

    liked = await like_post(bob, post)

    assert (liked["likeCount"], liked["isLiked"]) == (1, True)


async def test_unlike_removes_only_own_like(bob, carol, post):
    await like_post(bob, post)
    await like_post(carol, post)

    unliked = read_json(await bob.delete(f"/posts/{post['id']}/like"))

    assert (unliked["likeCount"], unliked["isLiked"]) == (1, False)


async def test_likers_are_listed_newest_first(alice, bob, carol, post):
    await like_post(bob, post)
    await like_post(carol, post)

    assert await list_liker_ids(alice, post) == [carol.id, bob.id]


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_block_hides_like_and_comment_from_lists_and_counts(
    bob, carol, post, is_viewer_blocker
):
    await like_post(carol, post)
    await create_comment(carol, post)

    await block_user(*((bob, carol) if is_viewer_blocker else (carol, bob)))

    viewed = await get_post(bob, post)
    assert (viewed["likeCount"], viewed["commentCount"]) == (0, 0)
    assert await list_liker_ids(bob, post) == []
    assert await list_comment_texts(bob, post) == []


async def test_comment_of_suspended_user_is_hidden(alice, bob, post, database):
    await create_comment(bob, post)

    await suspend_user(database, bob)

    assert await list_comment_texts(alice, post) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "like"),
        ("DELETE", "like"),
        ("GET", "likes"),
        ("GET", "comments"),
        ("POST", "comments"),
    ],
)
async def test_stranger_cannot_reach_likes_or_comments(create_user, post, method, path):
    stranger = await create_user()

    response = await stranger.request(method, f"/posts/{post['id']}/{path}", json={"text": "Hi"})

    assert response.status_code == 404


async def test_comments_are_trimmed_and_listed_newest_first(alice, bob, carol, post):
    await create_comment(bob, post, " first\n")
    await create_comment(carol, post, "second")

    assert await list_comment_texts(alice, post) == ["second", "first"]


@pytest.mark.parametrize("text", [" \n", "a" * 501])
async def test_empty_or_long_comment_is_refused(bob, post, text):
    response = await bob.post(f"/posts/{post['id']}/comments", json={"text": text})

    assert (response.status_code, response.json()["field"]) == (422, "text")


async def test_repeated_comment_id_creates_one_comment(bob, post):
    comment_id = str(uuid4())

    await asyncio.gather(*(create_comment(bob, post, "Once", id=comment_id) for _ in range(3)))

    assert await list_comment_texts(bob, post) == ["Once"]


async def test_comment_id_of_other_user_is_refused(bob, carol, post):
    comment = await create_comment(bob, post)

    response = await carol.post(
        f"/posts/{post['id']}/comments", json={"id": comment["id"], "text": "Hi"}
    )

    assert response.status_code == 409


async def test_comment_arrives_as_event(alice, bob, post, connect_socket):
    socket = await connect_socket(alice)

    await create_comment(bob, post)

    assert await socket.wait_for_event("post:updated") == {"id": post["id"]}


async def test_deleted_comment_leaves_no_text(bob, post, database):
    comment = await create_comment(bob, post)

    read_json(await bob.delete(f"/comments/{comment['id']}"))

    assert await database.scalar(select(Comment.text)) == ""
    assert (await get_post(bob, post))["commentCount"] == 0


async def test_post_author_deletes_any_comment(alice, bob, post):
    comment = await create_comment(bob, post)

    read_json(await alice.delete(f"/comments/{comment['id']}"))

    assert await list_comment_texts(bob, post) == []


async def test_other_reader_cannot_delete_comment(bob, carol, post):
    comment = await create_comment(bob, post)

    assert (await carol.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_comment_author_deletes_it_after_losing_access(alice, bob, carol, post):
    comment = await create_comment(bob, post)
    await block_user(alice, bob)

    read_json(await bob.delete(f"/comments/{comment['id']}"))

    assert await list_comment_texts(carol, post) == []


async def test_comment_deletion_that_overlaps_post_deletion_is_not_found(
    bob, post, run_behind_statement
):
    comment = await create_comment(bob, post)

    [response] = await run_behind_statement(
        delete(Comment), bob.delete(f"/comments/{comment['id']}")
    )

    assert response.status_code == 404
