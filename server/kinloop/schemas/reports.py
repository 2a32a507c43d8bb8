from datetime import datetime
from typing import Annotated
from uuid import UUID

from kinloop import limits
from kinloop.models.reports import ReportState, ReportTargetType
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import limit_text


class ReportRequest(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: Annotated[str, limit_text(limits.MAX_REPORT_TEXT_LENGTH)]
    details: Annotated[str, limit_text(limits.MAX_REPORT_TEXT_LENGTH, allow_empty=True)] = ""


class ReportResponse(Schema):
    """Omits the snapshot, which can hold a profile that is hidden from the reporter."""

    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: str
    state: ReportState
    created_at: datetime
