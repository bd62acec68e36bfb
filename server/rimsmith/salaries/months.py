"""Months, each represented by its first day, and the period ids derived from them."""

from datetime import date, timedelta

from rimsmith.core.errors import NotFoundError
from rimsmith.core.schemas import validate_year

EMPLOYEE_PREFIX_LENGTH = 30


def get_next_month(month: date) -> date:
    return (month + timedelta(days=31)).replace(day=1)


def build_period_id(employee_id: str, month: date) -> str:
    """Return employee_id with YYYYMM as its last six digits, so that a draft needs no row."""
    return f"{employee_id[:EMPLOYEE_PREFIX_LENGTH]}{month:%Y%m}"


def parse_period_id(period_id: str) -> tuple[str, date]:
    """Return the prefix of the employee's id, and the month."""
    try:
        month = validate_year(date.fromisoformat(f"{period_id[EMPLOYEE_PREFIX_LENGTH:]}01"))
    except ValueError as error:
        raise NotFoundError(f"period_id={period_id} does not end in a month") from error
    return period_id[:EMPLOYEE_PREFIX_LENGTH], month
