import pytest
from sqlalchemy import delete

from dev.api_client import read_json
from kinloop.models.sessions import DeviceSession
from tests.support.push_relay import update_preferences


async def test_preferences_are_on_by_default(alice):
    preferences = read_json(await alice.get("/account/notification-preferences"))

    assert preferences == {"dm": True, "comments": True, "reactions": True, "stories": True}


async def test_preference_update_keeps_other_preferences(alice):
    await update_preferences(alice, dm=False)

    preferences = await update_preferences(alice, stories=False)

    assert preferences == {"dm": False, "comments": True, "reactions": True, "stories": False}


@pytest.mark.parametrize("shared", [{"token": "phone"}, {"endpoint_id": "phone"}])
async def test_registration_moves_device_from_previous_account(
    alice, bob, carol, chat, register_device, shared
):
    previous_device = await register_device(bob, **shared)
    await register_device(carol, **shared)

    await chat.send(alice)

    assert await previous_device.list_payloads() == []


async def test_session_keeps_only_its_newest_token(alice, bob, chat, register_device):
    devices = [await register_device(bob), await register_device(bob)]

    await chat.send(alice)

    assert [await device.list_texts() for device in devices] == [[], ["Hello"]]


async def test_sign_out_removes_token(alice, bob, chat, register_device):
    device = await register_device(bob)
    read_json(await bob.post("/auth/logout"))

    await chat.send(alice)

    assert await device.list_payloads() == []


async def test_deleted_token_is_not_notified(alice, bob, chat, register_device):
    device = await register_device(bob, endpoint_id="phone")
    read_json(await bob.delete("/push-tokens/phone"))

    await chat.send(alice)

    assert await device.list_payloads() == []


async def test_other_user_cannot_delete_token(alice, bob, chat, register_device):
    device = await register_device(bob, endpoint_id="phone")
    await alice.delete("/push-tokens/phone")

    await chat.send(alice)

    assert await device.list_texts() == ["Hello"]


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
async def test_invalid_token_is_removed(alice, bob, chat, register_device, relay, error):
    device = await register_device(bob)
    relay.errors_by_token[device.token] = [error]
    await chat.send(alice)
    await device.list_payloads()

    await chat.send(alice)

    assert await device.list_payloads() == []


@pytest.mark.parametrize("token", ["", "a\x00b", "a b", "a" * 1025])
async def test_malformed_token_is_refused(alice, token):
    response = await alice.put("/push-tokens/phone", json={"platform": "ios", "token": token})

    assert (response.is_client_error, response.json()["field"]) == (True, "token")


async def test_registration_that_overlaps_sign_out_is_unauthorized(alice, run_behind_statement):
    request = {"platform": "ios", "token": "token"}

    [response] = await run_behind_statement(
        delete(DeviceSession), alice.put("/push-tokens/phone", json=request)
    )

    assert response.status_code == 401
