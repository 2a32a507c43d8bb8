import pytest
from bs4 import BeautifulSoup

from dev.api_client import read_json
from dev.uploads import upload_image
from kinloop.limits import MAX_GROUP_MEMBER_COUNT
from tests.support.groups import create_group


@pytest.fixture
async def group(alice):
    return await create_group(alice, name="Walkers", photoMediaId=await upload_image(alice))


@pytest.fixture
async def token(group):
    return await group.create_invite_token()


async def get_preview(user, token):
    return read_json(await user.get(f"/invites/{token}"))


async def join_group(user, token):
    return await user.post(f"/invites/{token}/join")


async def test_group_starts_without_a_link(group, alice):
    assert read_json(await alice.get(f"{group.url}/invite-link")) == {"url": None}


async def test_link_is_a_page_on_the_server(group, token, alice, server):
    link = read_json(await alice.get(f"{group.url}/invite-link"))

    assert link == {"url": f"{server.url}/join/{token}"}


async def test_preview_shows_the_group_without_its_members(group, token, alice, bob):
    detail = read_json(await group.update(alice, rules="Be on time"))

    assert await get_preview(bob, token) == {
        "conversationId": group.id,
        "name": "Walkers",
        "photoUrl": f"/invites/{token}/photo?version={detail['photoMediaId']}",
        "memberCount": 1,
        "rules": "Be on time",
        "joinStatus": "available",
    }


async def test_non_friend_joins_as_member(group, token, bob):
    detail = read_json(await join_group(bob, token))

    assert (detail["id"], detail["role"], detail["memberCount"]) == (group.id, "member", 2)
    assert (await get_preview(bob, token))["joinStatus"] == "alreadyMember"


async def test_joining_marks_the_previewed_rules_as_seen(group, token, alice, bob):
    await group.update(alice, rules="Be on time")

    detail = read_json(await join_group(bob, token))

    assert detail["hasSeenRules"] is True


async def test_owner_who_opens_the_link_stays_owner(token, alice):
    detail = read_json(await join_group(alice, token))

    assert detail["role"] == "owner"


async def test_member_who_left_can_rejoin(group, token, bob):
    await join_group(bob, token)
    await group.leave(bob)

    detail = read_json(await join_group(bob, token))

    assert detail["membershipState"] == "active"


async def test_removed_member_cannot_rejoin_even_with_a_new_link(group, token, alice, bob):
    await join_group(bob, token)
    await group.remove_member(alice, bob)
    new_token = await group.create_invite_token()

    response = await join_group(bob, new_token)

    assert (response.status_code, response.json()["code"]) == (403, "removed_from_group")
    assert (await get_preview(bob, new_token))["joinStatus"] == "removed"


async def test_full_group_refuses_a_join(group, token, bob, database):
    await group.fill_to(database, MAX_GROUP_MEMBER_COUNT)

    response = await join_group(bob, token)

    assert (response.status_code, response.json()["code"]) == (409, "group_full")
    assert (await get_preview(bob, token))["joinStatus"] == "full"


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_replaced_or_revoked_link_gives_no_access(group, token, alice, bob, method):
    await alice.request(method, f"{group.url}/invite-link")

    responses = [
        await bob.get(f"/invites/{token}"),
        await bob.get(f"/invites/{token}/photo"),
        await bob.get(f"/join/{token}"),
        await join_group(bob, token),
    ]
    assert [response.status_code for response in responses] == [404] * 4


async def test_link_ends_when_the_last_member_leaves(group, token, alice, bob):
    await group.leave(alice)

    assert (await join_group(bob, token)).status_code == 404


@pytest.mark.parametrize("unknown_token", ["0" * 32, "short", "a%00b"])
async def test_unknown_token_is_not_found(bob, unknown_token):
    assert (await bob.get(f"/invites/{unknown_token}")).status_code == 404
    assert (await join_group(bob, unknown_token)).status_code == 404


async def test_link_holder_downloads_the_photo(token, bob, client):
    preview = await get_preview(bob, token)

    response = await client.get(preview["photoUrl"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/webp")


async def test_link_does_not_open_the_media_route(group, token, alice, bob):
    photo_url = (await group.get_detail(alice))["photoUrl"]

    assert (await bob.get(photo_url)).status_code == 404


async def test_page_links_to_the_app(token, client):
    page = BeautifulSoup((await client.get(f"/join/{token}")).text, "html.parser")

    assert page.a["href"] == f"kinloop://join/{token}"


async def test_page_shows_markup_in_a_name_as_text(group, token, alice, client):
    name = '"></title><script>alert(1)</script> $action'
    await group.update(alice, name=name)

    page = BeautifulSoup((await client.get(f"/join/{token}")).text, "html.parser")

    assert page.h1.text == name
    assert page.find("meta", property="og:title")["content"] == name
    assert page.script is None
