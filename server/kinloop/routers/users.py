from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.pagination import Page
from kinloop.schemas.users import UserProfile, UserSearchQuery, UserSearchResult
from kinloop.services.users import UserService

router = APIRouter(prefix="/users", tags=["users"])
UserServiceDependency = Annotated[UserService, inject_service(UserService)]


@router.get("")
async def search_users(
    query: Annotated[UserSearchQuery, Query()], user: CurrentUser, service: UserServiceDependency
) -> Page[UserSearchResult]:
    return await service.search_users(query, viewer_id=user.id)


@router.get("/{user_id}")
async def get_profile(
    user_id: UUID, user: CurrentUser, service: UserServiceDependency
) -> UserProfile:
    return await service.get_profile(user_id, viewer_id=user.id)
