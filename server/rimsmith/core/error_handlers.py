"""Turns exceptions into the API's single error format."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from rimsmith.core.errors import (
    ApiError,
    DuplicateRecordError,
    InvalidInputError,
    TooLargeError,
    UnavailableError,
)
from rimsmith.core.request_log import REQUEST_ID_HEADER, current_request_id
from rimsmith.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, Any] | None = None


def render_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code)


def render_error(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=str(error), fields=error.fields, details=error.details
    )
    return render_response(error.status_code, body)


def get_field_path(issue: dict[str, Any]) -> str:
    # For malformed JSON, loc holds a character offset instead of a field.
    if issue["type"] == "json_invalid":
        return "body"
    # The first element of loc is the request part, such as "body" or "query".
    return ".".join(map(str, issue["loc"][1:])) or "body"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            logger.warning("Request failed with code=%s: %s", error.code, error.__cause__ or error)
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        issues = {get_field_path(issue): issue for issue in error.errors()}
        message = "; ".join(f"{path}: {issue['msg']}" for path, issue in issues.items())
        fields = {path: issue["type"] for path, issue in issues.items()}
        return render_error(InvalidInputError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == TooLargeError.status_code:
            return render_error(TooLargeError(error.detail))
        # FastAPI raises this for a body that it cannot decode, such as invalid UTF-8.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return render_error(InvalidInputError(error.detail, fields={"body": "json_invalid"}))
        code = HTTPStatus(error.status_code).name.lower()
        return render_response(error.status_code, ErrorResponse(code=code, message=error.detail))

    @app.exception_handler(database_errors.IntegrityError)
    async def handle_duplicate_record(request: Request, error: Exception) -> JSONResponse:
        return render_error(DuplicateRecordError("id or another unique value is already in use"))

    @app.exception_handler(database_errors.InterfaceError)
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_failure(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return render_error(UnavailableError("the database is unavailable; retry the request"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="internal error")
        response = render_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
        # Starlette sends this response from outside RequestLogMiddleware.
        response.headers[REQUEST_ID_HEADER] = current_request_id.get()
        return response
