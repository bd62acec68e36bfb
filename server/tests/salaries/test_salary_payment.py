from functools import partial

from tests.support.api import read_body, read_error


def test_body_is_optional(owner_api, salary_period):
    path = f"/salary-periods/{salary_period['id']}/pay"

    period = read_body(owner_api.http_client.post(path, headers=owner_api.headers))

    assert (period["id"], period["status"]) == (salary_period["id"], "paid")


def test_paid_period_ignores_later_terms_and_orders(
    owner_api, technician_api, salary_period, pay_salary, create_order, fetch_salary_period
):
    paid_period = read_body(pay_salary(salary_period))

    read_body(owner_api.edit_employee(technician_api, baseSalary=1, pieceRatePct=1))
    create_order(stage="issued")

    assert fetch_salary_period() == paid_period


def test_order_issued_in_paid_month_is_carried_over(
    owner_api, salary_period, pay_salary, create_order, fetch_salary_period
):
    read_body(pay_salary(salary_period))

    create_order(stage="issued", total=100_000)

    period = fetch_salary_period("2027-04")
    path = f"/salary-periods/{period['id']}/orders"
    assert period["piece"] == 30_000
    assert owner_api.list_values(path, "isCarriedOver") == [True]


def test_changed_draft_is_refused(salary_period, pay_salary, create_order):
    create_order(stage="issued")

    assert read_error(pay_salary(salary_period, expectedTotal=120_000)) == (409, "salary_changed")


def test_future_month_is_refused(pay_salary, fetch_salary_period):
    assert read_error(pay_salary(fetch_salary_period("2027-04"))) == (409, "future_salary")


def test_simultaneous_requests_all_return_paid_period(salary_period, pay_salary, run_concurrently):
    responses = run_concurrently(*[partial(pay_salary, salary_period, expectedTotal=120_000)] * 20)

    assert [read_body(response)["status"] for response in responses] == ["paid"] * 20


def test_orders_issued_during_payment_are_paid_once(
    owner_api, salary_period, pay_salary, create_order, fetch_salary_period, run_concurrently
):
    orders = [create_order(stage="ready", total=1_000) for _ in range(8)]
    requests = [
        partial(owner_api.change_stage, order, "issued", allowDebt=True) for order in orders
    ]

    for response in run_concurrently(*requests, partial(pay_salary, salary_period)):
        read_body(response)

    assert (
        fetch_salary_period("2027-03")["piece"] + fetch_salary_period("2027-04")["piece"] == 2_400
    )


def test_paid_period_locks_currency(owner_api, salary_period, pay_salary):
    read_body(pay_salary(salary_period))

    assert read_error(owner_api.patch("/company", currency="JPY")) == (409, "currency_locked")
