from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from dev.api_client import create_friendship, read_json
from dev.posts import create_comment, create_post
from dev.uploads import upload_image
from kinloop.clock import get_current_time
from kinloop.models.conversations import Conversation, Membership
from kinloop.models.messages import Message
from kinloop.models.reports import Report
from kinloop.models.stories import Story
from kinloop.services.reports import REPORT_LIMIT
from tests.support.users import block_user, update_privacy

EXPECTED_SNAPSHOTS = {
    "user": "bob\nBob",
    "group": "Group name\nGroup rules",
    "message": "Message text",
    "post": "Post text",
    "comment": "Comment text",
    "story": "",
}


@pytest.fixture
async def target_ids(alice, bob, database):
    """One target of each type by bob, which only his friend alice may see."""
    await create_friendship(alice, bob)
    await update_privacy(bob, profileVis="onlyMe")
    post = await create_post(bob, "Post text")
    comment = await create_comment(bob, post, "Comment text")
    group = Conversation(type="group", name="Group name", rules="Group rules")
    database.add(group)
    await database.flush()
    message = Message(
        conversation_id=group.id,
        sender_id=UUID(bob.id),
        kind="text",
        body="Message text",
        sequence_number=1,
        change_sequence=1,
    )
    story = Story(
        author_id=UUID(bob.id),
        media_id=UUID(await upload_image(bob)),
        audience="friends",
        expires_at=get_current_time() + timedelta(hours=1),
    )
    database.add_all([Membership(conversation_id=group.id, user_id=UUID(alice.id)), message, story])
    await database.commit()
    return {
        "user": bob.id,
        "group": str(group.id),
        "message": str(message.id),
        "post": post["id"],
        "comment": comment["id"],
        "story": str(story.id),
    }


async def send_report(reporter, target_type, target_id, reason="spam"):
    request = {"targetType": target_type, "targetId": target_id, "reason": reason}
    return await reporter.post("/reports", json=request)


@pytest.mark.parametrize("target_type", EXPECTED_SNAPSHOTS)
async def test_report_stores_text_snapshot(alice, target_ids, database, target_type):
    read_json(await send_report(alice, target_type, target_ids[target_type]))

    report = await database.scalar(select(Report))
    assert (report.text_snapshot, report.state) == (EXPECTED_SNAPSHOTS[target_type], "open")


@pytest.mark.parametrize("target_type", EXPECTED_SNAPSHOTS)
async def test_hidden_target_is_not_found(carol, target_ids, target_type):
    assert (await send_report(carol, target_type, target_ids[target_type])).status_code == 404


async def test_snapshot_outlives_deletion(alice, bob, target_ids, database):
    read_json(await send_report(alice, "post", target_ids["post"]))

    read_json(await bob.delete(f"/posts/{target_ids['post']}"))

    assert await database.scalar(select(Report.text_snapshot)) == "Post text"


async def test_blocked_user_can_be_reported(alice, bob):
    await block_user(alice, bob)

    assert (await send_report(alice, "user", bob.id)).status_code == 201


async def test_own_post_cannot_be_reported(alice):
    post = await create_post(alice)

    assert (await send_report(alice, "post", post["id"])).status_code == 422


async def test_blank_reason_is_refused(alice, bob):
    assert (await send_report(alice, "user", bob.id, reason=" ")).json()["field"] == "reason"


async def test_reports_are_rate_limited(alice, bob, start_server):
    reporter = replace(alice, server=await start_server(rate_limits_enabled=True))
    for _ in range(REPORT_LIMIT.rate.amount):
        read_json(await send_report(reporter, "user", bob.id))

    assert (await send_report(reporter, "user", bob.id)).status_code == 429


async def test_commenter_with_private_profile_can_be_reported(alice, bob):
    await update_privacy(alice, timelineVis="everyone")
    await update_privacy(bob, profileVis="onlyMe")
    await create_comment(bob, await create_post(alice))

    assert (await send_report(alice, "user", bob.id)).status_code == 201
