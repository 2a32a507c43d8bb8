from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.pagination import Page
from kinloop.schemas.users import BlockedUser
from kinloop.services.blocks import BlockService

router = APIRouter(prefix="/blocks", tags=["blocks"])
BlockServiceDependency = Annotated[BlockService, inject_service(BlockService)]


@router.get("")
async def list_blocked_users(
    page: PageParameters, user: CurrentUser, service: BlockServiceDependency
) -> Page[BlockedUser]:
    return await service.list_blocked_users(user.id, page)


@router.put("/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, service: BlockServiceDependency) -> None:
    await service.block_user(user_id, actor_id=user.id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, service: BlockServiceDependency) -> None:
    await service.unblock_user(user_id, actor_id=user.id)
