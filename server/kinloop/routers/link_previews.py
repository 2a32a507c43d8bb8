from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.links import LinkPreview, LinkPreviewRequest
from kinloop.services.link_previews import LinkPreviewService

router = APIRouter(prefix="/link-previews", tags=["posts"])
LinkPreviewServiceDependency = Annotated[LinkPreviewService, inject_service(LinkPreviewService)]


@router.post("")
async def create_link_preview(
    request: LinkPreviewRequest, user: CurrentUser, service: LinkPreviewServiceDependency
) -> LinkPreview:
    return await service.create_preview(request.url, actor_id=user.id)
