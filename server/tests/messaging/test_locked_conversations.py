"""Sends while another transaction, such as an erasure, holds a conversation's row lock."""

import asyncio
from uuid import UUID

from dev.chat_client import build_message
from kinloop.repositories.conversations import lock_conversation
from tests.support.chats import list_bodies
from tests.support.locks import wait_for_lock_waiters


def start_send(socket, chat, body):
    return asyncio.create_task(socket.call("message:send", build_message(chat.id, body)))


async def test_locked_conversation_does_not_delay_another(
    chat, group, alice, connect_socket, runtime
):
    socket = await connect_socket(alice)
    async with runtime.open_unit_of_work() as work:
        await lock_conversation(work.session, UUID(chat.id))
        locked_send = start_send(socket, chat, "Locked")

        acknowledgement = await start_send(socket, group, "Not locked")

        assert acknowledgement["message"]["body"] == "Not locked"
        assert not locked_send.done()
    await locked_send


async def test_sends_to_locked_conversation_keep_their_order(
    chat, alice, connect_socket, runtime, database
):
    socket = await connect_socket(alice)
    async with runtime.open_unit_of_work() as work:
        await lock_conversation(work.session, UUID(chat.id))
        sends = [start_send(socket, chat, "1"), start_send(socket, chat, "2")]
        await wait_for_lock_waiters(database)
        sends.append(start_send(socket, chat, "3"))
        await socket.flush_events()

    await asyncio.gather(*sends, start_send(socket, chat, "4"))

    assert list_bodies(await chat.get_history(alice)) == ["4", "3", "2", "1"]


async def test_send_to_locked_conversation_is_delivered_once(
    chat, alice, bob, connect_socket, runtime, database
):
    sender_socket, recipient_socket = await connect_socket(alice), await connect_socket(bob)
    async with runtime.open_unit_of_work() as work:
        await lock_conversation(work.session, UUID(chat.id))
        send = start_send(sender_socket, chat, "Hello")
        await wait_for_lock_waiters(database)

    message = (await send)["message"]

    await recipient_socket.flush_events()
    assert recipient_socket.list_events("message:new") == [message]
