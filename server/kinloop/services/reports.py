from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import InvalidInputError, NotFoundError
from kinloop.models.reports import ReportTargetType
from kinloop.repositories import blocks, reports, users
from kinloop.schemas.reports import ReportRequest, ReportResponse
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

REPORT_LIMIT = RateLimit("reports", parse("60/hour"))


class ReportService(Service):
    async def create_report(self, request: ReportRequest, *, actor_id: UUID) -> ReportResponse:
        await self.adapters.rate_limiter.enforce_limit(REPORT_LIMIT, actor_id)
        target = await reports.find_target(self.session, request, actor_id)
        is_user = request.target_type == ReportTargetType.USER
        if target is None or (
            is_user and not await self._is_user_known(actor_id, request.target_id)
        ):
            raise NotFoundError(request.target_type.title())
        if target.user_id == actor_id:
            raise InvalidInputError("targetId", "must not be the caller or the caller's content")
        report = await reports.insert_report(self.session, request, target, actor_id)
        return ReportResponse.model_validate(report)

    async def _is_user_known(self, reporter_id: UUID, user_id: UUID) -> bool:
        """Return whether the reporter can find the user, has blocked them, or sees their name."""
        return (
            await users.is_user_findable(self.session, user_id, reporter_id)
            or await blocks.is_blocked_by(self.session, user_id, reporter_id)
            or await UserService(self.work).is_name_known(user_id, reporter_id)
        )
