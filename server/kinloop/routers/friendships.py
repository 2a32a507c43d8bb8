from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.friendships import FriendRequest, FriendshipQuery, FriendshipResponse
from kinloop.schemas.pagination import Page
from kinloop.services.friendships import FriendshipService

router = APIRouter(prefix="/friendships", tags=["friendships"])
FriendshipServiceDependency = Annotated[FriendshipService, inject_service(FriendshipService)]


@router.get("")
async def list_friendships(
    query: Annotated[FriendshipQuery, Query()],
    user: CurrentUser,
    service: FriendshipServiceDependency,
) -> Page[FriendshipResponse]:
    return await service.list_friendships(user.id, query)


@router.post("", status_code=201)
async def request_friendship(
    request: FriendRequest, user: CurrentUser, service: FriendshipServiceDependency
) -> FriendshipResponse:
    return await service.request_friendship(request.addressee_id, actor_id=user.id)


@router.post("/{friendship_id}/accept")
async def accept_request(
    friendship_id: UUID, user: CurrentUser, service: FriendshipServiceDependency
) -> FriendshipResponse:
    return await service.accept_request(friendship_id, actor_id=user.id)


@router.post("/{friendship_id}/decline", status_code=204)
async def decline_request(
    friendship_id: UUID, user: CurrentUser, service: FriendshipServiceDependency
) -> None:
    await service.decline_request(friendship_id, actor_id=user.id)


@router.delete("/{friendship_id}", status_code=204)
async def delete_friendship(
    friendship_id: UUID, user: CurrentUser, service: FriendshipServiceDependency
) -> None:
    await service.delete_friendship(friendship_id, actor_id=user.id)
