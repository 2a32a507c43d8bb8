from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.pagination import Page
from kinloop.schemas.stories import StoryRequest, StoryResponse, StoryViewRequest, StoryViewResponse
from kinloop.services.stories import StoryService

router = APIRouter(tags=["stories"])
StoryServiceDependency = Annotated[StoryService, inject_service(StoryService)]


@router.get("/stories")
async def list_stories(
    page: PageParameters, user: CurrentUser, service: StoryServiceDependency
) -> Page[StoryResponse]:
    return await service.list_stories(user.id, page)


@router.get("/users/{user_id}/stories")
async def list_user_stories(
    user_id: UUID, page: PageParameters, user: CurrentUser, service: StoryServiceDependency
) -> Page[StoryResponse]:
    return await service.list_stories(user.id, page, author_id=user_id)


@router.post("/stories", status_code=201)
async def create_story(
    request: StoryRequest, user: CurrentUser, service: StoryServiceDependency
) -> StoryResponse:
    return await service.create_story(request, actor_id=user.id)


@router.get("/stories/{story_id}")
async def get_story(
    story_id: UUID, user: CurrentUser, service: StoryServiceDependency
) -> StoryResponse:
    return await service.get_story(story_id, user.id)


@router.delete("/stories/{story_id}", status_code=204)
async def delete_story(story_id: UUID, user: CurrentUser, service: StoryServiceDependency) -> None:
    await service.delete_story(story_id, actor_id=user.id)


@router.put("/stories/{story_id}/view", status_code=204)
async def record_story_view(
    story_id: UUID,
    user: CurrentUser,
    service: StoryServiceDependency,
    request: StoryViewRequest | None = None,
) -> None:
    await service.record_view(story_id, request.reaction if request else None, actor_id=user.id)


@router.get("/stories/{story_id}/views")
async def list_story_views(
    story_id: UUID, page: PageParameters, user: CurrentUser, service: StoryServiceDependency
) -> Page[StoryViewResponse]:
    return await service.list_views(story_id, page, actor_id=user.id)
