import pytest
from sqlalchemy import func, select

from rimsmith.users.models import User
from tests.support.api import read_body, read_error, read_invalid_fields


def test_role_and_branches_apply_to_next_request(owner_api, technician_api, other_branch):
    branch_ids = [other_branch["id"]] * 2
    read_body(owner_api.edit_employee(technician_api, role="manager", branchIds=branch_ids))

    user = technician_api.fetch_record("/me")["user"]
    assert (user["role"], user["branchIds"]) == ("manager", [other_branch["id"]])


def test_reactivation_restores_access(owner_api, manager_api, deactivate_member):
    deactivate_member(manager_api)
    assert read_error(manager_api.get("/me")) == (401, "membership_ended")

    read_body(owner_api.edit_employee(manager_api, active=True))

    assert manager_api.get("/me").status_code == 200


def test_deleted_account_cannot_be_reactivated(owner_api, second_owner_api):
    read_body(second_owner_api.delete("/me"))

    response = owner_api.edit_employee(second_owner_api, active=True)

    assert read_error(response) == (409, "account_deleted")


def test_demoted_owner_requires_branch(owner_api, second_owner_api):
    response = owner_api.edit_employee(second_owner_api, role="manager")

    assert read_invalid_fields(response) == ["branchIds"]


@pytest.mark.parametrize("changes", [{"role": "manager"}, {"active": False}])
def test_last_owner_keeps_ownership(owner_api, changes):
    assert read_error(owner_api.edit_employee(owner_api, **changes)) == (409, "last_owner")


@pytest.mark.parametrize("changes", [{"role": "manager"}, {"active": False}])
def test_simultaneous_changes_leave_one_owner(
    owner_api, second_owner_api, branch, run_concurrently, database, changes
):
    body = {"branchIds": [branch["id"]], **changes}

    run_concurrently(
        lambda: owner_api.edit_employee(second_owner_api, **body),
        lambda: second_owner_api.edit_employee(owner_api, **body),
    )

    assert database.scalar(select(func.count()).where(User.role == "owner", User.active)) == 1


def test_only_owner_reads_contacts(owner_api, manager_api, technician_api):
    path = f"/users/{technician_api.user_id}"

    assert owner_api.fetch_record(path)["email"] == technician_api.session["account"]["email"]
    assert manager_api.fetch_record(path)["email"] is None
