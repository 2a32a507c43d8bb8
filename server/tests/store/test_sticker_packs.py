from dataclasses import replace
from uuid import uuid4

import pytest
from structlog.testing import capture_logs

from dev.adapters import create_dev_adapters
from dev.api_client import read_json
from kinloop.adapters import create_adapters
from tests.support.stickers import (
    PRODUCT_ID,
    get_ownership,
    get_pack,
    import_packs,
    send_receipt,
    verify_receipt,
    write_pack,
    write_premium_pack,
)

CANNED_RECEIPT = f"canned:{PRODUCT_ID}:1:0"


@pytest.fixture(autouse=True)
async def catalogue(server, settings, tmp_path):
    write_premium_pack(tmp_path)
    write_premium_pack(tmp_path, "zest", productId="zest", featured=True)
    write_pack(tmp_path, "plain")
    await import_packs(settings, tmp_path)


async def test_pages_list_featured_then_free_then_premium_packs(alice):
    titles, cursor = [], ""

    while cursor is not None:
        page = read_json(await alice.get("/sticker-packs", params={"limit": 1, "cursor": cursor}))
        titles += [pack["title"] for pack in page["items"]]
        cursor = page["nextCursor"]

    assert titles == ["Zest", "Plain", "Gold"]


async def test_pack_has_its_stickers_in_manifest_order(alice):
    pack_id = (await get_pack(alice))["id"]

    pack = read_json(await alice.get(f"/sticker-packs/{pack_id}"))

    assert [sticker["label"] for sticker in pack["stickers"]] == ["red", "blue"]


async def test_sticker_image_is_the_imported_file(alice, client, tmp_path):
    response = await client.get((await get_pack(alice))["coverUrl"])

    assert response.headers["content-type"] == "image/png"
    assert response.content == (tmp_path / "gold" / "red.png").read_bytes()


@pytest.mark.parametrize("path", ["/sticker-packs/{}", "/stickers/{}/image"])
async def test_unknown_id_is_not_found(alice, path):
    assert (await alice.get(path.format(uuid4()))).status_code == 404


async def test_adding_free_pack_twice_gives_it_to_caller_only(alice, bob):
    path = f"/sticker-packs/{(await get_pack(alice, 'Plain'))['id']}/added"
    await alice.put(path)

    pack = read_json(await alice.put(path))

    assert [pack["ownership"], await get_ownership(bob, "Plain")] == ["owned", "none"]


async def test_removed_pack_is_not_owned(alice):
    path = f"/sticker-packs/{(await get_pack(alice, 'Plain'))['id']}/added"
    await alice.put(path)

    await alice.delete(path)

    assert await get_ownership(alice, "Plain") == "none"


async def test_premium_pack_cannot_be_added(alice):
    response = await alice.put(f"/sticker-packs/{(await get_pack(alice))['id']}/added")

    assert (response.status_code, response.json()["code"]) == (409, "purchase_required")


async def test_unknown_product_is_not_found(alice):
    assert (await send_receipt(alice, "appStore", "receipt", "unknown")).status_code == 404


@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
async def test_release_server_without_credentials_refuses_canned_receipt(alice, store):
    response = await send_receipt(alice, store, CANNED_RECEIPT)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")
    assert await get_ownership(alice) == "none"


async def test_dev_server_accepts_canned_receipt(alice, start_server, settings):
    verifiers = create_dev_adapters(settings).receipt_verifiers
    dev_server = await start_server({"receipt_verifiers": verifiers})
    user = replace(alice, server=dev_server)

    assert await verify_receipt(user, "appStore", CANNED_RECEIPT) == "verified"


def test_start_up_logs_each_store_without_credentials(settings):
    with capture_logs() as logs:
        create_adapters(settings)

    assert {"app_store_purchases_off", "google_play_purchases_off"} <= {
        log["event"] for log in logs
    }
