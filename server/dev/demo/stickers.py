from dev.api_client import ApiUser, read_json

PACK_TITLES_BY_HANDLE = {
    "alex": ["Good Company", "Quick Replies"],
    "maya_l": ["Good Company", "Outdoors"],
    "dara": ["Party Time"],
}


async def acquire_packs(users: dict[str, ApiUser]) -> dict[str, str]:
    """Add or buy each account's packs, and return the catalogue's sticker ids by label."""
    packs = {pack["title"]: pack for pack in await users["alex"].list_items("/sticker-packs")}
    for handle, titles in PACK_TITLES_BY_HANDLE.items():
        for title in titles:
            if product_id := packs[title]["productId"]:
                receipt = f"canned:{product_id}:{handle}:0"
                request = {"store": "appStore", "productId": product_id, "receipt": receipt}
                read_json(await users[handle].post("/purchases/verify", json=request))
            else:
                read_json(await users[handle].put(f"/sticker-packs/{packs[title]['id']}/added"))
    return {
        sticker["label"]: sticker["id"] for pack in packs.values() for sticker in pack["stickers"]
    }
