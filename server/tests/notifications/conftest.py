from uuid import uuid4

import pytest

from dev.api_client import read_json
from tests.support.push_relay import Device, run_mock_relay


@pytest.fixture
async def relay():
    async with run_mock_relay() as relay:
        yield relay


@pytest.fixture
async def server(relay, start_server):
    return await start_server(push_relay_url=relay.url)


@pytest.fixture
def register_device(relay, runtime):
    """Register a token after the pushes of the set-up so far have been sent."""

    async def register(user, platform="android", token=None, endpoint_id=None):
        await runtime.notification_queue.join()
        request = {"platform": platform, "token": token or uuid4().hex}
        read_json(await user.put(f"/push-tokens/{endpoint_id or uuid4()}", json=request))
        return Device(relay, runtime.notification_queue, request["token"])

    return register
