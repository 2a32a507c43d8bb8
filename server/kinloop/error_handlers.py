from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kinloop.exceptions import ApiError, DatabaseUnavailableError, InvalidInputError
from kinloop.schemas.common import ErrorResponse


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Convert Pydantic's first error to one that names the field and omits the input value."""
    error = errors[0]
    field_names = [part for part in error["loc"] if isinstance(part, str)]
    field = field_names[-1] if field_names else "payload"
    return InvalidInputError(field, error["msg"].removeprefix("Value error, "))


def create_error_response(
    status_code: int,
    code: str,
    message: str,
    *,
    field: str | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field=field)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.message, field=error.field
        )

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        return await handle_api_error(request, convert_validation_errors(error.errors()))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(request: Request, _error: PoolTimeoutError) -> JSONResponse:
        return await handle_api_error(request, DatabaseUnavailableError())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, headers=error.headers)
