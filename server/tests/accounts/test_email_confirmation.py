from tests.support.accounts import is_signed_in, log_in, read_error
from tests.support.smtp import create_wrong_code, request_code


async def test_code_confirms_email(alice, confirm_email):
    await confirm_email(alice)

    assert (await alice.get("/account")).json()["isEmailConfirmed"] is True


async def test_signed_in_confirmation_keeps_password(alice, confirm_email):
    await confirm_email(alice)

    assert (await log_in(alice)).status_code == 200


async def test_wrong_code_does_not_confirm_email(client, mailbox, alice):
    code = create_wrong_code(await request_code(client, mailbox, alice.email))

    response = await alice.put("/account/email", json={"email": alice.email, "code": code})

    assert read_error(response) == (400, "wrong_code")


async def test_unconfirmed_email_can_be_corrected(alice, confirm_email):
    await confirm_email(alice, "correct@example.com")

    assert (await log_in(alice, email="correct@example.com")).status_code == 200
    assert (await log_in(alice)).status_code == 400


async def test_correction_refuses_email_of_another_account(alice, bob, confirm_email):
    assert read_error(await confirm_email(alice, bob.email)) == (409, "email_taken")


async def test_confirmed_email_cannot_be_replaced(alice, confirm_email):
    await confirm_email(alice)

    response = await confirm_email(alice, "other@example.com")

    assert read_error(response) == (409, "email_already_confirmed")


async def test_code_sign_in_to_unconfirmed_email_revokes_sessions(
    alice, verify_new_code, connect_socket
):
    socket = await connect_socket(alice)

    await verify_new_code(alice.email)

    await socket.wait_for_event("disconnect")
    assert not await is_signed_in(alice)


async def test_code_sign_in_to_unconfirmed_email_revokes_password(alice, verify_new_code):
    response = await verify_new_code(alice.email)

    assert response.json()["isPasswordRevoked"] is True
    assert (await log_in(alice)).status_code == 400


async def test_code_sign_in_to_confirmed_email_revokes_nothing(
    alice, confirm_email, verify_new_code
):
    await confirm_email(alice)

    response = await verify_new_code(alice.email)

    assert response.json()["isPasswordRevoked"] is False
    assert await is_signed_in(alice)
    assert (await log_in(alice)).status_code == 200


async def test_second_code_sign_in_keeps_first_session(alice, sign_in_with_code):
    first_device = await sign_in_with_code(alice)

    await sign_in_with_code(alice)

    assert await is_signed_in(first_device)
