from collections import Counter
from functools import partial

import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


@pytest.fixture
def payments(manager_api, order):
    return [read_body(manager_api.pay_order(order, 2000)) for _ in range(2)]


@pytest.fixture
def handover(manager_api, payments):
    return manager_api.create_record("/handovers")


def fetch_cash(api):
    return api.fetch_record("/home")["cash"]


def fetch_amounts(api):
    """Return (amount, pendingAmount)."""
    cash = fetch_cash(api)
    return cash["amount"], cash["pendingAmount"]


def list_entries(api, **query):
    entries = api.fetch_record("/cash-entries", **query)["items"]
    return sorted((entry["kind"], entry["amount"]) for entry in entries)


def confirm_handover(api, handover, **body):
    return api.post(f"/handovers/{handover['id']}/confirm", **body)


def reject_handover(api, handover):
    return api.post(f"/handovers/{handover['id']}/reject")


def void_payment(api, payment):
    api.create_record(f"/payments/{payment['id']}/void", reason="Entered twice")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.mark.usefixtures("payments")
def test_balance_counts_only_own_cash_payments(owner_api, manager_api, order):
    read_body(manager_api.pay_order(order, 700, method="card"))
    read_body(owner_api.pay_order(order, 900))

    cash = fetch_cash(manager_api)

    assert (cash["amount"], cash["paymentCount"]) == (4000, 2)


@pytest.mark.usefixtures("handover")
def test_pending_amount_is_separate_from_new_cash(manager_api, order):
    read_body(manager_api.pay_order(order, 300))

    assert fetch_amounts(manager_api) == (300, 4000)


def test_confirmation_clears_cash(owner_api, manager_api, handover):
    result = read_body(confirm_handover(owner_api, handover))

    assert (result["status"], result["confirmedBy"]) == ("confirmed", owner_api.user_id)
    assert fetch_amounts(manager_api) == (0, 0)


@pytest.mark.parametrize(("counted_amount", "expected"), [(3900, 100), (4100, -100), (0, 4000)])
def test_counting_difference_becomes_entry(
    owner_api, manager_api, handover, counted_amount, expected
):
    read_body(confirm_handover(owner_api, handover, countedAmount=counted_amount, note="Recounted"))

    assert fetch_amounts(manager_api) == (expected, 0)
    assert manager_api.list_values("/cash-entries", "note") == ["Recounted"]


def test_counting_difference_changes_no_payment(owner_api, handover, order):
    read_body(confirm_handover(owner_api, handover, countedAmount=3900))

    stored_payments = owner_api.fetch_order(order)["payments"]
    assert [payment["amount"] for payment in stored_payments] == [2000, 2000]


@pytest.mark.parametrize("counted_amount", [-1, 39.5, "3900", 10**15])
def test_invalid_counted_amount_is_refused(owner_api, handover, counted_amount):
    response = confirm_handover(owner_api, handover, countedAmount=counted_amount)

    assert read_invalid_fields(response) == ["countedAmount"]


def test_rejection_releases_entries(owner_api, manager_api, handover):
    read_body(reject_handover(owner_api, handover))

    assert fetch_amounts(manager_api) == (4000, 0)


@pytest.mark.parametrize("decide_handover", [confirm_handover, reject_handover])
def test_nobody_decides_own_handover(manager_api, handover, decide_handover):
    assert read_error(decide_handover(manager_api, handover)) == (403, "own_handover")


@pytest.mark.parametrize(
    ("first_decision", "second_decision"),
    [
        (confirm_handover, reject_handover),
        (reject_handover, confirm_handover),
        (confirm_handover, partial(confirm_handover, countedAmount=3900)),
    ],
)
def test_decision_is_final(owner_api, handover, first_decision, second_decision):
    read_body(first_decision(owner_api, handover))

    assert read_error(second_decision(owner_api, handover)) == (409, "handover_decided")


def test_second_confirmer_is_told_of_first(owner_api, second_owner_api, handover):
    read_body(confirm_handover(owner_api, handover))

    assert read_error(confirm_handover(second_owner_api, handover)) == (409, "handover_decided")


@pytest.mark.usefixtures("payments")
def test_cash_refund_reduces_handover(manager_api, order):
    read_body(manager_api.refund_order(order, 500))

    assert manager_api.create_record("/handovers")["amount"] == 3500


def test_void_removes_entry_that_is_still_held(owner_api, manager_api, payments):
    void_payment(owner_api, payments[0])

    assert list_entries(manager_api) == [("payment", 2000)]


def test_void_after_handover_is_negative_entry(owner_api, manager_api, payments, handover):
    read_body(confirm_handover(owner_api, handover))

    void_payment(owner_api, payments[0])

    assert list_entries(manager_api) == [("void", -2000)]


def test_void_counts_once_after_rejection(owner_api, manager_api, payments, handover):
    void_payment(owner_api, payments[0])

    read_body(reject_handover(owner_api, handover))

    assert fetch_amounts(manager_api) == (2000, 0)


def test_negative_sum_cannot_be_handed_over(manager_api, create_order):
    read_body(manager_api.refund_order(create_order(paid=2000), 500))

    assert read_error(manager_api.post("/handovers")) == (409, "no_cash")


@pytest.mark.usefixtures("payments")
def test_stale_expected_amount_is_refused(manager_api):
    assert read_error(manager_api.post("/handovers", expectedAmount=2000)) == (409, "cash_changed")


@pytest.mark.usefixtures("manager_api")
def test_handover_requires_colleague_with_money(owner_api, create_order, set_sections):
    set_sections("manager", ["orders"])
    create_order(paid=2000)

    assert fetch_cash(owner_api)["hasConfirmer"] is False
    assert read_error(owner_api.post("/handovers")) == (409, "no_confirmer")


def test_retry_does_not_take_later_cash(manager_api, handover, order):
    read_body(manager_api.pay_order(order, 300))

    manager_api.create_record("/handovers", id=handover["id"])

    assert fetch_amounts(manager_api) == (300, 4000)


def test_handover_id_alone_lists_its_entries(owner_api, handover):
    assert list_entries(owner_api, handoverId=handover["id"]) == [("payment", 2000)] * 2


@pytest.mark.usefixtures("payments")
def test_deactivated_employee_keeps_balance(owner_api, manager_api, deactivate_member):
    deactivate_member(manager_api)

    assert sorted(owner_api.list_values("/cash-balances", "amount")) == [0, 4000]


def test_entry_of_other_branch_hides_payment(owner_api, manager_api, create_order, other_branch):
    create_order(branchId=other_branch["id"], paid=2000)

    [entry] = manager_api.fetch_record("/cash-entries", employeeId=owner_api.user_id)["items"]

    assert (entry["amount"], entry["clientName"], entry["orderId"]) == (2000, None, None)


def test_branch_filter_follows_employee(owner_api, manager_api, create_order, branch, other_branch):
    create_order(branchId=other_branch["id"], paid=2000)
    owner_api.create_record("/handovers")

    assert manager_api.list_values("/handovers", "amount", branchId=branch["id"]) == [2000]


@pytest.mark.usefixtures("handover")
def test_home_counts_only_colleagues_handovers(owner_api, manager_api):
    homes = [api.fetch_record("/home") for api in (owner_api, manager_api)]

    assert [home["waitingHandoverCount"] for home in homes] == [1, 0]


@pytest.mark.usefixtures("payments")
def test_simultaneous_handovers_take_cash_once(manager_api, run_concurrently):
    responses = run_concurrently(*[partial(manager_api.post, "/handovers")] * 20)

    assert count_statuses(responses) == {201: 1, 409: 19}
    assert fetch_amounts(manager_api) == (0, 4000)


@pytest.mark.usefixtures("payments")
def test_simultaneous_retries_store_one_handover(manager_api, run_concurrently):
    responses = run_concurrently(*[partial(manager_api.post, "/handovers", id=generate_id())] * 20)

    assert count_statuses(responses) == {201: 20}
    assert manager_api.list_values("/handovers", "amount") == [4000]


def test_simultaneous_confirmations_store_one_difference(
    owner_api, manager_api, handover, run_concurrently
):
    send_request = partial(confirm_handover, owner_api, handover, countedAmount=3900)

    responses = run_concurrently(*[send_request] * 20)

    assert count_statuses(responses) == {200: 20}
    assert list_entries(manager_api) == [("difference", 100)]


def test_simultaneous_opposite_decisions_apply_one(owner_api, handover, run_concurrently):
    decisions = [confirm_handover, reject_handover] * 10

    responses = run_concurrently(
        *[partial(decision, owner_api, handover) for decision in decisions]
    )

    assert count_statuses(responses) == {200: 10, 409: 10}
