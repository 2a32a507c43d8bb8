from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from kinloop.clock import get_current_time
from kinloop.exceptions import UnauthorizedError
from kinloop.repositories import sessions
from kinloop.services.unit_of_work import Service

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "kinloop:access"
TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


class SessionService(Service):
    async def create_session(self, user_id: UUID, device_name: str | None) -> str:
        """Sign a device in and return its access token."""
        device_session = await sessions.insert_device_session(self.session, user_id, device_name)
        return self._encode_token(device_session.id)

    async def authenticate_token(self, token: str) -> AuthenticatedUser:
        device_session = await sessions.find_active_session(self.session, self._decode_token(token))
        if device_session is None:
            raise UnauthorizedError
        return AuthenticatedUser(id=device_session.user_id, session_id=device_session.id)

    async def refresh_session(self, session_id: UUID) -> str:
        """Return a token with a new expiry time for the same session."""
        device_session = await sessions.find_active_session(self.session, session_id)
        if device_session is None:
            raise UnauthorizedError
        device_session.refreshed_at = get_current_time()
        return self._encode_token(session_id)

    async def revoke_sessions(self, user_id: UUID, *, session_id: UUID | None = None) -> None:
        """Revoke one session of `user_id`, or all of them, and close their sockets."""
        revoked_ids = await sessions.delete_device_sessions(
            self.session, user_id, session_id=session_id
        )
        self.work.run_after_commit(lambda: self.work.runtime.events.close_sessions(revoked_ids))

    def _load_key(self) -> jwt.Key:
        return jwt.Key.load(self.settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)

    def _encode_token(self, session_id: UUID) -> str:
        claims = {
            "sub": str(session_id),
            "aud": TOKEN_AUDIENCE,
            "exp": get_current_time() + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._load_key(), TOKEN_ALGORITHM)

    def _decode_token(self, token: str) -> UUID:
        try:
            claims = jwt.decode(token, self._load_key(), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError from error
        return UUID(claims["sub"])
