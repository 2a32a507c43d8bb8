from typing import Literal

from fastapi import APIRouter

from kinloop.schemas.common import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()
