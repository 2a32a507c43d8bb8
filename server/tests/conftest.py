"""Fixtures that every test shares: a migrated database, and the server on a real socket."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import replace
from itertools import count

import pytest
import structlog
from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api_client import create_friendship, run_local_server, sign_up_user
from dev.chat_client import open_direct_conversation
from dev.config import DevSettings
from dev.database import create_temporary_database
from kinloop.config import Settings
from kinloop.models.base import Base
from tests.support.adapters import create_test_adapters
from tests.support.chats import Chat
from tests.support.groups import create_group
from tests.support.locks import wait_for_lock_waiters
from tests.support.sockets import SocketClient

# A failing test shows the server's whole traceback, which release logs omit.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database(DevSettings().database_url) as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="a-test-secret-with-at-least-32-bytes",
            public_url="http://127.0.0.1",
            smtp_url="smtp://127.0.0.1:1",
            mail_from="Kinloop <hello@kinloop.example>",
            media_directory=tmp_path_factory.mktemp("media"),
            redis_url=None,
            rate_limits_enabled=False,
            scheduler_enabled=False,
            bcrypt_rounds=4,
            # Parallel workers share PostgreSQL's default limit of 100 connections.
            database_pool_size=8,
        )


@pytest.fixture(scope="session")
async def shared_server(settings):
    # The periodic session check would close sockets at an arbitrary point of a test.
    settings = settings.model_copy(update={"session_check_seconds": 24 * 3600})
    async with run_local_server(settings, create_test_adapters(settings)) as server:
        yield server


@pytest.fixture
async def empty_tables(shared_server):
    deletes = [f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)]
    async with shared_server.app.state.runtime.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {' '.join(deletes)} END $$"))


@pytest.fixture
def server(shared_server, empty_tables):
    """The server that the other fixtures use. A module overrides it with `start_server`."""
    return shared_server


@pytest.fixture
async def start_server(settings, empty_tables):
    """Start a server with other settings or adapters, on the same database."""
    async with AsyncExitStack() as stack:

        async def start(adapter_overrides=None, **setting_overrides):
            server_settings = Settings(**{**dict(settings), **setting_overrides})
            adapters = replace(create_test_adapters(server_settings), **(adapter_overrides or {}))
            return await stack.enter_async_context(run_local_server(server_settings, adapters))

        yield start


@pytest.fixture
def client(server):
    """An HTTP client that is not signed in."""
    return server.client


@pytest.fixture
def runtime(server):
    return server.app.state.runtime


@pytest.fixture
async def database(runtime):
    """An autocommit session, for direct reads and for writes as the moderator console."""
    engine = runtime.engine.execution_options(isolation_level="AUTOCOMMIT")
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def create_user(server):
    user_numbers = count(1)

    async def create(handle=None, display_name=None):
        handle = handle or f"user{next(user_numbers)}"
        return await sign_up_user(
            server,
            handle=handle,
            display_name=display_name or handle.title(),
            email=f"{handle}@example.com",
            password="correct horse",
        )

    return create


@pytest.fixture
async def alice(create_user):
    return await create_user("alice")


@pytest.fixture
async def bob(create_user):
    return await create_user("bob")


@pytest.fixture
async def carol(create_user):
    return await create_user("carol")


@pytest.fixture
async def friendship(alice, bob):
    """The id of the accepted friendship between alice and bob."""
    return await create_friendship(alice, bob)


@pytest.fixture
async def chat(alice, bob, friendship):
    """The direct conversation of the friends alice and bob."""
    return Chat(await open_direct_conversation(alice, bob))


@pytest.fixture
async def group(alice, bob, carol):
    """A group that alice owns, with bob and carol as members."""
    return await create_group(alice, [bob, carol])


@pytest.fixture
async def connect_socket(server):
    async with AsyncExitStack() as stack:

        async def connect(user):
            socket = SocketClient()
            stack.push_async_callback(socket.close)
            await socket.connect(user.server.url, user.token)
            return socket

        yield connect


@pytest.fixture
def executed_statements(runtime):
    """The SQL that the server has run since the test last cleared this list."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def run_behind_statement(runtime, database):
    """Run `statement`, commit once each request waits for a lock, and return their results."""

    async def run(statement, *requests):
        tasks = []
        async with runtime.engine.begin() as connection:
            await connection.execute(statement)
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_lock_waiters(database, len(tasks))
        return await asyncio.gather(*tasks)

    return run
