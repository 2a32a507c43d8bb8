"""Refusals that reach the client as `{code, message}`, over HTTP and Socket.IO alike."""


class ApiError(Exception):
    """A refused request. The app chooses its wording from `code`, and `field` names the input."""

    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is missing, expired or revoked")


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The row does not exist, or the caller may not see it. The two cases look the same."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, field: str, reason: str) -> None:
        super().__init__("invalid_input", f"{field}: {reason}", field=field)


class TooManyRequestsError(ApiError):
    status_code = 429


class RateLimitedError(TooManyRequestsError):
    def __init__(self, rule_name: str) -> None:
        super().__init__("rate_limited", f"The rate limit for {rule_name} is exceeded")


class ServiceUnavailableError(ApiError):
    status_code = 503


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("database_unavailable", "The database is unavailable")
