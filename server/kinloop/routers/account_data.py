from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import ClientAddress, CurrentUser, inject_service
from kinloop.schemas.auth import Reauthentication
from kinloop.services.account_deletion import AccountDeletionService

router = APIRouter(prefix="/account", tags=["account"])
DeletionServiceDependency = Annotated[
    AccountDeletionService, inject_service(AccountDeletionService)
]


@router.post("/delete", status_code=204)
async def delete_account(
    request: Reauthentication,
    user: CurrentUser,
    client_address: ClientAddress,
    service: DeletionServiceDependency,
) -> None:
    await service.request_deletion(user, request, client_address)
