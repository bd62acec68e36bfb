import pytest

from tests.support.api import read_body


@pytest.mark.parametrize(("role", "section"), [("manager", "orders"), ("technician", "money")])
def test_payment_of_discarded_order_is_flagged_prepayment(
    owner_api, create_member, set_sections, order, client, role, section
):
    set_sections(role, [section])

    response = create_member(role).pay_order(order, 2_000, orderId=None, orderDiscarded=True)

    assert read_body(response)["hasConflict"] is True
    assert owner_api.fetch_client(client)["balance"] == -2_000


def test_stored_payment_resent_as_discarded_is_unchanged(owner_api, order):
    payment = read_body(owner_api.pay_order(order, 2_000))

    response = owner_api.pay_order(
        order, 2_000, id=payment["id"], orderId=None, orderDiscarded=True
    )

    assert read_body(response) == payment


def test_order_discarded_is_ignored_with_order_id(owner_api, order):
    payment = read_body(owner_api.pay_order(order, 2_000, orderDiscarded=True))

    assert (payment["orderId"], payment["hasConflict"]) == (order["id"], False)
