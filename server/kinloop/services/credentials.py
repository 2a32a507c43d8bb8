"""The email address and password of a signed-in user."""

from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, ConflictError
from kinloop.repositories import users
from kinloop.schemas.auth import EmailConfirmation, PasswordChange, Reauthentication
from kinloop.schemas.common import IdEvent
from kinloop.schemas.users import Account
from kinloop.services.account import create_account_response
from kinloop.services.codes import CodeService
from kinloop.services.passwords import hash_password, verify_password
from kinloop.services.sessions import AuthenticatedUser, SessionService
from kinloop.services.unit_of_work import Service

PASSWORD_CHECK_LIMIT = RateLimit("password checks of one account", parse("10 per 5 minutes"))


class EmailTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("email_taken", "The email address has an account", field="email")


class CredentialService(Service):
    async def confirm_email(
        self, caller: AuthenticatedUser, request: EmailConfirmation, client_address: str
    ) -> Account:
        """Confirm the account's address, or replace an unconfirmed one with `request.email`."""
        await CodeService(self.work).consume_code(request.email, request.code, client_address)
        user = await SessionService(self.work).lock_caller(caller)
        if user.email_confirmed_at and user.email != request.email:
            raise ConflictError(
                "email_already_confirmed", "A confirmed address cannot be replaced", field="email"
            )
        if not await users.update_email(self.session, user, request.email):
            raise EmailTakenError
        user.email_confirmed_at = get_current_time()
        self.work.publish_event("user:updated", IdEvent(id=user.id), [user.id])
        return create_account_response(user)

    async def change_password(self, caller: AuthenticatedUser, request: PasswordChange) -> Account:
        """Set the password and sign every other device out."""
        user = await users.get_user(self.session, caller.id)
        await self.work.commit()
        if user.password_hash:
            await self._check_password(caller.id, request.current_password or "", "currentPassword")
        password_hash = await hash_password(request.new_password, self.settings.bcrypt_rounds)
        session_service = SessionService(self.work)
        user = await session_service.lock_caller(caller)
        user.password_hash = password_hash
        await session_service.revoke_sessions(user.id, kept_session_id=caller.session_id)
        return create_account_response(user)

    async def reauthenticate_user(
        self, user_id: UUID, request: Reauthentication, client_address: str
    ) -> None:
        if request.code:
            email = (await users.get_user(self.session, user_id)).email or ""
            await CodeService(self.work).consume_code(email, request.code, client_address)
        else:
            await self._check_password(user_id, request.password or "", "password")

    async def _check_password(self, user_id: UUID, password: str, field: str) -> None:
        await self.adapters.rate_limiter.enforce_limit(PASSWORD_CHECK_LIMIT, user_id)
        user = await users.get_user(self.session, user_id)
        await self.work.commit()
        if not await verify_password(password, user.password_hash, self.settings.bcrypt_rounds):
            raise ApiError("wrong_password", "The password is wrong", field=field)
