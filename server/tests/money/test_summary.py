from datetime import timedelta

import pytest

from tests.support.api import read_body, read_invalid_fields
from tests.support.bodies import build_branch_body

PERIOD = {"from": "2027-02-27", "to": "2027-03-01"}


def fetch_summary(api, **query):
    return api.fetch_record("/money-summary", **PERIOD | query)


def list_daily_amounts(api, **query):
    return [day["amount"] for day in fetch_summary(api, **query)["days"]]


def test_summary_is_net_of_refunds_and_voids(owner_api, order):
    read_body(owner_api.pay_order(order, 3000, at="2027-02-27T12:00:00Z"))
    read_body(owner_api.pay_order(order, 2000, method="card"))
    read_body(owner_api.void_payment(read_body(owner_api.pay_order(order, 9000))))
    read_body(owner_api.refund_order(order, 500))

    assert fetch_summary(owner_api) == {
        "received": 4500,
        "refunded": 500,
        "byMethod": {"cash": 2500, "card": 2000, "transfer": 0},
        "days": [
            {"date": "2027-02-27", "amount": 3000},
            {"date": "2027-02-28", "amount": 0},
            {"date": "2027-03-01", "amount": 1500},
        ],
    }


def test_same_instant_falls_on_each_branch_local_day(owner_api, create_balance_payment):
    new_york = owner_api.create_record(
        "/branches", **build_branch_body(timeZone="America/New_York")
    )
    create_balance_payment(100, at="2027-02-28T23:00:00Z")
    create_balance_payment(200, at="2027-02-28T23:00:00Z", branchId=new_york["id"])

    assert list_daily_amounts(owner_api) == [0, 200, 100]
    assert list_daily_amounts(owner_api, branchId=new_york["id"]) == [0, 200, 0]


def test_day_ends_at_local_midnight_after_clock_change(owner_api, clock, create_balance_payment):
    clock.advance_time(timedelta(days=29))
    create_balance_payment(100, at="2027-03-28T21:59:59Z")
    create_balance_payment(200, at="2027-03-28T22:00:00Z")

    assert list_daily_amounts(owner_api, **{"from": "2027-03-28", "to": "2027-03-29"}) == [100, 200]


def test_surplus_that_settles_debt_counts_once(owner_api, create_order):
    first_order = create_order(stage="issued", total=5000, paid=2000)
    second_order = create_order(stage="issued", total=7000, paid=10_000)

    assert owner_api.fetch_order(first_order)["balance"] == 0
    assert (second_order["balance"], second_order["client"]["balance"]) == (0, 0)
    assert fetch_summary(owner_api)["received"] == 12_000


def test_prepayment_use_is_not_money_received(owner_api, prepayment, order):
    read_body(owner_api.apply_prepayment(order))

    assert fetch_summary(owner_api)["received"] == 5000


@pytest.mark.parametrize("to_date", ["2027-02-26", "2028-03-01", "9999-12-31", "tomorrow"])
def test_invalid_period_is_reported_at_its_field(owner_api, to_date):
    response = owner_api.get("/money-summary", **PERIOD | {"to": to_date})

    assert read_invalid_fields(response) == ["to"]
