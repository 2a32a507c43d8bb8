from typing import Annotated

from fastapi import APIRouter

from kinloop.dependencies import CurrentUser, inject_service
from kinloop.schemas.reports import ReportRequest, ReportResponse
from kinloop.services.reports import ReportService

router = APIRouter(prefix="/reports", tags=["reports"])
ReportServiceDependency = Annotated[ReportService, inject_service(ReportService)]


@router.post("", status_code=201)
async def create_report(
    request: ReportRequest, user: CurrentUser, service: ReportServiceDependency
) -> ReportResponse:
    return await service.create_report(request, actor_id=user.id)
