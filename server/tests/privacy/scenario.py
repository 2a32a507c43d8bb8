"""The set-up and the probes of the visibility table: what can `viewer` see of `owner`?"""

from dataclasses import dataclass

from dev.api_client import ApiUser, read_json
from dev.chat_client import build_message, open_direct_conversation, send_message
from dev.posts import create_comment, create_post, like_post
from dev.stories import create_story, view_story
from dev.uploads import upload_image
from tests.support.groups import create_group
from tests.support.sockets import SocketClient
from tests.support.users import update_privacy


@dataclass
class Scenario:
    owner: ApiUser
    viewer: ApiUser
    viewer_socket: SocketClient
    avatar_id: str
    post: dict
    story: dict
    viewer_post: dict
    viewer_story: dict
    comment: dict
    direct_conversation_id: str | None
    private_media_id: str
    forwarded_media_id: str
    invite_token: str


async def create_scenario(owner, viewer, bystander, connect_socket):
    """Create one of everything while every setting is `everyone` and nothing separates them."""
    for user in (owner, viewer):
        await update_privacy(user, timelineVis="everyone", storiesVis="everyone")
    avatar_id = await upload_image(owner)
    read_json(await owner.patch("/account", json={"avatarMediaId": avatar_id}))

    viewer_post = await create_post(viewer)
    viewer_story = await create_story(viewer, "everyone")
    comment = await create_comment(owner, viewer_post)
    await like_post(owner, viewer_post)
    await view_story(owner, viewer_story)

    is_same_user = owner is viewer
    shared_group = await create_group(bystander, [owner] if is_same_user else [owner, viewer])
    await send_message(owner, shared_group.id, "shared marmalade")

    private_id = await open_direct_conversation(owner, bystander)
    await send_message(owner, private_id, "private marzipan")
    photo = await send_message(owner, private_id, kind="image", mediaId=await upload_image(owner))
    forward = {**build_message(shared_group.id), "sourceMessageId": photo["id"]}
    acknowledgement = await (await connect_socket(bystander)).call("message:forward", forward)

    return Scenario(
        owner=owner,
        viewer=viewer,
        viewer_socket=await connect_socket(viewer),
        avatar_id=avatar_id,
        post=await create_post(owner, mediaIds=[await upload_image(owner)]),
        story=await create_story(owner, "everyone"),
        viewer_post=viewer_post,
        viewer_story=viewer_story,
        comment=comment,
        direct_conversation_id=None
        if is_same_user
        else await open_direct_conversation(viewer, owner),
        private_media_id=photo["mediaId"],
        forwarded_media_id=acknowledgement["message"]["mediaId"],
        invite_token=await (await create_group(owner)).create_invite_token(),
    )


async def is_found(viewer, method, path, **options):
    response = await viewer.request(method, path, **options)
    assert response.is_success or response.status_code == 404, response.text
    return response.is_success


async def is_listed(viewer, path, text, **parameters):
    response = await viewer.get(path, params=parameters)
    assert response.is_success or response.status_code == 404, response.text
    return response.is_success and text in str(response.json()["items"])


async def is_available(viewer, kind, content_id):
    items = [{"kind": kind, "id": content_id}]
    response = await viewer.post("/content/availability", json={"items": items})
    return read_json(response)["unavailableItems"] == []


async def can_reply_to_story(scenario):
    if scenario.direct_conversation_id is None:
        return False
    reply = build_message(scenario.direct_conversation_id, "Nice", storyId=scenario.story["id"])
    return "message" in await scenario.viewer_socket.call("message:send", reply)


def has_event(scenario, name, field):
    events = scenario.viewer_socket.list_events(name)
    return any(event[field] == scenario.owner.id for event in events)


async def probe_surfaces(scenario):
    """Return, by surface name, whether the viewer reaches the owner's content there."""
    viewer, owner_id = scenario.viewer, scenario.owner.id
    post_id, story_id = scenario.post["id"], scenario.story["id"]
    post_path, story_path = f"/posts/{post_id}", f"/stories/{story_id}"
    own_post_path = f"/posts/{scenario.viewer_post['id']}"

    async def can_download(media_id):
        return await is_found(viewer, "GET", f"/media/{media_id}/content")

    await scenario.viewer_socket.flush_events()
    return {
        "profile": await is_found(viewer, "GET", f"/users/{owner_id}"),
        "avatar download": await can_download(scenario.avatar_id),
        "user search": await is_listed(viewer, "/users", owner_id, handle="ali"),
        "timeline": await is_listed(viewer, f"/users/{owner_id}/posts", post_id),
        "feed": await is_listed(viewer, "/feed", post_id),
        "post": await is_found(viewer, "GET", post_path),
        "post photo download": await can_download(scenario.post["mediaIds"][0]),
        "comment list": await is_found(viewer, "GET", f"{post_path}/comments"),
        "new comment": await is_found(viewer, "POST", f"{post_path}/comments", json={"text": "Hi"}),
        "like list": await is_found(viewer, "GET", f"{post_path}/likes"),
        "new like": await is_found(viewer, "PUT", f"{post_path}/like"),
        "story": await is_found(viewer, "GET", story_path),
        "profile stories": await is_listed(viewer, f"/users/{owner_id}/stories", story_id),
        "stories bar": await is_listed(viewer, "/stories", story_id),
        "story download": await can_download(scenario.story["mediaId"]),
        "new story view": await is_found(viewer, "PUT", f"{story_path}/view", json={}),
        "story reply": await can_reply_to_story(scenario),
        "story event": has_event(scenario, "story:new", "authorId"),
        "presence": await is_listed(viewer, "/presence", owner_id),
        "presence event": has_event(scenario, "presence", "userId"),
        "comment by owner": await is_listed(viewer, f"{own_post_path}/comments", owner_id),
        "like by owner": await is_listed(viewer, f"{own_post_path}/likes", owner_id),
        "story view by owner": await is_listed(
            viewer, f"/stories/{scenario.viewer_story['id']}/views", owner_id
        ),
        "cached profile": await is_available(viewer, "profile", owner_id),
        "cached post": await is_available(viewer, "post", post_id),
        "cached story": await is_available(viewer, "story", story_id),
        "cached comment": await is_available(viewer, "comment", scenario.comment["id"]),
        "cached like": await is_available(viewer, "user", owner_id),
        "inbox": await is_listed(viewer, "/activities", owner_id),
        "search in shared chat": await is_listed(
            viewer, "/messages/search", "shared", query="marm"
        ),
        "search in other chat": await is_listed(
            viewer, "/messages/search", "private", query="marz"
        ),
        "forwarded media": await can_download(scenario.forwarded_media_id),
        "original of forwarded media": await can_download(scenario.private_media_id),
        "owner in invite preview": owner_id
        in (await viewer.get(f"/invites/{scenario.invite_token}")).text,
    }
