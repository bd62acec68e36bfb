from datetime import timedelta

import pytest

from tests.support.api import read_body
from tests.support.bodies import build_branch_body
from tests.support.exports import PERIOD, fetch_sheet, get_total_cents, list_values


def test_payment_total_equals_money_summary(owner_api, order):
    read_body(owner_api.pay_order(order, 3335))
    read_body(owner_api.pay_order(order, 700, at="2027-02-27T12:00:00Z"))
    read_body(owner_api.void_payment(read_body(owner_api.pay_order(order, 9000))))
    read_body(owner_api.refund_order(order, 507))

    sheet = fetch_sheet(owner_api, "payments")

    summary = owner_api.fetch_record("/money-summary", **PERIOD)
    assert get_total_cents(sheet, "Amount") == summary["received"] == 2828
    assert set(list_values(sheet, "Amount")) == {33.35, None, -5.07}


def test_voided_payment_is_marked(owner_api, prepayment):
    read_body(owner_api.void_payment(prepayment))

    sheet = fetch_sheet(owner_api, "payments")

    assert (list_values(sheet, "Status"), list_values(sheet, "Voided amount")) == (["Voided"], [50])


def test_payment_date_is_branch_local(owner_api, create_balance_payment):
    create_balance_payment(100, at="2027-02-28T23:30:00Z")

    [paid_at] = list_values(fetch_sheet(owner_api, "payments"), "Date")

    assert paid_at.isoformat() == "2027-03-01T00:30:00"


def test_closing_balances_equal_balance_totals(owner_api, prepayment, create_client, create_order):
    create_order(stage="issued", total=7001, clientId=create_client()["id"])

    sheet = fetch_sheet(owner_api, "client-balances")

    totals = owner_api.fetch_record("/client-balance-totals")
    assert get_total_cents(sheet, "Owes") == totals["debt"] == 7001
    assert get_total_cents(sheet, "Prepaid") == totals["prepayment"] == 5000


def test_balances_are_those_of_the_period(owner_api, clock, create_balance_payment):
    for amount in (1000, 200, 30):
        create_balance_payment(amount)
        clock.advance_time(timedelta(days=1))

    sheet = fetch_sheet(owner_api, "client-balances", **{"from": "2027-03-02", "to": "2027-03-02"})

    balances = [list_values(sheet, title) for title in ("Opening", "Change", "Closing")]
    assert balances == [[-10], [-2], [-12]]


def test_client_without_balance_or_change_is_omitted(owner_api, client):
    assert list_values(fetch_sheet(owner_api, "client-balances"), "Client") == []


def test_order_totals_omit_cancelled_orders(owner_api, create_order):
    create_order(stage="qualityCheck", total=10_005, paid=4000)
    create_order(stage="cancelled", total=9000)

    sheet = fetch_sheet(owner_api, "orders")

    totals = [get_total_cents(sheet, title) for title in ("Total", "Paid", "Balance")]
    assert totals == [10_005, 4000, 6005]
    assert list_values(sheet, "Stage") == ["Quality check", "Cancelled"]


def test_order_period_follows_each_branch_time_zone(owner_api, create_order):
    samoa = owner_api.create_record("/branches", **build_branch_body(timeZone="Pacific/Pago_Pago"))
    create_order(total=100)
    create_order(total=200, branchId=samoa["id"])

    assert list_values(fetch_sheet(owner_api, "orders"), "Total") == [1]


def test_salary_total_equals_salary_list(owner_api, salary_period, create_order, adjust_salary):
    create_order(stage="issued", total=10_005)
    read_body(adjust_salary(salary_period, kind="deduction", amount=4000))

    sheet = fetch_sheet(owner_api, "salaries")

    listed_totals = owner_api.list_values("/salary-periods", "total", month="2027-03")
    assert get_total_cents(sheet, "Total") == sum(listed_totals) == 119_002


def test_salaries_cover_every_month_of_the_period(owner_api, salary_period):
    months = list_values(fetch_sheet(owner_api, "salaries", to="2027-04-01"), "Month")

    assert [month.date().isoformat() for month in months] == ["2027-03-01", "2027-04-01"]


@pytest.mark.parametrize("kind", ["payments", "client-balances", "orders"])
def test_other_company_rows_are_omitted(other_company_api, create_order, kind):
    create_order(stage="issued", paid=100)

    assert list_values(fetch_sheet(other_company_api, kind), "Client") == []


@pytest.mark.parametrize(("kind", "title"), [("payments", "Amount"), ("orders", "Paid")])
class TestBranchScope:
    @pytest.fixture(autouse=True)
    def create_branch_orders(self, create_order, other_branch):
        create_order(paid=100, technicianId=None)
        create_order(paid=200, technicianId=None, branchId=other_branch["id"])

    def test_branch_id_filters_rows(self, owner_api, other_branch, kind, title):
        assert list_values(fetch_sheet(owner_api, kind, branchId=other_branch["id"]), title) == [2]

    def test_manager_exports_own_branches(self, manager_api, kind, title):
        assert list_values(fetch_sheet(manager_api, kind), title) == [1]

    def test_technician_exports_no_rows_of_others(self, technician_api, set_sections, kind, title):
        set_sections("technician", ["orders", "money"])

        assert list_values(fetch_sheet(technician_api, kind), title) == []


def test_technician_exports_only_own_salary(technician_api, manager_api, set_sections):
    set_sections("technician", ["salaries"])

    assert list_values(fetch_sheet(technician_api, "salaries"), "Employee") == ["Tom Technician"]
