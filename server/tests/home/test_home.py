import pytest


def test_new_company_has_no_orders_or_setup_progress(owner_api):
    home = owner_api.fetch_record("/home")

    assert home["orders"] == {"hasOrders": False, "openOrders": []}
    assert home["setup"] == {"hasServices": False, "hasTeam": False}


@pytest.mark.usefixtures("service", "manager_api")
def test_service_and_invite_complete_setup(owner_api):
    assert owner_api.fetch_record("/home")["setup"] == {"hasServices": True, "hasTeam": True}


def test_home_lists_open_orders_of_branch(owner_api, branch, other_branch, create_order):
    create_order()
    create_order(branchId=other_branch["id"])

    home = owner_api.fetch_record("/home", branchId=branch["id"])

    assert [order["number"] for order in home["orders"]["openOrders"]] == [1]


def test_closed_order_counts_as_having_orders(owner_api, create_order):
    create_order(stage="cancelled")

    assert owner_api.fetch_record("/home")["orders"] == {"hasOrders": True, "openOrders": []}


def test_parts_are_null_without_their_section(manager_api, set_sections):
    set_sections("manager", ["clients"])

    home = manager_api.fetch_record("/home")

    assert (home["orders"], home["setup"]) == (None, None)
