"""Dev entry: `python -m dev`. Prepares the database, loads demo data once, and serves."""

import argparse
import asyncio
import logging
import sys
from contextlib import suppress
from dataclasses import replace

import asyncpg
from sqlalchemy.exc import DBAPIError
from starlette.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.catalogue import import_starter_catalogue
from dev.config import DevSettings
from dev.database import prepare_database
from dev.demo import load_demo_data
from dev.push import WebSocketPushSender
from kinloop.app import create_app
from kinloop.http_server import create_http_server
from kinloop.logs import configure_logging


async def serve_dev_app(*, has_demo_data: bool) -> None:
    settings = DevSettings()
    try:
        await prepare_database(settings.database_url)
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable ({reason}). Start it, or set DATABASE_URL in .env.")
    await import_starter_catalogue(settings)
    adapters = create_dev_adapters(settings)
    if has_demo_data:
        await load_demo_data(settings, adapters)
    push_sender = WebSocketPushSender()
    api = create_app(settings, replace(adapters, push_sender=push_sender))
    api.include_router(push_sender.router)
    # The browser preview has another origin than the server.
    app = CORSMiddleware(
        api,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    await create_http_server(app, settings).serve()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--no-demo-data", action="store_true")
    arguments = parser.parse_args()
    configure_logging(logging.WARNING)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_dev_app(has_demo_data=not arguments.no_demo_data))
