import json
from uuid import uuid4

import pytest
from structlog.testing import capture_logs

from kinloop.adapters.push import GorushPushSender, Push, create_push_sender
from kinloop.models.notifications import PushPlatform
from kinloop.schemas.fields import shorten_text
from kinloop.schemas.notifications import PushCancellation
from kinloop.services.notification_queue import NotificationQueue, StoryPublished

MAX_PAYLOAD_BYTES = 4096


@pytest.fixture
def sender(relay):
    return GorushPushSender(relay.url, "app.kinloop.mobile", attempt_delays_seconds=[0, 0, 0])


def create_push(token="token"):
    payload = PushCancellation(cancelled_id=uuid4(), recipient_id=uuid4())
    return Push(PushPlatform.ANDROID, token, payload)


async def test_failed_request_is_retried(sender, relay):
    relay.failing_request_count = 2

    await sender.send_pushes([create_push()])

    assert len(relay.notifications) == 1


async def test_retries_are_bounded(sender, relay):
    relay.failing_request_count = 100

    invalid_tokens = await sender.send_pushes([create_push()])

    assert (relay.request_count, invalid_tokens) == (3, set())


async def test_only_failed_push_is_retried(sender, relay):
    relay.errors_by_token["second"] = ["ServiceUnavailable"]

    await sender.send_pushes([create_push("first"), create_push("second")])

    assert [item["tokens"] for item in relay.notifications] == [["first"], ["second"]]


async def test_refused_push_is_not_retried_and_keeps_its_token(sender, relay):
    relay.errors_by_token["token"] = ["DeviceTokenNotForTopic"]

    invalid_tokens = await sender.send_pushes([create_push()])

    assert (relay.request_count, invalid_tokens) == (1, set())


async def test_large_batch_is_split_into_requests(sender, relay):
    await sender.send_pushes([create_push(str(index)) for index in range(250)])

    assert (relay.request_count, len(relay.notifications)) == (3, 250)


async def test_android_push_is_data_only(alice, bob, chat, register_device):
    device = await register_device(bob, "android")

    await chat.send(alice)

    [notification] = await device.list_notifications()
    assert notification.keys() == {"notif_id", "tokens", "platform", "android", "data"}
    assert (notification["platform"], notification["android"]) == (2, {"priority": "high"})


async def test_ios_push_is_alert_in_thread_of_chat(alice, bob, chat, register_device):
    device = await register_device(bob, "ios")

    await chat.send(alice)

    [notification] = await device.list_notifications()
    expected = {"platform": 1, "title": "Alice", "message": "Hello", "thread-id": chat.id}
    assert notification.items() >= expected.items()


@pytest.mark.parametrize("character", ["👨‍👩‍👧‍👦", "語", "\x01"])
async def test_longest_message_fits_payload_limit(alice, bob, chat, register_device, character):
    device = await register_device(bob, "ios")
    await alice.patch("/account", json={"displayName": character * 50})

    await chat.send(alice, character * 4000)

    [notification] = await device.list_notifications()
    assert len(json.dumps(notification, ensure_ascii=False).encode()) <= MAX_PAYLOAD_BYTES


def test_shortened_text_keeps_graphemes_whole():
    assert shorten_text("ab👨‍👩‍👧‍👦cd", 5) == "ab…"


def test_full_queue_drops_oldest_event():
    queue = NotificationQueue(max_length=2)
    events = [StoryPublished(uuid4()) for _ in range(3)]

    for event in events:
        queue.add_event(event)

    assert queue.take_events(10) == events[1:]


def test_start_up_logs_missing_relay(settings):
    with capture_logs() as logs:
        sender = create_push_sender(settings)

    assert sender is None
    assert "PUSH_RELAY_URL" in str(logs)


async def test_log_omits_token_that_relay_error_quotes(sender, relay):
    relay.errors_by_token["a1b2c3"] = ['Post "/3/device/a1b2c3": timeout'] * 3

    with capture_logs() as logs:
        await sender.send_pushes([create_push("a1b2c3")])

    assert [entry["error"] for entry in logs] == ['Post "/3/device/***": timeout']
