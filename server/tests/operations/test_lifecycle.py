import asyncio
from contextlib import AsyncExitStack
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import make_url, select, text

from benchmarks.processes import find_free_port
from dev.api_client import create_friendship, run_local_server
from dev.chat_client import build_message, open_direct_conversation
from dev.database import connect_to_cluster, create_temporary_database
from kinloop.exceptions import DatabaseUnavailableError
from kinloop.models.conversations import Conversation
from tests.support.adapters import create_test_adapters


class PrivateDatabase:
    """A database that refuses connections on demand, as a stopped PostgreSQL does."""

    def __init__(self, url):
        self.url = url
        self._name = make_url(str(url)).database

    async def stop(self):
        await self._execute(f"ALTER DATABASE {self._name} ALLOW_CONNECTIONS false")
        await self._execute(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
            f"WHERE datname = '{self._name}'"
        )

    async def start(self):
        await self._execute(f"ALTER DATABASE {self._name} ALLOW_CONNECTIONS true")

    async def _execute(self, statement):
        async with connect_to_cluster(self.url) as connection:
            await connection.execute(text(statement))


@pytest.fixture(scope="module")
async def private_database(settings):
    async with create_temporary_database(settings.database_url) as url:
        yield PrivateDatabase(url)


class TestDatabaseOutage:
    @pytest.fixture
    async def server(self, private_database, start_server):
        await private_database.start()
        return await start_server(database_url=private_database.url)

    async def test_request_is_a_503(self, alice, private_database):
        await private_database.stop()

        response = await alice.get("/account")

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")

    async def test_open_transaction_reports_the_outage(self, database, private_database):
        await database.execute(select(1))
        await private_database.stop()

        with pytest.raises(DatabaseUnavailableError):
            await database.execute(select(1))

    async def test_process_is_alive_but_not_ready(self, client, private_database):
        await private_database.stop()

        assert (await client.get("/health")).status_code == 200
        assert (await client.get("/health/ready")).status_code == 503

    async def test_server_recovers(self, client, private_database):
        await client.get("/health/ready")
        await private_database.stop()

        await private_database.start()

        assert (await client.get("/health/ready")).status_code == 200


async def test_refused_database_connection_is_a_503(start_server):
    server = await start_server(database_url=f"postgresql://127.0.0.1:{find_free_port()}/kinloop")

    assert (await server.client.get("/health/ready")).status_code == 503


async def test_shutdown_acknowledges_queued_messages(settings, runtime, alice, bob, connect_socket):
    await create_friendship(alice, bob)
    conversation_id = await open_direct_conversation(alice, bob)
    stack = AsyncExitStack()
    server = await stack.enter_async_context(
        run_local_server(settings, create_test_adapters(settings))
    )
    socket = await connect_socket(replace(alice, server=server))
    acknowledgements = []

    # The row lock keeps the messages queued until the shutdown has begun.
    async with runtime.open_unit_of_work() as work:
        await work.session.execute(select(Conversation).with_for_update())
        for body in "abc":
            payload = build_message(conversation_id, body)
            await socket.client.emit("message:send", payload, callback=acknowledgements.append)
        await socket.flush_events()
        shutdown = asyncio.create_task(stack.aclose())
        refusal = {}
        while "error" not in refusal:
            refusal = await socket.call("presence:set", {"online": False})
    await shutdown
    await socket.wait_for_event("disconnect")

    assert (refusal["error"]["code"], refusal["error"]["retryable"]) == ("shutting_down", True)
    assert [item["message"]["body"] for item in acknowledgements] == ["a", "b", "c"]


async def test_metrics_are_served_on_their_own_port(start_server):
    port = find_free_port()
    await start_server(metrics_port=port)

    async with httpx.AsyncClient(trust_env=False, timeout=60) as client:
        response = await client.get(f"http://127.0.0.1:{port}/metrics")

    assert 'kinloop_request_duration_seconds_count{method="GET",route="/health"' in response.text


async def test_public_port_serves_no_metrics(client):
    assert (await client.get("/metrics")).status_code == 404
