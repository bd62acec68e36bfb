"""Keeps socket tokens out of uvicorn's logs."""

import logging
import re

TOKEN_PATTERN = re.compile(r"(?<=[?&]token=)[^&\s]+")
# uvicorn writes socket handshakes to its error logger, even with the access log off.
LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def redact_tokens(record: logging.LogRecord) -> bool:
    # The access formatter unpacks record.args, so they must keep their positions.
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub("redacted", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_token_filter() -> None:
    for logger_name in LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(redact_tokens)
