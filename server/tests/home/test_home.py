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

    assert (home["orders"], home["appointments"], home["setup"]) == (None, None, None)


def test_home_lists_todays_appointments_except_cancelled(
    owner_api, create_appointment, edit_appointment
):
    edit_appointment(owner_api, start="2027-03-01T15:00", status="cancelled")
    create_appointment(start="2027-03-01T09:00", note="Today")
    create_appointment(start="2027-03-02T09:00", note="Tomorrow")

    home = owner_api.fetch_record("/home")

    assert [appointment["note"] for appointment in home["appointments"]] == ["Today"]


def test_client_home_summarizes_own_records(client_api, create_order, appointment):
    create_order(stage="issued", paid=60_000)
    create_order(stage="ready")

    home = client_api.fetch_record("/client-home")

    assert [order["stage"] for order in home["activeOrders"]] == ["ready"]
    assert [visit["id"] for visit in home["upcomingAppointments"]] == [appointment["id"]]
    assert (home["loyaltyPoints"], home["balance"]) == (30, 40_000)


def test_client_home_has_only_balance_without_sections(client_api, set_sections):
    set_sections("client", [])

    assert client_api.fetch_record("/client-home") == {
        "activeOrders": None,
        "upcomingAppointments": None,
        "loyaltyPoints": None,
        "balance": 0,
    }
