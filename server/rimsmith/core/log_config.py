"""Production logging: a request id on every line, and no credentials or personal data."""

import logging
import re
import traceback
from collections.abc import Iterator
from copy import copy
from datetime import UTC, datetime
from logging.config import dictConfig

from sqlalchemy.exc import DBAPIError

from rimsmith.adapters.errors import DeliveryError
from rimsmith.core.request_log import current_request_id

MAX_MESSAGE_LENGTH = 4000
WARNING_INTERVAL_SECONDS = 60
# The application logs none of these values, but a library's warning can quote them.
SENSITIVE_PATTERN = re.compile(
    r"""
    \b\w+://[^\s'"/@]*[/@][^\s'"]*        # URL with a path or credentials
    | \?\w+=\S+                           # query string
    | (?<![^\s'"])[^\s'"@]+@[^\s'"]+      # e-mail address
    | \beyJ[\w.-]+                        # JWT
    | (?<![\w-])\+?\d{6,}(?![\w-]|\.\d)   # sign-in code or phone, but no UUID or duration
    | \+\d{7,}                            # E.164 phone inside a composite key
    """,
    re.VERBOSE,
)


def describe_exception(error: BaseException) -> str:
    """Return the type and error number. The message is omitted, since it can quote any input."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, DeliveryError):
        return f"{type_name}: {error}"
    if isinstance(error, OSError) and error.errno:
        return f"{type_name} errno={error.errno}"
    match error:
        case DBAPIError(orig=BaseException(args=(int(error_number), *_))):
            return f"{type_name} errno={error_number}"
    return type_name


def format_traceback(error: BaseException, visited_ids: set[int]) -> Iterator[str]:
    """Yield the frames of error, after those of its cause and of the exceptions that it groups."""
    visited_ids.add(id(error))
    grouped_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for inner_error in (error.__cause__ or error.__context__, *grouped_errors):
        if inner_error is not None and id(inner_error) not in visited_ids:
            yield from format_traceback(inner_error, visited_ids)

    yield "Traceback (most recent call last):"
    for frame, line_number in traceback.walk_tb(error.__traceback__):
        yield f'  File "{frame.f_code.co_filename}", line {line_number}, in {frame.f_code.co_name}'
    yield describe_exception(error)


def format_message(record: logging.LogRecord) -> str:
    record = copy(record)
    if isinstance(record.args, tuple):
        record.args = tuple(
            describe_exception(argument) if isinstance(argument, BaseException) else argument
            for argument in record.args
        )
    return SENSITIVE_PATTERN.sub("redacted", record.getMessage())[:MAX_MESSAGE_LENGTH]


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        prefix = f"{timestamp} {record.levelname} request_id={current_request_id.get()}"
        lines = format_message(record).splitlines()
        if record.exc_info and record.exc_info[1]:
            lines.extend(format_traceback(record.exc_info[1], set()))
        return "\n".join(f"{prefix} {record.name}: {line}" for line in lines)


def exclude_socket_record(record: logging.LogRecord) -> bool:
    """Filter out uvicorn's lines about each socket, which contain the requested path."""
    return not str(record.msg).startswith(('%s - "WebSocket ', "connection "))


class WarningThrottle(logging.Filter):
    """Passes one warning per WARNING_INTERVAL_SECONDS, and all records of other levels."""

    next_warning_time = 0.0

    def filter(self, record: logging.LogRecord) -> bool:
        if record.levelno != logging.WARNING:
            return True
        if record.created < self.next_warning_time:
            return False
        self.next_warning_time = record.created + WARNING_INTERVAL_SECONDS
        return True


def configure_logging() -> None:
    """Send all records to stderr, in place of uvicorn's handlers and its access log."""
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            # At INFO, the HTTP client logs each webhook URL.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                # Under overload, the scheduler warns of a skipped run every second.
                "apscheduler.scheduler": {"filters": [WarningThrottle()]},
                "rimsmith": {"level": "INFO"},
                "uvicorn": {"propagate": True},
                "uvicorn.access": {"propagate": False},
                "uvicorn.error": {"level": "INFO", "filters": [exclude_socket_record]},
            },
        }
    )
    logging.captureWarnings(True)
