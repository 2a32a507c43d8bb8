from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.activities import ActivityResponse, UnreadActivityCount
from kinloop.schemas.pagination import Page
from kinloop.services.activities import ActivityService

router = APIRouter(prefix="/activities", tags=["activities"])
ActivityServiceDependency = Annotated[ActivityService, inject_service(ActivityService)]


@router.get("")
async def list_activities(
    query: PageParameters, user: CurrentUser, service: ActivityServiceDependency
) -> Page[ActivityResponse]:
    return await service.list_activities(user.id, query)


@router.get("/unread-count")
async def count_unread_activities(
    user: CurrentUser, service: ActivityServiceDependency
) -> UnreadActivityCount:
    return await service.count_unread(user.id)


@router.put("/{activity_id}/read")
async def mark_activities_read(
    activity_id: UUID, user: CurrentUser, service: ActivityServiceDependency
) -> UnreadActivityCount:
    """Mark this activity and every older one as read."""
    return await service.mark_read(activity_id, actor_id=user.id)
