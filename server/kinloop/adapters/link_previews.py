import asyncio
from dataclasses import dataclass, field
from typing import Protocol
from urllib.parse import urljoin

from kinloop.adapters.html_metadata import parse_metadata
from kinloop.adapters.public_http import Download, DownloadError, PublicHttpClient
from kinloop.schemas.fields import shorten_text

MAX_PAGE_BYTES = 1024 * 1024
MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_TITLE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 300
HTML_MEDIA_TYPES = frozenset({"text/html", "application/xhtml+xml"})


@dataclass(frozen=True)
class PagePreview:
    title: str
    description: str | None
    image: bytes | None


class LinkPreviewFetcher(Protocol):
    async def fetch_preview(self, url: str) -> PagePreview | None:
        """Return None if the page is refused, unreachable, too slow or without a title."""


@dataclass(frozen=True)
class HttpLinkPreviewFetcher:
    client: PublicHttpClient = field(default_factory=PublicHttpClient)
    # The page and its image each get this long, which keeps a post within the app's timeout.
    timeout_seconds: float = 4

    async def fetch_preview(self, url: str) -> PagePreview | None:
        page = await self._download_url(url, MAX_PAGE_BYTES)
        if page is None or page.media_type not in HTML_MEDIA_TYPES:
            return None
        tags = await asyncio.to_thread(parse_metadata, page.content, page.charset)
        title = tags.get("og:title") or tags.get("twitter:title") or tags.get("title")
        if not title:
            return None
        description = tags.get("og:description") or tags.get("description")
        image_url = tags.get("og:image") or tags.get("twitter:image")
        return PagePreview(
            title=shorten_text(title, MAX_TITLE_LENGTH),
            description=shorten_text(description, MAX_DESCRIPTION_LENGTH) if description else None,
            image=await self._download_image(page, image_url) if image_url else None,
        )

    async def _download_image(self, page: Download, image_url: str) -> bytes | None:
        try:
            absolute_url = urljoin(str(page.url), image_url)
        except ValueError:
            return None
        image = await self._download_url(absolute_url, MAX_IMAGE_BYTES)
        return image.content if image and not image.is_truncated else None

    async def _download_url(self, url: str, max_bytes: int) -> Download | None:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return await self.client.download_url(url, max_bytes=max_bytes)
        except (DownloadError, TimeoutError):
            return None
