from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.pagination import Page
from kinloop.schemas.posts import PostRequest, PostResponse
from kinloop.schemas.users import UserSummary
from kinloop.services.likes import LikeService
from kinloop.services.posts import PostService

router = APIRouter(tags=["posts"])
PostServiceDependency = Annotated[PostService, inject_service(PostService)]
LikeServiceDependency = Annotated[LikeService, inject_service(LikeService)]


@router.get("/feed")
async def list_feed(
    query: PageParameters, user: CurrentUser, service: PostServiceDependency
) -> Page[PostResponse]:
    return await service.list_feed(user.id, query)


@router.get("/users/{user_id}/posts")
async def list_timeline(
    user_id: UUID, query: PageParameters, user: CurrentUser, service: PostServiceDependency
) -> Page[PostResponse]:
    return await service.list_timeline(user_id, user.id, query)


@router.post("/posts", status_code=201)
async def create_post(
    request: PostRequest, user: CurrentUser, service: PostServiceDependency
) -> PostResponse:
    return await service.create_post(request, actor_id=user.id)


@router.get("/posts/{post_id}")
async def get_post(
    post_id: UUID, user: CurrentUser, service: PostServiceDependency
) -> PostResponse:
    return await service.get_post(post_id, user.id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(post_id: UUID, user: CurrentUser, service: PostServiceDependency) -> None:
    await service.delete_post(post_id, actor_id=user.id)


@router.put("/posts/{post_id}/like")
async def like_post(
    post_id: UUID, user: CurrentUser, service: LikeServiceDependency
) -> PostResponse:
    return await service.like_post(post_id, actor_id=user.id)


@router.delete("/posts/{post_id}/like")
async def unlike_post(
    post_id: UUID, user: CurrentUser, service: LikeServiceDependency
) -> PostResponse:
    return await service.unlike_post(post_id, actor_id=user.id)


@router.get("/posts/{post_id}/likes")
async def list_likers(
    post_id: UUID, query: PageParameters, user: CurrentUser, service: LikeServiceDependency
) -> Page[UserSummary]:
    return await service.list_likers(post_id, user.id, query)
