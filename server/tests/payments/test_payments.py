import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_payment_on_open_order_stays_out_of_client_balance(create_order):
    order = create_order(total=460_000, paid=500_000)

    assert (order["balance"], order["client"]["balance"]) == (-40_000, 0)


def test_simultaneous_retries_store_one_unflagged_payment(
    owner_api, create_order, run_concurrently
):
    order = create_order(total=200_000)
    payment_id = generate_id()

    responses = run_concurrently(
        *[lambda: owner_api.pay_order(order, 200_000, id=payment_id, expectedPaid=0)] * 3
    )

    assert [read_body(response)["hasConflict"] for response in responses] == [False, False, False]
    assert owner_api.fetch_order(order)["paid"] == 200_000


def test_simultaneous_payments_all_count(owner_api, create_order, run_concurrently):
    order = create_order()

    run_concurrently(*[lambda: owner_api.pay_order(order, 1000)] * 5)

    assert owner_api.fetch_order(order)["paid"] == 5000


def test_payment_during_cancellation_becomes_prepayment(
    owner_api, client, create_order, run_concurrently
):
    order = create_order()

    run_concurrently(
        lambda: owner_api.pay_order(order, 1000),
        lambda: owner_api.change_stage(order, to="cancelled"),
    )

    assert owner_api.fetch_client(client)["balance"] == -1000


def test_overpaying_issued_order_leaves_prepayment(owner_api, create_order):
    order = create_order(stage="issued", total=5000)

    read_body(owner_api.pay_order(order, 6000))

    order = owner_api.fetch_order(order)
    assert (order["paid"], order["client"]["balance"]) == (5000, -1000)


def test_payment_without_order_settles_oldest_debt_first(owner_api, create_order):
    orders = [create_order(stage="issued", total=5000) for _ in range(2)]

    read_body(owner_api.pay_order(orders[1], 7000, orderId=None))

    assert [owner_api.fetch_order(order)["paid"] for order in orders] == [5000, 2000]


def test_payment_without_order_requires_money_section(manager_api, create_order, set_sections):
    set_sections("manager", ["orders"])

    assert read_error(manager_api.pay_order(create_order(), 100, orderId=None)) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize(
    ("sections", "expected_status"), [(["orders"], 403), (["orders", "money"], 201)]
)
def test_technician_needs_money_section(
    technician_api, create_order, set_sections, sections, expected_status
):
    set_sections("technician", sections)

    assert technician_api.pay_order(create_order(), 100).status_code == expected_status


def test_order_of_other_client_is_not_found(owner_api, create_client, create_order):
    response = owner_api.pay_order(create_order(), 100, clientId=create_client()["id"])

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("amount", [0, -1, 10.5, "100", 10**30, float("inf")])
def test_invalid_amount_is_reported_at_its_field(owner_api, create_order, amount):
    assert read_invalid_fields(owner_api.pay_order(create_order(), amount)) == ["amount"]
