from uuid import UUID

import pytest

from dev.api_client import create_friendship
from kinloop.services.group_members import GroupMemberService
from tests.support.groups import create_group
from tests.support.users import suspend_user


@pytest.fixture
async def dave(create_user):
    return await create_user("dave")


@pytest.fixture
async def group(alice, bob, carol, dave):
    """Alice owns it. Bob, Carol and Dave joined in this order."""
    group = await create_group(alice)
    for user in [bob, carol, dave]:
        await create_friendship(alice, user)
        await group.add_members(alice, user)
    return group


async def test_transfer_makes_the_previous_owner_an_admin(group, alice, bob):
    await group.set_role(alice, bob, "owner")

    roles = await group.get_roles(bob)
    assert (roles[alice.id], roles[bob.id]) == ("admin", "owner")


async def test_transfer_to_suspended_account_is_refused(group, alice, bob, database):
    await suspend_user(database, bob)

    response = await group.set_role(alice, bob, "owner")

    assert (response.status_code, response.json()["code"]) == (409, "user_unavailable")


async def test_admin_who_joined_first_succeeds_the_owner(group, alice, bob, carol, dave):
    await group.set_role(alice, dave, "admin")
    await group.set_role(alice, carol, "admin")

    await group.leave(alice)

    assert await group.get_roles(bob) == {bob.id: "member", carol.id: "owner", dave.id: "admin"}


async def test_oldest_member_succeeds_when_there_is_no_admin(group, alice, bob):
    await group.leave(alice)

    assert (await group.get_roles(bob))[bob.id] == "owner"
    assert (await group.list_system_events(bob))[-2:] == [
        {"type": "left"},
        {"type": "ownershipTransferred", "userIds": [bob.id]},
    ]


async def test_rejoining_resets_seniority(group, alice, bob, carol):
    await group.leave(bob)
    await group.add_members(alice, bob)

    await group.leave(alice)

    assert (await group.get_roles(bob))[carol.id] == "owner"


async def test_succession_skips_a_suspended_admin(group, alice, bob, carol, database):
    await group.set_role(alice, bob, "admin")
    await suspend_user(database, bob)

    await group.leave(alice)

    assert (await group.get_roles(carol))[carol.id] == "owner"


async def test_deletion_request_transfers_every_owned_group(alice, bob, carol):
    first_group = await create_group(alice, [bob])
    second_group = await create_group(alice, [carol])

    await alice.post("/account/delete", json={"password": alice.password})

    assert await first_group.get_roles(bob) == {alice.id: "member", bob.id: "owner"}
    assert await second_group.get_roles(carol) == {alice.id: "member", carol.id: "owner"}


async def test_only_member_stays_owner_without_a_successor(alice, runtime):
    group = await create_group(alice)

    async with runtime.open_unit_of_work() as work:
        await GroupMemberService(work).transfer_owned_groups(UUID(alice.id))

    assert await group.get_roles(alice) == {alice.id: "owner"}


async def test_leave_all_groups_ends_every_membership(alice, bob, carol, runtime):
    owned_group = await create_group(alice, [bob])
    joined_group = await create_group(carol, [alice])

    async with runtime.open_unit_of_work() as work:
        await GroupMemberService(work).leave_all_groups(UUID(alice.id))

    assert await owned_group.get_roles(bob) == {bob.id: "owner"}
    assert await joined_group.get_roles(carol) == {carol.id: "owner"}
