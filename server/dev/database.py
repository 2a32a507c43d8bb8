"""Creates, migrates and drops databases, for the dev entry, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.config import SERVER_DIRECTORY
from kinloop.database import create_database_engine


def replace_database_name(database_url: PostgresDsn, name: str) -> PostgresDsn:
    url = make_url(str(database_url)).set(database=name)
    return PostgresDsn(url.render_as_string(hide_password=False))


def create_alembic_config(database_url: PostgresDsn) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@asynccontextmanager
async def connect_to_cluster(database_url: PostgresDsn) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_missing_database(database_url: PostgresDsn) -> None:
    name = make_url(str(database_url)).database or ""
    async with connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))


async def prepare_database(database_url: PostgresDsn) -> None:
    """Create the database if it is absent, and apply every migration."""
    await create_missing_database(database_url)
    # Alembic starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_empty_database(cluster_url: PostgresDsn) -> AsyncIterator[PostgresDsn]:
    """Yield the URL of a new database on the same PostgreSQL as `cluster_url`, then drop it."""
    name = f"kinloop_temporary_{uuid4().hex}"
    database_url = replace_database_name(cluster_url, name)
    try:
        await create_missing_database(database_url)
        yield database_url
    finally:
        async with connect_to_cluster(cluster_url) as connection:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@asynccontextmanager
async def create_temporary_database(cluster_url: PostgresDsn) -> AsyncIterator[PostgresDsn]:
    """As `create_empty_database`, with every migration applied."""
    async with create_empty_database(cluster_url) as database_url:
        await prepare_database(database_url)
        yield database_url
