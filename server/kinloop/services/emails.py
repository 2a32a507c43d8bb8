"""Emails that confirm a stored change, and so must outlast an SMTP outage or a crash."""

from dataclasses import asdict
from datetime import timedelta
from functools import partial

import structlog

from kinloop.adapters.email import Email
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, ServiceUnavailableError
from kinloop.models.emails import PendingEmail
from kinloop.repositories import emails
from kinloop.services.unit_of_work import Service

RETRY_INTERVAL = timedelta(minutes=5)
# This also bounds how long the address of an erased account is kept.
RETRY_PERIOD = timedelta(days=3)

logger = structlog.get_logger(__name__)


class EmailService(Service):
    async def enqueue_email(self, email: Email) -> None:
        """Store `email` in this transaction, and make the first attempt after the commit."""
        pending = PendingEmail(**asdict(email), attempted_at=get_current_time())
        await emails.insert_email(self.session, pending)
        self.work.run_after_commit(partial(self._send_email, pending))

    async def retry_pending_emails(self) -> None:
        start_time = get_current_time()
        await emails.delete_emails_before(self.session, start_time - RETRY_PERIOD)
        due_time = start_time - RETRY_INTERVAL
        while pending := await emails.lock_due_email(self.session, attempted_before=due_time):
            pending.attempted_at = get_current_time()
            await self.work.commit()  # No connection is held while the SMTP server answers.
            await self._send_email(pending)

    async def _send_email(self, pending: PendingEmail) -> None:
        email = Email(pending.recipient, pending.subject, pending.text)
        try:
            await self.adapters.email_sender.send_email(email)
        except ServiceUnavailableError:
            return  # The row stays for the next attempt.
        except ApiError as error:
            logger.warning("email_dropped", code=error.code)
        await emails.delete_email(self.session, pending.id)
        await self.work.commit()
