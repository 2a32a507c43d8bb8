from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.stickers import AppStoreNotification, PurchaseResponse, VerificationRequest
from kinloop.services.purchases import PurchaseService

router = APIRouter(prefix="/purchases", tags=["purchases"])
PurchaseServiceDependency = Annotated[PurchaseService, inject_service(PurchaseService)]


@router.post("/verify")
async def verify_purchase(
    request: VerificationRequest, user: CurrentUser, service: PurchaseServiceDependency
) -> PurchaseResponse:
    return await service.verify_purchase(request, actor_id=user.id)


@router.post("/app-store-notifications", status_code=204)
async def receive_app_store_notification(
    notification: AppStoreNotification, service: PurchaseServiceDependency
) -> None:
    """Called by the App Store. The payload's signature authenticates the request."""
    await service.apply_app_store_notification(notification.signed_payload)
