from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import ClientAddress, CurrentUser, inject_service
from kinloop.schemas.auth import AuthResponse, LoginRequest, SignupRequest
from kinloop.services.auth import AuthService

router = APIRouter(prefix="/auth", tags=["auth"])
AuthServiceDependency = Annotated[AuthService, inject_service(AuthService)]


@router.post("/signup", status_code=201)
async def sign_up(
    request: SignupRequest, client_address: ClientAddress, service: AuthServiceDependency
) -> AuthResponse:
    return await service.sign_up(request, client_address)


@router.post("/login")
async def log_in(
    request: LoginRequest, client_address: ClientAddress, service: AuthServiceDependency
) -> AuthResponse:
    return await service.log_in(request, client_address)


@router.post("/refresh")
async def refresh_token(user: CurrentUser, service: AuthServiceDependency) -> AuthResponse:
    return await service.refresh_token(user)


@router.post("/logout", status_code=204)
async def log_out(user: CurrentUser, service: AuthServiceDependency) -> None:
    await service.log_out(user)
