"""A former member keeps the group as it was when the membership ended."""

import pytest
from sqlalchemy import select

from dev.api_client import create_friendship, read_json
from dev.chat_client import add_reaction, mark_seen
from kinloop.models.messages import Message
from kinloop.models.reports import Report
from tests.support.chats import delete_message, edit_message, get_message, search_bodies


@pytest.fixture
async def edited_message(group, alice, bob):
    """A message that alice edits after she removes bob."""
    message = await group.send(alice, "The door code is 1234")
    await group.remove_member(alice, bob)
    return read_json(await edit_message(alice, message, "The door code is 9876"))


async def test_later_edit_reaches_only_current_members(edited_message, bob, carol):
    bodies = [(await get_message(user, edited_message))["body"] for user in (bob, carol)]

    assert bodies == ["The door code is 1234", "The door code is 9876"]


async def test_each_former_member_keeps_the_text_at_leaving(
    edited_message, group, alice, bob, carol
):
    await group.leave(carol)

    read_json(await edit_message(alice, edited_message, "The door code is 5555"))

    bodies = [(await get_message(user, edited_message))["body"] for user in (bob, carol)]
    assert bodies == ["The door code is 1234", "The door code is 9876"]


async def test_search_does_not_match_later_edit(edited_message, bob):
    assert await search_bodies(bob, "9876") == []


@pytest.mark.parametrize("query", ["1234", "door"])
async def test_search_matches_the_text_at_leaving(edited_message, bob, query):
    assert await search_bodies(bob, query) == ["The door code is 1234"]


async def test_search_of_current_member_does_not_match_the_kept_text(edited_message, carol):
    assert await search_bodies(carol, "1234") == []


async def test_search_does_not_match_the_text_that_another_former_member_keeps(
    edited_message, group, carol
):
    await group.leave(carol)

    assert await search_bodies(carol, "1234") == []


async def test_search_omits_the_kept_text_of_a_hidden_message(edited_message, bob):
    await delete_message(bob, edited_message, "me")

    assert await search_bodies(bob, "1234") == []


async def test_counter_ignores_a_change_to_a_later_message(group, alice, bob):
    await group.remove_member(alice, bob)
    expected_state = await group.get_sync_state(bob)

    await add_reaction(alice, await group.send(alice), "👍")

    assert await group.get_sync_state(bob) == expected_state


async def test_report_quotes_the_text_that_the_reporter_saw(edited_message, bob, database):
    request = {"targetType": "message", "targetId": edited_message["id"], "reason": "spam"}

    read_json(await bob.post("/reports", json=request))

    assert await database.scalar(select(Report.text_snapshot)) == "The door code is 1234"


async def test_deletion_removes_the_kept_text(edited_message, alice, bob, database):
    await delete_message(alice, edited_message)

    assert (await get_message(bob, edited_message))["body"] is None
    assert not any(await database.scalars(select(Message.bodies_at_leaving)))


async def test_later_reaction_is_hidden(group, alice, bob):
    message = await group.send(alice, "Lunch?")
    await add_reaction(alice, message, "👍")
    await group.remove_member(alice, bob)

    await add_reaction(alice, message, "🎉")

    assert (await get_message(bob, message))["reactions"] == []


async def test_later_pin_is_hidden(group, alice, bob):
    message = await group.send(alice, "Lunch?")
    await group.remove_member(alice, bob)

    read_json(await alice.put(f"/messages/{message['id']}/pin"))

    assert (await get_message(bob, message))["pinnedAt"] is None
    assert await bob.list_items(f"{group.url}/pinned-messages") == []


LATER_CHANGES = {
    "promotion": lambda group, member: group.set_role(group.owner, member, "admin"),
    "departure": lambda group, member: group.leave(member),
    "removal": lambda group, member: group.remove_member(group.owner, member),
    "send setting": lambda group, _member: group.update(group.owner, onlyAdminsSend=True),
}


@pytest.mark.parametrize("change_name", LATER_CHANGES)
async def test_later_change_is_hidden(group, alice, bob, carol, change_name):
    await group.remove_member(alice, bob)
    expected_detail = await group.get_detail(bob)

    read_json(await LATER_CHANGES[change_name](group, carol))

    assert await group.get_detail(bob) == expected_detail


async def test_removed_member_sees_no_later_activity(group, alice, bob, create_user):
    newcomer = await create_user()
    await create_friendship(alice, newcomer)
    await group.remove_member(alice, bob)
    expected_detail = await group.get_detail(bob)

    await group.add_members(alice, newcomer)
    await mark_seen(newcomer, await group.send(alice))

    assert await group.get_detail(bob) == expected_detail


async def test_removed_member_does_not_see_later_details(group, alice, bob):
    await group.remove_member(alice, bob)

    await group.update(alice, name="Runners", rules="The door code is 1234")

    detail = await group.get_detail(bob)
    assert detail["name"] == "Walkers"
    assert detail["rules"] is None
