from collections.abc import Collection
from typing import Protocol
from uuid import UUID


class PresenceStore(Protocol):
    """Knows each user's foreground connections. A user who has one is online."""

    async def add_connection(self, user_id: UUID, connection_id: str) -> bool:
        """Return whether the user was offline before."""

    async def remove_connection(self, user_id: UUID, connection_id: str) -> bool:
        """Return whether this was the user's last connection."""

    async def filter_online_users(self, user_ids: Collection[UUID]) -> list[UUID]:
        """Return those of `user_ids` who are online."""

    async def renew_connections(self) -> list[UUID]:
        """Keep this process's connections from expiring, and remove those that have expired.

        Return the users who went online or offline as a result.
        """


class MemoryPresenceStore:
    """The store of a server that runs as one process."""

    def __init__(self) -> None:
        self._connection_ids: dict[UUID, set[str]] = {}

    async def add_connection(self, user_id: UUID, connection_id: str) -> bool:
        was_offline = user_id not in self._connection_ids
        self._connection_ids.setdefault(user_id, set()).add(connection_id)
        return was_offline

    async def remove_connection(self, user_id: UUID, connection_id: str) -> bool:
        connection_ids = self._connection_ids.get(user_id, set())
        if connection_ids == {connection_id}:
            del self._connection_ids[user_id]
            return True
        connection_ids.discard(connection_id)
        return False

    async def filter_online_users(self, user_ids: Collection[UUID]) -> list[UUID]:
        return [user_id for user_id in user_ids if user_id in self._connection_ids]

    async def renew_connections(self) -> list[UUID]:
        return []

    def has_connection(self, user_id: UUID, connection_id: str) -> bool:
        return connection_id in self._connection_ids.get(user_id, ())

    def list_connections(self) -> list[tuple[UUID, str]]:
        return [
            (user_id, connection_id)
            for user_id, connection_ids in self._connection_ids.items()
            for connection_id in connection_ids
        ]
