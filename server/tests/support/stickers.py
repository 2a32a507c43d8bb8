import json

from PIL import Image

from dev.api_client import read_json
from kinloop.import_stickers import import_sticker_packs

PRODUCT_ID = "app.kinloop.stickers.gold"


def write_pack(catalogue_directory, slug, *, colors=("red", "blue"), **fields):
    """Write a free pack with one sticker per colour, and return its directory."""
    directory = catalogue_directory / slug
    directory.mkdir(parents=True, exist_ok=True)
    for color in colors:
        Image.new("RGBA", (32, 32), color).save(directory / f"{color}.png")
    manifest = {
        "title": slug.title(),
        "premium": False,
        "priceLabel": "Free",
        "stickers": [{"file": f"{color}.png", "label": color} for color in colors],
        **fields,
    }
    (directory / "pack.json").write_text(json.dumps(manifest))
    return directory


def write_premium_pack(catalogue_directory, slug="gold", **fields):
    fields = {"premium": True, "productId": PRODUCT_ID, "priceLabel": "$1.99", **fields}
    return write_pack(catalogue_directory, slug, **fields)


async def import_packs(settings, catalogue_directory):
    await import_sticker_packs(
        catalogue_directory,
        database_url=settings.database_url,
        media_directory=settings.media_directory,
    )


async def get_pack(user, title="Gold"):
    return next(pack for pack in await user.list_items("/sticker-packs") if pack["title"] == title)


async def get_ownership(user, title="Gold"):
    return (await get_pack(user, title))["ownership"]


async def send_receipt(user, store, receipt, product_id=PRODUCT_ID):
    request = {"store": store, "productId": product_id, "receipt": receipt}
    return await user.post("/purchases/verify", json=request)


async def verify_receipt(user, store, receipt):
    """Return the state of the purchase."""
    return read_json(await send_receipt(user, store, receipt))["state"]
