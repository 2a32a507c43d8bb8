from typing import Annotated, Literal

from fastapi import APIRouter

from kinloop.dependencies import inject_service
from kinloop.schemas.common import Schema
from kinloop.services.health import HealthService

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()


@router.get("/health/ready")
async def get_readiness(service: Annotated[HealthService, inject_service(HealthService)]) -> Health:
    await service.check_readiness()
    return Health()
