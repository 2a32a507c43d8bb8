from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.account import Privacy, PrivacyUpdate, ProfileUpdate
from kinloop.schemas.users import Account
from kinloop.services.account import AccountService

router = APIRouter(prefix="/account", tags=["account"])
AccountServiceDependency = Annotated[AccountService, inject_service(AccountService)]


@router.get("")
async def get_account(user: CurrentUser, service: AccountServiceDependency) -> Account:
    return await service.get_account(user.id)


@router.patch("")
async def update_profile(
    update: ProfileUpdate, user: CurrentUser, service: AccountServiceDependency
) -> Account:
    return await service.update_profile(user.id, update)


@router.get("/privacy")
async def get_privacy(user: CurrentUser, service: AccountServiceDependency) -> Privacy:
    return await service.get_privacy(user.id)


@router.patch("/privacy")
async def update_privacy(
    update: PrivacyUpdate, user: CurrentUser, service: AccountServiceDependency
) -> Privacy:
    return await service.update_privacy(user.id, update)
