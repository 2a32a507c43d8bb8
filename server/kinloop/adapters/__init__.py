"""Connections to systems outside the database. An entry point creates them and hands them in."""

from dataclasses import dataclass

from kinloop.adapters.email import EmailSender, SmtpEmailSender
from kinloop.adapters.link_previews import HttpLinkPreviewFetcher, LinkPreviewFetcher
from kinloop.adapters.media_storage import MediaStorage
from kinloop.adapters.presence import MemoryPresenceStore, PresenceStore
from kinloop.adapters.rate_limiter import RateLimiter
from kinloop.config import Settings


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    link_preview_fetcher: LinkPreviewFetcher
    media_storage: MediaStorage
    presence_store: PresenceStore
    rate_limiter: RateLimiter


def create_adapters(settings: Settings) -> Adapters:
    """Create the real adapters. None of them opens a connection before its first use."""
    return Adapters(
        email_sender=SmtpEmailSender(settings),
        link_preview_fetcher=HttpLinkPreviewFetcher(),
        media_storage=MediaStorage(settings),
        presence_store=MemoryPresenceStore(),
        rate_limiter=RateLimiter(settings),
    )
