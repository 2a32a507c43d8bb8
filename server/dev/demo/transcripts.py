"""Sends a written conversation through the API, and then backdates its messages."""

from collections.abc import Sequence
from contextlib import AsyncExitStack
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import update

from dev.api_client import ApiUser, LocalServer
from dev.chat_client import add_reaction, open_chat_socket
from dev.uploads import get_demo_file_kind, upload_demo_file
from kinloop.clock import get_current_time
from kinloop.models.conversations import Conversation, Membership
from kinloop.models.messages import Message

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class Line:
    age_minutes: int
    sender: str
    body: str | None = None
    # A file of dev/media.
    file_name: str | None = None
    # The body of an earlier line.
    reply_to: str | None = None
    # Emoji by handle.
    reactions: dict[str, str] = field(default_factory=dict)
    seen_by: Sequence[str] = ()
    # Further fields of `message:send`.
    fields: dict[str, Any] = field(default_factory=dict)


async def send_transcript(
    users: dict[str, ApiUser], conversation_id: str, lines: Sequence[Line]
) -> list[dict[str, Any]]:
    """Send `lines`, oldest first, and return the stored messages."""
    messages: list[dict[str, Any]] = []
    async with AsyncExitStack() as stack:
        sockets = {
            handle: await stack.enter_async_context(open_chat_socket(users[handle]))
            for handle in {handle for line in lines for handle in (line.sender, *line.seen_by)}
        }
        for line in lines:
            fields = dict(line.fields)
            if line.file_name:
                fields["kind"] = get_demo_file_kind(line.file_name)
                fields["mediaId"] = await upload_demo_file(users[line.sender], line.file_name)
            if line.reply_to:
                ids_by_body = {message["body"]: message["id"] for message in messages}
                fields["replyToId"] = ids_by_body[line.reply_to]
            message = await sockets[line.sender].send_message(conversation_id, line.body, **fields)
            for handle, emoji in line.reactions.items():
                await add_reaction(users[handle], message, emoji)
            for handle in line.seen_by:
                await sockets[handle].mark_seen(message)
            messages.append(message)
    await _backdate_messages(users[lines[0].sender].server, lines, messages)
    return messages


async def _backdate_messages(
    server: LocalServer, lines: Sequence[Line], messages: Sequence[dict[str, Any]]
) -> None:
    now = get_current_time()
    rows = [
        {"id": UUID(message["id"]), "created_at": now - timedelta(minutes=line.age_minutes)}
        for line, message in zip(lines, messages, strict=True)
    ]
    conversation_id = UUID(messages[0]["conversationId"])
    async with server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(update(Message), rows)
        await work.session.execute(
            update(Conversation)
            .where(Conversation.id == conversation_id)
            .values(last_message_at=rows[-1]["created_at"])
        )
        await work.session.execute(
            update(Membership)
            .where(
                Membership.conversation_id == conversation_id,
                Membership.last_read_message_id == Message.id,
            )
            .values(last_read_at=Message.created_at + timedelta(minutes=1))
        )
