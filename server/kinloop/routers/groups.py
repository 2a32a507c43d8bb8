from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.conversations import ConversationDetail
from kinloop.schemas.groups import AddMembersRequest, GroupUpdate, Member, MemberUpdate
from kinloop.schemas.pagination import Page
from kinloop.services.group_members import GroupMemberService
from kinloop.services.groups import GroupService

router = APIRouter(prefix="/conversations/{conversation_id}", tags=["groups"])
GroupServiceDependency = Annotated[GroupService, inject_service(GroupService)]
MemberServiceDependency = Annotated[GroupMemberService, inject_service(GroupMemberService)]


@router.patch("")
async def update_group(
    conversation_id: UUID, update: GroupUpdate, user: CurrentUser, service: GroupServiceDependency
) -> ConversationDetail:
    return await service.update_group(conversation_id, update, actor_id=user.id)


@router.get("/members")
async def list_members(
    conversation_id: UUID, user: CurrentUser, service: MemberServiceDependency
) -> Page[Member]:
    return await service.list_members(conversation_id, user.id)


@router.post("/members")
async def add_members(
    conversation_id: UUID,
    request: AddMembersRequest,
    user: CurrentUser,
    service: MemberServiceDependency,
) -> ConversationDetail:
    return await service.add_members(conversation_id, request.user_ids, actor_id=user.id)


@router.patch("/members/{user_id}")
async def change_member_role(
    conversation_id: UUID,
    user_id: UUID,
    update: MemberUpdate,
    user: CurrentUser,
    service: MemberServiceDependency,
) -> ConversationDetail:
    return await service.change_role(conversation_id, user_id, update.role, actor_id=user.id)


@router.delete("/members/{user_id}", status_code=204)
async def remove_member(
    conversation_id: UUID, user_id: UUID, user: CurrentUser, service: MemberServiceDependency
) -> None:
    """Remove a member. With the caller's own id, leave the group."""
    await service.remove_member(conversation_id, user_id, actor_id=user.id)
