import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from dev.api_client import read_json


class Mailbox:
    """An aiosmtpd handler that keeps the emails that it accepts."""

    def __init__(self):
        self.url = None
        self.reset()

    def reset(self):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.data_reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    def read_last_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content()).group()


@asynccontextmanager
async def run_smtp_server(implicit_tls_context=None, **smtp_options):
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options),
        "127.0.0.1",
        0,
        ssl=implicit_tls_context,
    )
    mailbox.url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    async with server:
        yield mailbox


async def request_code(client, mailbox, email):
    read_json(await client.post("/auth/code/request", json={"email": email}))
    return mailbox.read_last_code()


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
