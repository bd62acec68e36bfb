import pytest

from tests.support.api import read_body, read_error


@pytest.mark.parametrize(("currency", "expected"), [("GBP", 14050), ("JPY", 141), ("KWD", 140500)])
def test_currency_change_keeps_face_values(owner_api, create_service, currency, expected):
    create_service(price=14050)
    read_body(owner_api.patch("/company", storageFeePerMonth=14050))
    read_body(owner_api.edit_employee(owner_api, baseSalary=14050))

    company = read_body(owner_api.patch("/company", currency=currency))

    assert company["storageFeePerMonth"] == expected
    assert owner_api.list_values("/services", "price") == [expected]
    assert owner_api.list_values("/users", "baseSalary") == [expected]


def test_order_locks_currency(owner_api, create_order):
    create_order()

    assert read_error(owner_api.patch("/company", currency="GBP")) == (409, "currency_locked")


def test_payment_locks_currency(owner_api, branch, client):
    assert owner_api.fetch_record("/company/currency-lock") == {"isLocked": False}

    owner_api.create_record(
        "/payments", branchId=branch["id"], clientId=client["id"], amount=100, method="cash"
    )

    assert owner_api.fetch_record("/company/currency-lock") == {"isLocked": True}


def test_update_accepts_unchanged_locked_currency(owner_api, create_order):
    create_order()

    assert read_body(owner_api.patch("/company", name="Rims", currency="EUR"))["name"] == "Rims"


def test_only_owner_can_have_settings(manager_api, set_sections):
    set_sections("manager", ["settings", "money", "orders", "orders"])

    assert manager_api.fetch_record("/me")["sections"] == ["orders", "money"]


def test_owner_keeps_every_section(owner_api, set_sections):
    set_sections("owner", [])

    assert len(owner_api.fetch_record("/company")["sectionAccess"]["owner"]) == 9


def test_simultaneous_changes_to_two_roles_both_apply(owner_api, set_sections, run_concurrently):
    run_concurrently(lambda: set_sections("manager", []), lambda: set_sections("client", ["chats"]))

    access = owner_api.fetch_record("/company")["sectionAccess"]
    assert (access["manager"], access["client"]) == ([], ["chats"])


def test_new_company_code_replaces_previous_code(owner_api, account_api, company_code):
    new_code = owner_api.create_record("/company/code")["code"]

    assert read_error(account_api.join_company(company_code)) == (404, "invalid_join_code")
    assert read_body(account_api.join_company(new_code))["role"] == "client"
