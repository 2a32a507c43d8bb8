from dev.api_client import read_json
from dev.uploads import upload_image

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


async def update_profile(user, **fields):
    return read_json(await user.patch("/account", json=fields))


async def test_update_changes_only_given_fields(alice, bob):
    await update_profile(alice, bio="  Hill walker\n")

    profile = read_json(await bob.get(f"/users/{alice.id}"))

    assert (profile["displayName"], profile["bio"]) == ("Alice", "Hill walker")


async def test_bio_of_160_family_emoji_is_accepted(alice):
    account = await update_profile(alice, bio=FAMILY_EMOJI * 160)

    assert account["bio"] == FAMILY_EMOJI * 160


async def test_bio_of_161_family_emoji_is_refused(alice):
    response = await alice.patch("/account", json={"bio": FAMILY_EMOJI * 161})

    assert (response.status_code, response.json()["field"]) == (422, "bio")


async def test_blank_display_name_is_refused(alice):
    response = await alice.patch("/account", json={"displayName": " \u3000"})

    assert (response.status_code, response.json()["field"]) == (422, "displayName")


async def test_avatar_url_serves_image_to_viewer(alice, bob):
    account = await update_profile(alice, avatarMediaId=await upload_image(alice))

    response = await bob.get(account["avatarUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_removed_avatar_is_deleted(alice):
    account = await update_profile(alice, avatarMediaId=await upload_image(alice))

    await update_profile(alice, avatarMediaId=None)

    assert (await alice.get(account["avatarUrl"])).status_code == 404


async def test_avatar_and_background_can_be_swapped(alice):
    first_id, second_id = await upload_image(alice), await upload_image(alice)
    await update_profile(alice, avatarMediaId=first_id, backgroundMediaId=second_id)

    await update_profile(alice, avatarMediaId=second_id, backgroundMediaId=first_id)

    account = read_json(await alice.get("/account"))
    assert (account["avatarMediaId"], account["backgroundMediaId"]) == (second_id, first_id)


async def test_image_of_another_user_is_refused(alice, bob):
    response = await alice.patch("/account", json={"backgroundMediaId": await upload_image(bob)})

    assert (response.status_code, response.json()["field"]) == (422, "backgroundMediaId")
