import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from limits import parse

from dev.chat_client import build_message
from kinloop.body_limit import MAX_BODY_BYTES
from kinloop.realtime.gateway import EVENT_LIMIT
from kinloop.realtime.server import MAX_FRAME_BYTES
from kinloop.services.auth import LOGIN_ADDRESS_LIMIT
from kinloop.services.friendships import FRIEND_REQUEST_LIMIT
from kinloop.services.reports import REPORT_LIMIT
from kinloop.services.uploads import UPLOAD_LIMIT
from kinloop.services.users import SEARCH_LIMIT
from tests.support.accounts import advance_clock

ABSENT_ID = str(uuid4())


async def test_large_body_is_refused_before_it_is_sent(client):
    reader, writer = await asyncio.open_connection("127.0.0.1", client.base_url.port)

    writer.write(
        b"POST /auth/login HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Type: application/json\r\n"
        b"Content-Length: %d\r\n\r\n" % (MAX_BODY_BYTES + 1)
    )

    assert (await reader.readline()).startswith(b"HTTP/1.1 413")
    writer.close()


async def test_large_chunked_body_is_refused(client):
    async def generate_chunks():
        yield b" " * MAX_BODY_BYTES
        yield b"{}"

    response = await client.post("/auth/login", content=generate_chunks())

    assert (response.status_code, response.json().keys()) == (413, {"code", "message"})


async def test_large_frame_closes_the_socket(alice, connect_socket):
    socket = await connect_socket(alice)

    await socket.client.emit("message:send", build_message(ABSENT_ID, "a" * MAX_FRAME_BYTES))

    assert await socket.wait_for_event("disconnect")


class TestRateLimits:
    @pytest.fixture
    async def server(self, start_server):
        return await start_server(rate_limits_enabled=True)

    @pytest.fixture
    def allow_one_use(self, monkeypatch):
        return lambda limit: monkeypatch.setitem(vars(limit), "rate", parse("1/day"))

    @pytest.mark.parametrize(
        ("limit", "method", "url", "body"),
        [
            (UPLOAD_LIMIT, "POST", "/media", {"kind": "file", "mime": "text/plain", "bytes": 1}),
            (FRIEND_REQUEST_LIMIT, "POST", "/friendships", {"addresseeId": ABSENT_ID}),
            (SEARCH_LIMIT, "GET", "/users?handle=carol", None),
            (SEARCH_LIMIT, "GET", "/messages/search?query=hello", None),
            (
                REPORT_LIMIT,
                "POST",
                "/reports",
                {"targetType": "user", "targetId": ABSENT_ID, "reason": "spam"},
            ),
        ],
    )
    async def test_route_is_limited_per_user(
        self, alice, bob, allow_one_use, limit, method, url, body
    ):
        allow_one_use(limit)

        responses = [await user.request(method, url, json=body) for user in (alice, alice, bob)]

        assert [response.status_code == 429 for response in responses] == [False, True, False]

    async def test_limit_resets_after_its_window(self, alice, allow_one_use, time_machine):
        allow_one_use(SEARCH_LIMIT)
        await alice.get("/users?handle=carol")

        advance_clock(time_machine, timedelta(days=1, seconds=1))

        assert (await alice.get("/users?handle=carol")).status_code == 200

    async def test_socket_events_are_limited(self, alice, connect_socket, allow_one_use):
        allow_one_use(EVENT_LIMIT)
        socket = await connect_socket(alice)
        await socket.call("presence:set", {"online": True})

        error = (await socket.call("typing", {"conversationId": ABSENT_ID}))["error"]

        assert (error["code"], error["retryable"]) == ("rate_limited", True)

    @pytest.mark.parametrize(
        ("trusted_proxies", "expected_status"), [("127.0.0.1", 200), ("192.0.2.0/24", 429)]
    )
    async def test_forwarded_address_counts_only_from_trusted_proxy(
        self, alice, start_server, allow_one_use, trusted_proxies, expected_status
    ):
        allow_one_use(LOGIN_ADDRESS_LIMIT)
        server = await start_server(rate_limits_enabled=True, trusted_proxies=trusted_proxies)
        user = replace(alice, server=server)
        body = {"email": user.email, "password": user.password}
        await user.post("/auth/login", json=body, headers={"X-Forwarded-For": "203.0.113.1"})

        response = await user.post(
            "/auth/login", json=body, headers={"X-Forwarded-For": "203.0.113.2"}
        )

        assert response.status_code == expected_status
