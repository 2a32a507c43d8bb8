import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

# A burst of sign-ins queues here, and leaves the other cores to message delivery.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


async def hash_password(password: str, rounds: int) -> str:
    context = _get_context(rounds)
    return await asyncio.wrap_future(_executor.submit(context.hash, password))


async def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    """Return whether `password` matches. Without a hash it takes as long, and returns False."""
    context = _get_context(rounds)
    return await asyncio.wrap_future(_executor.submit(context.verify, password, password_hash))


@cache
def _get_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 does not.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
