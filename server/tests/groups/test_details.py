"""Creating a group, and changing its name, photo, rules and send setting."""

from uuid import uuid4

import pytest

from dev.api_client import create_friendship, read_json
from dev.uploads import upload_image, upload_media
from tests.support.groups import create_group, request_group

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


async def test_creator_becomes_owner(alice, bob, carol):
    group = await create_group(alice, [bob, carol])

    assert await group.get_roles(bob) == {alice.id: "owner", bob.id: "member", carol.id: "member"}


async def test_repeated_creation_returns_the_stored_group(alice):
    request = {"id": str(uuid4()), "type": "group", "name": "Hikers", "memberIds": []}
    group = read_json(await alice.post("/conversations", json=request))

    response = await alice.post("/conversations", json=request)

    assert read_json(response) == group


async def test_creation_with_the_id_of_another_group_is_refused(alice, bob):
    group = await create_group(alice, [])
    request = {"id": group.id, "type": "group", "name": "Hikers", "memberIds": []}

    response = await bob.post("/conversations", json=request)

    assert response.status_code == 404


async def test_members_are_notified_of_new_group(alice, bob, connect_socket):
    socket = await connect_socket(bob)

    group = await create_group(alice, [bob])

    assert await socket.wait_for_event("conversation:updated") == {"id": group.id}
    assert (await socket.wait_for_event("message:new"))["systemEvent"] == {"type": "created"}


async def test_creation_ignores_repeated_ids_and_own_id(alice, bob):
    await create_friendship(alice, bob)

    response = await request_group(alice, [bob, alice, bob])

    assert read_json(response)["memberCount"] == 2


async def test_creation_with_non_friend_creates_nothing(alice, bob):
    response = await request_group(alice, [bob])

    assert (response.status_code, response.json()["code"]) == (403, "not_friends")
    assert await alice.list_items("/conversations") == []


@pytest.mark.parametrize("name", [None, "", " \n", FAMILY_EMOJI * 51, "a\x00b"])
async def test_creation_refuses_invalid_name(alice, name):
    response = await request_group(alice, name=name)

    assert (response.status_code, response.json()["field"]) == (422, "name")


async def test_name_is_trimmed_and_counted_in_graphemes(alice):
    response = await request_group(alice, name=f"  {FAMILY_EMOJI * 50} ")

    assert read_json(response)["name"] == FAMILY_EMOJI * 50


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 200), (1001, 422)])
async def test_rules_length_is_limited(alice, length, expected_status):
    group = await create_group(alice)

    response = await group.update(alice, rules=FAMILY_EMOJI * length)

    assert response.status_code == expected_status


@pytest.mark.parametrize("rules", [None, "  "])
async def test_null_or_blank_removes_rules(alice, rules):
    group = await create_group(alice)
    await group.update(alice, rules="Be on time")

    response = await group.update(alice, rules=rules)

    assert read_json(response)["rules"] is None


async def test_update_keeps_absent_fields(alice):
    photo_id = await upload_image(alice)
    group = await create_group(alice, photoMediaId=photo_id)
    await group.update(alice, rules="Be on time")

    detail = read_json(await group.update(alice, name="Runners"))

    assert (detail["photoMediaId"], detail["rules"]) == (photo_id, "Be on time")


async def test_each_change_inserts_a_system_message(alice, bob):
    group = await create_group(alice, [bob])
    photo_id = await upload_image(alice)

    await group.update(
        alice, name="Runners", photoMediaId=photo_id, rules="Be on time", onlyAdminsSend=True
    )

    assert await group.list_system_events(bob) == [
        {"type": "created"},
        {"type": "renamed", "name": "Runners"},
        {"type": "photoChanged"},
        {"type": "rulesChanged"},
        {"type": "sendSettingChanged", "onlyAdminsSend": True},
    ]


async def test_unchanged_values_insert_no_system_message(alice):
    group = await create_group(alice, name="Walkers")

    await group.update(alice, name="Walkers", photoMediaId=None, rules="", onlyAdminsSend=False)

    assert await group.list_system_events(alice) == [{"type": "created"}]


async def test_rules_are_unseen_for_everyone_but_their_author(alice, bob):
    group = await create_group(alice, [bob])

    await group.update(alice, rules="Be on time")

    assert (await group.get_detail(alice))["hasSeenRules"] is True
    assert (await group.get_detail(bob))["hasSeenRules"] is False


async def test_only_members_download_the_photo(alice, bob, carol):
    photo_id = await upload_image(alice)

    await create_group(alice, [bob], photoMediaId=photo_id)

    assert (await bob.get(f"/media/{photo_id}/content")).status_code == 200
    assert (await carol.get(f"/media/{photo_id}/content")).status_code == 404


async def test_photo_must_be_own_upload(alice, bob):
    response = await request_group(alice, photoMediaId=await upload_image(bob))

    assert (response.status_code, response.json()["field"]) == (422, "photoMediaId")


async def test_refused_photo_rolls_back_the_whole_update(alice):
    group = await create_group(alice, name="Walkers")
    file = await upload_media(alice, "file", b"not an image")

    response = await group.update(alice, name="Runners", photoMediaId=file["id"])

    assert response.status_code == 422
    assert (await group.get_detail(alice))["name"] == "Walkers"


async def test_replaced_photo_is_deleted(alice):
    previous_photo_id = await upload_image(alice)
    group = await create_group(alice, photoMediaId=previous_photo_id)

    await group.update(alice, photoMediaId=await upload_image(alice))

    assert (await alice.get(f"/media/{previous_photo_id}/content")).status_code == 404


async def test_send_setting_refuses_members_but_not_admins(alice, bob, carol, connect_socket):
    group = await create_group(alice, [bob, carol])
    await group.set_role(alice, bob, "admin")

    await group.update(alice, onlyAdminsSend=True)

    assert "message" in await group.send_text(await connect_socket(bob), "From an admin")
    refusal = await group.send_text(await connect_socket(carol), "From a member")
    assert refusal["error"]["code"] == "admins_only"


async def test_direct_conversation_cannot_be_changed(alice, bob):
    request = {"type": "direct", "memberIds": [bob.id]}
    conversation = read_json(await alice.post("/conversations", json=request))

    response = await alice.delete(f"/conversations/{conversation['id']}/members/{alice.id}")

    assert (response.status_code, response.json()["code"]) == (409, "not_group")
