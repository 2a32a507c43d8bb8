from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import ClientAddress, CurrentUser, inject_service
from kinloop.schemas.auth import (
    AuthResponse,
    CodeRequest,
    CodeVerification,
    LoginRequest,
    PasswordReset,
    SignupRequest,
    SignupTokenResponse,
)
from kinloop.services.auth import AuthService
from kinloop.services.codes import CodeService

router = APIRouter(prefix="/auth", tags=["auth"])
AuthServiceDependency = Annotated[AuthService, inject_service(AuthService)]
CodeServiceDependency = Annotated[CodeService, inject_service(CodeService)]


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


@router.post("/code/request", status_code=204)
async def request_code(
    request: CodeRequest, client_address: ClientAddress, service: CodeServiceDependency
) -> None:
    await service.send_code(request.email, client_address)


@router.post("/code/verify")
async def verify_code(
    request: CodeVerification, client_address: ClientAddress, service: AuthServiceDependency
) -> AuthResponse | SignupTokenResponse:
    return await service.verify_code(request, client_address)


@router.post("/password/reset")
async def reset_password(
    request: PasswordReset, client_address: ClientAddress, service: AuthServiceDependency
) -> AuthResponse:
    return await service.reset_password(request, client_address)


@router.post("/refresh")
async def refresh_token(user: CurrentUser, service: AuthServiceDependency) -> AuthResponse:
    return await service.refresh_token(user)


@router.post("/logout", status_code=204)
async def log_out(user: CurrentUser, service: AuthServiceDependency) -> None:
    await service.log_out(user)
