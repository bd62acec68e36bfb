import pytest

from tests.support.api import read_body, read_error, read_invalid_fields


def test_void_keeps_payment_with_its_reason(owner_api, client, prepayment):
    read_body(owner_api.void_payment(prepayment, "Wrong client"))

    [payment] = owner_api.fetch_record("/payments")["items"]
    assert (payment["amount"], payment["reason"]) == (5000, "Wrong client")
    assert payment["voidedAt"].startswith("2027-03-01T10:00")
    assert owner_api.fetch_client(client)["balance"] == 0


@pytest.mark.parametrize(
    ("stage", "expected_balance"), [("received", 0), ("issued", 3000), ("cancelled", 0)]
)
def test_void_makes_order_unpaid(owner_api, create_order, stage, expected_balance):
    order = create_order(stage=stage, total=3000, paid=4000)

    read_body(owner_api.void_payment(order["payments"][0]))

    order = owner_api.fetch_order(order)
    assert (order["paid"], order["client"]["balance"]) == (0, expected_balance)


@pytest.mark.parametrize("stage", ["issued", "cancelled"])
def test_history_shows_full_void_after_money_left_order(owner_api, create_order, stage):
    order = create_order(stage=stage, total=3000, paid=4000)

    read_body(owner_api.void_payment(order["payments"][0]))

    history = owner_api.fetch_order(order)["history"]
    assert [event["amount"] for event in history if event["kind"] == "paymentVoided"] == [4000]


def test_void_reaches_every_order_that_payment_settled(owner_api, prepayment, create_order):
    create_order(stage="issued", total=3000)
    read_body(owner_api.apply_prepayment(create_order()))

    read_body(owner_api.void_payment(prepayment))

    assert owner_api.list_values("/orders", "paid") == [0, 0]


def test_prepayment_settles_debt_that_void_reopens(owner_api, prepayment, create_order):
    order = create_order(stage="issued", total=3000, paid=3000)

    read_body(owner_api.void_payment(order["payments"][0]))

    order = owner_api.fetch_order(order)
    assert (order["paid"], order["client"]["balance"]) == (3000, -2000)


def test_partly_refunded_payment_cannot_be_voided(owner_api, create_order):
    order = create_order(paid=2000)
    read_body(owner_api.refund_order(order, 1))

    assert read_error(owner_api.void_payment(order["payments"][0])) == (409, "payment_refunded")


def test_deposit_refunded_with_prepayment_cannot_be_voided(
    owner_api, create_order, create_balance_payment
):
    order = create_order(paid=1000)
    create_balance_payment(5000)
    read_body(owner_api.apply_prepayment(order, amount=2000))
    read_body(owner_api.refund_order(order, 3000))

    assert read_error(owner_api.void_payment(order["payments"][0])) == (409, "payment_refunded")


def test_refund_cannot_be_voided(owner_api, create_order):
    refund = read_body(owner_api.refund_order(create_order(paid=2000), 500))

    assert read_error(owner_api.void_payment(refund)) == (409, "refund_not_voidable")


def test_void_requires_reason(owner_api, prepayment):
    assert read_invalid_fields(owner_api.void_payment(prepayment, " ")) == ["reason"]


def test_retry_does_not_restore_voided_payment(
    owner_api, client, prepayment, create_balance_payment
):
    read_body(owner_api.void_payment(prepayment))

    create_balance_payment(5000, id=prepayment["id"])

    assert owner_api.fetch_client(client)["balance"] == 0
