from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.pagination import Page
from kinloop.schemas.stickers import StickerPackResponse
from kinloop.services.stickers import StickerService

IMAGE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

router = APIRouter(tags=["stickers"])
StickerServiceDependency = Annotated[StickerService, inject_service(StickerService)]


@router.get("/sticker-packs")
async def list_sticker_packs(
    query: PageParameters, user: CurrentUser, service: StickerServiceDependency
) -> Page[StickerPackResponse]:
    return await service.list_packs(user.id, query)


@router.get("/sticker-packs/{pack_id}")
async def get_sticker_pack(
    pack_id: UUID, user: CurrentUser, service: StickerServiceDependency
) -> StickerPackResponse:
    return await service.get_pack(pack_id, user.id)


@router.put("/sticker-packs/{pack_id}/added")
async def add_sticker_pack(
    pack_id: UUID, user: CurrentUser, service: StickerServiceDependency
) -> StickerPackResponse:
    return await service.add_pack(pack_id, actor_id=user.id)


@router.delete("/sticker-packs/{pack_id}/added")
async def remove_sticker_pack(
    pack_id: UUID, user: CurrentUser, service: StickerServiceDependency
) -> StickerPackResponse:
    return await service.remove_pack(pack_id, actor_id=user.id)


@router.get(
    "/stickers/{sticker_id}/image",
    response_class=FileResponse,
    responses={200: {"content": {"image/png": {}, "image/webp": {}}}},
)
async def get_sticker_image(sticker_id: UUID, service: StickerServiceDependency) -> FileResponse:
    """Needs no token, because the store previews every sticker to everyone."""
    image = await service.get_image(sticker_id)
    return FileResponse(image.path, media_type=image.mime, headers=IMAGE_HEADERS)
