from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ApiError
from kinloop.schemas.links import LinkPreview
from kinloop.schemas.media import Media
from kinloop.services.unit_of_work import Service
from kinloop.services.uploads import UploadService

LINK_PREVIEW_LIMIT = RateLimit("link previews", parse("60/minute"))


class LinkPreviewService(Service):
    async def create_preview(self, url: str, *, actor_id: UUID) -> LinkPreview:
        """Read the page at `url`. This commits first, so the wait holds no database connection."""
        await self.adapters.rate_limiter.enforce_limit(LINK_PREVIEW_LIMIT, actor_id)
        await self.work.commit()
        page = await self.adapters.link_preview_fetcher.fetch_preview(url)
        if page is None:
            return LinkPreview(url=url)
        image = await self._store_image(page.image, actor_id) if page.image else None
        return LinkPreview(url=url, title=page.title, description=page.description, image=image)

    async def _store_image(self, content: bytes, owner_id: UUID) -> Media | None:
        try:
            image = await UploadService(self.work).store_image(content, owner_id=owner_id)
        except ApiError:
            return None  # The page names an image that the media pipeline refuses.
        return Media.model_validate(image)
