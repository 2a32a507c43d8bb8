from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import create_friendship
from tests.support.accounts import (
    advance_clock,
    is_signed_in,
    log_in,
    read_error,
    request_deletion,
)
from tests.support.smtp import request_code
from tests.support.users import sign_in_second_device, suspend_user


async def test_deletion_signs_out_every_device(alice, connect_socket):
    tablet = await sign_in_second_device(alice)
    socket = await connect_socket(tablet)

    await request_deletion(alice)

    await socket.wait_for_event("disconnect")
    assert (await is_signed_in(alice), await is_signed_in(tablet)) == (False, False)


async def test_deletion_accepts_code(client, mailbox, alice):
    code = await request_code(client, mailbox, alice.email)

    await alice.post("/account/delete", json={"code": code})

    assert not await is_signed_in(alice)


async def test_deletion_refuses_code_of_another_address(client, mailbox, alice):
    code = await request_code(client, mailbox, "other@example.com")

    assert (await alice.post("/account/delete", json={"code": code})).status_code == 400


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [({"password": "not the password"}, (400, "wrong_password")), ({}, (422, "invalid_input"))],
)
async def test_deletion_requires_reauthentication(alice, body, expected_error):
    response = await alice.post("/account/delete", json=body)

    assert read_error(response) == expected_error
    assert await is_signed_in(alice)


async def test_deletion_hides_profile_at_once(alice, bob):
    await request_deletion(alice)

    assert (await bob.get(f"/users/{alice.id}")).status_code == 404


async def test_deletion_tells_friends_to_fetch_again(alice, bob, connect_socket):
    await create_friendship(alice, bob)
    socket = await connect_socket(bob)

    await request_deletion(alice)

    assert await socket.wait_for_event("user:updated") == {"id": alice.id}


@pytest.mark.parametrize("reserved", [{"handle": "alice"}, {"email": "alice@example.com"}])
async def test_pending_deletion_reserves_handle_and_email(client, alice, reserved):
    await request_deletion(alice)
    body = {"email": "sam@example.com", "password": "x" * 8, "handle": "sam", "displayName": "Sam"}

    assert (await client.post("/auth/signup", json={**body, **reserved})).status_code == 409


async def test_deletion_email_states_erasure_date(create_user, mailbox, time_machine):
    time_machine.move_to(datetime(2031, 3, 1, 12, tzinfo=UTC))

    await request_deletion(await create_user())

    assert "31 March 2031" in mailbox.messages[-1].get_content()


async def test_deletion_succeeds_when_smtp_fails(alice, mailbox):
    mailbox.data_reply = "451 Local error"

    await request_deletion(alice)

    assert not await is_signed_in(alice)


async def test_sign_in_on_day_ten_restores_account(alice, bob, time_machine):
    await create_friendship(alice, bob)
    await request_deletion(alice)
    advance_clock(time_machine, timedelta(days=10))

    body = (await log_in(alice)).json()

    assert (body["isRestored"], body["user"]["status"]) == (True, "active")
    assert (await bob.get(f"/users/{alice.id}")).json()["relation"]["state"] == "friends"


async def test_code_sign_in_restores_account(alice, verify_new_code):
    await request_deletion(alice)

    assert (await verify_new_code(alice.email)).json()["isRestored"] is True


async def test_ordinary_sign_in_reports_no_restoration(alice):
    assert (await log_in(alice)).json()["isRestored"] is False


async def test_wrong_password_does_not_restore_account(alice, bob):
    await request_deletion(alice)

    await log_in(alice, password="not the password")

    assert (await bob.get(f"/users/{alice.id}")).status_code == 404


async def test_sign_in_does_not_restore_suspended_account(alice, database):
    await request_deletion(alice)
    await suspend_user(database, alice)

    assert read_error(await log_in(alice)) == (403, "account_suspended")
