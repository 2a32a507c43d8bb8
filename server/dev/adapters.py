"""The stand-ins that the dev entry hands in."""

import json
from dataclasses import replace

from dev.canned_receipts import CannedReceiptVerifier
from dev.link_previews import SampleLinkPreviewFetcher
from kinloop.adapters import Adapters, create_adapters
from kinloop.adapters.email import Email
from kinloop.config import Settings
from kinloop.models.stickers import StoreName


class ConsoleEmailSender:
    async def send_email(self, email: Email) -> None:
        line = {
            "event": "email",
            "to": email.recipient,
            "subject": email.subject,
            "text": email.text,
        }
        print(json.dumps(line), flush=True)


def create_dev_adapters(settings: Settings) -> Adapters:
    return replace(
        create_adapters(settings),
        email_sender=ConsoleEmailSender(),
        link_preview_fetcher=SampleLinkPreviewFetcher(),
        receipt_verifiers=dict.fromkeys(StoreName, CannedReceiptVerifier()),
    )
