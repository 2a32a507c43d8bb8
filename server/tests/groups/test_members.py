"""Adding and removing members, and the part of the history that each one reads."""

from dev.api_client import create_friendship, read_json
from kinloop.limits import MAX_GROUP_MEMBER_COUNT
from tests.support.groups import create_group
from tests.support.users import suspend_user


async def test_membership_changes_insert_system_messages(alice, bob, carol):
    group = await create_group(alice, [bob])
    await create_friendship(alice, carol)

    await group.add_members(alice, bob, carol)
    await group.set_role(alice, bob, "admin")
    await group.remove_member(bob, carol)
    await group.leave(bob)

    assert await group.list_system_events(alice) == [
        {"type": "created"},
        {"type": "membersAdded", "userIds": [carol.id]},
        {"type": "roleChanged", "userIds": [bob.id], "role": "admin"},
        {"type": "memberRemoved", "userIds": [carol.id]},
        {"type": "left"},
    ]


async def test_one_non_friend_refuses_the_whole_request(alice, bob, carol):
    group = await create_group(alice)
    await create_friendship(alice, bob)

    response = await group.add_members(alice, bob, carol)

    assert (response.status_code, response.json()["code"]) == (403, "not_friends")
    assert await group.get_roles(alice) == {alice.id: "owner"}


async def test_suspended_friend_cannot_be_added(alice, bob, database):
    group = await create_group(alice)
    await create_friendship(alice, bob)
    await suspend_user(database, bob)

    response = await group.add_members(alice, bob)

    assert response.status_code == 403


async def test_adding_a_current_member_keeps_their_role(alice, bob):
    group = await create_group(alice, [bob])
    await group.set_role(alice, bob, "admin")

    read_json(await group.add_members(alice, bob))

    assert (await group.get_roles(alice))[bob.id] == "admin"


async def test_full_group_refuses_a_member(alice, bob, database):
    group = await create_group(alice)
    await create_friendship(alice, bob)
    await group.fill_to(database, MAX_GROUP_MEMBER_COUNT)

    response = await group.add_members(alice, bob)

    assert (response.status_code, response.json()["code"]) == (409, "group_full")


async def test_former_member_does_not_count_towards_the_limit(alice, bob, carol, database):
    group = await create_group(alice, [bob])
    await create_friendship(alice, carol)
    await group.fill_to(database, MAX_GROUP_MEMBER_COUNT)
    await group.leave(bob)

    response = await group.add_members(alice, carol)

    assert read_json(response)["memberCount"] == MAX_GROUP_MEMBER_COUNT


async def test_new_member_reads_history_from_joining(alice, bob, connect_socket):
    group = await create_group(alice)
    await create_friendship(alice, bob)
    socket = await connect_socket(alice)
    await group.send_text(socket, "Before")

    await group.add_members(alice, bob)
    await group.send_text(socket, "After")

    assert await group.list_bodies(bob) == ["After"]
    assert await group.list_system_events(bob) == [{"type": "membersAdded", "userIds": [bob.id]}]
    assert (await group.get_detail(bob))["unreadCount"] == 1


async def test_removed_member_reads_history_up_to_removal(alice, bob, connect_socket):
    group = await create_group(alice, [bob])
    socket = await connect_socket(alice)
    await group.send_text(socket, "Before")

    await group.remove_member(alice, bob)
    await group.send_text(socket, "After")

    assert await group.list_bodies(bob) == ["Before"]
    assert (await group.get_detail(bob))["membershipState"] == "removed"


async def test_removal_is_the_last_event_of_a_removed_member(alice, bob, connect_socket):
    group = await create_group(alice, [bob])
    socket = await connect_socket(bob)

    await group.remove_member(alice, bob)
    await group.update(alice, name="Runners")
    await group.send_text(await connect_socket(alice), "After")

    await socket.flush_events()
    assert socket.list_events("conversation:updated") == [{"id": group.id}]
    events = [message["systemEvent"] for message in socket.list_events("message:new")]
    assert events == [{"type": "memberRemoved", "userIds": [bob.id]}]


async def test_rejoined_member_cannot_read_the_gap(alice, bob, connect_socket):
    group = await create_group(alice, [bob])
    socket = await connect_socket(alice)
    await group.remove_member(alice, bob)
    await group.send_text(socket, "While removed")

    await group.add_members(alice, bob)
    await group.send_text(socket, "After rejoining")

    assert await group.list_bodies(bob) == ["After rejoining"]


async def test_rejoining_advances_the_cache_version(alice, bob):
    group = await create_group(alice, [bob])
    await group.leave(bob)
    previous_version = (await group.get_detail(bob))["cacheVersion"]

    await group.add_members(alice, bob)

    assert (await group.get_detail(bob))["cacheVersion"] > previous_version


async def test_former_admin_rejoins_as_member(alice, bob):
    group = await create_group(alice, [bob])
    await group.set_role(alice, bob, "admin")
    await group.remove_member(alice, bob)

    await group.add_members(alice, bob)

    assert (await group.get_roles(bob))[bob.id] == "member"


async def test_member_list_has_fields_of_membership(alice):
    group = await create_group(alice)

    [member] = await alice.list_items(f"{group.url}/members")

    assert (member["conversationId"], member["userId"]) == (group.id, alice.id)
