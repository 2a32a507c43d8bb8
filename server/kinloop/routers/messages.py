from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.messages import (
    ChangesPage,
    ChangesQuery,
    DeletionScope,
    HistoryPage,
    HistoryQuery,
    MessageEdit,
    MessageResponse,
    MessageSearchQuery,
    ReactionRequest,
    SharedMediaQuery,
)
from kinloop.schemas.pagination import Page
from kinloop.services.message_history import MessageHistoryService
from kinloop.services.messages import MessageService

router = APIRouter(tags=["messages"])
HistoryServiceDependency = Annotated[MessageHistoryService, inject_service(MessageHistoryService)]
MessageServiceDependency = Annotated[MessageService, inject_service(MessageService)]


@router.get("/conversations/{conversation_id}/messages")
async def list_history(
    conversation_id: UUID,
    query: Annotated[HistoryQuery, Query()],
    user: CurrentUser,
    service: HistoryServiceDependency,
) -> HistoryPage:
    return await service.list_history(conversation_id, query, user.id)


@router.get("/conversations/{conversation_id}/changes")
async def list_changes(
    conversation_id: UUID,
    query: Annotated[ChangesQuery, Query()],
    user: CurrentUser,
    service: HistoryServiceDependency,
) -> ChangesPage:
    return await service.list_changes(conversation_id, query, user.id)


@router.get("/conversations/{conversation_id}/media")
async def list_shared_media(
    conversation_id: UUID,
    query: Annotated[SharedMediaQuery, Query()],
    user: CurrentUser,
    service: HistoryServiceDependency,
) -> Page[MessageResponse]:
    return await service.list_shared_media(conversation_id, query, user.id)


@router.get("/conversations/{conversation_id}/pinned-messages")
async def list_pinned_messages(
    conversation_id: UUID,
    query: PageParameters,
    user: CurrentUser,
    service: HistoryServiceDependency,
) -> Page[MessageResponse]:
    return await service.list_pinned_messages(conversation_id, query, user.id)


@router.get("/messages/search")
async def search_messages(
    query: Annotated[MessageSearchQuery, Query()],
    user: CurrentUser,
    service: HistoryServiceDependency,
) -> Page[MessageResponse]:
    return await service.search_messages(query, user.id)


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID, user: CurrentUser, service: HistoryServiceDependency
) -> MessageResponse:
    return await service.get_message(message_id, user.id)


@router.patch("/messages/{message_id}")
async def edit_message(
    message_id: UUID, edit: MessageEdit, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    return await service.edit_message(message_id, edit, actor_id=user.id)


@router.delete("/messages/{message_id}")
async def delete_message(
    message_id: UUID, scope: DeletionScope, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    if scope == DeletionScope.ME:
        return await service.delete_for_me(message_id, actor_id=user.id)
    return await service.delete_for_everyone(message_id, actor_id=user.id)


@router.put("/messages/{message_id}/reaction")
async def set_reaction(
    message_id: UUID, request: ReactionRequest, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    return await service.set_reaction(message_id, request.emoji, actor_id=user.id)


@router.delete("/messages/{message_id}/reaction")
async def remove_reaction(
    message_id: UUID, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    return await service.set_reaction(message_id, None, actor_id=user.id)


@router.put("/messages/{message_id}/pin")
async def pin_message(
    message_id: UUID, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    return await service.set_pinned(message_id, is_pinned=True, actor_id=user.id)


@router.delete("/messages/{message_id}/pin")
async def unpin_message(
    message_id: UUID, user: CurrentUser, service: MessageServiceDependency
) -> MessageResponse:
    return await service.set_pinned(message_id, is_pinned=False, actor_id=user.id)
