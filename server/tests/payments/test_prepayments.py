import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error


@pytest.mark.parametrize(
    ("total", "expected_paid", "expected_balance"), [(3000, 3000, -2000), (8000, 5000, 0)]
)
def test_default_amount_is_as_much_as_fits(
    owner_api, prepayment, create_order, total, expected_paid, expected_balance
):
    order = read_body(owner_api.apply_prepayment(create_order(total=total)))

    assert (order["paid"], order["client"]["balance"]) == (expected_paid, expected_balance)


@pytest.mark.parametrize(("total", "amount"), [(3000, 3001), (8000, 5001)])
def test_amount_is_limited_by_order_and_prepayment(
    owner_api, prepayment, create_order, total, amount
):
    response = owner_api.apply_prepayment(create_order(total=total), amount=amount)

    assert read_error(response) == (409, "prepayment_limit")
    assert response.json()["fields"] == {"amount": "prepayment_limit"}


def test_retry_applies_prepayment_once(owner_api, prepayment, order):
    request_id = generate_id()

    for _ in range(2):
        read_body(owner_api.apply_prepayment(order, id=request_id, amount=1000))

    assert owner_api.fetch_order(order)["paid"] == 1000


def test_cancelled_order_takes_no_prepayment(owner_api, prepayment, create_order):
    response = owner_api.apply_prepayment(create_order(stage="cancelled"))

    assert read_error(response) == (409, "order_closed")


def test_prepayment_settles_new_debt_at_once(prepayment, create_order):
    order = create_order(stage="issued", total=8000)

    assert (order["paid"], order["client"]["balance"]) == (5000, 3000)
