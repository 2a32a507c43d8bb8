import pytest

from tests.support.google_play import CANCELLED, PENDING, PURCHASED, run_play_mock
from tests.support.jobs import run_named_job
from tests.support.stickers import (
    PRODUCT_ID,
    get_ownership,
    import_packs,
    send_receipt,
    verify_receipt,
    write_premium_pack,
)


@pytest.fixture
async def play():
    async with run_play_mock() as mock:
        mock.set_purchase("token", PURCHASED)
        yield mock


@pytest.fixture
async def server(start_server, settings, play, tmp_path):
    write_premium_pack(tmp_path)
    await import_packs(settings, tmp_path)
    return await start_server(
        google_play_api_url=play.url,
        google_play_service_account_file=play.write_service_account(tmp_path / "account.json"),
    )


async def verify_token(user, token="token"):
    return await verify_receipt(user, "googlePlay", token)


async def test_purchased_token_unlocks_pack(alice):
    state = await verify_token(alice)

    assert (state, await get_ownership(alice)) == ("verified", "owned")


async def test_verified_purchase_is_acknowledged(alice, play):
    await verify_token(alice)

    assert play.is_acknowledged("token")


async def test_job_retries_failed_acknowledgement(alice, play, runtime):
    play.is_acknowledgement_failing = True
    await verify_token(alice)
    play.is_acknowledgement_failing = False

    await run_named_job(runtime, "retry_unsettled_purchases")

    assert play.is_acknowledged("token")


async def test_access_token_is_reused(alice, play):
    await verify_token(alice)
    await verify_token(alice)

    assert play.token_request_count == 1


@pytest.mark.parametrize("token", ["unknown", "..", "token/../token", f"canned:{PRODUCT_ID}:1:0"])
async def test_invalid_token_is_refused(alice, token):
    response = await send_receipt(alice, "googlePlay", token)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert await get_ownership(alice) == "none"


async def test_token_of_another_product_is_refused(alice, play):
    play.set_purchase("token", PURCHASED, "app.kinloop.stickers.other")

    response = await send_receipt(alice, "googlePlay", "token")

    assert response.json()["code"] == "invalid_receipt"


async def test_pending_payment_is_processing_and_not_acknowledged(alice, play):
    play.set_purchase("token", PENDING)

    state = await verify_token(alice)

    assert (state, await get_ownership(alice)) == ("pending", "processing")
    assert not play.is_acknowledged("token")


@pytest.mark.parametrize(("outcome", "expected"), [(PURCHASED, "owned"), (CANCELLED, "none")])
async def test_job_settles_pending_payment(alice, play, runtime, outcome, expected):
    play.set_purchase("token", PENDING)
    await verify_token(alice)
    play.set_purchase("token", outcome)

    await run_named_job(runtime, "retry_unsettled_purchases")

    assert await get_ownership(alice) == expected


@pytest.mark.parametrize("status_code", [401, 429, 503])
async def test_store_failure_leaves_purchase_processing(alice, play, status_code):
    play.failure_status = status_code

    state = await verify_token(alice)

    assert (state, await get_ownership(alice)) == ("pending", "processing")


@pytest.mark.parametrize(("token", "expected"), [("token", "owned"), ("unknown", "none")])
async def test_job_settles_purchase_once_store_answers(alice, play, runtime, token, expected):
    play.failure_status = 503
    await verify_token(alice, token)
    play.failure_status = None

    await run_named_job(runtime, "retry_unsettled_purchases")

    assert await get_ownership(alice) == expected


async def test_restore_while_store_is_unreachable_keeps_pack(alice, play):
    await verify_token(alice)
    await play.stop()

    assert await verify_token(alice) == "verified"


async def test_job_applies_voided_purchases_of_every_page(alice, bob, play, runtime):
    play.set_purchase("second", PURCHASED)
    await verify_token(alice)
    await verify_token(bob, "second")
    play.voided_tokens = ["token", "never-verified", "second"]

    await run_named_job(runtime, "poll_refunds")

    assert [await get_ownership(alice), await get_ownership(bob)] == ["none", "none"]


async def test_voided_token_stays_refunded_although_play_reports_it_purchased(alice, play, runtime):
    await verify_token(alice)
    play.voided_tokens = ["token"]
    await run_named_job(runtime, "poll_refunds")

    assert await verify_token(alice) == "refunded"


async def test_failed_refund_poll_keeps_purchases(alice, play, runtime):
    await verify_token(alice)
    play.failure_status = 503

    await run_named_job(runtime, "poll_refunds")

    assert await get_ownership(alice) == "owned"
