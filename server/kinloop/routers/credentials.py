from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import ClientAddress, CurrentUser, inject_service
from kinloop.schemas.auth import EmailConfirmation, PasswordChange
from kinloop.schemas.users import Account
from kinloop.services.credentials import CredentialService

router = APIRouter(prefix="/account", tags=["account"])
CredentialServiceDependency = Annotated[CredentialService, inject_service(CredentialService)]


@router.put("/email")
async def confirm_email(
    request: EmailConfirmation,
    user: CurrentUser,
    client_address: ClientAddress,
    service: CredentialServiceDependency,
) -> Account:
    return await service.confirm_email(user, request, client_address)


@router.put("/password")
async def change_password(
    request: PasswordChange, user: CurrentUser, service: CredentialServiceDependency
) -> Account:
    return await service.change_password(user, request)
