from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.accounts import advance_clock, is_signed_in, log_in, read_error
from tests.support.jobs import run_named_job
from tests.support.users import sign_in_second_device, suspend_user


@pytest.fixture
async def tablet(alice):
    return await sign_in_second_device(alice, deviceName="iPad")


async def get_device_id(user):
    return next(
        item["id"] for item in await user.list_items("/account/devices") if item["isCurrent"]
    )


async def test_logout_revokes_only_its_own_session(alice, tablet):
    await alice.post("/auth/logout")

    assert (await is_signed_in(alice), await is_signed_in(tablet)) == (False, True)


async def test_logout_closes_socket(alice, connect_socket):
    socket = await connect_socket(alice)

    await alice.post("/auth/logout")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_refreshed_token_outlives_original(alice, time_machine):
    advance_clock(time_machine, timedelta(days=59))
    refreshed = replace(alice, token=(await alice.post("/auth/refresh")).json()["accessToken"])

    advance_clock(time_machine, timedelta(days=2))

    assert (await is_signed_in(alice), await is_signed_in(refreshed)) == (False, True)


async def test_device_list_marks_current_device(alice, bob, tablet):
    devices = await tablet.list_items("/account/devices")

    assert [(item["name"], item["isCurrent"]) for item in devices] == [
        ("iPad", True),
        (None, False),
    ]


async def test_device_can_be_signed_out_from_another(alice, tablet, connect_socket):
    socket = await connect_socket(tablet)

    await alice.delete(f"/account/devices/{await get_device_id(tablet)}")

    await socket.wait_for_event("disconnect")
    assert (await is_signed_in(alice), await is_signed_in(tablet)) == (True, False)


async def test_device_of_another_user_cannot_be_signed_out(alice, bob):
    response = await bob.delete(f"/account/devices/{await get_device_id(alice)}")

    assert response.status_code == 404
    assert await is_signed_in(alice)


async def test_all_other_devices_can_be_signed_out(alice, bob, tablet):
    await alice.delete("/account/devices")

    assert [await is_signed_in(device) for device in (alice, tablet, bob)] == [True, False, True]


async def test_job_removes_expired_device(alice, runtime, time_machine):
    advance_clock(time_machine, timedelta(days=61))
    tablet = await sign_in_second_device(alice, deviceName="iPad")

    await run_named_job(runtime, "revoke_invalid_sessions")

    assert [item["name"] for item in await tablet.list_items("/account/devices")] == ["iPad"]


async def test_suspension_applies_on_next_request(alice, database):
    await suspend_user(database, alice)

    assert (await alice.get("/account")).status_code == 401


async def test_job_closes_sockets_of_suspended_user(alice, bob, database, runtime, connect_socket):
    socket = await connect_socket(alice)
    await suspend_user(database, alice)

    await run_named_job(runtime, "revoke_invalid_sessions")

    assert await socket.wait_for_event("disconnect") == "server disconnect"
    assert await is_signed_in(bob)


async def test_sign_in_does_not_lift_suspension(alice, database, verify_new_code):
    await suspend_user(database, alice)

    responses = [await log_in(alice), await verify_new_code(alice.email)]

    assert [read_error(response) for response in responses] == [(403, "account_suspended")] * 2
