from datetime import timedelta

import pytest

from tests.support.accounts import advance_clock, log_in, read_error


@pytest.fixture
async def server(start_server, mailbox):
    return await start_server(rate_limits_enabled=True, smtp_url=mailbox.url)


async def test_sign_ins_to_one_account_are_limited(alice, bob):
    for _ in range(10):
        await log_in(alice, password="not the password")

    assert read_error(await log_in(alice)) == (429, "rate_limited")
    assert (await log_in(bob)).status_code == 200


async def test_sign_ups_from_one_address_are_limited(client):
    body = {"signupToken": "invalid", "handle": "sam", "displayName": "Sam"}

    responses = [await client.post("/auth/signup", json=body) for _ in range(61)]

    assert [response.status_code for response in responses[-2:]] == [400, 429]


async def test_codes_for_one_email_are_limited(client, mailbox, time_machine):
    for _ in range(11):
        advance_clock(time_machine, timedelta(seconds=30))
        response = await client.post("/auth/code/request", json={"email": "sam@example.com"})

    assert read_error(response) == (429, "rate_limited")
    assert len(mailbox.messages) == 10


async def test_password_checks_of_signed_in_user_are_limited(alice):
    for _ in range(10):
        await alice.post("/account/delete", json={"password": "not the password"})

    response = await alice.post("/account/delete", json={"password": alice.password})

    assert read_error(response) == (429, "rate_limited")
