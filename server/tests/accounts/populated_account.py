"""Gives a user one of everything. Each text that erasure must remove contains MARKER."""

from uuid import UUID

from dev.api_client import create_friendship, read_json, send_friend_request
from dev.chat_client import add_reaction, open_direct_conversation, send_message
from dev.posts import create_comment, create_post, like_post
from dev.stories import create_story, view_story
from dev.uploads import upload_image, upload_media
from kinloop.models.stickers import Purchase, PurchaseState
from tests.support.groups import create_group
from tests.support.stickers import get_pack, import_packs, write_pack, write_premium_pack
from tests.support.users import block_user, sign_in_second_device

MARKER = "zephyrine"
LATITUDE = 48.858412


async def create_report(reporter, target_type, target_id):
    request = {"targetType": target_type, "targetId": target_id, "reason": "spam"}
    read_json(await reporter.post("/reports", json={**request, "details": f"{MARKER} details"}))


async def populate_profile(user):
    profile = {
        "bio": f"{MARKER} bio",
        "avatarMediaId": await upload_image(user),
        "backgroundMediaId": await upload_image(user),
    }
    read_json(await user.patch("/account", json=profile))
    await sign_in_second_device(user, deviceName=f"{MARKER} phone")
    push_token = {"platform": "ios", "token": f"{MARKER}-token"}
    read_json(await user.put(f"/push-tokens/{MARKER}-endpoint", json=push_token))
    await upload_media(user, "file", b"never sent", fileName=f"{MARKER}.txt")


async def populate_relations(user, friend, create_user):
    await create_friendship(user, friend)
    await send_friend_request(await create_user(), user)
    await block_user(user, await create_user())
    await block_user(await create_user(), user)
    await create_report(user, "user", friend.id)
    await create_report(friend, "user", user.id)


async def populate_timeline(user, friend):
    post = await create_post(user, f"{MARKER} post", mediaIds=[await upload_image(user)])
    await create_post(user, f"{MARKER} link", linkUrl="https://example.org/fig-tart")
    await like_post(friend, post)
    await create_comment(friend, post)
    await create_report(friend, "post", post["id"])
    friend_post = await create_post(friend)
    await like_post(user, friend_post)
    await create_comment(user, friend_post, f"{MARKER} comment")
    await view_story(friend, await create_story(user), "👏")
    await view_story(user, await create_story(friend), "👏")


async def populate_chats(user, friend, create_user):
    chat_id = await open_direct_conversation(user, friend)
    file = await upload_media(user, "file", b"content", fileName=f"{MARKER}.pdf")
    await send_message(user, chat_id, kind="file", mediaId=file["id"])
    await send_message(user, chat_id, "Caption", kind="image", mediaId=await upload_image(user))
    await send_message(user, chat_id, kind="location", lat=LATITUDE, lng=2.294481)
    await add_reaction(user, await send_message(friend, chat_id, "React to this"), "👍")
    hidden = await send_message(friend, chat_id, "Hide this")
    read_json(await user.delete(f"/messages/{hidden['id']}", params={"scope": "me"}))
    await create_group(user, [await create_user()], photoMediaId=await upload_image(user))


async def populate_stickers(user, database, settings, catalogue_directory):
    write_pack(catalogue_directory, "basic")
    write_premium_pack(catalogue_directory)
    await import_packs(settings, catalogue_directory)
    read_json(await user.put(f"/sticker-packs/{(await get_pack(user, 'Basic'))['id']}/added"))
    purchase = Purchase(
        user_id=UUID(user.id),
        pack_id=UUID((await get_pack(user))["id"]),
        store_receipt_id=f"{MARKER} receipt",
        state=PurchaseState.VERIFIED,
    )
    database.add(purchase)
    await database.flush()
