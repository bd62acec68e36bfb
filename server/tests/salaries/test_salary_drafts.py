from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import read_body, read_invalid_fields

pytestmark = pytest.mark.usefixtures("salary_period")


def test_period_is_a_calendar_month(salary_period):
    assert (salary_period["from"], salary_period["to"]) == ("2027-03-01", "2027-03-31")


def test_piece_pay_goes_to_technician_not_issuing_manager(
    owner_api, manager_api, create_order, fetch_salary_period
):
    read_body(owner_api.edit_employee(manager_api, pieceRatePct=5))
    order = create_order(stage="ready", total=1_000_000, paid=1_000_000)

    read_body(manager_api.change_stage(order, to="issued"))

    assert fetch_salary_period()["piece"] == 300_000
    assert fetch_salary_period(member_api=manager_api)["piece"] == 0


def test_open_and_cancelled_orders_earn_nothing(create_order, fetch_salary_period):
    create_order(stage="ready")
    create_order(stage="cancelled")

    assert fetch_salary_period()["piece"] == 0


def test_rate_applies_to_sum_and_rounds_half_up(create_order, fetch_salary_period):
    for _ in range(3):
        create_order(stage="issued", total=5)

    assert fetch_salary_period()["piece"] == 5


def test_order_counts_in_branch_local_month(create_order, fetch_salary_period, clock):
    clock.time = datetime(2027, 3, 31, 22, 30, tzinfo=UTC)

    create_order(stage="issued")

    assert [fetch_salary_period(month)["orderCount"] for month in ("2027-03", "2027-04")] == [0, 1]


def test_new_terms_leave_earlier_drafts_unchanged(
    owner_api, technician_api, create_order, fetch_salary_period, clock
):
    create_order(stage="issued")
    clock.advance_time(timedelta(days=31))

    read_body(owner_api.edit_employee(technician_api, baseSalary=200_000, pieceRatePct=50))

    assert fetch_salary_period("2027-03")["total"] == 150_000
    assert fetch_salary_period("2027-04")["total"] == 200_000


def test_base_pay_ends_after_month_of_deactivation(
    technician_api, deactivate_member, fetch_salary_period
):
    deactivate_member(technician_api)

    assert fetch_salary_period("2027-03")["base"] == 120_000
    assert fetch_salary_period("2027-04") is None


def test_month_before_joining_has_no_period(fetch_salary_period):
    assert fetch_salary_period("2027-02") is None


def test_branch_filter_lists_its_employees(owner_api, other_branch, create_member):
    create_member("technician", "Nora North", [other_branch])

    names = owner_api.list_values(
        "/salary-periods", "employeeName", month="2027-03", branchId=other_branch["id"]
    )

    assert names == ["Nora North"]


def test_manager_cannot_read_period_of_owner(owner_api, manager_api, fetch_salary_period):
    read_body(owner_api.edit_employee(owner_api, baseSalary=500_000))
    period = fetch_salary_period(member_api=owner_api)

    assert manager_api.get(f"/salary-periods/{period['id']}").status_code == 404


def test_orders_are_paged(owner_api, salary_period, create_order):
    for total in (100, 200, 300):
        create_order(stage="issued", total=total)

    pages = owner_api.list_pages(f"/salary-periods/{salary_period['id']}/orders", "total", limit=2)

    assert pages == [[300, 200], [100]]


def test_client_names_require_orders(technician_api, salary_period, create_order, set_sections):
    create_order(stage="issued")
    set_sections("technician", ["salaries"])

    path = f"/salary-periods/{salary_period['id']}/orders"

    assert technician_api.list_values(path, "clientName") == [None]


def test_query_count_is_independent_of_employee_count(
    create_member, fetch_salary_period, count_queries
):
    initial_count = count_queries(fetch_salary_period)
    for _ in range(3):
        create_member("technician")

    assert count_queries(fetch_salary_period) == initial_count


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "0000-01", "2027-01-01"])
def test_invalid_month_is_reported_at_its_field(owner_api, month):
    assert read_invalid_fields(owner_api.get("/salary-periods", month=month)) == ["month"]


@pytest.mark.parametrize("suffix", ["202713", "999912", "abcdef"])
def test_id_without_valid_month_is_not_found(owner_api, salary_period, suffix):
    assert owner_api.get(f"/salary-periods/{salary_period['id'][:-6]}{suffix}").status_code == 404
