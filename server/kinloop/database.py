from pydantic import PostgresDsn
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 20


def create_database_engine(database_url: PostgresDsn) -> AsyncEngine:
    """Create an asyncpg engine from a plain postgresql:// URL."""
    url = make_url(str(database_url))
    # asyncpg's name for libpq's `sslmode` parameter is `ssl`.
    query = {("ssl" if name == "sslmode" else name): value for name, value in url.query.items()}
    return create_async_engine(
        url.set(drivername="postgresql+asyncpg", query=query),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold message text and email addresses.
        hide_parameters=True,
        # Compiling the visibility predicates with the JIT takes longer than running them.
        connect_args={"server_settings": {"jit": "off"}},
    )
