from collections import Counter
from functools import partial

import pytest

from tests.support.api import read_body, read_error

REQUEST_COUNT = 20


@pytest.fixture
def count_statuses(run_concurrently):
    """Send one request REQUEST_COUNT times at once, and count the responses by status code."""
    return lambda send_request: Counter(
        response.status_code for response in run_concurrently(*[send_request] * REQUEST_COUNT)
    )


def test_order_is_issued_once(owner_api, client, create_order, count_statuses):
    order = create_order(stage="ready", total=100_000, paid=60_000)

    statuses = count_statuses(lambda: owner_api.change_stage(order, to="issued", allowDebt=True))

    assert statuses == {201: 20}
    assert owner_api.list_values(f"/clients/{client['id']}/statement", "balance") == [40_000]
    assert owner_api.list_values("/loyalty-entries", "points") == [30]


def test_points_are_spent_once(owner_api, client, create_order, build_order_body, count_statuses):
    create_order(stage="issued", total=100_000, paid=100_000)

    statuses = count_statuses(lambda: owner_api.post("/orders", **build_order_body(pointsUsed=50)))

    assert statuses == {201: 1, 409: 19}
    assert owner_api.fetch_client(client)["loyaltyPoints"] == 0


def test_payment_is_voided_once(owner_api, manager_api, client, create_order, count_statuses):
    order = create_order(stage="issued", total=100_000)
    payment = read_body(manager_api.pay_order(order, 100_000))
    manager_api.create_record("/handovers")

    statuses = count_statuses(lambda: owner_api.void_payment(payment))

    assert statuses == {200: 20}
    assert owner_api.fetch_client(client)["balance"] == 100_000
    assert owner_api.list_values("/loyalty-entries", "points") == [-50, 50]
    assert manager_api.list_values("/cash-entries", "amount") == [-100_000]


def test_prepayment_is_used_once(owner_api, prepayment, create_order, run_concurrently):
    requests = [partial(owner_api.apply_prepayment, create_order()) for _ in range(4)] * 5

    responses = run_concurrently(*requests)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert sorted(owner_api.list_values("/orders", "paid")) == [0, 0, 0, 5000]


def test_refused_requests_do_not_deadlock_on_first_lock(manager_api, count_statuses):
    assert count_statuses(lambda: manager_api.post("/handovers")) == {409: 20}


def test_payments_voids_and_handovers_conserve_cash(
    owner_api, create_member, create_client, create_order, run_concurrently
):
    orders = [create_order(stage="issued", clientId=create_client()["id"]) for _ in range(3)]
    requests = []
    for api in (create_member("manager"), create_member("manager")):
        for order in orders:
            payment = read_body(api.pay_order(order, 700))
            requests += [
                partial(api.pay_order, order, 1000),
                partial(owner_api.void_payment, payment),
                partial(api.post, "/handovers"),
            ]
        handover = api.create_record("/handovers")
        requests.append(partial(owner_api.post, f"/handovers/{handover['id']}/reject"))

    responses = run_concurrently(*requests)

    errors = {read_error(response) for response in responses if not response.is_success}
    assert errors <= {(409, "no_cash")}
    balances = owner_api.fetch_record("/cash-balances")["items"]
    assert sum(balance["amount"] + balance["pendingAmount"] for balance in balances) == 6000
    assert owner_api.list_values("/orders", "paid") == [2000, 2000, 2000]
