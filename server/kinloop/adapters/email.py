from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
import structlog

from kinloop.config import LOOPBACK_HOSTS, Settings
from kinloop.exceptions import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise ServiceUnavailableError."""


class SmtpEmailSender:
    """Sends over implicit TLS for smtps://, and requires STARTTLS for a remote smtp:// host."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        url = self._settings.smtp_url
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(email.text)
        try:
            await aiosmtplib.send(
                message,
                hostname=url.host,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                start_tls=url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("email_failed")
            raise ServiceUnavailableError(
                "email_unavailable", "The SMTP server did not accept the email"
            ) from error
