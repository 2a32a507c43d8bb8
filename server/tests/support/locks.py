"""Makes requests overlap at a chosen row lock, whatever the speed of the machine."""

import asyncio

from sqlalchemy import text

from kinloop.services.message_writer import WRITER_NAME

# The first writer hands a send to the deferred writer when it has waited for a moment.
WAITER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    " AND application_name != :writer_name"
).bindparams(writer_name=WRITER_NAME)
POLL_INTERVAL_SECONDS = 0.01


async def wait_for_lock_waiters(database, waiter_count=1):
    while await database.scalar(WAITER_COUNT_QUERY) < waiter_count:  # noqa: ASYNC110
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
