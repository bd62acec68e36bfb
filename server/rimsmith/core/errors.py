"""Errors that become API responses. The app picks its text by `code`; `message` is for logs."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    # True for errors whose side effect, such as a counted attempt, must outlive the request.
    commits_transaction: ClassVar[bool] = False

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        details: dict[str, object] | None = None,
    ) -> None:
        super().__init__(message)
        self.fields = fields
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class RuleViolationError(ApiError):
    """The base class of business rule errors."""

    status_code = 409


class DuplicateRecordError(RuleViolationError):
    code = "duplicate_record"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
