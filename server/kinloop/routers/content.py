from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.content import ContentAvailability, ContentAvailabilityRequest
from kinloop.services.content import ContentService

router = APIRouter(prefix="/content", tags=["content"])
ContentServiceDependency = Annotated[ContentService, inject_service(ContentService)]


@router.post("/availability")
async def check_content_availability(
    body: ContentAvailabilityRequest, user: CurrentUser, service: ContentServiceDependency
) -> ContentAvailability:
    return await service.check_availability(body.items, user.id)
