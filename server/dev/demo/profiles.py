from dev.api_client import ApiUser, read_json
from dev.uploads import upload_demo_file

BIOS = {
    "alex": "Weekend walker, weekday drummer. Will trade cake for a lift.",
    "maya_l": "Two spaniels, one tent. Usually somewhere above the tree line.",
    "dara": "First to arrive, last to leave.",
    "ines": "Painter. Baker of the occasional fig tart.",
    "kenji": "Ask me about tickets.",
    "tomas": "I plan the walks. I do not plan the weather.",
}
AVATAR_FILES = {
    "alex": "summit-sunset.jpg",
    "maya_l": "dogs-at-door.jpg",
    "ines": "paint-brushes.jpg",
    "nana": "dandelion-meadow.jpg",
}
BACKGROUND_FILES = {
    "alex": "mountain-trail.jpg",
    "maya_l": "autumn-ridge.jpg",
    "ines": "fig-bowl.jpg",
}


async def fill_profiles(users: dict[str, ApiUser]) -> None:
    for handle, user in users.items():
        update = {"bio": BIOS.get(handle, "")}
        if handle in AVATAR_FILES:
            update["avatarMediaId"] = await upload_demo_file(user, AVATAR_FILES[handle])
        if handle in BACKGROUND_FILES:
            update["backgroundMediaId"] = await upload_demo_file(user, BACKGROUND_FILES[handle])
        read_json(await user.patch("/account", json=update))
