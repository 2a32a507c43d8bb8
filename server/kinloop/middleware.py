import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kinloop.error_handlers import create_error_response
from kinloop.metrics import REQUEST_DURATION

logger = structlog.get_logger(__name__)

SECURITY_HEADERS = {
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}


class RequestContextMiddleware:
    """Give each request an id and a log line, add security headers, and report faults as JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.update({**SECURITY_HEADERS, "X-Request-Id": request_id})
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    response = create_error_response(500, "server_error", "Internal server error")
                    await response(scope, receive, send_with_headers)
            # The route template is logged because a path or query can hold a token or search text.
            route = getattr(scope.get("route"), "path", None)
            duration_seconds = time.perf_counter() - start_time
            REQUEST_DURATION.labels(scope["method"], route, status_code).observe(duration_seconds)
            logger.info(
                "request",
                method=scope["method"],
                route=route,
                status_code=status_code,
                duration_ms=round(duration_seconds * 1000, 1),
            )
