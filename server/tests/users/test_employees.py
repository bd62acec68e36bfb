import pytest

from tests.support.api import read_error

pytestmark = pytest.mark.usefixtures("north_technician_api")


@pytest.fixture
def north_technician_api(create_member, other_branch):
    return create_member("technician", "Nina North", [other_branch])


def test_manager_lists_employees_of_own_branches(manager_api):
    assert manager_api.list_values("/users", "name") == ["Mia Manager", "Olivia Owner"]


def test_filters_by_role(owner_api):
    assert owner_api.list_values("/users", "name", role="technician") == ["Nina North"]


def test_branch_filter_includes_owner(owner_api, branch):
    assert owner_api.list_values("/users", "name", branchId=branch["id"]) == ["Olivia Owner"]


def test_technician_cannot_list_employees(north_technician_api):
    assert read_error(north_technician_api.get("/users")) == (403, "forbidden")
