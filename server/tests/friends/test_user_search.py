import pytest

from dev.api_client import create_friendship, read_json
from tests.support.users import block_user, update_privacy


async def search_handles(user, text):
    return [item["handle"] for item in await user.list_items("/users", handle=text)]


@pytest.mark.parametrize("text", ["bo", "BOB", " @Bob "])
async def test_search_normalizes_prefix(alice, bob, text):
    assert await search_handles(alice, text) == ["bob"]


@pytest.mark.parametrize("text", ["%", "b_b", "'", "@"])
async def test_search_treats_wildcards_as_text(alice, bob, text):
    assert await search_handles(alice, text) == []


async def test_prefix_does_not_find_friends_only_profile(alice, bob):
    await update_privacy(bob, profileVis="friends")

    assert await search_handles(alice, "bo") == []


async def test_exact_handle_finds_friends_only_profile_without_name(alice, create_user):
    hidden_user = await create_user("hidden", display_name="Secret Name")
    await update_privacy(hidden_user, profileVis="friends")

    response = await alice.get("/users", params={"handle": "hidden"})

    assert [item["id"] for item in response.json()["items"]] == [hidden_user.id]
    assert "Secret Name" not in response.text


async def test_exact_handle_never_finds_only_me_profile(alice, bob):
    await update_privacy(bob, profileVis="onlyMe")

    assert await search_handles(alice, "bob") == []


async def test_block_hides_both_users_from_search(alice, bob):
    await block_user(alice, bob)

    assert await search_handles(alice, "bob") == []
    assert await search_handles(bob, "alice") == []


async def test_result_reports_relation(alice, bob):
    friendship_id = await create_friendship(alice, bob)

    [result] = await alice.list_items("/users", handle="bob")

    assert result["relation"] == {"state": "friends", "friendshipId": friendship_id}


async def test_next_page_continues_after_last_handle(alice, create_user):
    for _ in range(3):
        await create_user()

    first_page = read_json(await alice.get("/users", params={"handle": "user", "limit": 2}))
    items = await alice.list_items("/users", handle="user", cursor=first_page["nextCursor"])

    assert [item["handle"] for item in items] == ["user3"]
