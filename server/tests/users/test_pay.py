from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from rimsmith.users.models import PayTerms
from tests.support.api import read_body, read_invalid_fields


@pytest.fixture
def edit_technician(owner_api, technician_api):
    return lambda **changes: read_body(owner_api.edit_employee(technician_api, **changes))


@pytest.fixture
def read_terms(database):
    """Return the values of a PayTerms column by month."""

    def read_column(column):
        rows = database.execute(select(PayTerms.month, column))
        return {f"{month:%Y-%m}": value for month, value in rows}

    return read_column


@pytest.mark.parametrize(
    ("section", "expected"), [("salaries", (120_000, 12.5)), ("orders", (None, None))]
)
def test_pay_requires_salaries(manager_api, edit_technician, set_sections, section, expected):
    technician = edit_technician(baseSalary=120_000, pieceRatePct=12.5)
    set_sections("manager", [section])

    employee = manager_api.fetch_record(f"/users/{technician['id']}")

    assert (employee["baseSalary"], employee["pieceRatePct"]) == expected


def test_manager_cannot_read_pay_of_owner(manager_api):
    assert manager_api.list_values("/users", "baseSalary", role="owner") == [None]


def test_invalid_pay_is_reported_at_its_fields(owner_api):
    response = owner_api.edit_employee(owner_api, baseSalary=-1, pieceRatePct=101)

    assert read_invalid_fields(response) == ["baseSalary", "pieceRatePct"]


def test_last_change_in_month_applies(edit_technician, read_terms):
    edit_technician(pieceRatePct=10)
    edit_technician(pieceRatePct=15)

    assert read_terms(PayTerms.piece_rate_pct) == {"2027-03": 15}


def test_change_applies_from_branch_local_month(edit_technician, read_terms, clock):
    edit_technician(baseSalary=100)
    clock.time = datetime(2027, 3, 31, 22, 30, tzinfo=UTC)

    edit_technician(baseSalary=200)

    assert read_terms(PayTerms.base_salary) == {"2027-03": 100, "2027-04": 200}


def test_time_zone_change_never_writes_earlier_month(
    owner_api, branch, edit_technician, read_terms, clock
):
    clock.time = datetime(2027, 4, 1, tzinfo=UTC)
    edit_technician(baseSalary=200)
    read_body(owner_api.patch(f"/branches/{branch['id']}", timeZone="America/New_York"))

    edit_technician(baseSalary=300)

    assert read_terms(PayTerms.base_salary) == {"2027-04": 300}


def test_month_of_deactivation_is_last_with_active_day(edit_technician, read_terms, clock):
    edit_technician(active=False)
    clock.advance_time(timedelta(days=31))

    edit_technician(name="Thomas")

    assert read_terms(PayTerms.has_active_day) == {"2027-03": True, "2027-04": False}
