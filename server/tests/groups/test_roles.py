"""Each role attempts each action on each target."""

import pytest

from dev.api_client import create_friendship, read_json
from dev.uploads import upload_image
from tests.support.groups import create_group

ACTORS = ["owner", "admin", "member", "removed", "outsider"]
TARGETS = ["self", "owner", "admin", "member", "removed", "outsider"]

# The expected status for each of ACTORS.
GROUP_ACTION_STATUSES = {
    "list_members": [200, 200, 200, 404, 404],
    "rename": [200, 200, 403, 403, 404],
    "set_photo": [200, 200, 403, 403, 404],
    "set_rules": [200, 200, 403, 403, 404],
    "restrict_sending": [200, 200, 403, 403, 404],
    "add_friend": [200, 200, 403, 403, 404],
    "read_link": [200, 200, 403, 403, 404],
    "replace_link": [200, 200, 403, 403, 404],
    "revoke_link": [200, 200, 403, 403, 404],
}

# The expected status for each of TARGETS. The target "owner" of the owner is "self".
REMOVAL_STATUSES = {
    "owner": [204, None, 204, 204, 404, 404],
    "admin": [204, 403, 403, 204, 404, 404],
    "member": [204, 403, 403, 403, 404, 404],
    "removed": [403, 403, 403, 403, 403, 403],
    "outsider": [404, 404, 404, 404, 404, 404],
}
ROLE_CHANGE_STATUSES = {
    "owner": [403, None, 200, 200, 404, 404],
    "admin": [403, 403, 403, 403, 403, 403],
    "member": [403, 403, 403, 403, 403, 403],
    "removed": [403, 403, 403, 403, 403, 403],
    "outsider": [404, 404, 404, 404, 404, 404],
}


def list_cases(statuses_by_actor):
    return [
        (actor_role, target_role, status)
        for actor_role, statuses in statuses_by_actor.items()
        for target_role, status in zip(TARGETS, statuses, strict=True)
        if status
    ]


@pytest.fixture
async def group(alice):
    return await create_group(alice)


@pytest.fixture
def create_user_with_role(group, create_user):
    async def create(role):
        if role == "owner":
            return group.owner
        user = await create_user()
        if role != "outsider":
            await create_friendship(group.owner, user)
            read_json(await group.add_members(group.owner, user))
        if role in {"admin", "removed"}:
            read_json(await group.set_role(group.owner, user, "admin"))
        if role == "removed":
            read_json(await group.remove_member(group.owner, user))
        return user

    return create


@pytest.fixture
def run_group_action(group, create_user):
    async def set_photo(actor):
        return await group.update(actor, photoMediaId=await upload_image(actor))

    async def add_friend(actor):
        friend = await create_user()
        await create_friendship(actor, friend)
        return await group.add_members(actor, friend)

    actions = {
        "list_members": lambda actor: actor.get(f"{group.url}/members"),
        "rename": lambda actor: group.update(actor, name="Runners"),
        "set_photo": set_photo,
        "set_rules": lambda actor: group.update(actor, rules="Be on time"),
        "restrict_sending": lambda actor: group.update(actor, onlyAdminsSend=True),
        "add_friend": add_friend,
        "read_link": lambda actor: actor.get(f"{group.url}/invite-link"),
        "replace_link": lambda actor: actor.post(f"{group.url}/invite-link"),
        "revoke_link": lambda actor: actor.delete(f"{group.url}/invite-link"),
    }
    return lambda action, actor: actions[action](actor)


@pytest.mark.parametrize(
    ("action", "actor_role", "expected_status"),
    [
        (action, actor_role, status)
        for action, statuses in GROUP_ACTION_STATUSES.items()
        for actor_role, status in zip(ACTORS, statuses, strict=True)
    ],
)
async def test_group_action(
    create_user_with_role, run_group_action, action, actor_role, expected_status
):
    actor = await create_user_with_role(actor_role)

    response = await run_group_action(action, actor)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("actor_role", "target_role", "expected_status"), list_cases(REMOVAL_STATUSES)
)
async def test_remove_member(
    group, create_user_with_role, actor_role, target_role, expected_status
):
    actor = await create_user_with_role(actor_role)
    target = actor if target_role == "self" else await create_user_with_role(target_role)

    response = await group.remove_member(actor, target)

    assert response.status_code == expected_status


@pytest.mark.parametrize("new_role", ["owner", "admin", "member"])
@pytest.mark.parametrize(
    ("actor_role", "target_role", "expected_status"), list_cases(ROLE_CHANGE_STATUSES)
)
async def test_change_role(
    group, create_user_with_role, actor_role, target_role, new_role, expected_status
):
    actor = await create_user_with_role(actor_role)
    target = actor if target_role == "self" else await create_user_with_role(target_role)
    previous_role = (await group.get_roles(group.owner)).get(target.id)

    response = await group.set_role(actor, target, new_role)

    assert response.status_code == expected_status
    expected_role = new_role if expected_status == 200 else previous_role
    assert (await group.get_roles(group.owner)).get(target.id) == expected_role
