import pytest

from tests.support.api import UNKNOWN_ID, read_body, read_error

ORDER_REQUESTS = {
    "read": lambda api, order: api.get(f"/orders/{order['id']}"),
    "edit": lambda api, order: api.edit_order(order, note="Urgent"),
    "change_stage": lambda api, order: api.change_stage(order, to="inRepair"),
    "pay": lambda api, order: api.pay_order(order, 100),
    "refund": lambda api, order: api.refund_order(order, 100),
}


@pytest.mark.parametrize("operation", ORDER_REQUESTS)
def test_order_of_other_company_is_not_found(other_company_api, create_order, operation):
    response = ORDER_REQUESTS[operation](other_company_api, create_order())

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("operation", ORDER_REQUESTS)
def test_order_of_other_branch_is_not_found(manager_api, other_branch, create_order, operation):
    response = ORDER_REQUESTS[operation](manager_api, create_order(branchId=other_branch["id"]))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("operation", ["read", "change_stage"])
def test_unassigned_order_is_not_found_by_technician(technician_api, create_order, operation):
    response = ORDER_REQUESTS[operation](technician_api, create_order(technicianId=None))

    assert read_error(response) == (404, "not_found")


def test_list_holds_only_orders_in_scope(
    owner_api, manager_api, technician_api, other_company_api, other_branch, create_order
):
    create_order(technicianId=technician_api.user_id)
    create_order(technicianId=None)
    create_order(technicianId=None, branchId=other_branch["id"])

    assert owner_api.list_values("/orders", "number") == [3, 2, 1]
    assert manager_api.list_values("/orders", "number") == [2, 1]
    assert technician_api.list_values("/orders", "number") == [1]
    assert other_company_api.list_values("/orders", "number") == []


@pytest.mark.parametrize("path", ["/orders", "/order-counts", f"/orders/{UNKNOWN_ID}"])
def test_reads_require_orders_section(manager_api, set_sections, path):
    set_sections("manager", ["clients", "money"])

    assert read_error(manager_api.get(path)) == (403, "forbidden")


def test_card_hides_client_balance_and_points_from_technician(technician_api, create_order):
    client = technician_api.fetch_order(create_order())["client"]

    assert (client["balance"], client["loyaltyPoints"]) == (None, None)


def test_card_hides_staff_notes_from_client(owner_api, client_api, create_order):
    order = create_order(paid=1000, note="Slow payer")
    read_body(owner_api.refund_order(order, 500, reason="Complained"))

    card = client_api.fetch_order(order)

    assert card["note"] is None
    assert [payment["reason"] for payment in card["payments"]] == [None, None]


def test_history_hides_debt_override_from_client(client_api, create_order):
    order = create_order("issued")

    history = client_api.fetch_order(order)["history"]

    assert [event["kind"] for event in order["history"] if event not in history] == ["debtAllowed"]
