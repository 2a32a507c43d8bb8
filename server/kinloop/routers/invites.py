from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from kinloop.dependencies import CurrentUser, RuntimeDependency, inject_service
from kinloop.invite_page import render_invalid_invite_page, render_invite_page
from kinloop.routers.media import DOWNLOAD_RESPONSES, create_file_response
from kinloop.schemas.conversations import ConversationDetail
from kinloop.schemas.groups import InviteLink, InvitePreview
from kinloop.services.invites import InviteService

router = APIRouter(tags=["invites"])
InviteServiceDependency = Annotated[InviteService, inject_service(InviteService)]


@router.get("/conversations/{conversation_id}/invite-link")
async def get_invite_link(
    conversation_id: UUID, user: CurrentUser, service: InviteServiceDependency
) -> InviteLink:
    return await service.get_link(conversation_id, actor_id=user.id)


@router.post("/conversations/{conversation_id}/invite-link")
async def replace_invite_link(
    conversation_id: UUID, user: CurrentUser, service: InviteServiceDependency
) -> InviteLink:
    """Create a link. The previous one stops working."""
    return await service.replace_link(conversation_id, actor_id=user.id)


@router.delete("/conversations/{conversation_id}/invite-link")
async def revoke_invite_link(
    conversation_id: UUID, user: CurrentUser, service: InviteServiceDependency
) -> InviteLink:
    return await service.revoke_link(conversation_id, actor_id=user.id)


@router.get("/invites/{token}")
async def get_invite_preview(
    token: str, user: CurrentUser, service: InviteServiceDependency
) -> InvitePreview:
    return await service.get_preview(token, user.id)


@router.get("/invites/{token}/photo", response_class=FileResponse, responses=DOWNLOAD_RESPONSES)
async def download_invite_photo(token: str, service: InviteServiceDependency) -> FileResponse:
    return create_file_response(await service.get_photo_file(token))


@router.post("/invites/{token}/join")
async def join_group(
    token: str, user: CurrentUser, service: InviteServiceDependency
) -> ConversationDetail:
    return await service.join_group(token, actor_id=user.id)


@router.get("/join/{token}", include_in_schema=False)
async def show_invite_page(
    token: str, runtime: RuntimeDependency, service: InviteServiceDependency
) -> HTMLResponse:
    invite = await service.find_public_invite(token)
    if invite is None:
        return render_invalid_invite_page()
    return render_invite_page(invite, token, runtime.settings)
