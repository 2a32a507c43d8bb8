import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 512 * 1024
# An upload is streamed, and limited to the size that was declared for it.
UPLOAD_PATH = re.compile(r"/media/[^/]+/content")


class BodyLimitMiddleware:
    """Refuse a large body by its Content-Length before reading it, or once it passes the limit.

    FastAPI's `max_body_size` answers in plain text, without the `{code, message}` of this API.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or UPLOAD_PATH.fullmatch(scope["path"]):
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception during the reading of a body into a 400.
        raise HTTPException(413, f"The request body is larger than {MAX_BODY_BYTES} bytes")
