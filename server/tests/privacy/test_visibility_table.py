"""Each privacy setting, crossed with each relation, on each surface."""

import pytest

from dev.api_client import create_friendship, send_friend_request
from dev.stories import create_story
from tests.privacy.scenario import create_scenario, probe_surfaces
from tests.support.users import block_user, suspend_user, update_privacy

SETTINGS = ["everyone", "friends", "onlyMe"]
RELATIONS = ["owner", "friend", "pending", "stranger", "blocked", "blocker", "suspended"]

ALLOWED_RELATIONS = {
    "everyone": {"owner", "friend", "pending", "stranger"},
    "friends": {"owner", "friend"},
    "onlyMe": {"owner"},
}


def get_expected_surfaces(setting, relation):
    is_owner = relation == "owner"
    is_allowed = relation in ALLOWED_RELATIONS[setting]
    is_allowed_in_circle = is_allowed and relation in {"owner", "friend"}
    is_blocked = relation in {"blocked", "blocker"}
    can_interact = not is_blocked and relation != "suspended"
    return {
        "profile": is_allowed,
        "avatar download": is_allowed,
        "user search": is_allowed and not is_owner,
        "timeline": is_allowed,
        "feed": is_allowed_in_circle,
        "post": is_allowed,
        "post photo download": is_allowed,
        "comment list": is_allowed,
        "new comment": is_allowed,
        "like list": is_allowed,
        "new like": is_allowed,
        "story": is_allowed,
        "profile stories": is_allowed,
        "stories bar": is_allowed_in_circle,
        "story download": is_allowed,
        "new story view": is_allowed,
        "story reply": is_allowed and not is_owner,
        "story event": is_allowed_in_circle,
        "presence": is_allowed and relation == "friend",
        "presence event": is_allowed and relation == "friend",
        "comment by owner": can_interact,
        "like by owner": can_interact,
        "story view by owner": can_interact and not is_owner,
        "cached profile": is_allowed,
        "cached post": is_allowed,
        "cached story": is_allowed,
        "cached comment": can_interact,
        "cached like": can_interact,
        "inbox": can_interact and not is_owner,
        "search in shared chat": not is_blocked,
        "search in other chat": is_owner,
        "forwarded media": True,
        "original of forwarded media": is_owner,
        "owner in invite preview": False,
    }


async def apply_relation(relation, owner, viewer):
    if relation == "pending":
        await send_friend_request(viewer, owner)
    if relation in {"friend", "blocked", "blocker", "suspended"}:
        await create_friendship(owner, viewer)
    if relation == "blocked":
        await block_user(owner, viewer)
    if relation == "blocker":
        await block_user(viewer, owner)


@pytest.mark.parametrize("relation", RELATIONS)
@pytest.mark.parametrize("setting", SETTINGS)
async def test_viewer_reaches_exactly_the_allowed_surfaces(
    setting, relation, alice, bob, carol, connect_socket, database
):
    owner, viewer = alice, alice if relation == "owner" else bob
    scenario = await create_scenario(owner, viewer, carol, connect_socket)
    owner_socket = await connect_socket(owner)
    await apply_relation(relation, owner, viewer)
    await update_privacy(owner, profileVis=setting, timelineVis=setting, storiesVis=setting)
    await scenario.viewer_socket.flush_events()
    scenario.viewer_socket.events.clear()

    if relation == "suspended":
        await suspend_user(database, owner)
    else:
        await create_story(owner, "everyone")
    await owner_socket.call("presence:set", {"online": True})

    assert await probe_surfaces(scenario) == get_expected_surfaces(setting, relation)
