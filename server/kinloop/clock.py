from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time for every stored timestamp. SQL never calls now(), so tests can move it."""
    return datetime.now(UTC)
