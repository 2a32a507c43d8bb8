import pytest

from dev.api_client import read_json
from kinloop.services import auth
from tests.support.accounts import is_signed_in, log_in, read_error
from tests.support.smtp import create_wrong_code, request_code
from tests.support.users import sign_in_second_device

NEW_PASSWORD = "battery staple"


async def change_password(user, **fields):
    body = {"currentPassword": user.password, "newPassword": NEW_PASSWORD, **fields}
    return await user.put("/account/password", json=body)


@pytest.fixture
def reset_password(client, mailbox):
    async def reset(email, *, is_code_wrong=False):
        code = await request_code(client, mailbox, email)
        code = create_wrong_code(code) if is_code_wrong else code
        body = {"email": email, "code": code, "password": NEW_PASSWORD}
        return await client.post("/auth/password/reset", json=body)

    return reset


async def test_login_ignores_email_case_and_spaces(alice):
    response = await log_in(alice, email=" Alice@Example.com ")

    assert response.json()["user"]["id"] == alice.id


async def test_wrong_password_and_unknown_email_look_the_same(alice):
    wrong_password = await log_in(alice, password="not the password")
    unknown_email = await log_in(alice, email="nobody@example.com")

    assert read_error(wrong_password) == (400, "wrong_credentials")
    assert wrong_password.json() == unknown_email.json()


@pytest.mark.parametrize(
    ("password", "similar_password"),
    [(" with spaces ", "with spaces"), ("x" * 127 + "a", "x" * 127 + "b")],
)
async def test_password_is_never_trimmed_or_truncated(alice, password, similar_password):
    read_json(await change_password(alice, newPassword=password))

    assert (await log_in(alice, password=password)).status_code == 200
    assert (await log_in(alice, password=similar_password)).status_code == 400


async def test_login_fails_if_password_is_reset_during_its_check(
    alice, reset_password, monkeypatch
):
    verify_password = auth.verify_password

    async def verify_then_reset(*arguments):
        is_valid = await verify_password(*arguments)
        read_json(await reset_password(alice.email))
        return is_valid

    monkeypatch.setattr(auth, "verify_password", verify_then_reset)

    assert read_error(await log_in(alice)) == (400, "wrong_credentials")


async def test_change_replaces_password(alice):
    await change_password(alice)

    assert (await log_in(alice, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(alice)).status_code == 400


@pytest.mark.parametrize("current_password", ["not the password", None])
async def test_change_requires_current_password(alice, current_password):
    response = await change_password(alice, currentPassword=current_password)

    assert read_error(response) == (400, "wrong_password")


async def test_change_signs_out_only_other_devices(alice):
    tablet = await sign_in_second_device(alice)

    await change_password(alice)

    assert (await is_signed_in(alice), await is_signed_in(tablet)) == (True, False)


async def test_account_without_password_can_set_one(alice, sign_in_with_code):
    device = await sign_in_with_code(alice)

    await change_password(device, currentPassword=None)

    assert (await log_in(alice, password=NEW_PASSWORD)).status_code == 200


async def test_reset_replaces_password(alice, reset_password):
    await reset_password(alice.email)

    assert (await log_in(alice, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(alice)).status_code == 400


async def test_reset_signs_in_with_confirmed_email(alice, reset_password):
    user = (await reset_password(alice.email)).json()["user"]

    assert (user["id"], user["isEmailConfirmed"]) == (alice.id, True)


async def test_reset_revokes_existing_sessions(alice, reset_password):
    await reset_password(alice.email)

    assert not await is_signed_in(alice)


async def test_reset_with_wrong_code_keeps_password(alice, reset_password):
    response = await reset_password(alice.email, is_code_wrong=True)

    assert read_error(response) == (400, "wrong_code")
    assert (await log_in(alice)).status_code == 200


@pytest.mark.parametrize(
    ("is_code_wrong", "expected_code"), [(True, "wrong_code"), (False, "account_not_found")]
)
async def test_reset_reveals_missing_account_only_to_mailbox_owner(
    reset_password, is_code_wrong, expected_code
):
    response = await reset_password("nobody@example.com", is_code_wrong=is_code_wrong)

    assert read_error(response) == (400, expected_code)
