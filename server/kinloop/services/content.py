from collections.abc import Sequence
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.repositories import content
from kinloop.schemas.content import ContentAvailability, ContentReference
from kinloop.services.unit_of_work import Service

AVAILABILITY_LIMIT = RateLimit("content availability checks", parse("60/minute"))


class ContentService(Service):
    async def check_availability(
        self, items: Sequence[ContentReference], viewer_id: UUID
    ) -> ContentAvailability:
        """Tell a device which of its cached rows to delete. Hidden and unknown ids read alike."""
        await self.adapters.rate_limiter.enforce_limit(AVAILABILITY_LIMIT, viewer_id)
        visible_ids = {
            kind: await content.list_visible_ids(
                self.session, kind, [item.id for item in items if item.kind == kind], viewer_id
            )
            for kind in {item.kind for item in items}
        }
        return ContentAvailability(
            unavailable_items=[item for item in items if item.id not in visible_ids[item.kind]]
        )
