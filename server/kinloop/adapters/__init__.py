"""Connections to systems outside the database. An entry point creates them and hands them in."""

from collections.abc import Mapping
from dataclasses import dataclass

from kinloop.adapters.email import EmailSender, SmtpEmailSender
from kinloop.adapters.link_previews import HttpLinkPreviewFetcher, LinkPreviewFetcher
from kinloop.adapters.media_storage import MediaStorage
from kinloop.adapters.presence import MemoryPresenceStore, PresenceStore
from kinloop.adapters.push import PushSender, create_push_sender
from kinloop.adapters.rate_limiter import RateLimiter
from kinloop.adapters.receipt_verifiers import create_receipt_verifiers
from kinloop.adapters.receipts import ReceiptVerifier
from kinloop.adapters.redis_presence import RedisPresenceStore
from kinloop.adapters.shared_redis import SharedRedis
from kinloop.config import Settings
from kinloop.models.stickers import StoreName


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    link_preview_fetcher: LinkPreviewFetcher
    media_storage: MediaStorage
    presence_store: PresenceStore
    push_sender: PushSender | None
    rate_limiter: RateLimiter
    receipt_verifiers: Mapping[StoreName, ReceiptVerifier]
    redis: SharedRedis | None


def create_adapters(settings: Settings) -> Adapters:
    """Create the real adapters. None of them opens a connection before its first use."""
    redis = SharedRedis(settings.redis_url) if settings.redis_url else None
    return Adapters(
        email_sender=SmtpEmailSender(settings),
        link_preview_fetcher=HttpLinkPreviewFetcher(),
        media_storage=MediaStorage(settings),
        presence_store=RedisPresenceStore(redis) if redis else MemoryPresenceStore(),
        push_sender=create_push_sender(settings),
        rate_limiter=RateLimiter(settings, redis),
        receipt_verifiers=create_receipt_verifiers(settings),
        redis=redis,
    )
