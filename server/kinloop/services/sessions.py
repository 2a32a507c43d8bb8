from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from kinloop.clock import get_current_time
from kinloop.exceptions import NotFoundError, UnauthorizedError
from kinloop.models.users import User
from kinloop.repositories import sessions, users
from kinloop.schemas.auth import Device
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.services.tokens import ACCESS_TOKEN
from kinloop.services.unit_of_work import Service


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


class SessionService(Service):
    async def create_session(self, user_id: UUID, device_name: str | None) -> str:
        """Sign a device in and return its access token."""
        device_session = await sessions.insert_device_session(self.session, user_id, device_name)
        return ACCESS_TOKEN.encode_token(str(device_session.id), self.settings)

    async def authenticate_token(self, token: str) -> AuthenticatedUser:
        subject = ACCESS_TOKEN.decode_subject(token, self.settings)
        if subject is None:
            raise UnauthorizedError
        return await self._authenticate_session(UUID(subject))

    async def lock_caller(self, caller: AuthenticatedUser) -> User:
        """Lock the caller's account, and refuse a session that was revoked during the request."""
        user = await users.lock_user(self.session, caller.id)
        await self._authenticate_session(caller.session_id)
        return user

    async def refresh_session(self, caller: AuthenticatedUser) -> str:
        """Return a token with a new expiry time for the same session."""
        if not await sessions.update_refresh_time(self.session, caller.session_id):
            raise UnauthorizedError
        return ACCESS_TOKEN.encode_token(str(caller.session_id), self.settings)

    async def list_devices(self, caller: AuthenticatedUser, query: PageQuery) -> Page[Device]:
        page = await sessions.list_device_sessions(self.session, caller.id, query)
        items = [
            Device(
                id=record.id,
                name=record.device_name,
                created_at=record.created_at,
                last_active_at=record.refreshed_at,
                is_current=record.id == caller.session_id,
            )
            for record in page.records
        ]
        return Page(items=items, next_cursor=page.next_cursor)

    async def revoke_session(self, user_id: UUID, session_id: UUID) -> None:
        revoked_ids = await sessions.delete_device_session(self.session, user_id, session_id)
        if not revoked_ids:
            raise NotFoundError("Device")
        self._close_sockets(revoked_ids)

    async def revoke_sessions(self, user_id: UUID, *, kept_session_id: UUID | None = None) -> None:
        self._close_sockets(
            await sessions.delete_device_sessions(
                self.session, user_id, kept_session_id=kept_session_id
            )
        )

    async def revoke_invalid_sessions(self) -> None:
        """Revoke expired sessions, and those of users whom the moderator console suspended."""
        cutoff_time = get_current_time() - ACCESS_TOKEN.lifetime
        self._close_sockets(
            await sessions.delete_invalid_sessions(self.session, refreshed_before=cutoff_time)
        )

    async def close_inactive_sessions(self, session_ids: set[UUID]) -> None:
        """Close the sockets of those sessions that are revoked or whose account is not active."""
        active_ids = await sessions.list_active_session_ids(self.session, session_ids)
        self._close_sockets(session_ids.difference(active_ids))

    async def _authenticate_session(self, session_id: UUID) -> AuthenticatedUser:
        user_id = await sessions.find_active_user_id(self.session, session_id)
        if user_id is None:
            raise UnauthorizedError
        return AuthenticatedUser(id=user_id, session_id=session_id)

    def _close_sockets(self, session_ids: Collection[UUID]) -> None:
        if session_ids:
            self.work.run_after_commit(lambda: self.work.runtime.events.close_sessions(session_ids))
