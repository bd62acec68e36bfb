"""Checks the balance invariant after each step of a seeded random sequence."""

from random import Random

import pytest

from tests.support.api import read_body

STEP_COUNT = 20
AMOUNT_SIGNS = {"payment": 1, "refund": -1}


def send_random_request(random, api, order):
    amount = random.randrange(1, 9000)
    requests = [
        lambda: api.pay_order(order, amount),
        lambda: api.pay_order(order, amount, orderId=None),
        lambda: api.refund_order(order, amount),
        lambda: api.edit_order(order, discount=amount),
        lambda: api.change_stage(order, to="issued", allowDebt=True),
        lambda: api.change_stage(order, to="cancelled"),
    ]
    return random.choice(requests)()


@pytest.mark.parametrize("seed", range(4))
def test_balance_is_issued_totals_minus_unreserved_money(owner_api, client, create_order, seed):
    random = Random(seed)
    orders = [create_order(stage=stage, total=10_000) for stage in ("issued", "ready", "ready")]
    received_amount = 0

    for _ in range(STEP_COUNT):
        response = send_random_request(random, owner_api, random.choice(orders))
        body = {} if response.status_code == 409 else read_body(response)
        if "kind" in body:
            received_amount += AMOUNT_SIGNS[body["kind"]] * body["amount"]

        orders = owner_api.fetch_record("/orders")["items"]
        issued_total = sum(order["total"] for order in orders if order["stage"] == "issued")
        reserved_amount = sum(order["paid"] for order in orders if order["stage"] == "ready")
        expected_balance = issued_total - (received_amount - reserved_amount)
        assert owner_api.fetch_client(client)["balance"] == expected_balance
