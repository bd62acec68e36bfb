import pytest

from tests.support.api import read_body


def list_conflict_flags(api, order):
    return [payment["hasConflict"] for payment in api.fetch_order(order)["payments"]]


@pytest.mark.parametrize(
    ("amount", "expected_paid", "expected_flags"),
    [
        pytest.param(2000, 0, [True, True], id="unseen-and-equal"),
        pytest.param(9000, 0, [True, True], id="unseen-and-overpaid"),
        pytest.param(8000, 0, [False, False], id="unseen-within-total"),
        pytest.param(2000, 2000, [False, False], id="seen-and-equal"),
        pytest.param(9000, 2000, [False, False], id="seen-and-overpaid"),
    ],
)
def test_unseen_payment_conflicts_when_equal_or_overpaid(
    manager_api, create_order, amount, expected_paid, expected_flags
):
    order = create_order(total=10_000, paid=2000)

    read_body(manager_api.pay_order(order, amount, expectedPaid=expected_paid))

    assert list_conflict_flags(manager_api, order) == expected_flags


def test_seen_deposit_is_not_flagged(owner_api, manager_api, create_order):
    order = create_order(total=10_000, paid=2000)
    read_body(owner_api.pay_order(order, 8000, expectedPaid=2000))

    read_body(manager_api.pay_order(order, 8000, expectedPaid=2000))

    assert list_conflict_flags(owner_api, order) == [False, True, True]


def test_same_employee_on_two_devices_conflicts(manager_api, create_order):
    order = create_order(total=10_000, paid=5000)

    for _ in range(2):
        read_body(manager_api.pay_order(order, 2000, expectedPaid=5000))

    assert list_conflict_flags(manager_api, order) == [False, True, True]


def test_unseen_refund_does_not_hide_duplicate(owner_api, manager_api, create_order):
    order = create_order(total=10_000, paid=3000)
    read_body(owner_api.refund_order(order, 3000))
    read_body(owner_api.pay_order(order, 2000))

    read_body(manager_api.pay_order(order, 2000, expectedPaid=3000))

    assert list_conflict_flags(owner_api, order) == [False, False, True, True]


def test_payment_on_cancelled_order_is_kept_and_flagged(owner_api, client, create_order):
    payment = read_body(owner_api.pay_order(create_order(stage="cancelled"), 2000))

    assert payment["hasConflict"] is True
    assert owner_api.fetch_client(client)["balance"] == -2000


def test_unseen_prepayment_use_does_not_flag_seen_deposit(owner_api, prepayment, create_order):
    order = create_order(total=10_000, paid=2000)
    read_body(owner_api.apply_prepayment(order, amount=1000))

    read_body(owner_api.pay_order(order, 2000, expectedPaid=2000))

    assert list_conflict_flags(owner_api, order) == [False, False]


def test_paying_debt_after_unseen_settlement_flags_only_new_payment(
    owner_api, create_order, create_balance_payment
):
    order = create_order(stage="issued", total=5000, paid=2000)
    create_balance_payment(3000)

    read_body(owner_api.pay_order(order, 3000, expectedPaid=2000))

    assert list_conflict_flags(owner_api, order) == [False, True]


@pytest.mark.parametrize(("action", "expected_paid"), [("keep", 4000), ("void", 2000)])
def test_resolving_one_payment_clears_both_flags(manager_api, create_order, action, expected_paid):
    order = create_order(paid=2000)
    duplicate = read_body(manager_api.pay_order(order, 2000, expectedPaid=0))

    read_body(manager_api.post(f"/payments/{duplicate['id']}/{action}", reason="Entered twice"))

    assert list_conflict_flags(manager_api, order) == [False, False]
    assert manager_api.fetch_order(order)["paid"] == expected_paid
