import asyncio

import pytest
from sqlalchemy import func, select

from dev.api_client import read_json
from dev.chat_client import build_message, open_direct_conversation, send_message
from kinloop.models.stickers import Purchase
from tests.support.app_store import UNRELATED_OID, AppStoreSigner, Authority, get_epoch_milliseconds
from tests.support.stickers import (
    PRODUCT_ID,
    get_ownership,
    get_pack,
    import_packs,
    send_receipt,
    verify_receipt,
    write_premium_pack,
)
from tests.support.users import sign_in_second_device

ROOT = Authority("Root")
SIGNER = AppStoreSigner(ROOT)


@pytest.fixture
async def server(start_server, settings, tmp_path):
    write_premium_pack(tmp_path)
    await import_packs(settings, tmp_path)
    (tmp_path / "root.cer").write_bytes(ROOT.certificate)
    return await start_server(app_store_root_certificate_file=tmp_path / "root.cer")


async def buy_pack(user, transaction_id="1000", **fields):
    return await verify_receipt(user, "appStore", SIGNER.sign_transaction(transaction_id, **fields))


async def send_notification(client, payload):
    return await client.post("/purchases/app-store-notifications", json={"signedPayload": payload})


async def notify_server(client, notification_type, **fields):
    read_json(
        await send_notification(client, SIGNER.sign_notification(notification_type, **fields))
    )


def sign_with_another_key():
    signer = AppStoreSigner(ROOT)
    signer.chain = SIGNER.chain
    return signer.sign_transaction()


def sign_with_chain(chain):
    signer = AppStoreSigner(ROOT)
    signer.chain = chain(signer.chain)
    return signer.sign_transaction()


INVALID_RECEIPTS = {
    "canned": f"canned:{PRODUCT_ID}:1:0",
    "other_root": AppStoreSigner(Authority("Root")).sign_transaction(),
    "other_key": sign_with_another_key(),
    "other_intermediate": sign_with_chain(lambda chain: [chain[0], *SIGNER.chain[1:]]),
    "two_certificates": sign_with_chain(lambda chain: chain[:2]),
    "malformed_certificate": sign_with_chain(lambda chain: ["AAAA", *chain[1:]]),
    "leaf_without_oid": AppStoreSigner(ROOT, leaf_oid=UNRELATED_OID).sign_transaction(),
    "intermediate_without_oid": (
        AppStoreSigner(ROOT, intermediate_oid=UNRELATED_OID).sign_transaction()
    ),
    "intermediate_not_ca": AppStoreSigner(ROOT, is_ca=False).sign_transaction(),
    "signed_after_expiry": SIGNER.sign_transaction(signedDate=get_epoch_milliseconds(days=31)),
    "other_bundle": SIGNER.sign_transaction(bundleId="com.example.other"),
    "other_environment": SIGNER.sign_transaction(environment="Sandbox"),
    "other_product": SIGNER.sign_transaction(productId="app.kinloop.stickers.other"),
}


async def test_signed_transaction_unlocks_pack_for_buyer_only(alice, bob):
    state = await buy_pack(alice)

    assert state == "verified"
    assert [await get_ownership(alice), await get_ownership(bob)] == ["owned", "none"]


@pytest.mark.parametrize("name", INVALID_RECEIPTS)
async def test_invalid_receipt_is_refused(alice, name):
    response = await send_receipt(alice, "appStore", INVALID_RECEIPTS[name])

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert await get_ownership(alice) == "none"


async def test_receipt_stays_valid_after_its_certificate_expires(alice, time_machine):
    receipt = SIGNER.sign_transaction()
    time_machine.move_to(get_epoch_milliseconds(days=60) / 1000)
    new_device = await sign_in_second_device(alice)

    assert await verify_receipt(new_device, "appStore", receipt) == "verified"


async def test_restoring_twice_on_new_install_stores_one_purchase(alice, database):
    new_install = await sign_in_second_device(alice)

    await asyncio.gather(buy_pack(new_install), buy_pack(new_install))

    assert await get_ownership(new_install) == "owned"
    assert await database.scalar(select(func.count()).select_from(Purchase)) == 1


async def test_transaction_belongs_to_one_account(alice, bob):
    await buy_pack(alice)

    response = await send_receipt(bob, "appStore", SIGNER.sign_transaction())

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")
    assert await get_ownership(bob) == "none"


async def test_revoked_transaction_locks_pack(alice):
    await buy_pack(alice)

    state = await buy_pack(alice, revocationDate=get_epoch_milliseconds())

    assert (state, await get_ownership(alice)) == ("refunded", "none")


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
async def test_notification_locks_pack(alice, client, notification_type):
    await buy_pack(alice)

    await notify_server(client, notification_type)

    assert await get_ownership(alice) == "none"


async def test_refund_is_published_to_buyer(alice, client, connect_socket):
    await buy_pack(alice)
    socket = await connect_socket(alice)

    await notify_server(client, "REFUND")

    event = await socket.wait_for_event("sticker-pack:updated")
    assert event == {"id": (await get_pack(alice))["id"]}


async def test_restore_after_refund_leaves_pack_locked(alice, client):
    await buy_pack(alice)
    await notify_server(client, "REFUND")

    state = await buy_pack(alice)

    assert (state, await get_ownership(alice)) == ("refunded", "none")


async def test_new_purchase_after_refund_unlocks_pack(alice, client):
    await buy_pack(alice)
    await notify_server(client, "REFUND")
    await buy_pack(alice)

    state = await buy_pack(alice, "2000")

    assert (state, await get_ownership(alice)) == ("verified", "owned")


async def test_refund_that_precedes_first_verification_applies(alice, client):
    await notify_server(client, "REFUND")

    assert await buy_pack(alice) == "refunded"


async def test_reversed_refund_unlocks_pack(alice, client):
    await buy_pack(alice)
    await notify_server(client, "REFUND", signedDate=get_epoch_milliseconds(hours=-1))

    await notify_server(client, "REFUND_REVERSED")

    assert await get_ownership(alice) == "owned"


async def test_refund_delivered_after_its_reversal_leaves_pack_unlocked(alice, client):
    await buy_pack(alice)
    await notify_server(client, "REFUND_REVERSED")

    await notify_server(client, "REFUND", signedDate=get_epoch_milliseconds(hours=-1))

    assert await get_ownership(alice) == "owned"


async def test_repeated_notification_uuid_has_no_effect(alice, client):
    await buy_pack(alice)
    earlier_date = get_epoch_milliseconds(hours=-2)
    await notify_server(client, "REFUND", notificationUUID="first", signedDate=earlier_date)
    await notify_server(client, "REFUND_REVERSED", signedDate=get_epoch_milliseconds(hours=-1))

    await notify_server(client, "REFUND", notificationUUID="first")

    assert await get_ownership(alice) == "owned"


async def test_unrelated_notification_type_is_accepted_and_ignored(alice, client):
    await buy_pack(alice)

    await notify_server(client, "CONSUMPTION_REQUEST")

    assert await get_ownership(alice) == "owned"


@pytest.mark.parametrize(
    "payload",
    [
        AppStoreSigner(Authority("Root")).sign_notification("REFUND", SIGNER.sign_transaction()),
        SIGNER.sign_notification("REFUND", INVALID_RECEIPTS["other_root"]),
    ],
    ids=["outer_signature", "nested_signature"],
)
async def test_notification_with_invalid_signature_is_refused(alice, client, payload):
    await buy_pack(alice)

    response = await send_notification(client, payload)

    assert response.status_code == 422
    assert await get_ownership(alice) == "owned"


async def test_refunded_pack_cannot_be_sent(alice, bob, client, connect_socket):
    await buy_pack(alice)
    await notify_server(client, "REFUND")
    sticker_id = (await get_pack(alice))["stickers"][0]["id"]
    conversation_id = await open_direct_conversation(alice, bob)
    socket = await connect_socket(alice)

    result = await socket.call(
        "message:send", build_message(conversation_id, kind="sticker", stickerId=sticker_id)
    )

    assert result["error"]["code"] == "sticker_not_owned"


async def test_sent_sticker_stays_visible_after_refund(alice, bob, client):
    await buy_pack(alice)
    sticker = (await get_pack(alice))["stickers"][0]
    conversation_id = await open_direct_conversation(alice, bob)
    message = await send_message(alice, conversation_id, kind="sticker", stickerId=sticker["id"])

    await notify_server(client, "REFUND")

    assert read_json(await bob.get(f"/messages/{message['id']}"))["sticker"] == sticker
