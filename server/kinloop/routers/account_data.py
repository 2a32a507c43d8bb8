from typing import Annotated

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from kinloop.dependencies import ClientAddress, CurrentUser, inject_service
from kinloop.schemas.auth import Reauthentication
from kinloop.services.account_deletion import AccountDeletionService
from kinloop.services.exports import ExportService

router = APIRouter(prefix="/account", tags=["account"])
DeletionServiceDependency = Annotated[
    AccountDeletionService, inject_service(AccountDeletionService)
]
ExportServiceDependency = Annotated[ExportService, inject_service(ExportService)]


@router.get("/export", response_class=StreamingResponse)
async def export_account(user: CurrentUser, service: ExportServiceDependency) -> StreamingResponse:
    return StreamingResponse(
        await service.export_account(user.id),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="kinloop-export.zip"'},
    )


@router.post("/delete", status_code=204)
async def delete_account(
    request: Reauthentication,
    user: CurrentUser,
    client_address: ClientAddress,
    service: DeletionServiceDependency,
) -> None:
    await service.request_deletion(user, request, client_address)
