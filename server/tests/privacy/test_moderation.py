"""The statements that docs/privacy-and-moderation.md gives the moderator console."""

from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select, text

from dev.chat_client import open_direct_conversation, send_message
from dev.posts import create_comment, create_post
from dev.stories import create_story
from dev.uploads import upload_image
from kinloop.models.posts import Comment, Post
from tests.support.accounts import log_in
from tests.support.groups import create_group
from tests.support.users import suspend_user

pytestmark = pytest.mark.usefixtures("friendship")


@pytest.fixture
def run_statement(database):
    async def run(statement, row_id):
        await database.execute(text(statement), {"id": row_id})

    return run


async def test_suspension_hides_profile_and_posts(alice, bob, run_statement):
    await create_post(alice)

    await run_statement("UPDATE users SET status = 'suspended' WHERE id = :id", alice.id)

    assert (await bob.get(f"/users/{alice.id}")).status_code == 404
    assert await bob.list_items("/feed") == []


async def test_user_can_sign_in_after_suspension_is_lifted(alice, database, run_statement):
    await suspend_user(database, alice)

    await run_statement(
        "UPDATE users SET status = CASE WHEN deleted_at IS NULL THEN 'active' "
        "ELSE 'pendingDeletion' END WHERE id = :id",
        alice.id,
    )

    assert (await log_in(alice)).status_code == 200


async def test_removed_message_synchronizes_as_tombstone(alice, bob, run_statement):
    conversation_id = await open_direct_conversation(alice, bob)
    message = await send_message(alice, conversation_id, "Abuse")

    await run_statement("UPDATE messages SET deleted_for_all = true WHERE id = :id", message["id"])

    changes = await bob.list_items(
        f"/conversations/{conversation_id}/changes", afterChangeSequence=message["changeSequence"]
    )
    assert [(item["deletedForAll"], item["body"]) for item in changes] == [(True, None)]


async def test_removed_post_leaves_feed(alice, bob, run_statement):
    post = await create_post(alice)

    await run_statement("UPDATE posts SET deleted_at = now() WHERE id = :id", post["id"])

    assert await bob.list_items("/feed") == []


async def test_export_omits_photo_of_removed_post(alice, run_statement):
    media_id = await upload_image(alice)
    post = await create_post(alice, mediaIds=[media_id])

    await run_statement("UPDATE posts SET deleted_at = now() WHERE id = :id", post["id"])

    archive = ZipFile(BytesIO((await alice.get("/account/export")).content))
    assert [name for name in archive.namelist() if media_id in name] == []


async def test_removed_comment_leaves_post(alice, bob, run_statement):
    post = await create_post(bob)
    comment = await create_comment(alice, post)

    await run_statement("UPDATE comments SET deleted_at = now() WHERE id = :id", comment["id"])

    assert await bob.list_items(f"/posts/{post['id']}/comments") == []


async def test_removed_story_is_hidden_with_its_media(alice, bob, run_statement):
    story = await create_story(alice)

    await run_statement("DELETE FROM stories WHERE id = :id", story["id"])

    assert await bob.list_items(f"/users/{alice.id}/stories") == []
    assert (await bob.get(f"/media/{story['mediaId']}/content")).status_code == 404


async def test_cleared_profile_applies_on_next_request(alice, bob, run_statement):
    await alice.patch("/account", json={"bio": "Abuse", "avatarMediaId": await upload_image(alice)})

    await run_statement(
        "UPDATE users SET bio = '', avatar_media_id = NULL WHERE id = :id", alice.id
    )

    profile = (await bob.get(f"/users/{alice.id}")).json()
    assert (profile["bio"], profile["avatarUrl"]) == ("", None)


async def test_removed_post_keeps_no_text_link_or_comment(alice, bob, database, run_statement):
    post = await create_post(alice, "Abuse", linkUrl="https://example.org/fig-tart")
    await create_comment(bob, post)

    await run_statement("UPDATE posts SET deleted_at = now() WHERE id = :id", post["id"])

    row = await database.scalar(select(Post))
    assert (row.text, row.link_url, row.link_title, row.link_description) == ("", None, None, None)
    assert await database.scalar(select(Comment)) is None


async def test_removed_comment_keeps_no_text(alice, bob, database, run_statement):
    comment = await create_comment(alice, await create_post(bob), "Abuse")

    await run_statement("UPDATE comments SET deleted_at = now() WHERE id = :id", comment["id"])

    assert await database.scalar(select(Comment.text)) == ""


CLEAR_GROUP_STATEMENTS = [
    "UPDATE conversations SET name = 'Group', rules = NULL, photo_media_id = NULL, "
    "invite_token = NULL WHERE id = :id",
    "UPDATE memberships SET name_at_leaving = 'Group' "
    "WHERE conversation_id = :id AND left_sequence IS NOT NULL",
    "UPDATE messages SET system_event = jsonb_set(system_event, '{name}', '\"Group\"') "
    "WHERE conversation_id = :id AND system_event ? 'name'",
]


async def test_cleared_group_changes_sync_state(alice, run_statement):
    group = await create_group(alice, name="Abuse")
    previous_state = await group.get_sync_state(alice)

    for statement in CLEAR_GROUP_STATEMENTS:
        await run_statement(statement, group.id)

    assert (await group.get_sync_state(alice))["fingerprint"] != previous_state["fingerprint"]


async def test_cleared_group_name_is_gone_for_former_member(alice, carol, run_statement):
    group = await create_group(alice, [carol])
    await group.update(alice, name="Abuse")
    await group.leave(carol)

    for statement in CLEAR_GROUP_STATEMENTS:
        await run_statement(statement, group.id)

    assert "Abuse" not in str([await group.get_detail(carol), await group.get_history(carol)])
