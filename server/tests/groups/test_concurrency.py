"""Requests that queue on the conversation's row lock, and so all start from the same state."""

from collections import Counter
from uuid import UUID

import pytest
from sqlalchemy import select

from dev.api_client import create_friendship
from kinloop.limits import MAX_GROUP_MEMBER_COUNT
from kinloop.models.conversations import Conversation
from tests.support.groups import create_group


@pytest.fixture
def run_queued(run_behind_statement):
    async def run(group, *requests):
        statement = select(Conversation.id).where(Conversation.id == UUID(group.id))
        return await run_behind_statement(statement.with_for_update(), *requests)

    return run


async def test_limit_holds_under_concurrent_adds_and_joins(
    alice, create_user, database, run_queued
):
    group = await create_group(alice)
    token = await group.create_invite_token()
    friends = [await create_user() for _ in range(3)]
    link_holders = [await create_user() for _ in range(3)]
    for friend in friends:
        await create_friendship(alice, friend)
    await group.fill_to(database, MAX_GROUP_MEMBER_COUNT - 2)

    responses = await run_queued(
        group,
        *(user.post(f"/invites/{token}/join") for user in link_holders),
        *(group.add_members(alice, friend) for friend in friends),
    )

    assert Counter(response.status_code for response in responses) == {200: 2, 409: 4}
    assert len(await group.get_roles(alice)) == MAX_GROUP_MEMBER_COUNT


async def test_concurrent_transfers_leave_one_owner(alice, bob, carol, run_queued):
    group = await create_group(alice, [bob, carol])

    await run_queued(
        group, group.set_role(alice, bob, "owner"), group.set_role(alice, carol, "owner")
    )

    assert sorted((await group.get_roles(alice)).values()) == ["admin", "member", "owner"]


async def test_owner_and_successor_leave_concurrently(alice, bob, carol, run_queued):
    group = await create_group(alice, [bob, carol])
    await group.set_role(alice, bob, "admin")

    await run_queued(group, group.leave(alice), group.leave(bob))

    assert await group.get_roles(carol) == {carol.id: "owner"}


async def test_queued_request_uses_the_role_after_a_demotion(alice, bob, carol, run_queued):
    group = await create_group(alice, [bob, carol])
    await group.set_role(alice, bob, "admin")

    _, removal = await run_queued(
        group, group.set_role(alice, bob, "member"), group.remove_member(bob, carol)
    )

    assert removal.status_code == 403


async def test_repeated_join_inserts_one_system_message(alice, bob, run_queued):
    group = await create_group(alice)
    join_url = f"/invites/{await group.create_invite_token()}/join"

    await run_queued(group, bob.post(join_url), bob.post(join_url))

    assert await group.list_system_events(bob) == [{"type": "joinedByLink"}]


async def test_join_queued_behind_a_revocation_is_refused(alice, bob, run_queued):
    group = await create_group(alice)
    token = await group.create_invite_token()

    _, join = await run_queued(
        group, alice.delete(f"{group.url}/invite-link"), bob.post(f"/invites/{token}/join")
    )

    assert join.status_code == 404


async def test_message_queued_behind_a_removal_skips_the_removed_member(
    alice, bob, connect_socket, run_queued
):
    group = await create_group(alice, [bob])
    sender_socket, removed_socket = await connect_socket(alice), await connect_socket(bob)

    await run_queued(
        group, group.remove_member(alice, bob), group.send_text(sender_socket, "After")
    )

    await removed_socket.flush_events()
    assert [message["kind"] for message in removed_socket.list_events("message:new")] == ["system"]


async def test_message_queued_behind_its_senders_removal_is_refused(
    alice, bob, connect_socket, run_queued
):
    group = await create_group(alice, [bob])
    socket = await connect_socket(bob)

    _, acknowledgement = await run_queued(
        group, group.remove_member(alice, bob), group.send_text(socket, "After")
    )

    assert acknowledgement["error"]["code"] == "not_member"
