import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_refund_spans_several_deposits(manager_api, create_order):
    order = create_order(paid=2000)
    read_body(manager_api.pay_order(order, 1000))

    read_body(manager_api.refund_order(order, 2500))

    order = manager_api.fetch_order(order)
    assert (order["paid"], order["client"]["balance"]) == (500, 0)


def test_refund_after_cancellation_clears_prepayment(owner_api, client, create_order):
    read_body(owner_api.refund_order(create_order(stage="cancelled", paid=2000), 2000))

    assert owner_api.fetch_client(client)["balance"] == 0


@pytest.mark.parametrize(
    ("stage", "expected_limit"), [("received", 2000), ("cancelled", 2000), ("issued", 0)]
)
def test_refund_is_limited_to_deposit_or_prepayment(owner_api, create_order, stage, expected_limit):
    response = owner_api.refund_order(create_order(stage=stage, paid=2000), 2001)

    assert read_error(response) == (409, "refund_limit")
    assert response.json()["details"] == {"refundableAmount": expected_limit}


def test_simultaneous_refunds_cannot_exceed_deposit(owner_api, create_order, run_concurrently):
    order = create_order(paid=2000)

    responses = run_concurrently(*[lambda: owner_api.refund_order(order, 1500)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_simultaneous_retries_store_one_refund(owner_api, create_order, run_concurrently):
    order = create_order(paid=2000)
    refund_id = generate_id()

    run_concurrently(*[lambda: read_body(owner_api.refund_order(order, 500, id=refund_id))] * 3)

    assert owner_api.fetch_order(order)["paid"] == 1500


def test_refund_requires_reason(owner_api, create_order):
    response = owner_api.refund_order(create_order(paid=2000), 500, reason=" ")

    assert read_invalid_fields(response) == ["reason"]


def test_technician_with_money_section_cannot_refund(technician_api, create_order, set_sections):
    set_sections("technician", ["orders", "money"])

    assert read_error(technician_api.refund_order(create_order(paid=2000), 500)) == (
        403,
        "forbidden",
    )
