from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, PageParameters, inject_service
from kinloop.schemas.auth import Device
from kinloop.schemas.pagination import Page
from kinloop.services.sessions import SessionService

router = APIRouter(prefix="/account/devices", tags=["account"])
SessionServiceDependency = Annotated[SessionService, inject_service(SessionService)]


@router.get("")
async def list_devices(
    page: PageParameters, user: CurrentUser, service: SessionServiceDependency
) -> Page[Device]:
    return await service.list_devices(user, page)


@router.delete("", status_code=204)
async def sign_out_other_devices(user: CurrentUser, service: SessionServiceDependency) -> None:
    await service.revoke_sessions(user.id, kept_session_id=user.session_id)


@router.delete("/{device_id}", status_code=204)
async def sign_out_device(
    device_id: UUID, user: CurrentUser, service: SessionServiceDependency
) -> None:
    await service.revoke_session(user.id, device_id)
