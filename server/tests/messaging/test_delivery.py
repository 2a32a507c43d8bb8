import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import asyncpg
import pytest
from limits import parse
from sqlalchemy import text

from dev.chat_client import build_message
from dev.uploads import upload_image
from kinloop.adapters.rate_limiter import RateLimit
from kinloop.repositories.conversations import lock_conversation
from kinloop.services.group_members import GroupMemberService
from kinloop.services.media import MediaService
from tests.support.chats import get_message, list_bodies
from tests.support.locks import wait_for_lock_waiters
from tests.support.users import block_user, sign_in_second_device

WRITER_BACKENDS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'WITH draft%'"
)


@pytest.fixture
def executed_statements(executed_statements, monkeypatch):
    """Also records the writer's statements, which do not pass through SQLAlchemy."""
    fetch = asyncpg.Connection.fetch

    async def record_statement(connection, statement, *arguments):
        executed_statements.append(statement)
        return await fetch(connection, statement, *arguments)

    monkeypatch.setattr(asyncpg.Connection, "fetch", record_statement)
    return executed_statements


async def test_acknowledgement_event_and_stored_message_are_equal(chat, alice, bob, bob_socket):
    acknowledged = await chat.send(alice, "  Hello  ")

    assert acknowledged["body"] == "Hello"
    assert await bob_socket.wait_for_event("message:new") == acknowledged
    assert await get_message(bob, acknowledged) == acknowledged


async def test_message_reaches_senders_other_device(chat, alice, connect_socket):
    other_socket = await connect_socket(await sign_in_second_device(alice))

    message = await chat.send(alice)

    assert await other_socket.wait_for_event("message:new") == message


async def test_message_reaches_no_outsider(chat, alice, carol, connect_socket):
    carol_socket = await connect_socket(carol)

    await chat.send(alice)

    await carol_socket.flush_events()
    assert carol_socket.events == []


async def test_burst_is_stored_and_delivered_in_order_sent(chat, alice, bob_socket):
    messages = await chat.send_many(alice, 150)

    await bob_socket.wait_for_event("message:new", 150)
    assert [message["sequenceNumber"] for message in messages] == list(range(1, 151))
    assert bob_socket.list_events("message:new") == messages


async def test_repeated_id_gives_one_row_and_event(chat, bob, alice_socket, bob_socket):
    payload = build_message(chat.id, "Once")

    first = await alice_socket.call("message:send", payload)
    second = await alice_socket.call("message:send", payload)

    await bob_socket.flush_events()
    assert first == second
    assert list_bodies(await chat.get_history(bob)) == ["Once"]
    assert len(bob_socket.list_events("message:new")) == 1


async def test_concurrent_repeats_are_stored_once(chat, bob, alice_socket):
    payload = build_message(chat.id, "Once")

    results = await asyncio.gather(*(alice_socket.call("message:send", payload) for _ in range(5)))

    assert results == [results[0]] * 5
    assert list_bodies(await chat.get_history(bob)) == ["Once"]


async def test_repeated_id_succeeds_after_block(chat, alice, bob, alice_socket):
    payload = build_message(chat.id, "Before the block")
    first = await alice_socket.call("message:send", payload)
    await block_user(bob, alice)

    assert await alice_socket.call("message:send", payload) == first


async def test_id_of_another_users_message_is_refused(chat, alice, bob_socket):
    message = await chat.send(alice)

    error = await chat.get_send_error(bob_socket, id=message["id"])

    assert (error["code"], error["retryable"]) == ("id_conflict", False)


async def test_refusal_inside_burst_leaves_no_gap(chat, alice_socket):
    payloads = [build_message(chat.id, "Text") for _ in range(4)]
    payloads[2]["replyToId"] = str(uuid4())

    results = await asyncio.gather(*(alice_socket.call("message:send", item) for item in payloads))

    numbers = [result.get("message", {}).get("sequenceNumber") for result in results]
    assert numbers == [1, 2, None, 3]


async def test_reply_can_follow_its_quote_in_one_burst(chat, alice_socket):
    first, quoted = build_message(chat.id, "First"), build_message(chat.id, "Question")
    payloads = [first, quoted, build_message(chat.id, "Answer", replyToId=quoted["id"])]

    results = await asyncio.gather(*(alice_socket.call("message:send", item) for item in payloads))

    assert results[2]["message"]["replyToId"] == quoted["id"]


async def test_senders_clock_does_not_set_time(chat, alice):
    fast_time = datetime.now(UTC) + timedelta(minutes=7)

    message = await chat.send(alice, createdAt=fast_time.isoformat())

    assert datetime.fromisoformat(message["createdAt"]) <= datetime.now(UTC)


async def test_storing_message_takes_one_statement(chat, alice_socket, executed_statements):
    await alice_socket.call("message:send", build_message(chat.id, "Opens the connection"))
    executed_statements.clear()

    await alice_socket.call("message:send", build_message(chat.id, "Hello"))

    assert len(executed_statements) == 1


async def test_sends_that_wait_share_one_statement(
    chat, alice_socket, runtime, database, executed_statements
):
    async with runtime.open_unit_of_work() as work:
        await lock_conversation(work.session, UUID(chat.id))
        await alice_socket.client.emit("message:send", build_message(chat.id, "Waits"))
        await wait_for_lock_waiters(database)
        for _ in range(20):
            await alice_socket.client.emit("message:send", build_message(chat.id, "Queued"))
        await alice_socket.flush_events()
        executed_statements.clear()

    await alice_socket.call("message:send", build_message(chat.id, "Last"))

    # The last send can join the batch or follow it.
    assert len(executed_statements) <= 2


async def test_send_that_waits_for_removal_skips_removed_member(
    group, alice, bob, alice_socket, bob_socket, runtime, database
):
    async with runtime.open_unit_of_work() as work:
        await GroupMemberService(work).remove_member(
            UUID(group.id), UUID(bob.id), actor_id=UUID(alice.id)
        )
        payload = build_message(group.id, "After the removal")
        send = asyncio.create_task(alice_socket.call("message:send", payload))
        await wait_for_lock_waiters(database)

    message = (await send)["message"]

    await bob_socket.flush_events()
    assert message not in bob_socket.list_events("message:new")


async def test_send_that_loses_database_connection_can_be_repeated(
    chat, alice_socket, runtime, database
):
    payload = build_message(chat.id, "Hello")
    async with runtime.open_unit_of_work() as work:
        await lock_conversation(work.session, UUID(chat.id))
        send = asyncio.create_task(alice_socket.call("message:send", payload))
        await wait_for_lock_waiters(database)
        await database.execute(text(f"SELECT pg_terminate_backend(pid) {WRITER_BACKENDS}"))
        failed = await send

    repeated = await alice_socket.call("message:send", payload)

    assert failed["error"]["retryable"] is True
    assert repeated["message"]["sequenceNumber"] == 1


async def test_media_deleted_during_batch_fails_only_its_message(
    chat, alice, alice_socket, runtime, database
):
    media_id = await upload_image(alice)
    payloads = [
        build_message(chat.id, "Before"),
        build_message(chat.id, "Photo", kind="image", mediaId=media_id),
        build_message(chat.id, "After"),
    ]
    async with runtime.open_unit_of_work() as work:
        await MediaService(work).delete_unreferenced_media([UUID(media_id)])
        sends = asyncio.gather(*(alice_socket.call("message:send", item) for item in payloads))
        await wait_for_lock_waiters(database)

    results = await sends

    assert ["error" in result for result in results] == [False, True, False]
    assert list_bodies(await chat.get_history(alice)) == ["After", "Before"]


class TestRateLimit:
    @pytest.fixture
    async def server(self, start_server, monkeypatch):
        limit = RateLimit("messages", parse("2/day"))
        monkeypatch.setattr("kinloop.services.message_writer.MESSAGE_LIMIT", limit)
        return await start_server(rate_limits_enabled=True)

    async def test_excess_message_is_retryable(self, chat, alice, alice_socket):
        await chat.send_many(alice, 2)

        error = await chat.get_send_error(alice_socket)

        assert (error["code"], error["retryable"]) == ("rate_limited", True)

    async def test_repeated_id_ignores_limit(self, chat, alice):
        first, _ = await chat.send_many(alice, 2)

        assert await chat.send(alice, id=first["id"]) == first
