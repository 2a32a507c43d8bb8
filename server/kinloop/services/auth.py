"""The ways to sign a device in and out."""

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, ConflictError, ForbiddenError, InvalidInputError
from kinloop.models.users import User, UserStatus
from kinloop.repositories import emails, users
from kinloop.schemas.auth import (
    AuthResponse,
    CodeVerification,
    LoginRequest,
    PasswordReset,
    SignupRequest,
    SignupTokenResponse,
)
from kinloop.services.account import create_account_response
from kinloop.services.codes import CodeService
from kinloop.services.credentials import EmailTakenError
from kinloop.services.passwords import hash_password, verify_password
from kinloop.services.sessions import AuthenticatedUser, SessionService
from kinloop.services.tokens import SIGNUP_TOKEN
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

SIGNUP_LIMIT = RateLimit("sign-ups from one address", parse("60/hour"))
LOGIN_ADDRESS_LIMIT = RateLimit("sign-ins from one address", parse("60/minute"))
LOGIN_EMAIL_LIMIT = RateLimit("sign-ins to one account", parse("10 per 5 minutes"))


class AuthService(Service):
    async def sign_up(self, request: SignupRequest, client_address: str) -> AuthResponse:
        await self.adapters.rate_limiter.enforce_limit(SIGNUP_LIMIT, client_address)
        email = self._get_signup_email(request)
        rounds = self.settings.bcrypt_rounds
        password_hash = await hash_password(request.password, rounds) if request.password else None
        user = await users.insert_user(
            self.session,
            email=email,
            handle=request.handle,
            display_name=request.display_name,
            password_hash=password_hash,
        )
        if user is None:
            if await users.is_handle_taken(self.session, request.handle):
                raise ConflictError("handle_taken", "Handle taken", field="handle")
            raise EmailTakenError
        if request.signup_token:
            user.email_confirmed_at = get_current_time()
        return await self._start_session(user, request.device_name)

    async def log_in(self, request: LoginRequest, client_address: str) -> AuthResponse:
        await self.adapters.rate_limiter.enforce_limit(LOGIN_ADDRESS_LIMIT, client_address)
        await self.adapters.rate_limiter.enforce_limit(LOGIN_EMAIL_LIMIT, request.email)
        user = await users.find_user_by_email(self.session, request.email)
        password_hash = user.password_hash if user else None
        await self.work.commit()
        if await verify_password(request.password, password_hash, self.settings.bcrypt_rounds):
            # The password may have been revoked while it was being verified.
            user = await users.lock_user_by_email(self.session, request.email)
            if user and user.password_hash == password_hash:
                return await self._start_session(user, request.device_name)
        raise ApiError("wrong_credentials", "The email address or password is wrong")

    async def verify_code(
        self, request: CodeVerification, client_address: str
    ) -> AuthResponse | SignupTokenResponse:
        await CodeService(self.work).consume_code(request.email, request.code, client_address)
        user = await users.lock_user_by_email(self.session, request.email)
        if user is None:
            signup_token = SIGNUP_TOKEN.encode_token(request.email, self.settings)
            return SignupTokenResponse(signup_token=signup_token)
        # Whoever signed up with an unconfirmed address may not be the owner of the mailbox.
        is_takeover = user.email_confirmed_at is None
        if is_takeover:
            await self._replace_credentials(user, password_hash=None)
        return await self._start_session(user, request.device_name, is_password_revoked=is_takeover)

    async def reset_password(self, request: PasswordReset, client_address: str) -> AuthResponse:
        await CodeService(self.work).consume_code(request.email, request.code, client_address)
        password_hash = await hash_password(request.password, self.settings.bcrypt_rounds)
        user = await users.lock_user_by_email(self.session, request.email)
        if user is None:
            raise ApiError("account_not_found", "The email address has no account", field="email")
        await self._replace_credentials(user, password_hash)
        return await self._start_session(user, request.device_name)

    async def refresh_token(self, caller: AuthenticatedUser) -> AuthResponse:
        access_token = await SessionService(self.work).refresh_session(caller)
        user = await users.get_user(self.session, caller.id)
        return AuthResponse(access_token=access_token, user=create_account_response(user))

    async def log_out(self, caller: AuthenticatedUser) -> None:
        await SessionService(self.work).revoke_session(caller.id, caller.session_id)

    def _get_signup_email(self, request: SignupRequest) -> str:
        if request.signup_token:
            email = SIGNUP_TOKEN.decode_subject(request.signup_token, self.settings)
            if email is None:
                raise ApiError(
                    "signup_token_expired", "signupToken is invalid or expired", field="signupToken"
                )
            return email
        if request.email is None:
            raise InvalidInputError("email", "is required without signupToken")
        if request.password is None:
            raise InvalidInputError("password", "is required without signupToken")
        return request.email

    async def _replace_credentials(self, user: User, password_hash: str | None) -> None:
        """Give the owner of the mailbox sole access to the account."""
        user.password_hash = password_hash
        user.email_confirmed_at = user.email_confirmed_at or get_current_time()
        await SessionService(self.work).revoke_sessions(user.id)

    async def _start_session(
        self, user: User, device_name: str | None, *, is_password_revoked: bool = False
    ) -> AuthResponse:
        """Sign a device in to the locked `user`, which cancels a pending deletion."""
        if user.status == UserStatus.SUSPENDED:
            raise ForbiddenError("account_suspended", "The account is suspended")
        is_restored = user.status == UserStatus.PENDING_DELETION
        user.status = UserStatus.ACTIVE
        user.deleted_at = None
        if is_restored:
            await emails.delete_emails_to(self.session, user.email or "")
            await UserService(self.work).publish_user_update(user.id)
        return AuthResponse(
            access_token=await SessionService(self.work).create_session(user.id, device_name),
            user=create_account_response(user),
            is_restored=is_restored,
            is_password_revoked=is_password_revoked,
        )
