from typing import Annotated

from fastapi import APIRouter, Path

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.notifications import (
    ENDPOINT_ID_PATTERN,
    NotificationSettings,
    NotificationSettingsUpdate,
    PushTokenRequest,
)
from kinloop.services.notifications import NotificationService

router = APIRouter(tags=["notifications"])
NotificationServiceDependency = Annotated[NotificationService, inject_service(NotificationService)]
EndpointId = Annotated[str, Path(pattern=ENDPOINT_ID_PATTERN)]


@router.get("/account/notification-preferences")
async def get_notification_preferences(
    user: CurrentUser, service: NotificationServiceDependency
) -> NotificationSettings:
    return await service.get_preferences(user.id)


@router.patch("/account/notification-preferences")
async def update_notification_preferences(
    update: NotificationSettingsUpdate, user: CurrentUser, service: NotificationServiceDependency
) -> NotificationSettings:
    return await service.update_preferences(user.id, update)


@router.put("/push-tokens/{endpoint_id}", status_code=204)
async def register_push_token(
    endpoint_id: EndpointId,
    request: PushTokenRequest,
    user: CurrentUser,
    service: NotificationServiceDependency,
) -> None:
    await service.register_push_token(endpoint_id, request, actor=user)


@router.delete("/push-tokens/{endpoint_id}", status_code=204)
async def delete_push_token(
    endpoint_id: EndpointId, user: CurrentUser, service: NotificationServiceDependency
) -> None:
    await service.delete_push_token(endpoint_id, actor_id=user.id)
