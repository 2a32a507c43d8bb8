import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from kinloop.models.codes import OneTimeCode
from tests.support.accounts import advance_clock, read_error
from tests.support.jobs import run_named_job
from tests.support.smtp import create_wrong_code, request_code

EMAIL = "sam@example.com"


async def send_code(client, email=EMAIL):
    return await client.post("/auth/code/request", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(client, mailbox):
    return await request_code(client, mailbox, EMAIL)


async def test_code_is_emailed_to_normalized_address(client, mailbox):
    await send_code(client, " Sam@Example.com ")

    assert [message["To"] for message in mailbox.messages] == [EMAIL]


async def test_code_reaches_internationalized_domain(client, mailbox):
    await send_code(client, "sam@bücher.de")

    assert [message["To"] for message in mailbox.messages] == ["sam@xn--bcher-kva.de"]


async def test_code_request_does_not_reveal_account(client, alice):
    known = await send_code(client, alice.email)
    unknown = await send_code(client)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_stored_hashed(code, database):
    assert await database.scalar(select(OneTimeCode.code_hash)) not in (None, code)


async def test_code_signs_existing_account_in(alice, verify_new_code):
    response = await verify_new_code(alice.email)

    assert response.json()["user"]["id"] == alice.id


async def test_code_for_new_address_returns_only_signup_token(client, code):
    assert list((await verify_code(client, code)).json()) == ["signupToken"]


async def test_code_accepts_separators_and_other_digits(client, code):
    arabic_code = code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    response = await verify_code(client, f" {arabic_code[:3]} {arabic_code[3:]}\n")

    assert response.status_code == 200


async def test_code_is_invalid_for_another_address(client, code):
    assert (await verify_code(client, code, "other@example.com")).status_code == 400


async def test_wrong_code_is_reported_as_wrong(client, code):
    assert read_error(await verify_code(client, create_wrong_code(code))) == (400, "wrong_code")


async def test_code_is_valid_after_nine_minutes(client, code, time_machine):
    advance_clock(time_machine, timedelta(minutes=9))

    assert (await verify_code(client, code)).status_code == 200


async def test_code_expires_after_ten_minutes(client, code, time_machine):
    advance_clock(time_machine, timedelta(minutes=10))

    assert read_error(await verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await verify_code(client, create_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_concurrent_wrong_attempts_are_all_counted(client, code):
    attempts = [verify_code(client, create_wrong_code(code)) for _ in range(12)]

    responses = await asyncio.gather(*attempts)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"wrong_code": 5, "code_attempts_exceeded": 7}


async def test_code_works_once_under_concurrency(client, code):
    responses = await asyncio.gather(*[verify_code(client, code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_concurrent_requests_send_one_code(client, mailbox):
    await asyncio.gather(*[send_code(client) for _ in range(4)])

    assert len(mailbox.messages) == 1


async def test_early_resend_is_refused_and_keeps_code(client, code):
    response = await send_code(client)

    assert read_error(response) == (429, "code_already_sent")
    assert (await verify_code(client, code)).status_code == 200


async def test_resend_after_thirty_seconds_resets_attempts(client, mailbox, code, time_machine):
    for _ in range(5):
        await verify_code(client, create_wrong_code(code))
    advance_clock(time_machine, timedelta(seconds=30))

    new_code = await request_code(client, mailbox, EMAIL)

    assert (await verify_code(client, new_code)).status_code == 200


async def test_failing_smtp_server_is_reported(client, mailbox):
    mailbox.data_reply = "451 Local error"

    assert read_error(await send_code(client)) == (503, "email_unavailable")


async def test_refused_recipient_is_reported_on_email_field(client, mailbox):
    mailbox.recipient_reply = "550 No such mailbox"

    response = await send_code(client)

    assert (read_error(response), response.json()["field"]) == ((400, "email_refused"), "email")


async def test_request_can_be_retried_at_once_after_smtp_failure(client, mailbox):
    mailbox.data_reply = "451 Local error"
    await send_code(client)
    mailbox.reset()

    assert (await send_code(client)).status_code == 204


async def test_job_deletes_only_expired_codes(client, code, runtime, database, time_machine):
    advance_clock(time_machine, timedelta(minutes=11))
    await send_code(client, "recent@example.com")

    await run_named_job(runtime, "delete_expired_codes")

    assert list(await database.scalars(select(OneTimeCode.email))) == ["recent@example.com"]
