import logging

import pytest
from pydantic import TypeAdapter, ValidationError

from rimsmith.core.log_config import RedactingFormatter, WarningThrottle


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    "value",
    ["+4915112345678", "ann@example.com", "482913", "eyJhbGci.eyJzdWIi.c2ln", "redis://:key@host"],
)
def test_sensitive_value_in_message_is_redacted(value):
    assert format_record(msg=f"Rejected '{value}'").endswith(": Rejected 'redacted'")


def test_record_id_is_kept():
    message = "user_id=12345678-1234-4123-8123-123456789012"

    assert format_record(msg=message).endswith(message)


def test_grouped_validation_error_is_logged_without_its_input():
    with pytest.raises(ValidationError) as exception_info:
        TypeAdapter(int).validate_python("Ann Client")
    group = ExceptionGroup("tasks failed", [exception_info.value])

    output = format_record(msg="Failed", exc_info=(ExceptionGroup, group, None))

    assert "ValidationError" in output
    assert "Ann Client" not in output


@pytest.mark.parametrize(
    ("level", "expected_times"), [(logging.WARNING, [0, 60]), (logging.ERROR, [0, 1, 59, 60, 61])]
)
def test_throttle_limits_only_warnings_to_one_a_minute(level, expected_times):
    throttle = WarningThrottle()
    records = [
        logging.makeLogRecord({"levelno": level, "created": time}) for time in (0, 1, 59, 60, 61)
    ]

    assert [record.created for record in records if throttle.filter(record)] == expected_times
