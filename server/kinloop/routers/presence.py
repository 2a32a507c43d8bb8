from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.presence import PresenceList
from kinloop.services.presence import PresenceService

router = APIRouter(prefix="/presence", tags=["presence"])
PresenceServiceDependency = Annotated[PresenceService, inject_service(PresenceService)]


@router.get("")
async def list_online_friends(
    user: CurrentUser, service: PresenceServiceDependency
) -> PresenceList:
    return await service.list_online_friends(user.id)
