import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
import structlog
from email_validator import validate_email

from kinloop.config import LOOPBACK_HOSTS, Settings
from kinloop.exceptions import ApiError, ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise an ApiError that says why it was not accepted."""


class SmtpEmailSender:
    """Sends over implicit TLS for smtps://, and requires STARTTLS for a remote smtp:// host."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        url = self._settings.smtp_url
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._create_message(email),
                    hostname=url.host,
                    port=url.port,
                    username=unquote(url.username) if url.username else None,
                    password=unquote(url.password) if url.password else None,
                    use_tls=url.scheme == "smtps",
                    start_tls=url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            if _is_address_refused(error):
                raise ApiError(
                    "email_refused", "The SMTP server refused the address", field="email"
                ) from error
            logger.exception("email_failed")
            raise ServiceUnavailableError(
                "email_unavailable", "The SMTP server did not accept the email"
            ) from error

    def _create_message(self, email: Email) -> EmailMessage:
        # The ASCII form of an internationalized domain needs no SMTPUTF8 support.
        recipient = validate_email(email.recipient, check_deliverability=False)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = recipient.ascii_email or recipient.normalized
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(email.text)
        return message


def _is_address_refused(error: Exception) -> bool:
    """A reply code below 500 is temporary, as in greylisting."""
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code >= 500
