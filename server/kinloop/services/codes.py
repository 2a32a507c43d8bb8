"""One-time codes. A code proves that the caller reads the mailbox of an address."""

import hmac
import secrets
from datetime import timedelta

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, TooManyRequestsError
from kinloop.limits import CODE_LENGTH, CODE_LIFETIME_MINUTES, CODE_RESEND_SECONDS
from kinloop.repositories import codes
from kinloop.services.email_texts import create_code_email
from kinloop.services.unit_of_work import Service

CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
RESEND_INTERVAL = timedelta(seconds=CODE_RESEND_SECONDS)
MAX_ATTEMPT_COUNT = 5

CODE_ADDRESS_LIMIT = RateLimit("code requests from one address", parse("60/hour"))
CODE_EMAIL_LIMIT = RateLimit("codes for one email address", parse("10 per 6 hours"))
VERIFICATION_LIMIT = RateLimit("code attempts from one address", parse("60/minute"))


class CodeService(Service):
    async def send_code(self, email: str, client_address: str) -> None:
        """Replace the code of `email`. Accounts are not read, so the result reveals none."""
        await self.adapters.rate_limiter.enforce_limit(CODE_ADDRESS_LIMIT, client_address)
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
        is_stored = await codes.upsert_code(
            self.session,
            email,
            self._hash_code(email, code),
            replace_before=get_current_time() - RESEND_INTERVAL,
        )
        if not is_stored:
            raise TooManyRequestsError(
                "code_already_sent", f"A code was sent less than {CODE_RESEND_SECONDS} s ago"
            )
        await self.adapters.rate_limiter.enforce_limit(CODE_EMAIL_LIMIT, email)
        await self.work.commit()
        try:
            await self.adapters.email_sender.send_email(create_code_email(email, code))
        except ApiError:
            # An undelivered code must not delay the retry.
            await codes.delete_code(self.session, email)
            await self.work.commit()
            raise

    async def consume_code(self, email: str, code: str, client_address: str) -> None:
        """Delete the code of `email`, or raise. Call this before the transaction's other writes.

        The row lock makes concurrent attempts count one by one, and lets only one succeed.
        """
        await self.adapters.rate_limiter.enforce_limit(VERIFICATION_LIMIT, client_address)
        stored = await codes.lock_code(self.session, email)
        if stored is None or get_current_time() >= stored.sent_at + CODE_LIFETIME:
            raise ApiError("code_expired", "The code has expired or was used", field="code")
        if stored.failed_attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(
                "code_attempts_exceeded",
                f"The code is invalid after {MAX_ATTEMPT_COUNT} wrong attempts",
                field="code",
            )
        if not hmac.compare_digest(stored.code_hash, self._hash_code(email, code)):
            stored.failed_attempt_count += 1
            await self.work.commit()  # The error would roll the count back.
            raise ApiError("wrong_code", "The code is wrong", field="code")
        await codes.delete_code(self.session, email)

    async def delete_expired_codes(self) -> None:
        await codes.delete_codes_sent_before(self.session, get_current_time() - CODE_LIFETIME)

    def _hash_code(self, email: str, code: str) -> str:
        # Without the key, a reader of the database could try all million codes.
        key = self.settings.jwt_secret.get_secret_value().encode()
        return hmac.new(key, f"code:{email}:{code}".encode(), "sha256").hexdigest()
