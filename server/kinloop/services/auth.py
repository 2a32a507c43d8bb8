from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ApiError, ConflictError, ForbiddenError
from kinloop.models.users import User, UserStatus
from kinloop.repositories import users
from kinloop.schemas.auth import AuthResponse, LoginRequest, SignupRequest
from kinloop.services.account import create_account_response
from kinloop.services.passwords import hash_password, verify_password
from kinloop.services.sessions import AuthenticatedUser, SessionService
from kinloop.services.unit_of_work import Service

SIGNUP_LIMIT = RateLimit("sign-ups from one address", parse("60/hour"))
LOGIN_ADDRESS_LIMIT = RateLimit("sign-ins from one address", parse("60/minute"))
LOGIN_EMAIL_LIMIT = RateLimit("sign-ins to one account", parse("10 per 5 minutes"))


class AuthService(Service):
    async def sign_up(self, request: SignupRequest, client_address: str) -> AuthResponse:
        await self.adapters.rate_limiter.enforce_limit(SIGNUP_LIMIT, client_address)
        password_hash = await hash_password(request.password, self.settings.bcrypt_rounds)
        user = await users.insert_user(
            self.session,
            email=request.email,
            handle=request.handle,
            display_name=request.display_name,
            password_hash=password_hash,
        )
        if user:
            return await self._start_session(user, request.device_name)
        if await users.is_handle_taken(self.session, request.handle):
            raise ConflictError("handle_taken", "Handle taken", field="handle")
        raise ConflictError("email_taken", "The email address has an account", field="email")

    async def log_in(self, request: LoginRequest, client_address: str) -> AuthResponse:
        await self.adapters.rate_limiter.enforce_limit(LOGIN_ADDRESS_LIMIT, client_address)
        await self.adapters.rate_limiter.enforce_limit(LOGIN_EMAIL_LIMIT, request.email)
        user = await users.find_user_by_email(self.session, request.email)
        await self.work.commit()
        is_valid = await verify_password(
            request.password, user.password_hash if user else None, self.settings.bcrypt_rounds
        )
        if user is None or not is_valid:
            raise ApiError("wrong_credentials", "The email address or password is wrong")
        return await self._start_session(user, request.device_name)

    async def refresh_token(self, caller: AuthenticatedUser) -> AuthResponse:
        access_token = await SessionService(self.work).refresh_session(caller.session_id)
        user = await users.get_user(self.session, caller.id)
        return AuthResponse(access_token=access_token, user=create_account_response(user))

    async def log_out(self, caller: AuthenticatedUser) -> None:
        await SessionService(self.work).revoke_sessions(caller.id, session_id=caller.session_id)

    async def _start_session(self, user: User, device_name: str | None) -> AuthResponse:
        if user.status == UserStatus.SUSPENDED:
            raise ForbiddenError("account_suspended", "The account is suspended")
        access_token = await SessionService(self.work).create_session(user.id, device_name)
        return AuthResponse(access_token=access_token, user=create_account_response(user))
