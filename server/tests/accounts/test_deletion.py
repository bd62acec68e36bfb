from tests.support.api import read_body, read_error


def test_deletion_revokes_sessions_on_other_devices(manager_api, sign_in):
    other_device_api = sign_in(manager_api.session["account"]["email"])

    read_body(manager_api.delete("/me"))

    assert other_device_api.get("/me").status_code == 401


def test_deletion_lists_ended_memberships(manager_api):
    assert read_body(manager_api.delete("/me")) == {"userIds": [manager_api.user_id]}


def test_deleted_employee_is_inactive_without_contacts(owner_api, manager_api):
    read_body(manager_api.delete("/me"))

    employee = owner_api.fetch_record(f"/users/{manager_api.user_id}")
    assert (employee["name"], employee["email"], employee["active"]) == ("Mia Manager", None, False)


def test_deleted_client_keeps_money_records(owner_api, client_api, create_order):
    order = create_order("issued", total=5000, paid=2000)

    read_body(client_api.delete("/me"))

    card = owner_api.fetch_order(order)
    assert (card["paid"], card["client"]["balance"], card["client"]["userId"]) == (2000, 3000, None)


def test_deleting_last_owner_closes_company(owner_api, manager_api, account_api, company_code):
    read_body(owner_api.delete("/me"))

    assert read_error(manager_api.get("/me")) == (401, "membership_ended")
    assert read_error(account_api.join_company(company_code)) == (404, "invalid_join_code")


def test_company_stays_open_with_other_owner(owner_api, second_owner_api):
    read_body(owner_api.delete("/me"))

    assert second_owner_api.list_values("/me/memberships", "isLastOwner") == [True]


def test_simultaneous_deletion_of_both_owners_closes_company(
    owner_api, second_owner_api, manager_api, run_concurrently
):
    run_concurrently(
        lambda: read_body(owner_api.delete("/me")),
        lambda: read_body(second_owner_api.delete("/me")),
    )

    assert read_error(manager_api.get("/me")) == (401, "membership_ended")
