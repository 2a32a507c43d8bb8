"""Two servers that share only PostgreSQL and Redis. Alice uses the first, and Bob the second."""

import signal
from dataclasses import replace
from datetime import timedelta

import pytest
from limits import parse

from dev.api_client import create_friendship
from dev.chat_client import build_message, open_direct_conversation, send_message
from kinloop.adapters.rate_limiter import RateLimit
from kinloop.adapters.redis_presence import CONNECTION_LIFETIME_SECONDS
from kinloop.clock import get_current_time
from kinloop.jobs import Job, run_scheduled_job
from kinloop.services.presence import PresenceService
from tests.support.chats import Chat
from tests.support.private_redis import PrivateRedis

TWO_USES = RateLimit("test uses", parse("2/hour"))


@pytest.fixture
async def redis(tmp_path):
    redis = PrivateRedis(tmp_path)
    await redis.start()
    yield redis
    await redis.stop()


@pytest.fixture
async def server(redis, start_server):
    return await start_server(redis_url=redis.url, rate_limits_enabled=True)


@pytest.fixture
async def second_server(redis, start_server):
    return await start_server(redis_url=redis.url, rate_limits_enabled=True)


@pytest.fixture
def second_runtime(second_server):
    return second_server.app.state.runtime


@pytest.fixture
async def bob(alice, bob, second_server):
    await create_friendship(alice, bob)
    return replace(bob, server=second_server)


@pytest.fixture
async def conversation_id(alice, bob):
    return await open_direct_conversation(alice, bob)


@pytest.fixture
def connect_online(connect_socket):
    async def connect(user):
        socket = await connect_socket(user)
        await socket.call("presence:set", {"online": True})
        return socket

    return connect


async def list_online_ids(viewer):
    return [item["userId"] for item in await viewer.list_items("/presence")]


async def renew_presence(runtime):
    async with runtime.open_unit_of_work() as work:
        await PresenceService(work).renew_presence()


async def test_message_reaches_other_process(alice, bob, conversation_id, connect_socket):
    socket = await connect_socket(bob)

    message = await send_message(alice, conversation_id, "Hello 👋")

    assert await socket.wait_for_event("message:new") == message


async def test_burst_reaches_other_process_in_order(alice, bob, conversation_id, connect_socket):
    socket = await connect_socket(bob)

    messages = await Chat(conversation_id).send_many(alice, 250)

    await socket.wait_for_event("message:new", count=250)
    assert socket.list_events("message:new") == messages


async def test_sign_out_closes_socket_of_other_process(alice, second_server, connect_socket):
    socket = await connect_socket(replace(alice, server=second_server))

    await alice.post("/auth/logout")

    assert await socket.wait_for_event("disconnect")


async def test_presence_is_shared(alice, bob, connect_online):
    await connect_online(alice)

    assert await list_online_ids(bob) == [alice.id]


async def test_user_stays_online_through_other_process(alice, bob, second_server, connect_online):
    socket = await connect_online(alice)
    await connect_online(replace(alice, server=second_server))

    await socket.call("presence:set", {"online": False})

    assert await list_online_ids(bob) == [alice.id]


async def test_last_disconnection_is_announced(alice, bob, connect_socket, connect_online):
    watcher = await connect_socket(bob)
    socket = await connect_online(alice)
    await watcher.wait_for_event("presence")

    await socket.close()

    assert (await watcher.wait_for_event("presence", 2))["online"] is False


async def test_connection_that_is_not_renewed_goes_offline(
    alice, bob, runtime, second_runtime, connect_socket, time_machine
):
    # As after a SIGKILL: the connection is in Redis, and no running process has it.
    store = type(runtime.adapters.presence_store)(runtime.adapters.redis)
    await store.add_connection(alice.id, "lost connection")
    watcher = await connect_socket(bob)
    time_machine.move_to(get_current_time() + timedelta(seconds=CONNECTION_LIFETIME_SECONDS + 1))

    await renew_presence(second_runtime)

    assert (await watcher.wait_for_event("presence"))["online"] is False
    assert await list_online_ids(bob) == []


async def test_renewed_connection_stays_online(alice, bob, runtime, connect_online, time_machine):
    await connect_online(alice)
    time_machine.move_to(get_current_time() + timedelta(seconds=CONNECTION_LIFETIME_SECONDS + 1))

    await renew_presence(runtime)

    assert await list_online_ids(bob) == [alice.id]


async def test_rate_limit_is_shared(runtime, second_runtime):
    await runtime.adapters.rate_limiter.count_uses(TWO_USES, ["a"])

    results = await second_runtime.adapters.rate_limiter.count_uses(TWO_USES, ["a", "b", "a"])

    assert results == [True, True, False]


async def test_each_scheduled_run_happens_once(runtime, second_runtime, time_machine):
    run_times = []

    async def record_run(_work):
        run_times.append(get_current_time().strftime("%H:%M"))

    job = Job("record_run", timedelta(hours=1), record_run)

    for time in ["10:00", "11:00"]:
        time_machine.move_to(f"2030-01-01T{time}:01Z", tick=False)
        await run_scheduled_job(job, runtime)
        await run_scheduled_job(job, second_runtime)

    assert run_times == ["10:00", "11:00"]


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP])
async def test_send_is_acknowledged_without_redis(
    alice, conversation_id, redis, connect_socket, signal_number
):
    socket = await connect_socket(alice)
    redis.send_signal(signal_number)

    acknowledgement = await socket.call("message:send", build_message(conversation_id, "Hello"))

    assert acknowledgement["message"]["body"] == "Hello"


async def test_rate_limit_applies_per_process_without_redis(runtime, redis):
    await redis.stop()

    results = await runtime.adapters.rate_limiter.count_uses(TWO_USES, ["a", "a", "a"])

    assert results == [True, True, False]


async def test_presence_is_local_without_redis(alice, bob, server, redis, connect_online):
    await redis.stop()

    await connect_online(alice)

    assert await list_online_ids(replace(bob, server=server)) == [alice.id]


async def test_sockets_are_disconnected_when_redis_returns(alice, redis, connect_socket):
    socket = await connect_socket(alice)

    await redis.stop()
    await redis.start()

    assert await socket.wait_for_event("disconnect")


async def test_delivery_resumes_when_redis_returns(
    alice, bob, conversation_id, redis, connect_socket
):
    old_sockets = [await connect_socket(alice), await connect_socket(bob)]
    await redis.stop()
    await redis.start()
    for old_socket in old_sockets:
        await old_socket.wait_for_event("disconnect")
    socket = await connect_socket(bob)

    message = await send_message(alice, conversation_id, "Hello")

    assert await socket.wait_for_event("message:new") == message
