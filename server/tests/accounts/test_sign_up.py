import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import advance_clock, read_error


async def sign_up(client, **fields):
    defaults = {
        "email": "sam@example.com",
        "password": "correct horse",
        "handle": "sam",
        "displayName": "Sam",
    }
    return await client.post("/auth/signup", json={**defaults, **fields})


async def sign_up_with_token(client, signup_token, handle="sam"):
    body = {"signupToken": signup_token, "handle": handle, "displayName": "Sam"}
    return await client.post("/auth/signup", json=body)


@pytest.fixture
async def signup_token(verify_new_code):
    return (await verify_new_code("sam@example.com")).json()["signupToken"]


async def test_sign_up_normalizes_email_handle_and_name(client):
    response = await sign_up(client, email=" Sam@Example.COM ", handle=" @Sam", displayName=" Sam ")

    user = response.json()["user"]
    assert (user["email"], user["handle"], user["displayName"]) == ("sam@example.com", "sam", "Sam")


async def test_password_sign_up_leaves_email_unconfirmed(client):
    response = await sign_up(client)

    assert response.json()["user"]["isEmailConfirmed"] is False


async def test_sign_up_refuses_taken_handle(client, alice):
    response = await sign_up(client, handle="@ALICE")

    assert (response.status_code, response.json()["message"]) == (409, "Handle taken")


async def test_sign_up_refuses_taken_email(client, alice):
    response = await sign_up(client, email=alice.email.upper())

    assert read_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_give_handle_to_one(client):
    requests = [sign_up(client, email=f"sam{index}@example.com") for index in range(5)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sam.example.com"),
        ("email", "sam@example.com\r\nBcc: eve@example.com"),
        ("email", None),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", None),
        ("handle", "ab"),
        ("handle", "sam smith"),
        ("displayName", "  "),
        ("displayName", "x" * 51),
    ],
)
async def test_sign_up_names_invalid_field(client, field, value):
    response = await sign_up(client, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_signup_token_creates_confirmed_account_without_password(client, signup_token):
    user = (await sign_up_with_token(client, signup_token)).json()["user"]

    assert user["email"] == "sam@example.com"
    assert (user["isEmailConfirmed"], user["hasPassword"]) == (True, False)


async def test_signup_token_confirms_only_its_own_address(client, signup_token):
    response = await sign_up(client, signupToken=signup_token, email="other@example.com")

    assert response.json()["user"]["email"] == "sam@example.com"


async def test_signup_token_stays_valid_after_taken_handle(client, alice, signup_token):
    await sign_up_with_token(client, signup_token, handle="alice")

    assert (await sign_up_with_token(client, signup_token)).status_code == 201


async def test_signup_token_creates_one_account(client, signup_token):
    await sign_up_with_token(client, signup_token)

    response = await sign_up_with_token(client, signup_token, handle="second")

    assert read_error(response) == (409, "email_taken")


async def test_signup_token_expires(client, signup_token, time_machine):
    advance_clock(time_machine, timedelta(hours=1, seconds=1))

    response = await sign_up_with_token(client, signup_token)

    assert read_error(response) == (400, "signup_token_expired")


async def test_signup_token_is_not_an_access_token(client, signup_token):
    response = await client.get("/account", headers={"Authorization": f"Bearer {signup_token}"})

    assert response.status_code == 401


async def test_access_token_is_not_a_signup_token(client, alice):
    response = await sign_up_with_token(client, alice.token)

    assert read_error(response) == (400, "signup_token_expired")
