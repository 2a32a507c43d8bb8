from functools import partial
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.media import (
    Media,
    MediaAvailability,
    MediaAvailabilityRequest,
    UploadRequest,
    UploadTarget,
)
from kinloop.services.media import MediaService, StoredFile
from kinloop.services.uploads import UploadService
from kinloop.upload_stream import read_file_part

router = APIRouter(prefix="/media", tags=["media"])
MediaServiceDependency = Annotated[MediaService, inject_service(MediaService)]
UploadServiceDependency = Annotated[UploadService, inject_service(UploadService)]

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
# Not a parameter, because FastAPI reads a declared body before it authorizes the request.
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}},
    206: {"description": "The requested Range", "content": {"*/*": {"schema": BINARY_SCHEMA}}},
}


def create_file_response(file: StoredFile) -> FileResponse:
    return FileResponse(
        file.path,
        media_type=file.mime,
        filename=file.attachment_name,
        headers={"Content-Security-Policy": "sandbox"},
    )


@router.post("", status_code=201)
async def create_upload(
    body: UploadRequest, user: CurrentUser, service: UploadServiceDependency
) -> UploadTarget:
    return await service.create_upload(body, user.id)


@router.post("/availability")
async def check_media_availability(
    body: MediaAvailabilityRequest, user: CurrentUser, service: MediaServiceDependency
) -> MediaAvailability:
    return await service.check_availability(body.media_ids, user.id)


@router.put("/{media_id}/content", openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_media_content(
    media_id: UUID, request: Request, user: CurrentUser, service: UploadServiceDependency
) -> Media:
    return await service.receive_upload(media_id, user.id, partial(read_file_part, request))


@router.get("/{media_id}")
async def get_media(media_id: UUID, user: CurrentUser, service: MediaServiceDependency) -> Media:
    return await service.get_media(media_id, user.id)


@router.get("/{media_id}/content", response_class=FileResponse, responses=DOWNLOAD_RESPONSES)
async def download_media_content(
    media_id: UUID, user: CurrentUser, service: MediaServiceDependency
) -> FileResponse:
    return create_file_response(await service.get_content_file(media_id, user.id))


@router.get("/{media_id}/thumbnail", response_class=FileResponse, responses=DOWNLOAD_RESPONSES)
async def download_media_thumbnail(
    media_id: UUID, user: CurrentUser, service: MediaServiceDependency
) -> FileResponse:
    return create_file_response(await service.get_thumbnail_file(media_id, user.id))
