from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.models.conversations import ConversationType
from kinloop.routers.groups import GroupServiceDependency
from kinloop.schemas.conversations import (
    ChatSettingsUpdate,
    ConversationDetail,
    ConversationRequest,
    ConversationResponse,
    SyncState,
)
from kinloop.schemas.pagination import Page
from kinloop.services.conversations import ConversationService

router = APIRouter(prefix="/conversations", tags=["conversations"])
ConversationServiceDependency = Annotated[ConversationService, inject_service(ConversationService)]


@router.get("")
async def list_conversations(
    query: PageParameters, user: CurrentUser, service: ConversationServiceDependency
) -> Page[ConversationResponse]:
    return await service.list_conversations(user.id, query)


@router.post("", status_code=201)
async def create_conversation(
    request: ConversationRequest,
    user: CurrentUser,
    service: ConversationServiceDependency,
    group_service: GroupServiceDependency,
) -> ConversationDetail:
    if request.type == ConversationType.GROUP:
        return await group_service.create_group(request, actor_id=user.id)
    return await service.open_direct_conversation(request.member_ids, actor_id=user.id)


@router.get("/sync-state")
async def get_sync_state(user: CurrentUser, service: ConversationServiceDependency) -> SyncState:
    return await service.get_sync_state(user.id)


@router.get("/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, service: ConversationServiceDependency
) -> ConversationDetail:
    return await service.get_conversation(conversation_id, user.id)


@router.patch("/{conversation_id}/settings")
async def update_chat_settings(
    conversation_id: UUID,
    update: ChatSettingsUpdate,
    user: CurrentUser,
    service: ConversationServiceDependency,
) -> ConversationDetail:
    return await service.update_settings(conversation_id, update, actor_id=user.id)
