"""Answers every client event, because python-socketio sends nothing when a handler raises."""

from collections.abc import Awaitable
from http import HTTPStatus

import structlog
from pydantic import ValidationError

from kinloop.error_handlers import convert_validation_errors
from kinloop.exceptions import ApiError
from kinloop.metrics import EVENT_ERRORS
from kinloop.schemas.common import Schema
from kinloop.schemas.events import EmptyAcknowledgement, ErrorAcknowledgement, EventError

# After `unauthorized`, the same user can sign in again and send the same message.
RETRYABLE_STATUSES = {
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.SERVICE_UNAVAILABLE,
}
INTERNAL_ERROR = EventError(code="internal_error", message="The server failed", retryable=True)

logger = structlog.get_logger(__name__)


async def acknowledge_event(handling: Awaitable[Schema | None]) -> Schema:
    try:
        acknowledgement = await handling or EmptyAcknowledgement()
    except ValidationError as error:
        acknowledgement = _acknowledge_refusal(convert_validation_errors(error.errors()))
    except ApiError as error:
        acknowledgement = _acknowledge_refusal(error)
    except Exception:
        logger.exception("event_failed")
        acknowledgement = ErrorAcknowledgement(error=INTERNAL_ERROR)
    if isinstance(acknowledgement, ErrorAcknowledgement):
        EVENT_ERRORS.labels(acknowledgement.error.code).inc()
    return acknowledgement


def _acknowledge_refusal(error: ApiError) -> ErrorAcknowledgement:
    is_retryable = error.status_code in RETRYABLE_STATUSES
    return ErrorAcknowledgement(
        error=EventError(
            code=error.code, message=error.message, retryable=is_retryable, field=error.field
        )
    )
